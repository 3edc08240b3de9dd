import { orNotFound } from '../refusals.js';
import { compileFirst, compileOnce } from './compiled.js';

// Each length is one more statement to keep, so a longer list goes in parts.
const MOST_ROWS_COMPILED = 8;

const selectLocked = compileFirst(({ db, dialect }, { id }, table) =>
  db.selectFrom(table).selectAll().where('id', '=', id).$call(dialect.lock),
);

export const lockIfFound = (ctx, table, id) => selectLocked(ctx, { id }, table);

export const lockRow = async (ctx, table, id) => orNotFound(await lockIfFound(ctx, table, id));

// Gives insert(ctx, rows), for rows that all have the fields of the first. `finish` can add a conflict clause.
export function compileInsert(table, finish = (insert) => insert) {
  const run = compileOnce(({ db }, values, count, columns) => {
    const rowAt = (row) => columns.map((column, place) => [column, values[row * columns.length + place]]);
    const rows = Array.from({ length: count }, (_, row) => Object.fromEntries(rowAt(row)));
    return finish(db.insertInto(table).values(rows));
  });
  return async (ctx, rows) => {
    const returned = [];
    for (let first = 0; first < rows.length; first += MOST_ROWS_COMPILED) {
      const [part, columns] = [rows.slice(first, first + MOST_ROWS_COMPILED), Object.keys(rows[0])];
      const values = part.flatMap((row) => columns.map((column) => row[column]));
      const missing = columns.find((column) => part.some((row) => row[column] === undefined));
      if (missing) throw new TypeError(`The row needs a value for ${table}.${missing}. Give null for none.`);
      returned.push(...(await run(ctx, values, part.length, columns)));
    }
    return returned;
  };
}

const updateColumns = compileOnce(({ db }, values, table, columns) =>
  db
    .updateTable(table)
    .set(Object.fromEntries(columns.map((column) => [column, values[column]])))
    .where('id', '=', values.id),
);

// For a row that is known to be there. Fields that are undefined stay as they are.
export async function setColumns(ctx, table, id, changes) {
  const columns = Object.keys(changes).filter((column) => changes[column] !== undefined);
  await updateColumns(ctx, { id, ...changes }, table, columns);
}

export const insertRow = ({ db }, table, row) =>
  db.insertInto(table).values(row).returningAll().executeTakeFirst();

// Fields that are undefined stay as they are; if all are, the row comes back unchanged.
export async function updateRow(ctx, table, id, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return lockRow(ctx, table, id);
  const update = ctx.db.updateTable(table).set(changes).where('id', '=', id);
  return orNotFound(await update.returningAll().executeTakeFirst());
}
