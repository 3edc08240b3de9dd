import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { MINUTE, SECOND } from '#core/durations.js';
import { noDatabase } from './faults.js';
import { PipelinedClient, keepPrepared } from './postgres-client.js';

const DEADLOCK = '40P01';
// A commit holds its connection while it waits for the disk, and those that wait together share one flush.
const MOST_CONNECTIONS = 20;
// A new connection plans each prepared statement five times before it keeps a plan.
const IDLE_TIMEOUT = 5 * MINUTE;
// It includes the wait for a turn in the pool.
const CONNECT_TIMEOUT = 5 * SECOND;

// Together they answer a request within the app's 15 s.
const TIME_LIMITS = {
  lock_timeout: 3 * SECOND,
  // This frees the rows of a process that froze in a transaction.
  idle_in_transaction_session_timeout: 5 * SECOND,
  statement_timeout: 8 * SECOND,
  // On our own clock, for a database that froze.
  query_timeout: 9 * SECOND,
};

// Trying every order of a list's eight joins takes twenty times as long as running it. So a query with more
// than four tables must name first the one that it filters on.
const QUICK_PLANNING = 'set join_collapse_limit = 4';

// pg gives 64-bit integers, counts and sums as strings. Ours all fit a double exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A cursor, so it must run in a transaction.
async function* streamRows(db, table, batchSize) {
  await sql`declare streamed cursor for select * from ${sql.table(table)} order by 1`.execute(db);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(batchSize)} from streamed`.execute(db);
    if (!rows.length) break;
    yield* rows;
  }
  await sql`close streamed`.execute(db);
}

function pooledDialect(settings, log) {
  const pool = new pg.Pool({
    Client: PipelinedClient,
    max: MOST_CONNECTIONS,
    idleTimeoutMillis: IDLE_TIMEOUT,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    ...settings,
  });
  // An unheard error event would end the process when the database restarts.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});
  // If this fails, so does the query behind it.
  pool.on('connect', (client) => client.query(QUICK_PLANNING).catch(() => {}));

  const connect = () => pool.connect().catch((error) => Promise.reject(noDatabase(error)));
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}

export function postgres(connectionString, log) {
  // Its disk is out of our sight, so only a failed write shows that it is full.
  const storage = { hasFailed: false, freeBytes: () => Infinity };

  async function withoutTimeLimits(work) {
    const db = new Kysely({ dialect: pooledDialect({ connectionString, storage }, log) });
    try {
      return await work(db);
    } finally {
      await db.destroy();
    }
  }

  return {
    name: 'postgres',
    kysely: pooledDialect({ connectionString, storage, ...TIME_LIMITS }, log),
    storage,
    keepPrepared,
    withoutTimeLimits,
    readAtLength: (db, work) => (db.isTransaction ? work(db) : withoutTimeLimits(work)),
    columnTypes: { id: 'text collate "C"', bytes: 'bytea' },
    // NO KEY lets other transactions keep inserting rows that refer to the locked one.
    lock: (query) => query.forNoKeyUpdate(),
    lockOrSkip: (query) => query.forNoKeyUpdate().skipLocked(),
    // For what has no row yet.
    lockName: (db, name) => sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(db),
    isLostRace: (error) => error.code === DEADLOCK,
    beginSnapshot: 'begin isolation level repeatable read read only',
    streamRows,
    appendOnly: (table) => [
      `create function "${table}_refuse_change"() returns trigger language plpgsql
        as $$ begin raise exception '${table} is append-only'; end $$`,
      `create trigger "${table}_append_only" before update or delete on "${table}"
        for each row execute function "${table}_refuse_change"()`,
    ],
  };
}
