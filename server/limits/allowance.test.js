import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '#core/durations.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { liveCity, liveSettings } from '../testing/live-city.js';
import { defineAllowance } from './allowance.js';

const knocks = defineAllowance({
  code: 'too_many_knocks',
  max: 3,
  per: DAY,
  en: (max) => `You can knock ${max} times a day.`,
  ar: (max) => `يمكنك الطرق ${max} مرات في اليوم.`,
});

test('two processes together allow a person no more than the limit, until the period ends', async () => {
  const settings = await liveSettings();
  const [city, twin] = [await liveCity({ settings }), await liveCity({ settings })];
  await knocks.spend(city.ctx, 'ada');
  const tries = Array.from({ length: 10 }, (_, index) => knocks.spend((index % 2 ? city : twin).ctx, 'ada'));
  const allowed = (await Promise.allSettled(tries)).filter(({ status }) => status === 'fulfilled');
  expect(allowed).toHaveLength(2);
  await knocks.spend(city.ctx, 'eve');

  city.pass(HOUR);
  await expect(knocks.spend(city.ctx, 'ada')).rejects.toMatchObject({
    status: 429,
    code: 'too_many_knocks',
    message: 'You can knock 3 times a day. Try again in 23 h.',
  });
  city.pass(23 * HOUR - MINUTE);
  await expect(knocks.requireLeft(city.ctx, 'ada')).rejects.toThrow('Try again in 1 min.');
  city.pass(MINUTE);
  expect(await knocks.count(city.ctx, 'ada')).toBe(1);

  city.pass(DAY);
  await runAllDue(city.ctx);
  expect(await city.ctx.db.selectFrom('allowances').selectAll().execute()).toEqual([]);
});

test('a use that is undone or given back does not count, and one that has happened always does', async () => {
  const city = await liveCity();
  const undone = city.inTransaction(async (ctx) => {
    await knocks.spend(ctx, 'ada');
    throw new Error('Sample failure');
  });
  await expect(undone).rejects.toThrow('Sample failure');
  await knocks.spend(city.ctx, 'ada');
  await knocks.giveBack(city.ctx, 'ada');

  const counts = [];
  while (counts.length < 4) counts.push(await knocks.count(city.ctx, 'ada'));
  expect(counts).toEqual([1, 2, 3, 4]);
});
