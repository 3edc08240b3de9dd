import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

export const openPayoutAccount = () => router.push('/payout-account');

// `account` is null when there is none, and undefined while that is not known.
export function PayoutAccountRow({ account }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="bank-outline"
      tone="info"
      title={t('wallet.account.title')}
      subtitle={account === null ? t('wallet.account.none') : account && t('wallet.account.summary', account)}
      onPress={openPayoutAccount}
    />
  );
}
