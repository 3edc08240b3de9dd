import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFarFromEstimate, likelyWeight, presetsFor } from './pickup-estimates.js';
import { handoverPayload, readHandoverPayload } from './pickup-handover.js';
import { collectorFee, pointsFor, receiptOf, valueLines } from './pickup-points.js';
import { toCentiKg } from './weights.js';

const pet = { code: 'plastic_pet', pointsPerKg: 10, minKg: 0.5, co2KgPerKg: 1.15 };
const glass = { code: 'glass', pointsPerKg: 2, minKg: 0.1, co2KgPerKg: 0.31 };
const paper = { code: 'paper', pointsPerKg: 4, minKg: 1, co2KgPerKg: 3.91 };
const line = (material, centiKg, leftOutReason) => ({ materialCode: material.code, centiKg, leftOutReason });

test.each([
  [8.2, 15, 123],
  [1.15, 100, 115],
  [2.5, 10, 25],
  [0.5, 10, 5],
  [0.49, 10, 0],
])('%s kg at %s points a kg earns %s', (kg, pointsPerKg, points) => {
  expect(pointsFor(toCentiKg(kg), { ...pet, pointsPerKg })).toBe(points);
});

test('splitting a weight over several lines changes nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5000), { minLength: 1 }), (parts) => {
      const whole = parts.reduce((total, part) => total + part);
      const split = parts.map((part) => line(pet, part));
      expect(valueLines(split, [pet])).toEqual(valueLines([line(pet, whole)], [pet]));
    }),
  );
});

test.each([
  [250, 2, 113],
  [249, 2, 112],
  [1000, 0, 2],
  [999, 0, 1],
  [250, 3, 1125],
])('the fee for %s centiKg with %s minor digits is %s', (centiKg, minorDigits, fee) => {
  expect(collectorFee(centiKg, { baseMilli: 1000, perKgMilli: 50 }, minorDigits)).toBe(fee);
});

test('a receipt gives the reason for every zero, and light lines still count as diverted', () => {
  const rates = [pet, glass, paper];
  const receipt = receiptOf([line(pet, 300), line(paper, 200)], [line(pet, 40), line(glass, 30)], rates);
  expect(receipt).toMatchObject({ kg: 0.7, points: 0, co2Kg: 0.553 });
  expect(receipt.items.map(({ estKg, zeroReason }) => [estKg, zeroReason])).toEqual([
    [3, 'below_minimum'],
    [2, 'not_there'],
    [null, 'under_one_point'],
  ]);
  expect(receiptOf([line(pet, 300)], [line(pet, 0, 'contaminated')], rates).items[0].zeroReason).toBe(
    'contaminated',
  );
});

test.each([
  [2500, 300, true, 250],
  [25_000, 300, true, 250],
  [50, 500, true, 500],
  [2500, undefined, true, 250],
  [1000, 300, true, undefined],
  [1101, 300, true, undefined],
  [600, 300, false],
  [100, 20, false],
  [0, 900, false],
])('%s centiKg against an estimate of %s', (centiKg, estimate, isFar, likely) => {
  expect(isFarFromEstimate(centiKg, estimate)).toBe(isFar);
  if (isFar) expect(likelyWeight(centiKg, estimate)).toBe(likely);
});

test('a bag of plastic reaches its minimum, and an unknown material has no presets', () => {
  expect(pointsFor(presetsFor('plastic_pet')[0].centiKg, pet)).toBeGreaterThan(0);
  expect(presetsFor('gold')).toEqual([]);
});

test("a QR gives its code with the leading zero, unless it is another pickup's or not ours", () => {
  const payload = handoverPayload({ id: 'pickup-abc123', handoverCode: '012345' });
  expect(readHandoverPayload(payload, 'pickup-abc123')).toEqual({ value: '012345' });
  expect(readHandoverPayload('012345', 'pickup-abc123')).toEqual({ value: '012345' });
  expect(readHandoverPayload(payload, 'pickup-def456')).toEqual({ error: 'other_pickup' });
  expect(readHandoverPayload('https://example.com', 'pickup-abc123')).toEqual({
    error: 'not_a_handover_code',
  });
});
