import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { changeSettings } from '../city/settings.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { PET_3_KG, book, collect, collectionOf, pickupScene } from '../testing/pickups.js';

const slotsOf = async (resident) => (await resident.get('/pickups/slots')).items;
const slotsAt = async (now, TIME_ZONE) =>
  slotsOf(await (await testCity({ now, env: { TIME_ZONE } })).resident());

test('check 1: a new resident books tomorrow and gets a six-digit code', async () => {
  const resident = await (await testCity()).resident();
  const slots = await slotsOf(resident);
  expect(slots).toHaveLength(14 * 6);
  expect(slots[0]).toEqual({ start: '2027-03-02T08:00:00-05:00', end: '2027-03-02T10:00:00-05:00' });
  expect(slots.at(-1).start).toBe('2027-03-15T18:00:00-04:00');

  expect(await book(resident, { mode: 'scheduled', slotStart: '2027-03-02T13:00:00Z' })).toMatchObject({
    status: 'requested',
    slotStart: slots[0].start,
    handoverCode: expect.stringMatching(/^\d{6}$/),
    estItems: PET_3_KG,
    estimate: { kg: 3, points: 30, co2Kg: 3.45 },
  });
});

test('the 08:00 slot keeps its wall-clock time when the clocks change', async () => {
  const slots = await slotsAt('2027-11-05T15:00:00Z', 'America/New_York');
  expect([slots[0], slots[6]].map(({ start }) => new Date(start).toISOString())).toEqual([
    '2027-11-06T12:00:00.000Z',
    '2027-11-07T13:00:00.000Z',
  ]);
});

test.each([
  ['2027-03-01T18:00:00-08:00', 'America/Los_Angeles', '2027-03-02T08:00:00-08:00'],
  ['2027-03-10T00:30:00+05:30', 'Asia/Kolkata', '2027-03-11T08:00:00+05:30'],
])('at %s in %s, tomorrow starts at %s', async (now, zone, first) => {
  expect((await slotsAt(now, zone))[0].start).toBe(first);
});

test('a booking that breaks a rule is refused with the cause', async () => {
  const city = await testCity();
  const [resident, neighbour] = [await city.resident(), await city.resident()];
  const items = (...kgs) => ({ estItems: kgs.map((kg) => ({ materialCode: 'paper', kg })) });
  const at = (slotStart) => ({ mode: 'scheduled', slotStart });
  for (const [fields, outcome] of [
    [at('2027-03-01T18:00:00-05:00'), '422 slot_unavailable'],
    [at('2027-03-02T09:00:00-05:00'), '422 slot_unavailable'],
    [at('2027-03-16T08:00:00-04:00'), '422 slot_unavailable'],
    [at(undefined), '400 invalid_input'],
    [items(), '400 invalid_input'],
    [items(0), '400 invalid_input'],
    [items(2.555), '400 invalid_input'],
    [items(150, 50.01), '422 too_heavy'],
    [items(150, 50), '200'],
    [{ estItems: [{ materialCode: 'gold', kg: 1 }] }, '422 unknown_material'],
    [{ addressId: neighbour.address.id }, '404 not_found'],
    [{ photoId: (await uploadPhoto(neighbour)).id }, '422 photo_unavailable'],
  ]) {
    const body = { addressId: resident.address.id, mode: 'now', estItems: PET_3_KG, ...fields };
    expect(outcomeOf(await resident.attempt.post('/pickups', body)), JSON.stringify(fields)).toBe(outcome);
  }
});

test('rates, fee and address stay as they were at booking', async () => {
  const { city, resident, collector, at, show, balances } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  await city.ctx.db.updateTable('materials').set({ pointsPerKg: 99 }).execute();
  await changeSettings(city.ctx, { collectorBaseFeeMilli: 9000 });
  await resident.delete(`/addresses/${resident.address.id}`);

  await collector.post('/collections', collectionOf(pickup));
  expect(await balances()).toEqual([25, 113]);
  expect((await show(pickup)).address).toMatchObject({ line: '1 Test Street', ...TEST_PIN });
});

