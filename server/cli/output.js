import Table from 'cli-table3';
import { formatDecimal } from '#core/typed-numbers.js';
import { flagOf } from './names.js';
import { harmless } from './terminal.js';

const EDGES = [
  'top',
  'top-mid',
  'top-left',
  'top-right',
  'bottom',
  'bottom-mid',
  'bottom-left',
  'bottom-right',
];
const RULES = ['left', 'left-mid', 'mid', 'mid-mid', 'right', 'right-mid'];
const PLAIN = {
  chars: { ...Object.fromEntries([...EDGES, ...RULES].map((part) => [part, ''])), middle: '  ' },
  style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
};

const INSTANT = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d):[\d.]+[+-]\d\d:\d\d$/;

export function grid(rows) {
  const table = new Table(PLAIN);
  table.push(...rows);
  return table.toString().replace(/ +$/gm, '');
}

export const moneyText = (amountMinor, { minorDigits, currency }) =>
  `${formatDecimal(amountMinor, minorDigits)} ${currency}`;

// One value on one line, in the units that people use.
function describe(name, value, city) {
  if (value == null) return '-';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.map((item) => describe(name, item, city)).join('; ');
  if (typeof value === 'object') {
    const parts = Object.entries(value).map(([key, part]) => `${flagOf(key)} ${describe(key, part, city)}`);
    return parts.length ? `(${parts.join(', ')})` : '-';
  }
  if (name.endsWith('Minor')) return moneyText(value, city);
  if (name.endsWith('Milli')) return `${value / 1000} ${city.currency}`;
  if (name.endsWith('BasisPoints')) return `${value / 100}%`;
  return harmless(String(value).replace(INSTANT, '$1 $2'));
}

const isRecord = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);

const indented = (text) => text.replace(/^/gm, '  ');

const isTable = (value) => Array.isArray(value) && isRecord(value[0]);

const fieldRows = (record, city, indent = '') =>
  Object.entries(record).flatMap(([name, value]) => {
    const label = indent + flagOf(name);
    if (value === undefined || isTable(value)) return [];
    if (isRecord(value)) return [[label, ''], ...fieldRows(value, city, `${indent}  `)];
    const lines = Array.isArray(value) && value.length ? value : [value];
    return lines.map((line, index) => [index ? '' : label, describe(name, line, city) || '-']);
  });

const tablesIn = (record, city) =>
  Object.entries(record).flatMap(([name, value]) => {
    if (isTable(value)) return `${flagOf(name)}\n${indented(listText(value, city))}`;
    return isRecord(value) ? tablesIn(value, city) : [];
  });

// Its fields, and under them a table for each of its lists of records.
export const recordText = (record, city) =>
  [grid(fieldRows(record, city)), ...tablesIn(record, city)].join('\n\n');

// Columns that are empty in every row are left out.
export function listText(items, city, hidden = []) {
  if (!items.length) return 'Nothing here.';
  const columns = [...new Set(items.flatMap(Object.keys))].filter(
    (name) => !hidden.includes(name) && items.some((item) => item[name] != null),
  );
  return grid([
    columns.map((name) => flagOf(name).toUpperCase()),
    ...items.map((item) => columns.map((name) => describe(name, item[name], city))),
  ]);
}
