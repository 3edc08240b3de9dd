// A collector's work on the phone. Each job in hand has an entry, stored under its own key for its own user:
//   job      the server's last word on it
//   steps    what is still to send, in order: { action, body, key, needsPhoto }
//   door     the code and weights as they are typed
//   photo    of the load, as base64; stored apart, because every key of the keypad writes the rest
//   problem  the refusal that stopped it, until the collector has dealt with it
import { allows, statusAfter } from '@greenstoop/core/pickup-states.js';
import { i18n } from '../localization';
import { createStore } from '../utils/store';
import { STEP_PATHS } from './api/jobs';
import { readAllStored, removeStored, userKey, writeStored } from './storage';
import { toast } from './toast';

export const CODE_PROBLEMS = ['wrong_code', 'code_locked'];
export const LOSSES = ['pickup_cancelled', 'pickup_reassigned', 'pickup_moved', 'not_found'];

// `entries` is by job id.
export const outbox = createStore({ userId: null, entries: {} });

const keyOf = (userId, jobId) => userKey(userId, `outbox:${jobId}`);
const photoKeyOf = (userId, jobId) => userKey(userId, `loadPhoto:${jobId}`);

const isReadable = ({ job, steps }) =>
  Boolean(job?.id && job.estItems) && Array.isArray(steps) && steps.every((step) => STEP_PATHS[step?.action]);

// An entry that cannot be read is left out, and its job carries on from the server's last word.
export async function readOutbox(userId) {
  const [stored, photos] = await Promise.all([keyOf, photoKeyOf].map((of) => readAllStored(of(userId, ''))));
  const entries = Object.values(stored)
    .filter(isReadable)
    .map((entry) => [entry.job.id, { ...entry, photo: photos[photoKeyOf(userId, entry.job.id)] }]);
  return { userId, entries: Object.fromEntries(entries) };
}

export const entryOf = (jobId) => outbox.get().entries[jobId];

const storeOrRemove = (key, value) => (value ? writeStored(key, value) : removeStored(key));

// Screens see the change at once; the promise waits for the storage.
export async function changeEntry(job, change) {
  const { userId, entries } = outbox.get();
  const { [job.id]: before = { job, steps: [], startedAt: Date.now() }, ...others } = entries;
  const { photo, ...rest } = { ...before, ...change(before) };
  const isEmpty = !rest.steps.length && !rest.door && !rest.problem && !photo;
  outbox.set({ userId, entries: isEmpty ? others : { ...others, [job.id]: { ...rest, photo } } });
  try {
    await Promise.all([
      storeOrRemove(keyOf(userId, job.id), !isEmpty && rest),
      photo !== before.photo && storeOrRemove(photoKeyOf(userId, job.id), photo),
    ]);
  } catch {
    toast.error(i18n.t('collector.outbox.notStored'));
  }
}

export const changeDoor = (job, change) =>
  changeEntry(job, ({ door }) => ({ door: { ...door, ...change(door ?? {}) } }));

export const forgetJob = (job) =>
  changeEntry(job, () => ({ steps: [], door: null, photo: undefined, problem: null }));

export const isFinal = ({ action }) => ['complete', 'without_code', 'reject'].includes(action);

export const photoUri = (photo) => `data:image/jpeg;base64,${photo}`;

// The job's status once the steps on the way to the door are in. Only the server can say that it has ended.
export const statusOnPhone = (job, entry) =>
  (entry?.steps ?? [])
    .filter((step) => !isFinal(step))
    .reduce(
      (status, { action }) => (allows(status, action) ? statusAfter(status, action) : status),
      job.status,
    );
