import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { Button } from '../ui';

// Why a quote cannot be had, or false if it can.
export function outcomeOf({ status, isLapsed, isUnconfirmed, isPaused }) {
  if (status !== 'sent') return status;
  if (isLapsed) return 'lapsed';
  return isUnconfirmed ? 'unconfirmed' : isPaused && 'paused';
}

export function AcceptButton({ quote, request, isLeading, ...button }) {
  const { t } = useTranslation();
  const { acceptsPayments } = useConfig();
  const outcome = outcomeOf(quote);
  const payment = request.pendingPayment;
  if (outcome) return <Button small disabled title={t(`quotes.outcome.${outcome}`)} {...button} />;
  if (payment?.quoteId === quote.id) return <Button small title={t('quotes.seePayment')} {...button} />;
  return (
    <Button
      small
      needsNetwork
      variant={isLeading && !payment ? 'primary' : 'tinted'}
      disabled={!acceptsPayments || !request.address}
      title={t('quotes.accept')}
      label={t('quotes.acceptNamed', { name: quote.providerName })}
      {...button}
    />
  );
}
