import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../services/api/config';
import { haptics } from '../../services/haptics';
import { queueStep } from '../../services/outboxSender';
import { openDirections } from '../../services/reach';
import { PinMap } from '../map/PinMap';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Card, Divider, Fact, Screen, ValueRow } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';
import { LocationSheet } from './JobSheets';

function takeStep(job, action, body) {
  haptics.success();
  queueStep(job, action, { ...body, at: new Date(serverNow()).toISOString() });
}

// Pinned above the button, so it grows less than text that scrolls.
const FootNote = (props) => <Fact maxFontSizeMultiplier={1.3} {...props} />;

function SetOff({ job, busy, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isTooEarly = useNow() < Date.parse(job.setOffFrom);
  const when = (iso) => (iso.startsWith(format.today()) ? format.time(iso) : format.dateTime(iso));
  const timing = isTooEarly
    ? t('collector.travel.notBefore', { time: when(job.setOffFrom) })
    : job.deadline && t('collector.travel.startBy', { time: when(job.deadline.at) });
  return (
    <>
      {timing && <FootNote icon="clock-outline" text={timing} />}
      <Button
        title={t('collector.travel.setOff')}
        icon="truck-fast-outline"
        busy={busy}
        disabled={isTooEarly}
        onPress={onPress}
      />
    </>
  );
}

export function TravelStage({ job, entry, status, query, onGiveBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const location = useLocation();
  const [isAskingForLocation, setAskingForLocation] = useState(false);
  const isLocating = location.status === 'locating';
  const isOnTheWay = status === 'en_route';
  const { address, estimate } = job;
  const markers = [
    { lat: address.lat, lng: address.lng, icon: 'home', label: address.line },
    ...(location.position
      ? [{ ...location.position, icon: 'truck', color: 'info', label: t('collector.travel.you') }]
      : []),
  ];

  async function setOff() {
    const position = await location.locate();
    setAskingForLocation(!position);
    if (position) takeStep(job, 'set_off', position);
  }

  const footer = isOnTheWay ? (
    <>
      <FootNote icon="crosshairs-gps" text={t('collector.travel.sharing')} />
      <Button
        title={t('collector.travel.arrive')}
        icon="map-marker-check-outline"
        onPress={() => takeStep(job, 'arrive')}
      />
    </>
  ) : (
    <SetOff job={job} busy={isLocating} onPress={setOff} />
  );
  const title = t(isOnTheWay ? 'collector.travel.onTheWay' : 'collector.travel.accepted');
  const subtitle = job.slotStart ? format.window(job.slotStart, job.slotEnd) : t('collector.wantedNow');

  return (
    <Screen
      header={<StageHeader stage="travel" title={title} subtitle={subtitle} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <SyncNote job={job} entry={entry} />
      <Card>
        <Doorstep job={job} />
        <Button
          title={t('collector.travel.navigate')}
          icon="navigation-variant-outline"
          variant="tinted"
          onPress={() => openDirections(address)}
        />
        <PinMap markers={markers} height={150} />
      </Card>
      <Card>
        <ResidentRow job={job} showsPhoto />
        <Divider />
        <MaterialMix items={job.estItems} />
        <ValueRow
          label={t('collector.travel.feeFor', { kg: format.kg(estimate.kg) })}
          value={format.money(estimate.feeMinor)}
          color="brand"
        />
      </Card>
      <Button
        title={t('collector.giveBack.action')}
        variant="dangerPlain"
        needsNetwork
        onPress={onGiveBack}
      />
      <LocationSheet
        visible={isAskingForLocation}
        busy={isLocating}
        onRetry={setOff}
        onClose={() => setAskingForLocation(false)}
      />
    </Screen>
  );
}
