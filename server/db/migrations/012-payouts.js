import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { accountStem } from '#core/payout-accounts.js';
import { newId } from '../ids.js';
import { compileInsert } from '../rows.js';

// The demo's sample resident and collector were both given this account, which no bank holds.
const SAMPLE_IBAN = 'GB82WEST12345698765432';

const insertUses = compileInsert('payoutAccountUses');

async function addBatches({ table, index, addColumns }) {
  await table('payoutBatches', {
    id: 'id primary key',
    payouts: 'integer not null',
    totalMinor: 'bigint not null',
    createdAt: 'bigint not null',
  });
  await index('payoutBatches', ['createdAt', 'id']);
  await addColumns('transfers', { batchId: 'id' });
  await index('transfers', ['batchId', 'createdAt', 'id'], { where: '"batchId" is not null' });
  await index('transfers', ['batchId'], { where: `"status" = 'manual'`, name: 'unmarkedPayouts' });
  await index('cases', ['userId'], { where: '"closedAt" is null and "freezesUser" = 1', name: 'freezes' });
}

// Every payout account that a user has named, as a hash. The ids are in the order of naming.
async function addAccountUses({ table, index, db, dialect }) {
  await table('payoutAccounts', { accountKey: 'id primary key' });
  await table('payoutAccountUses', {
    id: 'id primary key',
    userId: 'id not null references users',
    accountKey: 'id not null',
    isPairCleared: 'integer not null default 0',
    createdAt: 'bigint',
  });
  await index('payoutAccountUses', ['userId', 'accountKey'], { unique: true });
  await index('payoutAccountUses', ['accountKey', 'id']);

  const wallets = await db
    .selectFrom('wallets')
    .select(['userId', 'payoutAccount'])
    .where('payoutAccount', 'is not', null)
    .orderBy('userId')
    .execute();
  const uses = wallets.map(({ userId, payoutAccount }) => ({
    id: newId(),
    userId,
    accountKey: hash('sha256', accountStem(payoutAccount), 'base64url'),
    isPairCleared: Number(payoutAccount === SAMPLE_IBAN),
  }));
  await insertUses({ db, dialect }, uses);
}

async function addPartnerCodes({ table, index, addColumns, db }) {
  await table(
    'offerCodes',
    { offerId: 'id not null references offers', code: 'id not null', voucherId: 'id' },
    { primaryKey: ['offerId', 'code'] },
  );
  await index('offerCodes', ['offerId', 'code'], { where: '"voucherId" is null', name: 'unusedOfferCodes' });
  await addColumns('offers', { hasOwnCodes: 'integer not null default 0' });

  // Two partners may use the same code, so theirs cannot go in the column of ours, which is unique.
  await addColumns('vouchers', { partnerCode: 'text', endsAt: 'bigint' });
  await db
    .updateTable('vouchers')
    .set((eb) => ({ endsAt: eb.selectFrom('offers').select('endsAt').whereRef('offers.id', '=', 'offerId') }))
    .execute();
}

// For the operator's report, and for a receipt's number, which is the last six characters of an id.
async function addLookUps({ index, db }) {
  const isCompleted = `"status" = 'completed'`;
  await index('ledgerEntries', ['createdAt']);
  await index('pickups', ['collectedAt', 'id'], { where: isCompleted, name: 'collections' });
  await sql`create index "pickupReceipts" on pickups (substr(id, 31)) where ${sql.raw(isCompleted)}`.execute(
    db,
  );
  await sql`create index "bookingReceipts" on bookings (substr(id, 31))`.execute(db);
}

export async function up(schema) {
  await addBatches(schema);
  await addAccountUses(schema);
  await addPartnerCodes(schema);
  await addLookUps(schema);
}
