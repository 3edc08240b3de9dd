import { expect, test } from 'vitest';
import { testCity } from '../../testing/city.js';

test.each([
  ['USD', 'America/New_York', 2],
  ['JPY', 'Asia/Tokyo', 0],
  ['KWD', 'Asia/Kuwait', 3],
])(
  'the neighbourhood is seeded in %s and %s with a clean audit',
  async (CURRENCY, TIME_ZONE, minorDigits) => {
    const city = await testCity({ isSeeded: true, env: { CURRENCY, TIME_ZONE } });
    expect(await city.stranger.get('/config')).toMatchObject({
      currency: CURRENCY,
      timeZone: TIME_ZONE,
      minorDigits,
    });

    for (const role of ['resident', 'collector', 'provider']) {
      const person = await city.signIn(`${role}@example.com`);
      expect(await person.get('/me')).toMatchObject({ role, status: 'active' });
    }
    expect(await (await city.operator()).get('/admin/audit')).toEqual({ ok: true, problems: [] });
  },
);

test('the past of a demo started at night happened by day, and its samples outlast a year', async () => {
  const city = await testCity({ isSeeded: true, now: '2027-03-01T03:10:00-05:00' });
  const resident = await city.signIn('resident@example.com');
  const { items: txns } = await resident.get('/wallet/transactions?limit=100');
  expect(txns.filter(({ createdAt }) => !/T(0[89]|1\d|20):/.test(createdAt))).toEqual([]);

  await city.advance(360 * 24 * 60);
  await city.advance(1);
  const stocks = (await resident.get('/rewards/offers')).items.map(({ stock }) => stock);
  expect(stocks).toEqual([200, 120, 0, 8, 25]);
  expect((await resident.get('/challenges')).items).toHaveLength(4);
});
