import { expect, onTestFinished, test } from 'vitest';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { openCity } from '../open-city.js';
import { scratchDatabase } from '../testing/database.js';
import { showBooking } from './views.js';

const SECOND_RELEASE = 9;
const THIRD_RELEASE = 16;

// One provider's jobs. The last was disputed while under way, and then released by the operator.
const JOBS = [
  { id: 'a', residentId: 'regular', stars: 5, completedAt: 5 },
  { id: 'b', residentId: 'regular', stars: 4, completedAt: 5 },
  { id: 'c', residentId: 'other', stars: 2, completedAt: 5 },
  { id: 'd', residentId: 'other', completedAt: null },
];

async function storeOldJobs(db) {
  const put = (table, row) => db.insertInto(table).values(row).execute();
  const [providerId, category, createdAt] = ['firm', 'cleaning', 1];
  const window = { windowStart: 2, windowEnd: 3 };
  const price = { priceMinor: 1000, feeMinor: 100, taxMinor: 0 };
  for (const id of ['regular', 'other', providerId]) {
    await put('users', { id, name: `Sample ${id}`, status: 'active', createdAt });
  }
  await put('providerRecords', { userId: providerId, jobsDone: 3 });
  for (const { id, residentId, stars, completedAt } of JOBS) {
    const paid = { id, requestId: id, quoteId: id, residentId, amountMinor: 1100, createdAt };
    await put('serviceRequests', {
      ...{ id, residentId, category, description: 'Stairs', photoIds: '[]', addressId: id, lat: 0, lng: 0 },
      ...{ ...window, providerCount: 1, status: 'booked', createdAt, expiresAt: 9 },
    });
    await put('quotes', {
      ...{ id, requestId: id, providerId, ...price, totalMinor: 1100, ...window, includesMaterials: 0 },
      ...{ status: 'accepted', version: 1, createdAt, updatedAt: createdAt },
    });
    await put('payments', { ...paid, version: 1, status: 'succeeded' });
    await put('bookings', {
      ...{ ...paid, providerId, paymentRef: id, ...price, ...window },
      ...{ status: 'released', earnedMinor: 1000, completedAt, closedAt: 6 },
    });
    if (stars) {
      await put('reviews', {
        id,
        bookingId: id,
        authorId: residentId,
        providerId,
        category,
        stars,
        createdAt,
      });
    }
  }
}

async function upgradedCity(version, fill) {
  const { env, remove } = await scratchDatabase();
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, version);
  await stampCity(old, config);
  await fill(old.db);
  await old.db.destroy();

  const ctx = await openCity(config);
  onTestFinished(() => ctx.db.destroy().then(remove));
  return ctx;
}

test("0.2.0's bookings open, and its reviews count once for each customer", async () => {
  const ctx = await upgradedCity(SECOND_RELEASE, storeOldJobs);
  expect(await ctx.db.selectFrom('providerRecords').selectAll().execute()).toMatchObject([
    { customerCount: 2, customerStars: 6.5, jobsDone: 4, fixedJobs: 4, fixedJobsKept: 4 },
  ]);
  expect(await showBooking(ctx, { id: 'other', role: 'resident' }, 'd')).toMatchObject({
    kind: 'fixed',
    paymentMethod: 'card',
    amountMinor: 1100,
    extraMinor: 0,
    proposals: [],
    actions: ['review'],
  });
});

test('a bank reference that 0.3.0 recorded on two payments stays on both', async () => {
  const credits = ['a', 'b'].map((id) => ({
    id,
    paymentId: id,
    amountMinor: 1100,
    reference: 'BANK-1',
    status: 'used',
    createdAt: 1,
  }));
  const ctx = await upgradedCity(THIRD_RELEASE, async (db) => {
    await storeOldJobs(db);
    await db.insertInto('bankCredits').values(credits).execute();
  });
  expect(await ctx.db.selectFrom('bankCredits').selectAll().orderBy('id').execute()).toEqual(credits);
});
