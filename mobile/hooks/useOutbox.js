import { useUser } from '../context/AppContext';
import { outbox } from '../services/outbox';
import { useStore } from '../utils/store';

// The signed-in collector's entries by job id, or undefined until they have been read.
export function useOutbox() {
  const { userId, entries } = useStore(outbox);
  return userId === useUser().id ? entries : undefined;
}
