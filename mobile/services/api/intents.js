// An intent is one write that the user confirmed. Its key is stored before it is sent, and it is never sent
// again. If its answer is lost, the server is asked what came of that key, which also closes an unused key.
import { SECOND } from '@greenstoop/core/durations.js';
import { KEY_LIFETIME } from '@greenstoop/core/sync.js';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../../utils/store';
import { refreshData } from '../cache';
import { session } from '../session';
import { readAllStored, removeStored, userKey, writeStored } from '../storage';
import { ApiError } from './errors';
import { send } from './transport';

const SETTLE_TIMEOUT = 8 * SECOND;

// What the user has to be told of: intents whose outcome is unknown, and those whose `outcome` came late.
export const lostIntents = createStore([]);

// By key, the callers of this run that still wait for a lost answer.
const waiting = new Map();
const watchers = new Set();

session.subscribe(() => {
  for (const { reject } of waiting.values()) reject(new ApiError('signedOut'));
  waiting.clear();
  lostIntents.set([]);
});

const nameOf = ({ userId, key }) => userKey(userId, `intent:${key}`);
const others = ({ key }) => lostIntents.get().filter((intent) => intent.key !== key);

export const storedIntents = async (userId) =>
  Object.values(await readAllStored(nameOf({ userId, key: '' })));

export function forgetIntent(intent) {
  if (others(intent).length < lostIntents.get().length) lostIntents.set(others(intent));
  return removeStored(nameOf(intent));
}

export const askOutcome = (signIn, { key, userId }) =>
  send(signIn, { method: 'POST', url: '/writes/settle', data: { key, userId }, timeout: SETTLE_TIMEOUT });

// Runs work(). If a write that it makes loses its answer, watcher.onLost() is called, and when the outcome is
// known, watcher.isWatching() says whether a screen is still there to show a success.
export async function watchWrites(work, watcher) {
  watchers.add(watcher);
  try {
    return await work();
  } finally {
    watchers.delete(watcher);
  }
}

function answerFrom({ outcome, answer, status, refusal }, whyNotMade) {
  if (outcome === 'made') return answer;
  throw outcome === 'refused' ? new ApiError('refused', { status, data: refusal }) : whyNotMade;
}

async function noteLateOutcome(intent, result) {
  const caller = waiting.get(intent.key);
  waiting.delete(intent.key);
  const isMade = result.outcome === 'made';
  const isTooOld = result.outcome === 'not_made' && Date.now() - intent.sentAt > KEY_LIFETIME;
  const known = { ...intent, outcome: isTooOld ? 'forgotten' : result.outcome, why: result.refusal?.message };
  const isShown = isMade && caller?.watcher?.isWatching();

  lostIntents.set(isShown ? others(intent) : [...others(intent), known]);
  if (isMade && intent.draftKey) await removeStored(intent.draftKey);
  await (isShown && !intent.endsSignIn ? removeStored(nameOf(intent)) : writeStored(nameOf(intent), known));
  caller?.resolve(result);
  refreshData();
}

async function settleEach(signIn) {
  for (const intent of lostIntents.get().filter(({ outcome }) => !outcome)) {
    const [{ value: result }] = await Promise.allSettled([askOutcome(signIn, intent)]);
    if (session.get() !== signIn) return;
    if (result) await noteLateOutcome(intent, result);
  }
}

let settling;

// Asks once about each intent whose outcome is unknown.
export const settleIntents = () => (settling ??= settleEach(session.get()).finally(() => (settling = null)));

// Release 0.2.0 kept a draft's key beside it.
async function adoptDraftKeys(userId) {
  for (const [name, key] of Object.entries(await readAllStored(userKey(userId, 'draft:')))) {
    const draftKey = name.match(/^(.*):request$/)?.[1];
    if (!draftKey) continue;
    await writeStored(nameOf({ userId, key }), { key, userId, draftKey, url: '', sentAt: 0 });
    await removeStored(name);
  }
}

const inFlight = new Set();

// Takes up the intents that an earlier run left behind.
export async function resumeIntents() {
  const signIn = session.get();
  await adoptDraftKeys(signIn.userId);
  const stored = await storedIntents(signIn.userId);
  if (session.get() !== signIn) return;
  const isNew = ({ key }) => !inFlight.has(key) && !lostIntents.get().some((known) => known.key === key);
  lostIntents.set([...stored.filter(isNew), ...lostIntents.get()]);
}

// Whoever confirms a write without knowing that its like was made may have meant it as a second try.
async function requireNoTwin({ method, url }) {
  const twins = () => lostIntents.get().filter((other) => other.method === method && other.url === url);
  if (twins().some(({ outcome }) => !outcome)) {
    await settleIntents();
    const outcomes = twins().map(({ outcome }) => outcome);
    if (outcomes.includes(undefined)) throw new ApiError('unreachable');
    if (!outcomes.length || outcomes.includes('made')) throw new ApiError('repeated');
  }
  await Promise.all(twins().map(forgetIntent));
}

async function findOut(signIn, intent, watcher, failure) {
  const [{ value: result, reason }] = await Promise.allSettled([askOutcome(signIn, intent)]);
  if (result) return { result, failure };
  if (reason.kind === 'signedOut' || session.get() !== signIn) throw new ApiError('signedOut');

  const known = new Promise((resolve, reject) => waiting.set(intent.key, { resolve, reject, watcher }));
  lostIntents.set([...others(intent), intent]);
  watchers.delete(watcher);
  watcher?.onLost();
  return { result: await known, failure: new ApiError('notMade'), isLate: true };
}

// Resolves or fails only once the outcome is known, however long that takes. The draft stored under `draftKey`
// goes when the write is known to be made. One that `endsSignIn` stays stored for closeSignIn to find.
export async function sendIntent(signIn, { draftKey, endsSignIn, ...request }) {
  const { key, method, url } = request;
  const watcher = [...watchers].pop();
  if (!onlineManager.isOnline()) throw new ApiError('unreachable');
  await requireNoTwin(request);

  const intent = { key, userId: signIn.userId, method, url, draftKey, endsSignIn, sentAt: Date.now() };
  inFlight.add(key);
  await writeStored(nameOf(intent), intent);
  const { result, failure, isLate } = await send(signIn, request)
    .then(
      (answer) => ({ result: { outcome: 'made', answer } }),
      (error) =>
        error.isDoubtful ? findOut(signIn, intent, watcher, error) : { result: {}, failure: error },
    )
    .finally(() => inFlight.delete(key));

  const isMade = result.outcome === 'made';
  if (!isLate && isMade && draftKey) await removeStored(draftKey);
  if (!isLate && !(isMade && endsSignIn)) await forgetIntent(intent);
  return answerFrom(result, failure);
}
