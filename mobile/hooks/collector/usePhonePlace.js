import { distanceKm } from '@greenstoop/core/distances.js';
import { useEffect } from 'react';
import { useDraft } from '../useDraft';
import { useIsShown } from '../useIsShown';
import { useFollowedLocation } from '../useLocation';

// A smaller move is none, so that standing still keeps the same lists and their offline copies.
const STEP_KM = 0.1;

const rounded = (degrees) => Math.round(degrees * 1e4) / 1e4;

// Follows the phone while the screen is shown. Until it is found, `place` is where it last was.
export function usePhonePlace(isWanted = true) {
  const { status, position } = useFollowedLocation(useIsShown() && isWanted);
  const { draft, update, isReady } = useDraft('place', { place: null });

  useEffect(() => {
    if (!isReady || !position || (draft.place && distanceKm(position, draft.place) < STEP_KM)) return;
    update({ place: { lat: rounded(position.lat), lng: rounded(position.lng) } });
  });

  return { status, place: isWanted && status !== 'denied' ? draft.place : null };
}
