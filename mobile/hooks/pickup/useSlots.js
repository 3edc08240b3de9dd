import { useFormat } from '../../context/AppContext';
import { slotList } from '../../services/api/pickups';
import { useRecord } from '../useData';

const dayOf = ({ start }) => start.slice(0, 10);

// The server's slots for a choice of `{ day, time }`. Until a day is chosen, the first is shown.
export function useSlots({ day: chosenDay, time }) {
  const format = useFormat();
  const query = useRecord(slotList);
  // The saved list may be days old.
  const today = format.today();
  const open = query.data?.items.filter((slot) => dayOf(slot) > today) ?? [];
  const days = [...new Set(open.map(dayOf))];
  const isOpen = days.includes(chosenDay);
  const day = isOpen ? chosenDay : days[0];
  const ofDay = open.filter((slot) => dayOf(slot) === day);
  // A day that has passed or is closed is asked again, and never changed for another unnoticed.
  const slot = chosenDay && !isOpen ? undefined : ofDay.find(({ start }) => format.time(start) === time);
  return {
    query,
    days,
    day,
    ofDay,
    slot,
    first: open[0],
    closedDay: !isOpen && chosenDay > today && chosenDay,
  };
}
