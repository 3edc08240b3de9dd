// NOTIFY inside a transaction holds one lock on the whole database until its commit is on the disk, so that
// commits could no longer share a flush. A transaction's changes go in one statement just after it instead.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { SECOND } from '#core/durations.js';
import { compileOnce } from '../db/compiled.js';
import { trimLog } from './log.js';

const CHANNEL = 'greenstoop_changes';
const PATIENCE = 10 * SECOND;

// The lock gives the log the order of the notifications.
const logAndNotify = compileOnce(({ db }, { changes }) =>
  db
    .insertInto('changes')
    .columns(['change'])
    .expression(
      sql`select change from pg_advisory_xact_lock(hashtext(${sql.lit(CHANNEL)})), unnest(${changes}::text[]) as change`,
    )
    .returning(['id', sql`pg_notify(${sql.lit(CHANNEL)}, change)`.as('notified')]),
);

// The write stands whether or not this works, and apps reload now and then by themselves.
async function announceNow(ctx, changes) {
  try {
    const ids = (await logAndNotify(ctx, { changes })).map(({ id }) => id);
    await trimLog(ctx, ids);
  } catch (err) {
    ctx.log.warn({ err }, 'changes were not announced');
  }
}

// By database. Commits that end in one turn of the event loop share a statement.
const batches = new WeakMap();

async function announceAfterTurn(ctx, changes) {
  await nextTurn();
  batches.delete(ctx.db);
  await announceNow(ctx, changes);
}

function announce(ctx, changes) {
  if (!batches.has(ctx.db)) {
    const gathered = [];
    batches.set(ctx.db, { gathered, sent: announceAfterTurn(ctx, gathered) });
  }
  const { gathered, sent } = batches.get(ctx.db);
  for (const change of changes) gathered.push(change);
  return sent;
}

// By the atCommit of each try of a transaction.
const unannounced = new WeakMap();

export async function send(ctx, change) {
  const { atCommit } = ctx;
  if (!atCommit) return void (await announce(ctx, [change]));
  if (!unannounced.has(atCommit)) {
    unannounced.set(atCommit, []);
    atCommit((ctx) => announce(ctx, unannounced.get(atCommit)));
  }
  unannounced.get(atCommit).push(change);
}

export async function follow({ config }, { onChange, onBreak }) {
  // Every command loads this file, and most never need the driver.
  const { Client } = await import('pg');
  const client = new Client({
    connectionString: config.databaseUrl,
    application_name: CHANNEL,
    connectionTimeoutMillis: PATIENCE,
    query_timeout: PATIENCE,
  });
  client.on('error', onBreak);
  client.on('notification', ({ payload }) => onChange(payload));
  try {
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  // A connection that only listens would never notice that the other end has gone.
  const pulse = setInterval(() => client.query('select 1').catch(onBreak), PATIENCE);
  return () => {
    clearInterval(pulse);
    return client.end();
  };
}
