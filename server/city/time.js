import { TZDate, tzOffset } from '@date-fns/tz';
import { MINUTE } from '#core/durations.js';

// Zones change their offset only on a quarter hour, so one look-up serves that long.
const OFFSET_SPAN = 15 * MINUTE;
const MAX_REMEMBERED_SPANS = 50_000;

const twoDigits = (number) => (number < 10 ? '0' : '') + number;

// Several times quicker than toISOString, which a list would call for every time in every row.
function wallClockOf(date) {
  const [year, ms] = [String(date.getUTCFullYear()).padStart(4, '0'), date.getUTCMilliseconds()];
  return (
    `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}T` +
    `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}:${twoDigits(date.getUTCSeconds())}` +
    (ms ? `.${String(ms).padStart(3, '0')}` : '')
  );
}

// Gives iso(ms): ISO 8601 with the city's offset, or null for null.
export function isoWriter(timeZone) {
  const offsets = new Map();

  function offsetAt(ms) {
    const span = Math.floor(ms / OFFSET_SPAN);
    if (!offsets.has(span)) {
      if (offsets.size >= MAX_REMEMBERED_SPANS) offsets.clear();
      offsets.set(span, Math.round(tzOffset(timeZone, new Date(ms))));
    }
    return offsets.get(span);
  }

  return (ms) => {
    if (ms == null) return null;
    const minutes = offsetAt(ms);
    const size = Math.abs(minutes);
    const offset = `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
    return wallClockOf(new Date(ms + minutes * MINUTE)) + offset;
  };
}

export const cityDate = (ctx, ms) => ctx.iso(ms).slice(0, 10);

// The instant at which the city's clock shows this time on this date.
export function cityTime({ city }, date, hour = 0, minute = 0) {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, city.timeZone).getTime();
}
