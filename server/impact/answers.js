import { z } from 'zod';

export const weightsAnswer = z.object({ kg: z.number(), co2Kg: z.number() });

export const impactSummaryAnswer = weightsAnswer.extend({ pickups: z.int() });

export const impactAnswer = impactSummaryAnswer.extend({
  materials: z.array(weightsAnswer.extend({ materialCode: z.string() })).describe('Heaviest first'),
  months: z.array(weightsAnswer.extend({ month: z.string() })).describe('The last six, oldest first'),
});
