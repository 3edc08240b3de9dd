import { useTranslation } from 'react-i18next';
import { goToStart } from '../../utils/navigation';
import { Button, EmptyState, Header, Screen } from '.';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFound.title')}
        hint={t('common.notFound.hint')}
        action={{ title: t('common.notFound.action'), onPress: goToStart }}
      />
    </Screen>
  );
}

export function Crashed({ error, retry }) {
  const { t } = useTranslation();
  // React never asks twice for a screen's code that failed to download; only a reload does.
  const isCodeMissing = error.name === 'AsyncRequireError';
  const tryAgain = isCodeMissing ? () => globalThis.location.reload() : retry;

  function startOver() {
    goToStart();
    retry();
  }
  return (
    <Screen header={<Header title={t('common.appName')} back={false} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.crash.title')}
        hint={t(isCodeMissing ? 'common.errors.unreachable' : 'common.crash.hint')}
        action={{ title: t('common.retry'), icon: 'refresh', needsNetwork: isCodeMissing, onPress: tryAgain }}
      >
        {retry && <Button title={t('common.notFound.action')} variant="plain" onPress={startOver} />}
      </EmptyState>
    </Screen>
  );
}
