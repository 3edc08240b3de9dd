// A deadline is { table, fire(ctx, row) }: the table has id and dueAt, and fire runs in a transaction
// once dueAt has passed. dueAt is cleared first, so fire sets the next one if there is one.
// One that waits for another service says how many rows to take `atOnce`, and one that an open screen
// waits for gives a shorter `interval`.
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#core/durations.js';
import { lockIfFound, setColumns } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { recordFailure, restingRows } from './failures.js';

const BATCH_SIZE = 200;
const SWEEP_INTERVAL = SECOND;
const INTERVAL_IN_OUTAGE = 5 * SECOND;

const selectRow = (ctx, { table }, id) => ctx.db.selectFrom(table).selectAll().where('id', '=', id);

async function fireIfDue(ctx, deadline, row) {
  if (row?.dueAt == null || row.dueAt > ctx.clock.now()) return false;
  await setColumns(ctx, deadline.table, row.id, { dueAt: null });
  await deadline.fire(ctx, row);
  return true;
}

// Locks a row for this transaction and fires whatever is overdue on it, so that no request outruns the sweep.
export async function lockCurrent(ctx, deadline, id) {
  for (;;) {
    const row = await lockIfFound(ctx, deadline.table, id);
    if (!(await fireIfDue(ctx, deadline, row))) return row;
  }
}

const dueIds = (ctx, table) =>
  ctx.db
    .selectFrom(table)
    .select('id')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .limit(BATCH_SIZE);

// Gives the number of rows dealt with. In an outage no failure can be recorded, which ends the batch.
async function fireBatch(ctx, deadline, { lock, signal }) {
  const { table, atOnce = 1 } = deadline;
  const waiting = (
    await dueIds(ctx, table).where('id', 'not in', restingRows(ctx, table)).execute()
  ).values();
  let count = 0;
  async function fireInTurn() {
    for (const { id } of waiting) {
      if (signal?.aborted) return;
      try {
        const hasFired = await transact(ctx, async (ctx) =>
          fireIfDue(ctx, deadline, await selectRow(ctx, deadline, id).$call(lock).executeTakeFirst()),
        );
        if (hasFired) count++;
      } catch (err) {
        ctx.log.error({ err, table, id }, 'deadline failed');
        await recordFailure(ctx, table, id, err);
        count++;
      }
    }
  }
  await Promise.all(Array.from({ length: atOnce }, fireInTurn));
  return count;
}

async function deleteBatch(ctx, { table }) {
  const ids = (await dueIds(ctx, table).execute()).map((row) => row.id);
  if (ids.length) {
    await ctx.db.deleteFrom(table).where('id', 'in', ids).where('dueAt', '<=', ctx.clock.now()).execute();
  }
  return ids.length;
}

// A deadline whose only effect is that the row goes.
export const expiry = (table) => ({ table, deletes: true });

const sweepBatch = (ctx, deadline, options) =>
  deadline.deletes ? deleteBatch(ctx, deadline) : fireBatch(ctx, deadline, options);

// Returns once nothing is due, waiting for rows that another sweep holds.
export async function runAllDue(ctx) {
  for (let fired = 1; fired > 0;) {
    fired = 0;
    for (const deadline of ctx.features.deadlines)
      fired += await sweepBatch(ctx, deadline, { lock: ctx.dialect.lock });
  }
}

// Each table has its own loop, so that a slow gateway delays no pickup. Gives the function that stops them.
export function startSweeping(ctx) {
  const stopped = new AbortController();
  const { signal } = stopped;
  setMaxListeners(0, signal);
  const loops = ctx.features.deadlines.map(async (deadline) => {
    while (!signal.aborted) {
      const fired = await sweepBatch(ctx, deadline, { lock: ctx.dialect.lockOrSkip, signal }).catch((err) =>
        ctx.log.error({ err, table: deadline.table }, 'sweep failed'),
      );
      const interval = fired === undefined ? INTERVAL_IN_OUTAGE : (deadline.interval ?? SWEEP_INTERVAL);
      await sleep(fired >= BATCH_SIZE ? 0 : interval, null, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopped.abort();
    await Promise.all(loops);
  };
}
