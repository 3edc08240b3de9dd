import { expect, test } from 'vitest';
import { applyRate, pointsToMinor, scaleHalfUp } from './money.js';

test.each([
  [525, 1000, 53],
  [578, 800, 46],
  [524, 1000, 52],
  [1, 4999, 0],
  [1, 5000, 1],
])('%i at %i basis points is %i', (amount, rate, share) => expect(applyRate(amount, rate)).toBe(share));

test('a product beyond 2^53 is still rounded exactly', () => {
  expect(scaleHalfUp(99_999_999_999, 99_999_999_999, 199_999_999_998)).toBe(50_000_000_000);
});

test.each([
  [2, 1000],
  [0, 10],
  [3, 10_000],
])('1,000 points with %i minor digits are %i minor units', (digits, minor) =>
  expect(pointsToMinor(1000, digits)).toBe(minor),
);
