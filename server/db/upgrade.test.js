import { expect, onTestFinished, test } from 'vitest';
import { stampCity } from '../city/stamp.js';
import { readConfig } from '../config.js';
import { auditLedger } from '../ledger/audit.js';
import { openCity } from '../open-city.js';
import { listUsers } from '../operator/look-ups.js';
import { listPayouts } from '../operator/payouts.js';
import { scratchDatabase } from '../testing/database.js';
import { migrate } from './migrate.js';
import { openDatabase } from './open.js';

const FIRST_RELEASE = 8;

test("the first release's database opens with its people and waiting payouts", async () => {
  const { env, remove } = await scratchDatabase();
  const config = readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
  const old = await openDatabase(config, console);
  await migrate(old, FIRST_RELEASE);
  await stampCity(old, config);
  const users = [
    { id: 'named', name: 'Sample Élodie', status: 'active', createdAt: 1 },
    { id: 'erased', name: null, status: 'deletion_requested', createdAt: 2 },
  ];
  await old.db.insertInto('users').values(users).execute();
  await old.db
    .insertInto('transfers')
    .values({
      ...{ id: 'owed', kind: 'refund', purpose: 'sample', refId: 'owed', userId: 'named' },
      ...{ amountMinor: 500, details: '{}', status: 'manual', createdAt: 3 },
    })
    .execute();
  await old.db.destroy();

  const ctx = await openCity(config);
  onTestFinished(() => ctx.db.destroy().then(remove));
  expect((await listUsers(ctx, { limit: 5 })).items).toMatchObject([{ id: 'erased' }, { id: 'named' }]);
  expect((await listUsers(ctx, { search: 'lodie', limit: 5 })).items).toMatchObject([{ id: 'named' }]);
  expect((await listPayouts(ctx, { limit: 5 })).items).toMatchObject([{ id: 'owed', status: 'waiting' }]);
  expect(await auditLedger(ctx)).toEqual({ ok: true, problems: [] });
});
