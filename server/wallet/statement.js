import { maskAccount } from '#core/payout-accounts.js';
import { freezesOf } from '../cases/cases.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage } from '../db/page.js';

const selectWallet = compileFirst((ctx, { userId }) =>
  ctx.db
    .selectFrom('wallets')
    .selectAll()
    .select((eb) => eb.exists(freezesOf(ctx, userId)).as('isFrozen'))
    .where('userId', '=', userId),
);

export const findWallet = (ctx, userId) => selectWallet(ctx, { userId });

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
    isUnderReview: Boolean(wallet.isFrozen),
  };
}

export const presentTxn = (ctx, txn) => ({
  ...txn,
  isCorrection: Boolean(txn.isCorrection),
  createdAt: ctx.iso(txn.createdAt),
});

const txnPage = compilePage(({ db }, { userId, type }, hasType) =>
  db
    .selectFrom('walletTxns')
    .selectAll()
    .where('userId', '=', userId)
    .$if(hasType, (query) => query.where('type', '=', type)),
);

export async function listTxns(ctx, user, query) {
  const page = await txnPage(ctx, { userId: user.id, ...query }, Boolean(query.type));
  return presentPage(page, (txn) => presentTxn(ctx, txn));
}
