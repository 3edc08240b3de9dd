import { SECOND } from '@greenstoop/core/durations.js';
import { QUEUE_RADIUS_KM } from '@greenstoop/core/pickup-states.js';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { usePagedList } from '../../hooks/useData';
import { useOutbox } from '../../hooks/useOutbox';
import { useQueueOrigin } from '../../hooks/useQueueOrigin';
import { acceptJob, queueNear } from '../../services/api/jobs';
import { haptics } from '../../services/haptics';
import { changeEntry } from '../../services/outbox';
import { VettingNotice } from '../account/VettingNotice';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Card, Fact, Header, ListRow, PagedList, RowGroup, Screen, Segmented } from '../ui';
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

function OpenQueue() {
  const { t } = useTranslation();
  const radius = useFormat().distance(QUEUE_RADIUS_KM);
  const { isReady, pin, origin, fallback, choose } = useQueueOrigin();
  // A new position is a new list; the old one stays until it comes, so that no card goes from under a finger.
  const query = usePagedList(queueNear(pin), {
    enabled: isReady,
    pollMs: 10 * SECOND,
    placeholderData: keepPreviousData,
  });
  const unsent = Object.values(useOutbox() ?? {}).filter(({ steps, problem }) => steps.length || problem);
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
          action: origin === 'device' && {
            title: t('collector.queue.tryBase'),
            onPress: () => choose('base'),
          },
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
