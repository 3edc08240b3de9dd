import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { usePaymentMethod } from '../../hooks/payments/usePaymentMethod';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { answerProposal } from '../../services/api/bookings';
import { payForExtra, paymentRecord } from '../../services/api/payments';
import { toast } from '../../services/toast';
import { MethodChoice } from '../payments/MethodChoice';
import { PaymentProgress } from '../payments/PaymentProgress';
import { PriceBreakdown } from '../terms/PriceBreakdown';
import {
  Beside,
  Button,
  Callout,
  Card,
  Column,
  ConfirmSheet,
  Divider,
  Fact,
  FoldedText,
  ListRow,
  ValueRow,
} from '../ui';

const KINDS = {
  window: { icon: 'calendar-edit', screen: 'time' },
  extra: { icon: 'cash-plus', screen: 'extra' },
};

const isOpen = ({ status }) => status === 'open';
const isBeingPaid = ({ payment }) => payment?.status === 'pending';

export function ProposeButtons({ booking: { id, mayPropose, proposals } }) {
  const { t } = useTranslation();
  // Another time can answer a proposed one; another extra must wait.
  const hasOpenExtra = proposals.some((proposal) => isOpen(proposal) && proposal.kind === 'extra');
  const kinds = mayPropose.filter((kind) => kind === 'window' || !hasOpenExtra);
  if (!kinds.length) return null;
  return (
    <Beside gap="sm">
      {kinds.map((kind) => (
        <Button
          key={kind}
          title={t(`bookings.${kind}.action`)}
          icon={KINDS[kind].icon}
          variant="tinted"
          small
          grow
          onPress={() => router.push(`/bookings/${id}/${KINDS[kind].screen}`)}
        />
      ))}
    </Beside>
  );
}

function AnswerButton({ proposal, answer }) {
  const { t } = useTranslation();
  const action = useAction(() => answerProposal(proposal.id, answer), {
    success: t(`bookings.proposal.${answer}.done`),
  });
  return (
    <Button
      title={t(`bookings.proposal.${answer}.action`)}
      variant={answer === 'accept' ? 'primary' : 'outline'}
      small
      grow
      busy={action.isBusy || action.isDone}
      needsNetwork
      onPress={action.run}
    />
  );
}

function WindowTerms({ booking, proposal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const windowOf = ({ windowStart, windowEnd }) => format.window(windowStart, windowEnd);
  return (
    <Column gap="xs">
      <ValueRow label={t('bookings.window.booked')} value={windowOf(booking)} color="muted" />
      <ValueRow label={t('bookings.window.proposed')} value={windowOf(proposal)} color="brand" />
    </Column>
  );
}

function ExtraTerms({ booking, proposal, isOwn }) {
  const { t } = useTranslation();
  if (isBeingPaid(proposal) && !isOwn) return <Divider />;
  return (
    <>
      <PriceBreakdown
        price={proposal}
        lines={[{ label: t('bookings.extra.name'), amountMinor: proposal.extraMinor }]}
      />
      {isBeingPaid(proposal) && <Callout icon="timer-sand" text={t('bookings.extra.beingPaid')} />}
      {!isOwn && <Fact icon="information-outline" text={t(`bookings.extra.yourChoice.${booking.kind}`)} />}
    </>
  );
}

function ExtraPayment({ id }) {
  const { data: payment } = useRecord(paymentRecord(id));
  if (!payment) return null;
  const hasFailed = payment.message && payment.reason !== 'payment_cancelled';
  return (
    <>
      {hasFailed && <Callout tone="danger" text={payment.message} />}
      <PaymentProgress payment={payment} />
    </>
  );
}

function Proposal({ booking, proposal, onPay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, note, payment } = proposal;
  const isOwn = useUser().role === proposal.proposedBy;
  const Terms = kind === 'window' ? WindowTerms : ExtraTerms;

  return (
    <Card selected={!isOwn}>
      <ListRow
        flush
        icon={KINDS[kind].icon}
        tone={isOwn ? 'info' : 'warning'}
        title={t(`bookings.${kind}.${isOwn ? 'sent' : 'received'}`)}
        subtitle={t('bookings.proposal.lapses', { when: format.relative(proposal.expiresAt) })}
      />
      {note ? <FoldedText>{note}</FoldedText> : null}
      <Terms booking={booking} proposal={proposal} isOwn={isOwn} />
      {!isOwn && payment && <ExtraPayment id={payment.id} />}
      {!isBeingPaid(proposal) && (
        <Beside gap="sm">
          <AnswerButton proposal={proposal} answer={isOwn ? 'withdraw' : 'decline'} />
          {!isOwn && kind === 'window' && <AnswerButton proposal={proposal} answer="accept" />}
          {!isOwn && kind === 'extra' && (
            <Button title={t('bookings.extra.accept')} small grow needsNetwork onPress={onPay} />
          )}
        </Beside>
      )}
    </Card>
  );
}

export function OpenProposals({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const way = usePaymentMethod();
  const [{ extra, isAsking }, setQuestion] = useState({});
  const close = () => setQuestion((question) => ({ ...question, isAsking: false }));
  const pay = useAction((id) => payForExtra(id, way.method), {
    inlineError: true,
    onSuccess({ status }) {
      if (status !== 'pending') toast.success(t('bookings.extra.paid'));
      close();
    },
  });

  function askToPay(proposal) {
    pay.reset();
    setQuestion({ extra: proposal, isAsking: true });
  }

  const amount = extra && format.money(extra.totalMinor);
  return (
    <>
      {booking.proposals.filter(isOpen).map((proposal) => (
        <Proposal key={proposal.id} booking={booking} proposal={proposal} onPay={() => askToPay(proposal)} />
      ))}
      {extra && (
        <ConfirmSheet
          visible={isAsking}
          title={t('bookings.extra.question')}
          text={t('bookings.extra.joinsEscrow')}
          confirmTitle={t(way.method === 'transfer' ? 'checkout.transfer.pay' : 'checkout.pay', { amount })}
          busy={pay.isBusy}
          disabled={!way.method}
          error={way.method ? pay.errorText : t('requests.noPayments')}
          onClose={close}
          onConfirm={() => pay.run(extra.id)}
        >
          <MethodChoice way={way} transferHint={t('checkout.transfer.withinDay')} />
        </ConfirmSheet>
      )}
    </>
  );
}
