// Reads an option as people type it, and gives what the API's field takes. The API's schema still decides.
import { TZDate } from '@date-fns/tz';
import { parseMoney } from '#core/money.js';
import { parseDecimal, plainDigits } from '#core/typed-numbers.js';
import { parseWeight, toKg } from '#core/weights.js';
import { cityDate } from '../city/time.js';
import { StartupError } from '../config.js';

const CAUSES = {
  empty: 'is empty',
  negative: 'cannot be negative',
  not_a_number: 'is not a number',
  unclear_separator: 'could mean thousands or decimals. Type it without grouping, as 1250 or 1.25',
  too_many_decimals: 'has too many decimals',
  other_currency: "is not in the city's currency",
  too_large: 'is too large',
  not_yes_or_no: 'must be yes or no',
  not_a_day: 'must be a day such as 2027-03-31',
  not_a_time: 'must be a day or a time such as 2027-03-31 or "2027-03-31 18:00"',
  not_pairs: 'must be pairs such as plastic_pet=2.5',
};

const YES_OR_NO = new Map(
  Object.entries({ yes: true, y: true, true: true, no: false, n: false, false: false }),
);
const WALL_CLOCK = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T](\d\d?):([0-5]\d))?$/;

const mapped = ({ value, error }, convert) => (error ? { error } : { value: convert(value) });

// In the city's zone. A day alone means its start, or its end for a field that ends something.
function readTime(typed, { name, ctx }) {
  if (/T.*(Z|[+-]\d\d:\d\d)$/.test(typed)) return { value: typed };
  const [, year, month, day, hour, minute] = typed.match(WALL_CLOCK) ?? [];
  const at = (...time) => new TZDate(Number(year), Number(month) - 1, ...time, ctx.city.timeZone);
  if (!year || at(Number(day)).getMonth() !== Number(month) - 1 || hour > 23) return { error: 'not_a_time' };
  const moment = hour
    ? at(Number(day), Number(hour), Number(minute))
    : at(Number(day) + Number(name.startsWith('ends')));
  return { value: ctx.iso(moment.getTime()) };
}

function readDay(typed, { ctx }) {
  if (typed.toLowerCase() === 'today') return { value: cityDate(ctx, ctx.clock.now()) };
  const { value } = readTime(typed, { name: '', ctx });
  return value ? { value: value.slice(0, 10) } : { error: 'not_a_day' };
}

// The first kind that fits a field's name and JSON Schema reads it. `places` is its scale in the API.
const KINDS = [
  {
    placeholder: 'amount',
    fits: ({ name }) => name.endsWith('Minor'),
    places: ({ minorDigits }) => minorDigits,
    read: (typed, { ctx }) => parseMoney(typed, ctx.city.minorDigits, ctx.city.currency),
  },
  {
    placeholder: 'amount',
    fits: ({ name }) => name.endsWith('Milli'),
    places: () => 3,
    read: (typed, { ctx }) => parseMoney(typed, 3, ctx.city.currency),
  },
  {
    placeholder: 'percent',
    fits: ({ name }) => name.endsWith('BasisPoints'),
    places: () => 2,
    read: (typed) => parseDecimal(typed.replace(/[%٪]$/, ''), 2),
  },
  {
    placeholder: 'number',
    fits: ({ name }) => name.endsWith('KgPerKg'),
    read: (typed) => mapped(parseDecimal(typed, 3), (grams) => grams / 1000),
  },
  {
    placeholder: 'number',
    fits: ({ name, type }) => type === 'number' || (type === 'integer' && /(?<!Per)Kg/.test(name)),
    read: (typed) => mapped(parseWeight(typed), toKg),
  },
  { placeholder: 'number', fits: ({ type }) => type === 'integer', read: (typed) => parseDecimal(typed, 0) },
  {
    placeholder: 'yes|no',
    fits: ({ type }) => type === 'boolean',
    read: (typed) =>
      YES_OR_NO.has(typed.toLowerCase())
        ? { value: YES_OR_NO.get(typed.toLowerCase()) }
        : { error: 'not_yes_or_no' },
  },
  { placeholder: 'day', fits: ({ format }) => format === 'date', read: readDay },
  { placeholder: 'time', fits: ({ format }) => format === 'date-time', read: readTime },
];

// An optional or nullable field is described by its first alternative.
export const fieldOf = (name, schema) => ({ name, ...schema.anyOf?.[0], ...schema });

export function placeholderOf(field) {
  if (field.name.endsWith('PhotoId')) return 'file';
  if (field.type === 'array')
    return `${field.items.properties ? 'name=value' : placeholderOf(fieldOf(field.name, field.items))}...`;
  return field.enum?.join('|') ?? KINDS.find((kind) => kind.fits(field))?.placeholder ?? 'text';
}

function readOne(typed, field, ctx, refuse) {
  if (field.enum) return typed.trim().toLowerCase();
  if (field.properties) {
    const parts = typed.split('=');
    if (parts.length < 2) refuse(typed, CAUSES.not_pairs);
    const fields = Object.entries(field.properties).slice(0, parts.length);
    return Object.fromEntries(
      fields.map(([name, schema], index) => [
        name,
        readOne(parts[index], fieldOf(name, schema), ctx, refuse),
      ]),
    );
  }

  const kind = KINDS.find(({ fits }) => fits(field));
  if (!kind) return typed;
  const { value, error } = kind.read(plainDigits(typed).trim(), { name: field.name, ctx });
  if (error) refuse(typed, CAUSES[error]);
  if (value < field.minimum || value > field.maximum) {
    const scale = 10 ** (kind.places?.(ctx.city) ?? 0);
    refuse(typed, `must be from ${field.minimum / scale} to ${field.maximum / scale}`);
  }
  return value;
}

export function readTyped(typed, field, ctx, flag) {
  const refuse = (text, cause) => {
    throw new StartupError(`--${flag}: "${text}" ${cause}.`);
  };
  if (field.type !== 'array') return readOne(typed, field, ctx, refuse);
  if (/^(none)?$/i.test(typed.join('').trim())) return [];
  // A pair's value may hold a decimal comma. Elsewhere a comma parts the items.
  const items = field.items.properties
    ? typed
    : typed.flatMap((item) => item.split(/[\s,;]+/).filter(Boolean));
  return items.map((item) => readOne(item, fieldOf(field.name, field.items), ctx, refuse));
}
