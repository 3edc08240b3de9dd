import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { voucherRecord } from '../../services/api/rewards';
import { Header, RecordScreen } from '../ui';
import { VoucherCard } from './VoucherCard';

export default function VoucherScreen() {
  const { t } = useTranslation();
  const query = useRecord(voucherRecord(useLocalSearchParams().id));
  return (
    <RecordScreen query={query} header={<Header title={t('rewards.vouchers.yours')} />}>
      {(voucher) => <VoucherCard voucher={voucher} />}
    </RecordScreen>
  );
}
