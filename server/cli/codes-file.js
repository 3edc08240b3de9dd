// Reads a partner's codes from a list, or from a sheet saved as CSV. What it cannot be sure of, it refuses.
import { parse } from 'csv-parse/sync';
import { plainDigits } from '#core/typed-numbers.js';
import { StartupError } from '../config.js';
import { MOST_CODES_AT_ONCE, PARTNER_CODE } from '../rewards/partner-codes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];
const HEADING_WITHIN_LINES = 30;
const KINDS_OF_CODE = 'voucher|coupon|promo|promotion|discount|gift|giftcard|redemption|unique';
const HEADING = new RegExp(`^((${KINDS_OF_CODE})?codes?|vouchers?|coupons?|(ال)?(رمز|كود)(القسيمة|الخصم)?)$`);
const TOTAL = /^((grand|sub)?totals?|sum|count|المجموع|الإجمالي)$/;

function refuse(cause) {
  throw new StartupError(`${cause} Nothing was added.`);
}

const refuseCell = ({ line, text }, cause) => refuse(`Line ${line}: "${text.slice(0, 70)}" ${cause}`);

const folded = (text) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

// An apostrophe, or ="…", is how a sheet marks a cell as text.
function readCell(typed, line) {
  const cell = plainDigits(typed).trim();
  const text = cell.replace(/^'|^="(.*)"$/, '$1');
  return { line, text, isMarkedAsText: text !== cell };
}

function rowsOf(bytes, options) {
  const lenient = {
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  };
  return parse(bytes, { ...lenient, ...options, info: true })
    .map(({ record, info }) => record.map((cell) => readCell(cell, info.lines)))
    .filter((cells) => cells.some(({ text }) => text));
}

// A title can read like the heading, so this takes the last such row before the first code.
function findHeading(rows, isHeading) {
  let heading;
  for (const cells of rows) {
    const matches = cells.filter(isHeading);
    if (matches.length > 1) refuseCell(matches[1], 'is a second column of codes. Name one with --column.');
    if (matches.length) heading = { line: matches[0].line, column: cells.indexOf(matches[0]) };
    else if (heading && /^\S+$/.test(cells[heading.column]?.text ?? '')) break;
  }
  return heading;
}

function cellsUnderHeading(bytes, isHeading) {
  for (const delimiter of DELIMITERS) {
    const heading = findHeading(rowsOf(bytes, { delimiter, to_line: HEADING_WITHIN_LINES }), isHeading);
    if (!heading) continue;
    return rowsOf(bytes, { delimiter })
      .filter(
        (cells) => cells[0].line > heading.line && !TOTAL.test(folded(cells.find(({ text }) => text).text)),
      )
      .map((cells) => cells[heading.column])
      .filter((cell) => cell?.text && !isHeading(cell));
  }
}

function cellsOfBareList(bytes) {
  const rows = rowsOf(bytes, { delimiter: DELIMITERS }).map((cells) => cells.filter(({ text }) => text));
  const wide = rows.find((cells) => cells.length > 1);
  if (wide)
    refuse(`Line ${wide[0].line} has several columns, and none is headed "Code". Name it with --column.`);
  return rows.flat();
}

const AS_TEXT = 'Have the column formatted as text, or put an apostrophe before each code.';

function requireUnspoiled(cells) {
  const numbers = cells.filter(({ isMarkedAsText }) => !isMarkedAsText);
  const reshaped = numbers.find(({ text }) => /^\d([.,]\d+)?e\+\d+$|^\d+[.,]0+$/i.test(text));
  if (reshaped) refuseCell(reshaped, `is a code that a spreadsheet has turned into a number. ${AS_TEXT}`);

  const digits = numbers.filter(({ text }) => /^\d+$/.test(text));
  const longest = cells.reduce((most, { text }) => Math.max(most, text.length), 0);
  const short = digits.find(({ text }) => text.length < longest && text[0] !== '0');
  if (short)
    refuseCell(short, `is shorter than others, as when a spreadsheet drops leading zeros. ${AS_TEXT}`);
  // Spreadsheets keep 15 digits of a number.
  if (digits.length > 1 && digits.every(({ text }) => /^\d{15}0+$/.test(text))) {
    refuseCell(digits[0], `and the rest end in zeros, as when a spreadsheet rounds long numbers. ${AS_TEXT}`);
  }
}

// A title, a remark or a heading in another language is words, of a length that no other code has.
function requireAlike(cells) {
  const isWords = ({ text }) => /^\p{L}+$|\p{L} | \p{L}/u.test(text);
  const others = cells.filter((cell) => !isWords(cell));
  const lengths = new Set(others.map(({ text }) => text.length));
  const stray = cells.find(
    (cell) => isWords(cell) && (cell.text.includes(' ') || !lengths.has(cell.text.length)),
  );
  if (stray && others.length >= cells.length / 2) {
    refuseCell(stray, 'does not look like the other codes. Delete it, or name the heading with --column.');
  }
}

function requireCodes(cells) {
  if (!cells.length) refuse('The file holds no codes.');
  if (cells.length > MOST_CODES_AT_ONCE)
    refuse(`A file can hold ${MOST_CODES_AT_ONCE} codes. Split this one.`);
  const lines = new Map();
  for (const cell of cells) {
    if (!PARTNER_CODE.test(cell.text))
      refuseCell(cell, 'is not a code of 3 to 64 Latin letters, digits and dashes.');
    if (lines.has(cell.text))
      refuseCell(cell, `is also on line ${lines.get(cell.text)}, and each code is given out once.`);
    lines.set(cell.text, cell.line);
  }
}

// `column` is the heading of the codes' column, where it is not a usual one.
export function readCodes(bytes, column) {
  if (WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4))) refuse('This is a workbook. Save it as CSV.');
  const isHeading = ({ text }) => (column ? folded(text) === folded(column) : HEADING.test(folded(text)));
  const headed = cellsUnderHeading(bytes, isHeading);
  if (column && !headed) refuse(`No column is headed "${column}".`);
  const cells = headed ?? cellsOfBareList(bytes);
  requireAlike(cells);
  requireUnspoiled(cells);
  requireCodes(cells);
  return cells.map(({ text }) => text);
}
