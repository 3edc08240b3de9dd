import { applyRate, scaleHalfUp } from './money.js';

// The provider receives priceMinor and the resident pays totalMinor.
export function priceQuote(priceMinor, { platformFeeBasisPoints, taxBasisPoints }) {
  const feeMinor = applyRate(priceMinor, platformFeeBasisPoints);
  const taxMinor = applyRate(priceMinor + feeMinor, taxBasisPoints);
  return { priceMinor, feeMinor, taxMinor, totalMinor: priceMinor + feeMinor + taxMinor };
}

// Divides a held payment when the provider earns this much of the quote. Fee and tax follow in proportion.
export function shareOut({ priceMinor, feeMinor, taxMinor }, earnedMinor) {
  const kept = {
    earnedMinor,
    feeMinor: scaleHalfUp(feeMinor, earnedMinor, priceMinor),
    taxMinor: scaleHalfUp(taxMinor, earnedMinor, priceMinor),
  };
  const refundedMinor = priceMinor - earnedMinor + (feeMinor - kept.feeMinor) + (taxMinor - kept.taxMinor);
  return { ...kept, refundedMinor };
}
