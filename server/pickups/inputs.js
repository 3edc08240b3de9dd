import { z } from 'zod';
import { limits } from '#core/limits.js';
import { LEFT_OUT_REASONS } from '#core/pickup-points.js';
import { REJECT_REASONS, REPEAT_WEEKS } from '#core/pickup-states.js';
import { code, id, kg, optionalText, pin, text, time } from '../http/fields.js';
import { because } from '../input.js';

const MAX_LINES = 50;

const linesOf = (line) => z.array(line).min(1).max(MAX_LINES);

const estimatedItems = linesOf(
  z
    .object({
      materialCode: code,
      kg: kg.refine(Boolean, because('must be above zero', 'يجب أن يزيد على صفر')),
    })
    .transform(({ materialCode, kg }) => ({ materialCode, centiKg: kg })),
);

export const weighedItems = linesOf(
  z
    .object({ materialCode: code, verifiedKg: kg, leftOutReason: z.enum(LEFT_OUT_REASONS).nullish() })
    .transform(({ verifiedKg, ...line }) => ({ ...line, centiKg: verifiedKg })),
);

export const takenAt = time.optional().describe('When it happened on the phone, if that was earlier');

// When and where a step was taken.
export const whereabouts = z.object(pin).partial().extend({ at: takenAt });

const details = z.object({
  addressId: id,
  estItems: estimatedItems,
  note: optionalText(limits.note),
  photoId: id.nullish(),
  leftOutside: z.boolean().transform(Number).optional().describe('The code is written on the bag'),
});

export const booking = details
  .extend({
    mode: z.enum(['now', 'scheduled']),
    slotStart: time.nullish(),
    repeatWeeks: z.literal(REPEAT_WEEKS).nullish(),
  })
  .refine(({ mode, slotStart }) => (mode === 'scheduled') === (slotStart != null), {
    ...because('is needed for a scheduled pickup, and only for that', 'مطلوب للاستلام المجدول فقط'),
    path: ['slotStart'],
  })
  .refine(({ mode, repeatWeeks }) => mode === 'scheduled' || !repeatWeeks, {
    ...because('needs a scheduled pickup', 'يتطلب استلامًا مجدولًا'),
    path: ['repeatWeeks'],
  });

export const edit = details.partial().extend({
  andLater: z.boolean().optional().describe('Also the later pickups of its series, but for the photo'),
});

// Any other reason is kept as the note of "other".
export const rejection = whereabouts
  .extend({
    reason: text(limits.reason).describe(`One of ${REJECT_REASONS.join(', ')}, or your own words`),
    note: optionalText(limits.reason),
    photoId: id.nullish(),
  })
  .transform(({ reason, note, ...rest }) => {
    const known = REJECT_REASONS.find((code) => code === reason.toLowerCase().replace(/[\s-]+/g, '_'));
    return known
      ? { ...rest, reason: known, note }
      : { ...rest, reason: 'other', note: [reason, note].filter(Boolean).join('\n') };
  });
