// A collector's steps from the queue to the door. A step may come late, with the time `at` which it was taken.
import { earliestSetOff } from '#core/pickup-states.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { readSettings } from '../city/settings.js';
import { orNotFound } from '../refusals.js';
import { lockOwnPickup, lockPickup } from './deadlines.js';
import { tryCode } from './handover.js';
import { showPickup } from './reading.js';
import { refuse, refuseStatus } from './refusals.js';
import { othersThan, returnToQueue, tellResident } from './release.js';
import { act, countActive, requireAllowed, savePickup } from './store.js';

// Phones have wrong clocks, so their time counts only between an earlier step and now.
export const clampTime = ({ clock }, at, earliest) =>
  Math.max(earliest, Math.min(at ?? Infinity, clock.now()));

// Gives the pickup with this collector's acceptedAt, whether the job is still theirs or was taken from them.
export async function lockJob(ctx, user, id) {
  const pickup = await lockPickup(ctx, id);
  const holders = [pickup, ...pickup.formerCollectors];
  const { acceptedAt } = orNotFound(holders.find(({ collectorId }) => collectorId === user.id));
  return { pickup, acceptedAt };
}

// The refusal for a collector who can no longer finish this job, if that is so.
export function lossOf(pickup, user) {
  if (pickup.status === 'cancelled') return refuse.pickup_cancelled;
  if (pickup.collectorId && pickup.collectorId !== user.id) return refuse.pickup_reassigned;
}

async function lockUnlostJob(ctx, user, id) {
  const job = await lockJob(ctx, user, id);
  const loss = lossOf(job.pickup, user);
  if (loss) throw loss();
  return job;
}

// The user must be locked, so that neither a twin request nor a suspension slips past the count.
async function assign(ctx, pickup, user, acceptedAt) {
  const { maxActiveJobs } = await readSettings(ctx);
  if ((await countActive(ctx, user)) >= maxActiveJobs) throw refuse.too_many_jobs({ max: maxActiveJobs });
  return act(ctx, pickup, 'accept', {
    collectorId: user.id,
    formerCollectors: othersThan(pickup, user.id),
    acceptedAt,
    flaggedAt: null,
  });
}

export async function acceptPickup(ctx, user, id) {
  await lockActiveUser(ctx, user);
  const pickup = await lockPickup(ctx, id);
  if (pickup.status === 'cancelled') throw refuseStatus(pickup);
  if (pickup.collectorId !== user.id) {
    if (pickup.collectorId) throw refuse.already_taken();
    await assign(ctx, pickup, user, ctx.clock.now());
    await tellResident(ctx, pickup, 'accepted');
  }
  return showPickup(ctx, user, id);
}

// Setting off also takes back a job that returned to the queue while the collector had no signal.
export async function setOff(ctx, user, id, { lat, lng, at }) {
  await lockActiveUser(ctx, user);
  const { pickup: found, acceptedAt } = await lockUnlostJob(ctx, user, id);
  const pickup = found.collectorId ? found : await assign(ctx, found, user, acceptedAt);
  requireAllowed(pickup, 'set_off');
  const earliest = Math.max(acceptedAt, pickup.slotStart ? earliestSetOff(pickup.slotStart) : 0);
  if (ctx.clock.now() < earliest) throw refuse.too_early({ setOffFrom: ctx.iso(earliest) });

  const enRouteAt = clampTime(ctx, at, earliest);
  await act(ctx, pickup, 'set_off', { enRouteAt, position: { lat, lng, at: enRouteAt } });
  await tellResident(ctx, pickup, 'en_route');
  return showPickup(ctx, user, id);
}

export async function sharePosition(ctx, user, id, { lat, lng }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  if (pickup.status !== 'en_route') throw refuse.not_en_route();
  await savePickup(ctx, pickup, { position: { lat, lng, at: ctx.clock.now() } });
}

export async function arrive(ctx, user, id, { at } = {}) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  await act(ctx, pickup, 'arrive', { arrivedAt: clampTime(ctx, at, pickup.enRouteAt) });
  await tellResident(ctx, pickup, 'arrived');
  return showPickup(ctx, user, id);
}

export async function checkCode(ctx, user, id, { code }) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'complete');
  return tryCode(ctx, pickup, code);
}

export async function rejectPickup(ctx, user, id, { reason, note = null }) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  await act(ctx, pickup, 'reject', { cancelReason: reason, reasonNote: note });
  await tellResident(ctx, pickup, 'rejected', { reason });
  return showPickup(ctx, user, id);
}

export async function giveBack(ctx, user, id) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  await returnToQueue(ctx, pickup, 'give_back', { formerCollectors: othersThan(pickup, user.id) });
  await tellResident(ctx, pickup, 'returned');
}
