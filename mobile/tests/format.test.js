import { noticePath, noticeText } from '@greenstoop/core/notices.js';
import { i18n, switchLanguage } from '../localization';
import { createFormat, dotted } from '../utils/format';

// Monday 18:00 in Los Angeles, when it is already Tuesday in UTC.
const NOW = '2027-03-08T18:00:00-08:00';
const visible = (text) => text.replace(/[\u200f\u2066-\u2069]/g, '').replace(/\u00a0/g, ' ');

async function formatFor(language, config) {
  await switchLanguage(language);
  return createFormat({
    t: i18n.t,
    language,
    now: () => Date.parse(NOW),
    config: { currency: 'USD', minorDigits: 2, utcOffset: '-08:00', ...config },
  });
}

test.each([
  ['USD', 2, 125_005, '$1,250.05'],
  ['USD', 2, -5, '−$0.05'],
  ['JPY', 0, 1_000_000, '¥1,000,000'],
  ['KWD', 3, 1_234_567, 'KWD 1,234.567'],
])('%s with %i minor digits writes %i as %s', async (currency, minorDigits, minor, written) => {
  expect(visible((await formatFor('en', { currency, minorDigits })).money(minor))).toBe(written);
});

test('figures drop needless zeros and keep needed ones', async () => {
  const format = await formatFor('en');
  expect([2.5, 100, 1200.05].map((kg) => format.kg(kg))).toEqual(['2.5 kg', '100 kg', '1,200.05 kg']);
  expect([0.448, 0.999, 12.34].map(format.distance)).toEqual(['450 m', '1 km', '12.3 km']);
  expect([format.points(1), format.points(1200, { signed: true })]).toEqual(['1 point', '+1,200 points']);
});

test('the city’s clock is read rightly on both sides of a clock change, with no new word from the server', async () => {
  const format = await formatFor('en', { nextClockChange: '2027-03-14T03:00:00-07:00' });
  const read = (utc) => format.iso(Date.parse(utc)).slice(0, 16);
  expect(read('2027-03-14T09:59:00Z')).toBe('2027-03-14T01:59');
  expect(read('2027-03-14T10:00:00Z')).toBe('2027-03-14T03:00');
  expect(read('2027-03-15T07:30:00Z')).toBe('2027-03-15T00:30');
});

test('days and times are the city’s, wherever the phone is', async () => {
  const format = await formatFor('en');
  expect(format.today()).toBe('2027-03-08');
  expect(format.window('2027-03-09T08:00:00-08:00', '2027-03-09T10:00:00-08:00')).toBe(
    'Tomorrow, 08:00–\u206010:00',
  );
  expect(format.dateTime('2027-03-14T08:00:00-07:00')).toBe('Sun 14 Mar, 08:00');
  expect(format.date('2026-12-31T23:50:00-08:00')).toBe('31 Dec 2026');
  expect(['17:55', '20:00'].map((time) => format.relative(`2027-03-08T${time}:00-08:00`))).toEqual([
    '5 min ago',
    'in 2 h',
  ]);
});

test('Arabic counts in its own forms', async () => {
  const format = await formatFor('ar');
  expect([1, 2, 5, 25].map((points) => visible(format.points(points)))).toEqual([
    'نقطة واحدة',
    'نقطتان',
    '5 نقاط',
    '25 نقطة',
  ]);
  expect(visible(format.points(-2))).toBe('−2 نقطة');
});

test('typed parts are joined, and in Arabic each keeps its own direction', async () => {
  await switchLanguage('en');
  expect(dotted('3B', '', 'Green door')).toBe('3B · Green door');
  await switchLanguage('ar');
  expect(dotted('3B', undefined, '12')).toBe('\u200f\u20683B\u2069 · \u206812\u2069');
  expect(dotted('', null)).toBe('');
});

test('a notice is worded from its payload and opens its role’s screen', async () => {
  const words = { t: i18n.t, format: await formatFor('en') };
  i18n.addResource('en', 'translation', 'notices.sample', '{{points}} and {{feeMinor}}, {{dueAt}}');
  const payload = { points: 25, feeMinor: 113, dueAt: NOW, pickupId: 'p1' };
  expect(noticeText({ type: 'sample', payload }, words)).toBe('25 points and $1.13, Today, 18:00');
  expect(noticeText({ type: 'unheard_of', payload }, words)).toBe('You have an update.');
  expect(['resident', 'collector'].map((role) => noticePath(payload, role))).toEqual([
    '/pickups/p1',
    '/job/p1',
  ]);
});
