import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { TOMORROW, collectionOf, otherCode, pickupScene, weighed } from '../testing/pickups.js';

const OUTSIDE = { leftOutside: true };

test('an arrival can be undone and the job given back, until the right code is entered', async () => {
  const { at, step, show } = await pickupScene(await testCity());
  const [undone, returned, begun] = [await at('arrived'), await at('arrived'), await at('arrived')];
  await step(returned, 'check-code', { code: otherCode(returned.handoverCode) });
  await step(begun, 'check-code', { code: begun.handoverCode });

  await step(undone, 'undo-arrival');
  await step(returned, 'give-back');
  expect([await show(undone), await show(returned)]).toMatchObject([
    { status: 'en_route', arrivedAt: null },
    { status: 'requested', arrivedAt: null, wasReturned: true },
  ]);
  for (const path of ['undo-arrival', 'give-back']) expect(await step(begun, path)).toBe('409 code_entered');
});

test('"nobody home" is refused before the slot, also when it is sent late', async () => {
  const { city, at, step, goTo } = await pickupScene(await testCity());
  const pickup = await at('accepted', TOMORROW);
  await goTo('2027-03-02T06:05:00-05:00');
  for (const path of ['en-route', 'arrive']) await step(pickup, path);
  const early = city.inMinutes(0);
  const reject = (more) => step(pickup, 'reject', { reason: 'Nobody home', ...more });

  expect(await reject()).toBe('422 slot_not_started');
  await goTo(TOMORROW.slotStart);
  expect([await reject({ at: early }), await reject()]).toEqual(['422 slot_not_started', '200']);
});

test.each([
  ['uphold', undefined, 'rejected', 'upheld', [0, 0]],
  ['complete', { items: weighed({ plastic_pet: 2.5 }) }, 'completed', 'overturned', [25, 113]],
])('the operator can %s a contested rejection', async (action, input, status, contestStatus, paid) => {
  const { resident, at, step, show, settle, balances } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  await step(pickup, 'reject', { reason: 'contaminated' });
  await resident.post(`/pickups/${pickup.id}/contest`, { reason: 'It was clean' });
  await settle('pickup_rejection_contested', action, input);
  expect([await show(pickup), await balances()]).toMatchObject([{ status, contestStatus }, paid]);
});

test("the photo of a load, or of an empty doorstep, is the resident's to see and nobody else's", async () => {
  const { city, resident, collector, at, step, show } = await pickupScene(await testCity());
  const [found, missing] = [await at('arrived', OUTSIDE), await at('arrived', OUTSIDE)];
  await collector.post('/collections', {
    ...collectionOf(found),
    photoId: (await uploadPhoto(collector)).id,
  });
  await step(missing, 'reject', { reason: 'nobody_home', photoId: (await uploadPhoto(collector)).id });

  const stranger = await city.resident();
  for (const { loadPhotoUrl } of [await show(found), await show(missing)]) {
    const statuses = [resident, stranger].map(
      async (person) => (await person.attempt.get(loadPhotoUrl)).status,
    );
    expect(await Promise.all(statuses)).toEqual([200, 404]);
  }
});

test.each([
  ['credit', 'completed', [25, 113]],
  ['cancel', 'cancelled', [0, 0]],
])('a bag without a usable code waits for the operator to %s it', async (action, status, paid) => {
  const { city, collector, at, step, show, cases, settle, balances } = await pickupScene(await testCity());
  const weighing = { items: weighed({ plastic_pet: 2.5 }), photoId: (await uploadPhoto(collector)).id };
  const [pickup, attended] = [await at('arrived', OUTSIDE), await at('arrived')];
  expect(await step(attended, 'without-code', weighing)).toBe('422 code_needed');
  await step(attended, 'give-back');

  for (let sent = 0; sent < 2; sent++) expect(await step(pickup, 'without-code', weighing)).toBe('200');
  expect(await step(pickup, 'give-back')).toBe('409 pickup_in_review');
  expect((await collector.get(`/pickups/round?${new URLSearchParams(TEST_PIN)}`)).items).toEqual([]);
  await city.advance(25 * 60);
  expect([await show(pickup), await cases(), await balances()]).toMatchObject([
    { isInReview: true, isOverdue: false },
    [{ kind: 'pickup_no_code' }],
    [0, 0],
  ]);
  await settle('pickup_no_code', action);
  expect([await show(pickup), await balances()]).toMatchObject([{ status, isInReview: false }, paid]);
});

test('a bag taken offline from a cancelled pickup also reaches the operator', async () => {
  const { resident, collector, at, step, show, settle } = await pickupScene(await testCity());
  const pickup = await at('accepted', OUTSIDE);
  await resident.post(`/pickups/${pickup.id}/cancel`);
  const photo = await uploadPhoto(collector);
  const weighing = { items: weighed({ paper: 2 }), photoId: photo.id };
  expect(await step(pickup, 'without-code', weighing)).toBe('409 pickup_cancelled');
  await settle('pickup_late_completion', 'credit');
  expect(await show(pickup)).toMatchObject({ receipt: { points: 8 }, loadPhotoUrl: photo.url });
});

test('a collector who is paid for a pickup that another completed gets a receipt of their own', async () => {
  const { city, collector, at, settle } = await pickupScene(await testCity());
  const pickup = await at('accepted');
  await city.advance(60);
  const rival = await city.collector();
  for (const path of ['accept', 'en-route', 'arrive'])
    await rival.post(`/pickups/${pickup.id}/${path}`, TEST_PIN);
  await rival.post('/collections', collectionOf(pickup, { plastic_pet: 1 }));
  await collector.attempt.post('/collections', collectionOf(pickup));
  const read = () => collector.attempt.get(`/pickups/${pickup.id}`);

  expect(outcomeOf(await read())).toBe('404 not_found');
  await settle('pickup_late_completion', 'credit');
  expect((await read()).body).toMatchObject({
    isFeeOnly: true,
    collector: null,
    receipt: { kg: 2.5, feeMinor: 113 },
  });
});
