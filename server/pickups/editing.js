// Changes to a booked pickup, until its collector sets off. Its rates stay as they were at booking.
import { isDeepStrictEqual } from 'node:util';
import { UNSTARTED, allows } from '#core/pickup-states.js';
import { findAddress } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { attachPhoto, deletePhoto } from '../photos/photos.js';
import { placeAt } from './creation.js';
import { lockOwnPickup, lockPickup } from './deadlines.js';
import { showPickup } from './reading.js';
import { returnToQueue, tellCollector } from './release.js';
import { lockSeries, saveSeries, unstartedOf } from './series.js';
import { act, activePickupsOf, fromRow, requireAllowed } from './store.js';
import { checkLoad } from './weights.js';

async function applyEdit(ctx, pickup, edit) {
  const differs = ([field, value]) => value !== undefined && !isDeepStrictEqual(value, pickup[field]);
  const changes = Object.fromEntries(Object.entries(edit).filter(differs));
  if (Object.keys(changes).length === 0) return;

  const { lat, lng } = changes.address ?? pickup.address;
  const isPinMoved = lat !== pickup.address.lat || lng !== pickup.address.lng;
  const wasAccepted = pickup.collectorId || pickup.formerCollectors.length > 0;
  if (isPinMoved && wasAccepted) await returnToQueue(ctx, pickup, 'pin_moved', changes);
  else await act(ctx, pickup, 'edit', changes);
  await tellCollector(ctx, pickup, isPinMoved ? 'moved' : 'edited');
}

async function applyToEach(ctx, pickups, edit) {
  for (const { id } of pickups) {
    const pickup = await lockPickup(ctx, id);
    if (allows(pickup.status, 'edit')) await applyEdit(ctx, pickup, edit);
  }
}

async function applyToLater(ctx, pickup, edit) {
  const { addressId, estimated, note, leftOutside } = edit;
  const series = await lockSeries(ctx, pickup.seriesId);
  await saveSeries(ctx, series, {
    addressId: addressId ?? series.addressId,
    estimated: estimated && JSON.stringify(estimated),
    note,
    leftOutside,
  });
  const later = (await unstartedOf(ctx, series)).filter(({ seriesDay }) => seriesDay > pickup.seriesDay);
  await applyToEach(ctx, later, edit);
}

async function replacePhoto(ctx, user, pickup, photoId) {
  if (photoId === undefined || photoId === pickup.photoId) return undefined;
  await deletePhoto(ctx, pickup.photoId);
  return photoId && attachPhoto(ctx, user, photoId, { purpose: 'pickup', refId: pickup.id });
}

export async function editPickup(
  ctx,
  user,
  id,
  { addressId, estItems, note, leftOutside, photoId, andLater },
) {
  await lockActiveUser(ctx, user);
  const pickup = await lockOwnPickup(ctx, user, id);
  requireAllowed(pickup, 'edit');
  const edit = {
    ...(addressId && placeAt(await findAddress(ctx, user, addressId))),
    estimated: estItems && checkLoad(estItems, pickup.terms),
    note,
    leftOutside,
  };
  await applyEdit(ctx, pickup, { ...edit, photoId: await replacePhoto(ctx, user, pickup, photoId) });
  if (andLater && pickup.seriesId) await applyToLater(ctx, pickup, edit);
  return showPickup(ctx, user, id);
}

// Those that could still follow a saved address, and have another copy of it.
export async function outdatedPickupsAt(ctx, saved) {
  const rows = await activePickupsOf(ctx, { id: saved.userId })
    .select(['id', 'address'])
    .where('addressId', '=', saved.id)
    .where('status', 'in', UNSTARTED)
    .orderBy('id')
    .execute();
  return rows.map(fromRow).filter(({ address }) => !isDeepStrictEqual(address, placeAt(saved).address));
}

export async function followAddress(ctx, user, addressId) {
  await lockActiveUser(ctx, user);
  const saved = await findAddress(ctx, user, addressId);
  await applyToEach(ctx, await outdatedPickupsAt(ctx, saved), placeAt(saved));
}
