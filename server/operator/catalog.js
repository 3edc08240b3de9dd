import { isDeepStrictEqual } from 'node:util';
import { logAction } from '../cases/action-log.js';
import { publishChange } from '../changes/publish.js';
import { offeredCodes, presentMaterial, readCategories, readMaterials } from '../city/catalog.js';
import { changeSettings, readSettings, requireConsistent } from '../city/settings.js';
import { runHooks } from '../hooks.js';
import { defineRefusals, orNotFound } from '../refusals.js';

const MAX_CATEGORIES = 50;

const refuse = defineRefusals({
  category_exists: [409, 'A category already has that code.', 'توجد فئة بهذا الرمز بالفعل.'],
  too_many_categories: [
    422,
    `A city can have ${MAX_CATEGORIES} categories.`,
    `الحد الأقصى ${MAX_CATEGORIES} فئة للمدينة.`,
  ],
  last_category: [422, 'At least one category must stay on offer.', 'يجب أن تبقى فئة واحدة على الأقل متاحة.'],
});

// Changes are checked against each other, so operators make them one at a time.
const lockCatalog = ({ db, dialect }) =>
  db.selectFrom('settings').select('name').where('name', '=', 'city').$call(dialect.lock).execute();

const findByCode = (rows, code) => orNotFound(rows.find((row) => row.code === code));

const updateByCode = ({ db }, table, code, changes) =>
  db.updateTable(table).set(changes).where('code', '=', code).returningAll().executeTakeFirst();

// Logs each figure that differs, tells the open apps, and gives `after`.
async function logChange(ctx, operator, { before, after, ...entry }) {
  const changed = Object.keys(after).filter((name) => !isDeepStrictEqual(after[name], before[name]));
  const valuesIn = (record) => Object.fromEntries(changed.map((name) => [name, record[name]]));
  await logAction(ctx, operator, { ...entry, details: { from: valuesIn(before), to: valuesIn(after) } });
  await publishChange(ctx, 'everyone', 'config');
  return after;
}

export async function editSettings(ctx, operator, { note, ...changes }) {
  await lockCatalog(ctx);
  const before = await readSettings(ctx);
  const after = await changeSettings(ctx, changes);
  requireConsistent(after, await readMaterials(ctx));
  await runHooks(ctx, 'settingsChanged', { before, after });
  return logChange(ctx, operator, { action: 'settings.changed', refId: 'settings', note, before, after });
}

export async function editMaterial(ctx, operator, code, { note, ...rates }) {
  await lockCatalog(ctx);
  const before = presentMaterial(findByCode(await readMaterials(ctx), code));
  const columns = {
    pointsPerKg: rates.pointsPerKg,
    minCentiKg: rates.minKg,
    co2GramsPerKg: rates.co2KgPerKg,
  };
  const material = await updateByCode(ctx, 'materials', code, columns);
  requireConsistent(await readSettings(ctx), [material]);
  const after = presentMaterial(material);
  return logChange(ctx, operator, { action: 'material.changed', refId: code, note, before, after });
}

export const presentCategory = ({ code, nameEn, nameAr, retiredAt }) => ({
  code,
  nameEn,
  nameAr,
  isOffered: retiredAt === null,
});

export async function addCategory(ctx, operator, { note, ...category }) {
  await lockCatalog(ctx);
  const others = await readCategories(ctx);
  if (others.some(({ code }) => code === category.code)) throw refuse.category_exists();
  if (others.length >= MAX_CATEGORIES) throw refuse.too_many_categories();
  await ctx.db
    .insertInto('categories')
    .values({ ...category, position: others.length })
    .execute();
  await logAction(ctx, operator, { action: 'category.added', refId: category.code, note, details: category });
  await publishChange(ctx, 'everyone', 'config');
  return presentCategory({ ...category, retiredAt: null });
}

export async function editCategory(ctx, operator, code, { note, isOffered, ...names }) {
  await lockCatalog(ctx);
  const before = presentCategory(findByCode(await readCategories(ctx), code));
  const offer = isOffered === undefined ? {} : { retiredAt: isOffered ? null : ctx.clock.now() };
  const after = presentCategory(await updateByCode(ctx, 'categories', code, { ...names, ...offer }));
  if (!offeredCodes(await readCategories(ctx)).length) throw refuse.last_category();
  return logChange(ctx, operator, { action: 'category.changed', refId: code, note, before, after });
}
