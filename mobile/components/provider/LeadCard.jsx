import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { memoByValue } from '../../utils/memoByValue';
import { UnreadMessages } from '../messages/UnreadMessages';
import { JobCard } from '../terms/JobCard';
import { Fact, Pill, Row } from '../ui';
import { LeadFacts } from './LeadFacts';
import { standingOf } from './quoteStanding';

export const LeadCard = memoByValue(function LeadCard({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  useNow();
  const { name, ...look } = standingOf(lead);
  const { id, myQuote, tasks, photoUrls } = lead;
  return (
    <JobCard
      job={lead}
      status={<Pill {...look} text={t(`provider.standing.${name}`)} />}
      amount={myQuote && format.money(myQuote.priceMinor)}
      onPress={() => router.push(`/requests/${id}`)}
    >
      {tasks.length > 0 && (
        <Fact icon="format-list-checks" text={tasks.join(t('terms.comma'))} numberOfLines={2} />
      )}
      <Row wrap>
        <LeadFacts lead={lead} />
        {photoUrls.length > 0 && (
          <Fact icon="image-outline" text={t('provider.photos', { count: photoUrls.length })} />
        )}
      </Row>
      <UnreadMessages requestId={id} />
    </JobCard>
  );
});
