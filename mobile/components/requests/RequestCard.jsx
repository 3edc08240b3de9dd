import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { UnreadMessages } from '../messages/UnreadMessages';
import { JobCard } from '../terms/JobCard';
import { Fact, Pill } from '../ui';
import { requestStanding } from './requestStanding';

// A resident's own request.
export function RequestCard({ request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, ...look } = requestStanding(request, useNow());
  const { id, status, quoteCount, lowestTotalMinor, expiresAt } = request;
  return (
    <JobCard
      job={request}
      status={<Pill {...look} text={t(`requests.status.${name}`, { count: quoteCount })} />}
      amount={lowestTotalMinor && t('requests.from', { amount: format.money(lowestTotalMinor) })}
      onPress={() => router.push(`/requests/${id}`)}
    >
      {status === 'open' && (
        <Fact icon="clock-outline" text={t('requests.closes', { when: format.relative(expiresAt) })} />
      )}
      <UnreadMessages requestId={id} />
    </JobCard>
  );
}
