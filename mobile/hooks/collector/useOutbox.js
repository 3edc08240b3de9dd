import { useSyncExternalStore } from 'react';
import { useUser } from '../../context/AppContext';
import { outbox } from '../../services/outbox';

const ignoreChanges = () => () => {};

// The signed-in collector's entries by job id, or undefined until they have been read.
// Every key of the keypad changes them, so a list beneath the job stops watching while it is hidden.
export function useOutbox(isWatching = true) {
  const { userId, entries } = useSyncExternalStore(isWatching ? outbox.subscribe : ignoreChanges, outbox.get);
  return userId === useUser().id ? entries : undefined;
}
