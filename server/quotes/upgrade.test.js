import { expect, onTestFinished, test } from 'vitest';
import { HOUR } from '#core/durations.js';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { newId } from '../db/ids.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { scratchDatabase } from '../testing/database.js';
import { TEST_PIN } from '../testing/people.js';

const SECOND_RELEASE = 9;
const NOW = '2027-03-01T15:00:00Z';
const createdAt = Date.parse(NOW);
const window = { windowStart: createdAt + 24 * HOUR, windowEnd: createdAt + 26 * HOUR };
const HOME = { label: 'Home', line: '1 Old Street', floor: null, gate: null, landmark: null, ...TEST_PIN };

// A request with two quotes as 0.2.0 stored them. `address` is what its resident has saved by now, if anything.
async function upgradedCity(address) {
  const { env, remove } = await scratchDatabase();
  onTestFinished(remove);
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, SECOND_RELEASE);
  await stampCity(old, config);
  const put = (table, row) => old.db.insertInto(table).values(row).execute();
  async function user(role, name) {
    const id = newId();
    await put('users', { id, role, name, email: `${name}@example.com`, status: 'active', createdAt });
    return id;
  }

  const [residentId, addressId, requestId] = [await user('resident', 'asker'), newId(), newId()];
  if (address) await put('addresses', { id: addressId, userId: residentId, createdAt, ...address });
  await put('serviceRequests', {
    ...{ id: requestId, residentId, category: 'cleaning', description: 'Two rooms', photoIds: '[]' },
    ...{ addressId, address: JSON.stringify(HOME), ...TEST_PIN, ...window, status: 'open', providerCount: 2 },
    ...{ createdAt, expiresAt: createdAt + 72 * HOUR, dueAt: createdAt + 72 * HOUR },
  });
  for (const [name, priceMinor] of Object.entries({ dear: 9000, cheap: 300 })) {
    const providerId = await user('provider', name);
    await put('workerProfiles', {
      ...{ userId: providerId, vetStatus: 'approved', backgroundCheckedAt: '2027-01-01', idPhotoId: newId() },
      ...{ ...TEST_PIN, radiusKm: 10, categories: '["cleaning"]', submittedAt: createdAt },
    });
    await put('quotes', {
      ...{ id: newId(), requestId, providerId, priceMinor, feeMinor: 0, taxMinor: 0, totalMinor: priceMinor },
      ...{ ...window, includesMaterials: 0, status: 'sent', version: 1, createdAt, updatedAt: createdAt },
    });
  }
  await old.db.destroy();

  const city = await testCity({ now: NOW, env });
  const resident = await city.signIn('asker@example.com');
  const { request, items } = await resident.get(`/service-requests/${requestId}/quotes`);
  const pay = () =>
    resident.attempt.post('/checkout', { quoteId: items[0].id, version: 1, paymentMethod: 'card' });
  return { city, resident, request, items, pay };
}

test('quotes from 0.2.0 rank as fixed prices for the whole job and can be paid, even under the minimum', async () => {
  const { request, items, pay } = await upgradedCity({ ...HOME, line: '7 Old Street' });
  expect(request).toMatchObject({ tasks: [], leewayHours: 36, address: { line: '7 Old Street' } });
  expect(items).toMatchObject([
    { providerName: 'cheap', kind: 'fixed', shortfalls: [], tags: ['best', 'price'] },
    { providerName: 'dear', workMinutes: 60, shortfalls: [] },
  ]);
  expect((await pay()).body).toMatchObject({ status: 'confirmed', amountMinor: 300 });
});

test('their lapse is told to both sides', async () => {
  const { city, resident } = await upgradedCity(HOME);
  await city.advance(26 * 60);
  expect(await noticeTypes(resident)).toEqual(['request_passed']);
  expect(await noticeTypes(await city.signIn('dear@example.com'))).toEqual(['quote_lapsed']);
});

test.each([
  ['deleted', undefined, '409 address_removed'],
  ['moved', { ...HOME, lat: HOME.lat + 0.03 }, '409 quote_unconfirmed'],
])('an address that was %s under 0.2.0 sends nobody to the old door', async (_, address, refusal) => {
  const { pay } = await upgradedCity(address);
  expect(outcomeOf(await pay())).toBe(refusal);
});
