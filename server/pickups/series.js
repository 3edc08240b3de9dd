// A pickup every week or two. A series makes ordinary pickups as their days come within booking range.
import { collectingHours, daysAfter, isClosedOn, nextInRhythm } from '#core/collecting-days.js';
import { BOOKABLE_DAYS, SLOT_HOURS, UNSTARTED } from '#core/pickup-states.js';
import { findAddress } from '../accounts/addresses.js';
import { publishChange } from '../changes/publish.js';
import { readSettings } from '../city/settings.js';
import { cityDate, cityTime } from '../city/time.js';
import { insertRow, lockRow, setColumns } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { createPickup, currentTerms } from './creation.js';
import { lockPickup } from './deadlines.js';
import { cancel, tellCollector } from './release.js';
import { todayIn } from './slots.js';

const MISSES_BEFORE_PAUSE = 2;

export const lockSeries = (ctx, id) => lockRow(ctx, 'pickupSeries', id);

export const liveSeriesOf = ({ db }, residentId) =>
  db
    .selectFrom('pickupSeries')
    .where('residentId', '=', residentId)
    .where('status', 'in', ['active', 'paused']);

const pickupsOf = ({ db }, series) => db.selectFrom('pickups').where('seriesId', '=', series.id);

export const unstartedOf = ({ db }, series) =>
  db
    .selectFrom('pickups')
    .select(['id', 'wantedAt', 'status', 'seriesDay'])
    .where('residentId', '=', series.residentId)
    .where('endedAt', 'is', null)
    .where('seriesId', '=', series.id)
    .where('status', 'in', UNSTARTED)
    .orderBy('wantedAt')
    .execute();

export async function saveSeries(ctx, series, changes) {
  await setColumns(ctx, 'pickupSeries', series.id, changes);
  await publishChange(ctx, [series.residentId], 'pickup', series.id);
  return { ...series, ...changes };
}

const tellOwner = (ctx, { id, residentId }, type, payload) =>
  notify(ctx, residentId, `pickup_series_${type}`, { seriesId: id, screen: '/activity', ...payload });

// A day that was skipped keeps its cancelled pickup, so only what a pause took away can come back.
const isDaySettled = (ctx, series, day) =>
  pickupsOf(ctx, series)
    .select('id')
    .where('seriesDay', '=', day)
    .where('cancelReason', 'is distinct from', 'series_paused')
    .executeTakeFirst();

// The operator may have changed the hours since it was booked.
function nearestSlotHour(hour, settings) {
  const [opens, closes] = collectingHours(settings);
  const within = Math.min(Math.max(hour, opens), closes - SLOT_HOURS);
  return within - ((within - opens) % SLOT_HOURS);
}

async function makePickup(ctx, series, day) {
  const { id: seriesId, residentId, repeatWeeks, note, leftOutside } = series;
  const settings = await readSettings(ctx);
  const slotStart = cityTime(ctx, day, nearestSlotHour(series.hour, settings));
  if (isClosedOn(day, settings)) {
    return tellOwner(ctx, series, 'skipped', { when: ctx.iso(slotStart) });
  }
  await createPickup(ctx, {
    address: await findAddress(ctx, { id: residentId }, series.addressId),
    terms: await currentTerms(ctx),
    estimated: JSON.parse(series.estimated),
    seriesDay: day,
    ...{ slotStart, seriesId, repeatWeeks, note, leftOutside },
  });
}

// The next pickup is not reserved for its last collector; they only hear of it.
async function tellLastCollector(ctx, series, collectorId) {
  const [next] = await unstartedOf(ctx, series);
  if (next?.status === 'requested') await tellCollector(ctx, { ...next, collectorId }, 'next');
  await setColumns(ctx, 'pickupSeries', series.id, { collectorToTell: next ? null : collectorId });
}

// Days that passed during an outage are left out.
async function fillBookableDays(ctx, series) {
  const today = todayIn(ctx);
  const after = (day) => nextInRhythm(series.nextDay, series.repeatWeeks, day);
  let day = series.nextDay > today ? series.nextDay : after(today);
  for (; day <= daysAfter(today, BOOKABLE_DAYS); day = after(day)) {
    if (!(await isDaySettled(ctx, series, day))) await makePickup(ctx, series, day);
  }
  if (series.collectorToTell) await tellLastCollector(ctx, series, series.collectorToTell);
  return saveSeries(ctx, series, { nextDay: day, dueAt: cityTime(ctx, daysAfter(day, -BOOKABLE_DAYS)) });
}

export const seriesDeadlines = { table: 'pickupSeries', fire: fillBookableDays };

export async function startSeries(ctx, first) {
  const { seriesId: id, residentId, repeatWeeks, addressId, note, leftOutside, slotStart, createdAt } = first;
  const series = await insertRow(ctx, 'pickupSeries', {
    ...{ id, residentId, repeatWeeks, addressId, note, leftOutside, createdAt },
    status: 'active',
    hour: Number(ctx.iso(slotStart).slice(11, 13)),
    nextDay: cityDate(ctx, slotStart),
    estimated: JSON.stringify(first.estimated),
    resumedAt: 0,
  });
  await fillBookableDays(ctx, series);
}

// `status` is paused or stopped. A pickup whose collector has set off goes ahead.
export async function haltSeries(ctx, series, status, pauseReason = null) {
  for (const { id } of await unstartedOf(ctx, series)) {
    const pickup = await lockPickup(ctx, id);
    if (UNSTARTED.includes(pickup.status))
      await cancel(ctx, pickup, 'cancel', { cancelReason: `series_${status}` });
  }
  return saveSeries(ctx, series, { status, pauseReason, dueAt: null });
}

export async function resumeSeries(ctx, series) {
  const { firstDay } = await pickupsOf(ctx, series)
    .select(ctx.db.fn.min('seriesDay').as('firstDay'))
    .executeTakeFirst();
  const changes = { status: 'active', pauseReason: null, resumedAt: ctx.clock.now(), nextDay: firstDay };
  return fillBookableDays(ctx, await saveSeries(ctx, series, changes));
}

async function isNobodyEverHome(ctx, series) {
  const visits = await pickupsOf(ctx, series)
    .select(['cancelReason', 'contestStatus', 'endedAt'])
    .where('status', 'in', ['completed', 'rejected'])
    .orderBy('seriesDay', 'desc')
    .limit(MISSES_BEFORE_PAUSE)
    .execute();
  const isMiss = ({ cancelReason, contestStatus, endedAt }) =>
    cancelReason === 'nobody_home' && contestStatus !== 'overturned' && endedAt > series.resumedAt;
  return visits.filter(isMiss).length === MISSES_BEFORE_PAUSE;
}

// What follows for its series when a pickup has been completed or rejected.
export async function afterVisit(ctx, { seriesId, status, collectorId }) {
  const series = seriesId && (await lockSeries(ctx, seriesId));
  if (series?.status !== 'active') return;
  if (status === 'completed') return tellLastCollector(ctx, series, collectorId);
  if (!(await isNobodyEverHome(ctx, series))) return;
  await haltSeries(ctx, series, 'paused', 'nobody_home');
  await tellOwner(ctx, series, 'paused');
}

// Pickups that are already booked keep their copy of the address.
export async function endSeriesAt(ctx, address) {
  const affected = liveSeriesOf(ctx, address.userId).selectAll().where('addressId', '=', address.id);
  for (const series of await affected.$call(ctx.dialect.lock).execute()) {
    await saveSeries(ctx, series, { status: 'stopped', dueAt: null });
    await tellOwner(ctx, series, 'ended');
  }
}
