import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listQuery, recordQuery } from '../services/api/queries';
import { queryClient } from '../services/cache';
import { useIsShown } from './useIsShown';

// What screens draw from. A reload that brings nothing new then draws nothing.
const DRAWN = ['data', 'error', 'isPaused', 'isFetchedAfterMount', 'isFetchingNextPage'];

const isAnswered = ({ queryKey }) =>
  ['success', 'error'].includes(queryClient.getQueryState(queryKey)?.status);

// A hidden screen gets its first answer and no more; it catches up when it is shown again.
function useWhileShown(query, { pollMs, ...options } = {}) {
  const subscribed = useIsShown() || !isAnswered(query);
  return { ...query, subscribed, notifyOnChangeProps: DRAWN, refetchInterval: pollMs, ...options };
}

// Options are TanStack's, plus `pollMs` for what the server does not push.
export const useRecord = (source, options) => useQuery(useWhileShown(recordQuery(source), options));

// For `{ items, nextCursor }`. Adds `items`, the rows of all pages so far.
export function usePagedList(source, options) {
  const query = useInfiniteQuery(useWhileShown(listQuery(source), options));
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
