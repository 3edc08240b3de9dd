import { expect, test } from 'vitest';
import { rewardOutlook } from './reward-outlook.js';

test.each([
  [294, null, { next: 'cash', pointsToGo: 706, cashPoints: 1000 }],
  [294, 1500, { next: 'cash', pointsToGo: 706, cashPoints: 1000 }],
  [294, 300, { next: 'offer', pointsToGo: 6, cashPoints: 1000 }],
  [300, 300, { has: 'offer', next: 'cash', pointsToGo: 700, cashPoints: 1000 }],
  [1294, 300, { has: 'cash', cashPoints: 1200 }],
])('%i points, with the cheapest offer at %s', (balance, offerPoints, outlook) => {
  expect(rewardOutlook(balance, offerPoints)).toEqual(outlook);
});
