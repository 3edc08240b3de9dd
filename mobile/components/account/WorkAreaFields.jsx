import { useTranslation } from 'react-i18next';
import { useConfig, useFormat, useUser } from '../../context/AppContext';
import { categoryLook } from '../../utils/catalogue';
import { SampleAreaNote } from '../demo/SampleAreaNote';
import { PinField } from '../map/PinField';
import { Chips, Field } from '../ui';

const RADII_KM = [5, 10, 15, 25, 50];

// Edits `{ pin, categories, radiusKm }`; the last two are a provider's alone.
export function WorkAreaFields({ value, onChange, errors = {} }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { categories } = useConfig();
  const isProvider = useUser().role === 'provider';
  const radii = [...new Set([...RADII_KM, value.radiusKm])].sort((a, b) => a - b);
  const movePin = (pin) => onChange({ pin });

  return (
    <>
      {isProvider && (
        <>
          <Field label={t('account.application.categories')} error={errors.categories}>
            <Chips
              label={t('account.application.categories')}
              options={categories.map((code) => ({
                value: code,
                label: format.category(code),
                icon: categoryLook(code).icon,
              }))}
              value={value.categories}
              onChange={(chosen) => onChange({ categories: chosen })}
            />
          </Field>
          <Field label={t('account.application.radius')}>
            <Chips
              label={t('account.application.radius')}
              options={radii.map((km) => ({ value: km, label: format.distance(km) }))}
              value={value.radiusKm}
              onChange={(radiusKm) => onChange({ radiusKm })}
            />
          </Field>
        </>
      )}
      <PinField
        label={t('account.application.base')}
        error={errors.pin}
        icon="briefcase"
        radiusKm={isProvider ? value.radiusKm : undefined}
        value={value.pin}
        onChange={movePin}
      >
        <SampleAreaNote pin={value.pin} onMove={movePin} />
      </PinField>
    </>
  );
}
