import { sql } from 'kysely';
import { distanceKm } from '#core/distances.js';
import { POSITION_STALE_AFTER } from '#core/pickup-states.js';
import { SECOND } from '#core/durations.js';
import { compileFirst, compileOnce } from '../db/compiled.js';
import { compilePage } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { findCredit, listHolders } from './holders.js';
import { needsSlotOffer, presentFor } from './present.js';
import { refuse } from './refusals.js';
import { bookableStarts, endOfToday } from './slots.js';
import { fromRow, partyColumn } from './store.js';
import { toHundredths } from './weights.js';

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

// The receipt of a collector whom the operator paid for a pickup that another one completed.
async function showCredit(ctx, user, id) {
  const collection = orNotFound(await findCredit(ctx, id, user.id));
  const pickup = {
    ...fromRow(await selectPickup(ctx, { id }, 'admin')),
    ...{ acceptedAt: null, enRouteAt: null, arrivedAt: null, correctedAt: null },
    ...{ collectorId: null, stars: null, contestStatus: null, loadPhotoId: null },
    ...collection,
  };
  return { ...presentFor.collector(ctx, pickup), isFeeOnly: true };
}

export async function showPickup(ctx, user, id) {
  const row = await selectPickup(ctx, { id, userId: user.id }, user.role);
  if (!row && user.role === 'collector') return showCredit(ctx, user, id);
  const [pickup] = await presentAll(ctx, user, [orNotFound(row)]);
  return user.role === 'admin' ? { ...pickup, holders: await listHolders(ctx, row) } : pickup;
}

const activeOf = (ctx, user) => withPeople(visibleTo(ctx, user)).where('endedAt', 'is', null);

const selectTodaysJobs = compileOnce((ctx, { id, midnight }) =>
  activeOf(ctx, { id, role: 'collector' })
    .where('reviewAt', 'is', null)
    .where((eb) => eb('wantedAt', '<', midnight).or('pickups.status', '<>', sql.lit('accepted'))),
);

export const listTodaysJobs = async (ctx, id) =>
  presentAll(ctx, { role: 'collector' }, await selectTodaysJobs(ctx, { id, midnight: endOfToday(ctx) }));

const selectMostPressing = compileOnce((ctx, { id }) =>
  activeOf(ctx, { id, role: 'resident' })
    .orderBy(
      sql`case when "enRouteAt" is not null and "flaggedAt" is not null then 3
        when "arrivedAt" is not null then 0 when "enRouteAt" is not null then 1 else 2 end`,
    )
    .orderBy('wantedAt')
    .orderBy('pickups.id')
    .limit(sql.lit(1)),
);

// A collector at the door, then one on the way, then the soonest. Last come those that wait for the operator.
export const showMostPressing = async (ctx, user) =>
  (await presentAll(ctx, user, await selectMostPressing(ctx, { id: user.id })))[0] ?? null;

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
    distanceKm: toHundredths(distanceKm(position, address)),
    stale: age > POSITION_STALE_AFTER,
  };
}

const partiesOf = ({ db }, id) =>
  db
    .selectFrom('pickups')
    .select(['residentId', 'collectorId', 'endedAt'])
    .where('id', '=', id)
    .executeTakeFirst();

export const photoPurposes = {
  async pickup(ctx, user, id) {
    const { collectorId, endedAt } = await partiesOf(ctx, id);
    return collectorId === user.id && endedAt === null;
  },
  load: async (ctx, user, id) => (await partiesOf(ctx, id)).residentId === user.id,
};
