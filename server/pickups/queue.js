import { sql } from 'kysely';
import { boxAround, pinOffset, snapPin } from '#core/distances.js';
import { DAY } from '#core/durations.js';
import { QUEUE_RADIUS_KM } from '#core/pickup-states.js';
import { isWorkingAs } from '../accounts/worker-profiles.js';
import { compileFirst } from '../db/compiled.js';
import { crossesMeridian, isInBox } from '../db/nearby.js';
import { compilePage, presentPage } from '../db/page.js';
import { defineAllowance } from '../limits/allowance.js';
import { notifyAll } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { presentRequest } from './present.js';
import { refuse } from './refusals.js';
import { aboutPickup } from './release.js';
import { endOfToday } from './slots.js';
import { fromRow } from './store.js';
import { toHundredths } from './weights.js';

// A busy city fills a page from the first small circle; only a quiet one reads the whole radius.
const FIRST_STEP_KM = 1;
// Up to this many requests for today, reading them all is quicker than finding them among other days'.
const FEW_TODAY = 500;
const COLLECTORS_TOLD = 25;
const ANNOUNCED_PER_DAY = 20;

const waiting = (db) =>
  db
    .selectFrom('pickups')
    .select('id')
    .where('status', '=', sql.lit('requested'))
    .where('dayClosedAt', 'is', null);

// The index by time serves only a query with the condition on endedAt.
const todaysByTime = (db, midnight) =>
  TIMES.today(db, midnight).where('endedAt', 'is', null).orderBy('wantedAt');

const TIMES = {
  any: waiting,
  now: (db) => waiting(db).where('mode', '=', sql.lit('now')),
  today: (db, midnight) => waiting(db).where('wantedAt', '<', midnight),
  later: (db, midnight) => waiting(db).where('wantedAt', '>=', midnight),
  // The limit makes both databases read by time before they look at the place. It leaves room for newcomers.
  fewToday(db, midnight) {
    const all = todaysByTime(db, midnight)
      .select(['areaLat', 'areaLng'])
      .limit(sql.lit(2 * FEW_TODAY));
    return db.selectFrom(all.as('todays')).select('id');
  },
};

const selectOneTooMany = compileFirst(({ db }, { midnight }) =>
  todaysByTime(db, midnight).limit(sql.lit(1)).offset(sql.lit(FEW_TODAY)),
);

const toReach = (km) => Math.round((km * 1000) ** 2);
const toKm = (reach) => Math.sqrt(Math.max(reach, 0)) / 1000;

function circleAround({ lat, lng }, radiusKm) {
  const perDegree = pinOffset({ lat, lng: 0 }, { lat: lat + 1, lng: 1 });
  const { south, north, west, east } = boxAround({ lat, lng }, radiusKm);
  const [metresNorth, metresEast] = [perDegree.northKm * 1000, perDegree.eastKm * 1000];
  return { lat, lng, south, north, west, east, metresNorth, metresEast, mostReach: toReach(radiusKm) };
}

// Narrows a query to rows whose pin is in the circle, and selects `reach`: the squared distance in
// metres on a flat map, which is a whole number that both databases can sort and page by.
function within(query, [latColumn, lngColumn], circle, isAcrossMeridian) {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  const north = sql`((${lat} - ${circle.lat}) * ${circle.metresNorth})`;
  const east = sql`((180 - abs(180 - abs(${lng} - ${circle.lng}))) * ${circle.metresEast})`;
  const reach = sql`cast(${north} * ${north} + ${east} * ${east} as bigint)`;
  return query
    .select(reach.as('reach'))
    .where(isInBox([latColumn, lngColumn], circle, isAcrossMeridian))
    .where(reach, '<=', circle.mostReach);
}

