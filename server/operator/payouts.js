// Without a gateway, money leaves by the operator's hand. Those transfers have the status "manual".
import { sql } from 'kysely';
import { logAction } from '../cases/action-log.js';
import { freezesOf } from '../cases/cases.js';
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
    "This payout is on hold. Settle the user's open case first.",
    'هذه الدفعة معلّقة. سوِّ حالة المستخدم المفتوحة أولًا.',
  ],
});

const STATUS_NAMES = { manual: 'waiting', succeeded: 'paid', failed: 'failed' };

const outgoing = (ctx) =>
  ctx.db
    .selectFrom('transfers')
    .innerJoin('users', 'users.id', 'transfers.userId')
    .selectAll('transfers')
    .select((eb) => ['users.name', eb.exists(freezesOf(ctx, eb.ref('transfers.userId'))).as('isFrozen')])
    .where('kind', '<>', 'charge');

function presentPayout(ctx, { id, kind, status, isFrozen, amountMinor, userId, name, details, createdAt }) {
  const { holder = null, account = null, chargeRef = null } = JSON.parse(details);
  const isOnHold = status === 'manual' && kind === 'payout' && isFrozen;
  return {
    id,
    kind,
    status: isOnHold ? 'on_hold' : STATUS_NAMES[status],
    amountMinor,
    currency: ctx.city.currency,
    userId,
    name,
    holder,
    account,
    chargeRef,
    createdAt: ctx.iso(createdAt),
  };
}

export async function listPayouts(ctx, paging) {
  const waiting = outgoing(ctx).where('transfers.status', '=', sql.lit('manual'));
  const order = { by: 'transfers.createdAt', id: 'transfers.id', direction: 'asc' };
  return presentPage(await readPage(waiting, paging, order), (row) => presentPayout(ctx, row));
}

async function findWaiting(ctx, id) {
  const row = orNotFound(await outgoing(ctx).where('transfers.id', '=', id).executeTakeFirst());
  if (row.status !== 'manual') throw refuse.payout_not_waiting();
  return presentPayout(ctx, row);
}

async function settle(ctx, operator, payout, { answer, note }) {
  if (!(await settleTransfer(ctx, payout.id, answer))) throw refuse.payout_not_waiting();
  const status = STATUS_NAMES[answer.status];
  const details = { amountMinor: payout.amountMinor, reference: answer.ref };
  await logAction(ctx, operator, { action: `${payout.kind}.${status}`, refId: payout.id, note, details });
  return { ...payout, status };
}

export async function markPaid(ctx, operator, id, { reference, note }) {
  const payout = await findWaiting(ctx, id);
  if (payout.status === 'on_hold') throw refuse.payout_on_hold();
  return settle(ctx, operator, payout, { answer: { status: 'succeeded', ref: reference }, note });
}

export async function markFailed(ctx, operator, id, { reason }) {
  const payout = await findWaiting(ctx, id);
  return settle(ctx, operator, payout, { answer: { status: 'failed', reason }, note: reason });
}
