import { collectorFee, mergeLines, valueLines } from '#core/pickup-points.js';
import { toCentiKg } from '#core/weights.js';
import { refuse } from './refusals.js';

// Gives the lines merged, or refuses those that the pickup's terms do not take.
export function checkLines(given, { rates, maxKg }) {
  const lines = mergeLines(given);
  for (const { materialCode, centiKg } of lines) {
    if (!rates.some(({ code }) => code === materialCode)) throw refuse.unknown_material({ materialCode });
    if (centiKg > toCentiKg(maxKg)) throw refuse.too_heavy({ materialCode, maxKg });
  }
  return lines;
}

export function checkLoad(given, terms) {
  const lines = checkLines(given, terms);
  if (!lines.some(({ centiKg }) => centiKg)) throw refuse.nothing_weighed();
  return lines;
}

export function worthOf(ctx, lines, terms) {
  const worth = valueLines(lines, terms.rates);
  return Object.assign(worth, { feeMinor: collectorFee(worth.centiKg, terms.fee, ctx.city.minorDigits) });
}

export const toHundredths = (number) => Math.round(number * 100) / 100;
