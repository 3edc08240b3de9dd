import { HOUR } from '@greenstoop/core/durations.js';
import { allows } from '@greenstoop/core/pickup-states.js';
import { useEffect, useRef } from 'react';
import { useFormat, useUser } from '../../context/AppContext';
import { activePickups, storePickup } from '../../services/api/pickups';
import { usePagedList } from '../useData';
import { useNotifier } from '../notices/useNotifier';

const REMINDER_LEAD = HOUR;

const reminderId = (pickupId) => `pickup:${pickupId}`;

// Keeps a resident's upcoming pickups on the phone for the door, and a reminder set before each slot.
export function useUpcomingPickups() {
  const format = useFormat();
  const { remind, cancelReminder } = useNotifier();
  const { items, isFetchedAfterMount, isSuccess } = usePagedList(activePickups, {
    enabled: useUser().role === 'resident',
  });
  // The first items come from the cache, so reminders set before a restart are cancelled too.
  const reminded = useRef([]);

  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) items.forEach(storePickup);
  }, [items, isFetchedAfterMount, isSuccess]);

  useEffect(() => {
    const waiting = items.filter(({ slotStart, status }) => slotStart && allows(status, 'reschedule'));
    const ids = waiting.map(({ id }) => reminderId(id));
    for (const id of reminded.current) if (!ids.includes(id)) cancelReminder(id);
    reminded.current = ids;
    for (const { id, slotStart, slotEnd } of waiting) {
      const payload = { pickupId: id, hours: format.hours(slotStart, slotEnd) };
      remind(reminderId(id), Date.parse(slotStart) - REMINDER_LEAD, 'pickup_reminder', payload);
    }
  }, [items, format, remind, cancelReminder]);
}
