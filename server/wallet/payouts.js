// A payout's wallet transaction and its transfer share one id. What it costs the user is taken at once and
// held in the payouts account until the transfer settles.
import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { askedTransfer, openTransfer } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { compareWithLedger } from '../ledger/audit.js';
import { moveCash, movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns, settleTxn } from '../ledger/wallet-txns.js';
import { defineAllowance } from '../limits/allowance.js';
import { notify } from '../notices/notify.js';
import { payoutDetails } from './payout-account.js';
import { findWallet, presentTxn } from './statement.js';

const PURPOSE = 'wallet_payout';

function holdingMoves({ type, userId, points, amountMinor }) {
  if (type === 'withdrawal') return [moveCash(-amountMinor, account.user(userId), account.payouts)];
  return [
    movePoints(-points, account.user(userId), account.rewardsFunding),
    moveCash(amountMinor, account.rewardsFunding, account.payouts),
  ];
}

const reversed = (move) => ({ ...move, fromAccount: move.toAccount, toAccount: move.fromAccount });

// `txn` is { type, userId, points?, amountMinor }, signed as the user sees it. Gives the payout's id.
export async function startPayout(ctx, txn, details) {
  const id = newId();
  await postToLedger(ctx, id, holdingMoves(txn));
  await recordTxns(ctx, [{ ...txn, id, refId: id, status: 'pending' }]);
  return openTransfer(ctx, {
    id,
    kind: 'payout',
    purpose: PURPOSE,
    refId: id,
    userId: txn.userId,
    amountMinor: Math.abs(txn.amountMinor),
    details,
  });
}

export const withdrawalOf = (user, amountMinor) => ({
  type: 'withdrawal',
  userId: user.id,
  amountMinor: -amountMinor,
});

// Banks charge for each payout, and without a gateway each is a row of the operator's work.
const payoutsADay = defineAllowance({
  code: 'too_many_payouts',
  max: async (ctx) => (await readSettings(ctx)).maxPayoutsPerDay,
  per: DAY,
  en: (max) => `You can ask for ${max} payouts a day.`,
  ar: (max) => `الحد اليومي لطلبات الصرف ${max}.`,
});

// A payout that the user asks for, to the account in their wallet.
export async function requestPayout(ctx, txn, wallet) {
  const details = payoutDetails(wallet);
  await payoutsADay.spend(ctx, txn.userId);
  return startPayout(ctx, txn, details);
}

export const withdraw = async (ctx, user, { amountMinor }) =>
  requestPayout(ctx, withdrawalOf(user, amountMinor), await findWallet(ctx, user.id));

// A route's `finish`: the transaction as it stands once the gateway has been asked.
export async function finishPayout(ctx, call, id) {
  await askedTransfer(ctx, id);
  const txn = await ctx.db.selectFrom('walletTxns').selectAll().where('id', '=', id).executeTakeFirst();
  return presentTxn(ctx, txn);
}

export const payoutPurposes = {
  [PURPOSE]: {
    async succeeded(ctx, { id, userId, amountMinor }) {
      await settleTxn(ctx, id, 'done');
      await postToLedger(ctx, id, [moveCash(amountMinor, account.payouts, account.outside)]);
      await notify(ctx, userId, 'payout_succeeded', { txnId: id, amountMinor });
    },
    async failed(ctx, { id, userId, amountMinor }) {
      const txn = await settleTxn(ctx, id, 'failed');
      await postToLedger(ctx, id, holdingMoves(txn).map(reversed));
      await notify(ctx, userId, 'payout_failed', { txnId: id, amountMinor });
    },
  },
};

export const auditPayouts = (ctx) =>
  compareWithLedger(ctx, {
    unit: 'cash',
    prefix: account.payouts,
    source: 'the payouts that have not settled',
    expected: sql`select ${sql.lit(account.payouts)} as account, "amountMinor" as amount from transfers
      where purpose = ${PURPOSE} and "settledAt" is null`,
  });
