import { transferHoldEnd } from '@greenstoop/core/booking-states.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { quoteRecord } from '../../services/api/comparison';
import { payForQuote, paymentRecord } from '../../services/api/payments';
import { usePaymentMethod } from '../payments/usePaymentMethod';
import { useAction } from '../useAction';
import { useRecord } from '../useData';
import { useIsShown } from '../useIsShown';
import { useNow } from '../useNow';

// The screen has its own way to say these.
const EXPLAINED = ['quote_changed', 'quote_unconfirmed', 'payment_in_progress', 'payment_cancelled'];

// Why this quote cannot be had, if that is so.
function obstacleTo({ status, isLapsed, isPaused, isUnconfirmed, request }) {
  if (request.status !== 'open') return request.status;
  const causes = {
    withdrawn: status === 'withdrawn',
    lapsed: isLapsed,
    noAddress: !request.address,
    unconfirmed: isUnconfirmed,
    paused: isPaused,
  };
  return Object.keys(causes).find((cause) => causes[cause]);
}

// The address holds the version that the resident chose and any payment under way, so both survive a reload.
export function useCheckout() {
  const { id, version, payment: followedId } = useLocalSearchParams();
  const isShown = useIsShown();
  const now = useNow();
  const [paidBookingId, setPaidBookingId] = useState();
  const [agreed, setAgreed] = useState({ version: Number(version) });

  const query = useRecord(quoteRecord(id), { gcTime: 0 });
  const quote = query.data;
  const isRevised = Boolean(quote && agreed.version) && quote.version !== agreed.version;
  if (quote && !isRevised && !agreed.id) setAgreed(quote);

  const underWay = quote?.request.pendingPayment;
  const paymentId = underWay?.quoteId === id ? underWay.id : followedId;
  const { data: payment, error: paymentError } = useRecord(paymentRecord(paymentId), {
    enabled: Boolean(paymentId),
  });
  useEffect(() => {
    if (isShown && paymentId !== followedId) router.setParams({ payment: paymentId });
  }, [isShown, paymentId, followedId]);

  const holdEnd = quote && transferHoldEnd(quote, quote.request, now);
  const way = usePaymentMethod({ isTooLateForTransfer: holdEnd <= now });
  const pay = useAction(
    () => payForQuote({ quoteId: id, version: agreed.version, paymentMethod: way.method }),
    {
      inlineError: true,
      onSuccess: (answer) =>
        answer.status === 'pending' ? router.setParams({ payment: answer.id }) : setPaidBookingId(answer.id),
    },
  );

  const bookingId =
    paidBookingId ?? payment?.bookingId ?? (quote?.status === 'accepted' ? quote.request.bookingId : null);
  useEffect(() => {
    if (isShown && bookingId) router.replace(`/bookings/${bookingId}`);
  }, [isShown, bookingId]);

  // What went wrong with the old terms says nothing about the new ones.
  function agreeToRevision() {
    pay.reset();
    setAgreed(quote);
    router.setParams({ version: quote.version, ...(!payment?.refundStatus && { payment: undefined }) });
  }

  const failure = pay.error
    ? { code: pay.error.code, text: pay.errorText, heldQuoteId: pay.error.body?.quoteId }
    : { code: payment?.reason, text: payment?.message };
  return {
    query,
    way,
    holdEnd,
    payment,
    rivalPayment: underWay && underWay.quoteId !== id ? underWay : undefined,
    pay: pay.run,
    isPaying: pay.isBusy || Boolean(bookingId) || Boolean(paymentId && !payment && !paymentError),
    failure: failure.text && !pay.isBusy && !EXPLAINED.includes(failure.code) ? failure : undefined,
    obstacle: quote && !bookingId ? obstacleTo(quote) : undefined,
    isRevised,
    earlierTerms: isRevised && agreed.id ? agreed : quote?.previous,
    agreeToRevision,
  };
}
