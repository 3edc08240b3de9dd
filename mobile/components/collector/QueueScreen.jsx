import { QUEUE_RADIUS_KM, QUEUE_TIMES } from '@greenstoop/core/pickup-states.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAccept } from '../../hooks/collector/useAccept';
import { useDetours, useJobs, useRound } from '../../hooks/collector/useJobs';
import { useQueue } from '../../hooks/collector/useQueue';
import { VettingNotice } from '../account/VettingNotice';
import { WorkAreaHelp } from '../account/WorkAreaHelp';
import { Card, Chips, Fact, Header, Icon, ListRow, PagedList, RowGroup, Screen, Segmented } from '../ui';
import { RequestCard } from './RequestCard';

const ANY_TIME = 'any';

function UnsentWork({ isStopped }) {
  const { t } = useTranslation();
  const look = isStopped
    ? { icon: 'alert-circle-outline', tone: 'danger', title: t('collector.outbox.needsYou') }
    : { icon: 'cloud-upload-outline', tone: 'warning', title: t('collector.outbox.saved') };
  return (
    <RowGroup>
      <ListRow {...look} subtitle={t('collector.outbox.seeJobs')} onPress={() => router.navigate('/jobs')} />
    </RowGroup>
  );
}

function JobInHand({ job }) {
  const { t } = useTranslation();
  return (
    <Card tone="info" onPress={() => router.push(`/job/${job.id}`)}>
      <ListRow
        flush
        lines={2}
        icon="truck-fast-outline"
        tone="info"
        title={t('collector.queue.carryOn')}
        subtitle={job.address.line}
        end={<Icon name="chevron-right" color="info" size={22} />}
      />
    </Card>
  );
}

function OpenQueue() {
  const { t } = useTranslation();
  const { profile } = useUser();
  const radius = useFormat().distance(QUEUE_RADIUS_KM);
  const [time, setTime] = useState(ANY_TIME);
  const { query, origin, place, caveat, choose } = useQueue(time === ANY_TIME ? undefined : time);
  // CollectorWork keeps them fresh.
  const jobs = useJobs({ enabled: false });
  const detourOf = useDetours(jobs, place);
  const accept = useAccept((job) => router.push(`/job/${job.id}`));

  const first = useRound(jobs.today, place ?? profile)[0]?.job;
  const isPressing = first && (first.status !== 'accepted' || !first.slotStart);
  const isStopped = jobs.stopped.length > 0;
  const hasUnsent = isStopped || jobs.waiting.some(({ entry }) => entry);

  const header = (
    <Header title={t('common.tabs.queue')} subtitle={t('collector.queue.subtitle', { radius })}>
      <Segmented
        onHeader
        label={t('collector.queue.from')}
        value={origin}
        onChange={choose}
        options={[
          { value: 'device', label: t('collector.queue.nearMe'), icon: 'crosshairs-gps' },
          { value: 'base', label: t('collector.queue.nearBase'), icon: 'home-map-marker' },
        ]}
      />
    </Header>
  );
  const notes = (
    <>
      {hasUnsent && <UnsentWork isStopped={isStopped} />}
      {isPressing && <JobInHand job={first} />}
      <Chips
        scroll
        label={t('pickupForm.when')}
        options={[ANY_TIME, ...QUEUE_TIMES].map((value) => ({
          value,
          label: t(`collector.queue.times.${value}`),
        }))}
        value={time}
        onChange={setTime}
      />
      {caveat && <Fact icon="crosshairs-question" text={t(`collector.queue.${caveat}`)} />}
    </>
  );
  const from = origin === 'device' ? place : profile;

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        query={query}
        header={notes}
        renderItem={(request) => (
          <RequestCard
            request={request}
            from={from}
            detour={detourOf(request)}
            isBusy={accept.isBusy && accept.input === request.id}
            onAccept={accept.run}
          />
        )}
        empty={{
          icon: 'map-marker-radius-outline',
          title: t(time === ANY_TIME ? 'collector.queue.empty' : 'collector.queue.emptyThen', { radius }),
          hint: t('collector.queue.emptyHint'),
          children: time === ANY_TIME && <WorkAreaHelp />,
        }}
      />
    </Screen>
  );
}

export default function QueueScreen() {
  const { t } = useTranslation();
  if (useUser().status === 'active') return <OpenQueue />;
  return (
    <Screen header={<Header title={t('common.tabs.queue')} />}>
      <VettingNotice />
    </Screen>
  );
}
