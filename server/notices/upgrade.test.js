import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '#core/durations.js';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { newId } from '../db/ids.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { openCity } from '../open-city.js';
import { scratchDatabase } from '../testing/database.js';
import { listNotices } from './inbox.js';

const SECOND_RELEASE = 9;
const THEN = Date.parse('2027-01-04T15:00:00Z');

test('notices stored by 0.2.0 come to name their jobs, and expire after 90 days', async () => {
  const { env, remove } = await scratchDatabase();
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, SECOND_RELEASE);
  await stampCity(old, config);
  const insert = (table, row) =>
    old.db
      .insertInto(table)
      .values({ createdAt: THEN, ...row })
      .execute();
  const [userId, pickupId, requestId, txnId] = [newId(), newId(), newId(), newId()];
  const job = { residentId: userId, addressId: 'home', status: 'cancelled' };
  await insert('users', { id: userId, role: 'resident', status: 'active' });
  await insert('pickups', {
    ...{ ...job, id: pickupId, mode: 'now', wantedAt: THEN, queuedAt: THEN, endedAt: THEN },
    ...{ estimated: '[]', terms: '{}', handoverCode: '000000', wrongCodes: '[]', formerCollectors: '[]' },
  });
  await insert('serviceRequests', {
    ...{ ...job, id: requestId, category: 'plumbing', description: 'A tap', photoIds: '[]', lat: 0, lng: 0 },
    ...{ windowStart: THEN, windowEnd: THEN, expiresAt: THEN, providerCount: 0 },
  });
  const stored = {
    pickup_expired: { pickupId },
    payment_failed: { requestId, amountMinor: 500 },
    payout_failed: { txnId, amountMinor: 700 },
  };
  for (const [type, payload] of Object.entries(stored)) {
    await insert('notices', { id: newId(), userId, type, payload: JSON.stringify(payload) });
  }
  await old.db.destroy();

  let now = THEN + 89 * DAY;
  const ctx = await openCity(config, { clock: { now: () => now } });
  onTestFinished(() => ctx.db.destroy().then(remove));
  async function payloads() {
    await runAllDue(ctx);
    return (await listNotices(ctx, { id: userId }, { limit: 5 })).items.map(({ payload }) => payload);
  }
  expect(await payloads()).toEqual([
    { txnId, amountMinor: 700 },
    { requestId, amountMinor: 500, category: 'plumbing' },
    { pickupId, when: '2027-01-04T10:00:00.000-05:00' },
  ]);
  now += DAY;
  expect(await payloads()).toEqual([]);
});
