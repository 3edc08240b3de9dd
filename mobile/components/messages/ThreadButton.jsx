import { threadPath } from '@greenstoop/core/threads.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AppContext';
import { useUnread } from '../../hooks/messages/useUnread';
import { Button, IconButton } from '../ui';

// Opens a job's thread. A round icon, or with `title` a button; `name` says whom it reaches.
export function ThreadButton({ pickupId, requestId, providerId, name, title, ...look }) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const thread = pickupId ? { pickupId } : { requestId, providerId: providerId ?? userId };
  const count = useUnread(thread);
  const news = count > 0 ? t('inbox.unreadMessages', { count }) : undefined;
  const shared = { icon: 'message-text-outline', onPress: () => router.push(threadPath(thread)), ...look };

  if (title) return <Button variant="tinted" title={news ?? title} {...shared} />;
  const label = name ? t('inbox.messageName', { name }) : t('inbox.messages');
  return <IconButton label={news ? `${label}, ${news}` : label} badge={count} {...shared} />;
}
