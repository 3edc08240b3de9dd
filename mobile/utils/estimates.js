// A resident's estimate of one material is `{ text, container }`: the kg as typed, and the container counted in.
import { presetsFor } from '@greenstoop/core/pickup-estimates.js';
import { parseWeight, toCentiKg, toKg } from '@greenstoop/core/weights.js';

const ONE_KG = 100;

export const estimateOf = (centiKg, container) => ({ text: String(toKg(centiKg)), container });

export function firstEstimate({ code, minKg }) {
  const [smallest] = presetsFor(code);
  return smallest
    ? estimateOf(smallest.centiKg, smallest.container)
    : estimateOf(Math.max(ONE_KG, toCentiKg(minKg)));
}

// Gives `centiKg` or a `problem`; `step` is what plus and minus change, and `count` the whole containers, if so.
export function readEstimate({ text, container }, materialCode, maxKg) {
  const { value, error } = parseWeight(text);
  const preset = presetsFor(materialCode).find((one) => one.container === container);
  const step = preset?.centiKg ?? ONE_KG;
  const problem = error ?? (value === 0 ? 'zero' : value > toCentiKg(maxKg) && 'too_heavy');
  if (problem) return { problem, step };
  return { centiKg: value, step, count: preset && value % step === 0 ? value / step : undefined };
}
