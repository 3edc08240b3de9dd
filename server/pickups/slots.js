import { collectingHours, daysAfter, isClosedOn } from '#core/collecting-days.js';
import { BOOKABLE_DAYS, SLOT_HOURS, SLOT_LENGTH } from '#core/pickup-states.js';
import { readSettings } from '../city/settings.js';
import { cityDate, cityTime } from '../city/time.js';
import { refuse } from './refusals.js';

export const todayIn = (ctx) => cityDate(ctx, ctx.clock.now());

// Zone arithmetic is slow, and its result changes once a day.
function perDay(work) {
  let latest = {};
  return (ctx, ...inputs) => {
    const key = String([todayIn(ctx), ctx.city.timeZone, inputs]);
    if (latest.key !== key) latest = { key, result: work(ctx, todayIn(ctx), ...inputs) };
    return latest.result;
  };
}

export const endOfToday = perDay((ctx, today) => cityTime(ctx, daysAfter(today, 1)));

const comingDays = perDay((ctx, today, opens, closes) =>
  Array.from({ length: BOOKABLE_DAYS }, (_, passed) => {
    const [day, starts] = [daysAfter(today, passed + 1), new Set()];
    for (let hour = opens; hour < closes; hour += SLOT_HOURS) starts.add(cityTime(ctx, day, hour));
    return { day, starts: [...starts] };
  }),
);

export async function bookableStarts(ctx) {
  const settings = await readSettings(ctx);
  return comingDays(ctx, ...collectingHours(settings))
    .filter(({ day }) => !isClosedOn(day, settings))
    .flatMap(({ starts }) => starts);
}

export const presentSlot = (ctx, start) => ({ start: ctx.iso(start), end: ctx.iso(start + SLOT_LENGTH) });

export async function requireBookable(ctx, slotStart) {
  if ((await bookableStarts(ctx)).includes(slotStart)) return;
  const isClosed = isClosedOn(cityDate(ctx, slotStart), await readSettings(ctx));
  throw refuse.slot_unavailable({ isClosed });
}
