// A transfer is our intent to move real money: a charge, a refund or a payout. It is stored first, the gateway
// is asked after the commit with the transfer's id as its key, and the sweep asks again until it has settled.
// Its purpose names the feature's { succeeded(ctx, transfer), failed(ctx, transfer) }; exactly one runs, once.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { DAY, HOUR, SECOND } from '#core/durations.js';
import { closeCases, isTransferHeld, openCase } from '../cases/cases.js';
import { newId } from '../db/ids.js';
import { transact } from '../db/transact.js';
import { readAnswer } from './answers.js';

const GATEWAY_TIMEOUT = 10 * SECOND;
const LEAST_PATIENCE = SECOND;
const SHORTEST_WAIT = 3 * SECOND;
const LONGEST_WAIT = HOUR;
const ASKED_AT_ONCE = 8;
const STUCK_AFTER = 7 * DAY;

export const STUCK_CASE = 'transfer_stuck';

const withDetails = (row) => row && { ...row, details: JSON.parse(row.details) };

export const findTransfer = async ({ db }, id) =>
  withDetails(await db.selectFrom('transfers').selectAll().where('id', '=', id).executeTakeFirst());

const updateUnsettled = ({ db }, changes) =>
  db.updateTable('transfers').set(changes).where('settledAt', 'is', null);

const isOld = (ctx, { createdAt }) => ctx.clock.now() - createdAt >= STUCK_AFTER;

// The older an unsettled transfer, the less often the gateway is asked.
function nextAsk(ctx, { createdAt }) {
  const now = ctx.clock.now();
  return now + Math.min(Math.max(Math.round((now - createdAt) / 10), SHORTEST_WAIT), LONGEST_WAIT);
}

// The ids of the transfers that each open transaction has stored.
const openedIn = new WeakMap();

// However many transfers a request opens, and whatever their answers open in turn, it waits for the gateway
// once. Those that it has no time left for are the sweep's.
const withDeadline = (ctx) => ({ gatewayDeadline: performance.now() + GATEWAY_TIMEOUT, ...ctx });

function askAfterCommit(ctx, id) {
  if (openedIn.has(ctx.db)) return openedIn.get(ctx.db).push(id);
  const ids = [id];
  openedIn.set(ctx.db, ids);
  ctx.afterCommit((ctx) => {
    const limited = withDeadline(ctx);
    return pLimit(ASKED_AT_ONCE).map(ids, (id) => askedTransfer(limited, id));
  });
}

// `details` goes to the gateway as it is. Only a transfer with the status "created" goes there: a "manual"
// one, as all are without a gateway, waits for the operator.
export async function openTransfer(ctx, { id = newId(), details = {}, ...transfer }) {
  const { kind, purpose, refId, userId, amountMinor, status = ctx.gateway ? 'created' : 'manual' } = transfer;
  const createdAt = ctx.clock.now();
  const dueAt = status === 'created' ? nextAsk(ctx, { createdAt }) : null;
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
      status,
      createdAt,
      dueAt,
    })
    .execute();
  if (status === 'created') askAfterCommit(ctx, id);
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
    if (!transfer) return undefined;
    if (isOld(ctx, transfer)) await closeCases(ctx, { refId: id, kinds: [STUCK_CASE], resolution: status });
    await ctx.features.transferPurposes[transfer.purpose][status](ctx, transfer);
    return transfer;
  });

const patienceOf = ({ gatewayDeadline }) =>
  gatewayDeadline === undefined ? GATEWAY_TIMEOUT : gatewayDeadline - performance.now();

// A gateway that throws or stalls may still have moved the money, so both count as pending.
// The signal tells the module that nobody is waiting any longer.
async function callGateway(ctx, { id, kind, userId, amountMinor, details }) {
  const over = new AbortController();
  const { signal } = over;
  try {
    const request = { ...details, key: id, userId, amountMinor, currency: ctx.city.currency };
    const call = async () => ctx.gateway[kind](request, { signal });
    return readAnswer(
      await Promise.race([sleep(patienceOf(ctx), { status: 'pending' }, { signal }), call()]),
    );
  } catch (err) {
    ctx.log.error({ err, transferId: id }, 'gateway call failed');
    return { status: 'pending' };
  } finally {
    over.abort();
  }
}

async function ask(ctx, transfer) {
  const { id, kind, status } = transfer;
  if (await isTransferHeld(ctx, transfer)) return;
  // Read after the hold: the correction that lifts a freeze may have called the payout back.
  if (kind === 'payout' && status === 'created' && (await findTransfer(ctx, id)).settledAt !== null) return;

  if (patienceOf(ctx) < LEAST_PATIENCE) return;
  const answer = await callGateway(ctx, transfer);
  if (answer.status !== 'pending') await settleTransfer(ctx, id, answer);
  else {
    const progress = { status: 'pending', gatewayRef: answer.ref, actionUrl: answer.actionUrl };
    await updateUnsettled(ctx, progress).where('id', '=', id).execute();
  }
}

// Resolves once the gateway has been asked at least once, if the transfer is the gateway's to make.
// Call it outside a transaction.
export async function askedTransfer(ctx, id) {
  const transfer = await findTransfer(ctx, id);
  if (transfer?.status === 'created') await ask(withDeadline(ctx), transfer);
}

export const unsettledTransfers = {
  table: 'transfers',
  atOnce: ASKED_AT_ONCE,
  async fire(ctx, row) {
    await updateUnsettled(ctx, { dueAt: nextAsk(ctx, row) })
      .where('id', '=', row.id)
      .execute();
    if (row.status === 'pending' && isOld(ctx, row)) {
      await openCase(ctx, { kind: STUCK_CASE, refId: row.id, userId: row.userId });
    }
    ctx.afterCommit((ctx) => ask(withDeadline(ctx), withDetails(row)));
  },
};

// Has the next sweep ask about one user's open transfers, or everyone's.
export async function hurryTransfers(ctx, userId) {
  await updateUnsettled(ctx, { dueAt: ctx.clock.now() })
    .where('dueAt', 'is not', null)
    .$if(Boolean(userId), (query) => query.where('userId', '=', userId))
    .execute();
}

// Fails the payouts that a freeze has held from their start, and which therefore nobody was asked to pay.
// Ids are in the order of time.
export async function callBackHeldPayouts(ctx, { id: caseId, userId }) {
  const held = await ctx.db
    .selectFrom('transfers')
    .select('id')
    .where('userId', '=', userId)
    .where('settledAt', 'is', null)
    .where('kind', '=', 'payout')
    .where('status', 'in', ['created', 'manual'])
    .where('batchId', 'is', null)
    .where('id', '>', caseId)
    .execute();
  for (const { id } of held) await settleTransfer(ctx, id, { status: 'failed', reason: 'Called back' });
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

// The reference of a payment made by hand is the operator's own text, and may name the person.
export async function eraseTransferDetails({ db }, user) {
  await db
    .updateTable('transfers')
    .set({ details: '{}', failureReason: null, gatewayRef: null })
    .where('userId', '=', user.id)
    .execute();
}
