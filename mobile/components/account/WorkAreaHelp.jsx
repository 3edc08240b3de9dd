import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { changeWorkArea } from '../../services/api/profile';
import { SampleAreaNote } from '../demo/SampleAreaNote';
import { Button, Column } from '../ui';

// What a collector or provider can do when there is no work near their base.
export function WorkAreaHelp() {
  const { t } = useTranslation();
  const { profile } = useUser();
  const move = useAction(changeWorkArea);
  return (
    <Column>
      <SampleAreaNote pin={profile} busy={move.isBusy} onMove={move.run} />
      <Button
        title={t('account.changeArea')}
        icon="map-marker-radius-outline"
        variant="tinted"
        onPress={() => router.push('/settings/work-area')}
      />
    </Column>
  );
}
