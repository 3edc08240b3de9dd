import { sql } from 'kysely';
import { distanceKm, snapPin } from '#core/distances.js';

const flag = 'integer not null default 0';
const list = "text not null default '[]'";

const SAME_PLACE_KM = 0.2;

// Open requests kept their address as it was when they were posted.
async function followAddresses(db) {
  const open = await db
    .selectFrom('serviceRequests')
    .selectAll()
    .where('status', '=', sql.lit('open'))
    .execute();
  for (const request of open) {
    const address = await db
      .selectFrom('addresses')
      .select(['label', 'line', 'floor', 'gate', 'landmark', 'lat', 'lng'])
      .where('id', '=', request.addressId)
      .executeTakeFirst();
    const place = address ? { address: JSON.stringify(address), ...snapPin(address) } : { address: null };
    await db.updateTable('serviceRequests').set(place).where('id', '=', request.id).execute();
    if (address && distanceKm(address, JSON.parse(request.address)) > SAME_PLACE_KM) {
      await db
        .updateTable('quotes')
        .set({ unconfirmed: '["place"]' })
        .where('requestId', '=', request.id)
        .where('status', '=', 'sent')
        .execute();
    }
  }
}

export async function up({ db, table, index, addColumns }) {
  await addColumns('serviceRequests', {
    tasks: list,
    needsMaterials: flag,
    leewayHours: 'integer not null default 36',
    version: 'integer not null default 1',
    invitedId: 'id',
  });

  // `unconfirmed` is what has changed in the request since the quote, and `previous` the terms before its
  // last revision. Both are JSON.
  await addColumns('quotes', {
    kind: "text not null default 'fixed'",
    leftOutTasks: list,
    workMinutes: 'integer not null default 60',
    unconfirmed: 'text',
    previous: 'text',
    lostOn: 'text',
    dueAt: 'bigint',
  });
  await db
    .updateTable('quotes')
    .set((eb) => ({ dueAt: eb.ref('windowEnd') }))
    .where('status', '=', 'sent')
    .execute();
  await db
    .updateTable('serviceRequests')
    .set((eb) => ({ dueAt: eb.ref('windowEnd') }))
    .whereRef('windowEnd', '<', 'dueAt')
    .execute();
  await followAddresses(db);

  // Apart from the quotes, so that a booking never waits for the lock of another request.
  await table('pausedQuotes', { id: 'id primary key references quotes', providerId: 'id not null' });
  await index('pausedQuotes', ['providerId']);

  await addColumns('workerProfiles', { jobsAtOnce: 'integer not null default 1' });
  // customerStars is the sum of each customer's mean.
  await addColumns('providerRecords', {
    customerCount: 'integer not null default 0',
    customerStars: 'double precision not null default 0',
  });
  await addColumns('payments', { method: "text not null default 'card'" });
  await index('payments', ['quoteId'], { where: `"status" = 'pending'` });

  // News of a request that has too many providers to tell while its resident waits.
  await table('requestNews', {
    id: 'id primary key',
    requestId: 'id not null references "serviceRequests"',
    isNew: flag,
    dueAt: 'bigint',
  });
}
