import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../context/AppContext';
import { useLocation } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { serverNow } from '../../services/api/config';
import { haptics } from '../../services/haptics';
import { queueStep } from '../../services/outboxSender';
import { openDirections } from '../../services/reach';
import { PinMap } from '../map/PinMap';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Callout, Card, Divider, Fact, Screen, ValueRow } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';

function takeStep(job, action, body) {
  haptics.success();
  queueStep(job, action, { ...body, at: new Date(serverNow()).toISOString() });
}

function SetOff({ job, location: { status, locate } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isTooEarly = useNow() < Date.parse(job.setOffFrom);

  async function setOff() {
    const position = await locate();
    if (position) takeStep(job, 'set_off', position);
  }

  const when = (iso) => (iso.startsWith(format.today()) ? format.time(iso) : format.dateTime(iso));
  const timing = isTooEarly
    ? t('collector.travel.notBefore', { time: when(job.setOffFrom) })
    : job.deadline && t('collector.travel.startBy', { time: when(job.deadline.at) });
  return (
    <>
      {['denied', 'unavailable'].includes(status) ? (
        <Callout
          tone="danger"
          icon="crosshairs-off"
          title={t(`collector.travel.${status}`)}
          text={t('collector.travel.locationNeeded')}
        >
          {Platform.OS !== 'web' && (
            <Button small variant="outline" title={t('collector.openSettings')} onPress={openSettings} />
          )}
        </Callout>
      ) : (
        timing && <Fact icon="clock-outline" text={timing} />
      )}
      <Button
        title={t('collector.travel.setOff')}
        icon="truck-fast-outline"
        busy={status === 'locating'}
        disabled={isTooEarly}
        onPress={setOff}
      />
    </>
  );
}

export function TravelStage({ job, entry, status, query, onGiveBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const location = useLocation();
  const isOnTheWay = status === 'en_route';
  const { address, estimate } = job;
  const markers = [
    { lat: address.lat, lng: address.lng, icon: 'home', label: address.line },
    ...(location.position
      ? [{ ...location.position, icon: 'truck', color: 'info', label: t('collector.travel.you') }]
      : []),
  ];

  const footer = isOnTheWay ? (
    <>
      <Fact icon="crosshairs-gps" text={t('collector.travel.sharing')} />
      <Button
        title={t('collector.travel.arrive')}
        icon="map-marker-check-outline"
        onPress={() => takeStep(job, 'arrive')}
      />
    </>
  ) : (
    <SetOff job={job} location={location} />
  );
  const title = t(isOnTheWay ? 'collector.travel.onTheWay' : 'collector.travel.accepted');

  return (
    <Screen
      header={<StageHeader job={job} stage="travel" title={title} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <SyncNote job={job} entry={entry} />
      <Card>
        <Doorstep job={job} />
        <PinMap markers={markers} height={150} />
        <Button
          title={t('collector.travel.navigate')}
          icon="navigation-variant-outline"
          variant="tinted"
          onPress={() => openDirections(address)}
        />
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
    </Screen>
  );
}
