import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { materialLook } from '../../utils/catalogue';
import { Pill, Row } from '../ui';

// What a pickup or a request is expected to hold, and whether it repeats or waits outside.
export function MaterialMix({ pickup: { estItems, repeatWeeks, leftOutside } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="xs" wrap>
      {estItems.map(({ materialCode, kg }) => (
        <Pill
          key={materialCode}
          text={`${format.material(materialCode)} · ${format.kg(kg)}`}
          {...materialLook(materialCode)}
        />
      ))}
      {repeatWeeks ? <Pill icon="repeat" text={t(`pickup.series.every.${repeatWeeks}`)} /> : null}
      {leftOutside && <Pill icon="door-closed" text={t('pickup.outside')} />}
    </Row>
  );
}
