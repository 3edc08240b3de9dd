// A resident posts a request, or posts a closed one again.
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { REQUEST_LIFETIME } from '#core/booking-states.js';
import { snapPin } from '#core/distances.js';
import { DEFAULT_LEEWAY_HOURS } from '#core/quote-terms.js';
import { SHORTEST_NOTICE } from '#core/windows.js';
import { findAddress, listAddresses } from '../accounts/addresses.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { isWorkingAs } from '../accounts/worker-profiles.js';
import { publishChange } from '../changes/publish.js';
import { requireCategories } from '../city/catalog.js';
import { newId } from '../db/ids.js';
import { notify } from '../notices/notify.js';
import { attachPhoto } from '../photos/photos.js';
import { spreadNews } from './news.js';
import { aboutRequest } from './present.js';
import { reaches } from './reach.js';
import { postings, refuse, requireUsableWindow } from './refusals.js';
import { firstDeadline, lockOwnRequest } from './requests.js';
import { openRequestsOf, updateRequest } from './rows.js';

const MAX_OPEN_REQUESTS = 50;

export function placeColumns({ id, label, line, floor, gate, landmark, lat, lng }) {
  const address = { label, line, floor, gate, landmark, lat, lng };
  return { addressId: id, address: JSON.stringify(address), ...snapPin(address) };
}

export async function attachPhotos(ctx, user, refId, photoIds) {
  const attached = [];
  for (const photoId of new Set(photoIds)) {
    attached.push(await attachPhoto(ctx, user, photoId, { purpose: 'service_request', refId }));
  }
  return JSON.stringify(attached);
}

async function invite(ctx, request) {
  const profile = await ctx.db
    .selectFrom('workerProfiles')
    .selectAll()
    .where('userId', '=', request.invitedId)
    .where(isWorkingAs('provider'))
    .executeTakeFirst();
  if (!reaches(profile, request)) throw refuse.provider_out_of_reach();
  await notify(ctx, request.invitedId, 'request_invited', aboutRequest(request));
}

// Gives the new request's id.
export async function postRequest(ctx, user, job) {
  requireUsableWindow(ctx, job);
  await requireCategories(ctx, [job.category]);
  await lockActiveUser(ctx, user);
  if ((await openRequestsOf(ctx, user.id)).length >= MAX_OPEN_REQUESTS) {
    throw refuse.too_many_open_requests({ most: MAX_OPEN_REQUESTS });
  }
  await postings.spend(ctx, user.id);

  const [id, createdAt] = [newId(), ctx.clock.now()];
  const request = {
    id,
    residentId: user.id,
    category: job.category,
    description: job.description,
    tasks: JSON.stringify(job.tasks ?? []),
    needsMaterials: Number(job.needsMaterials ?? false),
    photoIds: await attachPhotos(ctx, user, id, job.photoIds),
    ...placeColumns(await findAddress(ctx, user, job.addressId)),
    windowStart: job.windowStart,
    windowEnd: job.windowEnd,
    leewayHours: job.leewayHours ?? DEFAULT_LEEWAY_HOURS,
    invitedId: job.providerId ?? null,
    status: 'open',
    providerCount: 0,
    createdAt,
    expiresAt: createdAt + REQUEST_LIFETIME,
  };
  await ctx.db
    .insertInto('serviceRequests')
    .values({ dueAt: firstDeadline(request), ...request })
    .execute();
  if (request.invitedId) await invite(ctx, request);
  await spreadNews(ctx, request, { isNew: true });
  return id;
}

// The same hours by the city's clock, on the first day that leaves a provider time to come.
function nextOccurrence(ctx, { windowStart, windowEnd }) {
  const zone = { in: tz(ctx.city.timeZone) };
  const soonestEnd = ctx.clock.now() + SHORTEST_NOTICE;
  const days = windowEnd >= soonestEnd ? 0 : differenceInDays(soonestEnd - 1, windowEnd, zone) + 1;
  const start = addDays(windowStart, days, zone).getTime();
  return { windowStart: start, windowEnd: start + (windowEnd - windowStart) };
}

// Gives the new request's id.
export async function repostRequest(ctx, user, id, changes = {}) {
  await lockActiveUser(ctx, user);
  const old = await lockOwnRequest(ctx, user, id);
  if (old.status === 'open') throw refuse.request_still_open();
  if (old.status === 'booked') throw refuse.request_booked();
  if (old.repostId) throw refuse.already_reposted({ requestId: old.repostId });
  const hasAddress = (await listAddresses(ctx, user)).some((address) => address.id === old.addressId);
  if (!hasAddress && !changes.addressId) throw refuse.address_removed();

  const repostId = await postRequest(ctx, user, {
    ...old,
    tasks: JSON.parse(old.tasks),
    photoIds: JSON.parse(old.photoIds),
    ...nextOccurrence(ctx, old),
    ...changes,
  });
  await updateRequest(ctx, id, { repostId });
  await publishChange(ctx, [user.id], 'request', id);
  return repostId;
}
