// A collector's work on the phone. Each job in hand has an entry, stored under its own key for its own user:
//   job      the server's last word on it
//   steps    what is still to send, in order: { action, body, key }
//   door     the code and weights as they are typed
//   problem  the refusal that stopped it, until the collector has dealt with it
import { allows, statusAfter } from '@greenstoop/core/pickup-states.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '../localization';
import { createStore } from '../utils/store';
import { removeStored, userKey, writeStored } from './storage';
import { toast } from './toast';

export const CODE_PROBLEMS = ['wrong_code', 'code_locked'];
export const LOSSES = ['pickup_cancelled', 'pickup_reassigned', 'not_found'];

// `entries` is by job id.
export const outbox = createStore({ userId: null, entries: {} });

const keyOf = (userId, jobId) => userKey(userId, `outbox:${jobId}`);

export async function readOutbox(userId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(userId, '')));
  const entries = (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
  return { userId, entries: Object.fromEntries(entries.map((entry) => [entry.job.id, entry])) };
}

export const entryOf = (jobId) => outbox.get().entries[jobId];

// Screens see the change at once; the promise waits for the storage.
export async function changeEntry(job, change) {
  const { userId, entries } = outbox.get();
  const { [job.id]: before = { job, steps: [], startedAt: Date.now() }, ...others } = entries;
  const entry = { ...before, ...change(before) };
  const isEmpty = !entry.steps.length && !entry.door && !entry.problem;
  outbox.set({ userId, entries: isEmpty ? others : { ...others, [job.id]: entry } });
  try {
    await (isEmpty ? removeStored(keyOf(userId, job.id)) : writeStored(keyOf(userId, job.id), entry));
  } catch {
    toast.error(i18n.t('collector.outbox.notStored'));
  }
}

export const changeDoor = (job, change) =>
  changeEntry(job, ({ door }) => ({ door: { ...door, ...change(door ?? {}) } }));

export const forgetJob = (job) => changeEntry(job, () => ({ steps: [], door: null, problem: null }));

export const isFinal = ({ action }) => ['complete', 'reject'].includes(action);

// The job's status once the steps on the way to the door are in. Only the server can say that it has ended.
export const statusOnPhone = (job, entry) =>
  (entry?.steps ?? [])
    .filter((step) => !isFinal(step))
    .reduce(
      (status, { action }) => (allows(status, action) ? statusAfter(status, action) : status),
      job.status,
    );
