// What becomes of a wallet whose owner has asked for deletion.
import { formatDecimal } from '#core/typed-numbers.js';
import { lockWallet } from '../ledger/ledger.js';
import { payoutDetails, setPayoutAccount } from './payout-account.js';
import { startWithdrawal } from './payouts.js';
import { findWallet, listTxns } from './statement.js';

async function outstanding(ctx, user) {
  const { pointsBalance, cashBalanceMinor } = await findWallet(ctx, user.id);
  return { pointsBalance, cashBalanceMinor };
}

async function erasureBlockers(ctx, user) {
  const { cashBalanceMinor } = await findWallet(ctx, user.id);
  const { currency, minorDigits } = ctx.city;
  return cashBalanceMinor
    ? [`${formatDecimal(cashBalanceMinor, minorDigits)} ${currency} is still owed`]
    : [];
}

// Someone who has left can no longer add or mend a payout account. Without one that works, the payout skips
// the gateway and waits for the operator, who has their contact to arrange it.
async function payOutBalance(ctx, user) {
  const wallet = await lockWallet(ctx, user.id);
  if (!wallet.cashBalanceMinor) return;

  const { items } = await listTxns(ctx, user, { type: 'withdrawal', limit: 1 });
  if (wallet.payoutAccount && items[0]?.status !== 'failed') {
    await startWithdrawal(ctx, user.id, wallet.cashBalanceMinor, payoutDetails(wallet));
  } else {
    const details = { holder: user.name, account: `To be agreed with ${user.email ?? user.phone}` };
    await startWithdrawal({ ...ctx, gateway: null }, user.id, wallet.cashBalanceMinor, details);
  }
}

const eraseAccount = (ctx, user) => setPayoutAccount(ctx, user, { holder: null, account: null });

export const leavingHooks = { outstanding, erasureBlockers, payOutBalance, eraseAccount };
