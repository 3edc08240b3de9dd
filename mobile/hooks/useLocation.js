import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { findPosition, followedLocation, followPosition } from '../services/location';

const IDLE = { status: 'idle', position: null };

// For a tap: `locate()` may show the system's dialogs, and resolves to `{ lat, lng }` or null.
// `status` is idle, locating, found, denied or unavailable.
export function useLocation() {
  const [state, setState] = useState(IDLE);

  const locate = useCallback(async () => {
    setState((before) => ({ ...before, status: 'locating' }));
    const outcome = await findPosition();
    setState((before) => ({ ...before, ...outcome }));
    return outcome.position ?? null;
  }, []);

  return { ...state, locate };
}

// `{ status, position, accuracyM }`, anew every 10 s while `isOn`. When the status turns denied or
// unavailable the last position stays, and following resumes by itself once it can.
export function useFollowedLocation(isOn = true) {
  useEffect(() => (isOn ? followPosition() : undefined), [isOn]);
  return useSyncExternalStore(followedLocation.subscribe, () => (isOn ? followedLocation.get() : IDLE));
}
