import { MINUTE, SECOND } from '@greenstoop/core/durations.js';
import { POSITION_INTERVAL, POSITION_STALE_AFTER } from '@greenstoop/core/pickup-states.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { useNow } from '../../hooks/useNow';
import { collectorPosition } from '../../services/api/pickups';
import { PinMap } from '../map/PinMap';
import { Column, Fact, Pill, Row, Skeleton, Text } from '../ui';

const MAP_HEIGHT = 180;
const FITTED = { flexShrink: 1 };

// Keeps counting between answers, so the last point turns stale also when this phone is the one cut off.
function Freshness({ position: { at, ageSeconds, distanceKm } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const age = Math.max(ageSeconds * SECOND, useNow(SECOND) - Date.parse(at));
  const isStale = age > POSITION_STALE_AFTER;
  const span =
    age < MINUTE ? t('pickup.position.seconds', { value: Math.floor(age / SECOND) }) : format.duration(age);

  return (
    <Row gap="sm" justify="space-between" wrap>
      <Column gap="none" style={FITTED}>
        <Text variant="strong">{t('pickup.position.away', { distance: format.distance(distanceKm) })}</Text>
        <Text variant="small" color="muted">
          {t(isStale ? 'pickup.position.lastSeen' : 'pickup.position.updated', { span })}
        </Text>
      </Column>
      {isStale ? (
        <Pill tone="warning" icon="signal-off" text={t('pickup.position.stale')} />
      ) : (
        <Pill tone="brand" icon="access-point" text={t('pickup.position.live')} />
      )}
    </Row>
  );
}

export function LivePosition({ pickup: { id, address, collector } }) {
  const { t } = useTranslation();
  const { data: position, isLoading } = useRecord(collectorPosition(id), { pollMs: POSITION_INTERVAL });
  if (isLoading) return <Skeleton height={MAP_HEIGHT} />;
  if (!position) return <Fact icon="map-marker-off-outline" text={t('pickup.position.unknown')} />;

  const markers = [
    { lat: address.lat, lng: address.lng, label: address.label },
    { lat: position.lat, lng: position.lng, icon: 'truck', color: 'info', label: collector.name },
  ];
  return (
    <>
      <PinMap markers={markers} height={MAP_HEIGHT} />
      <Freshness position={position} />
    </>
  );
}
