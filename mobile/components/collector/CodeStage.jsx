import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandoverCode } from '../../hooks/useHandoverCode';
import { CODE_PROBLEMS } from '../../services/outbox';
import { toast } from '../../services/toast';
import { fonts } from '../../styles/theme';
import { Button, Callout, Card, Screen, TextField } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';
import { problemTitle } from './problemText';

const LARGE_DIGITS = {
  fontFamily: fonts.bold,
  fontSize: 30,
  letterSpacing: 6,
  textAlign: 'center',
  writingDirection: 'ltr',
};

function CodeNote({ job, entry }) {
  const { t } = useTranslation();
  if (job.codeTriesLeft === 0) {
    return (
      <Callout
        tone="danger"
        icon="lock-outline"
        title={t('collector.problems.code_locked')}
        text={t('collector.code.lockedText')}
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

export function CodeStage({ job, entry, query, isFinishing, onReject }) {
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

  const busy = code.isBusy || isFinishing;
  const footer = camera ? (
    <Button
      title={t('collector.code.typeInstead')}
      variant="tinted"
      icon="dialpad"
      onPress={() => setCamera(null)}
    />
  ) : code.typed || code.isRepeating ? (
    <Button
      title={t(code.isRepeating ? 'collector.code.confirm' : 'collector.code.check')}
      busy={busy}
      onPress={code.submit}
    />
  ) : (
    <Button title={t('collector.code.scan')} icon="qrcode-scan" busy={busy} onPress={openCamera} />
  );

  return (
    <Screen
      header={<StageHeader job={job} stage="code" title={t('collector.code.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <CodeNote job={job} entry={entry} />
      {camera ? (
        <camera.Scanner jobId={job.id} onCode={takeScan} onUnavailable={giveUpCamera} />
      ) : (
        <Card>
          <TextField
            label={t(code.isRepeating ? 'collector.code.again' : 'collector.code.label')}
            hint={t(code.isRepeating ? 'collector.code.againText' : 'collector.code.hint')}
            error={code.error}
            value={code.typed}
            onChangeText={code.type}
            onSubmitEditing={code.submit}
            inputMode="numeric"
            autoComplete="off"
            maxLength={12}
            placeholder="––––––"
            style={LARGE_DIGITS}
          />
        </Card>
      )}
      <Card>
        <Doorstep job={job} />
        <ResidentRow job={job} />
      </Card>
      <Button title={t('collector.reject.action')} variant="dangerPlain" onPress={onReject} />
    </Screen>
  );
}
