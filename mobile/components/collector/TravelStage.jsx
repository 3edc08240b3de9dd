import { distanceKm } from '@greenstoop/core/distances.js';
import { FAR_FROM_DOOR_KM } from '@greenstoop/core/pickup-states.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useIsShown } from '../../hooks/useIsShown';
import { useFollowedLocation, useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { findPosition } from '../../services/location';
import { openDirections } from '../../services/reach';
import { atMost } from '../../utils/atMost';
import { PinMap } from '../map/PinMap';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Callout, Card, Divider, Fact, Screen, ValueRow } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';
import { FarArrivalSheet, LocationSheet } from './JobSheets';
import { takeStep } from './steps';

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

function SharingNote({ status, onResume }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (['denied', 'unavailable'].includes(status)) {
    return (
      <Callout tone="warning" icon="crosshairs-off" text={t('collector.travel.sharingStopped')}>
        <Button small variant="outline" title={t('collector.travel.resume')} onPress={onResume} />
      </Callout>
    );
  }
  return isOnline ? (
    <FootNote icon="crosshairs-gps" text={t('collector.travel.sharing')} />
  ) : (
    <FootNote icon="crosshairs-off" color="warning" text={t('collector.travel.sharingPaused')} />
  );
}

// A rough position proves no distance.
const isFar = ({ position, accuracyM }, address) =>
  distanceKm(position, address) - (accuracyM ?? 0) / 1000 > FAR_FROM_DOOR_KM;

function Arrive({ job, followed }) {
  const { t } = useTranslation();
  const [isChecking, setChecking] = useState(false);
  const [doubt, setDoubt] = useState(null);

  async function arrive() {
    const isKnownNear = followed.status === 'found' && !isFar(followed, job.address);
    setChecking(!isKnownNear);
    // The followed position can be ten seconds' ride behind.
    const fix = (!isKnownNear && (await atMost(findPosition({ unprompted: true })))) || followed;
    setChecking(false);
    const position = fix.status === 'found' ? fix.position : undefined;
    if (position && isFar(fix, job.address)) setDoubt({ position, isOpen: true });
    else takeStep(job, 'arrive', position);
  }

  return (
    <>
      <Button
        title={t('collector.travel.arrive')}
        icon="map-marker-check-outline"
        busy={isChecking}
        onPress={arrive}
      />
      {doubt && (
        <FarArrivalSheet
          visible={doubt.isOpen}
          km={distanceKm(doubt.position, job.address)}
          onConfirm={() => setDoubt({ ...doubt, isOpen: false, isConfirmed: true })}
          onClose={() => setDoubt({ ...doubt, isOpen: false })}
          onHidden={() => doubt.isConfirmed && takeStep(job, 'arrive', doubt.position)}
        />
      )}
    </>
  );
}

export function TravelStage({ job, entry, status, query, onGiveBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnTheWay = status === 'en_route';
  const followed = useFollowedLocation(useIsShown() && isOnTheWay);
  const location = useLocation();
  const [isAskingForLocation, setAskingForLocation] = useState(false);
  const isLocating = location.status === 'locating';
  const { address, estimate } = job;
  const markers = [
    { lat: address.lat, lng: address.lng, icon: 'home', label: address.line },
    ...(followed.position
      ? [{ ...followed.position, icon: 'truck', color: 'info', label: t('collector.travel.you') }]
      : []),
  ];

  async function locateAndGo() {
    const position = await location.locate();
    setAskingForLocation(!position);
    if (position && !isOnTheWay) takeStep(job, 'set_off', position);
  }

  const footer = isOnTheWay ? (
    <>
      <SharingNote status={followed.status} onResume={locateAndGo} />
      <Arrive job={job} followed={followed} />
    </>
  ) : (
    <SetOff job={job} busy={isLocating} onPress={locateAndGo} />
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
        <MaterialMix pickup={job} />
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
        title={t(isOnTheWay ? 'collector.travel.noSharing' : 'collector.travel.noLocation')}
        onRetry={locateAndGo}
        onClose={() => setAskingForLocation(false)}
      />
    </Screen>
  );
}
