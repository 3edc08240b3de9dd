import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

async function ask(zone, windowStart, windowEnd) {
  const resident = await (await testCity({ env: { TIME_ZONE: zone } })).resident();
  return resident.attempt.get(`/calendar/window?${new URLSearchParams({ windowStart, windowEnd })}`);
}

test.each([
  ['the autumn change', 'America/New_York', '2027-11-06T08:00:00-04:00', '2027-11-07T08:00:00-05:00'],
  ['the spring change', 'America/New_York', '2027-03-14T01:30:00-05:00', '2027-03-14T08:00:00-04:00'],
  ['a half-hour change', 'Australia/Lord_Howe', '2027-04-03T12:00:00+11:00', '2027-04-04T12:00:00+10:30'],
  ['midnight', 'Asia/Kolkata', '2027-03-10T23:30:00+05:30', '2027-03-11T00:30:00+05:30'],
])('a window across %s keeps its hours in %s', async (_, zone, windowStart, windowEnd) => {
  const { body } = await ask(zone, windowStart.slice(0, 16), windowEnd.slice(0, 16));
  expect(body).toEqual({ windowStart, windowEnd });
});

test('a time that the clock skips moves on with it', async () => {
  const { body } = await ask('America/New_York', '2027-03-14T02:30', '2027-03-14T05:00');
  expect(body.windowStart).toBe('2027-03-14T03:30:00-04:00');
});

test.each(['2027-02-30T08:00', '2027-03-02T25:00', '2027-03-02T08:00Z', 'tomorrow'])(
  '%s is refused',
  async (windowStart) => {
    const { status, body } = await ask('UTC', windowStart, '2027-03-05T08:00');
    expect(status).toBe(400);
    expect(body.message).toContain('windowStart');
  },
);
