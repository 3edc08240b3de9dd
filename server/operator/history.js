// What an operator needs when someone calls: their latest records, or the one that a receipt names.
import { sql } from 'kysely';
import { toKg } from '#core/weights.js';
import { wholeList } from '../db/page.js';

const MOST_RECENT = 10;

const pickupsWith = ({ db }) =>
  db
    .selectFrom('pickups')
    .select([
      'id',
      'status',
      'centiKg',
      'pointsPaid',
      'feePaidMinor',
      'residentId',
      'collectorId',
      'createdAt',
    ]);

const presentPickup = (ctx, { id, createdAt, status, centiKg, pointsPaid, feePaidMinor }) => ({
  id,
  createdAt: ctx.iso(createdAt),
  status,
  kg: toKg(centiKg),
  points: pointsPaid,
  feeMinor: feePaidMinor,
});

const bookingsWith = ({ db }) =>
  db
    .selectFrom('bookings')
    .select(['id', 'status', 'amountMinor', 'refundedMinor', 'residentId', 'providerId', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('serviceRequests')
        .select('category')
        .whereRef('id', '=', 'bookings.requestId')
        .as('category'),
    );

const presentBooking = (ctx, { id, createdAt, status, category, amountMinor, refundedMinor }) => ({
  id,
  createdAt: ctx.iso(createdAt),
  status,
  category,
  amountMinor,
  refundedMinor,
});

const payoutsWith = ({ db }) => db.selectFrom('transfers').selectAll().where('kind', '<>', sql.lit('charge'));

const presentPayout = (ctx, { id, createdAt, kind, status, amountMinor, gatewayRef }) => ({
  id,
  createdAt: ctx.iso(createdAt),
  status: { succeeded: 'paid', failed: 'failed' }[status] ?? 'pending',
  kind,
  amountMinor,
  reference: gatewayRef,
});

export async function recentRecords(ctx, { id, role }) {
  async function latest(records, column, present) {
    const theirs = records(ctx).where(column, '=', id);
    const rows = await theirs.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(MOST_RECENT).execute();
    return rows.map((row) => present(ctx, row));
  }
  return {
    recentPickups: await latest(
      pickupsWith,
      role === 'collector' ? 'collectorId' : 'residentId',
      presentPickup,
    ),
    recentBookings: await latest(
      bookingsWith,
      role === 'provider' ? 'providerId' : 'residentId',
      presentBooking,
    ),
    recentPayouts: await latest(payoutsWith, 'userId', presentPayout),
  };
}

const party = ({ db }, id) =>
  db.selectFrom('users').select(['id', 'name']).where('id', '=', id).executeTakeFirst();

// A receipt's number is the last six characters of its record's id, so now and then two share one.
export async function findReceipts(ctx, number) {
  const numbered = (records) => records(ctx).where(sql`substr(id, 31)`, '=', number);
  const found = [];
  for (const [kind, records, worker, present] of [
    [
      'pickup',
      numbered(pickupsWith).where('status', '=', sql.lit('completed')),
      'collectorId',
      presentPickup,
    ],
    ['booking', numbered(bookingsWith), 'providerId', presentBooking],
  ]) {
    for (const row of await records.execute()) {
      const parties = { resident: await party(ctx, row.residentId), worker: await party(ctx, row[worker]) };
      found.push({ kind, ...present(ctx, row), ...parties });
    }
  }
  return wholeList(found);
}
