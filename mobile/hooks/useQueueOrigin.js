import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useUser } from '../context/AppContext';
import { useDraft } from './useDraft';
import { useLocation } from './useLocation';

// About 100 m, so that standing still keeps the same list and its offline copy.
const coarse = (degrees) => Math.round(degrees * 1000) / 1000;

// Where the queue is searched from: the phone's last position, or the base by choice or for want of one.
export function useQueueOrigin() {
  const { profile } = useUser();
  const { status, position, locate } = useLocation();
  const { draft, update, isReady } = useDraft('queue', { choice: 'device', lastPosition: null });
  const wantsDevice = isReady && draft.choice === 'device';
  const isDenied = status === 'denied';

  useEffect(() => {
    const found = position && { lat: coarse(position.lat), lng: coarse(position.lng) };
    if (found && JSON.stringify(found) !== JSON.stringify(draft.lastPosition))
      update({ lastPosition: found });
  });

  useFocusEffect(
    useCallback(() => {
      if (wantsDevice && !isDenied) locate();
    }, [wantsDevice, isDenied, locate]),
  );

  const isFromDevice = wantsDevice && !isDenied && Boolean(draft.lastPosition);
  return {
    isReady,
    pin: isFromDevice ? draft.lastPosition : profile,
    origin: isFromDevice ? 'device' : 'base',
    // Why the base stands in: locating, denied or unavailable.
    fallback: wantsDevice && !isFromDevice && !['idle', 'found'].includes(status) && status,
    choose(choice) {
      update({ choice });
      if (choice === 'device' && (wantsDevice || isDenied)) locate();
    },
  };
}
