import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useData';
import { noticeList } from '../../services/api/notices';
import { IconButton } from '../ui/Button';

export function Bell() {
  const { t } = useTranslation();
  // The shell loads this answer and keeps it fresh.
  const unread = useRecord(noticeList, { enabled: false }).data?.unread ?? 0;
  const label = unread > 0 ? t('inbox.bell', { unread }) : t('inbox.title');
  return (
    <IconButton
      icon="bell-outline"
      variant="glass"
      label={label}
      badge={unread}
      onPress={() => router.push('/notices')}
    />
  );
}
