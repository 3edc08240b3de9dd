// Named JSON values in the settings table.
import { compileFirst } from '../db/compiled.js';

export const storedValue = ({ db }, name) =>
  db.selectFrom('settings').select('value').where('name', '=', name);

const selectValue = compileFirst((database, { name }) => storedValue(database, name));

export async function readStored(database, name) {
  const row = await selectValue(database, { name });
  return row && JSON.parse(row.value);
}

const insert = (db, name, value) => db.insertInto('settings').values({ name, value: JSON.stringify(value) });

// True for the one caller that stored it.
export async function storeOnce({ db }, name, value) {
  const stored = insert(db, name, value).onConflict((conflict) => conflict.doNothing());
  return Boolean(await stored.returning('name').executeTakeFirst());
}

export async function store({ db }, name, value) {
  await insert(db, name, value)
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value: JSON.stringify(value) }))
    .execute();
}
