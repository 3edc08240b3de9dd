import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Button, Callout } from '../ui';

const LOOKS = {
  failed: { tone: 'danger' },
  needs_account: { tone: 'warning', icon: 'bank-outline' },
  pending: { tone: 'info', icon: 'timer-sand' },
  sent: { tone: 'neutral', icon: 'cash-refund' },
};

// How far a resident's refund has got.
export function RefundNote({ status, amountMinor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = amountMinor ? format.money(amountMinor) : t('checkout.refund.yourMoney');
  return (
    <Callout
      {...LOOKS[status]}
      title={t(`checkout.refund.${status}.title`, { amount })}
      text={t(`checkout.refund.${status}.text`)}
    >
      {status === 'needs_account' && (
        <Button
          small
          title={t('checkout.refund.addAccount')}
          onPress={() => router.push('/payout-account')}
        />
      )}
    </Callout>
  );
}
