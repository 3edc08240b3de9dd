import { createStore } from '../utils/store';
import { openCache } from './cache';
import { readSecret, removeSecret, writeSecret } from './secrets';

const KEY = 'session';

// `{ token, userId }`, or null when nobody is signed in.
export const session = createStore(null);

let closeCache;

export async function restoreSession() {
  const saved = JSON.parse(await readSecret(KEY));
  if (!saved) return;
  closeCache = await openCache(saved.userId);
  session.set(saved);
}

export async function startSession(signIn) {
  await writeSecret(KEY, JSON.stringify(signIn));
  await restoreSession();
}

// Drafts and queued work stay on the device under their owner's id.
export async function endSession() {
  if (!session.get()) return;
  session.set(null);
  await Promise.all([closeCache(), removeSecret(KEY)]);
}
