import { expect, test } from 'vitest';
import { findOrCreateUser, updateUser } from '../accounts/users.js';
import { MINUTE } from '#core/durations.js';
import { openCase } from '../cases/cases.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { liveCity } from '../testing/live-city.js';
import { payoutAccountOf, residentWith } from '../testing/wallets.js';
import { bookRoutes } from './book-routes.js';

async function cityWithPayout() {
  const city = await liveCity();
  await city.addOperator();
  const [operator, resident] = [await city.operator(), await residentWith(city, 3000)];
  const redeem = () => resident.post('/rewards/cash', { points: 1000 });
  const { id } = await redeem();
  const mark = (outcome, body) => operator.attempt.post(`/admin/payouts/${id}/${outcome}`, body);
  const freeze = () =>
    openCase(city.ctx, {
      kind: 'heavy_resident',
      refId: resident.id,
      userId: resident.id,
      freezesUser: true,
    });
  return { city, operator, resident, id, redeem, mark, freeze };
}

test('a payout marked paid is done, once, and logged', async () => {
  const { operator, resident, id, mark } = await cityWithPayout();
  expect((await operator.get('/admin/payouts')).items).toMatchObject([
    { id, status: 'waiting', amountMinor: 1000, currency: 'GBP', ...payoutAccountOf(resident) },
  ]);
  const twice = await Promise.all([1, 2].map(() => mark('paid', { reference: 'BANK-1' })));
  expect(twice.map(outcomeOf).sort()).toEqual(['200', '409 payout_not_waiting']);
  expect(outcomeOf(await mark('failed', { reason: 'Too late' }))).toBe('409 payout_not_waiting');

  expect((await resident.get('/wallet/transactions')).items[0]).toMatchObject({ id, status: 'done' });
  expect((await operator.get('/admin/payouts')).items).toEqual([]);
  expect((await operator.get(`/admin/actions?refId=${id}`)).items).toMatchObject([
    { action: 'payout.paid', operatorName: 'Sample Operator', details: { reference: 'BANK-1' } },
  ]);
  expect((await operator.get('/admin/audit')).ok).toBe(true);
});

test('a payout marked failed returns the points', async () => {
  const { operator, resident, mark } = await cityWithPayout();
  expect((await mark('failed', { reason: 'Account closed' })).body.status).toBe('failed');
  expect((await resident.get('/wallet')).pointsBalance).toBe(3000);
  expect((await operator.get('/admin/audit')).ok).toBe(true);
});

test("a frozen user's payout is on hold until the case is settled", async () => {
  const { operator, mark, freeze } = await cityWithPayout();
  const caseId = await freeze();
  expect((await operator.get('/admin/payouts')).items).toMatchObject([{ status: 'on_hold' }]);
  expect(outcomeOf(await mark('paid'))).toBe('422 payout_on_hold');
  await operator.post(`/admin/cases/${caseId}/settle`, { action: 'clear', note: 'A house clearance' });
  expect(outcomeOf(await mark('paid'))).toBe('200');
});

test('a payout that is with the gateway cannot be marked by hand', async () => {
  const city = await testCity();
  await city.setGateway({ payouts: 'pending' });
  const { id } = await (await residentWith(city, 1000)).post('/rewards/cash', { points: 1000 });
  const operator = await city.operator();
  expect((await operator.get('/admin/payouts')).items).toEqual([]);
  expect(outcomeOf(await operator.attempt.post(`/admin/payouts/${id}/paid`))).toBe('409 payout_not_waiting');
});

test.each([1, 2, 20])('everything that waits comes oldest first, in pages of %i', async (limit) => {
  const { city, operator, id, redeem, freeze } = await cityWithPayout();
  const apply = async () => (await city.collector({ isApproved: false })).id;
  const ids = [id];
  for (const add of [apply, async () => (await redeem()).id, freeze, apply]) {
    city.pass(MINUTE);
    ids.push(await add());
  }

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await operator.get(`/admin/waiting?limit=${limit}${cursor && `&cursor=${cursor}`}`);
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(seen.map((item) => item.id)).toEqual(ids);
  expect(seen[0]).toMatchObject({ kind: 'payout', summary: 'On hold: 10.00 GBP to Sample resident' });
});

test('users are found by a contact as typed, or by part of a name taken literally', async () => {
  const city = await testCity();
  const operator = await city.operator();
  const ada = await city.resident({ contact: '+12125550123', name: 'Sample Ada' });
  await city.resident({ name: 'Sample 100% green' });
  const found = async (search) =>
    (await operator.get(`/admin/users?${new URLSearchParams({ search })}`)).items.map(({ name }) => name);

  for (const search of ['(212) 555-0123', 'ADA']) expect(await found(search)).toEqual(['Sample Ada']);
  expect(await found('% g')).toEqual(['Sample 100% green']);
  expect(await found('S_mple')).toEqual([]);
  expect(await operator.get(`/admin/users/${ada.id}`)).toMatchObject({
    isFrozen: false,
    outstanding: { pointsBalance: 0 },
  });
});

test('a name is found in any case and without its accents, and only while it is the name', async () => {
  const city = await testCity();
  const [operator, resident] = [await city.operator(), await city.resident({ name: 'Sample Élodie' })];
  const finds = async (search) =>
    (await operator.get(`/admin/users?${new URLSearchParams({ search })}`)).items.length === 1;

  for (const search of ['élo', 'ELODIE', 'ple  é']) expect(await finds(search)).toBe(true);
  await resident.patch('/me', { name: 'عيّنة أحمد' });
  expect([await finds('élo'), await finds('عينة احم')]).toEqual([false, true]);
  await resident.post('/me/deletion');
  await city.advance(30 * 24 * 60);
  expect(await finds('احمد')).toBe(false);
});

test('a name that hundreds bear is read in pages, newest first', async () => {
  const city = await testCity();
  const ids = await city.inTransaction(async (ctx) => {
    const made = [];
    for (let number = 0; number < 510; number++) {
      const { id } = await findOrCreateUser(ctx, { kind: 'email', value: `n${number}@example.com` });
      await updateUser(ctx, id, { name: number === 508 ? 'Sample Bo' : 'Sample Anna' });
      made.unshift(id);
    }
    return made;
  });
  const operator = await city.operator();
  const first = await operator.get('/admin/users?search=ann&limit=2');
  const second = await operator.get(`/admin/users?search=ann&limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([ids[0], ids[2], ids[3]]);
});

test('the audit does not need the connection that other requests use', async () => {
  const city = await testCity();
  const audit = bookRoutes.find(({ url }) => url === '/admin/audit');
  expect(await city.inTransaction(() => audit.handle(city.ctx))).toEqual({ ok: true, problems: [] });
});

test('input to a case that is nested without end is refused', async () => {
  const operator = await (await testCity()).operator();
  const input = `{"items":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;
  const { status, body } = await operator.attempt.post(
    '/admin/cases/any/settle',
    `{"action":"correct","note":"Why","input":${input}}`,
    { 'content-type': 'application/json', 'idempotency-key': 'deep' },
  );
  expect([status, body.message]).toEqual([400, 'input: is nested more than 4 levels deep']);
});
