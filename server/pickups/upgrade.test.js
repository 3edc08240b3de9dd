import { expect, onTestFinished, test } from 'vitest';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { openCity } from '../open-city.js';
import { scratchDatabase } from '../testing/database.js';
import { TEST_PIN } from '../testing/people.js';
import { currentTerms } from './creation.js';
import { listQueue } from './queue.js';
import { showPickup } from './reading.js';

const SECOND_RELEASE = 9;

test('a pickup stored by 0.2.0 stays in the queue, and keeps who had held it', async () => {
  const { env, remove } = await scratchDatabase();
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, SECOND_RELEASE);
  await stampCity(old, config);
  const users = ['resident', 'collector'].map((role) => ({ id: role, role, status: 'active', createdAt: 1 }));
  await old.db.insertInto('users').values(users).execute();
  await old.db
    .insertInto('pickups')
    .values({
      ...{ id: 'lapsed', residentId: 'resident', status: 'requested', mode: 'now', addressId: 'home' },
      ...{ wantedAt: 1, createdAt: 1, queuedAt: 3, handoverCode: '123456', wrongCodes: '[]' },
      ...{ address: JSON.stringify(TEST_PIN), areaLat: TEST_PIN.lat, areaLng: TEST_PIN.lng },
      estimated: '[{"materialCode":"paper","centiKg":300}]',
      terms: JSON.stringify(await currentTerms(old)),
      formerCollectors: '[{"collectorId":"collector","acceptedAt":2}]',
    })
    .execute();
  await old.db.destroy();

  const ctx = { ...(await openCity(config)), clock: Date };
  onTestFinished(() => ctx.db.destroy().then(remove));
  const { items } = await listQueue(ctx, { ...TEST_PIN, limit: 5, when: 'now' });
  expect(items).toMatchObject([{ id: 'lapsed', leftOutside: false, repeatWeeks: null }]);
  expect((await showPickup(ctx, { role: 'admin' }, 'lapsed')).holders).toMatchObject([
    { collectorId: 'collector', outcome: 'unknown' },
  ]);
});
