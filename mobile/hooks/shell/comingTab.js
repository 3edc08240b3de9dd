import { useEffect, useSyncExternalStore } from 'react';
import { afterFrame } from '../../utils/afterFrame';
import { createStore } from '../../utils/store';

// The tab that was just tapped, until the navigator has it.
const coming = createStore(null);
const painted = new Set();

// A tab that lies ready is uncovered first, since the navigators' own work would hold that frame back.
export function openTab(navigation, name) {
  if (!painted.has(name)) return navigation.navigate(name);
  coming.set(name);
  afterFrame(() => {
    navigation.navigate(name);
    coming.set(null);
  });
}

export const useIsTabOn = (name, isFocused) =>
  useSyncExternalStore(coming.subscribe, () => (coming.get() ? coming.get() === name : isFocused));

// For a scene that stays painted while it is hidden.
export function useLiesReady(name) {
  useEffect(() => {
    painted.add(name);
    return () => void painted.delete(name);
  }, [name]);
}
