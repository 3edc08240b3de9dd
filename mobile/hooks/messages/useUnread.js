import { unreadThreads } from '../../services/api/messages';
import { useRecord } from '../useData';

// One answer serves every card, and a card that appears does not ask again.
export const useUnreadThreads = () => useRecord(unreadThreads, { refetchOnMount: false }).data?.items ?? [];

// Without a provider, all of a request's threads count.
export const countUnread = (threads, { pickupId, requestId, providerId }) =>
  threads
    .filter(
      ({ jobId, workerId }) => jobId === (pickupId ?? requestId) && (!providerId || workerId === providerId),
    )
    .reduce((sum, { unread }) => sum + unread, 0);

export const useUnread = (thread) => countUnread(useUnreadThreads(), thread);
