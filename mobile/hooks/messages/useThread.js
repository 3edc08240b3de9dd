import { threadPath } from '@greenstoop/core/threads.js';
import { useEffect } from 'react';
import { markThreadRead, messageList } from '../../services/api/messages';
import { unsentMessages } from '../../services/unsentMessages';
import { useStore } from '../../utils/store';
import { usePagedList } from '../useData';
import { useIsLookedAt } from '../useIsLookedAt';
import { useIsShown } from '../useIsShown';

const asMessage = ({ key, text, photo, problem }) => ({
  localId: key,
  isMine: true,
  isUnsent: true,
  text,
  hasPhoto: Boolean(photo),
  photoUrl: photo?.url,
  problem,
});

// A thread's messages, newest first and unsent ones included. What is on show gets marked read.
export function useThread({ pickupId, requestId, providerId }) {
  const thread = { pickupId, requestId, providerId };
  const query = usePagedList(messageList(thread));
  const standing = query.data?.pages[0].thread;
  const unsent = useStore(unsentMessages)
    .messages.filter((one) => threadPath(one.thread) === threadPath(thread))
    .filter(({ key }) => !query.items.some(({ localId }) => localId === key));

  const isRead = [useIsShown(), useIsLookedAt()].every(Boolean);
  const upTo = isRead && standing?.unread > 0 ? query.items[0]?.id : undefined;
  useEffect(() => {
    if (upTo) Promise.allSettled([markThreadRead({ pickupId, requestId, providerId }, upTo)]);
  }, [pickupId, requestId, providerId, upTo]);

  return { query, standing, messages: [...unsent.map(asMessage).reverse(), ...query.items] };
}
