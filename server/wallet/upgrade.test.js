import { expect, onTestFinished, test } from 'vitest';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { transact } from '../db/transact.js';
import { openCity } from '../open-city.js';
import { listPayouts } from '../operator/payouts.js';
import { showVoucher } from '../rewards/offers.js';
import { scratchDatabase } from '../testing/database.js';
import { setPayoutAccount } from './payout-account.js';
import { showWallet } from './statement.js';

const SECOND_RELEASE = 9;
const SHARED = { holder: 'Sample Holder', account: '0012345678' };

async function storeOldWallets(db) {
  const put = (table, row) => db.insertInto(table).values(row).execute();
  for (const id of ['a', 'b', 'c', 'd']) {
    await put('users', { id, role: 'resident', name: `Sample ${id}`, status: 'active', createdAt: 1 });
    const account = id !== 'd' && { payoutHolder: SHARED.holder, payoutAccount: SHARED.account };
    await put('wallets', { userId: id, ...account });
  }
  const terms = { partnerName: 'Sample', title: 'Tea', pointsCost: 100 };
  await put('offers', { id: 'tea', ...terms, stock: 1, endsAt: Date.UTC(2027, 6, 1, 4), createdAt: 1 });
  await put('vouchers', { id: 'cup', offerId: 'tea', userId: 'a', code: 'K7QM', ...terms, redeemedAt: 2 });
  await put('transfers', {
    ...{ id: 'out', kind: 'payout', purpose: 'wallet_payout', refId: 'out', userId: 'a', amountMinor: 1000 },
    ...{ details: JSON.stringify(SHARED), status: 'manual', createdAt: 3 },
  });
}

test("0.2.0's vouchers get their end, its payouts still wait, and its accounts count as named", async () => {
  const { env, remove } = await scratchDatabase();
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, SECOND_RELEASE);
  await stampCity(old, config);
  await storeOldWallets(old.db);
  await old.db.destroy();

  const ctx = await openCity(config);
  onTestFinished(() => ctx.db.destroy().then(remove));
  expect(await showVoucher(ctx, { id: 'a' }, 'cup')).toMatchObject({ code: 'K7QM', expiresAt: '2027-06-30' });
  expect((await listPayouts(ctx, { limit: 5 })).items).toMatchObject([{ status: 'waiting', batchId: null }]);

  await transact(ctx, (ctx) => setPayoutAccount(ctx, { id: 'd', role: 'resident' }, SHARED));
  const isHeld = async (id) => (await showWallet(ctx, { id })).isUnderReview;
  expect([await isHeld('c'), await isHeld('d')]).toEqual([false, true]);
});
