import { POINTS_PER_MAJOR_UNIT, pointsToMinor } from '#core/money.js';
import { MIN_CASH_POINTS, MIN_DONATION_POINTS, cashProblem } from '#core/rewards.js';
import { requireNotFrozen } from '../cases/cases.js';
import { balanceRefusals, lockWallet } from '../ledger/ledger.js';
import { defineRefusals } from '../refusals.js';
import { requestPayout } from '../wallet/payouts.js';

const refuse = {
  ...balanceRefusals,
  ...defineRefusals({
    below_cash_minimum: [
      422,
      `The minimum for cash is ${MIN_CASH_POINTS.toLocaleString('en')} points.`,
      `الحد الأدنى للاستبدال النقدي ${MIN_CASH_POINTS} نقطة.`,
    ],
    not_whole_hundreds: [
      422,
      `Cash is redeemed in multiples of ${POINTS_PER_MAJOR_UNIT} points.`,
      `الاستبدال النقدي بمضاعفات ${POINTS_PER_MAJOR_UNIT} نقطة.`,
    ],
    below_donation_minimum: [
      422,
      `The minimum donation is ${MIN_DONATION_POINTS} points.`,
      `الحد الأدنى للتبرع ${MIN_DONATION_POINTS} نقطة.`,
    ],
    out_of_stock: [422, 'This offer is out of stock.', 'نفدت كمية هذا العرض.'],
    offer_expired: [422, 'This offer has expired.', 'انتهت صلاحية هذا العرض.'],
  }),
};

// Gives the locked wallet if problemWith(balance) finds nothing. The lock comes first, so that a heavy
// pickup's points and the case that freezes them are seen together.
export async function walletToSpendFrom(ctx, user, problemWith) {
  const wallet = await lockWallet(ctx, user.id);
  const problem = problemWith(wallet.pointsBalance);
  if (problem) throw refuse[problem]();
  await requireNotFrozen(ctx, user.id);
  return wallet;
}

export async function redeemCash(ctx, user, { points }) {
  const wallet = await walletToSpendFrom(ctx, user, (balance) => cashProblem(points, balance));
  const amountMinor = pointsToMinor(points, ctx.city.minorDigits);
  const txn = { type: 'points_redeemed_cash', userId: user.id, points: -points, amountMinor };
  return requestPayout(ctx, txn, wallet);
}
