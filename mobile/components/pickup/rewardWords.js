import { pointsToMinor } from '@greenstoop/core/money.js';
import { rewardOutlook } from '@greenstoop/core/reward-outlook.js';

// One line on what Home's balance buys now, or how far off the next reward is.
export function rewardWords(
  { pointsBalance, cheapestOfferPoints, isUnderReview },
  minorDigits,
  { t, format },
) {
  if (isUnderReview) return t('home.reward.held');
  const { has, next, pointsToGo, cashPoints } = rewardOutlook(pointsBalance, cheapestOfferPoints);
  return t(`home.reward.${has ? `has_${has}` : `next_${next}`}`, {
    points: pointsToGo && format.points(pointsToGo),
    cash: format.money(pointsToMinor(cashPoints, minorDigits)),
  });
}
