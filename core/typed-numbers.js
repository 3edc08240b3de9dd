// Reads numbers as people type them. Every parser answers { value } or { error }, where error is a cause code.

const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

export const CODE_LENGTH = 6;

export function plainDigits(text) {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

// Drops marks between thousands where they can mean nothing else: "1 250", "1,250.50", "1.250.000".
function withoutGrouping(typed) {
  const [, whole, mark, rest] = typed.match(/^([1-9]\d{0,2}([ .,'\u066c])\d{3}(?:\2\d{3})*)(\D\d*)?$/) ?? [];
  if (!whole) return typed;
  const groups = whole.split(mark);
  const isGrouping = rest ? rest[0] !== mark : groups.length > 2 || !'.,'.includes(mark);
  return isGrouping ? groups.join('') + (rest ?? '') : typed;
}

// The value is a whole number of 10^-places, so that no float ever carries it.
export function parseDecimal(text, places) {
  const typed = plainDigits(text).trim();
  if (typed === '') return { error: 'empty' };
  if (/^[-\u2212]/.test(typed)) return { error: 'negative' };

  const parts = withoutGrouping(typed).match(/^(\d*)(?:([.,\u060c\u066b])(\d*))?$/);
  if (!parts) return { error: /^[\d.,\u066b\u066c]+$/.test(typed) ? 'unclear_separator' : 'not_a_number' };
  const [, whole, separator, fraction = ''] = parts;
  if (whole === '' && fraction === '') return { error: 'not_a_number' };

  // "1,250" is a thousand and a quarter in some places and one and a quarter in others.
  const mayGroupThousands = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  const isSurelyDecimal = separator === ARABIC_DECIMAL_SEPARATOR || (separator === '.' && places >= 3);
  if (mayGroupThousands && !isSurelyDecimal && (separator !== '.' || fraction.endsWith('0'))) {
    return { error: 'unclear_separator' };
  }
  if (/[1-9]/.test(fraction.slice(places))) return { error: 'too_many_decimals' };

  const value = Number(whole + fraction.slice(0, places).padEnd(places, '0'));
  return Number.isSafeInteger(value) ? { value } : { error: 'too_large' };
}

// 12345 with 2 places is "123.45".
export function formatDecimal(scaled, places) {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  const point = digits.length - places;
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, point)}${places ? '.' : ''}${digits.slice(point)}`;
}

export function parseCode(text) {
  const value = plainDigits(text).replace(/[\s-]/g, '');
  if (value === '') return { error: 'empty' };
  return value.length === CODE_LENGTH && /^\d+$/.test(value) ? { value } : { error: 'not_six_digits' };
}
