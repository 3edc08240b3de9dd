import { threadPath } from '@greenstoop/core/threads.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnread, useUnreadThreads } from '../../hooks/messages/useUnread';
import { Avatar, ListRow, Pill, RowGroup } from '../ui';

const SHOWN_AT_FIRST = 1;

// The threads of providers who have no quote, and so no card to be reached from.
export function Questions({ requestId, threads }) {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const unreadThreads = useUnreadThreads();
  const asking = threads
    .map((row) => ({ ...row, unread: countUnread(unreadThreads, { requestId, providerId: row.providerId }) }))
    .sort((a, b) => Math.sign(b.unread) - Math.sign(a.unread));
  if (asking.length === 0) return null;
  // A row that only stands for one more would save nothing.
  const shown = isWhole || asking.length <= SHOWN_AT_FIRST + 1 ? asking : asking.slice(0, SHOWN_AT_FIRST);

  return (
    <RowGroup>
      {shown.map(({ providerId, name, avatarUrl, unread }) => (
        <ListRow
          key={providerId}
          start={<Avatar name={name} url={avatarUrl} size={40} />}
          title={name}
          subtitle={t('messages.asked')}
          end={unread > 0 ? <Pill tone="info" icon="message-text" text={t('inbox.new')} /> : undefined}
          onPress={() => router.push(threadPath({ requestId, providerId }))}
        />
      ))}
      {shown.length < asking.length && (
        <ListRow
          icon="message-text-outline"
          tone="info"
          title={t('messages.moreQuestions', { number: asking.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </RowGroup>
  );
}
