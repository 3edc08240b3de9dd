// A resident posts, cancels and reposts requests.
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { REQUEST_LIFETIME } from '#core/booking-states.js';
import { snapPin } from '#core/geo.js';
import { findAddress } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { requireCategories } from '../city/catalog.js';
import { newId } from '../db/ids.js';
import { setColumns } from '../db/rows.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { runHooks } from '../hooks.js';
import { notify, notifyAll } from '../notices/notify.js';
import { attachPhoto } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { audienceOf, isOpen } from './reach.js';
import { refuse, requireOpen, requireUsableWindow } from './refusals.js';

const MAX_OPEN_REQUESTS = 50;
const MAX_PROVIDERS_TOLD = 200;

export const findRequest = ({ db }, id) =>
  db.selectFrom('serviceRequests').selectAll().where('id', '=', id).executeTakeFirst();

export const updateRequest = (ctx, id, changes) => setColumns(ctx, 'serviceRequests', id, changes);

export const openRequestsOf = ({ db }, user) =>
  db.selectFrom('serviceRequests').select('id').where('residentId', '=', user.id).where(isOpen).execute();

// Ends the bidding: every quote that still stands is declined, and its provider is told.
export async function closeRequest(ctx, { id, category }, changes) {
  await updateRequest(ctx, id, { ...changes, dueAt: null });
  const declined = await ctx.db
    .updateTable('quotes')
    .set({ status: 'declined' })
    .where('requestId', '=', id)
    .where('status', '=', 'sent')
    .returning('providerId')
    .execute();
  const providerIds = declined.map((quote) => quote.providerId);
  await notifyAll(ctx, providerIds, 'quote_declined', { requestId: id, category, reason: changes.status });
}

export const requestExpiry = {
  table: 'serviceRequests',
  async fire(ctx, request) {
    await closeRequest(ctx, request, { status: 'expired' });
    await notify(ctx, request.residentId, 'request_expired', {
      requestId: request.id,
      category: request.category,
    });
  },
};

// The request's lock also guards its quotes and payments.
export const lockRequest = async (ctx, id) => orNotFound(await lockCurrent(ctx, requestExpiry, id));

async function lockOwnRequest(ctx, user, id) {
  const request = await lockRequest(ctx, id);
  return orNotFound(request.residentId === user.id && request);
}

async function publish(ctx, user, { category, description, photoIds, addressId, address, window }) {
  requireUsableWindow(ctx, window);
  await requireCategories(ctx, [category]);
  await lockActiveUser(ctx, user);
  if ((await openRequestsOf(ctx, user)).length >= MAX_OPEN_REQUESTS) {
    throw refuse.too_many_open_requests({ most: MAX_OPEN_REQUESTS });
  }

  const id = newId();
  const attached = [];
  for (const photoId of new Set(photoIds)) {
    attached.push(await attachPhoto(ctx, user, photoId, { purpose: 'service_request', refId: id }));
  }
  const pin = snapPin(address);
  const audience = await audienceOf(ctx, { category, ...pin });
  const createdAt = ctx.clock.now();
  const request = {
    id,
    residentId: user.id,
    category,
    description,
    photoIds: JSON.stringify(attached),
    addressId,
    address: JSON.stringify(address),
    ...pin,
    ...window,
    status: 'open',
    providerCount: audience.length,
    createdAt,
    expiresAt: createdAt + REQUEST_LIFETIME,
    dueAt: createdAt + REQUEST_LIFETIME,
  };
  await ctx.db.insertInto('serviceRequests').values(request).execute();

  await notifyAll(ctx, audience.slice(0, MAX_PROVIDERS_TOLD), 'request_nearby', { requestId: id, category });
  await runHooks(ctx, 'requestPosted', request, audience);
  return id;
}

// Gives the new request's id.
export async function postRequest(ctx, user, { windowStart, windowEnd, ...job }) {
  const { id, userId, ...address } = await findAddress(ctx, user, job.addressId);
  return publish(ctx, user, { ...job, address, window: { windowStart, windowEnd } });
}

export async function cancelRequest(ctx, user, id) {
  const request = await lockOwnRequest(ctx, user, id);
  requireOpen(request);
  await closeRequest(ctx, request, { status: 'cancelled' });
}

// The same hours by the city's clock, on the first day when they are still to come.
function nextOccurrence(ctx, { windowStart, windowEnd }) {
  const zone = { in: tz(ctx.city.timeZone) };
  const now = ctx.clock.now();
  const days = windowStart > now ? 0 : differenceInDays(now, windowStart, zone) + 1;
  const start = addDays(windowStart, days, zone).getTime();
  return { windowStart: start, windowEnd: start + (windowEnd - windowStart) };
}

// Gives the new request's id.
export async function repostRequest(ctx, user, id) {
  const old = await lockOwnRequest(ctx, user, id);
  if (old.status === 'open') throw refuse.request_still_open();
  if (old.status === 'booked') throw refuse.request_booked();
  if (old.repostId) throw refuse.already_reposted({ requestId: old.repostId });

  const repostId = await publish(ctx, user, {
    ...old,
    photoIds: JSON.parse(old.photoIds),
    address: JSON.parse(old.address),
    window: nextOccurrence(ctx, old),
  });
  await updateRequest(ctx, id, { repostId });
  return repostId;
}
