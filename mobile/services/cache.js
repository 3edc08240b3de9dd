import { DAY, SECOND } from '@greenstoop/core/durations.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { version } from '../package.json';
import { userKey } from './storage';

export const CONFIG_PATH = '/config';
// The start asks for some answers before their screens exist, which need not ask again.
export const JUST_FETCHED = 3 * SECOND;

const KEPT_FOR = 14 * DAY;
// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      // services/changes.js does that, once it is sure to miss nothing.
      refetchOnReconnect: false,
      retry: (failures, error) => failures < 1 && ['unreachable', 'server'].includes(error.kind),
    },
  },
});

const isPersonal = ({ queryKey }) => queryKey[0] !== CONFIG_PATH;

const JOINING = { cancelRefetch: false };

// Waits for the load that is under way, if one is.
export async function loadUnderWay({ queryKey, state }) {
  if (state.fetchStatus === 'fetching') await queryClient.refetchQueries({ queryKey, exact: true }, JOINING);
}

// Marks an answer as old: it loads again now if it is on screen, or else when next shown. A load that is under
// way may have missed the change, but cancelling it at every change would starve a slow connection.
export async function markAsOld(query) {
  await loadUnderWay(query);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, JOINING);
}

export const findAnswers = (predicate) => queryClient.getQueryCache().findAll({ predicate });

export const pagesOf = ({ state: { data } }) => data?.pages ?? (data ? [data] : []);

// The same for every answer under these paths, or for all that are the user's own.
export function refreshData(pathPrefixes) {
  const isListed = ({ queryKey }) => pathPrefixes.some((prefix) => queryKey[0].startsWith(prefix));
  return Promise.all(findAnswers(pathPrefixes ? isListed : isPersonal).map(markAsOld));
}

function storedForm(query) {
  const { data } = query.state;
  const firstPage = data.pages && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  const state = {
    ...query.state,
    data: firstPage ?? data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

// Keeps the newest answers that fit.
export function serializeBounded({ clientState, ...stamp }) {
  let room = MAX_STORED_CHARACTERS;
  const queries = clientState.queries
    .map(storedForm)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

// A record that is gone, or no longer this user's, must not come back offline.
const keptAnswer = ({ meta, state }) =>
  meta?.persist && state.error?.status !== 404 ? state.data : undefined;

// Calls `save` now, and whenever a kept answer changes or goes. Most reloads bring the same answer again.
function onNewAnswer(save) {
  const saved = new WeakMap();
  save();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!query.meta?.persist || (type !== 'removed' && saved.get(query) === keptAnswer(query))) return;
    saved.set(query, keptAnswer(query));
    save();
  });
}

// Restores one user's answers and keeps them stored. Resolves to the function that forgets them.
export async function openCache(userId) {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: userKey(userId, 'cache'),
    // A throttled write can fall due after sign-out.
    storage: { ...AsyncStorage, setItem: (key, text) => isOpen && AsyncStorage.setItem(key, text) },
    serialize: serializeBounded,
    throttleTime: SECOND / 4,
  });
  const options = {
    queryClient,
    persister,
    maxAge: KEPT_FOR,
    buster: version,
    dehydrateOptions: { shouldDehydrateQuery: (query) => keptAnswer(query) !== undefined },
  };
  // The library discards a cache that it cannot read; the app then starts from the server.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  const stop = onNewAnswer(() => persistQueryClientSave(options));

  return function closeCache() {
    isOpen = false;
    stop();
    queryClient.removeQueries({ predicate: isPersonal });
    return persister.removeClient();
  };
}
