import { SECOND } from '@greenstoop/core/durations.js';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useCallback, useState } from 'react';

const GIVE_UP_AFTER = 15 * SECOND;

async function askDevice() {
  if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
  // A browser would otherwise answer with its last position, however old.
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0 });
  return { status: 'found', position: { lat: coords.latitude, lng: coords.longitude } };
}

// Indoors a phone can search for ever.
function findPosition() {
  return new Promise((resolve) => {
    const giveUp = () => resolve({ status: 'unavailable' });
    const timer = setTimeout(giveUp, GIVE_UP_AFTER);
    askDevice()
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

// `status` is idle, locating, found, denied or unavailable. `locate()` resolves to `{ lat, lng }` or null.
export function useLocation() {
  const [state, setState] = useState({ status: 'idle', position: null });

  const locate = useCallback(async () => {
    setState((before) => ({ ...before, status: 'locating' }));
    const outcome = await findPosition();
    setState((before) => ({ ...before, ...outcome }));
    return outcome.position ?? null;
  }, []);

  return { ...state, locate };
}
