import { stringify } from 'csv-stringify/sync';
import { harmless } from './terminal.js';

export const csvText = (columns, rows, options) =>
  stringify(rows, {
    header: true,
    columns,
    cast: { string: harmless },
    // Where the decimal sign is a comma, spreadsheets split cells at semicolons.
    quoted_match: /;/,
    ...options,
  }).trimEnd();
