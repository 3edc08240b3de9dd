import { distanceKm } from '@greenstoop/core/distances.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useNow } from '../../hooks/useNow';
import { memoByValue } from '../../utils/memoByValue';
import { MaterialMix } from '../pickup/MaterialMix';
import { Button, Card, Fact } from '../ui';
import { JobHead, whenText } from './JobSummary';

// A request's place is known to about 500 m, so a shorter distance would claim too much.
const LEAST_KM = 0.1;

function Detour({ km, makesLate }) {
  const { t } = useTranslation();
  const distance = useFormat().distance(km);
  const added = km < LEAST_KM ? t('collector.queue.onYourWay') : t('collector.queue.adds', { distance });
  return (
    <Fact
      icon={makesLate ? 'clock-alert-outline' : 'map-marker-path'}
      color={makesLate ? 'warning' : 'info'}
      text={makesLate ? `${added} · ${t('collector.queue.makesLate')}` : added}
    />
  );
}

// `from` is where its distance counts from, and `detour` what it adds to the round of its day.
export const RequestCard = memoByValue(function RequestCard({ request, from, detour, isBusy, onAccept }) {
  const { t } = useTranslation();
  const format = useFormat();
  useNow();
  const distance = format.distance(Math.max(distanceKm(from, request.area), LEAST_KM));
  const detail = request.slotStart
    ? t('collector.queue.away', { distance })
    : t('collector.queue.awaySince', { distance, since: format.relative(request.createdAt) });
  return (
    <Card>
      <JobHead job={request} detail={detail} />
      <MaterialMix pickup={request} />
      {detour && <Detour {...detour} />}
      <Button
        small
        needsNetwork
        title={t('collector.queue.accept')}
        label={t('collector.queue.acceptThis', { when: whenText(request, { t, format }), distance })}
        busy={isBusy}
        onPress={() => onAccept(request.id)}
      />
    </Card>
  );
});
