import { toKg } from '@greenstoop/core/weights.js';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { readWeights } from '../../utils/weighing';
import { Card, Divider, Row, Stat, ValueRow } from '../ui';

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

export function SavedWeights({ job, weights }) {
  const format = useFormat();
  const { lines, ...totals } = readWeights(job, weights, useConfig().minorDigits);
  return (
    <Card>
      {lines.map(({ materialCode, centiKg }) => (
        <ValueRow key={materialCode} label={format.material(materialCode)} value={format.kg(toKg(centiKg))} />
      ))}
      <Divider />
      <Totals {...totals} />
    </Card>
  );
}