test('a pickup can be cancelled until the collector arrives', async () => {
  const { resident, collector, at } = await pickupScene(await testCity());
  const outcomes = [];
  for (const status of ['requested', 'accepted', 'en_route', 'arrived']) {
    outcomes.push(outcomeOf(await resident.attempt.post(`/pickups/${(await at(status)).id}/cancel`)));
  }
  expect(outcomes).toEqual(['200', '200', '200', '409 pickup_arrived']);
  expect((await noticeTypes(collector)).filter((type) => type === 'pickup_job_cancelled')).toHaveLength(2);
});

test('rescheduling returns an accepted pickup to the queue, and stops once the collector has set off', async () => {
  const { resident, collector, at } = await pickupScene(await testCity());
  const slotStart = (await slotsOf(resident))[7].start;
  const { id } = await at('accepted');
  expect(await resident.post(`/pickups/${id}/reschedule`, { slotStart })).toMatchObject({
    status: 'requested',
    mode: 'scheduled',
    slotStart,
    collector: null,
  });
  expect(await noticeTypes(collector)).toContain('pickup_job_rescheduled');
  const underWay = await at('en_route');
  expect(outcomeOf(await resident.attempt.post(`/pickups/${underWay.id}/reschedule`, { slotStart }))).toBe(
    '409 pickup_en_route',
  );
});

test('lists split into active and past, and Home gets the next and the last', async () => {
  const { resident, collector, at } = await pickupScene(await testCity());
  const done = await collect(resident, collector);
  const soon = await at('accepted');
  const later = await at('requested', { mode: 'scheduled', slotStart: (await slotsOf(resident))[0].start });
  const ids = async (person, query) => (await person.get(`/pickups?${query}`)).items.map(({ id }) => id);

  expect(await ids(resident, 'scope=active')).toEqual([soon.id, later.id]);
  expect(await ids(collector, 'scope=active')).toEqual([soon.id]);
  expect(await ids(collector, 'scope=past')).toEqual([done.id]);
  const { nextCursor } = await resident.get('/pickups?limit=1');
  expect(await ids(resident, `cursor=${nextCursor}`)).toEqual([soon.id, done.id]);
  expect(await resident.get('/home')).toMatchObject({
    nextPickup: { id: soon.id },
    lastPickup: { id: later.id },
  });
});

test('the collector is rated once, after completion', async () => {
  const { resident, collector, at } = await pickupScene(await testCity());
  const rate = ({ id }, stars) => resident.attempt.post(`/pickups/${id}/rate`, { stars });
  expect(outcomeOf(await rate(await at('arrived'), 5))).toBe('409 pickup_arrived');
  const done = await collect(resident, collector);
  expect((await rate(done, 4)).body).toMatchObject({ stars: 4, collector: { ratingAvg: 4, reviewCount: 1 } });
  expect(outcomeOf(await rate(done, 1))).toBe('409 already_rated');
});

test('the demo resident has months of history and one pickup to come, and the queue is not bare', async () => {
  const city = await testCity({ isSeeded: true });
  const resident = await city.signIn('resident@example.com');
  const past = (await resident.get('/pickups?scope=past&limit=100')).items;
  expect(past.reduce((points, { receipt }) => points + receipt.points, 0)).toBeGreaterThan(2500);
  expect((await resident.get('/pickups?scope=active')).items).toMatchObject([{ mode: 'scheduled' }]);
  const kinds = (await (await city.operator()).get('/admin/cases')).items.map(({ kind }) => kind);
  expect(kinds.filter((kind) => kind.startsWith('heavy'))).toEqual([]);

  await city.advance(24 * 60);
  const { lat, lng } = city.ctx.centre;
  const collector = await city.signIn('collector@example.com');
  expect((await collector.get(`/pickups/queue?lat=${lat}&lng=${lng}`)).items.length).toBeGreaterThan(3);
});
