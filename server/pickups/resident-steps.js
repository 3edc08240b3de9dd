// What a resident does with a pickup.
import { CONTEST_WINDOW, isActive } from '#core/pickup-states.js';
import { findAddress } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { addRating } from '../accounts/worker-profiles.js';
import { openCase } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { cityDate } from '../city/time.js';
import { newId } from '../db/ids.js';
import { attachPhoto } from '../photos/photos.js';
import { CONTEST_CASE } from './corrections.js';
import { createPickup, currentTerms } from './creation.js';
import { lockOwnPickup } from './deadlines.js';
import { newCode, triesLeftOf } from './handover.js';
import { announceNearby } from './queue.js';
import { showPickup } from './reading.js';
import { refuse, refuseStatus } from './refusals.js';
import { cancel, returnToQueue, tellCollector } from './release.js';
import { liveSeriesOf, startSeries } from './series.js';
import { requireBookable } from './slots.js';
import { countActive, requireAllowed, savePickup } from './store.js';
import { checkLoad } from './weights.js';

export const REJECTION_CASE = 'pickup_rejection_contested';

const MAX_OPEN_PICKUPS = 200;
const MAX_SERIES = 20;

// The user's lock keeps a twin request from slipping past the counts.
async function requireRoomToBook(ctx, user, { repeatWeeks }) {
  await lockActiveUser(ctx, user);
  if ((await countActive(ctx, user)) >= MAX_OPEN_PICKUPS)
    throw refuse.too_many_pickups({ max: MAX_OPEN_PICKUPS });
  const series = repeatWeeks ? await liveSeriesOf(ctx, user.id).select('id').execute() : [];
  if (series.length >= MAX_SERIES) throw refuse.too_many_series({ max: MAX_SERIES });
}

export async function bookPickup(ctx, user, booking) {
  const { addressId, slotStart, estItems, note, photoId, leftOutside = 0, repeatWeeks } = booking;
  await requireRoomToBook(ctx, user, booking);
  const address = await findAddress(ctx, user, addressId);
  if (booking.mode === 'scheduled') await requireBookable(ctx, slotStart);

  const [id, terms] = [newId(), await currentTerms(ctx)];
  const pickup = await createPickup(ctx, {
    ...{ id, address, slotStart, terms, note, leftOutside },
    estimated: checkLoad(estItems, terms),
    photoId: photoId && (await attachPhoto(ctx, user, photoId, { purpose: 'pickup', refId: id })),
    ...(repeatWeeks && { repeatWeeks, seriesId: newId(), seriesDay: cityDate(ctx, slotStart) }),
  });
  if (repeatWeeks) await startSeries(ctx, pickup);
  if (!slotStart) await announceNearby(ctx, pickup);
  return showPickup(ctx, user, id);
}

// A collector who had accepted the old time has not promised the new one, so the pickup returns to the queue.
export async function reschedulePickup(ctx, user, id, { slotStart }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  requireAllowed(pickup, 'reschedule');
  if (slotStart !== pickup.slotStart) {
    await requireBookable(ctx, slotStart);
    const slot = { mode: 'scheduled', slotStart, wantedAt: slotStart, dayClosedAt: null };
    await returnToQueue(ctx, pickup, 'rescheduled', slot);
    await tellCollector(ctx, pickup, 'rescheduled');
  }
  return showPickup(ctx, user, id);
}

export async function cancelPickup(ctx, user, id, { reason = null } = {}) {
  const pickup = await lockOwnPickup(ctx, user, id);
  await cancel(ctx, pickup, 'cancel', { cancelReason: 'resident_cancelled', reasonNote: reason });
  return showPickup(ctx, user, id);
}

// Only a locked code is replaced: a working one may be waiting in a collector's offline queue.
export async function issueNewCode(ctx, user, id) {
  const pickup = await lockOwnPickup(ctx, user, id);
  if (!isActive(pickup.status)) throw refuseStatus(pickup);
  if (triesLeftOf(pickup)) throw refuse.code_not_locked();
  await savePickup(ctx, pickup, { handoverCode: newCode(), wrongCodes: [] });
  await tellCollector(ctx, pickup, 'new_code');
  return showPickup(ctx, user, id);
}

export async function rateCollector(ctx, user, id, { stars }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  if (pickup.status !== 'completed') throw refuseStatus(pickup);
  if (pickup.stars) throw refuse.already_rated();
  await savePickup(ctx, pickup, { stars });
  await addRating(ctx, pickup.collectorId, stars);
  await publishChange(ctx, [pickup.collectorId], 'user', pickup.collectorId);
  return showPickup(ctx, user, id);
}

// The 48 hours run from when the resident could first see the outcome, however late it was synced.
export async function contestPickup(ctx, user, id, { reason }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  const kind = { completed: CONTEST_CASE, rejected: REJECTION_CASE }[pickup.status];
  if (!kind) throw refuseStatus(pickup);
  if (pickup.contestStatus) throw refuse.already_contested();
  if (ctx.clock.now() >= pickup.endedAt + CONTEST_WINDOW) throw refuse.contest_too_late();
  await savePickup(ctx, pickup, { contestStatus: 'open' });
  await openCase(ctx, { kind, refId: id, userId: user.id, details: { reason } });
  return showPickup(ctx, user, id);
}
