import { QUEUE_RADIUS_KM } from '@greenstoop/core/pickup-states.js';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useData';
import { useOutbox } from '../../hooks/collector/useOutbox';
import { useQueue } from '../../hooks/collector/useQueue';
import { acceptJob, activeJobList } from '../../services/api/jobs';
import { haptics } from '../../services/haptics';
import { changeEntry, isFinal, statusOnPhone } from '../../services/outbox';
import { VettingNotice } from '../account/VettingNotice';
import { WorkAreaHelp } from '../account/WorkAreaHelp';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Card, Fact, Header, Icon, ListRow, PagedList, RowGroup, Screen, Segmented } from '../ui';
import { JobHead, whenText } from './JobSummary';

function RequestCard({ request, accept }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = format.distance(Math.max(request.distanceKm, 0.1));
  const detail = request.slotStart
    ? t('collector.queue.away', { distance })
    : t('collector.queue.awaySince', { distance, since: format.relative(request.createdAt) });
  return (
    <Card>
      <JobHead job={request} detail={detail} />
      <MaterialMix items={request.estItems} />
      <Button
        small
        needsNetwork
        title={t('collector.queue.accept')}
        label={t('collector.queue.acceptThis', { when: whenText(request, { t, format }), distance })}
        busy={accept.isBusy && accept.input === request.id}
        onPress={() => accept.run(request.id)}
      />
    </Card>
  );
}

function UnsentWork({ entries }) {
  const { t } = useTranslation();
  const look = entries.some(({ problem }) => problem)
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

// The job to get back to: one that is under way, or else one that is wanted now.
function jobInHand(jobs, entries) {
  const open = jobs.filter(({ id }) => !entries[id]?.problem && !entries[id]?.steps.some(isFinal));
  return (
    open.find((job) => statusOnPhone(job, entries[job.id]) !== 'accepted') ??
    open.find((job) => !job.slotStart)
  );
}

function OpenQueue() {
  const { t } = useTranslation();
  const radius = useFormat().distance(QUEUE_RADIUS_KM);
  const { query, origin, fallback, choose } = useQueue();
  const entries = useOutbox(useIsFocused()) ?? {};
  const unsent = Object.values(entries).filter(({ steps, problem }) => steps.length || problem);
  // CollectorWork keeps this list fresh.
  const inHand = jobInHand(useRecord(activeJobList, { enabled: false }).data?.items ?? [], entries);
  const accept = useAction(acceptJob, {
    refresh: ['/pickups'],
    onSuccess(job) {
      haptics.success();
      // It may have been theirs, and lost, before.
      changeEntry(job, () => ({ job, problem: null }));
      router.push(`/job/${job.id}`);
    },
  });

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
  const notes = [
    unsent.length > 0 && <UnsentWork key="unsent" entries={unsent} />,
    inHand && <JobInHand key="inHand" job={inHand} />,
    fallback && <Fact key="fallback" icon="crosshairs-question" text={t(`collector.queue.${fallback}`)} />,
  ].filter(Boolean);

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        query={query}
        header={notes.length > 0 && notes}
        renderItem={(request) => <RequestCard request={request} accept={accept} />}
        empty={{
          icon: 'map-marker-radius-outline',
          title: t('collector.queue.empty', { radius }),
          hint: t('collector.queue.emptyHint'),
          children: <WorkAreaHelp />,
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
