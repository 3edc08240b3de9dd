import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { distanceKm, movePin, snapPin } from '#core/geo.js';
import { changeSettings } from '../city/settings.js';
import { compileInsert } from '../db/rows.js';
import { TEST_PIN } from '../testing/people.js';
import { TOMORROW, book, pickupScene } from '../testing/pickups.js';

const queuePath = ({ lat, lng }) => `/pickups/queue?lat=${lat}&lng=${lng}`;

async function bookAt(resident, pin) {
  const address = await resident.post('/addresses', { label: 'Other', line: '2 Test Street', ...pin });
  return book(resident, { addressId: address.id });
}

test.each([
  ['London', TEST_PIN],
  ['the 180th meridian', { lat: -16.8, lng: 179.99 }],
])('the queue at %s pages through all within 10 km, nearest first', async (place, centre) => {
  const { resident, collector } = await pickupScene(await testCity());
  const offsets = [
    [9, 0],
    [0, 0],
    [0, 0.05],
    [0, 0],
    [0, 3],
    [-0.55, 0.55],
    [0, -0.7],
    [-6, 6],
    [8, 8],
    [0, 11],
  ];
  const booked = [];
  for (const [northKm, eastKm] of offsets)
    booked.push(await bookAt(resident, movePin(centre, { northKm, eastKm })));

  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await collector.get(`${queuePath(centre)}&limit=2${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  const away = ({ address }) => distanceKm(centre, snapPin(address));
  const expected = booked.slice(0, -2).sort((a, b) => away(a) - away(b));
  expect(items.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  items.forEach((item, place) => expect(item.distanceKm).toBeCloseTo(away(expected[place]), 1));
  expect(items[0].estimate.feeMinor).toBe(115);
});

test.each([
  ['few', 0],
  ['many', 1100],
])("today's queue is the same with %s requests for today beyond its reach", async (_, count) => {
  const { city, resident, collector } = await pickupScene(await testCity());
  const booked = [];
  for (const northKm of [9, 0, 3, 11])
    booked.push(await bookAt(resident, movePin(TEST_PIN, { northKm, eastKm: 0 })));
  await book(resident, TOMORROW);
  const far = await city.ctx.db
    .selectFrom('pickups')
    .selectAll()
    .where('id', '=', booked[3].id)
    .executeTakeFirst();
  const copies = Array.from({ length: count }, (_, number) => ({ ...far, id: `far${number}`, wantedAt: 1 }));
  await city.inTransaction((ctx) => compileInsert('pickups')(ctx, copies));

  const path = `${queuePath(TEST_PIN)}&when=today&limit=2`;
  const first = await collector.get(path);
  const second = await collector.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    [1, 2, 0].map((place) => booked[place].id),
  );
  expect(second.nextCursor).toBeNull();
});

test('a pin is covered only by an approved collector within 10 km', async () => {
  const city = await testCity();
  const resident = await city.resident();
  const isCovered = async (northKm) => {
    const { lat, lng } = movePin(TEST_PIN, { northKm, eastKm: 0 });
    return (await resident.get(`/pickups/coverage?lat=${lat}&lng=${lng}`)).isCovered;
  };
  const applicant = await city.collector({ isApproved: false });
  await city.provider();
  expect(await isCovered(0)).toBe(false);
  expect(outcomeOf(await applicant.attempt.get(queuePath(TEST_PIN)))).toBe('403 account_pending');
  await city.collector();
  expect([await isCovered(9), await isCovered(11)]).toEqual([true, false]);
});

test('check 3: twenty collectors accepting at once give one winner', async () => {
  const city = await testCity();
  const resident = await city.resident();
  const collectors = await Promise.all(Array.from({ length: 20 }, () => city.collector()));
  const { id } = await book(resident);

  const answers = await Promise.all(collectors.map(({ attempt }) => attempt.post(`/pickups/${id}/accept`)));
  const [winner, ...losers] = answers.sort((a, b) => a.status - b.status);
  expect((await resident.get(`/pickups/${id}`)).collectorId).toBe(winner.body.collectorId);
  for (const loser of losers) {
    expect(loser).toMatchObject({
      status: 409,
      body: { code: 'already_taken', message: expect.stringContaining('already taken') },
    });
  }
  expect(await noticeTypes(resident)).toEqual(['pickup_accepted']);
});

test('the limit on active jobs holds when accepts race, and giving one back makes room', async () => {
  const { city, resident, collector, show } = await pickupScene(await testCity());
  await changeSettings(city.ctx, { maxActiveJobs: 2 });
  const pickups = await Promise.all([1, 2, 3].map(() => book(resident)));
  const accept = async ({ id }) => outcomeOf(await collector.attempt.post(`/pickups/${id}/accept`));
  const outcomes = await Promise.all(pickups.map(accept));
  expect(outcomes.toSorted()).toEqual(['200', '200', '422 too_many_jobs']);

  const held = pickups[outcomes.indexOf('200')];
  expect((await show(held)).wasReturned).toBe(false);
  await collector.post(`/pickups/${held.id}/give-back`);
  expect(await show(held)).toMatchObject({ status: 'requested', collector: null, wasReturned: true });
  expect(await noticeTypes(resident)).toContain('pickup_returned');
  expect(await accept(pickups[outcomes.indexOf('422 too_many_jobs')])).toBe('200');
  expect((await collector.get(queuePath(TEST_PIN))).items).toMatchObject([{ id: held.id }]);
});
