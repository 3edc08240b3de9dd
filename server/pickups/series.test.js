import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { TEST_PIN } from '../testing/people.js';
import { PET_3_KG, collectionOf, pickupScene } from '../testing/pickups.js';

// Wednesdays at 10:00 in New York, whose clocks go back on 7 November.
const WEEKLY = { mode: 'scheduled', slotStart: '2027-10-27T10:00:00-04:00', repeatWeeks: 1 };

async function seriesScene(fields) {
  const scene = await pickupScene(await testCity({ now: '2027-10-25T14:00:00Z' }));
  const { resident, collector, step, goTo } = scene;
  const first = await scene.at('requested', { ...WEEKLY, ...fields });
  const upcoming = async () => (await resident.get('/pickups?scope=active')).items;
  return {
    ...scene,
    first,
    upcoming,
    days: async () => (await upcoming()).map(({ slotStart }) => slotStart.slice(5, 10)),
    series: async () => (await resident.get('/pickups/series')).items,
    turn: async (name) => outcomeOf(await resident.attempt.post(`/pickups/series/${first.seriesId}/${name}`)),
    // Completes the next pickup, or rejects it for a reason.
    async visit(reason) {
      const [pickup] = await upcoming();
      await goTo(pickup.slotStart);
      for (const path of ['accept', 'en-route', 'arrive']) await step(pickup, path);
      await (reason
        ? step(pickup, 'reject', { reason })
        : collector.post('/collections', collectionOf(pickup)));
      return pickup;
    },
  };
}

test('a weekly pickup fills the 14 days, at the same hour across a clock change', async () => {
  const { upcoming, series, goTo } = await seriesScene({ note: 'Ring twice', leftOutside: true });
  expect(await series()).toMatchObject([
    { status: 'active', weekday: 'wednesday', hour: 10, repeatWeeks: 1 },
  ]);
  await goTo('2027-10-26T23:59:00-04:00');
  expect(await upcoming()).toHaveLength(2);
  await goTo('2027-10-27T00:00:00-04:00');
  const alike = { status: 'requested', note: 'Ring twice', leftOutside: true, estItems: PET_3_KG };
  expect(await upcoming()).toMatchObject([
    { ...alike, slotStart: '2027-10-27T10:00:00-04:00' },
    { ...alike, slotStart: '2027-11-03T10:00:00-04:00' },
    { ...alike, slotStart: '2027-11-10T10:00:00-05:00' },
  ]);
});

test('every two weeks keeps its rhythm through a long outage, and Now cannot repeat', async () => {
  const { days, goTo, at } = await seriesScene({ repeatWeeks: 2 });
  expect(await days()).toEqual(['10-27']);
  await goTo('2027-12-01T12:00:00-05:00');
  expect(await days()).toEqual(['12-08']);
  await expect(at('requested', { repeatWeeks: 1 })).rejects.toThrow('needs a scheduled pickup');
});

test('a skipped pickup never comes back, not even after a pause', async () => {
  const { city, resident, first, days, series, turn } = await seriesScene();
  await resident.post(`/pickups/${first.id}/cancel`);
  expect([await turn('pause'), await turn('pause'), await days()]).toEqual(['200', '200', []]);
  await turn('resume');
  expect(await days()).toEqual(['11-03']);

  const stranger = await city.resident();
  expect((await stranger.attempt.post(`/pickups/series/${first.seriesId}/stop`)).status).toBe(404);
  await turn('stop');
  await city.advance(14 * 24 * 60);
  expect([await days(), await series(), await turn('resume')]).toEqual([[], [], '409 series_stopped']);
});

test('nobody home twice in a row pauses it, and resuming starts the count again', async () => {
  const { resident, visit, days, series, turn } = await seriesScene();
  for (const reason of ['nobody_home', undefined, 'nobody_home']) await visit(reason);
  expect(await series()).toMatchObject([{ status: 'active' }]);
  await visit('nobody_home');
  expect([await series(), await days()]).toMatchObject([
    [{ status: 'paused', pauseReason: 'nobody_home' }],
    [],
  ]);
  expect(await noticeTypes(resident)).toContain('pickup_series_paused');

  await turn('resume');
  await visit('nobody_home');
  expect(await series()).toMatchObject([{ status: 'active' }]);
});

test('an overturned rejection resumes the series that it paused', async () => {
  const { resident, visit, series, settle, show } = await seriesScene();
  await visit('nobody_home');
  const pickup = await visit('nobody_home');
  await resident.post(`/pickups/${pickup.id}/contest`, { reason: 'I was in' });
  await settle('pickup_rejection_contested', 'overturn');
  expect([(await show(pickup)).contestStatus, await series()]).toMatchObject([
    'overturned',
    [{ status: 'active' }],
  ]);
});

