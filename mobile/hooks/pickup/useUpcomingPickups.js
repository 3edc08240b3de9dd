import { HOUR } from '@greenstoop/core/durations.js';
import { UNSTARTED } from '@greenstoop/core/pickup-states.js';
import { useEffect } from 'react';
import { useFormat, useUser } from '../../context/AppContext';
import { activePickups, storePickup } from '../../services/api/pickups';
import { useReminders } from '../notices/useNotifier';
import { usePagedList } from '../useData';

const REMINDER_LEAD = HOUR;

const isAwaited = ({ slotStart, status, isDayClosed }) =>
  slotStart && UNSTARTED.includes(status) && !isDayClosed;

// Keeps a resident's upcoming pickups on the phone for the door, and a reminder set before each slot.
export function useUpcomingPickups() {
  const format = useFormat();
  const isResident = useUser().role === 'resident';
  const { data, items, isFetchedAfterMount, isSuccess } = usePagedList(activePickups, {
    enabled: isResident,
  });

  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) items.forEach(storePickup);
  }, [items, isFetchedAfterMount, isSuccess]);

  const reminderOf = ({ id, slotStart, slotEnd }) => ({
    id,
    at: Date.parse(slotStart) - REMINDER_LEAD,
    type: 'pickup_reminder',
    payload: { pickupId: id, hours: format.hours(slotStart, slotEnd) },
  });
  useReminders('pickup', data && items.filter(isAwaited).map(reminderOf));
}
