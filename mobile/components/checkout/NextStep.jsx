import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useIsCramped } from '../../hooks/useIsCramped';
import { Button, Callout, ConfirmSheet } from '../ui';

function PayButton({ amount, checkout: { way, failure, rivalPayment, isPaying, pay } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ rival, isAsking, isAgreed }, setQuestion] = useState({});

  return (
    <>
      {failure && (
        <Callout tone="danger" text={failure.text}>
          {failure.heldQuoteId && (
            <Button
              small
              variant="outline"
              title={t('checkout.transfer.seeHeld')}
              onPress={() => router.push(`/checkout/${failure.heldQuoteId}`)}
            />
          )}
        </Callout>
      )}
      <Button
        icon="lock-outline"
        needsNetwork
        title={t(way.method === 'card' ? 'checkout.pay' : 'checkout.transfer.pay', { amount })}
        busy={isPaying}
        onPress={() => (rivalPayment ? setQuestion({ rival: rivalPayment, isAsking: true }) : pay())}
      />
      {rival && (
        <ConfirmSheet
          visible={isAsking}
          title={t('checkout.rival.question', { amount: format.money(rival.amountMinor) })}
          text={`${t('checkout.rival.text')} ${t(`checkout.ifItArrives.${rival.method}`)}`}
          confirmTitle={t('checkout.rival.confirm', { amount })}
          onClose={() => setQuestion({ rival })}
          onConfirm={() => setQuestion({ rival, isAgreed: true })}
          onHidden={() => isAgreed && pay()}
        />
      )}
    </>
  );
}

export function NextStep({ quote, checkout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { acceptsPayments } = useConfig();
  const hasRoom = !useIsCramped();
  const { payment, obstacle, way } = checkout;
  const amount = format.money(quote.totalMinor);
  const mayStillArrive = ['pending', 'lapsed'].includes(payment?.status);
  const aboutPayment = mayStillArrive ? t(`checkout.ifItArrives.${payment.method}`) : undefined;
  const toQuotes = {
    title: t('checkout.toQuotes'),
    onPress: () => router.dismissTo(`/requests/${quote.requestId}`),
  };
  const deadEnd = (title, text) => (
    <>
      <Callout tone="warning" title={title} text={text} />
      <Button {...toQuotes} />
    </>
  );

  if (obstacle) return deadEnd(t(`checkout.gone.${obstacle}`), aboutPayment);
  // Under large text this says less, so that the new terms stay in sight above it.
  if (checkout.isRevised) {
    return (
      <>
        <Callout
          tone="warning"
          title={t('checkout.revised')}
          text={aboutPayment ?? (hasRoom && t('checkout.revisedHint', { amount }))}
        />
        <Button variant="tinted" title={t('checkout.useRevision')} onPress={checkout.agreeToRevision} />
        {hasRoom && <Button variant="plain" {...toQuotes} />}
      </>
    );
  }
  if (payment?.status === 'pending') return <Button variant="tinted" {...toQuotes} />;
  if (!acceptsPayments) return deadEnd(t('requests.noPayments'), t('requests.noPaymentsHint'));
  if (!way.method)
    return deadEnd(t('checkout.transfer.tooLate'), aboutPayment ?? t('checkout.transfer.tooLateHint'));
  return <PayButton amount={amount} checkout={checkout} />;
}
