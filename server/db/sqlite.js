import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { rowMaker } from './row-maker.js';
import { readInThread } from './sqlite-thread.js';

const BUSY_TIMEOUT_MS = 10_000;

class ImmediateDriver extends SqliteDriver {
  // A deferred transaction fails at its first write if another process wrote since its first read.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// When two processes switch a new file together, SQLite refuses one at once instead of making it wait.
function useWriteAheadLog(database) {
  const giveUpAt = Date.now() + BUSY_TIMEOUT_MS;
  for (;;) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || Date.now() > giveUpAt) throw error;
    }
  }
}

function withFastRows(statement) {
  if (!statement.reader) return statement;
  const toRow = rowMaker(statement.raw().columns());
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate() {
      for (const values of statement.iterate()) yield toRow(values);
    },
  };
}

// Kysely prepares every statement anew. Those that it was asked to keep are handed back instead.
function keepStatements(database) {
  const kept = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (text) => kept.get(text) ?? prepare(text);
  return ({ sql: text }) => kept.set(text, withFastRows(prepare(text)));
}

export function sqlite(file, { readonly = false } = {}) {
  const database = new Database(file, { readonly, timeout: BUSY_TIMEOUT_MS });
  if (!readonly) useWriteAheadLog(database);
  // better-sqlite3 falls back to NORMAL whenever it reopens a WAL file.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased people must not linger in free pages.
  database.pragma('secure_delete = ON');

  return {
    name: 'sqlite',
    kysely: Object.assign(new SqliteDialect({ database }), {
      createDriver: () => new ImmediateDriver({ database }),
      createAdapter: () => new AtomicMigrationAdapter(),
    }),
    keepPrepared: keepStatements(database),
    readAtLength: (db, work) => readInThread(file, work),
    columnTypes: { id: 'text', bytes: 'blob' },
    // One writer at a time: a transaction already holds every row.
    lock: (query) => query,
    lockOrSkip: (query) => query,
    isLostRace: () => false,
    beginSnapshot: 'begin deferred',
    streamRows: (db, table) =>
      withFastRows(database.prepare(`select * from "${table}" order by 1`)).iterate(),
    appendOnly: (table) =>
      ['update', 'delete'].map(
        (change) => `create trigger "${table}_no_${change}" before ${change} on "${table}"
          begin select raise(abort, '${table} is append-only'); end`,
      ),
  };
}