test('the last collector hears once of the next pickup, which anyone may take', async () => {
  const { city, resident, collector, visit, upcoming, goTo } = await seriesScene({ repeatWeeks: 2 });
  const told = async () =>
    (await collector.get('/notices')).items.filter(({ type }) => type === 'pickup_job_next');
  await goTo('2027-10-27T07:00:00-04:00');
  await resident.post(`/pickups/${(await upcoming())[1].id}/cancel`);
  await visit();
  expect(await told()).toEqual([]);
  await goTo('2027-11-10T07:00:00-05:00');
  await visit();

  const [next] = await upcoming();
  expect((await told()).map(({ payload }) => payload.when.slice(5, 10))).toEqual(['12-08', '11-24']);
  const rival = await city.collector();
  expect((await rival.post(`/pickups/${next.id}/accept`)).collectorId).toBe(rival.id);
});

test('an edit can reach the later pickups, made and unmade', async () => {
  const { resident, upcoming, goTo } = await seriesScene();
  const [first, second] = await upcoming();
  await resident.patch(`/pickups/${first.id}`, { note: 'Only once' });
  await resident.patch(`/pickups/${second.id}`, { note: 'From now on', andLater: true });
  await goTo('2027-10-27T07:00:00-04:00');
  expect((await upcoming()).map(({ note }) => note)).toEqual(['Only once', 'From now on', 'From now on']);
});

test('a series ends with its address, and pauses with its account', async () => {
  const { resident, operator, at, days, series } = await seriesScene();
  const other = await resident.post('/addresses', { label: 'Work', line: '2 Test Street', ...TEST_PIN });
  await resident.delete(`/addresses/${resident.address.id}`);
  expect([await series(), await days()]).toEqual([[], ['10-27', '11-03']]);

  await at('requested', { ...WEEKLY, addressId: other.id });
  for (const action of ['suspend', 'reinstate']) {
    await operator.post(`/admin/users/${resident.id}/${action}`, { note: 'A check' });
  }
  expect([await series(), await days()]).toMatchObject([[{ status: 'paused' }], []]);
});

test('a closed day has no slots, is skipped by a series, and offers a booked pickup another', async () => {
  const { resident, collector, operator, at, step, show, days, goTo } = await seriesScene();
  const once = await at('accepted', { mode: 'scheduled', slotStart: '2027-11-03T14:00:00-04:00' });
  const closed = { closedDates: ['2027-11-03', '2027-11-10'], closedWeekdays: ['thursday'] };
  await operator.patch('/admin/settings', closed);

  const slotDays = (await resident.get('/pickups/slots')).items.map(({ start }) => start.slice(5, 10));
  expect(['10-28', '11-03', '11-04', '11-05'].filter((day) => slotDays.includes(day))).toEqual(['11-05']);
  await expect(at('requested', { mode: 'scheduled', slotStart: once.slotStart })).rejects.toThrow(
    'no collections',
  );
  expect(await show(once)).toMatchObject({
    status: 'requested',
    isDayClosed: true,
    slotOffer: { start: '2027-11-05T14:00:00-04:00' },
  });
  expect(await step(once, 'accept')).toBe('409 day_closed');
  expect((await collector.get(`/pickups/queue?${new URLSearchParams(TEST_PIN)}`)).items).toHaveLength(1);

  await goTo('2027-11-03T16:00:00-04:00');
  expect([await days(), (await show(once)).cancelReason]).toEqual([['11-17'], 'day_closed']);
  const notices = (await noticeTypes(resident)).filter((type) => /skipped|day_closed/.test(type));
  expect(notices.sort()).toEqual(['pickup_day_closed', 'pickup_series_skipped', 'pickup_series_skipped']);
});

test('a pickup returns to the queue when its day opens again, or when it is moved', async () => {
  const { resident, operator, at, step, show } = await seriesScene();
  const friday = { mode: 'scheduled', slotStart: '2027-10-29T08:00:00-04:00' };
  const [left, moved] = [await at('requested', friday), await at('requested', friday)];
  await operator.patch('/admin/settings', { closedWeekdays: ['friday'] });
  await resident.post(`/pickups/${moved.id}/reschedule`, { slotStart: (await show(moved)).slotOffer.start });
  expect(await step(moved, 'accept')).toBe('200');
  await operator.patch('/admin/settings', { closedWeekdays: [] });
  expect(await show(left)).toMatchObject({
    isDayClosed: false,
    slotOffer: null,
    deadline: { action: 'alert' },
  });
  expect(await step(left, 'accept')).toBe('200');
});
