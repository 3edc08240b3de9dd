import { queryClient } from '../cache';
import { api } from './client';
import { endedUnseen, shareAnswer, whileAsking } from './copies';

// A source is `{ path, params, persist }`: what to GET, and whether to keep the answer on the device.

const isGone = (path) => queryClient.getQueryState([path, {}])?.error?.status === 404;

async function read(path, params) {
  const answer = await whileAsking({ path, params }, () => api.get(path, params));
  for (const ended of endedUnseen({ path, params }, answer)) {
    if (!isGone(ended)) reloadSaved({ queryKey: [ended] });
  }
  return answer;
}

export const recordQuery = ({ path, params, persist, staleTime = 0 }) => ({
  staleTime,
  queryKey: [path, params ?? {}],
  queryFn: () => read(path, params),
  meta: { persist },
});

export const listQuery = ({ path, params, persist }) => ({
  queryKey: [path, params ?? {}, 'pages'],
  queryFn: ({ pageParam }) => read(path, { ...params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist },
});

// Loads a saved answer that no screen shows.
export function reloadSaved({ queryKey: [path, params, isList] }) {
  const source = { path, params, persist: true };
  return isList
    ? queryClient.prefetchInfiniteQuery(listQuery(source))
    : queryClient.prefetchQuery(recordQuery(source));
}

function store({ queryKey, meta }, update) {
  queryClient.setQueryDefaults(queryKey, { meta });
  return queryClient.setQueryData(queryKey, update);
}

// Puts a write's answer where its screen will look, and into every other copy of it, such as lists and Home.
export function storeRecord(source, record) {
  const query = recordQuery(source);
  const before = queryClient.getQueryData(query.queryKey);
  // The same again is no news, and must not overrule a read that is under way.
  if (store(query, record) !== before) shareAnswer(source, record);
}

// Puts a new record at the top of a list, which need not have been loaded yet.
export function storeInList(source, record) {
  store(listQuery(source), (list = { pages: [{ items: [], nextCursor: null }], pageParams: [null] }) => {
    const [first, ...rest] = list.pages;
    const items = [record, ...first.items.filter(({ id }) => id !== record.id)];
    return { ...list, pages: [{ ...first, items }, ...rest] };
  });
}
