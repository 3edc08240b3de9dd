// What a collector sees of a pickup that is not theirs, or no longer.
import { parseCode } from '@greenstoop/core/typed-numbers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useUser } from '../../context/AppContext';
import { useAccept } from '../../hooks/collector/useAccept';
import { useDetours, useJobs } from '../../hooks/collector/useJobs';
import { usePhonePlace } from '../../hooks/collector/usePhonePlace';
import { changeDoor, forgetJob } from '../../services/outbox';
import { queueStep } from '../../services/outboxSender';
import { goBack } from '../../utils/navigation';
import { readWeights, weighingStep } from '../../utils/weighing';
import { CodeField } from '../account/CodeField';
import { Button, Callout, Card, ConfirmSheet, EmptyState, Header, Screen } from '../ui';
import { ResidentRow } from './JobParts';
import { problemTitle } from './problemText';
import { RequestCard } from './RequestCard';
import { SavedWeights } from './Totals';

function leave(job, entry) {
  if (entry) forgetJob(job);
  goBack();
}

// An open request, reached from a notice, or a job that has gone back to the queue.
export function OfferStage({ job, entry, request }) {
  const { t } = useTranslation();
  const { profile } = useUser();
  const { place } = usePhonePlace();
  const detourOf = useDetours(useJobs({ enabled: false }), place);
  return (
    <Screen
      header={<Header title={t('collector.offer')} />}
      footer={<Button title={t('common.notNow')} variant="plain" onPress={() => leave(job, entry)} />}
    >
      {job && (
        <Callout
          tone="warning"
          title={t('collector.problems.in_queue')}
          text={t('collector.lost.backInQueue')}
        />
      )}
      <RequestCard
        request={request}
        from={place ?? profile}
        detour={detourOf(request)}
        accept={useAccept()}
      />
    </Screen>
  );
}

// Weights are pay, so dropping them asks first.
function DropButton({ job, entry }) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);
  return (
    <>
      <Button title={t('collector.lost.drop')} variant="dangerPlain" onPress={() => setAnswer('asking')} />
      <ConfirmSheet
        danger
        needsNetwork={false}
        visible={answer === 'asking'}
        title={t('collector.lost.dropTitle')}
        text={t('collector.lost.dropText')}
        confirmTitle={t('collector.lost.dropConfirm')}
        onConfirm={() => setAnswer('drop')}
        onClose={() => setAnswer(null)}
        onHidden={() => answer === 'drop' && leave(job, entry)}
      />
    </>
  );
}

// The weights are on the phone, and only the right code makes the server take them.
function CodeForWeights({ job, entry: { door, photo, problem }, title }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { lines } = readWeights(job, door.weights, useConfig().minorDigits);
  const isLocked = problem?.triesLeft === 0;

  function sendWith(proof) {
    changeDoor(job, () => proof);
    if (lines.every(({ isDone }) => isDone))
      queueStep(job, ...weighingStep(job, { ...door, ...proof }, lines));
  }

  function type(text) {
    setTyped(text);
    const { value: code } = parseCode(text);
    if (code) sendWith({ code });
  }

  return (
    <>
      <Callout
        tone="warning"
        title={title}
        text={t(isLocked ? 'collector.lost.locked' : 'collector.lost.askCode')}
      />
      <Card>
        <CodeField
          label={t('collector.code.label')}
          hint={
            problem?.triesLeft > 0 ? t('collector.lost.triesLeft', { tries: problem.triesLeft }) : undefined
          }
          value={typed}
          onChangeText={type}
          autoComplete="off"
        />
        {job.leftOutside && photo && (
          <Button
            small
            variant="tinted"
            title={t('collector.outside.unreadable')}
            onPress={() => sendWith({ isWithoutCode: true })}
          />
        )}
        {job.resident && <ResidentRow job={job} isLost />}
      </Card>
      <SavedWeights job={job} weights={door.weights} />
    </>
  );
}

export function LostStage({ job, entry, loss, onInsist }) {
  const { t } = useTranslation();
  const { door, problem } = entry ?? {};
  const title = problemTitle({ code: loss }, t);
  const header = <Header title={t('collector.job')} subtitle={entry?.job.address?.line} />;
  const hasProof = door?.code || door?.isWithoutCode;

  if (door?.weights && !hasProof) {
    return (
      <Screen header={header}>
        <CodeForWeights job={job} entry={entry} title={title} />
        <DropButton job={job} entry={entry} />
      </Screen>
    );
  }

  const hint = hasProof ? 'sendAnyway' : problem?.weightsKept ? 'weightsKept' : 'nothingToDo';
  const footer = hasProof ? (
    <>
      <Button title={t('collector.lost.finishWeighing')} onPress={onInsist} />
      <DropButton job={job} entry={entry} />
    </>
  ) : (
    <Button title={t('common.done')} onPress={() => leave(job, entry)} />
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon="calendar-remove-outline"
        tone="warning"
        title={title}
        hint={t(`collector.lost.${hint}`)}
      />
    </Screen>
  );
}
