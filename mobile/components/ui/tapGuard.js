import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './doubleTap';

let last;

// The touches' own times count, since the first tap may keep JavaScript busy for longer than the gap.
const followsLast = (tap) =>
  last !== undefined &&
  tap.timestamp - last.timestamp < DOUBLE_TAP_MS &&
  Math.hypot(tap.pageX - last.pageX, tap.pageY - last.pageY) <= DOUBLE_TAP_REACH;

// Whether a press counts. A second tap does not, whatever the first has brought under the finger.
export function admitPress(event, { repeatable } = {}) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses no place.
  if (pageX === undefined) return true;

  const tap = { pageX, pageY, timestamp };
  const isSecond = followsLast(tap);
  if (isSecond || !repeatable) last = tap;
  return !isSecond;
}
