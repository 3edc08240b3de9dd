import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandoverCode } from '../../hooks/collector/useHandoverCode';
import { CODE_PROBLEMS } from '../../services/outbox';
import { toast } from '../../services/toast';
import { CodeField } from '../account/CodeField';
import { Button, Callout, Card, Column, Screen, Text } from '../ui';
import { Doorstep, ResidentRow, StageHeader, SyncNote } from './JobParts';
import { problemTitle } from './problemText';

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

  const footer = camera ? (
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

  return (
    <Screen
      header={<StageHeader stage="code" title={t('collector.code.title')} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <CodeNote job={job} entry={entry} />
      {camera ? (
        <camera.Scanner jobId={job.id} onCode={takeScan} onUnavailable={giveUpCamera} />
      ) : (
        <Card>
          <CodeField
            label={t(code.isRepeating ? 'collector.code.again' : 'collector.code.label')}
            hint={t(code.isRepeating ? 'collector.code.againText' : 'collector.code.hint')}
            error={code.error}
            value={code.typed}
            onChangeText={code.type}
            onSubmitEditing={code.submit}
            autoComplete="off"
          />
        </Card>
      )}
      <Card>
        <Doorstep job={job} />
        <ResidentRow job={job} />
      </Card>
      <Column gap="none">
        <Text variant="small" color="muted" align="center">
          {t('collector.reject.when')}
        </Text>
        <Button title={t('collector.reject.action')} variant="dangerPlain" onPress={onReject} />
      </Column>
    </Screen>
  );
}
