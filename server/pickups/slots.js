import { TZDate } from '@date-fns/tz';
import { BOOKABLE_DAYS, SLOT_HOURS, SLOT_LENGTH } from '#core/pickup-states.js';
import { readSettings } from '../city/settings.js';
import { cityDate } from '../city/time.js';
import { refuse } from './refusals.js';

// Zone arithmetic is slow, and its result changes once a day.
let latest = {};

function slotStartsAfter(today, timeZone, firstHour, lastHour) {
  const [year, month, day] = today.split('-').map(Number);
  const starts = new Set();
  for (let ahead = 1; ahead <= BOOKABLE_DAYS; ahead++) {
    for (let hour = firstHour; hour <= lastHour; hour += SLOT_HOURS) {
      starts.add(new TZDate(year, month - 1, day + ahead, hour, 0, timeZone).getTime());
    }
  }
  return [...starts];
}

export async function bookableStarts(ctx) {
  const { firstSlotHour, lastSlotHour } = await readSettings(ctx);
  const inputs = [cityDate(ctx, ctx.clock.now()), ctx.city.timeZone, firstSlotHour, lastSlotHour];
  if (latest.key !== String(inputs)) latest = { key: String(inputs), starts: slotStartsAfter(...inputs) };
  return latest.starts;
}

export const presentSlot = (ctx, start) => ({ start: ctx.iso(start), end: ctx.iso(start + SLOT_LENGTH) });

export async function requireBookable(ctx, slotStart) {
  if (!(await bookableStarts(ctx)).includes(slotStart)) throw refuse.slot_unavailable();
}
