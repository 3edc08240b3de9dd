import { useCallback, useLayoutEffect, useRef } from 'react';

// One function for a component's whole life, which calls the newest `handler`, so that a memo that takes it holds.
export function useStableHandler(handler) {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args) => newest.current(...args), []);
}
