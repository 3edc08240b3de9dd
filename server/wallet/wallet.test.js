import { expect, test, vi } from 'vitest';
import { closeCases, openCase } from '../cases/cases.js';
import { settleTransfer } from '../gateways/transfers.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { collect } from '../testing/pickups.js';
import { bookedJob } from '../testing/services.js';
import { PAYOUT_ACCOUNT, collectorWith, residentWith } from '../testing/wallets.js';

const THIRTY_DAYS = 30 * 24 * 60;

const cashOf = async (person) => (await person.get('/wallet')).cashBalanceMinor;
const latestTxn = async (person) => (await person.get('/wallet/transactions')).items[0];
const transfers = ({ ctx }) => ctx.db.selectFrom('transfers').selectAll().orderBy('id').execute();

test('a payout account is normalised for the gateway and only ever answered masked', async () => {
  const city = await testCity();
  const payout = vi.spyOn(city.ctx.gateway, 'payout');
  const collector = await collectorWith(city, 1250, { hasAccount: false });
  const withdraw = () => collector.attempt.post('/wallet/withdraw', { amountMinor: 1000 });
  expect(outcomeOf(await withdraw())).toBe('422 payout_account_missing');

  const save = (account) =>
    collector.attempt.put('/wallet/payout-account', { holder: ' Sample Holder ', account });
  expect((await save('GB82WEST12345698765433')).body.message).toMatch(/IBAN has a wrong/);
  expect(outcomeOf(await save('hello'))).toBe('400 invalid_input');
  const { body: wallet } = await save('gb82 west 1234 5698 7654 32');
  expect(wallet.payoutAccount).toEqual({ holder: 'Sample Holder', account: '•••• 5432' });
  expect(await collector.get('/wallet')).toEqual(wallet);

  expect((await withdraw()).body).toMatchObject({ type: 'withdrawal', amountMinor: -1000, status: 'done' });
  expect(payout).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ ...PAYOUT_ACCOUNT, amountMinor: 1000, currency: 'USD' }),
    { signal: expect.any(AbortSignal) },
  );
  expect(await cashOf(collector)).toBe(250);
  expect(outcomeOf(await withdraw())).toBe('422 insufficient_funds');
});

test('residents cannot withdraw', async () => {
  const resident = await residentWith(await testCity(), 2000);
  expect(outcomeOf(await resident.attempt.post('/wallet/withdraw', { amountMinor: 1 }))).toBe(
    '403 wrong_role',
  );
});

test('a pending withdrawal is held, and returned exactly once when it fails', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1250);
  await city.setGateway({ payouts: 'pending' });
  const { id, status } = await collector.post('/wallet/withdraw', { amountMinor: 1250 });
  expect([status, await cashOf(collector)]).toEqual(['pending', 0]);
  expect(await collector.get('/me/deletion')).toMatchObject({ pendingPayoutMinor: 1250 });
  expect((await (await city.operator()).get('/admin/audit')).problems).toEqual([]);

  const fail = () => settleTransfer(city.ctx, id, { status: 'failed' });
  await Promise.all([fail(), fail(), city.setGateway({ payouts: 'fail' })]);
  expect(await cashOf(collector)).toBe(1250);
  expect(await latestTxn(collector)).toMatchObject({ id, status: 'failed' });
  const notices = (await collector.get('/notices')).items.filter(({ type }) => type === 'payout_failed');
  expect(notices).toMatchObject([{ payload: { txnId: id, amountMinor: 1250 } }]);
});

test('a withdrawal sent twice with one key pays once', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1000);
  const send = () => collector.post('/wallet/withdraw', { amountMinor: 400 }, { 'idempotency-key': 'once' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect(await cashOf(collector)).toBe(600);
});

test('parallel withdrawals never take the balance below zero', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1000);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => collector.attempt.post('/wallet/withdraw', { amountMinor: 300 })),
  );
  expect(answers.map(outcomeOf).sort()).toEqual([
    ...Array(3).fill('200'),
    ...Array(17).fill('422 insufficient_funds'),
  ]);
  expect(await cashOf(collector)).toBe(100);
});

test('a withdrawal stays pending while a case freezes the user', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1000);
  const freeze = { kind: 'review', refId: collector.id, userId: collector.id, freezesUser: true };
  await city.inTransaction((ctx) => openCase(ctx, freeze));
  await collector.post('/wallet/withdraw', { amountMinor: 1000 });
  await city.advance(120);
  expect((await latestTxn(collector)).status).toBe('pending');
  expect((await collector.get('/wallet')).isUnderReview).toBe(true);

  await city.inTransaction((ctx) => closeCases(ctx, { ...freeze, kinds: ['review'], resolution: 'fine' }));
  await city.advance(1);
  expect((await latestTxn(collector)).status).toBe('done');
});

