import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { collect } from '../testing/pickups.js';
import { openCaseKinds, settleCaseOf, statementOf } from '../testing/services.js';
import { PAYOUT_ACCOUNT, payoutAccountOf } from '../testing/wallets.js';

const name = (person, account = PAYOUT_ACCOUNT.account) =>
  person.put('/wallet/payout-account', { ...PAYOUT_ACCOUNT, account });

const heldAmong = (people) =>
  Promise.all(people.map(async (person) => (await person.get('/wallet')).isUnderReview));

const residents = (city, length) => Promise.all(Array.from({ length }, () => city.resident()));

test('three can share an account, however written or since replaced, and the fourth is held', async () => {
  const city = await testCity();
  const people = await residents(city, 4);
  for (const [index, typed] of ['+254 712 345 678', '0712345678', '254712345678'].entries()) {
    await name(people[index], typed);
    await name(people[index], payoutAccountOf(people[index]).account);
  }
  await name(people[3], '0712-345-678');
  await name(people[0], '0712345678');
  expect(await heldAmong(people)).toEqual([false, false, false, true]);

  const operator = await city.operator();
  const [{ id }] = (await operator.get('/admin/cases')).items;
  const { details } = await operator.get(`/admin/cases/${id}`);
  expect(details.namedBy.map(({ userId }) => userId)).toEqual(people.map((person) => person.id));
  await settleCaseOf(city, 'shared_payout_account', 'clear');
  expect((await name(people[3], '0712345678')).isUnderReview).toBe(false);
});

test('of seven who name one account at once, three stay free', async () => {
  const people = await residents(await testCity(), 7);
  await Promise.all(people.map((person) => name(person)));
  expect((await heldAmong(people)).filter((isHeld) => !isHeld)).toHaveLength(3);
});

test.each([
  ['resident collector pickup', [false, true]],
  ['collector resident pickup', [true, false]],
  ['resident pickup collector', [false, true]],
  ['pickup collector resident', [true, false]],
])('of a pair that shares an account, the later is held until cleared: %s', async (order, held) => {
  const city = await testCity();
  const pair = { resident: await city.resident(), collector: await city.collector() };
  const pickup = () => collect(pair.resident, pair.collector);
  for (const step of order.split(' ')) {
    expect(await openCaseKinds(city)).toEqual([]);
    await (step === 'pickup' ? pickup() : name(pair[step]));
  }
  expect(await heldAmong(Object.values(pair))).toEqual(held);

  await settleCaseOf(city, 'shared_payout_account', 'clear');
  await pickup();
  expect(await openCaseKinds(city)).toEqual([]);
});

test('suspending a sharer does not let their held withdrawal go', async () => {
  const city = await testCity();
  const [resident, collector] = [await city.resident(), await city.collector()];
  for (const person of [resident, collector]) await name(person);
  await collect(resident, collector);
  await collector.post('/wallet/withdraw', { amountMinor: 100 });
  await settleCaseOf(city, 'shared_payout_account', 'suspend');
  await city.advance(5);
  await (await city.operator()).post(`/admin/users/${collector.id}/reinstate`, { note: 'To look' });
  expect((await statementOf(collector))[0]).toBe('withdrawal -100 failed');
});

test('erasure forgets the accounts that a user named', async () => {
  const city = await testCity();
  const resident = await city.resident();
  await name(resident);
  await resident.post('/me/deletion');
  await city.advance(30 * 24 * 60);
  for (const table of ['payoutAccounts', 'payoutAccountUses']) {
    expect(await city.ctx.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
