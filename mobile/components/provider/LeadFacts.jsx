import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { Fact } from '../ui';

// The distance comes from a pin snapped to about 500 m, so it is never exact.
export function LeadFacts({ lead: { distanceKm, status, expiresAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = format.distance(distanceKm);
  return (
    <>
      <Fact
        icon="map-marker-radius-outline"
        text={distanceKm < 0.5 ? t('provider.nearby') : t('provider.away', { distance })}
      />
      {status === 'open' && (
        <Fact icon="timer-sand" text={t('requests.closes', { when: format.relative(expiresAt) })} />
      )}
    </>
  );
}
