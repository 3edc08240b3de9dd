import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Fact, Pill } from '../ui';
import { JobCard } from '../terms/JobCard';

function statusOf({ status, quoteCount }, t) {
  if (status !== 'open') return { text: t(`requests.status.${status}`) };
  return quoteCount
    ? { tone: 'lime', icon: 'scale-balance', text: t('requests.quotesToCompare', { count: quoteCount }) }
    : { tone: 'warning', icon: 'timer-sand', text: t('requests.status.open') };
}

// A resident's own request.
export function RequestCard({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, status, lowestTotalMinor, expiresAt } = request;
  return (
    <JobCard
      job={request}
      status={<Pill {...statusOf(request, t)} />}
      amount={lowestTotalMinor && t('requests.from', { amount: format.money(lowestTotalMinor) })}
      onPress={() => router.push(`/requests/${id}`)}
    >
      {status === 'open' && (
        <Fact icon="clock-outline" text={t('requests.closes', { when: format.relative(expiresAt) })} />
      )}
    </JobCard>
  );
}
