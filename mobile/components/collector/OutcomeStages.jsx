import { toKg } from '@greenstoop/core/weights.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useOnline } from '../../hooks/useOnline';
import { forgetJob, isFinal } from '../../services/outbox';
import { goBack } from '../../utils/navigation';
import { readWeights } from '../../utils/weighing';
import { PickupReceipt } from '../pickup/PickupReceipt';
import {
  Button,
  Callout,
  Card,
  Column,
  Divider,
  EmptyState,
  Header,
  IconDisc,
  Row,
  Screen,
  Stars,
  Text,
  ValueRow,
} from '../ui';
import { problemTitle } from './problemText';
import { Totals } from './Totals';

const doneButton = (t, onPress = goBack) => <Button title={t('common.done')} onPress={onPress} />;

function SavedWeights({ job, weights }) {
  const format = useFormat();
  const { lines, ...totals } = readWeights(job, weights, useConfig().minorDigits);
  return (
    <Card>
      {lines.map(({ materialCode, centiKg }) => (
        <ValueRow key={materialCode} label={format.material(materialCode)} value={format.kg(toKg(centiKg))} />
      ))}
      <Divider />
      <Totals {...totals} />
    </Card>
  );
}

export function SavedStage({ job, entry }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { action, body } = entry.steps.find(isFinal);
  return (
    <Screen
      header={<Header title={t('collector.job')} subtitle={job.address?.line} />}
      footer={doneButton(t)}
    >
      <EmptyState
        icon="cloud-upload-outline"
        tone="warning"
        title={t('collector.outbox.saved')}
        hint={t(isOnline ? 'collector.outbox.sending' : 'collector.outbox.waiting')}
      />
      {action === 'complete' ? (
        <SavedWeights job={job} weights={entry.door.weights} />
      ) : (
        <Card>
          <ValueRow label={t('collector.ended.rejected')} value={t(`collector.reasons.${body.reason}`)} />
        </Card>
      )}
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
          {t('collector.ended.residentGot', { points: format.points(job.receipt.points) })}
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

export function EndedStage({ job, entry, query }) {
  const { t } = useTranslation();
  // The operator, or this collector's other phone, got there first.
  const hasLeftovers = Boolean(entry) && entry.steps.length === 0;
  useEffect(() => {
    if (hasLeftovers) forgetJob(job);
  }, [hasLeftovers, job]);

  return (
    <Screen
      header={<Header title={t(`collector.ended.${job.status}`)} />}
      footer={doneButton(t)}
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
        </>
      )}
    </Screen>
  );
}

function lossHint({ problem, door }, loss) {
  if (problem?.weightsKept) return 'weightsKept';
  if (problem?.weightsKept === false) return 'weightsNotKept';
  if (door?.code) return 'sendAnyway';
  return loss === 'not_found' ? 'backInQueue' : 'nothingToDo';
}

export function LostStage({ job, entry, loss, onInsist }) {
  const { t } = useTranslation();
  const hint = lossHint(entry ?? {}, loss);

  function dismiss() {
    if (entry) forgetJob(job);
    goBack();
  }

  const footer =
    hint === 'sendAnyway' ? (
      <>
        <Button title={t('collector.lost.finishWeighing')} onPress={onInsist} />
        <Button title={t('collector.lost.drop')} variant="dangerPlain" onPress={dismiss} />
      </>
    ) : (
      doneButton(t, dismiss)
    );
  return (
    <Screen header={<Header title={t('collector.job')} />} footer={footer}>
      <EmptyState
        icon="calendar-remove-outline"
        tone="warning"
        title={problemTitle({ code: loss }, t)}
        hint={t(`collector.lost.${hint}`)}
      />
    </Screen>
  );
}
