import { z } from 'zod';
import { limits } from '#core/limits.js';
import { presentMaterial, readCategories, readMaterials } from '../city/catalog.js';
import { materialAnswer } from '../city/index.js';
import { readSettings, settingsSchema } from '../city/settings.js';
import { wholeList } from '../db/page.js';
import { pageOf } from '../http/answers.js';
import { code, kg, optionalText, text } from '../http/fields.js';
import { because } from '../input.js';
import { addCategory, editCategory, editMaterial, editSettings, presentCategory } from './catalog.js';

const MAX_POINTS_PER_KG = 100_000;
const MAX_CO2_KG_PER_KG = 1000;

const note = optionalText(limits.reason).describe('Why, for the action log');

// Strict, so that a misspelt field is refused and not ignored.
const changesTo = (fields) =>
  z
    .strictObject({ ...fields, note })
    .partial()
    .refine(
      (given) => Object.keys(fields).some((name) => given[name] !== undefined),
      because('Give at least one thing to change.', 'حدّد شيئًا واحدًا على الأقل لتغييره.'),
    );

const toGrams = (kilos) => Math.round(kilos * 1000);

const gramsFromKg = z
  .number()
  .min(0)
  .max(MAX_CO2_KG_PER_KG)
  .refine(
    (value) => toGrams(value) / 1000 === value,
    because('must have at most three decimals', 'يجب ألا يزيد على ثلاث خانات عشرية'),
  )
  .transform(toGrams);

// With their defaults, a change to one setting would reset all the others.
const settingsWithoutDefaults = Object.fromEntries(
  Object.entries(settingsSchema.shape).map(([name, field]) => [
    name,
    field.unwrap().describe(field.description),
  ]),
);

const categoryNames = {
  nameEn: text(limits.name).describe('Its name in English'),
  nameAr: text(limits.name).describe('Its name in Arabic'),
};

const categoryAnswer = z.object({
  code: z.string(),
  nameEn: z.string(),
  nameAr: z.string(),
  isOffered: z.boolean(),
});

export const catalogRoutes = [
  {
    method: 'GET',
    url: '/admin/settings',
    summary: "The city's fees, hours and limits",
    answer: settingsSchema,
    handle: (ctx) => readSettings(ctx),
  },
  {
    method: 'PATCH',
    url: '/admin/settings',
    summary: 'Change settings; pickups already booked and quotes already sent keep their rates',
    body: changesTo(settingsWithoutDefaults),
    answer: settingsSchema,
    handle: (ctx, { user, body }) => editSettings(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/admin/materials',
    summary: 'Materials with their rates',
    answer: pageOf(materialAnswer),
    handle: async (ctx) => wholeList((await readMaterials(ctx)).map(presentMaterial)),
  },
  {
    method: 'PATCH',
    url: '/admin/materials/:code',
    summary: "Change a material's rates; pickups already booked keep theirs",
    body: changesTo({
      pointsPerKg: z.int().min(0).max(MAX_POINTS_PER_KG).describe('Points for each verified kg'),
      minKg: kg.describe('A lighter load earns no points'),
      co2KgPerKg: gramsFromKg.describe('Kg of CO₂e saved by each kg'),
    }),
    answer: materialAnswer,
    handle: (ctx, { user, params, body }) => editMaterial(ctx, user, params.code.toLowerCase(), body),
  },
  {
    method: 'GET',
    url: '/admin/categories',
    summary: 'Service categories, offered or not',
    answer: pageOf(categoryAnswer),
    handle: async (ctx) => wholeList((await readCategories(ctx)).map(presentCategory)),
  },
  {
    method: 'POST',
    url: '/admin/categories',
    summary: 'Add a service category',
    body: z.object({
      code: code.describe('Its lasting name in the API, such as pest_control'),
      ...categoryNames,
      note,
    }),
    answer: categoryAnswer,
    handle: (ctx, { user, body }) => addCategory(ctx, user, body),
  },
  {
    method: 'PATCH',
    url: '/admin/categories/:code',
    summary: 'Rename a category, or stop or resume offering it; work under way goes on',
    body: changesTo({ ...categoryNames, isOffered: z.boolean().describe('Whether residents can choose it') }),
    answer: categoryAnswer,
    handle: (ctx, { user, params, body }) => editCategory(ctx, user, params.code.toLowerCase(), body),
  },
];
