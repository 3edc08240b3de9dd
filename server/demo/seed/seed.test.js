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
