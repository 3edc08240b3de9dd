// Amounts are whole minor units. Rates are basis points: 1,000 is 10%.
import { parseDecimal } from './typed-numbers.js';

export const POINTS_PER_MAJOR_UNIT = 100;

export const minorPerMajor = (minorDigits) => 10 ** minorDigits;

// BigInt keeps the product exact beyond 2^53.
export function scaleHalfUp(amount, numerator, denominator) {
  const twice = 2n * BigInt(amount) * BigInt(numerator);
  return Number((twice + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export const applyRate = (amountMinor, basisPoints) => scaleHalfUp(amountMinor, basisPoints, 10_000);

// Rounded down, so that a preview never promises more than a redemption pays.
export const pointsToMinor = (points, minorDigits) =>
  Math.floor((points * minorPerMajor(minorDigits)) / POINTS_PER_MAJOR_UNIT);

export const parseMoney = (text, minorDigits) => parseDecimal(text.replace(/[$€£¥₹]/g, ''), minorDigits);
