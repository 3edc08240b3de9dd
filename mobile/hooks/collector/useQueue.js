import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUser } from '../../context/AppContext';
import { forgetQueuesExceptAt, queueNear } from '../../services/api/jobs';
import { findPosition } from '../../services/location';
import { usePagedList } from '../useData';
import { useDraft } from '../useDraft';
import { usePhonePlace } from './usePhonePlace';

// A new position is a new list; the old one stays until it comes, so that no card goes from under a finger.
const steadyFor = (when) => ({
  placeholderData: (data, query) => (query?.queryKey[1].when === when ? keepPreviousData(data) : undefined),
});

// Open pickups around the phone, for `when` or any time. Those around the base show by choice, or stand in
// for as long as there is no position or nothing near it.
export function useQueue(when) {
  const { profile } = useUser();
  const { draft, update, isReady } = useDraft('queue', { choice: 'device' });
  const wantsDevice = isReady && draft.choice === 'device';
  const { status, place } = usePhonePlace(wantsDevice);

  const nearMe = usePagedList(queueNear(place ?? profile, when), {
    ...steadyFor(when),
    enabled: Boolean(place),
  });
  const hasWorkNearMe = Boolean(place) && nearMe.items.length > 0;
  const nearBase = usePagedList(queueNear(profile, when), { enabled: isReady && !hasWorkNearMe });
  const isFromBase = !place || (!hasWorkNearMe && nearBase.items.length > 0);

  const isLoadedHere = nearMe.isSuccess && !nearMe.isPlaceholderData;
  useEffect(() => {
    if (place && isLoadedHere) forgetQueuesExceptAt([place, profile]);
  }, [place, profile, isLoadedHere]);

  function caveat() {
    if (!isFromBase) return status === 'unavailable' && 'lastKnown';
    if (place) return nearMe.data ? 'nothingNear' : 'locating';
    return ['idle', 'found'].includes(status) ? 'locating' : status;
  }

  return {
    query: isFromBase ? nearBase : nearMe,
    origin: isFromBase ? 'base' : 'device',
    place,
    // Why the list is not around the phone: locating, denied, unavailable, nothingNear or lastKnown.
    caveat: wantsDevice && caveat(),
    choose(choice) {
      update({ choice });
      if (choice === 'device') findPosition();
    },
  };
}
