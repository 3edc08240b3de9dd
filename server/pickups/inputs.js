import { z } from 'zod';
import { limits } from '#core/limits.js';
import { LEFT_OUT_REASONS } from '#core/pickup-points.js';
import { REJECT_REASONS } from '#core/pickup-states.js';
import { code, id, kg, optionalText, text, time } from '../http/fields.js';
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

export const booking = z
  .object({
    addressId: id,
    mode: z.enum(['now', 'scheduled']),
    slotStart: time.nullish(),
    estItems: estimatedItems,
    note: optionalText(limits.note),
    photoId: id.nullish(),
  })
  .refine(({ mode, slotStart }) => (mode === 'scheduled') === (slotStart != null), {
    ...because('is needed for a scheduled pickup, and only for that', 'مطلوب للاستلام المجدول فقط'),
    path: ['slotStart'],
  });

// Any other reason is kept as the note of "other".
export const rejection = z
  .object({
    reason: text(limits.reason).describe(`One of ${REJECT_REASONS.join(', ')}, or your own words`),
    note: optionalText(limits.reason),
  })
  .transform(({ reason, note }) => {
    const known = REJECT_REASONS.find((code) => code === reason.toLowerCase().replace(/[\s-]+/g, '_'));
    return known
      ? { reason: known, note }
      : { reason: 'other', note: [reason, note].filter(Boolean).join('\n') };
  });
