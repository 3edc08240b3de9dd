// Without a gateway, money leaves by the operator's hand. Those transfers have the status "manual".
import { sql } from 'kysely';
import { logAction } from '../cases/action-log.js';
import { cityFreezes, freezesOf } from '../cases/cases.js';
import { presentPage, readPage } from '../db/page.js';
import { settleTransfer } from '../gateways/transfers.js';
import { defineRefusals, orNotFound } from '../refusals.js';

const refuse = defineRefusals({
  payout_not_waiting: [
    409,
    'This payout is settled already, or is with the gateway.',
    'هذه الدفعة مسوّاة بالفعل أو لدى بوابة الدفع.',
  ],
  payout_on_hold: [
    422,
    'This payout is on hold. Settle the case that holds it first.',
    'هذه الدفعة معلّقة. سوِّ الحالة التي تعلّقها أولًا.',
  ],
});

const SETTLED_NAMES = { succeeded: 'paid', failed: 'failed' };

// The city's freeze holds everything. A user's holds their payouts that have not gone to the bank in a batch.
export const isHeld = (ctx, eb) =>
  eb.or([
    eb.exists(cityFreezes(ctx)),
    eb.and([
      eb('transfers.kind', '=', 'payout'),
      eb('transfers.batchId', 'is', null),
      eb.exists(freezesOf(ctx, eb.ref('transfers.userId'))),
    ]),
  ]);

const outgoing = (ctx) =>
  ctx.db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'transfers.userId')
    .selectAll('transfers')
    .select((eb) => ['users.name', isHeld(ctx, eb).as('isHeld')])
    .where('kind', '<>', 'charge');

function statusOf({ status, isHeld, batchId }) {
  if (status !== 'manual') return SETTLED_NAMES[status];
  if (isHeld) return 'on_hold';
  return batchId ? 'exported' : 'waiting';
}

function presentPayout(ctx, row) {
  const { id, kind, batchId, amountMinor, userId, name } = row;
  const { holder = null, account = null, chargeRef = null } = JSON.parse(row.details);
  return {
    id,
    kind,
    status: statusOf(row),
    batchId,
    amountMinor,
    currency: ctx.city.currency,
    userId,
    name,
    holder,
    account,
    chargeRef,
    createdAt: ctx.iso(row.createdAt),
  };
}

async function oldestFirst(ctx, payouts, paging) {
  const order = { by: 'transfers.createdAt', id: 'transfers.id', direction: 'asc' };
  return presentPage(await readPage(payouts, paging, order), (row) => presentPayout(ctx, row));
}

export const listPayouts = (ctx, paging) =>
  oldestFirst(ctx, outgoing(ctx).where('transfers.status', '=', sql.lit('manual')), paging);

export const listBatchPayouts = (ctx, batch, paging) =>
  oldestFirst(ctx, outgoing(ctx).where('batchId', '=', batch.id), paging);

async function findWaiting(ctx, id) {
  const row = orNotFound(await outgoing(ctx).where('transfers.id', '=', id).executeTakeFirst());
  if (row.status !== 'manual') throw refuse.payout_not_waiting();
  return presentPayout(ctx, row);
}

// False if someone else has settled it meanwhile.
export async function settleByHand(ctx, operator, id, { answer, note }) {
  const transfer = await settleTransfer(ctx, id, answer);
  if (!transfer) return false;
  const action = `${transfer.kind}.${SETTLED_NAMES[answer.status]}`;
  const details = { amountMinor: transfer.amountMinor, reference: answer.ref };
  await logAction(ctx, operator, { action, refId: id, note, details });
  return true;
}

async function mark(ctx, operator, payout, outcome) {
  if (!(await settleByHand(ctx, operator, payout.id, outcome))) throw refuse.payout_not_waiting();
  return { ...payout, status: SETTLED_NAMES[outcome.answer.status] };
}

export async function markPaid(ctx, operator, id, { reference, note }) {
  const payout = await findWaiting(ctx, id);
  if (payout.status === 'on_hold' && !payout.batchId) throw refuse.payout_on_hold();
  return mark(ctx, operator, payout, { answer: { status: 'succeeded', ref: reference }, note });
}

export async function markFailed(ctx, operator, id, { reason }) {
  const payout = await findWaiting(ctx, id);
  return mark(ctx, operator, payout, { answer: { status: 'failed', reason }, note: reason });
}
