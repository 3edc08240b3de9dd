import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/useData';
import { voucherList } from '../../services/api/rewards';
import { Header, PagedList, Screen } from '../ui';
import { VoucherCard } from './VoucherCard';

export default function VouchersScreen() {
  const { t } = useTranslation();
  const vouchers = usePagedList(voucherList);

  return (
    <Screen scroll={false} header={<Header title={t('rewards.vouchers.title')} />}>
      <PagedList
        query={vouchers}
        renderItem={(voucher) => <VoucherCard voucher={voucher} />}
        empty={{
          icon: 'ticket-confirmation-outline',
          title: t('rewards.vouchers.empty'),
          hint: t('rewards.vouchers.emptyHint'),
          action: {
            title: t('rewards.vouchers.browse'),
            onPress: () => router.dismissTo('/rewards?tab=offers'),
          },
        }}
      />
    </Screen>
  );
}
