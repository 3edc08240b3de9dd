import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandoverCode } from '../../hooks/collector/useHandoverCode';
import { changeEntry, CODE_PROBLEMS } from '../../services/outbox';
import { toast } from '../../services/toast';
import { CodeField } from '../account/CodeField';
import { Beside, Button, Callout, Card, Column, Screen, Text } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';
import { LoadPhoto } from './LoadPhoto';
import { problemTitle } from './problemText';
import { takeStep } from './steps';

function CodeNote({ job, entry }) {
  const { t } = useTranslation();
  if (job.codeTriesLeft === 0) {
    return (
      <Callout
        tone="danger"
        icon="lock-outline"
        title={t('collector.code.locked')}
        text={t(job.leftOutside ? 'collector.outside.lockedText' : 'collector.code.lockedText')}
      />
    );
  }
  if (CODE_PROBLEMS.includes(entry?.problem?.code)) {
    return (
      <Callout tone="danger" title={problemTitle(entry.problem, t)} text={t('collector.code.weightsKept')} />
    );
  }
  return <SyncNote job={job} entry={entry} />;
}

// The other ways to leave a door, while the materials are still the resident's.
function WaysOut({ job, onReject, onMissingBag, onGiveBack }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="small" color="muted" align="center">
          {t(job.leftOutside ? 'collector.outside.when' : 'collector.reject.when')}
        </Text>
        {job.leftOutside && (
          <Button title={t('collector.outside.missing')} variant="dangerPlain" onPress={onMissingBag} />
        )}
        <Button title={t('collector.reject.action')} variant="dangerPlain" onPress={onReject} />
      </Column>
      <Beside gap="sm" align="stretch">
        <Button
          small
          grow
          variant="outline"
          title={t('collector.travel.undoArrival')}
          onPress={() => takeStep(job, 'undo_arrival')}
        />
        <Button
          small
          grow
          needsNetwork
          variant="outline"
          title={t('collector.giveBack.atDoor')}
          onPress={onGiveBack}
        />
      </Beside>
    </Column>
  );
}

export function CodeStage({ job, entry, query, isFinishing, onTakePhoto, ...waysOut }) {
  const { t } = useTranslation();
  const code = useHandoverCode(job);
  const [camera, setCamera] = useState(null);

  const giveUpCamera = useCallback(() => {
    setCamera(null);
    toast.error(t('collector.code.noCamera'));
  }, [t]);
  const openCamera = () =>
    import('./Scanner').then(({ default: Scanner }) => setCamera({ Scanner }), giveUpCamera);

  function takeScan(value) {
    setCamera(null);
    code.submitScanned(value);
  }

  const scanButton = camera ? (
    <Button
      title={t('collector.code.typeInstead')}
      variant="tinted"
      icon="dialpad"
      onPress={() => setCamera(null)}
    />
  ) : (
    <Button
      title={t('collector.code.scan')}
      icon="qrcode-scan"
      busy={code.isBusy || isFinishing}
      onPress={openCamera}
    />
  );

  const hint = job.leftOutside ? 'collector.outside.codeHint' : 'collector.code.hint';
  const photoButton = !entry?.photo && (
    <Button title={t('collector.outside.addPhoto')} icon="camera-outline" onPress={() => onTakePhoto()} />
  );
  const skipCode = () =>
    changeEntry(job, ({ door }) => ({ problem: null, door: { ...door, isWithoutCode: true } }));

  return (
    <Screen
      header={<StageHeader stage="code" title={t('collector.code.title')} />}
      footer={job.leftOutside ? photoButton : scanButton}
      onRefresh={query.refetch}
    >
      <CodeNote job={job} entry={entry} />
      {camera ? (
        <camera.Scanner jobId={job.id} onCode={takeScan} onUnavailable={giveUpCamera} />
      ) : (
        <Card>
          <CodeField
            label={t(code.isRepeating ? 'collector.code.again' : 'collector.code.label')}
            hint={t(code.isRepeating ? 'collector.code.againText' : hint)}
            error={code.error}
            value={code.typed}
            onChangeText={code.type}
            onSubmitEditing={code.submit}
            autoComplete="off"
          />
          {job.leftOutside && (
            <Button
              small
              variant="tinted"
              title={t('collector.outside.unreadable')}
              busy={code.isBusy || isFinishing}
              onPress={skipCode}
            />
          )}
        </Card>
      )}
      {entry?.photo && <LoadPhoto photo={entry.photo} onTake={onTakePhoto} />}
      <Card>
        <Doorstep job={job} />
        <ResidentRow job={job} />
      </Card>
      <WaysOut job={job} {...waysOut} />
    </Screen>
  );
}
