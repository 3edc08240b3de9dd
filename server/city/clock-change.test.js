import { expect, test } from 'vitest';
import { nextClockChange } from './clock-change.js';
import { isoWriter } from './time.js';

test.each([
  ['America/New_York', '2027-03-01T15:00:00Z', '2027-03-14T03:00:00-04:00'],
  ['America/New_York', '2027-11-07T05:59:59Z', '2027-11-07T01:00:00-05:00'],
  ['America/New_York', '2027-11-07T06:00:00Z', '2028-03-12T03:00:00-04:00'],
  ['Australia/Lord_Howe', '2027-06-01T00:00:00Z', '2027-10-03T02:30:00+11:00'],
  ['Asia/Kolkata', '2027-03-01T00:00:00Z', null],
])('in %s at %s the next clock change is %s', (zone, now, change) => {
  expect(nextClockChange({ clock: { now: () => Date.parse(now) }, iso: isoWriter(zone) })).toBe(change);
});
