import { maskAccount } from '#core/payout-accounts.js';
import { toKg } from '#core/weights.js';
import { cityFreezes, freezesOf } from '../cases/cases.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage } from '../db/page.js';

const selectWallet = compileFirst((ctx, { userId }) =>
  ctx.db
    .selectFrom('wallets')
    .selectAll()
    .select((eb) => [
      eb.exists(freezesOf(ctx, userId)).as('isFrozen'),
      eb.exists(cityFreezes(ctx)).as('isCityFrozen'),
    ])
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
    isCityOnHold: Boolean(wallet.isCityFrozen),
  };
}

export const presentTxn = (ctx, txn) => ({
  id: txn.id,
  userId: txn.userId,
  type: txn.type,
  points: txn.points,
  amountMinor: txn.amountMinor,
  refId: txn.refId,
  status: txn.status,
  isCorrection: Boolean(txn.isCorrection),
  createdAt: ctx.iso(txn.createdAt),
});

const withSubjects = ({ db }, page) =>
  db
    .selectFrom(page.as('txns'))
    .leftJoin('pickups', 'pickups.id', 'txns.refId')
    .leftJoin('vouchers', 'vouchers.id', 'txns.refId')
    .leftJoin('charities', 'charities.id', 'txns.refId')
    .leftJoin('payments', 'payments.id', 'txns.refId')
    .leftJoin('serviceRequests', 'serviceRequests.id', 'payments.requestId')
    .leftJoin('bookings', 'bookings.id', 'payments.id')
    .leftJoin('users as resident', 'resident.id', 'bookings.residentId')
    .leftJoin('users as provider', 'provider.id', 'bookings.providerId')
    .selectAll('txns')
    .select(['pickups.centiKg', 'pickups.verified', 'vouchers.title', 'vouchers.partnerName'])
    .select(['charities.name as charityName', 'payments.requestId', 'serviceRequests.category'])
    .select(['bookings.providerId', 'resident.name as residentName', 'provider.name as providerName'])
    .orderBy('txns.createdAt', 'desc')
    .orderBy('txns.id', 'desc');

const txnPage = compilePage(
  ({ db }, { userId, type }, hasType) =>
    db
      .selectFrom('walletTxns')
      .selectAll()
      .where('userId', '=', userId)
      .$if(hasType, (query) => query.where('type', '=', type)),
  { around: withSubjects },
);

const materialsIn = (lines) => lines.filter(({ centiKg }) => centiKg).map(({ materialCode }) => materialCode);

function subjectOf(row) {
  const { refId: id, category } = row;
  if (row.verified) {
    return {
      kind: 'pickup',
      id,
      kg: toKg(row.centiKg),
      materialCodes: materialsIn(JSON.parse(row.verified)),
    };
  }
  if (row.providerId) {
    const name = row.providerId === row.userId ? row.residentName : row.providerName;
    return { kind: 'booking', id, category, name };
  }
  // A payment that came too late to book.
  if (row.requestId) return { kind: 'request', id: row.requestId, category };
  if (row.title) return { kind: 'voucher', id, title: row.title, name: row.partnerName };
  return row.charityName ? { kind: 'charity', id, name: row.charityName } : null;
}

export async function listTxns(ctx, user, query) {
  const page = await txnPage(ctx, { userId: user.id, ...query }, Boolean(query.type));
  return presentPage(page, (row) => Object.assign(presentTxn(ctx, row), { subject: subjectOf(row) }));
}
