import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { sqlite } from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'greenstoop.sqlite');

const speaking = (dialect) => ({ db: new Kysely({ dialect: dialect.kysely }), dialect });

export const openFile = (file, options) => speaking(sqlite(file, options));

export async function openDatabase({ databaseUrl, dataDir }, log) {
  // Loading pg would be a tenth of a command's time on SQLite.
  if (databaseUrl) return speaking((await import('./postgres.js')).postgres(databaseUrl, log));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openFile(sqliteFile(dataDir));
}
