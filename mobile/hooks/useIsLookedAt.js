import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useOnline } from './useOnline';

const isInFront = () => focusManager.isFocused();

// Whether the app is in front of its user, and can tell the server what they have seen.
export function useIsLookedAt() {
  const isOnline = useOnline();
  return useSyncExternalStore(focusManager.subscribe, isInFront) && isOnline;
}
