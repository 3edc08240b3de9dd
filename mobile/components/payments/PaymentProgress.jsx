import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { cancelPayment, paymentRecord } from '../../services/api/payments';
import { storeRecord } from '../../services/api/queries';
import { Button, Callout, Column, ConfirmSheet, Fact, Field, Text } from '../ui';
import { CodeTicket } from '../ui/CodeTicket';
import { RefundNote } from './RefundNote';

function CardApproval({ payment: { actionUrl, expiresAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Callout
        icon="bank-outline"
        title={t('checkout.pending')}
        text={t('checkout.pendingHint', { time: format.time(expiresAt) })}
      />
      {actionUrl ? (
        <Button icon="open-in-new" title={t('checkout.approve')} onPress={() => openURL(actionUrl)} />
      ) : null}
    </>
  );
}

function TransferSteps({ payment: { amountMinor, instructions, reference, expiresAt, proposalId } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const until = format.dateTime(expiresAt);
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('checkout.transfer.send', { amount: format.money(amountMinor) })}
      </Text>
      <Text selectable>{instructions}</Text>
      <Field label={t('checkout.transfer.reference')}>
        <CodeTicket
          code={reference}
          label={t('checkout.transfer.copy')}
          copied={t('checkout.transfer.copied')}
          notCopied={t('checkout.transfer.notCopied')}
        />
      </Field>
      <Fact
        icon="timer-sand"
        color="text"
        text={t(proposalId ? 'checkout.transfer.extraUntil' : 'checkout.transfer.heldUntil', { until })}
      />
    </>
  );
}

// What the resident must do for a payment, or what has become of its money. It draws nothing for one that
// simply succeeded or failed. `Frame` goes around the steps of a pending one.
export function PaymentProgress({ payment, Frame = Column }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, method, status, unmatchedMinor, refundStatus } = payment;
  const [isAsking, setAsking] = useState(false);
  const cancel = useAction(() => cancelPayment(id), {
    inlineError: true,
    onSuccess(cancelled) {
      setAsking(false);
      storeRecord(paymentRecord(id), cancelled);
    },
  });

  return (
    <>
      {unmatchedMinor > 0 && (
        <Callout
          tone="warning"
          title={t('checkout.transfer.unmatched', { amount: format.money(unmatchedMinor) })}
          text={t('checkout.transfer.unmatchedHint')}
        />
      )}
      {refundStatus && <RefundNote status={refundStatus} />}
      {status === 'pending' && (
        <Frame role="status">
          {method === 'card' ? <CardApproval payment={payment} /> : <TransferSteps payment={payment} />}
          <Button
            small
            variant="dangerPlain"
            title={t('checkout.cancel.action')}
            needsNetwork
            onPress={() => setAsking(true)}
          />
        </Frame>
      )}
      <ConfirmSheet
        visible={isAsking && status === 'pending'}
        danger
        title={t('checkout.cancel.question')}
        text={t(`checkout.ifItArrives.${method}`)}
        confirmTitle={t('checkout.cancel.confirm')}
        busy={cancel.isBusy}
        error={cancel.errorText}
        onConfirm={cancel.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
