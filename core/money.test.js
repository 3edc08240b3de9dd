import { expect, test } from 'vitest';
import { applyRate, parseMoney, pointsToMinor, scaleHalfUp } from './money.js';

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

test.each([
  ['USD', ['30 USD', 'usd30', '$30', '30$', 'US$ 30', '$30.00 USD', '30 dollars']],
  ['EGP', ['EGP 30', '٣٠ ج.م', '\u200f٣٠٫٠٠ ج.م.\u200f', 'ج.م.30', 'E£30', '30 L.E.', '30 جنيه']],
  ['GBP', ['£30', '30 gbp']],
  ['EUR', ['30,00 €', '€ 30']],
  ['CAD', ['$30', 'CA$30']],
  ['INR', ['₹30', 'Rs.30', 'Rs. 30']],
  ['KES', ['KSh 30']],
])('a price in %s may carry its own code or sign', (currency, ways) => {
  for (const typed of ways) expect(parseMoney(typed, 2, currency), typed).toEqual({ value: 3000 });
});

test.each([
  ['€30', 'USD', { error: 'other_currency' }],
  ['30 EUR', 'USD', { error: 'other_currency' }],
  ['CA$30', 'USD', { error: 'other_currency' }],
  ['$30 CAD', 'USD', { error: 'other_currency' }],
  ['٣٠ ج.م', 'USD', { error: 'other_currency' }],
  ['$30', 'EGP', { error: 'other_currency' }],
  ['£30', 'EGP', { error: 'other_currency' }],
  ['30k', 'USD', { error: 'not_a_number' }],
  ['3$0', 'USD', { error: 'not_a_number' }],
  ['$', 'USD', { error: 'not_a_number' }],
  ['-$30', 'USD', { error: 'negative' }],
  ['$-30', 'USD', { error: 'negative' }],
  ['$.50', 'USD', { value: 50 }],
])('the price %j in %s reads as %j', (typed, currency, result) =>
  expect(parseMoney(typed, 2, currency)).toEqual(result),
);
