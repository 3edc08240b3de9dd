import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const DEADLOCK = '40P01';
// The classes of error after which PostgreSQL hangs up.
const CONNECTION_ENDED = /^(57P|08)/;
// A newer release has changed the columns of a statement that this process had prepared.
const STALE_STATEMENT = '0A000';
const CONNECT_TIMEOUT_MS = 10_000;

// pg gives 64-bit integers, counts and sums as strings. Ours all fit a double exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A statement with a name is parsed and planned once on each connection.
const statementNames = new Map();

function keepPrepared(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
}

class Client extends pg.Client {
  query(text, values) {
    return super.query({ name: statementNames.get(text), text, values }).catch((error) => {
      // The error arrives before the socket closes, and in between the pool would lend the connection again.
      // A stale statement would fail for as long as its connection lived.
      if (CONNECTION_ENDED.test(error.code) || error.code === STALE_STATEMENT) this.end();
      throw error;
    });
  }
}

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
  const pool = new pg.Pool({ Client, connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // An unheard error event would end the process when the database restarts.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});

  return {
    name: 'postgres',
    kysely: new PostgresDialect({ pool }),
    keepPrepared,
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
