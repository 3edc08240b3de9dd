import { scaleHalfUp } from './money.js';
import { shareOut } from './quote-pricing.js';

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

// What the provider earned if one charge came back whole, or else if this much of the first one did.
// Undefined if no outcome gives such a refund.
export function earnedBehindRefund(price, chargesMinor, refundMinor) {
  if (chargesMinor.includes(refundMinor)) return 0;
  const refundAt = (earnedMinor) => spreadRefund(shareOut(price, earnedMinor).refundedMinor, chargesMinor)[0];
  let [low, high] = [0, price.priceMinor];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (refundAt(middle) > refundMinor) low = middle + 1;
    else high = middle;
  }
  return refundAt(low) === refundMinor ? low : undefined;
}
