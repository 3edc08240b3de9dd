import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function HelpButton({ variant = 'plain' }) {
  const { t } = useTranslation();
  return (
    <Button
      title={t('help.title')}
      icon="help-circle-outline"
      variant={variant}
      onPress={() => router.push('/help')}
    />
  );
}
