import { SECOND } from '@greenstoop/core/durations.js';
import { i18n, switchLanguage } from '../localization';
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

// The role whose first screen to prepare, as `{ role }`, once the sign-in is restored.
export const expected = createStore(null);
// Set once the first screen can be drawn. It has an `error` if the language did not come.
export const started = createStore(null);

// The saved answer at once, while a new one is fetched; without a saved one, the new one.
const savedOrFetched = (query) =>
  queryClient.ensureQueryData({ ...query, staleTime: 0, revalidateIfStale: true });

// Until a user who is not saved is known. A wrong guess costs one refused request and a redirect.
const MOST_USERS = { role: 'resident', status: 'active' };

function firstQueries() {
  const account = session.get() && userQuery(session.get().userId);
  const { role, status } = account ? (queryClient.getQueryData(account.queryKey) ?? MOST_USERS) : {};
  expected.set({ role });
  const home = role === 'resident' && status === 'active' && recordQuery(homeRecord);
  return [account, home, configQuery].filter(Boolean);
}

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function restore() {
  // A task of its own, so that a browser sends for the fonts first.
  await wait(0);
  await Promise.allSettled([restorePreferences(), restoreSession()]);
  const words = switchLanguage(i18n.language);
  const answers = Promise.allSettled(firstQueries().map(savedOrFetched));
  await Promise.all([words, Promise.race([answers, wait(PATIENCE)])]);
}

// Gathers what the first screen needs, so that it is drawn once.
// Whatever cannot be restored, the app still opens: in the device's language, signed out or in the system's font.
export async function startApp() {
  const [, { reason: error }] = await Promise.allSettled([loadFonts(), restore()]);
  started.set({ error });
  followOtherTabs(goToStart);
}
