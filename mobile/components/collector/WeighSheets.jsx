import { likelyWeight } from '@greenstoop/core/pickup-estimates.js';
import { LEFT_OUT_REASONS } from '@greenstoop/core/pickup-points.js';
import { toCentiKg, toKg } from '@greenstoop/core/weights.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { materialLook } from '../../utils/catalogue';
import { Button, Column, ListRow, Sheet } from '../ui';

export function AddMaterialSheet({ materials, onAdd, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('collector.weigh.add')} {...sheet}>
      <Column gap="none">
        {materials.map(({ code, pointsPerKg }) => (
          <ListRow
            key={code}
            {...materialLook(code)}
            title={format.material(code)}
            subtitle={t('collector.weigh.rate', { points: format.points(pointsPerKg) })}
            onPress={() => onAdd(code)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function LeaveOutSheet({ line, onReason, ...sheet }) {
  const { t } = useTranslation();
  const material = useFormat().material(line.materialCode);
  return (
    <Sheet
      title={t('collector.weigh.whyLeftOut', { material })}
      text={t('collector.weigh.reasonShown')}
      {...sheet}
    >
      <Column gap="none">
        {LEFT_OUT_REASONS.map((reason) => (
          <ListRow key={reason} title={t(`collector.reasons.${reason}`)} onPress={() => onReason(reason)} />
        ))}
      </Column>
    </Sheet>
  );
}

// `onAnswer` gets the weight that the collector stands by, in centiKg.
export function DoubtSheet({ line: { materialCode, centiKg, estimate }, maxKg, onAnswer, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const moved = likelyWeight(centiKg, estimate);
  const likely = moved <= toCentiKg(maxKg) && moved;
  const words = {
    material: format.material(materialCode),
    typed: format.kg(toKg(centiKg)),
    likely: likely && format.number(toKg(likely)),
    estimate: estimate && format.kg(toKg(estimate)),
  };
  const footer = (
    <>
      <Button title={t('collector.doubt.keep', words)} onPress={() => onAnswer(centiKg)} />
      <Button
        title={
          likely ? t('collector.doubt.use', { kg: format.kg(toKg(likely)) }) : t('collector.doubt.change')
        }
        variant="outline"
        onPress={likely ? () => onAnswer(likely) : sheet.onClose}
      />
    </>
  );
  return (
    <Sheet
      title={t(likely ? 'collector.doubt.either' : 'collector.doubt.sure', words)}
      text={t(estimate ? 'collector.doubt.far' : 'collector.doubt.large', words)}
      footer={footer}
      {...sheet}
    />
  );
}
