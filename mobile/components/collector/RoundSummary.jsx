import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useRecord } from '../../hooks/useData';
import { earningsRecord } from '../../services/api/jobs';
import { readWeights } from '../../utils/weighing';
import { PinMap } from '../map/PinMap';
import { Card, Column, Divider, Fact, Row, Section, Stat, Text, ValueRow } from '../ui';

const MAP_HEIGHT = 240;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

// What the server has paid today, and what completions that are still on the phone will add.
export function useEarnings(waiting) {
  const { minorDigits } = useConfig();
  const { data } = useRecord(earningsRecord, { enabled: false });
  const isTodays = data?.day === useFormat().today();
  const saved = waiting.filter(({ entry }) => entry?.steps.some(({ action }) => action === 'complete'));
  return {
    earnedMinor: isTodays ? data.earnedMinor : 0,
    savedMinor: sum(saved, (job) => readWeights(job, job.entry.door?.weights, minorDigits).feeMinor),
  };
}

export function Earnings({ earnedMinor, savedMinor }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="none">
      <ValueRow
        label={t('collector.round.earned')}
        value={format.money(earnedMinor + savedMinor)}
        color="brand"
      />
      {savedMinor > 0 && (
        <Text variant="small" color="warning">
          {t('collector.round.unverified', { fee: format.money(savedMinor) })}
        </Text>
      )}
    </Column>
  );
}

export function RoundSummary({ stops, from, isFromBase, earnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = (valueOf) => sum(stops, valueOf);
  const markers = [
    { lat: from.lat, lng: from.lng, icon: 'truck', color: 'info', label: t('collector.travel.you') },
    ...stops.map(({ job, lat, lng, isLate }, place) => ({
      lat,
      lng,
      number: place + 1,
      color: isLate ? 'danger' : 'primary',
      label: job.address.line,
    })),
  ];

  return (
    <Section title={t('collector.round.title')} hint={t('collector.round.left', { count: stops.length })}>
      <Card>
        <Row align="flex-start" gap="xs">
          <Stat value={format.distance(total(({ legKm }) => legKm))} label={t('collector.round.distance')} />
          <Stat
            value={format.kg(
              total(({ job }) => job.estimate.kg),
              1,
            )}
            label={t('collector.round.kg')}
          />
          <Stat
            value={format.money(total(({ job }) => job.estimate.feeMinor))}
            label={t('collector.round.fees')}
          />
        </Row>
        <PinMap markers={markers} height={MAP_HEIGHT} label={t('collector.round.map')} />
        {isFromBase && <Fact icon="crosshairs-question" text={t('collector.round.fromBase')} />}
        <Divider />
        <Earnings {...earnings} />
      </Card>
    </Section>
  );
}
