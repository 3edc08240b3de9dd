import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listQuery, recordQuery } from '../services/api/queries';
import { useIsShown } from './useIsShown';

// What screens draw from. A reload that brings nothing new then draws nothing.
const DRAWN = ['data', 'error', 'isPaused', 'isFetchedAfterMount', 'isFetchingNextPage'];

// A hidden screen is not redrawn; it catches up when it is shown again.
function useWhileShown({ pollMs, ...options } = {}) {
  return { subscribed: useIsShown(), notifyOnChangeProps: DRAWN, refetchInterval: pollMs, ...options };
}

// Options are TanStack's, plus `pollMs` for what the server does not push.
export const useRecord = (source, options) => useQuery({ ...recordQuery(source), ...useWhileShown(options) });

// For `{ items, nextCursor }`. Adds `items`, the rows of all pages so far.
export function usePagedList(source, options) {
  const query = useInfiniteQuery({ ...listQuery(source), ...useWhileShown(options) });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
