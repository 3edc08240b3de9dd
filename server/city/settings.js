import { z } from 'zod';
import { readStored, store } from './stored-values.js';

const whole = (min, max, preset, description) =>
  z.int().min(min).max(max).default(preset).describe(description);

export const settingsSchema = z.object({
  platformFeeBasisPoints: whole(0, 10_000, 1000, 'Platform fee on a quote; 1000 is 10%'),
  taxBasisPoints: whole(0, 10_000, 0, 'Tax on quote plus fee; 800 is 8%'),
  collectorBaseFeeMilli: whole(0, 1e9, 1000, 'Collector fee per pickup, in thousandths of a major unit'),
  collectorFeePerKgMilli: whole(0, 1e8, 50, 'Collector fee per kg, in thousandths of a major unit'),
  maxKgPerMaterial: whole(1, 10_000, 200, 'Most kg of one material in a pickup'),
  firstSlotHour: whole(0, 22, 8, 'Hour at which the first slot of a day starts'),
  lastSlotHour: whole(0, 22, 18, 'Hour at which the last slot of a day starts'),
  maxActiveJobs: whole(1, 100, 10, 'Most unfinished pickups that one collector can hold'),
  heavyResidentKg: whole(1, 1e6, 100, 'More kg than this from one resident in 24 h opens a case'),
  heavyCollectorKg: whole(1, 1e6, 1000, 'More kg than this by one collector in 24 h opens a case'),
  lowRatingStars: z.number().min(1).max(5).default(3.5).describe('A lower provider average opens a case'),
});

const defaults = settingsSchema.parse({});

export const readSettings = async (ctx) => ({ ...defaults, ...(await readStored(ctx, 'settings')) });

export async function changeSettings(ctx, changes) {
  const settings = { ...(await readSettings(ctx)), ...changes };
  await store(ctx, 'settings', settings);
  return settings;
}
