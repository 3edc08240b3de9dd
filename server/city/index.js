import { z } from 'zod';
import { expiry } from '../deadlines/deadlines.js';
import { instant } from '../http/answers.js';
import { offeredCodes, presentMaterial, readCategories, readMaterials } from './catalog.js';
import { nextClockChange } from './clock-change.js';
import { shownFields } from './setting-fields/all.js';
import { readSettings } from './settings.js';
import { supportAnswer, supportOf } from './support.js';
import { windowRoute } from './wall-clock.js';

export const materialAnswer = z.object({
  code: z.string(),
  pointsPerKg: z.int(),
  minKg: z.number(),
  co2KgPerKg: z.number(),
});

const publicSettings = z.object(shownFields);

const routes = [
  {
    method: 'GET',
    url: '/config',
    summary: "The city's time, currency, rates and categories",
    access: 'anyone',
    answer: z.object({
      now: instant,
      currency: z.string(),
      minorDigits: z.int(),
      timeZone: z.string(),
      nextClockChange: instant.nullable(),
      support: supportAnswer,
      demo: z.boolean(),
      centre: z.object({ lat: z.number(), lng: z.number() }).nullable(),
      acceptsPayments: z.boolean().describe('By card or by transfer'),
      acceptsCards: z.boolean(),
      categories: z.array(z.string()),
      categoryNames: z.record(z.string(), z.object({ en: z.string(), ar: z.string() })),
      materials: z.array(materialAnswer),
      settings: publicSettings,
    }),
    async handle(ctx) {
      const { currency, minorDigits, timeZone, isDemo } = ctx.city;
      const [categories, materials, settings] = await Promise.all([
        readCategories(ctx),
        readMaterials(ctx),
        readSettings(ctx),
      ]);
      return {
        now: ctx.iso(ctx.clock.now()),
        currency,
        minorDigits,
        timeZone,
        nextClockChange: nextClockChange(ctx),
        support: supportOf(ctx, settings),
        demo: isDemo,
        centre: ctx.centre ?? null,
        acceptsPayments: Boolean(ctx.gateway || settings.transferInstructions),
        acceptsCards: Boolean(ctx.gateway),
        categories: offeredCodes(categories),
        categoryNames: Object.fromEntries(
          categories.map((row) => [row.code, { en: row.nameEn, ar: row.nameAr }]),
        ),
        materials: materials.map(presentMaterial),
        settings: publicSettings.parse(settings),
      };
    },
  },
  windowRoute,
];

export default { routes, deadlines: [expiry('allowances')] };
