// SQLite cannot tell one process of another's commit. A change is a row of the transaction that made it, and
// servers read on from the last row that they saw: with one writer, ids follow the order of commits.
import { setTimeout as sleep } from 'node:timers/promises';
import { compileFirst, compileOnce } from '../db/compiled.js';
import { trimLog } from './log.js';

const READ_EVERY_MS = 15;

const insertChange = compileFirst(({ db }, { change }) =>
  db.insertInto('changes').values({ change }).returning('id'),
);

const selectAfter = compileOnce(({ db }, { seen }) =>
  db.selectFrom('changes').selectAll().where('id', '>', seen).orderBy('id'),
);

export async function send(ctx, change) {
  const { id } = await insertChange(ctx, { change });
  await trimLog(ctx, [id]);
}

export async function follow(ctx, { onChange, onBreak }) {
  const last = await ctx.db
    .selectFrom('changes')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  let seen = last?.id ?? 0;
  let isStopped = false;

  async function readOn() {
    while (!isStopped) {
      for (const { id, change } of await selectAfter(ctx, { seen })) {
        if (id !== ++seen) throw new Error('Changes were trimmed before they were read.');
        onChange(change);
      }
      await sleep(READ_EVERY_MS);
    }
  }
  const reading = readOn().catch(onBreak);
  return () => {
    isStopped = true;
    return reading;
  };
}
