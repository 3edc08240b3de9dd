// A collector's day: its jobs in riding order, their progress, and what a resident may know of it.
import { sql } from 'kysely';
import { daysAfter } from '#core/collecting-days.js';
import { PROGRESS_LASTS } from '#core/pickup-states.js';
import { paceOf, planRound, roundDayOf } from '#core/round.js';
import { findWorkerProfile } from '../accounts/worker-profiles.js';
import { readSettings } from '../city/settings.js';
import { cityDate, cityTime } from '../city/time.js';
import { listTodaysJobs, showPickup } from './reading.js';
import { refuse } from './refusals.js';
import { endOfToday, todayIn } from './slots.js';
import { activePickupsOf } from './store.js';
import { toHundredths } from './weights.js';

async function roundOf(ctx, collectorId, from) {
  const jobs = await listTodaysJobs(ctx, collectorId);
  return planRound(jobs, paceOf(await readSettings(ctx), from, ctx.clock.now()));
}

const endedSince = ({ db }, collectorId, since) =>
  db
    .selectFrom('pickups')
    .where('collectorId', '=', collectorId)
    .where('endedAt', '>=', since)
    .where('status', 'in', ['completed', 'rejected']);

const startOfToday = (ctx) => cityTime(ctx, todayIn(ctx));

export async function showEarnings(ctx, user) {
  const { count, sum, coalesce } = ctx.db.fn;
  const totals = await endedSince(ctx, user.id, startOfToday(ctx))
    .select([count('verified').as('completed'), coalesce(sum('feePaidMinor'), sql.lit(0)).as('earnedMinor')])
    .executeTakeFirst();
  return { day: todayIn(ctx), ...totals };
}

export async function showRound(ctx, user, from) {
  const stops = await roundOf(ctx, user.id, from);
  const total = (valueOf) => toHundredths(stops.reduce((sum, stop) => sum + valueOf(stop), 0));
  return {
    items: stops.map(({ job, legKm, arrivesAt, isLate }) => ({
      ...job,
      legKm: toHundredths(legKm),
      arrivesAt: ctx.iso(arrivesAt),
      isLate,
    })),
    nextCursor: null,
    distanceKm: total(({ legKm }) => legKm),
    kg: total(({ job }) => job.estimate.kg),
    feeMinor: total(({ job }) => job.estimate.feeMinor),
    ...(await showEarnings(ctx, user)),
  };
}

// The server does not follow a collector between jobs, so it starts from today's last door, or their base.
async function lastKnownPlace(ctx, collectorId) {
  const last = await endedSince(ctx, collectorId, startOfToday(ctx))
    .select('address')
    .orderBy('endedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return JSON.parse(last?.address ?? null) ?? findWorkerProfile(ctx, collectorId);
}

export async function showTurn(ctx, user, id) {
  const pickup = await showPickup(ctx, user, id);
  const { collectorId, endedAt } = pickup;
  if (!collectorId || endedAt || roundDayOf(pickup, todayIn(ctx)) !== todayIn(ctx))
    return { stopsBefore: null };
  const stops = await roundOf(ctx, collectorId, await lastKnownPlace(ctx, collectorId));
  const place = stops.findIndex(({ job }) => job.id === id);
  return { stopsBefore: place < 0 ? null : place };
}

// When the collector last set off, arrived or finished at a door. Accepting is no progress.
export async function lastProgressAt(ctx, collectorId, asOf) {
  const { max } = ctx.db.fn;
  const started = await activePickupsOf(ctx, { id: collectorId, role: 'collector' })
    .select(max(sql`coalesce("reviewAt", "arrivedAt", "enRouteAt")`).as('at'))
    .executeTakeFirst();
  const finished = await endedSince(ctx, collectorId, asOf - PROGRESS_LASTS)
    .select(max('endedAt').as('at'))
    .executeTakeFirst();
  return Math.max(started.at, finished.at);
}

// Jobs left over from earlier days count as today's.
export async function requireRoom(ctx, user, { wantedAt }) {
  const day = cityDate(ctx, wantedAt);
  const [from, until] =
    wantedAt < endOfToday(ctx)
      ? [0, endOfToday(ctx)]
      : [cityTime(ctx, day), cityTime(ctx, daysAfter(day, 1))];
  const { count } = await activePickupsOf(ctx, user)
    .select(ctx.db.fn.countAll().as('count'))
    .where('wantedAt', '>=', from)
    .where('wantedAt', '<', until)
    .where('reviewAt', 'is', null)
    .executeTakeFirst();
  const { maxActiveJobs } = await readSettings(ctx);
  if (count >= maxActiveJobs) throw refuse.too_many_jobs({ max: maxActiveJobs });
}
