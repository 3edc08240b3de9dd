import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { bookingRecord } from '../../services/api/bookings';
import { payForQuote, paymentRecord, quoteRecord } from '../../services/api/comparison';
import { storeRecord } from '../../services/api/queries';
import { useAction } from '../useAction';
import { useRecord } from '../useData';

// Why this quote can no longer be had, if that is so.
function obstacleTo({ status, isLapsed, request }) {
  if (request.status !== 'open') return request.status;
  if (status === 'withdrawn') return status;
  return isLapsed ? 'lapsed' : undefined;
}

// The address holds the version that the resident chose and any payment under way, so both survive a reload.
export function useCheckout() {
  const { id, version, payment: paymentId } = useLocalSearchParams();
  const [paidBookingId, setPaidBookingId] = useState();
  const [agreedVersion, setAgreedVersion] = useState(Number(version));

  const query = useRecord(quoteRecord(id), { gcTime: 0 });
  const quote = query.data;
  if (quote && !agreedVersion) setAgreedVersion(quote.version);

  const { data: payment, isError: isPaymentLost } = useRecord(paymentRecord(paymentId), {
    enabled: Boolean(paymentId),
  });

  const follow = (payment) => router.setParams({ payment });
  const pay = useAction(() => payForQuote({ quoteId: id, version: agreedVersion, paymentMethod: 'card' }), {
    inlineError: true,
    onSuccess(answer) {
      const isPending = answer.status === 'pending';
      storeRecord((isPending ? paymentRecord : bookingRecord)(answer.id), answer);
      if (isPending) follow(answer.id);
      else setPaidBookingId(answer.id);
    },
    onError: (error) => error.code === 'payment_in_progress' && follow(error.body.paymentId),
  });

  const bookingId =
    paidBookingId ?? payment?.bookingId ?? (quote?.status === 'accepted' ? quote.request.bookingId : null);
  useEffect(() => {
    if (bookingId) router.replace(`/bookings/${bookingId}`);
  }, [bookingId]);

  const isAwaited = Boolean(paymentId) && (payment ? payment.status === 'pending' : !isPaymentLost);
  // The screen has its own way to say these two.
  const isExplained = ['quote_changed', 'payment_in_progress'].includes(pay.error?.code);
  return {
    query,
    pay: pay.run,
    isPaying: pay.isBusy || Boolean(bookingId),
    pending: isAwaited ? (payment ?? {}) : undefined,
    failure: pay.isBusy ? undefined : (!isExplained && pay.errorText) || payment?.message,
    obstacle: quote && !bookingId ? obstacleTo(quote) : undefined,
    isRevised: Boolean(quote) && quote.version !== agreedVersion,
    agreeToRevision: () => setAgreedVersion(quote.version),
  };
}
