import { expect, test } from 'vitest';
import { movePin } from '#core/distances.js';
import { isFrozen } from '../cases/cases.js';
import { testCity } from '../testing/city.js';
import { TEST_PIN } from '../testing/people.js';
import { collect, pickupScene } from '../testing/pickups.js';

const DAY_MINUTES = 24 * 60;

test('a fifth completion by one pair in 24 hours is credited, and holds the collector', async () => {
  const { city, resident, collector, operator, cases, balances } = await pickupScene(await testCity());
  const tenGrams = () => collect(resident, collector, { glass: 0.01 });
  await tenGrams();
  await city.advance(DAY_MINUTES);
  for (let count = 0; count < 4; count++) await tenGrams();
  await collect(await city.resident(), collector, { glass: 0.01 });
  expect(await cases()).toEqual([]);

  await tenGrams();
  const [held] = await cases();
  expect(held).toMatchObject({ kind: 'repeated_pair', userId: collector.id });
  expect((await operator.get(`/admin/cases/${held.id}`)).details.pickups).toHaveLength(6);
  expect([await balances(), await isFrozen(city.ctx, collector.id)]).toEqual([[0, 700], true]);
});

test("too many completions in a collector's day hold them, whoever the residents are", async () => {
  const { city, collector, operator, cases } = await pickupScene(await testCity());
  expect((await operator.get('/admin/settings')).maxCollectorCompletions).toBe(60);
  await operator.patch('/admin/settings', { maxCollectorCompletions: 2 });
  const residents = [await city.resident(), await city.resident(), await city.resident()];
  await Promise.all(residents.map((resident) => collect(resident, collector)));
  expect(await cases()).toMatchObject([{ kind: 'busy_collector', userId: collector.id }]);
});

test('exactly 100 kg a day passes 500 kg in 30 days, which holds the resident', async () => {
  const { city, resident, collector, cases } = await pickupScene(await testCity());
  for (const days of [26, 1, 1, 1, 1, 1]) {
    await collect(resident, collector, { glass: 100 });
    await city.advance(days * DAY_MINUTES);
  }
  expect(await cases()).toEqual([]);
  await collect(resident, collector, { glass: 0.01 });
  expect(await cases()).toMatchObject([{ kind: 'heavy_month', userId: resident.id }]);
  expect(await isFrozen(city.ctx, resident.id)).toBe(true);
});

test('fifteen dropped jobs in 24 hours pause accepting for a day, and the operator sees who held what', async () => {
  const { city, collector, operator, at, step, cases } = await pickupScene(await testCity());
  const lapsed = await at('accepted');
  await city.advance(60);
  await step(await at('arrived'), 'reject', { reason: 'nobody_home' });
  const [rejected, afar] = [await at('en_route'), movePin(TEST_PIN, { northKm: 5, eastKm: 0 })];
  await step(rejected, 'arrive', afar);
  await step(rejected, 'reject', { reason: 'nobody_home', ...afar });
  for (let count = 0; count < 12; count++) await step(await at('accepted'), 'give-back');
  expect(await cases()).toEqual([]);

  await step(await at('accepted'), 'give-back');
  expect(await step(lapsed, 'accept')).toBe('422 accepting_paused');
  const [paused] = await cases();
  expect((await operator.get(`/admin/cases/${paused.id}`)).details.jobs).toHaveLength(15);

  const rival = await city.collector();
  await rival.post(`/pickups/${lapsed.id}/accept`);
  const holders = async ({ id }) => (await operator.get(`/pickups/${id}`)).holders;
  expect([await holders(lapsed), await holders(rejected)]).toMatchObject([
    [
      { collectorId: collector.id, outcome: 'lapsed' },
      { collectorId: rival.id, outcome: 'accepted' },
    ],
    [{ collectorId: collector.id, outcome: 'rejected_far', doorKm: 5 }],
  ]);

  await city.advance(DAY_MINUTES);
  expect(await step(await at('requested'), 'accept')).toBe('200');
});

test('a lapse that offline steps take back is no drop, and a lifted pause starts a new count', async () => {
  const { city, operator, at, step, cases, settle } = await pickupScene(await testCity());
  await operator.patch('/admin/settings', { maxDroppedJobs: 2 });
  const offline = await at('accepted');
  await city.advance(60);
  await step(offline, 'en-route');
  const dropOne = async () => step(await at('accepted'), 'give-back');
  await dropOne();
  expect(await cases()).toEqual([]);

  await dropOne();
  await settle('collector_paused', 'lift');
  await city.advance(1);
  expect([await dropOne(), await cases()]).toEqual(['200', []]);
});
