// A backup is one SQLite file, whichever database the city runs on, and restores into either.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { store } from '../city/stored-values.js';
import { StartupError } from '../config.js';
import { connect, placeOf, withIdentity } from '../db/connect.js';
import { copyDatabase } from '../db/copy.js';
import { migrate } from '../db/migrate.js';
import { openFile } from '../db/open.js';
import { movableClock } from '../demo/clock.js';
import { auditBesideOthers, auditLedger } from '../ledger/audit.js';
import { contextOf, withFeatures } from '../open-city.js';
import { holdRestoredCity } from '../operator/restore-case.js';

async function using(database, work) {
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}

const auditCopy = (ctx, { db, dialect }) => auditLedger({ ...ctx, db, dialect });

const connectToEmpty = (config, log) =>
  connect(config, log, (database) => {
    if (!database.city) return database;
    throw new StartupError(
      `${placeOf(config)} already holds a city, which is never overwritten. Use a new folder or an empty database.`,
    );
  });

// The file gets its name only once it is whole.
export async function backUp(ctx, file) {
  if (existsSync(file)) throw new StartupError(`${file} exists already. Choose another name.`);
  const partial = `${file}.${randomUUID()}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    const result = await using(openFile(partial), async (copy) => {
      // Without a write-ahead log, the file can be read from a disk that cannot be written.
      await sql`pragma journal_mode = delete`.execute(copy.db);
      const rows = await copyDatabase(await withIdentity(ctx), copy, { progress: ctx.progress });
      return { file, rows, ...(await auditCopy(ctx, copy)) };
    });
    await rename(partial, file);
    return result;
  } finally {
    await rm(partial, { force: true });
  }
}

async function openBackup(file) {
  let backup;
  try {
    backup = await withIdentity(openFile(file, { readonly: true }));
    const { rows } = await sql`pragma quick_check(1)`.execute(backup.db);
    if (rows[0].quick_check !== 'ok') throw new Error('it is damaged');
    if (!backup.city) throw new Error('it holds no city');
    return backup;
  } catch (error) {
    await backup?.db.destroy();
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${file} is not a readable backup: ${error.message}.`);
  }
}

export async function restore(config, file, { log, progress }) {
  progress?.('Checking the backup', 0, 1);
  return using(await openBackup(file), async (backup) =>
    using(await connectToEmpty(config, log), async (target) => {
      let caseId;
      async function beforeCommit(db) {
        // The file that a move left behind is a backup too.
        await db.deleteFrom('settings').where('name', '=', 'movedTo').execute();
        caseId = await holdRestoredCity(db, (await movableClock({ ...target, db }, Date)).now());
      }
      const rows = await copyDatabase(backup, target, { beforeCommit, progress });
      await migrate(target);
      const ctx = await withFeatures(contextOf({ ...target, city: backup.city }, { config, log }));
      return {
        restoredTo: placeOf(config),
        rows,
        caseId,
        ...(await auditBesideOthers({ ...ctx, progress })),
      };
    }),
  );
}

function takeSoleUse({ dialect }) {
  try {
    dialect.takeSoleUse();
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new StartupError('The database is in use. Stop the server first, so that no write is left behind.');
  }
}

function requireClean({ ok, problems }, end) {
  if (!ok) throw new StartupError([`Nothing was moved. The audit of ${end} found:`, ...problems].join('\n'));
}

export async function moveToPostgres(ctx, databaseUrl) {
  if (ctx.dialect.name !== 'sqlite') {
    throw new StartupError(
      'DATABASE_URL is set already. Unset it, so that the city in DATA_DIR is the one moved.',
    );
  }
  takeSoleUse(ctx);
  requireClean(await auditLedger(ctx), 'SQLite');

  return using(await connectToEmpty({ databaseUrl }, ctx.log), async (target) => {
    const beforeCommit = async (db) => requireClean(await auditCopy(ctx, { ...target, db }), 'PostgreSQL');
    const rows = await copyDatabase(await withIdentity(ctx), target, {
      beforeCommit,
      progress: ctx.progress,
    });
    const movedTo = placeOf({ databaseUrl });
    await store(ctx, 'movedTo', movedTo);
    return { movedTo, rows, sqliteAudit: 'clean', postgresAudit: 'clean' };
  });
}
