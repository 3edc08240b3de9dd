import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { testCity } from '../testing/city.js';
import { scratchDatabase } from '../testing/database.js';
import { collect } from '../testing/pickups.js';
import { eraseStoredAnswers } from './erasure.js';

const keysIn = async ({ db }) =>
  (await db.selectFrom('idempotencyKeys').select('id').execute()).map(({ id }) => id.split(':')[1]);

test('erasure takes a user’s own stored answers and those that name them, and no others', async () => {
  const city = await testCity();
  const [resident, collector] = [await city.resident(), await city.collector()];
  const pickup = await collect(resident, collector);
  await collector.post('/me/deletion', {}, { 'idempotency-key': 'own' });
  await resident.post(`/pickups/${pickup.id}/rate`, { stars: 5 }, { 'idempotency-key': 'naming' });
  await resident.post('/addresses', resident.address, { 'idempotency-key': 'unrelated' });

  await eraseStoredAnswers(city.ctx, collector);
  expect(await keysIn(city.ctx)).toEqual(['unrelated']);
  expect(await city.ctx.db.selectFrom('answerMentions').selectAll().execute()).toEqual([]);
});

test('answers that release 0.2.0 stored about someone who is leaving are erased too', async () => {
  const { env, remove } = await scratchDatabase();
  const database = await openDatabase(readConfig(env, { isDemo: true }), console);
  onTestFinished(() => database.db.destroy().then(remove));
  await migrate(database, 9);
  const leaver = { id: 'leaver', status: 'deletion_requested', createdAt: 1 };
  await database.db.insertInto('users').values(leaver).execute();
  const stored = (id, outcome) => ({ id: `other:${id}`, userId: 'other', fingerprint: '', outcome });
  await database.db
    .insertInto('idempotencyKeys')
    .values([stored('naming', '{"answer":{"collectorId":"leaver"}}'), stored('unrelated', '{"answer":{}}')])
    .execute();

  await migrate(database);
  await eraseStoredAnswers(database, leaver);
  expect(await keysIn(database)).toEqual(['unrelated']);
});
