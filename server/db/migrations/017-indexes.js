import { sql } from 'kysely';

export async function up({ index, db }) {
  // Nearly all of a resident's transfers are settled charges.
  await index('transfers', ['userId'], { where: '"settledAt" is null', name: 'unsettledTransfers' });
  await index('transfers', ['userId', 'createdAt', 'id'], {
    where: `"kind" <> 'charge'`,
    name: 'outgoingTransfers',
  });

  await index('pickups', ['wantedAt', 'areaLat', 'areaLng', 'id'], {
    where: `"status" = 'requested' and "dayClosedAt" is null`,
  });

  // Not unique: an earlier release let one reference be recorded on two payments.
  await sql`create index "bankReferences" on "bankCredits" (lower(reference))`.execute(db);
}
