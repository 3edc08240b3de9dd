// Bookings as each party sees them.
import { VISIT_STATUSES, bookingActions, startableAt } from '#core/booking-states.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { presentPage, readPage } from '../db/page.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { photoUrlsOf, presentWindow } from './present.js';

const TIMES = ['createdAt', 'startedAt', 'completedAt', 'disputedAt', 'closedAt'];

export const bookingsInFull = ({ db }) =>
  db
    .selectFrom('bookings')
    .innerJoin('serviceRequests as request', 'request.id', 'bookings.requestId')
    .innerJoin('quotes', 'quotes.id', 'bookings.quoteId')
    .innerJoin('users as resident', 'resident.id', 'bookings.residentId')
    .innerJoin('users as provider', 'provider.id', 'bookings.providerId')
    .leftJoin('workerProfiles', 'workerProfiles.userId', 'bookings.providerId')
    .leftJoin('reviews', 'reviews.bookingId', 'bookings.id')
    .selectAll('bookings')
    .select(['request.category', 'description', 'photoIds', 'address', 'repostId'])
    .select(['includesMaterials', 'note', 'starsSum', 'reviewCount', 'stars', 'reviews.text as reviewText'])
    .select(['resident.name as residentName', 'resident.phone as residentPhone'])
    .select(['provider.name as providerName', 'provider.phone as providerPhone', 'provider.avatarPhotoId']);

const bookingsOf = (ctx, user) => bookingsInFull(ctx).where(`bookings.${user.role}Id`, '=', user.id);

function actionsFor(ctx, { role }, row) {
  const actions = bookingActions(row, role, ctx.clock.now());
  if (role !== 'resident') return actions;
  if (row.completedAt !== null && row.stars === null) actions.push('review');
  if (row.status === 'cancelled' && !row.repostId) actions.push('repost');
  return actions;
}

function presentBooking(ctx, user, row) {
  const isVisiting = VISIT_STATUSES.includes(row.status);
  return {
    id: row.id,
    requestId: row.requestId,
    quoteId: row.quoteId,
    status: row.status,
    category: row.category,
    description: row.description,
    photoUrls: photoUrlsOf(row),
    ...presentWindow(ctx, row),
    includesMaterials: Boolean(row.includesMaterials),
    note: row.note,
    paymentRef: row.paymentRef,
    priceMinor: row.priceMinor,
    feeMinor: row.feeMinor,
    taxMinor: row.taxMinor,
    amountMinor: row.amountMinor,
    earnedMinor: row.earnedMinor,
    refundedMinor: row.refundedMinor,
    provider: {
      id: row.providerId,
      name: row.providerName,
      avatarUrl: photoUrl(row.avatarPhotoId),
      phone: isVisiting ? row.providerPhone : null,
      ...ratingOf({ starsSum: row.starsSum, reviewCount: row.reviewCount ?? 0 }),
    },
    resident: { id: row.residentId, name: row.residentName, phone: isVisiting ? row.residentPhone : null },
    address: isVisiting || user.role === 'resident' ? JSON.parse(row.address) : null,
    ...Object.fromEntries(TIMES.map((time) => [time, ctx.iso(row[time])])),
    startableAt: ctx.iso(startableAt(row)),
    releaseAt: row.status === 'completed' ? ctx.iso(row.dueAt) : null,
    closedBy: row.closedBy,
    disputeReason: row.disputeReason,
    review: row.stars === null ? null : { stars: row.stars, text: row.reviewText },
    repostId: user.role === 'resident' ? row.repostId : null,
    actions: actionsFor(ctx, user, row),
  };
}

export const showBooking = async (ctx, user, id) =>
  presentBooking(
    ctx,
    user,
    orNotFound(await bookingsOf(ctx, user).where('bookings.id', '=', id).executeTakeFirst()),
  );

// Active bookings still hold money and come soonest first; the other lists come newest first.
export async function listBookings(ctx, user, { scope, ...paging }) {
  const query = bookingsOf(ctx, user).$if(Boolean(scope), (all) =>
    all.where('closedAt', scope === 'active' ? 'is' : 'is not', null),
  );
  const order = scope === 'active' ? { by: 'bookings.windowStart', direction: 'asc' } : {};
  const page = await readPage(query, paging, { by: 'bookings.createdAt', id: 'bookings.id', ...order });
  return presentPage(page, (row) => presentBooking(ctx, user, row));
}
