import { toKg } from '#core/weights.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  unknown_category: [
    422,
    ({ category }) => `"${category}" is not a service category in this city.`,
    ({ category }) => `"${category}" ليست من فئات الخدمات في هذه المدينة.`,
  ],
});

export const readMaterials = ({ db }) => db.selectFrom('materials').selectAll().orderBy('position').execute();

export const readCategories = ({ db }) =>
  db.selectFrom('categories').selectAll().orderBy('position').execute();

export const offeredCodes = (categories) =>
  categories.filter((category) => category.retiredAt === null).map((category) => category.code);

export async function requireCategories(ctx, codes) {
  const offered = offeredCodes(await readCategories(ctx));
  const category = codes.find((code) => !offered.includes(code));
  if (category) throw refuse.unknown_category({ category });
}

export const presentMaterial = ({ code, pointsPerKg, minCentiKg, co2GramsPerKg }) => ({
  code,
  pointsPerKg,
  minKg: toKg(minCentiKg),
  co2KgPerKg: co2GramsPerKg / 1000,
});
