// Who has held each pickup, and so has read its address. Too many dropped jobs in a day pause a collector.
import { DAY } from '#core/durations.js';
import { openCase } from '../cases/cases.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { notify } from '../notices/notify.js';
import { refuse } from './refusals.js';

export const PAUSE_CASE = 'collector_paused';

const DROPS = ['gave_back', 'lapsed', 'rejected_far'];
const MAX_LISTED = 200;

const profileOf = ({ db }, userId) =>
  db.selectFrom('workerProfiles').select('pausedUntil').where('userId', '=', userId);

export const pauseUntil = ({ db }, userId, pausedUntil) =>
  db.updateTable('workerProfiles').set({ pausedUntil }).where('userId', '=', userId).execute();

export async function requireNotPaused(ctx, user) {
  const { pausedUntil } = await profileOf(ctx, user.id).executeTakeFirst();
  if (pausedUntil > ctx.clock.now()) throw refuse.accepting_paused({ until: ctx.iso(pausedUntil) });
}

const dropsSince = ({ db }, collectorId, since) =>
  db
    .selectFrom('pickupHolders')
    .where('collectorId', '=', collectorId)
    .where('endedAt', '>', since)
    .where('outcome', 'in', DROPS);

// Drops that led to one pause do not count towards the next.
async function pauseIfTooMany(ctx, collectorId) {
  const now = ctx.clock.now();
  const { pausedUntil } = await profileOf(ctx, collectorId).$call(ctx.dialect.lock).executeTakeFirst();
  const { count } = await dropsSince(ctx, collectorId, Math.max(now - DAY, pausedUntil))
    .select(ctx.db.fn.countAll().as('count'))
    .executeTakeFirst();
  if (count < (await readSettings(ctx)).maxDroppedJobs) return;
  await pauseUntil(ctx, collectorId, now + DAY);
  await openCase(ctx, { kind: PAUSE_CASE, refId: collectorId, userId: collectorId });
  await notify(ctx, collectorId, 'pickup_accepting_paused', { until: ctx.iso(now + DAY), screen: '/jobs' });
}

export async function recordHolder(ctx, { id: pickupId, collectorId, acceptedAt, doorKm }, outcome, endedAt) {
  if (!collectorId) return;
  await ctx.db
    .insertInto('pickupHolders')
    .values({ id: newId(), pickupId, collectorId, acceptedAt, doorKm, outcome, endedAt })
    .execute();
  if (DROPS.includes(outcome)) await pauseIfTooMany(ctx, collectorId);
}

const updateHolder = ({ db }, pickupId, collectorId) =>
  db.updateTable('pickupHolders').where('pickupId', '=', pickupId).where('collectorId', '=', collectorId);

// The collector was at work after all, without a signal.
export const forgiveLapse = (ctx, pickupId, collectorId) =>
  updateHolder(ctx, pickupId, collectorId)
    .set({ outcome: 'resumed' })
    .where('outcome', '=', 'lapsed')
    .execute();

export const recordCredit = (ctx, pickupId, collectorId, collection) =>
  updateHolder(ctx, pickupId, collectorId)
    .set({ credited: JSON.stringify(collection) })
    .execute();

export async function findCredit({ db }, pickupId, collectorId) {
  const row = await db
    .selectFrom('pickupHolders')
    .select('credited')
    .where((eb) => eb.and({ pickupId, collectorId }))
    .where('credited', 'is not', null)
    .executeTakeFirst();
  return row && JSON.parse(row.credited);
}

const withTimes = (ctx, row) => ({
  ...row,
  acceptedAt: ctx.iso(row.acceptedAt),
  endedAt: ctx.iso(row.endedAt),
});

// Oldest first. The last one's outcome is the pickup's status, if they still have it.
export async function listHolders(ctx, pickup) {
  const { collectorId, collectorName: name, acceptedAt, endedAt, status: outcome, doorKm } = pickup;
  const earlier = await ctx.db
    .selectFrom('pickupHolders')
    .innerJoin('users', 'users.id', 'collectorId')
    .select(['collectorId', 'name', 'acceptedAt', 'endedAt', 'outcome', 'doorKm'])
    .where('pickupId', '=', pickup.id)
    .orderBy('endedAt')
    .orderBy('pickupHolders.id')
    .execute();
  const isListed = !collectorId || (outcome === 'rejected' && earlier.at(-1)?.outcome === 'rejected_far');
  const last = isListed ? [] : [{ collectorId, name, acceptedAt, endedAt, outcome, doorKm }];
  return [...earlier, ...last].map((row) => withTimes(ctx, row));
}

export async function listDrops(ctx, collectorId, since) {
  const rows = await dropsSince(ctx, collectorId, since)
    .select(['pickupId', 'outcome', 'acceptedAt', 'endedAt', 'doorKm'])
    .orderBy('endedAt')
    .limit(MAX_LISTED)
    .execute();
  return rows.map((row) => withTimes(ctx, row));
}
