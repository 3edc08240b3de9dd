// Messages that the server does not have yet, oldest first: { key, thread, text, photo, problem }.
// Each is stored with its request key before it is sent, so a restart sends it again and it arrives once.
import { SECOND } from '@greenstoop/core/durations.js';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../utils/store';
import { newRequestKey } from './api/client';
import { postMessage, storeMessage } from './api/messages';
import { readStored, userKey, writeStored } from './storage';

const RETRY_AFTER = 10 * SECOND;
const NOBODY = { userId: null, messages: [] };

export const unsentMessages = createStore(NOBODY);

const keyOf = (userId) => userKey(userId, 'unsentMessages');

function change(edit) {
  const { userId, messages } = unsentMessages.get();
  unsentMessages.set({ userId, messages: edit(messages) });
  return writeStored(keyOf(userId), unsentMessages.get().messages);
}

export const forgetMessage = (key) => change((messages) => messages.filter((one) => one.key !== key));

const markRefused = (key, problem) =>
  change((messages) => messages.map((one) => (one.key === key ? { ...one, problem } : one)));

let retry;

async function sendInOrder() {
  clearTimeout(retry);
  const { userId, messages } = unsentMessages.get();
  const next = messages.find(({ problem }) => !problem);
  if (!next || !onlineManager.isOnline()) return;

  const { key, thread, text, photo } = next;
  const sending = postMessage(thread, { text, photoId: photo?.id, localId: key }, { key, asUser: userId });
  const [{ value: sent, reason: error }] = await Promise.allSettled([sending]);
  if (unsentMessages.get().userId !== userId) return;
  if (error?.isTemporary) {
    retry = setTimeout(sendUnsent, RETRY_AFTER);
    return;
  }
  if (sent) storeMessage(thread, sent);
  await (sent ? forgetMessage(key) : markRefused(key, error.message));
  await sendInOrder();
}

let turn = Promise.resolve();

// One run at a time, and one that broke does not stop the next.
const sendUnsent = () => (turn = turn.then(sendInOrder, sendInOrder));

export async function queueMessage(thread, { text, photo }) {
  await change((messages) => [...messages, { key: newRequestKey(), thread, text, photo }]);
  sendUnsent();
}

// Sends what this user left unsent, now and whenever the connection returns. Gives the function that stops it.
export function keepSendingMessages(userId) {
  let isCurrent = true;
  readStored(keyOf(userId)).then((messages) => {
    if (!isCurrent) return;
    unsentMessages.set({ userId, messages: messages ?? [] });
    sendUnsent();
  });
  const stopListening = onlineManager.subscribe(sendUnsent);
  return () => {
    isCurrent = false;
    stopListening();
    clearTimeout(retry);
    unsentMessages.set(NOBODY);
  };
}
