import { presentPage, readPage } from '../db/page.js';

export const findWallet = ({ db }, userId) =>
  db.selectFrom('wallets').selectAll().where('userId', '=', userId).executeTakeFirst();

export async function showWallet(ctx, user) {
  const { userId, pointsBalance, cashBalanceMinor } = await findWallet(ctx, user.id);
  return { userId, pointsBalance, cashBalanceMinor, currency: ctx.city.currency };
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
