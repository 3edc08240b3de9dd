import { existsSync } from 'node:fs';
import { StartupError } from '../config.js';
import { cannotSave } from './faults.js';
import { readVersion } from './migrate.js';
import { openDatabase, sqliteFile } from './open.js';

export const isMissingFile = ({ databaseUrl, dataDir }) => !databaseUrl && !existsSync(sqliteFile(dataDir));

// Where a database is, without its password.
export function placeOf({ databaseUrl, dataDir }) {
  if (!databaseUrl) return sqliteFile(dataDir);
  const { host, pathname } = new URL(databaseUrl);
  return `postgres://${host}${pathname}`;
}

function explain(error, config) {
  if (error instanceof StartupError) return error;
  if (cannotSave(error))
    return new StartupError(
      `Cannot write to ${placeOf(config)}: ${error.message}. Check that its disk has room, and that this user may write there.`,
    );
  const advice = config.databaseUrl
    ? 'Check DATABASE_URL, that PostgreSQL is running, and that the database exists and belongs to that user.'
    : 'Set DATA_DIR to a folder that this user can write to.';
  return new StartupError(`Cannot use ${placeOf(config)}: ${error.message || error.code}. ${advice}`);
}

export async function readStamp({ db }) {
  const row = await db.selectFrom('settings').select('value').where('name', '=', 'city').executeTakeFirst();
  return row && JSON.parse(row.value);
}

// Adds what the database says of itself: its schema's version, and its stamp if it holds a city.
export async function withIdentity(database) {
  const version = await readVersion(database);
  return { ...database, version, city: version ? await readStamp(database) : undefined };
}

// Runs work(database). If that fails, the database is closed and the error names the setting to check.
export async function connect(config, log, work = (database) => database) {
  let database;
  try {
    database = await openDatabase(config, log);
    return await work(await withIdentity(database));
  } catch (error) {
    await database?.db.destroy();
    throw explain(error, config);
  }
}
