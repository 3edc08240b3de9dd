import { MINUTE } from '@greenstoop/core/durations.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useThread } from '../../hooks/messages/useThread';
import { EmptyState, Fact, Header, Loaded, PagedList, Screen } from '../ui';
import { PhotoSheet } from '../ui/PhotoSheet';
import { Composer } from './Composer';
import { Message } from './Message';
import { ThreadOptions } from './ThreadOptions';

const RUN_GAP = 5 * MINUTE;

const isSameRun = (message, later) =>
  later?.isMine === message.isMine &&
  !later.event &&
  Date.parse(later.createdAt) - Date.parse(message.createdAt) < RUN_GAP;

export default function ThreadScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  const { pickupId, requestId, providerId } = useLocalSearchParams();
  const thread = { pickupId, requestId, providerId };
  const { query, standing, messages } = useThread(thread);
  const [photo, setPhoto] = useState({});
  const kind = pickupId ? 'pickup' : 'request';
  const canReport = messages.some(({ isMine, event }) => !isMine && !event);
  const isEmpty = !standing || messages.length === 0;

  const header = (
    <Header
      title={
        standing?.other.name ?? t(standing && role !== 'resident' ? 'messages.resident' : 'inbox.messages')
      }
      subtitle={pickupId ? t('messages.pickup') : standing && format.category(standing.category)}
      actions={standing && <ThreadOptions thread={thread} isMuted={standing.isMuted} canReport={canReport} />}
    />
  );
  const footer = standing?.isOpen ? (
    <Composer thread={thread} />
  ) : (
    <Fact icon="lock-outline" text={t(`messages.closed.${kind}`)} />
  );

  return (
    <Screen scroll={isEmpty} header={header} footer={standing && footer}>
      {isEmpty ? (
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="message-text-outline"
              tone="info"
              title={t('messages.empty')}
              hint={standing.isOpen && t(`messages.emptyHint.${pickupId ? kind : role}`)}
            />
          )}
        </Loaded>
      ) : (
        <PagedList
          inverted
          gap="xs"
          role="log"
          initialNumToRender={14}
          refreshControl={undefined}
          query={query}
          items={messages}
          keyExtractor={({ id, localId }) => localId ?? id}
          renderItem={(message, index) => (
            <Message
              message={message}
              isTimed={!isSameRun(message, messages[index - 1])}
              onPhoto={(url) => setPhoto({ url, isShown: true })}
            />
          )}
        />
      )}
      <PhotoSheet
        visible={photo.isShown}
        url={photo.url}
        label={t('messages.photo')}
        onClose={() => setPhoto({ url: photo.url })}
      />
    </Screen>
  );
}
