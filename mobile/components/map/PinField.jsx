import { parseCoordinates } from '@greenstoop/core/geo.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../context/AppContext';
import { useLocation } from '../../hooks/useLocation';
import { Button, Callout, Column, Field, TextField } from '../ui';
import { PinMap } from './PinMap';

const written = (pin) => (pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : '');

// Chooses a `{ lat, lng }` from the device, a tap or pasted text. Children go right beneath the map.
export function PinField({ value, onChange, radiusKm, icon, label, error, children }) {
  const { t } = useTranslation();
  const { centre } = useConfig();
  const { status, locate } = useLocation();
  const [typed, setTyped] = useState(null);
  const [isTyping, setTyping] = useState(false);

  function place(pin) {
    if (!pin) return;
    setTyped(null);
    onChange(pin);
  }

  // Text that is not a place clears the pin, so that an older one is never saved in its stead.
  function type(text) {
    setTyped(text);
    onChange(parseCoordinates(text).value ?? null);
  }

  return (
    <Column>
      <Field label={label} error={error} hint={t(value ? 'common.map.hint' : 'common.map.unset')}>
        <Button
          title={t('common.map.myLocation')}
          icon="crosshairs-gps"
          variant="tinted"
          small
          busy={status === 'locating'}
          onPress={async () => place(await locate())}
        />
        {['denied', 'unavailable'].includes(status) && (
          <Callout tone="warning" icon="map-marker-off-outline" text={t(`common.map.${status}`)} />
        )}
        {(value || centre) && (
          <PinMap
            markers={value ? [{ ...value, icon }] : []}
            centre={centre}
            radiusKm={radiusKm}
            onPick={place}
            height={200}
          />
        )}
      </Field>
      {children}
      <TextField
        label={t('common.map.coordinates')}
        hint={t('common.map.coordinatesHint')}
        error={typed && !isTyping ? parseCoordinates(typed).error : undefined}
        value={typed ?? written(value)}
        onChangeText={type}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
    </Column>
  );
}
