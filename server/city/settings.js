import { z } from 'zod';
import { SLOT_HOURS } from '#core/pickup-states.js';
import { toCentiKg } from '#core/weights.js';
import { compileFirst } from '../db/compiled.js';
import { defineRefusals } from '../refusals.js';
import { store, storedValue } from './stored-values.js';

const whole = (min, max, preset, description) =>
  z.int().min(min).max(max).default(preset).describe(description);

// 1,000 basis points are 10%. A Milli amount is in thousandths of a major unit.
export const settingsSchema = z.object({
  platformFeeBasisPoints: whole(0, 10_000, 1000, 'Platform fee on a quote'),
  taxBasisPoints: whole(0, 10_000, 0, 'Tax on quote plus fee'),
  collectorBaseFeeMilli: whole(0, 1e9, 1000, 'Collector fee per pickup'),
  collectorFeePerKgMilli: whole(0, 1e8, 50, 'Collector fee per kg'),
  maxKgPerMaterial: whole(1, 10_000, 200, 'Most kg of one material in a pickup'),
  firstSlotHour: whole(0, 22, 8, 'Hour at which the first slot of a day starts'),
  lastSlotHour: whole(0, 22, 18, 'Hour at which the last slot of a day starts'),
  maxActiveJobs: whole(1, 100, 10, 'Most unfinished pickups that one collector can hold'),
  heavyResidentKg: whole(1, 1e6, 100, 'More kg than this from one resident in 24 h opens a case'),
  heavyCollectorKg: whole(1, 1e6, 1000, 'More kg than this by one collector in 24 h opens a case'),
  lowRatingStars: z.number().min(1).max(5).default(3.5).describe('A lower provider average opens a case'),
});

const defaults = settingsSchema.parse({});

// A query can select this as a column, and give that to settingsFrom.
export const storedSettings = (ctx) => storedValue(ctx, 'settings');

export const settingsFrom = (text) => ({ ...defaults, ...JSON.parse(text ?? '{}') });

const selectSettings = compileFirst(storedSettings);

export const readSettings = async (ctx) => settingsFrom((await selectSettings(ctx))?.value);

export async function changeSettings(ctx, changes) {
  const settings = { ...(await readSettings(ctx)), ...changes };
  await store(ctx, 'settings', settings);
  return settings;
}

const refuse = defineRefusals({
  slots_do_not_fit: [
    422,
    `Slots last ${SLOT_HOURS} hours, so the last must start with the first or an even number of hours after it.`,
    'مدة الفترة ساعتان، فيجب أن تبدأ الأخيرة مع الأولى أو بعدها بعدد زوجي من الساعات.',
  ],
  collector_limit_too_low: [
    422,
    "A collector's daily kg limit cannot be below a resident's.",
    'لا يمكن أن يقل الحد اليومي للجامع عن حد الساكن.',
  ],
  minimum_above_maximum: [
    422,
    ({ materialCode }) => `The minimum weight of ${materialCode} cannot exceed the most kg of one material.`,
    ({ materialCode }) => `لا يمكن أن يزيد الحد الأدنى لوزن ${materialCode} على الحد الأقصى للمادة.`,
  ],
});

// What no single field's range can say.
export function requireConsistent(settings, materials) {
  const span = settings.lastSlotHour - settings.firstSlotHour;
  if (span < 0 || span % SLOT_HOURS) throw refuse.slots_do_not_fit();
  if (settings.heavyCollectorKg < settings.heavyResidentKg) throw refuse.collector_limit_too_low();
  const unreachable = materials.find(({ minCentiKg }) => minCentiKg > toCentiKg(settings.maxKgPerMaterial));
  if (unreachable) throw refuse.minimum_above_maximum({ materialCode: unreachable.code });
}
