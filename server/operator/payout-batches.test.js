import { expect, test } from 'vitest';
import { openCase } from '../cases/cases.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { cashOf } from '../testing/services.js';
import { PAYOUT_ACCOUNT, collectorWith } from '../testing/wallets.js';
import { startPayout, withdrawalOf } from '../wallet/payouts.js';

async function payingByHand() {
  const city = await testCity();
  city.ctx.gateway = undefined;
  const [operator, collector] = [await city.operator(), await collectorWith(city, 1000)];
  return {
    ...{ city, operator, collector },
    withdraw: async (amountMinor) => (await collector.post('/wallet/withdraw', { amountMinor })).id,
    exportBatch: () => operator.post('/admin/payout-batches'),
    markPaid: ({ id }, body) => operator.attempt.post(`/admin/payout-batches/${id}/paid`, body),
    rowsOf: async ({ id }) =>
      (await operator.get(`/admin/payout-batches/${id}/payouts`)).items.map(
        (row) => `${row.amountMinor} ${row.status}`,
      ),
  };
}

test('a payout is in one batch, also when two exports run together', async () => {
  const { withdraw, exportBatch, rowsOf } = await payingByHand();
  for (const amount of [100, 200]) await withdraw(amount);
  const batches = (await Promise.all([exportBatch(), exportBatch()])).flatMap(({ batch }) => batch ?? []);
  expect(batches).toMatchObject([{ payouts: 2, totalMinor: 300, unmarked: 2 }]);

  await withdraw(50);
  const next = await exportBatch();
  expect([next.inEarlierBatches, await rowsOf(next.batch)]).toEqual([2, ['50 exported']]);
  expect(await rowsOf(batches[0])).toEqual(['100 exported', '200 exported']);
});

test('a batch is paid except its failed rows, and a slip in naming them marks nothing', async () => {
  const { collector, withdraw, exportBatch, markPaid, rowsOf } = await payingByHand();
  const [good, bad] = [await withdraw(100), await withdraw(200)];
  const { batch } = await exportBatch();
  const later = await withdraw(50);

  expect(outcomeOf(await markPaid(batch, { failed: [bad, later] }))).toBe('422 payout_not_in_batch');
  expect(outcomeOf(await markPaid(batch, { faild: [bad] }))).toBe('400 invalid_input');
  expect(await rowsOf(batch)).toEqual(['100 exported', '200 exported']);

  for (let times = 0; times < 2; times++) {
    expect((await markPaid(batch, { reference: 'BANK-7', failed: [bad] })).body.unmarked).toBe(0);
  }
  expect([await rowsOf(batch), await cashOf(collector)]).toEqual([['100 paid', '200 failed'], 850]);
  expect(outcomeOf(await markPaid(batch, { failed: [good] }))).toBe('409 payout_not_waiting');
});

test('a freeze keeps a payout out of a batch, but not from being marked once the bank has it', async () => {
  const { city, collector, withdraw, exportBatch, markPaid, rowsOf } = await payingByHand();
  await withdraw(100);
  const { batch } = await exportBatch();
  const freeze = { kind: 'heavy_collector', refId: collector.id, userId: collector.id, freezesUser: true };
  await city.inTransaction((ctx) => openCase(ctx, freeze));
  await withdraw(200);
  await markPaid(batch);
  expect(await rowsOf(batch)).toEqual(['100 paid']);
  expect(await exportBatch()).toEqual({ batch: null, onHold: 1, inEarlierBatches: 0 });
});

test('a batch larger than one transaction is marked whole', async () => {
  const { city, operator, collector, exportBatch, markPaid } = await payingByHand();
  await city.inTransaction(async (ctx) => {
    for (let count = 0; count < 130; count++)
      await startPayout(ctx, withdrawalOf(collector, 1), PAYOUT_ACCOUNT);
  });
  await markPaid((await exportBatch()).batch);
  expect((await operator.get('/admin/payout-batches')).items).toMatchObject([{ payouts: 130, unmarked: 0 }]);
});
