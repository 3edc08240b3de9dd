// A deadline is { table, fire(ctx, row) }: the table has id and dueAt, and fire runs in a transaction
// once dueAt has passed. dueAt is cleared first, so fire sets the next one if there is one.
// One that waits for another service says how many rows to take `atOnce`.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#core/durations.js';
import { lockIfFound, setColumns } from '../db/rows.js';
import { transact } from '../db/transact.js';

const BATCH_SIZE = 200;
const SWEEP_INTERVAL = SECOND;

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

async function fireBatch(ctx, deadline, lock, skipped = 0) {
  const due = await dueIds(ctx, deadline.table).offset(skipped).execute();
  let [fired, broken] = [0, 0];
  const waiting = due.values();
  async function fireInTurn() {
    for (const { id } of waiting) {
      try {
        const hasFired = await transact(ctx, async (ctx) =>
          fireIfDue(ctx, deadline, await selectRow(ctx, deadline, id).$call(lock).executeTakeFirst()),
        );
        if (hasFired) fired++;
      } catch (err) {
        // One broken row must not hold up the rest; it stays due.
        ctx.log.error({ err, table: deadline.table, id }, 'deadline failed');
        broken++;
      }
    }
  }
  await Promise.all(Array.from({ length: deadline.atOnce ?? 1 }, fireInTurn));
  // Broken rows keep their place at the front, so it reads on past them.
  const isCrowded = broken > 0 && due.length === BATCH_SIZE;
  return isCrowded ? fired + (await fireBatch(ctx, deadline, lock, skipped + broken)) : fired;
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

const sweepBatch = (ctx, deadline, lock) =>
  deadline.deletes ? deleteBatch(ctx, deadline) : fireBatch(ctx, deadline, lock);

// Returns once nothing is due, waiting for rows that another sweep holds.
export async function runAllDue(ctx) {
  for (let fired = 1; fired > 0;) {
    fired = 0;
    for (const deadline of ctx.features.deadlines) fired += await sweepBatch(ctx, deadline, ctx.dialect.lock);
  }
}

// Each table has its own loop, so that a slow gateway delays no pickup. Gives the function that stops them.
export function startSweeping(ctx) {
  const stopped = new AbortController();
  const loops = ctx.features.deadlines.map(async (deadline) => {
    while (!stopped.signal.aborted) {
      const fired = await sweepBatch(ctx, deadline, ctx.dialect.lockOrSkip).catch((err) =>
        ctx.log.error({ err, table: deadline.table }, 'sweep failed'),
      );
      await sleep(fired >= BATCH_SIZE ? 0 : SWEEP_INTERVAL);
    }
  });
  return async () => {
    stopped.abort();
    await Promise.all(loops);
  };
}
