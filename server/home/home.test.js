import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { book, collect } from '../testing/pickups.js';

test("a newcomer's Home is empty, whatever the neighbours do", async () => {
  const city = await testCity();
  await collect(await city.resident(), await city.collector());
  expect(await (await city.resident()).get('/home')).toEqual({
    pointsBalance: 0,
    isUnderReview: false,
    cheapestOfferPoints: null,
    nextPickup: null,
    lastPickup: null,
    impact: { kg: 0, co2Kg: 0, pickups: 0 },
    challenges: [],
    requests: [],
    bookings: [],
    unread: 0,
  });
});

test('the next pickup is the soonest, and the last is the one booked last', async () => {
  const city = await testCity();
  const resident = await city.resident();
  await collect(resident, await city.collector());
  const slots = (await resident.get('/pickups/slots')).items;
  const soonest = await book(resident, { mode: 'scheduled', slotStart: slots[0].start });
  await city.advance(1);
  const latest = await book(resident, { mode: 'scheduled', slotStart: slots[9].start });

  expect(await resident.get('/home')).toMatchObject({
    pointsBalance: 25,
    impact: { kg: 2.5, pickups: 1 },
    nextPickup: soonest,
    lastPickup: latest,
    unread: 4,
  });
});

test("the sample resident's Home agrees with the screens behind it", async () => {
  const city = await testCity({ isSeeded: true });
  const resident = await city.signIn('resident@example.com');
  const home = await resident.get('/home');
  const firstOf = async (path) => (await resident.get(path)).items[0];

  expect(home.challenges[0].id).toBe((await firstOf('/challenges')).id);
  expect(home.requests[0].id).toBe((await firstOf('/service-requests?scope=active')).id);
  expect(await resident.get('/impact')).toMatchObject(home.impact);
  expect(home.pointsBalance).toBe((await resident.get('/wallet')).pointsBalance);
});
