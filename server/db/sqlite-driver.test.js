import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { compileOnce } from './compiled.js';
import { openFile } from './open.js';

test('a statement that is kept names its values rightly after a column is added', async () => {
  const database = openFile(':memory:');
  onTestFinished(() => database.db.destroy());
  const run = (statement) => sql.raw(statement).execute(database.db);
  const read = compileOnce(({ db }) => db.selectFrom('things').selectAll().select(sql.lit(2).as('last')));

  await run('create table things as select 1 as first');
  expect(await read(database)).toEqual([{ first: 1, last: 2 }]);
  await run('alter table things add column added text');
  expect(await read(database)).toEqual([{ first: 1, added: null, last: 2 }]);
});
