import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { cashOf, openCaseKinds, quotedRequest, settleCaseOf, statementOf } from '../testing/services.js';
import { collectorWith } from '../testing/wallets.js';

const DAYS = 24 * 60;

test.each([
  [{ status: 'succeeded', ref: { id: 7 } }, 'done'],
  [{ status: 'succeeded', ref: 7 }, 'done'],
  [{ status: 'failed', reason: new Error('Closed') }, 'failed'],
  [{ status: 'failed', reason: 'Closed\0' }, 'failed'],
  [{ status: 'PAID', ref: true, actionUrl: {} }, 'pending'],
  [null, 'pending'],
])('a payout that the gateway answers with %o is %s', async (answer, status) => {
  const city = await testCity();
  const collector = await collectorWith(city, 500);
  city.ctx.gateway.payout = () => answer;
  expect(await collector.post('/wallet/withdraw', { amountMinor: 500 })).toMatchObject({ status });
});

test('a payer is never sent to a page that is not https', async () => {
  const city = await testCity();
  const { pay, quote } = await quotedRequest(city);
  city.ctx.gateway.charge = () => ({ status: 'pending', actionUrl: 'http://pay.example.com/1' });
  expect((await pay(quote)).body).toMatchObject({ status: 'pending', actionUrl: null });
});

test.each([
  [
    'the operator finds it paid',
    (city) => settleCaseOf(city, 'transfer_stuck', 'mark_succeeded', { reference: 'po_1' }),
    'done',
    0,
  ],
  ['the operator cancels it', (city) => settleCaseOf(city, 'transfer_stuck', 'mark_failed'), 'failed', 500],
  ['the gateway decides', (city) => city.setGateway({ payouts: 'succeed' }), 'done', 0],
])('a payout pending for a week is a case until %s', async (_, end, status, cash) => {
  const city = await testCity();
  const collector = await collectorWith(city, 500);
  await city.setGateway({ payouts: 'pending' });
  await collector.post('/wallet/withdraw', { amountMinor: 500 });
  await city.advance(6 * DAYS);
  expect(await openCaseKinds(city)).toEqual([]);
  await city.advance(DAYS);
  expect(await openCaseKinds(city)).toEqual(['transfer_stuck']);

  await end(city);
  await city.advance(DAYS);
  expect(await openCaseKinds(city)).toEqual([]);
  expect(await statementOf(collector)).toContain(`withdrawal -500 ${status}`);
  expect(await cashOf(collector)).toBe(cash);
});

test('a gateway call that hangs does not hold up the sweep of other transfers', async () => {
  const city = await testCity();
  await city.setGateway({ payouts: 'pending' });
  const [slow, quick] = [await collectorWith(city, 500), await collectorWith(city, 500)];
  await slow.post('/wallet/withdraw', { amountMinor: 500 });
  city.ctx.clock.lead += 1000;
  await quick.post('/wallet/withdraw', { amountMinor: 500 });

  let endSlowCall;
  const slowCall = new Promise((resolve) => (endSlowCall = resolve));
  city.ctx.gateway.payout = ({ userId }) => (userId === slow.id ? slowCall : { status: 'succeeded' });
  const sweep = city.advance(1);
  await expect.poll(() => statementOf(quick), { timeout: 8000 }).toContain('withdrawal -500 done');
  endSlowCall({ status: 'succeeded' });
  await sweep;
  expect(await statementOf(slow)).toContain('withdrawal -500 done');
});
