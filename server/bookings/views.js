// Bookings as each party sees them.
import { VISIT_STATUSES, bookingActions, startableAt } from '#core/booking-states.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage } from '../db/page.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { photoUrlsOf, presentWindow } from '../quotes/present.js';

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

const bookingsOf = (ctx, userId, role) => bookingsInFull(ctx).where(`bookings.${role}Id`, '=', userId);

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

const selectBooking = compileFirst((ctx, { id, userId }, role) =>
  bookingsOf(ctx, userId, role).where('bookings.id', '=', id),
);

export const showBooking = async (ctx, user, id) =>
  presentBooking(ctx, user, orNotFound(await selectBooking(ctx, { id, userId: user.id }, user.role)));

// Active bookings still hold money and come soonest first; the other lists come newest first.
const SOONEST_FIRST = { by: 'bookings.windowStart', id: 'bookings.id', direction: 'asc' };
const NEWEST_FIRST = { by: 'bookings.createdAt', id: 'bookings.id' };

const bookingPage = compilePage(
  (ctx, { userId }, scope, role) =>
    bookingsOf(ctx, userId, role).$if(Boolean(scope), (all) =>
      all.where('closedAt', scope === 'active' ? 'is' : 'is not', null),
    ),
  { orderOf: (scope) => (scope === 'active' ? SOONEST_FIRST : NEWEST_FIRST) },
);

export async function listBookings(ctx, user, { scope, ...paging }) {
  const page = await bookingPage(ctx, { userId: user.id, ...paging }, scope, user.role);
  return presentPage(page, (row) => presentBooking(ctx, user, row));
}
