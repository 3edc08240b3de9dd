import { distanceKm } from '#core/geo.js';
import { POSITION_STALE_AFTER } from '#core/pickup-states.js';
import { SECOND } from '#core/durations.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { needsSlotOffer, presentFor } from './present.js';
import { refuse } from './refusals.js';
import { bookableStarts } from './slots.js';
import { fromRow, partyColumn } from './store.js';

const visibleTo = ({ db }, user) =>
  db
    .selectFrom('pickups')
    .$if(user.role !== 'admin', (query) => query.where(partyColumn(user), '=', user.id));

const withPeople = (query) =>
  query
    .innerJoin('users as resident', 'resident.id', 'residentId')
    .leftJoin('users as collector', 'collector.id', 'collectorId')
    .leftJoin('workerProfiles', 'workerProfiles.userId', 'collectorId')
    .selectAll('pickups')
    .select([
      'resident.name as residentName',
      'resident.phone as residentPhone',
      'collector.name as collectorName',
      'collector.avatarPhotoId as collectorPhotoId',
      'starsSum',
      'reviewCount',
    ]);

async function presentAll(ctx, user, rows) {
  const slotStarts = rows.some(needsSlotOffer) ? await bookableStarts(ctx) : [];
  return rows.map((row) => presentFor[user.role](ctx, fromRow(row), slotStarts));
}

const selectPickup = compileFirst((ctx, { id, userId }, role) =>
  withPeople(visibleTo(ctx, { id: userId, role })).where('pickups.id', '=', id),
);

export async function showPickup(ctx, user, id) {
  const row = await selectPickup(ctx, { id, userId: user.id }, user.role);
  const [pickup] = await presentAll(ctx, user, [orNotFound(row)]);
  return pickup;
}

const SCOPES = {
  all: { by: 'pickups.createdAt', narrow: (query) => query },
  active: { by: 'wantedAt', direction: 'asc', narrow: (query) => query.where('endedAt', 'is', null) },
  past: { by: 'endedAt', narrow: (query) => query.where('endedAt', 'is not', null) },
};

const pickupPage = compilePage(
  (ctx, { userId }, scope, role) => SCOPES[scope].narrow(withPeople(visibleTo(ctx, { id: userId, role }))),
  { orderOf: (scope) => ({ ...SCOPES[scope], id: 'pickups.id' }) },
);

export async function listPickups(ctx, user, { scope, ...paging }) {
  const { rows, nextCursor } = await pickupPage(ctx, { userId: user.id, ...paging }, scope, user.role);
  return { items: await presentAll(ctx, user, rows), nextCursor };
}

export async function showPosition(ctx, user, id) {
  const row = await visibleTo(ctx, user)
    .select(['position', 'address'])
    .where('id', '=', id)
    .executeTakeFirst();
  const { position, address } = fromRow(orNotFound(row));
  if (!position) throw refuse.not_en_route();
  const age = ctx.clock.now() - position.at;
  return {
    ...position,
    at: ctx.iso(position.at),
    ageSeconds: Math.floor(age / SECOND),
    distanceKm: Math.round(distanceKm(position, address) * 100) / 100,
    stale: age > POSITION_STALE_AFTER,
  };
}

export async function canSeePhoto({ db }, user, id) {
  const pickup = await db
    .selectFrom('pickups')
    .select(['collectorId', 'endedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  return pickup.collectorId === user.id && pickup.endedAt === null;
}
