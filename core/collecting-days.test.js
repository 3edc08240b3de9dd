import { expect, test } from 'vitest';
import { closureAt, dayToRepeat, nextInRhythm } from './collecting-days.js';

const SETTINGS = {
  firstSlotHour: 8,
  lastSlotHour: 18,
  closedDates: ['2027-12-25'],
  closedWeekdays: ['sunday'],
};

test.each([
  ['2027-03-01T07:59', 'outside_hours'],
  ['2027-03-01T08:00', undefined],
  ['2027-03-01T19:59', undefined],
  ['2027-03-01T20:00', 'outside_hours'],
  ['2027-03-07T12:00', 'closed_day'],
  ['2027-12-25T12:00', 'closed_day'],
])('at %s the closure is %s', (time, closure) => {
  expect(closureAt(`${time}:00-05:00`, SETTINGS)).toBe(closure);
});

test.each([
  ['2027-03-03', 1, '2027-03-03', '2027-03-10'],
  ['2027-03-03', 1, '2027-03-09', '2027-03-10'],
  ['2027-03-03', 2, '2027-03-20', '2027-03-31'],
  ['2027-12-29', 1, '2027-12-31', '2028-01-05'],
])('from %s every %i weeks, the day after %s is %s', (day, weeks, today, next) => {
  expect(nextInRhythm(day, weeks, today)).toBe(next);
});

// Today is Monday 1 March 2027.
test.each([
  ['was today', '2027-03-01', [], '2027-03-08'],
  ['was weeks ago', '2027-02-03', [], '2027-03-03'],
  ['is still to come', '2027-03-03', [], '2027-03-10'],
  ['is the last of its weekday that can be booked', '2027-03-10', [], '2027-03-03'],
  ['would fall on a closed day', '2027-02-24', ['2027-03-03'], '2027-03-10'],
])('the day to repeat a pickup that %s', (_, day, closedDates, expected) => {
  expect(dayToRepeat(day, '2027-03-01', { closedDates, closedWeekdays: [] })).toBe(expected);
});
