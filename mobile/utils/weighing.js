import { isFarFromEstimate } from '@greenstoop/core/pickup-estimates.js';
import { collectorFee, valueLines } from '@greenstoop/core/pickup-points.js';
import { parseWeight, toCentiKg, toKg } from '@greenstoop/core/weights.js';

const KEYPAD_TEXT = /^\d{0,5}(\.\d{0,2})?$/;

// The text after a key of the keypad: a digit, "." or "erase".
export function afterKey(text, key) {
  if (key === 'erase') return text.slice(0, -1);
  const next = (text + key).replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  return KEYPAD_TEXT.test(next) ? next : text;
}

function readLine(job, materialCode, { text = '', leftOutReason, confirmed }) {
  const estimated = job.estItems.find((item) => item.materialCode === materialCode);
  const estimate = estimated && toCentiKg(estimated.kg);
  const { value, error } = leftOutReason ? { value: 0 } : parseWeight(text);
  const fault = value > toCentiKg(job.maxKg) ? 'too_heavy' : error;
  const centiKg = fault ? 0 : value;
  return {
    materialCode,
    text,
    estimate,
    centiKg,
    leftOutReason,
    isDone: !fault,
    needsReason: value === 0 && !leftOutReason,
    error: fault === 'empty' ? undefined : fault,
    isDoubtful: confirmed !== centiKg && isFarFromEstimate(centiKg, estimate),
  };
}

// What the typed weights come to. `weights` is by material: { text, leftOutReason, confirmed }.
export function readWeights(job, weights = {}, minorDigits) {
  const codes = new Set([...job.estItems.map((item) => item.materialCode), ...Object.keys(weights)]);
  const read = [...codes].map((code) => readLine(job, code, weights[code] ?? {}));
  const { lines, centiKg, points } = valueLines(read, job.rates);
  return {
    lines: read.map((line, index) => ({ ...lines[index], ...line })),
    kg: toKg(centiKg),
    points,
    feeMinor: centiKg ? collectorFee(centiKg, job.feeTerms, minorDigits) : 0,
  };
}

// The step that hands the weights in, as [action, body].
export function weighingStep(job, { code, collectedAt }, lines) {
  const items = lines.map(({ materialCode, centiKg, leftOutReason }) => ({
    materialCode,
    verifiedKg: toKg(centiKg),
    leftOutReason,
  }));
  return code
    ? ['complete', { pickupId: job.id, code, items, collectedAt }]
    : ['without_code', { items, collectedAt }];
}
