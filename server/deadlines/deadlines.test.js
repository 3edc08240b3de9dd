import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '#core/durations.js';
import { failureReviews } from '../health/stuck-deadlines.js';
import { testCity } from '../testing/city.js';
import { runAllDue, startSweeping } from './deadlines.js';

// A city with `count` overdue rows whose deadline is `fire`, and a sweep at any time from now.
async function cityWithDue(count, fire) {
  const city = await testCity({ expectsProblems: true });
  const rows = Array.from({ length: count }, (_, index) => ({
    id: `row${index}`,
    used: 0,
    dueAt: index + 1,
  }));
  await city.ctx.db.insertInto('allowances').values(rows).execute();
  const features = { ...city.ctx.features, deadlines: [{ table: 'allowances', fire }, failureReviews] };
  const after = (ms) => ({ ...city.ctx, features, clock: { now: () => city.ctx.clock.now() + ms } });
  return { ...city, after };
}

test('more than a batch of deadlines that keep failing holds up no other, and they stay due', async () => {
  const fired = [];
  const { ctx, after } = await cityWithDue(211, (ctx, { id }) => {
    if (id !== 'row210') throw new Error('Broken row');
    fired.push(id);
  });
  await runAllDue(after(0));
  expect(fired).toEqual(['row210']);
  expect(await ctx.db.selectFrom('allowances').select('id').where('dueAt', '>', 0).execute()).toHaveLength(
    210,
  );
});

test('a deadline that keeps failing is tried ever less often, and has a case until it goes through', async () => {
  let [tries, isBroken] = [0, true];
  const city = await cityWithDue(1, () => {
    tries++;
    if (isBroken) throw new Error('Broken row of ada@example.org');
  });
  const operator = await city.operator();
  const cases = async () => (await operator.get('/admin/cases')).items;

  for (let second = 0; second <= 60; second++) await runAllDue(city.after(second * SECOND));
  expect(tries).toBe(5);
  const [{ id }] = await cases();
  expect(await operator.get(`/admin/cases/${id}`)).toMatchObject({
    kind: 'deadline_stuck',
    details: { table: 'allowances', rowId: 'row0', tries: 5, cause: 'Broken row of [hidden]' },
  });

  await operator.post(`/admin/cases/${id}/settle`, { action: 'retry', note: 'Sample note' });
  await runAllDue(city.after(MINUTE));
  expect([tries, (await cases()).length]).toEqual([6, 1]);

  isBroken = false;
  await runAllDue(city.after(10 * MINUTE));
  expect([tries, await cases()]).toEqual([7, []]);
});

test('a sweep that is stopped takes no further row of its batch', async () => {
  let [fired, stopping] = [0];
  const { after } = await cityWithDue(5, () => {
    fired++;
    stopping = stop();
  });
  const stop = startSweeping(after(0));
  await expect.poll(() => fired).toBeGreaterThan(0);
  await stopping;
  expect(fired).toBe(1);
});
