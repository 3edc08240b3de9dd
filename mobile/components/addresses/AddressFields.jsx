import { limits } from '@greenstoop/core/limits.js';
import { useTranslation } from 'react-i18next';
import { NAMED_PLACES } from '../../utils/places';
import { SampleAreaNote } from '../demo/SampleAreaNote';
import { PinField } from '../map/PinField';
import { Beside, Chips, Column, Section, TextField } from '../ui';

// `form` comes from useAddressForm. `renderPinNote(pin)` draws a line beneath the map.
export function AddressFields({ form: { draft, update, errors, isReady }, renderPinNote }) {
  const { t } = useTranslation();
  if (!isReady) return null;

  const bound = (name, maxLength = limits.accessNote) => ({
    label: t(`addresses.${name}`),
    value: draft[name],
    error: errors[name],
    maxLength,
    onChangeText: (text) => update({ [name]: text }),
  });
  const names = Object.entries(NAMED_PLACES).map(([name, icon]) => {
    const label = t(`addresses.labels.${name}`);
    return { value: label, label, icon };
  });

  return (
    <>
      <TextField
        {...bound('line', limits.addressLine)}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <PinField
        label={t('addresses.pin')}
        error={errors.pin}
        value={draft.pin}
        savedPrecision={draft.precision}
        onChange={(pin, precision) => update({ pin, precision })}
      >
        <SampleAreaNote pin={draft.pin} onMove={(pin) => update({ pin })} />
        {draft.pin && renderPinNote?.(draft.pin)}
      </PinField>
      <Column gap="sm">
        <TextField {...bound('label', limits.addressLabel)} />
        <Chips
          label={t('addresses.suggested')}
          options={names}
          value={draft.label}
          onChange={(label) => update({ label })}
        />
      </Column>
      <Section title={t('addresses.finding')} hint={t('addresses.privacy')}>
        <Beside align="flex-start">
          <TextField {...bound('floor')} grow />
          <TextField {...bound('gate')} grow />
        </Beside>
        <TextField {...bound('landmark')} />
      </Section>
    </>
  );
}
