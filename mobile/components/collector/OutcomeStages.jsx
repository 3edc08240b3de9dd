import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { useJobs, useRound } from '../../hooks/collector/useJobs';
import { useOnline } from '../../hooks/useOnline';
import { isFinal } from '../../services/outbox';
import { dotted } from '../../utils/format';
import { goBack } from '../../utils/navigation';
import { PickupReceipt } from '../pickup/PickupReceipt';
import {
  Button,
  Callout,
  Card,
  Column,
  EmptyState,
  Fact,
  Header,
  IconDisc,
  Row,
  Screen,
  Stars,
  Text,
  ValueRow,
} from '../ui';
import { SavedWeights } from './Totals';

function Done(look) {
  const { t } = useTranslation();
  return <Button title={t('common.done')} onPress={goBack} {...look} />;
}

function NextStop({ job, doorstep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useJobs({ enabled: false });
  const others = useMemo(() => today.filter(({ id }) => id !== job.id), [today, job.id]);
  const [next] = useRound(others, doorstep);
  if (!next) return <Done />;
  return (
    <>
      <Fact
        icon="map-marker-path"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        text={dotted(format.distance(next.legKm), next.job.address.line)}
      />
      <Row gap="sm">
        <Done variant="outline" />
        <Button
          grow
          title={t('collector.round.next')}
          icon="arrow-right"
          onPress={() => router.replace(`/job/${next.job.id}`)}
        />
      </Row>
    </>
  );
}

// A job that was finished earlier has no `doorstep` to ride on from.
const Onwards = (props) => (props.doorstep ? <NextStop {...props} /> : <Done />);

export function SavedStage({ job, entry, doorstep }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { action, body } = entry.steps.find(isFinal);
  return (
    <Screen
      header={<Header title={t('collector.job')} subtitle={job.address?.line} />}
      footer={<Onwards job={job} doorstep={doorstep} />}
    >
      <EmptyState
        icon="cloud-upload-outline"
        tone="warning"
        title={t('collector.outbox.saved')}
        hint={t(isOnline ? 'collector.outbox.sending' : 'collector.outbox.waiting')}
      />
      {action !== 'reject' ? (
        <SavedWeights job={job} weights={entry.door?.weights} />
      ) : (
        <Card>
          <ValueRow label={t('collector.ended.rejected')} value={t(`collector.reasons.${body.reason}`)} />
        </Card>
      )}
    </Screen>
  );
}

export function ReviewStage({ job, doorstep }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('collector.job')} subtitle={job.address.line} />}
      footer={<Onwards job={job} doorstep={doorstep} />}
    >
      <EmptyState
        icon="timer-sand"
        tone="warning"
        title={t('collector.review.title')}
        hint={t('collector.review.hint')}
      />
    </Screen>
  );
}

function Completed({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Column gap="xs" align="center" role="status">
        <IconDisc icon="check-bold" tone="lime" size={64} />
        <Text variant="display" color="brand" align="center">
          {t('collector.ended.earned', { fee: format.money(job.receipt.feeMinor) })}
        </Text>
        <Text color="muted" align="center">
          {job.isFeeOnly
            ? t('collector.ended.feeOnly')
            : t('collector.ended.residentGot', { points: format.points(job.receipt.points) })}
        </Text>
      </Column>
      {job.contestStatus === 'open' && <Callout tone="warning" text={t('collector.ended.contested')} />}
      {job.stars && (
        <Card>
          <Row justify="space-between" wrap>
            <Text color="muted">{t('collector.ended.rating')}</Text>
            <Stars value={job.stars} size={20} />
          </Row>
        </Card>
      )}
      <PickupReceipt pickup={job} />
    </>
  );
}

export function EndedStage({ job, query, doorstep }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t(`collector.ended.${job.status}`)} />}
      footer={<Onwards job={job} doorstep={doorstep} />}
      onRefresh={query.refetch}
    >
      {job.receipt ? (
        <Completed job={job} />
      ) : (
        <>
          <EmptyState
            icon="close-circle-outline"
            tone="neutral"
            title={t('collector.ended.notCollected')}
            hint={t('collector.ended.residentTold')}
          />
          <Callout
            tone="neutral"
            icon="message-text-outline"
            title={t(`collector.reasons.${job.cancelReason}`)}
            text={job.reasonNote}
          />
          {job.contestStatus === 'open' && (
            <Callout tone="warning" text={t('collector.ended.rejectionContested')} />
          )}
        </>
      )}
    </Screen>
  );
}
