import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR } from './durations.js';
import { causesClash } from './quote-clashes.js';

const job = (from, until, hours, more) => ({
  windowStart: from * HOUR,
  windowEnd: until * HOUR,
  workMinutes: hours * 60,
  ...more,
});
const clashes = (added, booked, options) => causesClash(added, booked, { now: 0, ...options });

test.each([
  ['the same hour twice', job(9, 10, 1), [job(9, 10, 1)], true],
  ['two hours of work in a two-hour window', job(9, 11, 1), [job(9, 11, 1)], false],
  ['a third in that window', job(9, 11, 1), [job(9, 11, 1), job(9, 11, 1)], true],
  ['a long job that runs over the next window', job(9, 10, 6), [job(12, 14, 1)], true],
  ['a short job that fits before a long one', job(9, 10, 0.5), [job(9, 12, 6)], false],
  ['a job beside two that already clash', job(9, 13, 1), [job(9, 10, 2), job(9, 10, 2)], false],
  ['a job on top of two that already clash', job(9, 10, 2), [job(9, 10, 2), job(9, 10, 2)], true],
])('%s', (name, added, booked, expected) => {
  expect(clashes(added, booked)).toBe(expected);
});

test('a second crew takes a second job, and a job under way holds only what is left of it', () => {
  const hour = job(9, 10, 1);
  expect([[hour], [hour, hour]].map((booked) => clashes(hour, booked, { jobsAtOnce: 2 }))).toEqual([
    false,
    true,
  ]);
  const underWay = [job(8, 12, 3, { startedAt: 8 * HOUR })];
  const now = 9 * HOUR;
  expect([job(9, 11, 1), job(10, 12, 1)].map((added) => clashes(added, underWay, { now }))).toEqual([
    true,
    false,
  ]);
});

const canBeDone = (jobs, crews) =>
  jobs.length === 0 ||
  jobs.some((next, index) =>
    crews.some((free, crew) => {
      const start = Math.max(free, next.windowStart);
      const end = start + (next.workMinutes / 60) * HOUR;
      return start < next.windowEnd && canBeDone(jobs.toSpliced(index, 1), crews.with(crew, end));
    }),
  );

const subsetsOf = (jobs) => jobs.reduce((all, one) => all.flatMap((some) => [some, [...some, one]]), [[]]);

test('it agrees with trying every order of every set of the booked jobs', () => {
  const hours = fc.integer({ min: 1, max: 4 });
  const anyJob = fc.tuple(fc.nat(8), hours, hours).map(([from, wide, long]) => job(from, from + wide, long));
  const diary = fc.array(anyJob, { maxLength: 5 });
  const agrees = fc.property(anyJob, diary, fc.constantFrom(1, 2), (added, booked, jobsAtOnce) => {
    const crews = Array(jobsAtOnce).fill(0);
    const isSpoilt = (some) => canBeDone(some, crews) && !canBeDone([...some, added], crews);
    expect(clashes(added, booked, { jobsAtOnce })).toBe(subsetsOf(booked).some(isSpoilt));
  });
  fc.assert(agrees, { numRuns: 500 });
});
