import { DAY, MINUTE } from '#core/durations.js';

// No zone changes its offset twice in a week, or other than on a quarter hour.
const WEEK = 7 * DAY;
const QUARTER_HOUR = 15 * MINUTE;
const WEEKS_AHEAD = 53;

// The first instant of the city's next offset, if one comes within a year. With it a phone, whose own zone
// data cannot be trusted, reads the city's clock rightly on both sides of the change.
export function nextClockChange({ clock, iso }) {
  const now = clock.now();
  const offsetAt = (ms) => iso(ms).slice(-6);
  const current = offsetAt(now);
  const hasChanged = (ms) => offsetAt(ms) !== current;

  const weekEnds = Array.from({ length: WEEKS_AHEAD }, (_, week) => now - (now % WEEK) + (week + 1) * WEEK);
  let after = weekEnds.find(hasChanged);
  if (after === undefined) return null;

  let before = Math.max(after - WEEK, now - (now % QUARTER_HOUR));
  while (after - before > QUARTER_HOUR) {
    const middle = before + Math.floor((after - before) / QUARTER_HOUR / 2) * QUARTER_HOUR;
    if (hasChanged(middle)) after = middle;
    else before = middle;
  }
  return iso(after);
}
