// A collector's steps from the queue to the door. A step may come late, with the time `at` which it was taken.
import { distanceKm } from '#core/distances.js';
import { FAR_FROM_DOOR_KM, earliestSetOff } from '#core/pickup-states.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { attachPhoto } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { lockOwnPickup, lockPickup } from './deadlines.js';
import { tryCode } from './handover.js';
import { forgiveLapse, recordHolder, requireNotPaused } from './holders.js';
import { requireOpen } from './queue.js';
import { showPickup } from './reading.js';
import { refuse } from './refusals.js';
import { othersThan, returnToQueue, tellResident } from './release.js';
import { requireRoom } from './round.js';
import { afterVisit } from './series.js';
import { act, requireAllowed, savePickup, savePosition } from './store.js';
import { toHundredths } from './weights.js';

// Phones have wrong clocks, so their time counts only between an earlier step and now.
export const clampTime = ({ clock }, at, earliest) =>
  Math.max(earliest, Math.min(at ?? Infinity, clock.now()));

// Gives the pickup with this collector's acceptedAt, whether the job is still theirs or was taken from them.
export async function lockJob(ctx, user, id) {
  const pickup = await lockPickup(ctx, id);
  const holders = [pickup, ...pickup.formerCollectors];
  const { acceptedAt, wasMoved } = orNotFound(holders.find(({ collectorId }) => collectorId === user.id));
  return { pickup, acceptedAt, wasMoved };
}

// The refusal for a collector who can no longer finish this job, if that is so.
export function lossOf(pickup, user) {
  if (pickup.status === 'cancelled') return refuse.pickup_cancelled;
  if (pickup.collectorId && pickup.collectorId !== user.id) return refuse.pickup_reassigned;
}

async function lockUnlostJob(ctx, user, id) {
  const job = await lockJob(ctx, user, id);
  const loss = lossOf(job.pickup, user) ?? (job.wasMoved && refuse.pickup_moved);
  if (loss) throw loss();
  return job;
}

// The user must be locked, so that neither a twin request nor a suspension slips past the count.
async function assign(ctx, pickup, user, acceptedAt) {
  await requireRoom(ctx, user, pickup);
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
  if (pickup.collectorId !== user.id || pickup.status === 'cancelled') {
    requireOpen(pickup);
    await requireNotPaused(ctx, user);
    await assign(ctx, pickup, user, ctx.clock.now());
    await tellResident(ctx, pickup, 'accepted');
  }
  return showPickup(ctx, user, id);
}

async function takeBack(ctx, { pickup, acceptedAt }, user) {
  await forgiveLapse(ctx, pickup.id, user.id);
  return assign(ctx, pickup, user, acceptedAt);
}

// Setting off also takes back a job that returned to the queue while the collector had no signal.
export async function setOff(ctx, user, id, { lat, lng, at }) {
  await lockActiveUser(ctx, user);
  const job = await lockUnlostJob(ctx, user, id);
  const pickup = job.pickup.collectorId ? job.pickup : await takeBack(ctx, job, user);
  requireAllowed(pickup, 'set_off');
  const earliest = Math.max(job.acceptedAt, pickup.slotStart ? earliestSetOff(pickup.slotStart) : 0);
  if (ctx.clock.now() < earliest) throw refuse.too_early({ setOffFrom: ctx.iso(earliest) });

  const enRouteAt = clampTime(ctx, at, earliest);
  await act(ctx, pickup, 'set_off', { enRouteAt, position: { lat, lng, at: enRouteAt } });
  await tellResident(ctx, pickup, 'en_route');
  return showPickup(ctx, user, id);
}

export async function sharePosition(ctx, user, id, { lat, lng }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  if (pickup.status !== 'en_route') throw refuse.not_en_route();
  await savePosition(ctx, pickup, { lat, lng, at: ctx.clock.now() });
}

// Undefined if the step came without a position.
const kmFromDoor = ({ address }, { lat, lng }) =>
  lat === undefined || lng === undefined ? undefined : toHundredths(distanceKm({ lat, lng }, address));

export async function arrive(ctx, user, id, { at, ...place } = {}) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'arrive');
  await act(ctx, pickup, 'arrive', {
    arrivedAt: clampTime(ctx, at, pickup.enRouteAt),
    doorKm: kmFromDoor(pickup, place) ?? kmFromDoor(pickup, pickup.position ?? {}),
  });
  await tellResident(ctx, pickup, 'arrived', { reason: pickup.leftOutside ? 'left_outside' : undefined });
  return showPickup(ctx, user, id);
}

// From the right code on, the materials are with the collector.
function requireEmptyHands({ codeAcceptedAt, reviewAt }) {
  if (reviewAt) throw refuse.pickup_in_review();
  if (codeAcceptedAt) throw refuse.code_entered();
}

export async function undoArrival(ctx, user, id) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'undo_arrival');
  requireEmptyHands(pickup);
  await act(ctx, pickup, 'undo_arrival', { arrivedAt: null });
  await tellResident(ctx, pickup, 'not_arrived');
  return showPickup(ctx, user, id);
}

export async function checkCode(ctx, user, id, { code }) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'complete');
  const wrongCode = await tryCode(ctx, pickup, code);
  if (wrongCode) return wrongCode;
  await savePickup(ctx, pickup, { codeAcceptedAt: ctx.clock.now() });
}

export const attachLoadPhoto = (ctx, user, pickup, photoId) =>
  photoId ? attachPhoto(ctx, user, photoId, { purpose: 'load', refId: pickup.id }) : undefined;

export async function rejectPickup(ctx, user, id, { reason, note = null, photoId, at, ...place }) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'reject');
  if (pickup.reviewAt) throw refuse.pickup_in_review();
  if (reason === 'nobody_home' && clampTime(ctx, at, pickup.arrivedAt) < pickup.slotStart) {
    throw refuse.slot_not_started({ slotStart: ctx.iso(pickup.slotStart) });
  }
  // Whoever arrived at the door may send the rejection from further on.
  const wasAtDoor = pickup.doorKm !== null && pickup.doorKm <= FAR_FROM_DOOR_KM;
  const rejected = await act(ctx, pickup, 'reject', {
    cancelReason: reason,
    reasonNote: note,
    loadPhotoId: await attachLoadPhoto(ctx, user, pickup, photoId),
    doorKm: wasAtDoor ? pickup.doorKm : (kmFromDoor(pickup, place) ?? pickup.doorKm),
  });
  if (rejected.doorKm > FAR_FROM_DOOR_KM) await recordHolder(ctx, rejected, 'rejected_far', rejected.endedAt);
  await tellResident(ctx, pickup, 'rejected', { reason });
  await afterVisit(ctx, rejected);
  return showPickup(ctx, user, id);
}

export async function giveBack(ctx, user, id) {
  const { pickup } = await lockUnlostJob(ctx, user, id);
  requireAllowed(pickup, 'give_back');
  requireEmptyHands(pickup);
  await returnToQueue(ctx, pickup, 'gave_back');
  await tellResident(ctx, pickup, 'returned');
}
