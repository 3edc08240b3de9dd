import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { JobCard } from '../services/JobCard';
import { Fact, Pill, Row } from '../ui';
import { standingOf } from './quoteStanding';

// The distance comes from a pin snapped to about 500 m, so it is never exact.
export function Distance({ km }) {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const text = km < 0.5 ? t('provider.nearby') : t('provider.away', { distance: distance(km) });
  return <Fact icon="map-marker-distance" text={text} />;
}

export function LeadCard({ lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, ...look } = standingOf(lead);
  const { id, myQuote, photoUrls, status } = lead;
  return (
    <JobCard
      job={lead}
      status={<Pill {...look} text={t(`provider.standing.${name}`)} />}
      amount={myQuote && format.money(myQuote.priceMinor)}
      onPress={() => router.push(`/requests/${id}`)}
    >
      <Row wrap>
        <Distance km={lead.distanceKm} />
        {photoUrls.length > 0 && (
          <Fact icon="image-outline" text={t('provider.photos', { count: photoUrls.length })} />
        )}
        {status === 'open' && (
          <Fact icon="timer-sand" text={t('services.closes', { when: format.relative(lead.expiresAt) })} />
        )}
      </Row>
    </JobCard>
  );
}
