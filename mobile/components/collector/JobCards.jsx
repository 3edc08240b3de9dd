import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { storePickup } from '../../services/api/pickups';
import { isFinal } from '../../services/outbox';
import { UnreadMessages } from '../messages/UnreadMessages';
import { MaterialMix } from '../pickup/MaterialMix';
import { PickupStatusPill } from '../pickup/PickupStatusPill';
import { Card, Column, Pill, Row, Text } from '../ui';
import { Disc } from '../ui/Icon';
import { JobHead } from './JobSummary';
import { problemTitle } from './problemText';

const openJob = ({ id }) => router.push(`/job/${id}`);

// Whatever is out of the ordinary about a job. It takes no room if nothing is.
function Marks({ job: { status, entry, isInReview, isGone }, isLate }) {
  const { t } = useTranslation();
  const problem = entry?.problem ?? (isGone && { code: 'not_found' });
  const isSettling = isInReview || problem || entry?.steps.some(isFinal);
  const marks = [
    !isSettling && status !== 'accepted' && <PickupStatusPill key="status" status={status} />,
    isLate && <Pill key="late" tone="danger" icon="clock-alert-outline" text={t('collector.round.late')} />,
    isInReview && <Pill key="review" tone="warning" icon="timer-sand" text={t('collector.review.title')} />,
    entry?.steps.some(isFinal) && (
      <Pill key="saved" tone="warning" icon="cloud-upload-outline" text={t('collector.outbox.saved')} />
    ),
    problem && (
      <Pill key="problem" tone="danger" icon="alert-circle-outline" text={problemTitle(problem, t)} />
    ),
  ].filter(Boolean);
  return (
    marks.length > 0 && (
      <Row gap="xs" wrap>
        {marks}
      </Row>
    )
  );
}

export function StopCard({ stop: { job, legKm, arrivesAt, isLate }, number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const slot = job.slotStart ? format.hours(job.slotStart, job.slotEnd) : t('collector.now');
  const leg = t('collector.round.leg', {
    distance: format.distance(legKm),
    time: format.time(format.iso(arrivesAt)),
  });

  return (
    <Card gap="sm" selected={number === 1} onPress={() => openJob(job)}>
      <Row align="flex-start">
        <Disc tone={isLate ? 'danger' : 'brand'} size={40}>
          <Text variant="strong" color={isLate ? 'danger' : 'brand'} allowFontScaling={false}>
            {number}
          </Text>
        </Disc>
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {job.address.line}
          </Text>
          <Text variant="small" color="muted">
            {[slot, format.kg(job.estimate.kg), job.leftOutside && t('pickup.outside')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {job.status !== 'arrived' && (
            <Text variant="small" color={isLate ? 'danger' : 'muted'}>
              {leg}
            </Text>
          )}
        </Column>
        <Text variant="strong" color="brand" maxFontSizeMultiplier={1.3}>
          {format.money(job.estimate.feeMinor)}
        </Text>
      </Row>
      <Marks job={job} isLate={isLate} />
      <UnreadMessages pickupId={job.id} />
    </Card>
  );
}

export function JobCard({ job }) {
  return (
    <Card onPress={() => openJob(job)}>
      <JobHead job={job} detail={job.address?.line} />
      <MaterialMix pickup={job} />
      <Marks job={job} />
      <UnreadMessages pickupId={job.id} />
    </Card>
  );
}

export function PastCard({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { receipt, cancelReason } = job;
  const detail = receipt
    ? `${format.kg(receipt.kg)} · ${format.points(receipt.points)}`
    : t(`collector.reasons.${cancelReason}`);
  return (
    <Card onPress={() => openJob(storePickup(job))}>
      <JobHead job={job} title={format.dateTime(receipt?.collectedAt ?? job.endedAt)} detail={detail} />
      {!receipt && (
        <Row>
          <PickupStatusPill status={job.status} />
        </Row>
      )}
    </Card>
  );
}