// The index alone finds the page, and only then are its rows read.
const pageInCircle = compilePage(
  ({ db }, circle, isAcrossMeridian, when) => {
    const open = TIMES[when](db, circle.midnight);
    return db
      .selectFrom(within(open, ['areaLat', 'areaLng'], circle, isAcrossMeridian).as('near'))
      .selectAll();
  },
  {
    orderOf: () => ({ by: 'reach', direction: 'asc' }),
    around: ({ db }, page) =>
      db
        .selectFrom(page.as('page'))
        .innerJoin('pickups', 'pickups.id', 'page.id')
        .selectAll('page')
        .select(['status', 'mode', 'slotStart', 'estimated', 'terms', 'areaLat', 'areaLng', 'createdAt'])
        .select(['repeatWeeks', 'leftOutside'])
        .orderBy('reach')
        .orderBy('page.id'),
  },
);

async function nearestPage(ctx, { lat, lng, cursor, limit, when = 'any' }) {
  const midnight = endOfToday(ctx);
  const passedKm = cursor ? toKm(parseInt(cursor, 10)) : 0;
  const areFew = when === 'today' && !(await selectOneTooMany(ctx, { midnight }));
  for (let stepKm = areFew ? QUEUE_RADIUS_KM : FIRST_STEP_KM; ;) {
    const radiusKm = Math.min(passedKm + stepKm, QUEUE_RADIUS_KM);
    const circle = circleAround({ lat, lng }, radiusKm);
    const page = await pageInCircle(
      ctx,
      { cursor, limit, midnight, ...circle },
      crossesMeridian(circle),
      areFew ? 'fewToday' : when,
    );
    if (page.nextCursor || radiusKm === QUEUE_RADIUS_KM) return page;
    // Wide enough for about three pages, if the rest is as busy as this circle was.
    stepKm *= Math.sqrt((3 * (limit + 1)) / (page.rows.length + 1));
  }
}

export const listQueue = async (ctx, query) =>
  presentPage(await nearestPage(ctx, query), (row) =>
    Object.assign(presentRequest(ctx, fromRow(row), { showsFee: true }), {
      distanceKm: toHundredths(toKm(row.reach)),
    }),
  );

export function requireOpen({ status, collectorId, dayClosedAt }) {
  if (status === 'cancelled') throw refuse.pickup_cancelled();
  if (collectorId) throw refuse.already_taken();
  if (dayClosedAt) throw refuse.day_closed();
}

// One request as the queue shows it, for a collector who follows a notice.
export async function showOffer(ctx, id) {
  const row = await ctx.db.selectFrom('pickups').selectAll().where('id', '=', id).executeTakeFirst();
  requireOpen(orNotFound(row));
  return presentRequest(ctx, fromRow(row), { showsFee: true });
}

const collectorsAround = ({ db }, area) =>
  within(
    db.selectFrom('workerProfiles').where(isWorkingAs('collector')),
    ['lat', 'lng'],
    circleAround(area, QUEUE_RADIUS_KM),
  );

// Asked of the snapped pin, as the queue is, so that it also gives away no collector's exact base.
export async function showCoverage(ctx, pin) {
  return { isCovered: Boolean(await collectorsAround(ctx, snapPin(pin)).limit(1).executeTakeFirst()) };
}

const announcements = defineAllowance({ name: 'nearby_notices', per: DAY });

const wantsNearbyNotices = (eb) =>
  eb(
    eb.selectFrom('users').select('mutedNotices').whereRef('users.id', '=', 'userId'),
    'not like',
    '%"nearby"%',
  );

// A resident who books and cancels all day still reaches the queue, but rings nobody's phone.
export async function announceNearby(ctx, pickup) {
  if ((await announcements.count(ctx, pickup.residentId)) > ANNOUNCED_PER_DAY) return;
  const nearest = await collectorsAround(ctx, { lat: pickup.areaLat, lng: pickup.areaLng })
    .select('userId')
    .where(wantsNearbyNotices)
    .orderBy('reach')
    .limit(COLLECTORS_TOLD)
    .execute();
  const userIds = nearest.map(({ userId }) => userId);
  await notifyAll(ctx, userIds, 'nearby_pickup', aboutPickup(ctx, pickup));
}
