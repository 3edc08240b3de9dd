import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import { postgres } from './postgres.js';
import { sqlite } from './sqlite.js';

export const sqliteFile = (dataDir) => join(dataDir, 'greenstoop.sqlite');

export function openDatabase({ databaseUrl, dataDir }, log) {
  if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgres(databaseUrl, log) : sqlite(sqliteFile(dataDir));
  return { db: new Kysely({ dialect: dialect.kysely }), dialect };
}
