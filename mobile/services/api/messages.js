import { queryClient } from '../cache';
import { api } from './client';
import { listQuery, storeInList } from './queries';

// A thread is named by `{ pickupId }` or `{ requestId, providerId }`.
const pathOf = ({ pickupId, requestId }) =>
  pickupId ? `/pickups/${pickupId}/messages` : `/service-requests/${requestId}/messages`;

export const messageList = (thread) => ({
  path: pathOf(thread),
  params: { providerId: thread.providerId },
  persist: true,
});
export const unreadThreads = { path: '/threads/unread', persist: true };
export const threadsOnRequest = (id) => ({ path: `/service-requests/${id}/threads`, persist: true });

const write = (verb, ending) => (thread, body, options) =>
  api[verb](pathOf(thread) + ending, { ...body, providerId: thread.providerId }, options);

export const postMessage = write('post', '');
export const markThreadRead = (thread, upTo) => write('post', '/read')(thread, { upTo }, { isSilent: true });
export const muteThread = write('put', '/mute');
export const reportThread = write('post', '/report');

// Puts a sent message at the head of its thread, unless a reload was quicker.
export function storeMessage(thread, message) {
  const shown = queryClient.getQueryData(listQuery(messageList(thread)).queryKey)?.pages[0].items;
  if (shown?.every(({ id }) => id < message.id)) storeInList(messageList(thread), message);
}
