import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { HOUR } from '#core/durations.js';
import { TEST_PIN } from '../testing/people.js';
import { TOMORROW, collectionOf, pickupScene, weighed } from '../testing/pickups.js';

test('an unaccepted Now pickup is offered a slot at 30 minutes and cancelled at 4 hours', async () => {
  const { city, resident, at, show } = await pickupScene(await testCity());
  const [left, moved] = [await at('requested'), await at('requested')];
  await city.advance(29);
  expect((await show(left)).slotOffer).toBeNull();
  await city.advance(1);
  const { status, slotOffer } = await show(moved);
  expect([status, slotOffer.start]).toEqual(['requested', TOMORROW.slotStart]);
  await resident.post(`/pickups/${moved.id}/reschedule`, { slotStart: slotOffer.start });

  await city.advance(209);
  expect((await show(left)).status).toBe('requested');
  await city.advance(1);
  expect(await show(left)).toMatchObject({ status: 'cancelled', cancelReason: 'no_collector' });
  expect(await show(moved)).toMatchObject({ status: 'requested', slotOffer: null });
  expect(await noticeTypes(resident)).toEqual(['pickup_expired', 'pickup_slot_offer', 'pickup_slot_offer']);
});

test('an unaccepted scheduled pickup alerts 2 hours before and is cancelled at the end of its slot', async () => {
  const { city, resident, operator, at, show } = await pickupScene(await testCity());
  const pickup = await at('requested', TOMORROW);
  await city.advance(20 * 60 - 1);
  expect(await noticeTypes(resident)).toEqual([]);
  await city.advance(1);
  expect(await noticeTypes(resident)).toEqual(['pickup_unclaimed']);
  expect(await noticeTypes(operator)).toContain('pickup_unclaimed');
  await city.advance(4 * 60 - 1);
  expect(await show(pickup)).toMatchObject({ status: 'requested', isOverdue: true });
  await city.advance(1);
  expect(await show(pickup)).toMatchObject({ status: 'cancelled', cancelReason: 'no_collector' });
});

test('after an outage, a pickup that has expired is offered nothing first', async () => {
  const { city, resident, at } = await pickupScene(await testCity());
  for (const status of ['requested', 'accepted']) for (const when of [{}, TOMORROW]) await at(status, when);
  await city.advance(48 * 60);
  expect((await noticeTypes(resident)).filter((type) => type !== 'pickup_accepted')).toEqual(
    Array(4).fill('pickup_expired'),
  );
});

test('a request cannot outrun a deadline that the sweep has not reached', async () => {
  const { city, collector, at } = await pickupScene(await testCity());
  const { id } = await at('requested');
  city.ctx.clock.lead += 4 * HOUR;
  expect(outcomeOf(await collector.attempt.post(`/pickups/${id}/accept`))).toBe('409 pickup_cancelled');
});

test('a collector sets off no earlier than 2 hours before the slot', async () => {
  const { city, collector, at } = await pickupScene(await testCity());
  const { id } = await at('accepted', TOMORROW);
  const setOff = async () => outcomeOf(await collector.attempt.post(`/pickups/${id}/en-route`, TEST_PIN));
  await city.advance(20 * 60 - 1);
  expect(await setOff()).toBe('422 too_early');
  await city.advance(1);
  expect(await setOff()).toBe('200');
});

test.each([
  ['Now', {}, 60],
  ['scheduled', TOMORROW, 23 * 60],
])('a %s job that is not started returns to the queue', async (mode, fields, minutes) => {
  const { city, resident, collector, at, show } = await pickupScene(await testCity());
  const pickup = await at('accepted', fields);
  await city.advance(minutes - 1);
  expect((await show(pickup)).status).toBe('accepted');
  await city.advance(1);
  expect(await show(pickup)).toMatchObject({ status: 'requested', collectorId: null });
  expect(await noticeTypes(resident)).toContain('pickup_returned');
  expect(await noticeTypes(collector)).toContain('pickup_job_lapsed');
});

test("the first collector's queued steps still complete a job that nobody else took", async () => {
  const { city, collector, at, show, balances } = await pickupScene(await testCity());
  const [withSteps, without] = [await at('accepted'), await at('accepted')];
  const [setOffAt, arrivedAt, collectedAt] = [5, 20, 25].map(city.inMinutes);
  await city.advance(90);

  await collector.post(`/pickups/${withSteps.id}/en-route`, { ...TEST_PIN, at: setOffAt });
  await collector.post(`/pickups/${withSteps.id}/arrive`, { at: arrivedAt });
  await collector.post('/collections', { ...collectionOf(withSteps), collectedAt });
  await collector.post('/collections', collectionOf(without));
  expect(await show(withSteps)).toMatchObject({ enRouteAt: setOffAt, arrivedAt, receipt: { collectedAt } });
  expect(await balances()).toEqual([50, 226]);
});

test('a collector with no room cannot take a lapsed job back, but can still complete it', async () => {
  const { city, collector, operator, at } = await pickupScene(await testCity());
  await operator.patch('/admin/settings', { maxActiveJobs: 1 });
  const lapsed = await at('accepted');
  await city.advance(90);
  await at('accepted');

  const retaken = await collector.attempt.post(`/pickups/${lapsed.id}/en-route`, TEST_PIN);
  expect(outcomeOf(retaken)).toBe('422 too_many_jobs');
  expect((await collector.post('/collections', collectionOf(lapsed))).status).toBe('completed');
});

test('24 hours under way opens a case, which the operator or the collector ends', async () => {
  const { city, collector, at, show, cases, settle, balances } = await pickupScene(await testCity());
  const [first, second, third] = [await at('en_route'), await at('arrived'), await at('arrived')];
  await city.advance(24 * 60 - 1);
  expect(await cases()).toEqual([]);
  await city.advance(1);
  expect(await cases()).toHaveLength(3);

  await collector.post('/collections', collectionOf(third));
  await settle('pickup_stuck', 'cancel');
  await settle('pickup_stuck', 'complete', { items: weighed({ plastic_pet: 4 }) });
  expect([(await show(first)).status, (await show(second)).status].sort()).toEqual([
    'cancelled',
    'completed',
  ]);
  expect([await cases(), await balances()]).toEqual([[], [65, 233]]);
});
