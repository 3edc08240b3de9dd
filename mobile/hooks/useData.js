import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listQuery, recordQuery } from '../services/api/queries';
import { useIsShown } from './useIsShown';

// What screens draw from. A reload that brings nothing new then draws nothing.
const DRAWN = ['data', 'error', 'isPaused', 'isFetchedAfterMount', 'isFetchingNextPage'];

// A hidden screen neither polls nor refetches; it catches up when it is shown again.
function useWhileShown({ pollMs = 4000, ...options } = {}) {
  const refetchInterval = typeof pollMs === 'function' ? ({ state }) => pollMs(state.data) : pollMs;
  return { subscribed: useIsShown(), notifyOnChangeProps: DRAWN, refetchInterval, ...options };
}

// Options are TanStack's, plus `pollMs`: a number, or a function of the data.
export const useRecord = (source, options) => useQuery({ ...recordQuery(source), ...useWhileShown(options) });

// For `{ items, nextCursor }`. Adds `items`, the rows of all pages so far.
export function usePagedList(source, options) {
  const query = useInfiniteQuery({ ...listQuery(source), ...useWhileShown(options) });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
