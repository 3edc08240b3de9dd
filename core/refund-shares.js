import { scaleHalfUp } from './money.js';

// Spreads a refund over the charges in proportion. Rounding the running total, and not each share, makes
// the shares add up exactly, with none above its charge.
export function spreadRefund(refundMinor, chargesMinor) {
  const totalMinor = chargesMinor.reduce((sum, charge) => sum + charge, 0);
  const refundedUpTo = (chargedMinor) => scaleHalfUp(refundMinor, chargedMinor, totalMinor);
  let chargedMinor = 0;
  return chargesMinor.map((charge) => {
    chargedMinor += charge;
    return refundedUpTo(chargedMinor) - refundedUpTo(chargedMinor - charge);
  });
}
