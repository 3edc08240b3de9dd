import { orNotFound } from '../refusals.js';

export const lockRow = async (ctx, table, id) =>
  orNotFound(
    await ctx.db
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .$call(ctx.dialect.lock)
      .executeTakeFirst(),
  );

export const insertRow = ({ db }, table, row) =>
  db.insertInto(table).values(row).returningAll().executeTakeFirst();

// Fields that are undefined stay as they are; if all are, the row comes back unchanged.
export async function updateRow(ctx, table, id, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return lockRow(ctx, table, id);
  const update = ctx.db.updateTable(table).set(changes).where('id', '=', id);
  return orNotFound(await update.returningAll().executeTakeFirst());
}
