// An export is a batch, and a payout joins one batch only, so that no two files for the bank hold the same row.
import { sql } from 'kysely';
import { logAction } from '../cases/action-log.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { insertRow } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { isHeld, markFailed, settleByHand } from './payouts.js';

// A batch is settled in transactions of this size, so that it never holds up the city's other writes.
const SETTLED_AT_ONCE = 100;

const refuse = defineRefusals({
  payout_not_in_batch: [
    422,
    ({ payoutId }) => `The payout ${payoutId} is not in this batch. Nothing was marked.`,
    ({ payoutId }) => `الدفعة ${payoutId} ليست في هذه المجموعة. لم يتغير شيء.`,
  ],
});

const isUnmarked = (eb) =>
  eb.and([eb('transfers.status', '=', sql.lit('manual')), eb('transfers.kind', '<>', 'charge')]);

const unmarked = ({ db }) => db.selectFrom('transfers').where(isUnmarked);

const counted = (query) => query.select((eb) => eb.fn.countAll().as('count'));

const batches = (ctx) =>
  ctx.db
    .selectFrom('payoutBatches')
    .selectAll()
    .select(counted(unmarked(ctx).whereRef('batchId', '=', 'payoutBatches.id')).as('unmarked'));

const presentBatch = (ctx, batch) => ({ ...batch, createdAt: ctx.iso(batch.createdAt) });

export const listBatches = async (ctx, paging) =>
  presentPage(await readPage(batches(ctx), paging), (batch) => presentBatch(ctx, batch));

export const showBatch = async (ctx, id) =>
  presentBatch(ctx, orNotFound(await batches(ctx).where('id', '=', id).executeTakeFirst()));

export async function createBatch(ctx, operator) {
  const id = newId();
  const joined = await ctx.db
    .updateTable('transfers')
    .set({ batchId: id })
    .where(isUnmarked)
    .where('batchId', 'is', null)
    .where((eb) => eb.not(isHeld(ctx, eb)))
    .returning('amountMinor')
    .execute();
  const leftOut = await ctx.db
    .selectNoFrom([
      counted(unmarked(ctx).where('batchId', 'is', null)).as('onHold'),
      counted(unmarked(ctx).where('batchId', '<>', id)).as('inEarlierBatches'),
    ])
    .executeTakeFirst();
  if (!joined.length) return { batch: null, ...leftOut };

  const sums = {
    payouts: joined.length,
    totalMinor: joined.reduce((total, { amountMinor }) => total + amountMinor, 0),
  };
  await insertRow(ctx, 'payoutBatches', { id, ...sums, createdAt: ctx.clock.now() });
  await logAction(ctx, operator, { action: 'batch.exported', refId: id, details: sums });
  return { batch: await showBatch(ctx, id), ...leftOut };
}

// The first half of marking a batch. Rows that were marked failed before may be named again.
export async function markBatchFailures(ctx, operator, batchId, { failed, reason }) {
  await showBatch(ctx, batchId);
  for (const payoutId of failed) {
    const payout = await ctx.db
      .selectFrom('transfers')
      .select('status')
      .where((eb) => eb.and({ id: payoutId, batchId }))
      .executeTakeFirst();
    if (!payout) throw refuse.payout_not_in_batch({ payoutId });
    if (payout.status !== 'failed') await markFailed(ctx, operator, payoutId, { reason });
  }
}

// The second half. If it is cut short, running it again marks what is left.
export async function markRestPaid(ctx, operator, batchId, { reference, note }) {
  const answer = { status: 'succeeded', ref: reference };
  async function settleSome(ctx) {
    const rows = await unmarked(ctx)
      .select('id')
      .where('batchId', '=', batchId)
      .limit(SETTLED_AT_ONCE)
      .execute();
    for (const { id } of rows) await settleByHand(ctx, operator, id, { answer, note });
    return rows.length;
  }
  for (let count = SETTLED_AT_ONCE; count === SETTLED_AT_ONCE;) count = await transact(ctx, settleSome);
  return showBatch(ctx, batchId);
}
