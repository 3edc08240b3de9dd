import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { account } from './accounts.js';
import { movePoints, postToLedger } from './ledger.js';
import { recordTxns } from './wallet-txns.js';

const credit = (city, { id: userId }, points) =>
  city.inTransaction(async (ctx) => {
    await postToLedger(ctx, 'test', [movePoints(points, account.rewardsFunding, account.user(userId))]);
    await recordTxns(ctx, [{ userId, type: 'points_earned', points, refId: 'test' }]);
  });

test('of many debits at once, only those that the balance covers go through', async () => {
  const city = await testCity();
  const resident = await city.resident();
  await credit(city, resident, 350);
  const debits = await Promise.allSettled(Array.from({ length: 10 }, () => credit(city, resident, -100)));
  expect(debits.filter(({ reason }) => reason?.code === 'insufficient_points')).toHaveLength(7);
  expect((await resident.get('/wallet')).pointsBalance).toBe(50);
});

test('the database refuses to change or delete an entry', async () => {
  const city = await testCity();
  await credit(city, await city.resident(), 5);
  const { db } = city.ctx;
  await expect(db.updateTable('ledgerEntries').set({ amount: 6 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});

test('the audit names a balance or a transaction that left the ledger', async () => {
  const city = await testCity({ expectsProblems: true });
  const resident = await city.resident();
  await credit(city, resident, 5);
  await city.ctx.db
    .updateTable('wallets')
    .set({ pointsBalance: 9 })
    .where('userId', '=', resident.id)
    .execute();
  await city.ctx.db.updateTable('walletTxns').set({ points: 4 }).execute();

  expect(await (await city.operator()).get('/admin/audit')).toEqual({
    ok: false,
    problems: [
      `user:${resident.id} holds 5 points in the ledger but 9 by the wallet`,
      `user:${resident.id} holds 5 points in the ledger but 4 by its transactions`,
    ],
  });
});
