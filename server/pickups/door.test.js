import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { movePin } from '#core/geo.js';
import { TEST_PIN } from '../testing/people.js';
import { collectionOf, otherCode, pickupScene } from '../testing/pickups.js';

test('check 2: a wrong code is refused, and the right one pays both sides', async () => {
  const { resident, collector, at, show, balances } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  const wrong = { ...collectionOf(pickup), code: otherCode(pickup.handoverCode) };
  expect(outcomeOf(await collector.attempt.post('/collections', wrong))).toBe('422 wrong_code');
  expect(await balances()).toEqual([0, 0]);

  const { status, receipt } = await collector.post('/collections', collectionOf(pickup));
  expect(status).toBe('completed');
  expect(receipt).toMatchObject({
    points: 25,
    co2Kg: 2.875,
    feeMinor: 113,
    items: [{ estKg: 3, verifiedKg: 2.5, pointsPerKg: 10 }],
  });
  expect((await show(pickup)).receipt).toEqual({ ...receipt, feeMinor: undefined });
  expect(await balances()).toEqual([25, 113]);
  expect((await resident.get('/wallet/transactions')).items).toMatchObject([
    { type: 'points_earned', points: 25, refId: pickup.id },
  ]);
});

test('lines merge, a material can be added or left out, and 8.2 kg at 15 earns 123', async () => {
  const { collector, at } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  const send = (items) => collector.attempt.post('/collections', { ...collectionOf(pickup), items });
  const leftOut = { materialCode: 'plastic_pet', verifiedKg: 0, leftOutReason: 'contaminated' };
  expect(outcomeOf(await send([leftOut]))).toBe('422 nothing_weighed');

  const half = { materialCode: 'paper', verifiedKg: 0.5 };
  const { body } = await send([leftOut, half, half, { materialCode: 'ewaste', verifiedKg: 8.2 }]);
  expect(body.receipt.items).toMatchObject([
    { materialCode: 'plastic_pet', points: 0, zeroReason: 'contaminated' },
    { materialCode: 'paper', estKg: null, verifiedKg: 1, points: 4 },
    { materialCode: 'ewaste', points: 123 },
  ]);
});

test('a completion pays once, however it is sent again', async () => {
  const { collector, at, balances } = await pickupScene(await testCity());
  const collection = collectionOf(await at('arrived'));
  const send = async (key) =>
    outcomeOf(await collector.attempt.post('/collections', collection, { 'idempotency-key': key }));
  expect(await Promise.all(['a', 'a', 'b', 'c', ''].map(send))).toEqual(Array(5).fill('200'));
  expect(await send('d')).toBe('200');
  expect(await balances()).toEqual([25, 113]);
});

test('a failure inside a completion leaves nothing behind', async () => {
  const { city, collector, at, show, balances } = await pickupScene(
    await testCity({ expectsProblems: true }),
  );
  const pickup = await at('arrived');
  (city.ctx.features.hooks.collected ??= []).push(() => Promise.reject(new Error('broken')));
  expect((await collector.attempt.post('/collections', collectionOf(pickup))).status).toBe(500);
  expect([(await show(pickup)).status, await balances()]).toEqual(['arrived', [0, 0]]);
});

test('steps come in order, and only from the assigned collector', async () => {
  const { city, collector, at } = await pickupScene(await testCity());
  const pickup = await at('accepted');
  const rival = await city.collector();
  expect(outcomeOf(await collector.attempt.post(`/pickups/${pickup.id}/arrive`))).toBe('409 pickup_accepted');
  expect(outcomeOf(await collector.attempt.post(`/pickups/${pickup.id}/en-route`))).toBe('400 invalid_input');
  expect(outcomeOf(await collector.attempt.post('/collections', collectionOf(pickup)))).toBe(
    '409 pickup_accepted',
  );
  expect(outcomeOf(await rival.attempt.post(`/pickups/${pickup.id}/en-route`, TEST_PIN))).toBe(
    '404 not_found',
  );
  expect(outcomeOf(await rival.attempt.post('/collections', collectionOf(pickup)))).toBe('404 not_found');
});

test('five different wrong codes lock it until the resident issues a new one', async () => {
  const { resident, collector, at, show } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  const check = (code) => collector.attempt.post(`/pickups/${pickup.id}/check-code`, { code });
  const renew = () => resident.attempt.post(`/pickups/${pickup.id}/new-code`);

  await Promise.all(Array.from({ length: 6 }, () => check(otherCode(pickup.handoverCode))));
  expect((await show(pickup)).codeTriesLeft).toBe(4);
  expect(outcomeOf(await renew())).toBe('409 code_not_locked');

  const guesses = await Promise.all(
    [2, 3, 4, 5, 6, 7].map(async (nth) => outcomeOf(await check(otherCode(pickup.handoverCode, nth)))),
  );
  expect(guesses.filter((outcome) => outcome === '422 wrong_code')).toHaveLength(4);
  expect(outcomeOf(await collector.attempt.post('/collections', collectionOf(pickup)))).toBe(
    '422 code_locked',
  );
  expect(await noticeTypes(resident)).toContain('pickup_code_locked');

  const { handoverCode } = (await renew()).body;
  const arabic = handoverCode.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect(outcomeOf(await check(`${arabic.slice(0, 3)} ${arabic.slice(3)}`))).toBe('200');
});

test.each([
  ['nobody_home', 'nobody_home', null],
  ['Wrong material', 'wrong_material', null],
  ['A dog at the gate', 'other', 'A dog at the gate'],
])('rejecting with "%s" ends the pickup and pays nothing', async (reason, cancelReason, reasonNote) => {
  const { collector, at, show, balances } = await pickupScene(await testCity());
  const pickup = await at('arrived');
  await collector.post(`/pickups/${pickup.id}/reject`, { reason });
  expect(await show(pickup)).toMatchObject({ status: 'rejected', cancelReason, reasonNote });
  expect(await balances()).toEqual([0, 0]);
});

test('a position is shared only en route, with its age and distance', async () => {
  const { city, resident, collector, at } = await pickupScene(await testCity());
  const { id } = await at('accepted');
  const path = `/pickups/${id}/position`;
  expect(outcomeOf(await collector.attempt.put(path, TEST_PIN))).toBe('409 not_en_route');

  await collector.post(`/pickups/${id}/en-route`, movePin(TEST_PIN, { northKm: 2, eastKm: 0 }));
  await city.advance(2);
  expect(await resident.get(path)).toMatchObject({ distanceKm: 2, ageSeconds: 120, stale: true });
  await collector.put(path, TEST_PIN);
  expect(await resident.get(path)).toMatchObject({ ...TEST_PIN, distanceKm: 0, ageSeconds: 0, stale: false });

  await collector.post(`/pickups/${id}/arrive`);
  expect(outcomeOf(await resident.attempt.get(path))).toBe('409 not_en_route');
});

test('a collection is dated by the phone, between acceptance and sync', async () => {
  const { city, collector, at } = await pickupScene(await testCity());
  const pickups = [await at('arrived'), await at('arrived'), await at('arrived')];
  await city.advance(60);
  const announced = [];
  (city.ctx.features.hooks.collected ??= []).push((ctx, { collectedAt }) =>
    announced.push(ctx.iso(collectedAt)),
  );
  for (const [place, minutes] of [-20, -500, 500].entries()) {
    await collector.post('/collections', {
      ...collectionOf(pickups[place]),
      collectedAt: city.inMinutes(minutes),
    });
  }
  expect(announced).toEqual([-20, -60, 0].map(city.inMinutes));
});
