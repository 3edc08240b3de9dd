// Wallet transactions are the user's view of the ledger. Points and amounts are signed as the user sees them:
// positive comes to them, negative leaves them.
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { compileInsert } from '../db/rows.js';

export const TXN_TYPES = [
  'points_earned',
  'points_redeemed_cash',
  'points_offer',
  'points_donated',
  'collector_fee',
  'service_payment',
  'service_earning',
  'withdrawal',
  'refund',
];

// The other types' money goes to or from the user's card or bank without passing through the wallet.
export const CASH_BALANCE_TYPES = ['collector_fee', 'service_earning', 'withdrawal'];

const insertTxns = compileInsert('walletTxns');

export async function recordTxns(ctx, txns) {
  const rows = txns.map(({ isCorrection = false, ...txn }) => ({
    id: newId(),
    points: 0,
    amountMinor: 0,
    status: 'done',
    createdAt: ctx.clock.now(),
    ...txn,
    isCorrection: Number(isCorrection),
  }));
  await insertTxns(ctx, rows);
  await publishChange(
    ctx,
    rows.map(({ userId }) => userId),
    'wallet',
  );
  return rows;
}

// Gives the row, or undefined if it was no longer pending.
export async function settleTxn(ctx, id, status) {
  const txn = await ctx.db
    .updateTable('walletTxns')
    .set({ status })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (txn) await publishChange(ctx, [txn.userId], 'wallet');
  return txn;
}
