// Amounts are whole minor units. Rates are basis points: 1,000 is 10%.
import { parseDecimal, plainDigits } from './typed-numbers.js';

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

// What people write by hand, and Intl does not list.
const OTHER_SIGNS = { EGP: ['LE', 'ج'], SAR: ['SR'], AED: ['DH', 'DHS'], KWD: ['KD'], INR: ['RS'] };

const bare = (sign) =>
  plainDigits(sign)
    .replace(/[\d\s.,\u066b]/g, '')
    .toUpperCase();

// Its code, its signs abroad and at home, and each word of its name, in both of the app's languages.
function signsOf(currency) {
  const written = (locale, currencyDisplay, amount) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay }).format(amount);
  const locales = ['en', `en-${currency.slice(0, 2)}`, 'ar'];
  const signs = locales.flatMap((locale) => [
    written(locale, 'symbol', 1),
    written(locale, 'narrowSymbol', 1),
  ]);
  const names = locales.map((locale) => written(locale, 'name', 100));
  const words = names.flatMap((name) => name.split(/\s/));
  return [currency, ...signs, ...names, ...words, ...(OTHER_SIGNS[currency] ?? [])].map(bare);
}

// A dot after a letter ends an abbreviation, as in "Rs.30". After a sign it starts the decimals, as in "$.50".
const SIGN_BEFORE = /^[^\d\s.,\u066b\u2212-](?:[a-z\u0621-\u064a]\.|\.(?!\d)|[^\d.,\u066b\u2212-])*/i;
const SIGN_AFTER = /[^\d\s.,\u060c\u066b]\D*$/;
const LIKE_A_CURRENCY = /^[A-Z]{3}$|^[\u0621-\u064a]{2}$|[$\u00a2-\u00a5\u20a0-\u20c1]/;

// Reads an amount, with or without the code or sign of its own currency.
export function parseMoney(text, minorDigits, currency) {
  const typed = plainDigits(text).trim();
  if (!/\d/.test(typed)) return parseDecimal(typed, minorDigits);

  const [before = ''] = typed.match(SIGN_BEFORE) ?? [];
  const [after = ''] = typed.match(SIGN_AFTER) ?? [];
  const foreign = [before, after].map(bare).find((sign) => sign && !signsOf(currency).includes(sign));
  if (foreign) return { error: LIKE_A_CURRENCY.test(foreign) ? 'other_currency' : 'not_a_number' };
  return parseDecimal(typed.slice(before.length, typed.length - after.length), minorDigits);
}
