import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoWriter } from './time.js';

test.each([
  ['America/New_York', '2027-11-07T05:59:59Z', '2027-11-07T01:59:59-04:00'],
  ['America/New_York', '2027-11-07T06:00:00Z', '2027-11-07T01:00:00-05:00'],
  ['America/St_Johns', '2027-01-01T00:00:00.250Z', '2026-12-31T20:30:00.250-03:30'],
  ['Asia/Kathmandu', '2027-01-01T00:00:00Z', '2027-01-01T05:45:00+05:45'],
  ['UTC', '2027-01-01T00:00:00Z', '2027-01-01T00:00:00+00:00'],
])('in %s, %s is written %s', (zone, instant, written) => {
  expect(isoWriter(zone)(Date.parse(instant))).toBe(written);
});

test('what is written is the same instant', () => {
  const iso = isoWriter('Australia/Lord_Howe');
  fc.assert(fc.property(fc.integer({ min: 1.6e12, max: 2.6e12 }), (ms) => Date.parse(iso(ms)) === ms));
});
