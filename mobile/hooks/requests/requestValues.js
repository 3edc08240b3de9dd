// What the forms for posting and for editing a request have in common.
import { tidyTasks } from '@greenstoop/core/quote-terms.js';
import { SHORTEST_NOTICE } from '@greenstoop/core/windows.js';
import { useFormat } from '../../context/AppContext';
import { toInstants } from '../../services/api/calendar';
import { dayOf, daysAfter, minutesOf, windowOn } from '../../utils/wallClock';
import { useNow } from '../useNow';

const MORNING = [8 * 60, 12 * 60];

// The window itself while there is time left in it, or else its hours today or tomorrow. With none, tomorrow morning.
export function useWindowAhead(window) {
  const format = useFormat();
  const now = useNow();
  const [today, soonestEnd] = [dayOf(format.iso(now)), format.iso(now + SHORTEST_NOTICE)];
  if (!window) return windowOn(daysAfter(today, 1), ...MORNING);
  const [from, until] = [window.windowStart, window.windowEnd].map(minutesOf);
  const hours = from < until ? [from, until] : MORNING;
  const later = [0, 1, 2].map((days) => windowOn(daysAfter(today, days), ...hours));
  return [window, ...later].find(({ windowEnd }) => windowEnd > soonestEnd);
}

export const tasksOf = ({ tasks, typedTask }) => tidyTasks([...tasks, typedTask]);

export async function bodyOf(values) {
  const { category, description, needsMaterials, leewayHours, addressId, photos, window } = values;
  return {
    ...{ category, description, needsMaterials, leewayHours, addressId },
    tasks: tasksOf(values),
    photoIds: photos.map(({ id }) => id),
    ...(await toInstants(window)),
  };
}
