import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { openDatabase } from '../server/db/open.js';
import { lockRow } from '../server/db/rows.js';
import { transact } from '../server/db/transact.js';
import { createLog } from '../server/log.js';
import { outcomeOf, sendOverHttp } from '../server/testing/client.js';
import { peopleOf } from '../server/testing/people.js';
import { within } from '../server/within.js';
import { waitFor } from './journeys.js';

const APP_PATIENCE_MS = 15_000;
const MORE_THAN_A_POOL = 30;
const DOWN = '503 database_down';

// Stands before PostgreSQL. While it is frozen, connections stay open and nothing passes.
async function startRelay(stage, databaseUrl) {
  const url = new URL(databaseUrl);
  const [sockets, { hostname, port }] = [new Set(), url];
  let isFrozen = false;
  function join(from, to) {
    sockets.add(from.setNoDelay());
    from.on('data', (bytes) => to.write(bytes)).on('error', () => {});
    from.on('close', () => sockets.delete(from) && to.destroy());
    if (isFrozen) from.pause();
  }
  const relay = createServer((near) => {
    const far = connect(port || 5432, hostname);
    join(near, far);
    join(far, near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  stage.atEnd(() => relay.close());

  return {
    url: Object.assign(url, { host: `127.0.0.1:${relay.address().port}` }).href,
    setFrozen(value) {
      isFrozen = value;
      for (const socket of sockets) socket[isFrozen ? 'pause' : 'resume']();
    },
  };
}

// To PostgreSQL this is a process that froze in the middle of a transaction.
async function holdRow(stage, databaseUrl, userId) {
  const database = await openDatabase({ databaseUrl }, createLog('silent'));
  stage.atEnd(() => database.db.destroy());
  await new Promise((onHeld) => {
    transact(database, async (ctx) => {
      onHeld(await lockRow(ctx, 'users', userId));
      await new Promise(stage.atEnd);
    }).catch(() => {});
  });
}

const answersTo = async (calls) => (await within(APP_PATIENCE_MS, Promise.all(calls))).map(outcomeOf);

export async function frozenPostgres(stage) {
  const { DATABASE_URL } = await stage.database();
  const relay = await startRelay(stage, DATABASE_URL);
  const server = await stage.server({ DATABASE_URL: relay.url });
  const people = peopleOf(sendOverHttp(server.origin));
  const [held, other] = [await people.resident(), await people.resident()];
  const rename = (person) => person.attempt.patch('/me', { name: 'Sample Name' });
  const health = () => people.stranger.attempt.get('/health');

  await holdRow(stage, DATABASE_URL, held.id);
  const piled = answersTo(Array.from({ length: MORE_THAN_A_POOL }, () => rename(held)));
  assert.deepEqual(await answersTo([other.attempt.get('/home').then(() => rename(other))]), ['200']);
  assert.deepEqual(new Set(await piled), new Set([DOWN, '200']));

  relay.setFrozen(true);
  assert.deepEqual(await answersTo([health(), other.attempt.get('/home'), rename(other)]), [
    DOWN,
    DOWN,
    DOWN,
  ]);
  relay.setFrozen(false);
  await waitFor('health', async () => (await health()).status === 200);
  assert.deepEqual(await answersTo([rename(held), rename(other)]), ['200', '200']);

  assert.equal(await server.stop(), 0);
  return 'a frozen process lost its row, a frozen database gave 503 within 15 s, and the server carried on';
}
