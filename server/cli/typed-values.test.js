import { expect, test } from 'vitest';
import { isoWriter } from '../city/time.js';
import { listText } from './output.js';
import { harmlessJson } from './terminal.js';
import { readTyped } from './typed-values.js';

const timeZone = 'America/New_York';
const cityIn = (currency, minorDigits) => ({
  city: { currency, minorDigits, timeZone },
  iso: isoWriter(timeZone),
});
const [dollars, yen, dinars] = [cityIn('USD', 2), cityIn('JPY', 0), cityIn('KWD', 3)];

const whole = (name, limits) => ({ name, type: 'integer', ...limits });
const time = (name) => ({ name, type: 'string', format: 'date-time' });

test.each([
  [whole('amountMinor'), dollars, ' 1,250.50 usd', 125_050],
  [whole('amountMinor'), yen, '¥1 250', 1250],
  [whole('amountMinor'), dinars, '1.250', 1250],
  [whole('feeMilli'), yen, '0,5', 500],
  [whole('taxBasisPoints'), dollars, '٨٫٨٨ ٪', 888],
  [whole('heavyResidentKg'), dollars, '150 kg', 150],
  [{ name: 'isListed', type: 'boolean' }, dollars, 'No', false],
  [time('startsAt'), dollars, '2027-11-07', '2027-11-07T00:00:00-04:00'],
  [time('endsAt'), dollars, '2027-11-07', '2027-11-08T00:00:00-05:00'],
  [time('endsAt'), dollars, '2027-11-07 0:30', '2027-11-07T00:30:00-04:00'],
])('%o reads what people type', (field, ctx, typed, value) => {
  expect(readTyped(typed, field, ctx, 'flag')).toBe(value);
});

test.each([
  [whole('amountMinor'), '1,250', 'thousands or decimals'],
  [whole('amountMinor'), '2.555', 'too many decimals'],
  [whole('amountMinor'), '-2', 'negative'],
  [whole('stock'), '1e3', 'not a number'],
  [whole('taxBasisPoints', { minimum: 0, maximum: 10_000 }), '800', 'from 0 to 100'],
  [time('endsAt'), '2027-02-30', 'must be a day'],
  [time('endsAt'), '03/04/2027', 'must be a day'],
])('%o refuses %j with the cause', (field, typed, cause) => {
  expect(() => readTyped(typed, field, dollars, 'flag')).toThrow(cause);
});

test("people's text cannot steer a terminal, in a table or in JSON", () => {
  const row = { name: '\x1b[2J\x9b1m\u202eSample\r\nسامبل' };
  expect(listText([row], dollars.city)).toBe('NAME\n\\u001b[2J\\u009b1m\\u202eSample سامبل');
  expect(harmlessJson(row)).not.toMatch(/[\x9b\u202e]/);
  expect(JSON.parse(harmlessJson(row))).toEqual(row);
});
