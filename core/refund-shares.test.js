import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceQuote, shareOut } from './quote-pricing.js';
import { earnedBehindRefund, spreadRefund } from './refund-shares.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test('the shares of a refund add up to it, and each is within its charge and a unit of its proportion', () => {
  const charge = fc.integer({ min: 1, max: 2_000_000_000 });
  fc.assert(
    fc.property(fc.array(charge, { minLength: 1 }), fc.maxSafeNat(), (charges, die) => {
      const refund = die % (sum(charges) + 1);
      const shares = spreadRefund(refund, charges);
      expect(sum(shares)).toBe(refund);
      for (const [index, share] of shares.entries()) {
        expect(share >= 0 && share <= charges[index]).toBe(true);
        expect(Math.abs(share - (refund * charges[index]) / sum(charges))).toBeLessThanOrEqual(1);
      }
      expect(spreadRefund(sum(charges), charges)).toEqual(charges);
    }),
  );
});

test('the refund of a single charge gives away what the provider earned', () => {
  const rates = { platformFeeBasisPoints: 1000, taxBasisPoints: 800 };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), fc.maxSafeNat(), (priceMinor, die) => {
      const [price, earned] = [priceQuote(priceMinor, rates), die % priceMinor];
      const { refundedMinor } = shareOut(price, earned);
      expect(earnedBehindRefund(price, [price.totalMinor], refundedMinor)).toBe(earned);
      expect(earnedBehindRefund(price, [price.totalMinor], price.totalMinor + 1)).toBeUndefined();
    }),
  );
});
