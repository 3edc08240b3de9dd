import { sql } from 'kysely';
import { boxAround, pinOffset, snapPin } from '#core/geo.js';
import { QUEUE_RADIUS_KM } from '#core/pickup-states.js';
import { readPage } from '../db/page.js';
import { presentRequest } from './present.js';
import { fromRow } from './store.js';

// A busy city fills a page from the first small box; only a quiet one reads the whole circle.
const BOX_STEPS_KM = [0.6, 2.5, QUEUE_RADIUS_KM];

const toReach = (km) => Math.round((km * 1000) ** 2);
const toKm = (reach) => Math.sqrt(Math.max(reach, 0)) / 1000;

// Narrows a query to rows whose pin is within the radius, and selects `reach`: the squared distance in
// metres on a flat map, which is a whole number that both databases can sort and page by.
function within(query, [latColumn, lngColumn], from, radiusKm) {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  const perDegree = pinOffset({ lat: from.lat, lng: 0 }, { lat: from.lat + 1, lng: 1 });
  const north = sql`((${lat} - ${from.lat}) * ${perDegree.northKm * 1000})`;
  const east = sql`((180 - abs(180 - abs(${lng} - ${from.lng}))) * ${perDegree.eastKm * 1000})`;
  const reach = sql`cast(${north} * ${north} + ${east} * ${east} as bigint)`;

  const box = boxAround(from, radiusKm);
  const joiner = sql.raw(box.west <= box.east ? 'and' : 'or');
  return query
    .select(reach.as('reach'))
    .where(sql`${lat} between ${box.south} and ${box.north}`)
    .where(sql`(${lng} >= ${box.west} ${joiner} ${lng} <= ${box.east})`)
    .where(reach, '<=', toReach(radiusKm));
}

const openRequests = ({ db }) => db.selectFrom('pickups').where('status', '=', sql.lit('requested'));

async function nearestPage(ctx, from, paging) {
  const passedKm = paging.cursor ? toKm(parseInt(paging.cursor, 10)) : 0;
  for (const stepKm of BOX_STEPS_KM) {
    const radiusKm = Math.min(passedKm + stepKm, QUEUE_RADIUS_KM);
    const near = within(openRequests(ctx).select('id'), ['areaLat', 'areaLng'], from, radiusKm);
    const page = await readPage(ctx.db.selectFrom(near.as('near')).selectAll(), paging, {
      by: 'reach',
      direction: 'asc',
    });
    if (page.nextCursor || radiusKm === QUEUE_RADIUS_KM) return page;
  }
}

export async function listQueue(ctx, { lat, lng, ...paging }) {
  const { rows: nearest, nextCursor } = await nearestPage(ctx, { lat, lng }, paging);
  if (!nearest.length) return { items: [], nextCursor };

  const rows = await ctx.db
    .selectFrom('pickups')
    .select(['id', 'status', 'mode', 'slotStart', 'estimated', 'terms', 'areaLat', 'areaLng', 'createdAt'])
    .where(
      'id',
      'in',
      nearest.map(({ id }) => id),
    )
    .execute();
  const items = nearest
    .map(({ id, reach }) => ({ row: rows.find((row) => row.id === id), reach }))
    .filter(({ row }) => row.status === 'requested')
    .map(({ row, reach }) => ({
      ...presentRequest(ctx, fromRow(row), { showsFee: true }),
      distanceKm: Math.round(toKm(reach) * 100) / 100,
    }));
  return { items, nextCursor };
}

// Asked of the snapped pin, as the queue is, so that it also gives away no collector's exact base.
export async function showCoverage({ db }, pin) {
  const collectors = db
    .selectFrom('workerProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .where('role', '=', 'collector')
    .where('status', '=', 'active');
  const found = await within(collectors, ['lat', 'lng'], snapPin(pin), QUEUE_RADIUS_KM)
    .limit(1)
    .executeTakeFirst();
  return { isCovered: Boolean(found) };
}
