import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { runAllDue } from './deadlines.js';

test('more than a batch of deadlines that keep failing holds up no other, and they stay due', async () => {
  const { ctx, resident } = await testCity({ expectsProblems: true });
  const { id: userId } = await resident();
  const rows = Array.from({ length: 251 }, (_, index) => ({ id: `row${index}`, userId, dueAt: index + 1 }));
  await ctx.db.insertInto('sessions').values(rows).execute();
  const fired = [];
  function fire(ctx, { id }) {
    if (id !== 'row250') throw new Error('Broken row');
    fired.push(id);
  }

  await runAllDue({ ...ctx, features: { deadlines: [{ table: 'sessions', fire }] } });
  expect(fired).toEqual(['row250']);
  expect(await ctx.db.selectFrom('sessions').select('id').where('dueAt', '<=', 251).execute()).toHaveLength(
    250,
  );
});
