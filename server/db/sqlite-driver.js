// Kysely's own driver prepares every statement anew, and waits for another process's lock on the main thread.
import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { cannotSave } from './faults.js';

const RETRY_MS = 5;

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
    if (this.#kept.has(sql)) this.#statements.set(sql, statement);
    return statement;
  }

  #run({ sql, parameters }) {
    const statement = this.#statements.get(sql) ?? this.#prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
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
