// A booking's money, its extras included, is held in its own ledger account, and leaves it once.
import { sql } from 'kysely';
import { RELEASE_AFTER } from '#core/booking-states.js';
import { shareOut } from '#core/quote-pricing.js';
import { spreadRefund } from '#core/refund-shares.js';
import { account } from '../ledger/accounts.js';
import { compareWithLedger } from '../ledger/audit.js';
import { moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { findPendingPayment } from './payments.js';
import { lapseOpenProposal, proposalsOf } from './proposal-endings.js';
import { addToRecord } from './providers.js';
import { openRefund } from './refunds.js';
import { findRow, updateBooking } from './store.js';

// The release of a completed job waits for an extra that is being paid. Gives its time.
export async function scheduleRelease(ctx, booking) {
  if (booking.status !== 'completed') return undefined;
  const paying = await findPendingPayment(ctx, booking.requestId);
  const dueAt = Math.max(booking.completedAt + RELEASE_AFTER, paying?.dueAt ?? 0);
  await updateBooking(ctx, booking, { dueAt });
  return dueAt;
}

// The payments whose money a booking holds, the quote's first.
export async function chargesOf(ctx, booking) {
  const extras = await proposalsOf(ctx, booking)
    .where('kind', '=', 'extra')
    .where('status', '=', 'accepted')
    .orderBy('id')
    .execute();
  const charges = [];
  for (const id of [booking.id, ...extras.map((extra) => extra.paymentId)]) {
    charges.push(await findRow(ctx, 'payments', id));
  }
  return charges;
}

async function refundCharges(ctx, booking, refundedMinor) {
  const charges = await chargesOf(ctx, booking);
  const amounts = charges.map((charge) => charge.amountMinor);
  for (const [index, amountMinor] of spreadRefund(refundedMinor, amounts).entries()) {
    if (amountMinor) await openRefund(ctx, charges[index], { refId: booking.id, amountMinor });
  }
}

async function recordRelease(ctx, { providerId, quoteId, completedAt, extraMinor }) {
  const isFixed = (await findRow(ctx, 'quotes', quoteId)).kind === 'fixed';
  await addToRecord(ctx, providerId, {
    jobsDone: Number(completedAt === null),
    fixedJobs: Number(isFixed),
    fixedJobsKept: Number(isFixed && !extraMinor),
  });
}

// Pays the provider earnedMinor of the price and refunds the rest. The booking must be locked and open.
export async function closeEscrow(ctx, booking, { earnedMinor, ...ending }) {
  const { id, providerId } = booking;
  const { feeMinor, taxMinor, refundedMinor } = shareOut(booking, earnedMinor);
  await lapseOpenProposal(ctx, booking, 'extra');
  const closedAt = ctx.clock.now();
  await updateBooking(ctx, booking, { ...ending, earnedMinor, refundedMinor, closedAt, dueAt: null });
  if (earnedMinor) await recordRelease(ctx, booking);

  const held = account.escrow(id);
  await postToLedger(ctx, id, [
    moveCash(earnedMinor, held, account.user(providerId)),
    moveCash(feeMinor, held, account.fees),
    moveCash(taxMinor, held, account.tax),
    moveCash(refundedMinor, held, account.refunds),
  ]);
  if (earnedMinor) {
    await recordTxns(ctx, [
      { userId: providerId, type: 'service_earning', amountMinor: earnedMinor, refId: id },
    ]);
  }
  if (refundedMinor) await refundCharges(ctx, booking, refundedMinor);
  return { earnedMinor, refundedMinor };
}

const escrowPrefix = account.escrow('');

const CHECKS = [
  {
    prefix: escrowPrefix,
    source: 'its booking',
    expected: sql`select ${sql.lit(escrowPrefix)} || id as account, "amountMinor" as amount from bookings
      where "closedAt" is null`,
  },
  {
    prefix: account.refunds,
    source: 'the refunds still owed',
    expected: sql`select ${sql.lit(account.refunds)} as account, "amountMinor" as amount from transfers
      where purpose = 'service_refund' and ("settledAt" is null
        or id in (select "refId" from cases where kind = 'refund_failed' and "closedAt" is null))`,
  },
  {
    prefix: account.unmatched,
    source: 'the transfers that wait for a decision',
    expected: sql`select ${sql.lit(account.unmatched)} as account, "amountMinor" as amount from "bankCredits"
      where status = 'unmatched'`,
  },
];

export async function auditEscrow(ctx) {
  const problems = [];
  for (const check of CHECKS) problems.push(...(await compareWithLedger(ctx, { ...check, unit: 'cash' })));
  return problems;
}
