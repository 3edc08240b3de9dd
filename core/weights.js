// Inside the system a weight is a whole number of hundredths of a kg (centiKg).
import { parseDecimal } from './typed-numbers.js';

const KG_UNIT = /\s*(kgs?|kilos?|كغ|كغم|كجم|كيلو)\.?\s*$/i;

export const toCentiKg = (kg) => Math.round(kg * 100);
export const toKg = (centiKg) => centiKg / 100;

export const parseWeight = (text) => parseDecimal(text.replace(KG_UNIT, ''), 2);

// CO₂ is kept in centigrams, the exact product of centiKg and a factor in grams per kg.
export const co2Centigrams = (centiKg, co2GramsPerKg) => centiKg * co2GramsPerKg;
export const toCo2Kg = (centigrams) => centigrams / 100_000;
