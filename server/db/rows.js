import { orNotFound } from '../refusals.js';
import { compileFirst, compileOnce } from './compiled.js';

// A longer list is rare, and each length would be one more statement to keep.
const MOST_ROWS_COMPILED = 8;

const selectLocked = compileFirst(({ db, dialect }, { id }, table) =>
  db.selectFrom(table).selectAll().where('id', '=', id).$call(dialect.lock),
);

export const lockIfFound = (ctx, table, id) => selectLocked(ctx, { id }, table);

export const lockRow = async (ctx, table, id) => orNotFound(await lockIfFound(ctx, table, id));

// Gives insert(ctx, rows), for rows that all have the fields of the first. `finish` can add a conflict clause.
export function compileInsert(table, finish = (insert) => insert) {
  const build = ({ db }, rows) => finish(db.insertInto(table).values(rows));
  const run = compileOnce((ctx, values, count, columns) => {
    const rowAt = (row) => columns.map((column, place) => [column, values[row * columns.length + place]]);
    return build(
      ctx,
      Array.from({ length: count }, (_, row) => Object.fromEntries(rowAt(row))),
    );
  });
  return (ctx, rows) => {
    if (rows.length > MOST_ROWS_COMPILED) return build(ctx, rows).execute();
    const columns = Object.keys(rows[0]);
    const values = [];
    for (const row of rows) for (const column of columns) values.push(row[column]);
    return run(ctx, values, rows.length, columns);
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
  await updateColumns(ctx, { ...changes, id }, table, columns);
}

export const insertRow = ({ db }, table, row) =>
  db.insertInto(table).values(row).returningAll().executeTakeFirst();

// Fields that are undefined stay as they are; if all are, the row comes back unchanged.
export async function updateRow(ctx, table, id, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return lockRow(ctx, table, id);
  const update = ctx.db.updateTable(table).set(changes).where('id', '=', id);
  return orNotFound(await update.returningAll().executeTakeFirst());
}
