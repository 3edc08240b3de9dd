// What becomes of a wallet whose owner has asked for deletion.
import { formatDecimal } from '#core/typed-numbers.js';
import { lockWallet } from '../ledger/ledger.js';
import { erasePayoutAccount, payoutDetails, toBeAgreed } from './payout-account.js';
import { startPayout, withdrawalOf } from './payouts.js';
import { findWallet, listTxns } from './statement.js';

async function outstanding(ctx, user) {
  const { pointsBalance, cashBalanceMinor } = await findWallet(ctx, user.id);
  const { pending } = await ctx.db
    .selectFrom('transfers')
    .select((eb) => eb.fn.sum('amountMinor').as('pending'))
    .where('userId', '=', user.id)
    .where('kind', '=', 'payout')
    .where('settledAt', 'is', null)
    .executeTakeFirst();
  return { pointsBalance, cashBalanceMinor, pendingPayoutMinor: pending ?? 0 };
}

async function lastIfFailed(ctx, user, type) {
  const [last] = (await listTxns(ctx, user, { type, limit: 1 })).items;
  return last?.status === 'failed' ? last : undefined;
}

// The payout that would settle with a leaver, if any. Points lapse at erasure, but not those whose
// redemption failed: their owner asked for the cash, and may have left believing that it was on its way.
async function owedPayout(ctx, user, { cashBalanceMinor, pointsBalance }) {
  if (cashBalanceMinor) return withdrawalOf(user, cashBalanceMinor);
  const failed = await lastIfFailed(ctx, user, 'points_redeemed_cash');
  if (!failed || -failed.points > pointsBalance) return undefined;
  const { type, userId, points, amountMinor } = failed;
  return { type, userId, points, amountMinor };
}

async function erasureBlockers(ctx, user) {
  const owed = await owedPayout(ctx, user, await findWallet(ctx, user.id));
  const { currency, minorDigits } = ctx.city;
  return owed ? [`${formatDecimal(Math.abs(owed.amountMinor), minorDigits)} ${currency} is still owed`] : [];
}

// Someone who has left can no longer add or mend a payout account. Without one that works, the payout skips
// the gateway and waits for the operator, who has their contact to arrange it.
async function payOutBalance(ctx, user) {
  const wallet = await lockWallet(ctx, user.id);
  const owed = await owedPayout(ctx, user, wallet);
  if (!owed) return;

  if (wallet.payoutAccount && !(await lastIfFailed(ctx, user, owed.type))) {
    await startPayout(ctx, owed, payoutDetails(wallet));
  } else {
    await startPayout({ ...ctx, gateway: null }, owed, toBeAgreed(user));
  }
}

export const leavingHooks = { outstanding, erasureBlockers, payOutBalance, eraseAccount: erasePayoutAccount };
