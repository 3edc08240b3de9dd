import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMoney } from './money.js';
import { formatDecimal, parseCode, parseDecimal } from './typed-numbers.js';
import { parseWeight } from './weights.js';

test.each(['2,4', '2.40', ' 2.4 kg', '2,4KG', '٢٫٤', '۲٫۴', '\u200f٢،٤ كغ', '２．４', '02.4'])(
  'the weight %j is 2.4 kg',
  (typed) => expect(parseWeight(typed)).toEqual({ value: 240 }),
);

test.each([
  ['1,250', 'unclear_separator'],
  ['1.250', 'unclear_separator'],
  ['1,2,5', 'unclear_separator'],
  ['-2', 'negative'],
  ['1e3', 'not_a_number'],
  ['2 5', 'not_a_number'],
  ['.', 'not_a_number'],
  ['2.555', 'too_many_decimals'],
  ['  ', 'empty'],
  ['9'.repeat(30), 'too_large'],
])('the weight %j is refused as %s', (typed, error) => expect(parseWeight(typed)).toEqual({ error }));

test.each([
  ['52,5', 2, 5250],
  ['$ 52.50', 2, 5250],
  ['٥٢٫٥', 2, 5250],
  ['1 250', 0, 1250],
  ['1,250.50', 2, 125050],
  ['1.250,50', 2, 125050],
  ['1,250,000', 0, 1250000],
  ['١٬٢٥٠', 0, 1250],
  ['1.250', 3, 1250],
  ['0,250', 3, 250],
  ['1250.00', 0, 1250],
])('the price %j with %i minor digits is %i', (typed, digits, value) =>
  expect(parseMoney(typed, digits, 'USD')).toEqual({ value }),
);

test.each([
  ['1,250', 3, 'unclear_separator'],
  ['12.5', 0, 'too_many_decimals'],
  ['1,25.50', 2, 'unclear_separator'],
])('the price %j with %i minor digits is refused as %s', (typed, digits, error) =>
  expect(parseMoney(typed, digits, 'USD')).toEqual({ error }),
);

test('what is formatted reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(1e11), fc.constantFrom(0, 2, 3), (value, places) => {
      expect(parseDecimal(formatDecimal(value, places), places)).toEqual({ value });
    }),
  );
});

test.each([
  ['١٢٣٤٥٦', { value: '123456' }],
  ['123 456', { value: '123456' }],
  ['012345', { value: '012345' }],
  ['12345', { error: 'not_six_digits' }],
  ['12345a', { error: 'not_six_digits' }],
])('the code %j reads as %j', (typed, result) => expect(parseCode(typed)).toEqual(result));
