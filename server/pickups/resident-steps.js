// What a resident does with a pickup.
import { snapPin } from '#core/geo.js';
import { CONTEST_WINDOW, isActive } from '#core/pickup-states.js';
import { findAddress } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { addRating } from '../accounts/worker-profiles.js';
import { openCase } from '../cases/cases.js';
import { presentMaterial, readMaterials } from '../city/catalog.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { attachPhoto } from '../photos/photos.js';
import { CONTEST_CASE } from './corrections.js';
import { lockOwnPickup } from './deadlines.js';
import { newCode, triesLeftOf } from './handover.js';
import { showPickup } from './reading.js';
import { refuse, refuseStatus } from './refusals.js';
import { cancel, returnToQueue, tellCollector } from './release.js';
import { requireBookable } from './slots.js';
import { countActive, insertPickup, requireAllowed, savePickup } from './store.js';
import { checkLoad } from './weights.js';

const MAX_OPEN_PICKUPS = 200;

export async function currentTerms(ctx) {
  const settings = await readSettings(ctx);
  return {
    rates: (await readMaterials(ctx)).map(presentMaterial),
    fee: { baseMilli: settings.collectorBaseFeeMilli, perKgMilli: settings.collectorFeePerKgMilli },
    maxKg: settings.maxKgPerMaterial,
  };
}

export async function bookPickup(ctx, user, { addressId, mode, slotStart, estItems, note, photoId }) {
  // The lock also keeps a twin request from slipping past the count.
  await lockActiveUser(ctx, user);
  if ((await countActive(ctx, user)) >= MAX_OPEN_PICKUPS)
    throw refuse.too_many_pickups({ max: MAX_OPEN_PICKUPS });
  const { label, line, floor, gate, landmark, lat, lng } = await findAddress(ctx, user, addressId);
  if (mode === 'scheduled') await requireBookable(ctx, slotStart);
  const terms = await currentTerms(ctx);

  const id = newId();
  const now = ctx.clock.now();
  const area = snapPin({ lat, lng });
  await insertPickup(ctx, {
    id,
    residentId: user.id,
    status: 'requested',
    mode,
    slotStart,
    wantedAt: slotStart ?? now,
    addressId,
    address: { label, line, floor, gate, landmark, lat, lng },
    areaLat: area.lat,
    areaLng: area.lng,
    note,
    estimated: checkLoad(estItems, terms),
    photoId: photoId && (await attachPhoto(ctx, user, photoId, { purpose: 'pickup', refId: id })),
    terms,
    handoverCode: newCode(),
    wrongCodes: [],
    formerCollectors: [],
    createdAt: now,
    queuedAt: now,
  });
  return showPickup(ctx, user, id);
}

// A collector who had accepted the old time has not promised the new one, so the pickup returns to the queue.
export async function reschedulePickup(ctx, user, id, { slotStart }) {
  const pickup = await lockOwnPickup(ctx, user, id);
  requireAllowed(pickup, 'reschedule');
  if (slotStart !== pickup.slotStart) {
    await requireBookable(ctx, slotStart);
    await returnToQueue(ctx, pickup, 'reschedule', { mode: 'scheduled', slotStart, wantedAt: slotStart });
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

async function lockCompleted(ctx, user, id) {
  const pickup = await lockOwnPickup(ctx, user, id);
  if (pickup.status !== 'completed') throw refuseStatus(pickup);
  return pickup;
}

export async function rateCollector(ctx, user, id, { stars }) {
  const pickup = await lockCompleted(ctx, user, id);
  if (pickup.stars) throw refuse.already_rated();
  await savePickup(ctx, pickup, { stars });
  await addRating(ctx, pickup.collectorId, stars);
  return showPickup(ctx, user, id);
}

// The 48 hours run from when the resident could first see the receipt, however late it was synced.
export async function contestWeights(ctx, user, id, { reason }) {
  const pickup = await lockCompleted(ctx, user, id);
  if (pickup.contestStatus) throw refuse.already_contested();
  if (ctx.clock.now() >= pickup.endedAt + CONTEST_WINDOW) throw refuse.contest_too_late();
  await savePickup(ctx, pickup, { contestStatus: 'open' });
  await openCase(ctx, { kind: CONTEST_CASE, refId: id, userId: user.id, details: { reason } });
  return showPickup(ctx, user, id);
}
