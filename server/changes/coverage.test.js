import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { mirrorOf } from '../testing/mirror.js';
import { moves, startPlay } from '../testing/random-play.js';

const MOVES = 35;

test('whatever a random action changes in someone’s answers, they are told of', async () => {
  const city = await testCity();
  const people = [];
  const watched = (role) => async (options) => people[people.push(await city[role](options)) - 1];
  const roles = ['resident', 'collector', 'provider'].map((role) => [role, watched(role)]);
  const { make } = await startPlay({ ...city, ...Object.fromEntries(roles) });
  const untold = await mirrorOf(city);
  await untold(people);

  for (const move of fc.sample(moves, MOVES)) {
    await make(move);
    const found = await untold(people);
    // An app reloads everything when the demo's clock jumps.
    if (move.name !== 'jump') expect(found, `after ${move.name}`).toEqual([]);
  }

  await city.ctx.db.updateTable('addresses').set({ label: 'Changed in silence' }).execute();
  expect((await untold(people)).map(({ path }) => path)).toContain('/addresses');
});
