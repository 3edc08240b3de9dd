import { MIN_CASH_POINTS, mostCashPoints } from './rewards.js';

// What a balance buys now (`has`: cash or offer) and what comes next (`next`, `pointsToGo`).
// `cashPoints` are those that can be cashed now, or the least that can. `offerPoints` buys the cheapest offer.
export function rewardOutlook(balance, offerPoints) {
  if (balance >= MIN_CASH_POINTS) return { has: 'cash', cashPoints: mostCashPoints(balance) };
  const towardsCash = { next: 'cash', pointsToGo: MIN_CASH_POINTS - balance, cashPoints: MIN_CASH_POINTS };
  if (!offerPoints || offerPoints >= MIN_CASH_POINTS) return towardsCash;
  if (balance >= offerPoints) return { has: 'offer', ...towardsCash };
  return { ...towardsCash, next: 'offer', pointsToGo: offerPoints - balance };
}
