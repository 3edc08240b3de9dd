// A booking's money is held in its own ledger account, and leaves it once.
import { sql } from 'kysely';
import { shareOut } from '#core/quote-pricing.js';
import { closeCases } from '../cases/cases.js';
import { setColumns } from '../db/rows.js';
import { account } from '../ledger/accounts.js';
import { compareWithLedger } from '../ledger/audit.js';
import { moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { openRefund } from './refunds.js';

export const updateBooking = (ctx, id, changes) => setColumns(ctx, 'bookings', id, changes);

export const closeStuckCase = (ctx, { id }, resolution) =>
  closeCases(ctx, { refId: id, kinds: ['booking_stuck'], resolution });

export async function takeCharge(ctx, { id, residentId, amountMinor }, toAccount) {
  await postToLedger(ctx, id, [moveCash(amountMinor, account.outside, toAccount)]);
  await recordTxns(ctx, [
    { userId: residentId, type: 'service_payment', amountMinor: -amountMinor, refId: id },
  ]);
}

// Pays the provider earnedMinor of the quote and refunds the rest. The booking must be locked and open.
export async function closeEscrow(ctx, booking, { status, earnedMinor, closedBy }) {
  const { id, providerId } = booking;
  const { feeMinor, taxMinor, refundedMinor } = shareOut(booking, earnedMinor);
  const closedAt = ctx.clock.now();
  await updateBooking(ctx, id, { status, earnedMinor, refundedMinor, closedBy, closedAt, dueAt: null });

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
  if (refundedMinor) await openRefund(ctx, id, refundedMinor);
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
];

export async function auditEscrow(ctx) {
  const problems = [];
  for (const check of CHECKS) problems.push(...(await compareWithLedger(ctx, { ...check, unit: 'cash' })));
  return problems;
}
