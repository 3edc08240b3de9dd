import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { postgres } from './postgres.js';
import { sqlite } from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'greenstoop.sqlite');

const speaking = (dialect) => ({ db: new Kysely({ dialect: dialect.kysely }), dialect });

export const openFile = (file, options) => speaking(sqlite(file, options));

export function openDatabase({ databaseUrl, dataDir }, log) {
  if (databaseUrl) return speaking(postgres(databaseUrl, log));
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openFile(sqliteFile(dataDir));
}
