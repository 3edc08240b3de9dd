import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { PipelinedClient, keepPrepared } from './postgres-client.js';

const DEADLOCK = '40P01';
// A commit holds its connection while it waits for the disk, and those that wait together share one flush.
const MOST_CONNECTIONS = 20;
// A new connection plans each prepared statement five times before it keeps a plan.
const IDLE_TIMEOUT_MS = 300_000;
const CONNECT_TIMEOUT_MS = 10_000;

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

export function postgres(connectionString, log) {
  const pool = new pg.Pool({
    Client: PipelinedClient,
    connectionString,
    max: MOST_CONNECTIONS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // An unheard error event would end the process when the database restarts.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});

  return {
    name: 'postgres',
    kysely: new PostgresDialect({ pool }),
    keepPrepared,
    readAtLength: (db, work) => work(db),
    columnTypes: { id: 'text collate "C"', bytes: 'bytea' },
    // NO KEY lets other transactions keep inserting rows that refer to the locked one.
    lock: (query) => query.forNoKeyUpdate(),
    lockOrSkip: (query) => query.forNoKeyUpdate().skipLocked(),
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
