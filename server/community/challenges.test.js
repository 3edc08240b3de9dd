import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { collect, collectionOf, pickupScene, weighed } from '../testing/pickups.js';

async function challengeScene(options) {
  const scene = await pickupScene(await testCity(options));
  const { city, resident, operator } = scene;
  const termsOf = (terms) => ({
    title: 'Sample',
    metric: 'kg_total',
    goal: 5,
    endsAt: city.inMinutes(600),
    ...terms,
  });
  const add = (terms) => operator.post('/admin/challenges', termsOf(terms));
  return {
    ...scene,
    termsOf,
    add,
    joined: async (terms) => resident.post(`/challenges/${(await add(terms)).id}/join`),
    progress: async () => (await resident.get('/challenges')).items.map((challenge) => challenge.progress),
    badges: async () => (await resident.get('/challenges/badges')).items,
    correct: ({ id }, kgs) =>
      operator.post(`/admin/pickups/${id}/correct`, { items: weighed(kgs), note: 'Reweighed' }),
  };
}

test('each metric counts its own thing, and the goal gives one badge and one notice', async () => {
  const { resident, collector, joined, progress, badges } = await challengeScene();
  const total = await joined({ goal: 3.3 });
  await joined({ metric: 'pickups' });
  await joined({ metric: 'material_kg', materialCode: 'glass' });

  await collect(resident, collector, { glass: 1.1, paper: 2.2 });
  await collect(resident, collector, { paper: 1 });
  expect(await progress()).toEqual([4.3, 2, 1.1]);
  expect(await badges()).toMatchObject([{ id: total.id }]);
  expect((await noticeTypes(resident)).filter((type) => type === 'challenge_completed')).toHaveLength(1);
});

test('a pickup from before joining counts for nothing, nor does its correction', async () => {
  const { city, resident, collector, add, progress, correct } = await challengeScene();
  const { id } = await add();
  const earlier = await collect(resident, collector, { paper: 4 });
  await city.advance(1);
  await resident.post(`/challenges/${id}/join`);
  await collect(resident, collector, { paper: 2 });
  await correct(earlier, { paper: 1 });
  expect(await resident.post(`/challenges/${id}/join`)).toMatchObject({
    challengeId: id,
    userId: resident.id,
    joined: true,
    progress: 2,
  });
  expect(await progress()).toEqual([2]);
  expect((await (await city.resident()).get('/challenges')).items).toMatchObject([
    { joined: false, progress: 0 },
  ]);
});

test('collected at 23:50 and synced at 00:10, it counts for a challenge that ended at midnight', async () => {
  const { city, resident, collector, at, joined, badges, progress } = await challengeScene({
    now: '2027-03-01T23:40:00-05:00',
  });
  await joined({ goal: 2, endsAt: '2027-03-02T00:00:00-05:00' });
  const pickup = await at('arrived');
  await city.advance(30);
  const collectedAt = '2027-03-01T23:50:00-05:00';
  await collector.post('/collections', { ...collectionOf(pickup), collectedAt });
  await collect(resident, collector);
  expect(await progress()).toEqual([]);
  expect(await badges()).toMatchObject([{ progress: 2.5, completedAt: collectedAt }]);
});

test('a correction carries through to progress, and takes or gives the badge', async () => {
  const { resident, collector, joined, progress, badges, correct } = await challengeScene();
  await joined();
  await joined({ metric: 'pickups' });
  const pickup = await collect(resident, collector, { paper: 6 });
  await correct(pickup, { paper: 4 });
  expect([await progress(), await badges()]).toEqual([[4, 1], []]);
  expect(await noticeTypes(resident)).toContain('challenge_badge_withdrawn');
  await correct(pickup, { glass: 1 });
  expect(await badges()).toMatchObject([{ progress: 5 }]);
});

test('completions at the same moment are all counted', async () => {
  const { city, resident, joined, progress } = await challengeScene();
  await joined({ goal: 100 });
  const collectors = await Promise.all([1, 2, 3].map(() => city.collector()));
  await Promise.all(collectors.map((collector) => collect(resident, collector)));
  expect(await progress()).toEqual([7.5]);
});

test('only a running challenge is listed and can be joined', async () => {
  const { city, resident, add, progress } = await challengeScene();
  const { id } = await add({ startsAt: city.inMinutes(10), endsAt: city.inMinutes(20) });
  for (const minutes of [0, 20]) {
    await city.advance(minutes);
    expect(await progress()).toEqual([]);
    expect(outcomeOf(await resident.attempt.post(`/challenges/${id}/join`))).toBe(
      '409 challenge_not_running',
    );
  }
});

test('terms that make no sense are refused with the cause', async () => {
  const { city, operator, termsOf } = await challengeScene();
  for (const [terms, code] of [
    [{ endsAt: city.inMinutes(0) }, 'challenge_ends_first'],
    [{ goal: 0 }, 'challenge_goal_invalid'],
    [{ metric: 'pickups', goal: 1.5 }, 'challenge_goal_invalid'],
    [{ metric: 'material_kg' }, 'challenge_material_invalid'],
    [{ metric: 'material_kg', materialCode: 'gold' }, 'challenge_material_invalid'],
    [{ materialCode: 'glass' }, 'challenge_material_invalid'],
  ]) {
    expect(outcomeOf(await operator.attempt.post('/admin/challenges', termsOf(terms)))).toBe(`422 ${code}`);
  }
});

test('once someone has joined, only the title and a future end can change', async () => {
  const { city, resident, operator, add } = await challengeScene();
  const { id } = await add({ metric: 'material_kg', materialCode: 'glass' });
  const change = async (terms) => outcomeOf(await operator.attempt.patch(`/admin/challenges/${id}`, terms));
  expect(await change({ metric: 'pickups', goal: 3 })).toBe('200');
  await resident.post(`/challenges/${id}/join`);
  await city.advance(60);

  expect(await change({ goal: 4 })).toBe('409 challenge_under_way');
  expect(await change({ endsAt: city.inMinutes(-1) })).toBe('409 challenge_under_way');
  expect(await change({ title: 'Renamed', goal: 3, endsAt: city.inMinutes(5) })).toBe('200');
  expect((await operator.get('/admin/challenges')).items).toMatchObject([
    { title: 'Renamed', materialCode: null, goal: 3, endsAt: city.inMinutes(5) },
  ]);
});
