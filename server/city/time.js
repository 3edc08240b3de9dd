import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '#core/durations.js';

// Zones change their offset only on a quarter hour, so one look-up serves that long.
const OFFSET_SPAN = 15 * MINUTE;
const MAX_REMEMBERED_SPANS = 50_000;

const twoDigits = (number) => String(number).padStart(2, '0');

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
    const wallClock = new Date(ms + minutes * MINUTE).toISOString().replace(/(\.000)?Z$/, '');
    const size = Math.abs(minutes);
    return `${wallClock}${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  };
}

export const cityDate = (ctx, ms) => ctx.iso(ms).slice(0, 10);
