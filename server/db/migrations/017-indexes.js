import { sql } from 'kysely';

export async function up({ index, db }) {
  // Nearly all of a resident's transfers are settled charges.
  await index('transfers', ['userId'], { where: '"settledAt" is null', name: 'unsettledTransfers' });
  await index('transfers', ['userId', 'createdAt', 'id'], {
    where: `"kind" <> 'charge'`,
    name: 'outgoingTransfers',
  });

  // No request has ended. Only a query that says so can use this, which keeps searches by place off it.
  await index('pickups', ['wantedAt', 'areaLat', 'areaLng', 'id'], {
    where: `"status" = 'requested' and "dayClosedAt" is null and "endedAt" is null`,
    name: 'requestsByTime',
  });

  // Not unique: an earlier release let one reference be recorded on two payments.
  await sql`create index "bankReferences" on "bankCredits" (lower(reference))`.execute(db);
}
