import { queryClient } from '../cache';
import { api } from './client';

// A source is `{ path, params, persist }`: what to GET, and whether to keep the answer on the device.

export const recordQuery = ({ path, params, persist, staleTime = 0 }) => ({
  staleTime,
  queryKey: [path, params ?? {}],
  queryFn: () => api.get(path, params),
  meta: { persist },
});

export const listQuery = ({ path, params, persist }) => ({
  queryKey: [path, params ?? {}, 'pages'],
  queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  meta: { persist },
});

// Puts a write's answer where its screen will look, so that it opens at once, and offline if it persists.
export function storeRecord(source, record) {
  const query = recordQuery(source);
  queryClient.setQueryDefaults(query.queryKey, { meta: query.meta });
  queryClient.setQueryData(query.queryKey, record);
}
