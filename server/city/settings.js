import { z } from 'zod';
import { SLOT_HOURS } from '#core/pickup-states.js';
import { toCentiKg } from '#core/weights.js';
import { compileFirst } from '../db/compiled.js';
import { defineRefusals } from '../refusals.js';
import { settingFields } from './setting-fields/all.js';
import { store, storedValue } from './stored-values.js';

export const settingsSchema = z.object(settingFields);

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
