// Kysely's own driver prepares every statement anew, and waits for another process's lock on the main thread.
import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { cannotSave } from './faults.js';

const RETRY_MS = 5;

// better-sqlite3 takes almost as long to make a wide row's object as to read the row, so we make it here.
function rowReader(statement) {
  let names = [];
  let blank;
  function toRow(values) {
    // A newer release can add a column under a statement that is kept.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let place = 0; place < names.length; place++) row[names[place]] = values[place];
    return row;
  }
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

const writer = (statement) => (parameters) => ({
  rows: [],
  numAffectedRows: BigInt(statement.run(parameters).changes),
});

// One SQLite connection for many sessions. A session has it alone for as long as it is in a transaction.
export class SharedConnection {
  #database;
  #storage;
  #kept = new Set();
  #statements = new Map();
  #holder;
  #waiting = [];

  constructor(database, storage) {
    this.#database = database;
    this.#storage = storage;
  }

  keepPrepared = ({ sql }) => this.#kept.add(sql);

  #prepare(sql) {
    const statement = this.#database.prepare(sql);
    const run = statement.reader ? rowReader(statement) : writer(statement);
    if (this.#kept.has(sql)) this.#statements.set(sql, run);
    return run;
  }

  #run({ sql, parameters }) {
    return (this.#statements.get(sql) ?? this.#prepare(sql))(parameters);
  }

  // While another process holds the write lock, a write steps aside between tries, so that reads go on.
  async execute(session, query) {
    const giveUpAt = performance.now() + session.patience;
    for (;;) {
      while (this.#holder && this.#holder !== session) await new Promise((wake) => this.#waiting.push(wake));
      if (session.undoneBy) throw session.undoneBy;
      try {
        return this.#run(query);
      } catch (error) {
        this.#storage.hasFailed ||= cannotSave(error);
        // On a full disk SQLite rolls back by itself, and the session's next write would commit alone.
        if (this.#holder && !this.#database.inTransaction) session.undoneBy = error;
        const isLockedOut = !this.#holder && error.code?.startsWith('SQLITE_BUSY');
        if (!isLockedOut || performance.now() > giveUpAt) throw error;
      } finally {
        this.#holder = this.#database.inTransaction ? session : undefined;
        if (!this.#holder) for (const wake of this.#waiting.splice(0)) wake();
      }
      await sleep(RETRY_MS);
    }
  }
}

const send = (session, statement) => session.executeQuery(CompiledQuery.raw(statement));

// `patience` is how long a statement waits for another process's lock.
export const sqliteDriver = (connection, { patience, close }) => ({
  async init() {},
  async acquireConnection() {
    const session = { patience, executeQuery: (query) => connection.execute(session, query) };
    return session;
  },
  // A deferred transaction fails at its first write if another process wrote since its first read.
  beginTransaction: (session) => send(session, 'begin immediate'),
  commitTransaction: (session) => send(session, 'commit'),
  async rollbackTransaction(session) {
    if (!session.undoneBy) await send(session, 'rollback');
  },
  async releaseConnection() {},
  destroy: async () => close?.(),
});
