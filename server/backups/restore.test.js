import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { store } from '../city/stored-values.js';
import { readConfig } from '../config.js';
import { testCity } from '../testing/city.js';
import { apiClient, outcomeOf, sendInProcess } from '../testing/client.js';
import { emptyDatabase } from '../testing/live-city.js';
import {
  bookedJob,
  cashOf,
  openCaseKinds,
  quotedRequest,
  settleCaseOf,
  statementOf,
} from '../testing/services.js';
import { collectorWith, payoutAccountOf, residentWith } from '../testing/wallets.js';
import { backUp, restore } from './backups.js';

// A quote of 100.00 with its fee and tax.
const TOTAL = 11_880;

const cityOfToday = () => testCity({ now: new Date().toISOString() });

// Backs the city up, lets `since` happen in it, and gives the city that the backup restores.
async function restoredFrom({ ctx }, since) {
  const file = join((await emptyDatabase({ postgres: false })).DATA_DIR, 'backup.sqlite');
  // So that the restored city opens without adding samples or a second operator.
  await store(ctx, 'seeded', true);
  await backUp(ctx, file);
  await since?.();
  const env = await emptyDatabase();
  const { caseId } = await restore(readConfig(env, { isDemo: true }), file, ctx);
  const city = await testCity({ env, isSeeded: true, now: new Date(Date.now() + 1000).toISOString() });
  const operator = await city.operator();
  const settle = (action, input) =>
    operator.attempt.post(`/admin/cases/${caseId}/settle`, { action, input, note: 'From the statement' });
  const sent = ['payout', 'refund'].map((kind) => vi.spyOn(city.ctx.gateway, kind));
  return {
    ...{ city, operator },
    again: ({ contact }) => city.signIn(contact),
    details: async () => (await operator.get(`/admin/cases/${caseId}`)).details,
    record: async (kind, { contact }, amountMinor, more) =>
      outcomeOf(await settle(`record_${kind}`, { user: contact, amountMinor, reference: 'BANK-1', ...more })),
    sentAmounts: () => sent.flatMap(({ mock }) => mock.calls.map(([{ amountMinor }]) => amountMinor)),
    async close() {
      expect(outcomeOf(await settle('close'))).toBe('200');
      await city.advance(1);
    },
  };
}

test('points that were paid out after the backup are not paid again', async () => {
  const before = await cityOfToday();
  const spender = await residentWith(before, 1500);
  const redeem = async (person) => outcomeOf(await person.attempt.post('/rewards/cash', { points: 1000 }));
  const { city, again, record, details, close, sentAmounts } = await restoredFrom(before, () =>
    redeem(spender),
  );

  expect(await redeem(apiClient(sendInProcess(city.app), spender.token))).toBe('401 signed_out');
  const resident = await again(spender);
  expect(await redeem(resident)).toBe('422 city_on_hold');
  expect(await resident.get('/wallet')).toMatchObject({ isUnderReview: true, isCityOnHold: true });

  expect(await record('payout', resident, 1000)).toBe('200');
  expect(await record('payout', resident, 1000, { reference: 'bank-1' })).toBe('409 already_recorded');
  expect((await details()).recorded).toMatchObject([
    { kind: 'payout', amountMinor: 1000, reference: 'BANK-1' },
  ]);
  await close();
  expect(await resident.get('/wallet')).toMatchObject({ pointsBalance: 500, isUnderReview: false });
  expect([await redeem(resident), sentAmounts()]).toEqual(['422 insufficient_points', []]);
  expect(await record('payout', resident, 100)).toBe('409 case_closed');
});

test('payouts and refunds wait for the case, and then go', async () => {
  const before = await cityOfToday();
  const [{ resident, path }, collector] = [await bookedJob(before), await collectorWith(before, 900)];
  await before.setGateway({ payouts: 'pending' });
  await collector.post('/wallet/withdraw', { amountMinor: 100 });
  const { city, again, close, sentAmounts } = await restoredFrom(before);

  await city.setGateway({ payouts: 'succeed' });
  await (await again(collector)).post('/wallet/withdraw', { amountMinor: 800 });
  await (await again(resident)).post(`${path}/cancel`);
  await city.advance(120);
  expect(sentAmounts()).toEqual([]);
  await close();
  expect(sentAmounts().sort((a, b) => a - b)).toEqual([100, 800, TOTAL]);
});

test('a payout that waited at the backup, and was paid since, is in no later batch', async () => {
  const before = await cityOfToday();
  before.ctx.gateway = undefined;
  const collector = await collectorWith(before, 900);
  for (const amountMinor of [300, 400]) await collector.post('/wallet/withdraw', { amountMinor });
  const { operator, again, record, details, close } = await restoredFrom(before);

  expect(await operator.post('/admin/payout-batches')).toMatchObject({ batch: null, onHold: 2 });
  await record('payout', collector, 400);
  expect((await details()).unsettledAtBackup).toMatchObject([{ amountMinor: 300 }]);
  await close();
  expect((await operator.post('/admin/payout-batches')).batch.totalMinor).toBe(300);
  expect(await cashOf(await again(collector))).toBe(200);
});