test('without a gateway a withdrawal waits for the operator', async () => {
  const city = await testCity();
  city.ctx.gateway = undefined;
  const collector = await collectorWith(city, 1000);
  const { id, status } = await collector.post('/wallet/withdraw', { amountMinor: 1000 });
  expect(status).toBe('pending');
  expect(await transfers(city)).toMatchObject([{ id, status: 'manual' }]);
  await settleTransfer(city.ctx, id, { status: 'succeeded' });
  expect((await latestTxn(collector)).status).toBe('done');
});

test('transactions are paged newest first and filtered by type', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1000);
  for (const amountMinor of [1, 2, 3]) await collector.post('/wallet/withdraw', { amountMinor });
  const first = await collector.get('/wallet/transactions?type=withdrawal&limit=2');
  const rest = await collector.get(`/wallet/transactions?type=withdrawal&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map((txn) => txn.amountMinor)).toEqual([-3, -2, -1]);
});

async function payOutLeaver(city, owed = '12.50') {
  const operator = await city.operator();
  const [blocked] = (await operator.get('/admin/cases')).items;
  const { details } = await operator.get(`/admin/cases/${blocked.id}`);
  expect(details.blockers).toEqual([`${owed} USD is still owed`]);
  await operator.post(`/admin/cases/${blocked.id}/settle`, { action: 'pay_out', note: 'Leaving' });
  return (await transfers(city)).at(-1);
}

test('12.50 left in the wallet is shown before deletion, holds up erasure and is paid out', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1250);
  expect(await collector.get('/me/deletion')).toMatchObject({ cashBalanceMinor: 1250, pointsBalance: 0 });
  await collector.post('/me/deletion');
  await city.advance(THIRTY_DAYS);
  expect(await payOutLeaver(city)).toMatchObject({ status: 'succeeded', amountMinor: 1250 });

  await city.advance(24 * 60);
  const wallet = city.ctx.db.selectFrom('wallets').selectAll().where('userId', '=', collector.id);
  expect(await wallet.executeTakeFirst()).toMatchObject({ payoutHolder: null, payoutAccount: null });
});

test('a leaver with no payout account is paid by hand, through their contact', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1250, { hasAccount: false });
  await collector.post('/me/deletion');
  expect(await payOutLeaver(city)).toMatchObject({
    status: 'manual',
    details: expect.stringContaining(collector.contact),
  });
});

test('a leaver whose payout account fails is paid by hand the next time', async () => {
  const city = await testCity();
  await city.setGateway({ payouts: 'fail' });
  await (await collectorWith(city, 1250)).post('/me/deletion');
  expect((await payOutLeaver(city)).status).toBe('failed');
  await city.advance(THIRTY_DAYS);
  expect((await payOutLeaver(city)).status).toBe('manual');
});

test('a redemption that fails after its owner has left is still paid, and other points lapse', async () => {
  const city = await testCity();
  const resident = await residentWith(city, 1250);
  await city.setGateway({ payouts: 'pending' });
  await resident.post('/rewards/cash', { points: 1200 });
  await resident.post('/me/deletion');
  await city.setGateway({ payouts: 'fail' });
  await city.advance(THIRTY_DAYS);

  const { id, status, amountMinor } = await payOutLeaver(city, '12.00');
  expect([status, amountMinor]).toEqual(['manual', 1200]);
  await (await city.operator()).post(`/admin/payouts/${id}/paid`, { note: 'Bank transfer' });
  await city.advance(24 * 60);
  expect((await city.signIn(resident.contact)).id).not.toBe(resident.id);
});

test('a blank filter is no filter', async () => {
  const collector = await collectorWith(await testCity(), 500);
  expect((await collector.get('/wallet/transactions?type=&cursor=')).items).toHaveLength(1);
});

test('the twenty-first payout of a day is refused, and refused ones do not count', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 1000);
  const withdraw = (amountMinor) => collector.attempt.post('/wallet/withdraw', { amountMinor });
  expect(outcomeOf(await withdraw(5000))).toBe('422 insufficient_funds');
  const answers = await Promise.all(Array.from({ length: 22 }, () => withdraw(1)));
  expect(answers.map(outcomeOf).sort().slice(19)).toEqual([
    '200',
    '429 too_many_payouts',
    '429 too_many_payouts',
  ]);
  expect(await cashOf(collector)).toBe(980);
  await city.advance(24 * 60);
  expect(outcomeOf(await withdraw(1))).toBe('200');
});

test('a row names its pickup or job, as each side knows it', async () => {
  const city = await testCity();
  const { resident, provider, path, booking } = await bookedJob(city, 'completed');
  await resident.post(`${path}/release`);
  const job = { kind: 'booking', id: booking.id, category: 'cleaning' };
  expect((await latestTxn(resident)).subject).toEqual({ ...job, name: 'Sample provider' });
  expect((await latestTxn(provider)).subject).toEqual({ ...job, name: 'Sample resident' });

  const collector = await city.collector();
  const { id } = await collect(resident, collector, { plastic_pet: 2.5, glass: 1 });
  for (const person of [resident, collector]) {
    expect((await latestTxn(person)).subject).toEqual({
      kind: 'pickup',
      id,
      kg: 3.5,
      materialCodes: ['plastic_pet', 'glass'],
    });
  }
});
