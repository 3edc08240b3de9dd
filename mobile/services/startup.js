import { SECOND } from '@greenstoop/core/durations.js';
import { loadFonts } from '../styles/loadFonts';
import { goToStart } from '../utils/navigation';
import { createStore } from '../utils/store';
import { userQuery } from './api/account';
import { configQuery } from './api/config';
import { homeRecord } from './api/home';
import { recordQuery } from './api/queries';
import { queryClient } from './cache';
import { restorePreferences } from './preferences';
import { followOtherTabs, restoreSession, session } from './session';

// After this the app opens on its loading state.
const PATIENCE = SECOND;

// `{ user }` once the app can be drawn; the user is there if they are known by then.
export const started = createStore(null);

// The saved answer at once, while a new one is fetched; without a saved one, the new one.
const savedOrFetched = (query) =>
  queryClient.ensureQueryData({ ...query, staleTime: 0, revalidateIfStale: true });

async function firstUser() {
  if (!session.get()) return undefined;
  const user = await savedOrFetched(userQuery(session.get().userId));
  if (user.role === 'resident' && user.status === 'active') await savedOrFetched(recordQuery(homeRecord));
  return user;
}

async function restore() {
  await Promise.allSettled([restorePreferences(), restoreSession()]);
  const answers = Promise.allSettled([firstUser(), savedOrFetched(configQuery)]);
  const [user] = await Promise.race([answers, new Promise((resolve) => setTimeout(resolve, PATIENCE, []))]);
  return user?.value;
}

// Gathers what the first screen needs, so that it is drawn once.
// Whatever cannot be restored, the app still opens: in English, signed out or in the system's font.
export async function startApp() {
  const [user] = await Promise.all([restore(), Promise.allSettled([loadFonts()])]);
  started.set({ user });
  followOtherTabs(goToStart);
}
