// After a restore, the operator records what the bank shows and the books lack. A line first settles a
// transfer that the books still hold open, so that it is never sent. Each function gives its transfer's id.
import { POINTS_PER_MAJOR_UNIT, minorPerMajor } from '#core/money.js';
import { newId } from '../db/ids.js';
import { callBackHeldPayouts, openTransfer, settleTransfer } from '../gateways/transfers.js';
import { runHooks } from '../hooks.js';
import { lockWallet } from '../ledger/ledger.js';
import { defineRefusals } from '../refusals.js';
import { startPayout, withdrawalOf } from '../wallet/payouts.js';
import { LOST_PAYMENT, openLostRefund, payProvider, undoRefundOf } from './lost-payments.js';
import { flagShortfall, makeUpShortfall } from './shortfalls.js';

const refuse = defineRefusals({
  already_recorded: [
    409,
    'The books already hold this amount for this user under this reference.',
    'الدفاتر تحوي هذا المبلغ لهذا المستخدم بهذا المرجع بالفعل.',
  ],
  refund_unexplained: [
    422,
    'No open booking or payment of theirs explains this refund. Record the payment first, name the booking, ' +
      'or settle their failed refund with mark_paid.',
    'لا حجز مفتوح ولا دفعة تفسّر هذا الاسترداد. سجّل الدفعة أولًا، أو حدّد الحجز، أو سوِّ استرداده الفاشل.',
  ],
  transfer_awaited: [
    422,
    ({ reference }) => `The books await this transfer as ${reference}. Record it as received instead.`,
    ({ reference }) => `الدفاتر تنتظر هذا التحويل بالمرجع ${reference}. سجّل استلامه بدلًا من ذلك.`,
  ],
});

export { refuse as lineRefusals };

const transfersLike = ({ db }, kind, { user, amountMinor }) =>
  db
    .selectFrom('transfers')
    .select('id')
    .where((eb) => eb.and({ userId: user.id, kind, amountMinor }))
    .orderBy('id');

async function requireNew(ctx, kind, line) {
  const same = transfersLike(ctx, kind, line).where('status', '=', 'succeeded');
  const references = await same.select('gatewayRef').execute();
  if (references.some(({ gatewayRef }) => gatewayRef?.toLowerCase() === line.reference.toLowerCase())) {
    throw refuse.already_recorded();
  }
}

const findOpen = async (ctx, kind, line) =>
  (await transfersLike(ctx, kind, line).where('settledAt', 'is', null).executeTakeFirst())?.id;

async function markMoved(ctx, id, { reference }) {
  await settleTransfer(ctx, id, { status: 'succeeded', ref: reference });
  return id;
}

async function openLostPayout(ctx, restoreCase, { user, amountMinor }) {
  const isResident = user.role === 'resident';
  const points = Math.ceil((amountMinor * POINTS_PER_MAJOR_UNIT) / minorPerMajor(ctx.city.minorDigits));
  async function lacking() {
    const { pointsBalance, cashBalanceMinor } = await lockWallet(ctx, user.id);
    return Math.max(0, isResident ? points - pointsBalance : amountMinor - cashBalanceMinor);
  }
  if (await lacking()) await callBackHeldPayouts(ctx, { id: restoreCase.id, userId: user.id });
  const shortfall = await lacking();
  if (shortfall) await makeUpShortfall(ctx, user, shortfall);

  const redemption = { type: 'points_redeemed_cash', userId: user.id, points: -points, amountMinor };
  return startPayout({ ...ctx, gateway: null }, isResident ? redemption : withdrawalOf(user, amountMinor));
}

export async function recordPayout(ctx, restoreCase, line) {
  await requireNew(ctx, 'payout', line);
  const id = (await findOpen(ctx, 'payout', line)) ?? (await openLostPayout(ctx, restoreCase, line));
  return markMoved(ctx, id, line);
}

// The restored city may have released by itself a booking that had in truth been refunded.
async function refundReleased(ctx, { user, amountMinor, bookingId = '' }) {
  const booking = await ctx.db
    .selectFrom('bookings')
    .selectAll()
    .where((eb) => eb.and({ id: bookingId, residentId: user.id, status: 'released' }))
    .where('amountMinor', '>=', amountMinor)
    .executeTakeFirst();
  if (!booking) throw refuse.refund_unexplained();
  await flagShortfall(
    ctx,
    { id: booking.providerId, role: 'provider' },
    Math.min(amountMinor, booking.earnedMinor),
  );
  return openLostRefund(ctx, user, { refId: bookingId, amountMinor });
}

export async function recordRefund(ctx, restoreCase, line) {
  const { user, amountMinor, bookingId } = line;
  await requireNew(ctx, 'refund', line);
  if (!(await findOpen(ctx, 'refund', line))) {
    await runHooks(ctx, 'refundedAtBank', { userId: user.id, amountMinor, bookingId });
  }
  return markMoved(ctx, (await findOpen(ctx, 'refund', line)) ?? (await refundReleased(ctx, line)), line);
}

// One that was with the gateway at the backup. The gateway may have answered since the restore.
async function findChargeUnderWay(ctx, { id, createdAt, details }, line) {
  const charges = await transfersLike(ctx, 'charge', line)
    .where('id', '<', id)
    .where('status', '<>', 'failed')
    .where((eb) => eb('settledAt', 'is', null).or('settledAt', '>', createdAt))
    .execute();
  return charges.find((charge) => !details.transferIds.includes(charge.id))?.id;
}

// Refuses one that the books have already received.
async function findAwaitedTransfer({ db }, { user, amountMinor, reference }) {
  const known = await db
    .selectFrom('payments')
    .leftJoin('bankCredits', 'bankCredits.paymentId', 'payments.id')
    .select(['payments.reference', 'payments.status', 'bankCredits.reference as bankReference'])
    .where('payments.residentId', '=', user.id)
    .where('payments.amountMinor', '=', amountMinor)
    .where('method', '=', 'transfer')
    .execute();
  if (known.some(({ bankReference }) => bankReference?.toLowerCase() === reference.toLowerCase())) {
    throw refuse.already_recorded();
  }
  return known.find(({ status }) => status === 'pending');
}

export async function recordPayment(ctx, restoreCase, line) {
  const { user, provider, amountMinor } = line;
  const underWay = await findChargeUnderWay(ctx, restoreCase, line);
  if (underWay) {
    await markMoved(ctx, underWay, line);
    // If it is too late to book, it must not go back for a job that was done.
    if (provider && (await undoRefundOf(ctx, underWay))) await payProvider(ctx, underWay, line);
    return underWay;
  }

  await requireNew(ctx, 'charge', line);
  const awaited = await findAwaitedTransfer(ctx, line);
  if (awaited && !provider) throw refuse.transfer_awaited({ reference: awaited.reference });

  const id = newId();
  const charge = { id, refId: id, kind: 'charge', purpose: LOST_PAYMENT, status: 'manual' };
  await markMoved(ctx, await openTransfer(ctx, { ...charge, userId: user.id, amountMinor }), line);
  if (provider) await payProvider(ctx, id, line);
  else await openLostRefund(ctx, user, { refId: id, amountMinor, chargeRef: line.reference });
  return id;
}
