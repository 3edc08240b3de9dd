import { statfsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { MINUTE, SECOND } from '#core/durations.js';
import { SharedConnection, sqliteDriver } from './sqlite-driver.js';
import { readInThread } from './sqlite-thread.js';

const LOCK_TIMEOUT = 10 * SECOND;
const LOCK_TIMEOUT_AT_LENGTH = 10 * MINUTE;

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const kyselyDialect = (driver) => ({
  createDriver: () => driver,
  createAdapter: () => new AtomicMigrationAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});

// When two processes switch a new file together, SQLite refuses one at once instead of making it wait.
function useWriteAheadLog(database) {
  const giveUpAt = Date.now() + LOCK_TIMEOUT;
  for (;;) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || Date.now() > giveUpAt) throw error;
    }
  }
}

// SQLite grants this only while no other process has the file open, and keeps others out from then on.
function takeSoleUse(database) {
  database.pragma('busy_timeout = 500');
  database.pragma('locking_mode = exclusive');
  database.exec("update settings set name = name where name = 'city'");
}

function freeBytes(file) {
  const { bavail, bsize } = statfsSync(file);
  return bavail * bsize;
}

export function sqlite(file, { readonly = false } = {}) {
  const database = new Database(file, { readonly, timeout: LOCK_TIMEOUT });
  if (!readonly) useWriteAheadLog(database);
  // better-sqlite3 falls back to NORMAL whenever it reopens a WAL file.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased people must not linger in free pages.
  database.pragma('secure_delete = ON');
  // From here on the driver does the waiting.
  database.pragma('busy_timeout = 0');

  const storage = { hasFailed: false, freeBytes: () => freeBytes(file) };
  const connection = new SharedConnection(database, storage);
  const speaking = (options) => kyselyDialect(sqliteDriver(connection, options));

  return {
    name: 'sqlite',
    kysely: speaking({ patience: LOCK_TIMEOUT, close: () => database.close() }),
    storage,
    keepPrepared: connection.keepPrepared,
    withoutTimeLimits: (work) =>
      work(new Kysely({ dialect: speaking({ patience: LOCK_TIMEOUT_AT_LENGTH }) })),
    readAtLength: (db, work) => readInThread(file, work),
    takeSoleUse: () => takeSoleUse(database),
    columnTypes: { id: 'text', bytes: 'blob' },
    // One writer at a time: a transaction already holds every row.
    lock: (query) => query,
    lockOrSkip: (query) => query,
    lockName: () => {},
    isLostRace: () => false,
    beginSnapshot: 'begin deferred',
    streamRows: (db, table) => database.prepare(`select * from "${table}" order by 1`).iterate(),
    appendOnly: (table) =>
      ['update', 'delete'].map(
        (change) => `create trigger "${table}_no_${change}" before ${change} on "${table}"
          begin select raise(abort, '${table} is append-only'); end`,
      ),
  };
}
