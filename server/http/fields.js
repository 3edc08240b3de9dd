// Input fields that many routes share.
import { z } from 'zod';
import { isBlank } from '#core/blank-text.js';
import { limits } from '#core/limits.js';
import { parseCode } from '#core/typed-numbers.js';
import { toCentiKg, toKg } from '#core/weights.js';
import { CURSOR_PATTERN } from '../db/page.js';
import { because } from '../input.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MAX_KG = 1_000_000;
const CONTROL_OR_BROKEN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const anyText = (max) =>
  z
    .string()
    .trim()
    .refine(
      (value) => value.length <= max || [...value].length <= max,
      because(`must be at most ${max} characters`, `يجب ألا يزيد على ${max} حرفًا`),
    )
    .refine(
      (value) => !CONTROL_OR_BROKEN.test(value),
      because('must not contain control characters', 'يجب ألا يحتوي على رموز تحكم'),
    )
    .meta({ maxLength: max });

export const text = (max) =>
  anyText(max).refine((value) => !isBlank(value), because('must not be empty', 'يجب ألا يكون فارغًا'));

// Blank becomes null; a field that was left out stays undefined.
export const optionalText = (max) =>
  anyText(max)
    .transform((value) => (isBlank(value) ? null : value))
    .nullish();

export const id = z.string().regex(/^[\w-]{1,64}$/);

// The code of a material, category or the like.
export const code = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z][a-z0-9_]{0,39}$/);

export const sixDigits = z
  .string()
  .max(64)
  .refine((value) => !parseCode(value).error, because('must be six digits', 'يجب أن يكون ستة أرقام'))
  .transform((value) => parseCode(value).value);

// Takes kg and gives centiKg.
export const kg = z
  .number()
  .min(0)
  .max(MAX_KG)
  .refine(
    (value) => toKg(toCentiKg(value)) === value,
    because('must have at most two decimals', 'يجب ألا يزيد على خانتين عشريتين'),
  )
  .transform(toCentiKg);

export const amountMinor = z.int().min(1).max(limits.amountMinor);

// Takes ISO 8601 with an offset and gives milliseconds.
export const time = z.iso
  .datetime({ offset: true })
  .refine((value) => /^(19[7-9]|2\d\d)\d/.test(value), because('is not a plausible time', 'ليس وقتًا معقولًا'))
  .transform(Date.parse);

export const pin = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

const fromQuery = (number) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), number);

export const queryPin = { lat: fromQuery(pin.lat), lng: fromQuery(pin.lng) };

export const paging = z.object({
  cursor: z.string().regex(CURSOR_PATTERN).optional(),
  limit: fromQuery(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
