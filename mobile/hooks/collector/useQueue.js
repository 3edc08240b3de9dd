import { keepPreviousData } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { queueNear } from '../../services/api/jobs';
import { usePagedList } from '../useData';
import { useDraft } from '../useDraft';
import { useLocation } from '../useLocation';

// A new position is a new list; the old one stays until it comes, so that no card goes from under a finger.
const STEADY = { placeholderData: keepPreviousData };

// About 100 m, so that standing still keeps the same list and its offline copy.
const coarse = (degrees) => Math.round(degrees * 1000) / 1000;

// Open pickups around the phone's last position. Those around the base show by choice, or stand in
// for as long as there is no position or nothing near it.
export function useQueue() {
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

  const hasPosition = wantsDevice && !isDenied && Boolean(draft.lastPosition);
  const nearMe = usePagedList(queueNear(draft.lastPosition ?? profile), { ...STEADY, enabled: hasPosition });
  const hasWorkNearMe = hasPosition && nearMe.items.length > 0;
  const nearBase = usePagedList(queueNear(profile), { ...STEADY, enabled: isReady && !hasWorkNearMe });
  const isFromBase = !hasPosition || (!hasWorkNearMe && nearBase.items.length > 0);

  function whyFromBase() {
    if (hasPosition) return nearMe.data ? 'nothingNear' : 'locating';
    return ['idle', 'found'].includes(status) ? 'locating' : status;
  }

  return {
    query: isFromBase ? nearBase : nearMe,
    origin: isFromBase ? 'base' : 'device',
    // Why the base stands in: locating, denied, unavailable or nothingNear.
    fallback: wantsDevice && isFromBase && whyFromBase(),
    choose(choice) {
      update({ choice });
      if (choice === 'device' && (wantsDevice || isDenied)) locate();
    },
  };
}
