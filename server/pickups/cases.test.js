import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { isFrozen } from '../cases/cases.js';
import { changeSettings } from '../city/settings.js';
import { account } from '../ledger/accounts.js';
import { movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { TEST_PIN } from '../testing/people.js';
import { collect, collectionOf, otherCode, pickupScene, weighed } from '../testing/pickups.js';

const LATE = 'pickup_late_completion';

test('cancelled while offline: 409, and with the right code the operator can credit both sides once', async () => {
  const { resident, collector, at, show, cases, settle, balances } = await pickupScene(await testCity());
  const pickup = await at('accepted');
  await resident.post(`/pickups/${pickup.id}/cancel`);
  const send = async (code) =>
    (await collector.attempt.post('/collections', { ...collectionOf(pickup), code })).body;

  expect(outcomeOf(await collector.attempt.post(`/pickups/${pickup.id}/en-route`, TEST_PIN))).toBe(
    '409 pickup_cancelled',
  );
  expect(await send(otherCode(pickup.handoverCode))).toMatchObject({
    code: 'pickup_cancelled',
    weightsKept: false,
  });
  expect(await cases()).toEqual([]);
  expect(await send(pickup.handoverCode)).toMatchObject({ code: 'pickup_cancelled', weightsKept: true });
  expect(await balances()).toEqual([0, 0]);

  await settle(LATE, 'credit');
  await send(pickup.handoverCode);
  expect(await show(pickup)).toMatchObject({ status: 'completed', cancelReason: null });
  expect([await cases(), await balances()]).toEqual([[], [25, 113]]);
});

test('a dismissed claim does not come back when it is sent again', async () => {
  const { resident, collector, at, cases, settle } = await pickupScene(await testCity());
  const pickup = await at('en_route');
  await resident.post(`/pickups/${pickup.id}/cancel`);
  await collector.attempt.post('/collections', collectionOf(pickup));
  await settle(LATE, 'dismiss');
  await collector.attempt.post('/collections', collectionOf(pickup));
  expect(await cases()).toEqual([]);
});

test.each([
  ['is still on the way', false, [25, 113], 0],
  ['has completed it', true, [10, 113], 105],
])('reassigned while offline to a collector who %s', async (state, isDone, paid, rivalFee) => {
  const { city, collector, at, settle, balances } = await pickupScene(await testCity());
  const pickup = await at('accepted');
  await city.advance(60);
  const rival = await city.collector();
  for (const step of ['accept', 'en-route', 'arrive'])
    await rival.post(`/pickups/${pickup.id}/${step}`, TEST_PIN);
  const rivalCompletes = async () =>
    outcomeOf(await rival.attempt.post('/collections', collectionOf(pickup, { plastic_pet: 1 })));
  if (isDone) await rivalCompletes();

  expect(outcomeOf(await collector.attempt.post('/collections', collectionOf(pickup)))).toBe(
    '409 pickup_reassigned',
  );
  await settle(LATE, 'credit');
  expect(await rivalCompletes()).toBe(isDone ? '200' : '409 pickup_reassigned');
  expect([await balances(), (await rival.get('/wallet')).cashBalanceMinor]).toEqual([paid, rivalFee]);
});

test('weights are contested once, within 48 hours, and corrected or upheld', async () => {
  const { city, resident, collector, show, settle, balances } = await pickupScene(await testCity());
  const done = [];
  for (let count = 0; count < 3; count++)
    done.push(await collect(resident, collector, { plastic_pet: 2.5, paper: 1 }));
  const contest = async ({ id }) =>
    outcomeOf(await resident.attempt.post(`/pickups/${id}/contest`, { reason: 'It was heavier' }));

  await city.advance(48 * 60 - 1);
  expect([await contest(done[0]), await contest(done[0])]).toEqual(['200', '409 already_contested']);
  await settle('pickup_contested', 'correct', { items: weighed({ plastic_pet: 4.5 }) });
  expect(await show(done[0])).toMatchObject({ contestStatus: 'corrected', receipt: { kg: 5.5, points: 49 } });
  await contest(done[1]);
  await settle('pickup_contested', 'uphold');
  expect((await show(done[1])).contestStatus).toBe('upheld');
  await city.advance(1);
  expect(await contest(done[2])).toBe('422 contest_too_late');
  expect(await balances()).toEqual([3 * 29 + 20, 3 * 118 + 10]);
});

test('a correction never takes a balance below zero, nor pays again what was not taken back', async () => {
  const { city, resident, collector, operator, balances } = await pickupScene(await testCity());
  const { id } = await collect(resident, collector, { plastic_pet: 25 });
  await city.inTransaction(async (ctx) => {
    await postToLedger(ctx, 'spent', [movePoints(200, account.user(resident.id), account.rewardsFunding)]);
    await recordTxns(ctx, [{ userId: resident.id, type: 'points_offer', points: -200, refId: 'spent' }]);
  });
  const announced = [];
  (city.ctx.features.hooks.collected ??= []).push((ctx, { pickups, items }) =>
    announced.push([pickups, items[0].centiKg]),
  );
  const correct = (kg) =>
    operator.post(`/admin/pickups/${id}/correct`, { items: weighed({ plastic_pet: kg }), note: 'A slip' });

  expect((await correct(2.5)).receipt).toMatchObject({ points: 25, correctedAt: city.inMinutes(0) });
  expect(await balances()).toEqual([0, 113]);
  await correct(21);
  expect(await balances()).toEqual([10, 205]);
  expect(announced).toEqual([
    [0, -2250],
    [0, 1850],
  ]);
});

test('over 100 kg from one resident in 24 hours is credited, and held until the case closes', async () => {
  const { city, resident, collector, cases, settle, balances } = await pickupScene(await testCity());
  await collect(resident, collector, { glass: 60 });
  await city.advance(24 * 60);
  await collect(resident, collector, { glass: 60 });
  await collect(resident, collector, { glass: 40 });
  expect(await cases()).toEqual([]);

  await collect(resident, collector, { glass: 0.01 });
  expect(await cases()).toMatchObject([{ kind: 'heavy_resident', userId: resident.id }]);
  expect([(await balances())[0], await isFrozen(city.ctx, resident.id)]).toEqual([320, true]);
  await settle('heavy_resident', 'clear');
  expect(await isFrozen(city.ctx, resident.id)).toBe(false);
});

test("a collector's heavy day is seen even when its completions race", async () => {
  const { city, collector, cases, settle } = await pickupScene(await testCity());
  await changeSettings(city.ctx, { heavyCollectorKg: 100 });
  const residents = [await city.resident(), await city.resident()];
  await Promise.all(residents.map((resident) => collect(resident, collector, { glass: 60 })));
  expect(await cases()).toMatchObject([{ kind: 'heavy_collector', userId: collector.id }]);
  await settle('heavy_collector', 'correct', { items: weighed({ glass: 6 }) });
  expect((await collector.get('/wallet')).cashBalanceMinor).toBe(400 + 130);
});
