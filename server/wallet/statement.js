import { maskAccount } from '#core/payout-accounts.js';
import { isFrozen } from '../cases/cases.js';
import { presentPage, readPage } from '../db/page.js';

export const findWallet = ({ db }, userId) =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirst();

export async function showWallet(ctx, user) {
  const wallet = await findWallet(ctx, user.id);
  return {
    userId: user.id,
    pointsBalance: wallet.pointsBalance,
    cashBalanceMinor: wallet.cashBalanceMinor,
    currency: ctx.city.currency,
    payoutAccount: wallet.payoutAccount && {
      holder: wallet.payoutHolder,
      account: maskAccount(wallet.payoutAccount),
    },
    isUnderReview: await isFrozen(ctx, user.id),
  };
}

export const presentTxn = (ctx, txn) => ({
  ...txn,
  isCorrection: Boolean(txn.isCorrection),
  createdAt: ctx.iso(txn.createdAt),
});

export async function listTxns(ctx, user, { type, ...paging }) {
  const txns = ctx.db
    .selectFrom('walletTxns')
    .selectAll()
    .where('userId', '=', user.id)
    .$if(Boolean(type), (query) => query.where('type', '=', type));
  return presentPage(await readPage(txns, paging), (txn) => presentTxn(ctx, txn));
}
