import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { usePagedList } from '../../hooks/useData';
import { voucherList } from '../../services/api/rewards';
import { Card, Fact, Header, PagedList, Screen } from '../ui';
import { OfferTitle } from './OfferCard';
import { VoucherCode } from './VoucherCode';

export default function VouchersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const vouchers = usePagedList(voucherList);

  return (
    <Screen scroll={false} header={<Header title={t('rewards.vouchers.title')} />}>
      <PagedList
        query={vouchers}
        renderItem={(voucher) => (
          <Card>
            <OfferTitle offer={voucher} />
            <VoucherCode code={voucher.code} />
            <Fact
              icon="calendar-check-outline"
              text={t('rewards.vouchers.redeemed', {
                date: format.date(voucher.redeemedAt),
                points: format.points(voucher.pointsCost),
              })}
            />
          </Card>
        )}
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
