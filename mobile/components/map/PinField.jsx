import { isOnlyAView, parseCoordinates } from '@greenstoop/core/geo.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { findPosition } from '../../services/location';
import { Button, Callout, Column, Fact, Field, TextField } from '../ui';
import { HAS_STREETS, PinMap } from './PinMap';

const MAP = HAS_STREETS ? 'streets' : 'pad';
// Beyond this a position could be another street's.
const DOOR_ACCURACY_M = 75;
const FINEST_SHOWN_M = 10;

const written = (pin) => (pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : '');

function Precision({ precision: { accuracyM, isOnlyAView } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (isOnlyAView)
    return <Callout tone="warning" title={t('device.pin.onlyAView')} text={t('device.pin.onlyAViewText')} />;
  if (!accuracyM) return null;
  const distance = format.distance(Math.max(accuracyM, FINEST_SHOWN_M) / 1000);
  return accuracyM > DOOR_ACCURACY_M ? (
    <Callout
      tone="warning"
      title={t('device.pin.approximate', { distance })}
      text={t(`device.pin.improve.${MAP}`)}
    />
  ) : (
    <Fact role="status" icon="crosshairs-gps" text={t('device.pin.accurate', { distance })} />
  );
}

// Chooses a `{ lat, lng }` from the device, pasted text or a tap. Children go right beneath the map.
// `onChange` also gets how exact the pin is, which a form that keeps drafts gives back as `savedPrecision`.
export function PinField({ value, savedPrecision, onChange, radiusKm, icon, label, error, children }) {
  const { t } = useTranslation();
  const { centre, demo } = useConfig();
  const [search, setSearch] = useState(null);
  const [typed, setTyped] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const [lastPrecision, setPrecision] = useState(savedPrecision);
  const precision = value && lastPrecision?.of === written(value) ? lastPrecision : {};
  const refusal = typed?.trim() ? parseCoordinates(typed).error : undefined;
  // Half-typed coordinates are no mistake yet, but a link comes whole.
  const showsRefusal = refusal && (!isTyping || refusal === 'link_without_position');

  function place(pin, howExact, text = null) {
    const next = howExact && { ...howExact, of: written(pin) };
    if (pin) setSearch(null);
    setTyped(text);
    setPrecision(next);
    onChange(pin, next);
  }

  async function locate() {
    setSearch('locating');
    const { status, position, accuracyM } = await findPosition();
    setSearch(status);
    if (position) place(position, { accuracyM });
  }

  // Text that is not a place clears the pin, so that an older one is never saved in its stead.
  function type(text) {
    const pin = parseCoordinates(text).value;
    place(pin ?? null, pin && { isOnlyAView: isOnlyAView(text) }, text);
  }

  // Without streets to aim at, a tap can only adjust a pin, and makes it no more exact.
  const tap = HAS_STREETS ? (pin) => place(pin) : value && ((pin) => place(pin, precision));

  return (
    <Column>
      <Field label={label} error={error} hint={t(`device.pin.${value ? 'move' : 'place'}.${MAP}`)}>
        <Button
          title={t('device.pin.myLocation')}
          icon="crosshairs-gps"
          variant="tinted"
          small
          busy={search === 'locating'}
          onPress={locate}
        />
        {['denied', 'unavailable'].includes(search) && (
          <Callout
            tone="warning"
            icon="map-marker-off-outline"
            text={`${t(`device.pin.${search}`)} ${t(`device.pin.instead.${MAP}`)}`}
          >
            {demo && (
              <Button
                small
                variant="outline"
                title={t('device.pin.sampleArea')}
                onPress={() => place(centre)}
              />
            )}
          </Callout>
        )}
        {(value || centre) && (
          <PinMap
            markers={value ? [{ ...value, icon }] : []}
            centre={centre}
            radiusKm={radiusKm ?? (precision.accuracyM ?? 0) / 1000}
            onPick={tap}
            height={200}
          />
        )}
        <Precision precision={precision} />
      </Field>
      {children}
      <TextField
        label={t('device.pin.coordinates')}
        hint={t('device.pin.coordinatesHint')}
        error={showsRefusal ? t(`device.pin.refused.${refusal}`) : undefined}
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
