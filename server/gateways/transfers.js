// A transfer is our intent to move real money: a charge, a refund or a payout. It is stored first, the gateway
// is asked after the commit with the transfer's id as its key, and the sweep asks again until it has settled.
// Its purpose names the feature's { succeeded(ctx, transfer), failed(ctx, transfer) }; exactly one runs, once.
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '#core/durations.js';
import { isFrozen } from '../cases/cases.js';
import { newId } from '../db/ids.js';
import { transact } from '../db/transact.js';

const GATEWAY_TIMEOUT = 10 * SECOND;
const SHORTEST_WAIT = 3 * SECOND;
const LONGEST_WAIT = HOUR;
const FINAL_STATUSES = ['succeeded', 'failed'];

const withDetails = (row) => row && { ...row, details: JSON.parse(row.details) };

export const findTransfer = async ({ db }, id) =>
  withDetails(await db.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirst());

const updateUnsettled = ({ db }, changes) =>
  db.updateTable('transfers').set(changes).where('settledAt', 'is', null);

// The older an unsettled transfer, the less often the gateway is asked.
function nextAsk(ctx, { createdAt }) {
  const now = ctx.clock.now();
  return now + Math.min(Math.max(Math.round((now - createdAt) / 10), SHORTEST_WAIT), LONGEST_WAIT);
}

// `details` goes to the gateway as it is. Without a gateway the transfer waits for the operator.
export async function openTransfer(
  ctx,
  { id = newId(), kind, purpose, refId, userId, amountMinor, details = {} },
) {
  const createdAt = ctx.clock.now();
  const state = ctx.gateway
    ? { status: 'created', dueAt: nextAsk(ctx, { createdAt }) }
    : { status: 'manual' };
  await ctx.db
    .insertInto('transfers')
    .values({
      id,
      kind,
      purpose,
      refId,
      userId,
      amountMinor,
      details: JSON.stringify(details),
      createdAt,
      ...state,
    })
    .execute();
  ctx.afterCommit((ctx) => askedTransfer(ctx, id));
  return id;
}

// Records a final answer. Gives the transfer, or undefined if it had settled already.
export const settleTransfer = (ctx, id, { status, ref, reason }) =>
  transact(ctx, async (ctx) => {
    const result = { status, gatewayRef: ref, failureReason: reason, settledAt: ctx.clock.now() };
    const transfer = withDetails(
      await updateUnsettled(ctx, { ...result, actionUrl: null, dueAt: null })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),
    );
    if (transfer) await ctx.features.transferPurposes[transfer.purpose][status](ctx, transfer);
    return transfer;
  });

// A gateway that throws or stalls may still have moved the money, so both count as pending.
async function callGateway(ctx, { id, kind, userId, amountMinor, details }) {
  const answered = new AbortController();
  try {
    const request = { ...details, key: id, userId, amountMinor, currency: ctx.city.currency };
    const stalled = sleep(GATEWAY_TIMEOUT, { status: 'pending' }, { signal: answered.signal });
    return await Promise.race([stalled, ctx.gateway[kind](request)]);
  } catch (err) {
    ctx.log.error({ err, transferId: id }, 'gateway call failed');
    return { status: 'pending' };
  } finally {
    answered.abort();
  }
}

async function ask(ctx, transfer) {
  const { id, kind, status, userId } = transfer;
  if (kind === 'payout' && status === 'created' && (await isFrozen(ctx, userId))) return;

  const answer = await callGateway(ctx, transfer);
  if (FINAL_STATUSES.includes(answer?.status)) await settleTransfer(ctx, id, answer);
  else {
    const progress = { status: 'pending', gatewayRef: answer?.ref, actionUrl: answer?.actionUrl };
    await updateUnsettled(ctx, progress).where('id', '=', id).execute();
  }
}

// The transfer as it stands once the gateway has been asked at least once. Call it outside a transaction.
export async function askedTransfer(ctx, id) {
  const transfer = await findTransfer(ctx, id);
  if (transfer.status !== 'created') return transfer;
  await ask(ctx, transfer);
  return findTransfer(ctx, id);
}

export const unsettledTransfers = {
  table: 'transfers',
  async fire(ctx, row) {
    await updateUnsettled(ctx, { dueAt: nextAsk(ctx, row) })
      .where('id', '=', row.id)
      .execute();
    ctx.afterCommit((ctx) => ask(ctx, withDetails(row)));
  },
};

// Has the next sweep ask about one user's open transfers, or everyone's.
export async function hurryTransfers(ctx, userId) {
  await updateUnsettled(ctx, { dueAt: ctx.clock.now() })
    .where('dueAt', 'is not', null)
    .$if(Boolean(userId), (query) => query.where('userId', '=', userId))
    .execute();
}

export const hasUnsettledTransfers = async ({ db }, userId) =>
  Boolean(
    await db
      .selectFrom('transfers')
      .select('id')
      .where('userId', '=', userId)
      .where('settledAt', 'is', null)
      .executeTakeFirst(),
  );

export async function eraseTransferDetails({ db }, user) {
  await db
    .updateTable('transfers')
    .set({ details: '{}', failureReason: null })
    .where('userId', '=', user.id)
    .execute();
}
