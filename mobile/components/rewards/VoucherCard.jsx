import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Card, Fact, Pill, Row } from '../ui';
import { OfferTitle } from './OfferCard';
import { VoucherCode } from './VoucherCode';

const TONES = { until: 'neutral', lastDay: 'warning', ended: 'danger' };

export function VoucherEnd({ expiresAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = format.today();
  const stage = expiresAt === today ? 'lastDay' : expiresAt < today ? 'ended' : 'until';
  return (
    <Row>
      <Pill
        icon="calendar-outline"
        tone={TONES[stage]}
        text={t(`rewards.vouchers.${stage}`, { date: format.date(expiresAt) })}
      />
    </Row>
  );
}

export function VoucherCard({ voucher }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, expiresAt, redeemedAt, pointsCost } = voucher;
  return (
    <Card>
      <OfferTitle offer={voucher} tone={expiresAt < format.today() ? 'neutral' : 'lime'} />
      {expiresAt && <VoucherEnd expiresAt={expiresAt} />}
      <VoucherCode code={code} />
      <Fact
        icon="calendar-check-outline"
        text={t('rewards.vouchers.redeemed', {
          date: format.date(redeemedAt),
          points: format.points(pointsCost),
        })}
      />
    </Card>
  );
}
