import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useJobs, useRound } from '../../hooks/collector/useJobs';
import { usePhonePlace } from '../../hooks/collector/usePhonePlace';
import { usePagedList } from '../../hooks/useData';
import { pastPickups } from '../../services/api/pickups';
import { Card, Header, PagedList, Screen, Section, Segmented } from '../ui';
import { JobCard, PastCard, StopCard } from './JobCards';
import { Earnings, RoundSummary, useEarnings } from './RoundSummary';

// A row of the list. The first of a group carries its title.
const rowsOf = (jobs, title) => jobs.map((job, place) => ({ id: job.id, job, title: place === 0 && title }));

function renderRow({ stop, number, job, title }) {
  if (stop) return <StopCard stop={stop} number={number} />;
  const card = <JobCard job={job} />;
  return title ? <Section title={title}>{card}</Section> : card;
}

function ActiveJobs() {
  const { t } = useTranslation();
  const { profile } = useUser();
  const { query, stopped, waiting, today, later } = useJobs();
  const { place } = usePhonePlace(today.length > 0);
  const from = place ?? profile;
  const stops = useRound(today, from);
  const earnings = useEarnings(waiting);
  const hasEarned = earnings.earnedMinor + earnings.savedMinor > 0;

  const header = [
    ...stopped.map((job) => <JobCard key={job.id} job={job} />),
    stops.length > 0 && (
      <RoundSummary key="round" stops={stops} from={from} isFromBase={!place} earnings={earnings} />
    ),
    stops.length === 0 && hasEarned && (
      <Card key="earned">
        <Earnings {...earnings} />
      </Card>
    ),
  ].filter(Boolean);

  return (
    <PagedList
      query={query}
      header={header.length > 0 && header}
      items={[
        ...stops.map((stop, place) => ({ id: stop.job.id, stop, number: place + 1 })),
        ...rowsOf(waiting, t('collector.jobs.waiting')),
        ...rowsOf(later, t('collector.jobs.later')),
      ]}
      renderItem={renderRow}
      empty={{
        icon: 'briefcase-outline',
        title: t('collector.jobs.noActive'),
        hint: t('collector.jobs.noActiveHint'),
        action: { title: t('collector.toQueue'), onPress: () => router.navigate('/queue') },
      }}
    />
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
