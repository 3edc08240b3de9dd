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

// `{ user }` once the router can be set up; the user is there if they are known by then.
export const identified = createStore(null);
// True once the first screen can be drawn.
export const started = createStore(false);

// The saved answer at once, while a new one is fetched; without a saved one, the new one.
const savedOrFetched = (query) =>
  queryClient.ensureQueryData({ ...query, staleTime: 0, revalidateIfStale: true });

const knownUser = () => queryClient.getQueryData(userQuery(session.get()?.userId).queryKey);

function identify() {
  if (!identified.get()) identified.set({ user: knownUser() });
}

// Most people start at Home, so it is asked for even before a user who is not saved is known.
const mayStartAtHome = (user) => !user || (user.role === 'resident' && user.status === 'active');

function firstAnswers() {
  if (!session.get()) return [identify()];
  const user = savedOrFetched(userQuery(session.get().userId));
  return [user.then(identify), mayStartAtHome(knownUser()) && savedOrFetched(recordQuery(homeRecord))];
}

async function restore() {
  // A task of its own, so that a browser sends for the fonts first.
  await new Promise((resolve) => setTimeout(resolve));
  await Promise.allSettled([restorePreferences(), restoreSession()]);
  const answers = Promise.allSettled([...firstAnswers(), savedOrFetched(configQuery)]);
  await Promise.race([answers, new Promise((resolve) => setTimeout(resolve, PATIENCE))]);
}

// Gathers what the first screen needs, so that it is drawn once.
// Whatever cannot be restored, the app still opens: in English, signed out or in the system's font.
export async function startApp() {
  await Promise.allSettled([loadFonts(), restore()]);
  identify();
  started.set(true);
  followOtherTabs(goToStart);
}
