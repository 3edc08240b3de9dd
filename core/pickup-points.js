// What a pickup is worth. A line is { materialCode, centiKg, leftOutReason? }, and `materials` is a list of
// { code, pointsPerKg, minKg, co2KgPerKg }: the city's for a preview, a pickup's frozen `rates` after booking.
import { minorPerMajor, scaleHalfUp } from './money.js';
import { co2Centigrams, toCentiKg, toCo2Kg, toKg } from './weights.js';

export const LEFT_OUT_REASONS = ['not_there', 'contaminated', 'wrong_material', 'other'];
export const ZERO_REASONS = [...LEFT_OUT_REASONS, 'below_minimum', 'under_one_point'];

const sum = (lines, field) => lines.reduce((total, line) => total + line[field], 0);

export const isBelowMinimum = (centiKg, material) => centiKg < toCentiKg(material.minKg);

export const pointsFor = (centiKg, material) =>
  isBelowMinimum(centiKg, material) ? 0 : Math.floor((centiKg * material.pointsPerKg) / 100);

export function mergeLines(lines) {
  const merged = new Map();
  for (const { materialCode, centiKg, leftOutReason } of lines) {
    const earlier = merged.get(materialCode);
    const total = centiKg + (earlier?.centiKg ?? 0);
    const reason = total === 0 && (leftOutReason ?? earlier?.leftOutReason);
    merged.set(materialCode, { materialCode, centiKg: total, ...(reason && { leftOutReason: reason }) });
  }
  return [...merged.values()];
}

function zeroReasonOf({ centiKg, leftOutReason }, material) {
  if (centiKg === 0) return leftOutReason ?? 'not_there';
  return isBelowMinimum(centiKg, material) ? 'below_minimum' : 'under_one_point';
}

// Merges the lines and gives each its points, CO₂ and the reason for a zero, with their totals.
export function valueLines(lines, materials) {
  const valued = mergeLines(lines).map((line) => {
    const material = materials.find(({ code }) => code === line.materialCode);
    const points = pointsFor(line.centiKg, material);
    return {
      materialCode: line.materialCode,
      centiKg: line.centiKg,
      material,
      points,
      co2Centigrams: co2Centigrams(line.centiKg, Math.round(material.co2KgPerKg * 1000)),
      zeroReason: points ? null : zeroReasonOf(line, material),
    };
  });
  return {
    lines: valued,
    centiKg: sum(valued, 'centiKg'),
    points: sum(valued, 'points'),
    co2Centigrams: sum(valued, 'co2Centigrams'),
  };
}

// The terms are in thousandths of a major unit, so that the sum is exact until its one rounding.
export const collectorFee = (centiKg, { baseMilli, perKgMilli }, minorDigits) =>
  scaleHalfUp(baseMilli * 100 + perKgMilli * centiKg, minorPerMajor(minorDigits), 100_000);

// One line for every material that was announced or weighed, in kg.
export function receiptOf(estimated, verified, materials) {
  const announced = estimated.map(({ materialCode }) => ({ materialCode, centiKg: 0 }));
  const { lines, centiKg, points, co2Centigrams } = valueLines([...announced, ...verified], materials);
  const estimateOf = ({ materialCode }) => estimated.find((line) => line.materialCode === materialCode);
  return {
    items: lines.map((line) => ({
      materialCode: line.materialCode,
      estKg: estimateOf(line) ? toKg(estimateOf(line).centiKg) : null,
      verifiedKg: toKg(line.centiKg),
      pointsPerKg: line.material.pointsPerKg,
      minKg: line.material.minKg,
      points: line.points,
      co2Kg: toCo2Kg(line.co2Centigrams),
      zeroReason: line.zeroReason,
    })),
    kg: toKg(centiKg),
    points,
    co2Kg: toCo2Kg(co2Centigrams),
  };
}
