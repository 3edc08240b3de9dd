// A window is { windowStart, windowEnd }, each an ISO string or milliseconds.
import { DAY, HOUR, MINUTE } from './durations.js';

export const LONGEST_WINDOW = 14 * DAY;
export const FURTHEST_WINDOW = 180 * DAY;

// A window with less than this left is not offered, since nobody could quote and come in time.
export const SHORTEST_NOTICE = HOUR;

export const toMs = (time) => (typeof time === 'number' ? time : Date.parse(time));

const span = ({ windowStart, windowEnd }) => [toMs(windowStart), toMs(windowEnd)];

export const inMs = ({ windowStart, windowEnd }) => ({
  windowStart: toMs(windowStart),
  windowEnd: toMs(windowEnd),
});

// The mean of max(0, x) as x runs evenly from low to high.
function meanExcess(low, high) {
  if (high <= 0) return 0;
  return low >= 0 ? (low + high) / 2 : high ** 2 / (2 * (high - low));
}

// How far from the wanted window the provider arrives on average, so that a vague offer is no free pass.
export function hoursOutside(offered, wanted) {
  const [start, end] = span(offered);
  const [from, until] = span(wanted);
  return (meanExcess(from - end, from - start) + meanExcess(start - until, end - until)) / HOUR;
}

export function windowsOverlap(one, other) {
  const [start, end] = span(one);
  const [from, until] = span(other);
  return start < until && from < end;
}

function toTheMinute(window) {
  const [windowStart, windowEnd] = span(window).map((ms) => Math.floor(ms / MINUTE) * MINUTE);
  return { windowStart, windowEnd };
}

// Gives { kind, hours }, where kind is inside, partly, early or late. Seconds are never shown, so they do not count.
export function windowFit(offeredExactly, wantedExactly) {
  const [offered, wanted] = [offeredExactly, wantedExactly].map(toTheMinute);
  const hours = hoursOutside(offered, wanted);
  if (hours === 0) return { kind: 'inside', hours };
  if (windowsOverlap(offered, wanted)) return { kind: 'partly', hours };
  return { kind: toMs(offered.windowStart) < toMs(wanted.windowStart) ? 'early' : 'late', hours };
}

// The cause that makes a window unusable for a request or a quote, if there is one.
export function windowProblem(window, now) {
  const [start, end] = span(window);
  if (end <= start) return 'window_backwards';
  if (end <= now) return 'window_passed';
  if (end - start > LONGEST_WINDOW) return 'window_too_long';
  return start > now + FURTHEST_WINDOW ? 'window_too_far' : undefined;
}

const QUARTER_HOUR = 15 * MINUTE;

// Nobody can arrive in the past, so a window that is well under way counts from now and wins no "Soonest".
export const arrivalFrom = (windowStart, now) =>
  windowStart < now - QUARTER_HOUR ? now - (now % QUARTER_HOUR) : windowStart;
