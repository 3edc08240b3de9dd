import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Row, Stat } from '../ui';

export function Totals({ kg, points, feeMinor }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row align="flex-start" gap="xs">
      <Stat value={format.kg(kg)} label={t('collector.weigh.total')} />
      <Stat value={format.number(points)} label={t('collector.weigh.points')} />
      <Stat value={format.money(feeMinor)} label={t('collector.weigh.fee')} />
    </Row>
  );
}
