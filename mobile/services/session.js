import { createStore } from '../utils/store';
import { openCache } from './cache';
import { readSecret, removeSecret, watchSecret, writeSecret } from './secrets';
import { clearToasts } from './toast';

const KEY = 'session';

// `{ token, userId }`, or null when nobody is signed in.
export const session = createStore(null);

let closeCache;

// Nothing that was shown, said or offered to one user may reach the next.
function letGo() {
  session.set(null);
  clearToasts();
  return closeCache();
}

// Takes up the sign-in that is stored, if it is another than ours.
export async function restoreSession() {
  const saved = JSON.parse(await readSecret(KEY));
  if (saved?.token === session.get()?.token) return;
  if (session.get()) await letGo();
  if (!saved) return;
  closeCache = await openCache(saved.userId);
  session.set(saved);
}

export async function startSession(signIn, options) {
  await writeSecret(KEY, JSON.stringify(signIn), options);
  await restoreSession();
}

// Drafts and queued work stay on the device under their owner's id.
export async function endSession() {
  if (session.get()) await Promise.all([letGo(), removeSecret(KEY)]);
}

export const followOtherTabs = (onChange) => watchSecret(KEY, () => restoreSession().then(onChange));