test('a withdrawal asked for after the restore cannot put cash out of reach', async () => {
  const before = await cityOfToday();
  const earner = await collectorWith(before, 900);
  const { city, again, record, close, sentAmounts } = await restoredFrom(before);
  const collector = await again(earner);
  await collector.post('/wallet/withdraw', { amountMinor: 900 });
  await record('payout', collector, 700);
  await close();
  expect([await cashOf(collector), sentAmounts(), await openCaseKinds(city)]).toEqual([200, [], []]);
});

test('a job that was paid out, and that the backup still holds in escrow, does not pay twice', async () => {
  const before = await cityOfToday();
  const job = await bookedJob(before, 'completed');
  const { city, again, record, close, sentAmounts } = await restoredFrom(before);
  const provider = await again(job.provider);
  await record('payout', provider, 10_000);
  await close();
  expect(outcomeOf(await settleCaseOf(city, 'paid_beyond_wallet', 'take_back'))).toBe(
    '422 nothing_to_take_back',
  );

  await city.advance(48 * 60);
  await provider.put('/wallet/payout-account', payoutAccountOf(provider));
  await provider.post('/wallet/withdraw', { amountMinor: 10_000 });
  await settleCaseOf(city, 'paid_beyond_wallet', 'take_back');
  await city.advance(1);
  expect([await cashOf(provider), sentAmounts(), await openCaseKinds(city)]).toEqual([0, [], []]);
});

test('a refund closes the booking that the backup holds open, and is not sent again', async () => {
  const before = await cityOfToday();
  const job = await bookedJob(before);
  const { again, record, close, sentAmounts } = await restoredFrom(before, () =>
    job.resident.post(`${job.path}/cancel`),
  );
  const resident = await again(job.resident);
  expect(await record('refund', resident, TOTAL + 1)).toBe('422 refund_unexplained');
  expect(await record('refund', resident, TOTAL)).toBe('200');
  await close();
  expect((await resident.get(job.path)).status).toBe('refunded');
  expect([(await statementOf(resident))[0], sentAmounts()]).toEqual([`refund ${TOTAL} done`, []]);
});

test('a refunded job that the restored city has released meanwhile is taken back from its provider', async () => {
  const before = await cityOfToday();
  const { resident, provider, booking } = await bookedJob(before, 'completed');
  const { city, again, record } = await restoredFrom(before);
  await city.advance(49 * 60);
  expect(await record('refund', resident, TOTAL, { bookingId: booking.id })).toBe('200');
  await settleCaseOf(city, 'paid_beyond_wallet', 'take_back');
  expect(await statementOf(await again(provider))).toEqual([
    'service_earning -10000 done',
    'service_earning 10000 done',
  ]);
});

test('a payment for a job that the backup lacks reaches its provider, or else goes back', async () => {
  const before = await cityOfToday();
  const [resident, provider] = [await before.resident(), await before.provider()];
  const { operator, again, record, close } = await restoredFrom(before);
  const newcomer = { contact: 'later@example.com' };

  expect(await record('payment', resident, TOTAL, { provider: provider.id })).toBe('200');
  expect(await record('payment', resident, TOTAL)).toBe('409 already_recorded');
  expect(await cashOf(await again(provider))).toBe(10_000);
  expect(await record('payment', newcomer, 500)).toBe('422 user_not_in_backup');
  expect(await record('payment', newcomer, 500, { isNew: true })).toBe('200');
  await record('payment', resident, 700);
  await record('refund', resident, 700);
  await close();

  const owed = [{ kind: 'refund', amountMinor: 500, account: 'To be agreed with later@example.com' }];
  const { items } = await operator.get('/admin/payouts');
  expect(items).toMatchObject(owed);
  await operator.post(`/admin/payouts/${items[0].id}/failed`, { reason: 'No answer yet' });
  expect((await operator.get('/admin/payouts')).items).toMatchObject(owed);
});

test('a card payment under way at the backup is not refunded for a job that was done', async () => {
  const before = await cityOfToday();
  const { resident, provider, quote, pay } = await quotedRequest(before);
  await before.setGateway({ payments: 'pending' });
  await pay(quote);
  const { city, again, record, close, sentAmounts } = await restoredFrom(before);
  await city.advance(60);
  await city.setGateway({ payments: 'succeed' });
  await city.advance(1);

  expect(await record('payment', resident, TOTAL, { provider: provider.contact })).toBe('200');
  expect(await record('payment', resident, TOTAL, { provider: provider.contact })).toBe(
    '409 already_recorded',
  );
  await close();
  expect([await cashOf(await again(provider)), sentAmounts()]).toEqual([10_000, []]);
  expect(await statementOf(await again(resident))).toEqual([`service_payment -${TOTAL} done`]);
});
