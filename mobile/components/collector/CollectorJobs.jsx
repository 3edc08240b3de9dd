import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { usePagedList, useRecord } from '../../hooks/useData';
import { useOutbox } from '../../hooks/collector/useOutbox';
import { activeJobList } from '../../services/api/jobs';
import { pastPickups, storePickup } from '../../services/api/pickups';
import { isFinal, statusOnPhone } from '../../services/outbox';
import { MaterialMix } from '../pickup/MaterialMix';
import { PickupStatusPill } from '../pickup/PickupStatusPill';
import { Card, Divider, Header, Icon, PagedList, Pill, Row, Screen, Segmented } from '../ui';
import { JobHead } from './JobSummary';
import { problemTitle } from './problemText';

function ActiveCard({ job, entry }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push(`/job/${job.id}`)}>
      <JobHead job={job} detail={job.address?.line} />
      <MaterialMix items={job.estItems} />
      <Divider />
      <Row>
        <Row gap="xs" wrap grow>
          {!entry?.problem && !entry?.steps.some(isFinal) && (
            <PickupStatusPill status={statusOnPhone(job, entry)} />
          )}
          {entry?.steps.length > 0 && (
            <Pill tone="warning" icon="cloud-upload-outline" text={t('collector.outbox.saved')} />
          )}
          {entry?.problem && (
            <Pill tone="danger" icon="alert-circle-outline" text={problemTitle(entry.problem, t)} />
          )}
        </Row>
        <Icon name="chevron-right" color="muted" size={22} />
      </Row>
    </Card>
  );
}

function ActiveJobs() {
  const { t } = useTranslation();
  const query = useRecord(activeJobList);
  const entries = useOutbox(useIsFocused()) ?? {};
  const listed = query.data?.items ?? [];
  // Work in hand comes first, also where the server no longer lists its job.
  const inHand = Object.values(entries).map(({ job }) => listed.find(({ id }) => id === job.id) ?? job);
  return (
    <PagedList
      query={query}
      items={[...inHand, ...listed.filter(({ id }) => !entries[id])]}
      renderItem={(job) => <ActiveCard job={job} entry={entries[job.id]} />}
      empty={{
        icon: 'briefcase-outline',
        title: t('collector.jobs.noActive'),
        hint: t('collector.jobs.noActiveHint'),
        action: { title: t('collector.toQueue'), onPress: () => router.navigate('/queue') },
      }}
    />
  );
}

function PastCard({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { receipt, cancelReason } = job;
  const detail = receipt
    ? `${format.kg(receipt.kg)} · ${format.points(receipt.points)}`
    : t(`collector.reasons.${cancelReason}`);
  return (
    <Card onPress={() => router.push(`/job/${storePickup(job).id}`)}>
      <JobHead job={job} title={format.dateTime(receipt?.collectedAt ?? job.endedAt)} detail={detail} />
      {!receipt && (
        <Row>
          <PickupStatusPill status={job.status} />
        </Row>
      )}
    </Card>
  );
}

function PastJobs() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedList(pastPickups)}
      renderItem={(job) => <PastCard job={job} />}
      empty={{ icon: 'history', title: t('collector.jobs.noPast'), hint: t('collector.jobs.noPastHint') }}
    />
  );
}

export default function CollectorJobs() {
  const { t } = useTranslation();
  const [scope, setScope] = useState('active');
  const options = ['active', 'past'].map((value) => ({ value, label: t(`collector.jobs.${value}`) }));
  const header = (
    <Header title={t('common.tabs.jobs')}>
      <Segmented onHeader label={t('common.tabs.jobs')} options={options} value={scope} onChange={setScope} />
    </Header>
  );
  return (
    <Screen header={header} scroll={false}>
      {scope === 'active' ? <ActiveJobs /> : <PastJobs />}
    </Screen>
  );
}
