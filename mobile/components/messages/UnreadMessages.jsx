import { useTranslation } from 'react-i18next';
import { useUnread } from '../../hooks/messages/useUnread';
import { Pill, Row } from '../ui';

// For a job's card. It takes no room while nothing is unread.
export function UnreadMessages(thread) {
  const { t } = useTranslation();
  const count = useUnread(thread);
  if (count === 0) return null;
  return (
    <Row>
      <Pill tone="info" icon="message-text" text={t('inbox.unreadMessages', { count })} />
    </Row>
  );
}
