// Bookings as each party sees them.
import {
  VISIT_STATUSES,
  bookingActions,
  isJobDone,
  proposableKinds,
  startableAt,
} from '#core/booking-states.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage } from '../db/page.js';
import { photoUrl } from '../photos/photos.js';
import { photoUrlsOf, presentJob, presentTerms, presentWindow } from '../quotes/present.js';
import { orNotFound } from '../refusals.js';
import { refundProgress, refundStatusOf } from './refunds.js';

const TIMES = ['createdAt', 'movedAt', 'startedAt', 'completedAt', 'disputedAt', 'closedAt'];

const bookingsOf = ({ db }, userId, role) =>
  db
    .selectFrom('bookings')
    .innerJoin('serviceRequests as request', 'request.id', 'bookings.requestId')
    .innerJoin('quotes', 'quotes.id', 'bookings.quoteId')
    .innerJoin('payments', 'payments.id', 'bookings.id')
    .innerJoin('users as resident', 'resident.id', 'bookings.residentId')
    .innerJoin('users as provider', 'provider.id', 'bookings.providerId')
    .leftJoin('workerProfiles', 'workerProfiles.userId', 'bookings.providerId')
    .leftJoin('reviews', 'reviews.bookingId', 'bookings.id')
    .selectAll('bookings')
    .select(['request.category', 'description', 'photoIds', 'tasks', 'needsMaterials', 'address', 'repostId'])
    .select(['kind', 'leftOutTasks', 'workMinutes', 'includesMaterials', 'note', 'method'])
    .select(['starsSum', 'reviewCount', 'stars', 'reviews.id as reviewId', 'reviews.text as reviewText'])
    .select(['reply', 'reportedAt', 'removedAt', refundProgress('bookings.id')])
    .select(['resident.name as residentName', 'resident.phone as residentPhone'])
    .select(['provider.name as providerName', 'provider.phone as providerPhone', 'provider.avatarPhotoId'])
    .select('provider.status as providerStatus')
    .where(`bookings.${role}Id`, '=', userId);

export const presentProposal = (ctx, row) => ({
  id: row.id,
  bookingId: row.bookingId,
  kind: row.kind,
  proposedBy: row.proposedBy,
  status: row.status,
  ...presentWindow(ctx, row),
  extraMinor: row.priceMinor,
  feeMinor: row.feeMinor,
  taxMinor: row.taxMinor,
  totalMinor: row.totalMinor,
  note: row.note,
  payment: row.method ? { id: row.paymentId, method: row.method, status: row.paymentStatus } : null,
  createdAt: ctx.iso(row.createdAt),
  expiresAt: ctx.iso(row.dueAt),
  endedAt: ctx.iso(row.endedAt),
});

// Most bookings have none, and then nothing is asked.
async function proposalsOn(ctx, rows) {
  const ids = rows.filter((row) => row.proposalCount).map((row) => row.id);
  if (!ids.length) return [];
  const proposals = await ctx.db
    .selectFrom('proposals')
    .leftJoin('payments', 'payments.id', 'proposals.paymentId')
    .selectAll('proposals')
    .select(['method', 'payments.status as paymentStatus'])
    .where('bookingId', 'in', ids)
    .execute();
  return proposals.sort((a, b) => (a.id < b.id ? -1 : 1)).map((row) => presentProposal(ctx, row));
}

export const presentIssue = (row) => ({
  disputeReason: row.disputeReason,
  disputePhotoUrls: photoUrlsOf({ photoIds: row.disputePhotoIds }),
  disputeAnswer: row.disputeAnswer,
  answerPhotoUrls: photoUrlsOf({ photoIds: row.answerPhotoIds }),
});

function actionsFor(ctx, { role }, row) {
  const others =
    role === 'resident'
      ? { review: isJobDone(row) && !row.reviewId, repost: row.status === 'cancelled' && !row.repostId }
      : { answer: row.status === 'disputed' && !row.disputeAnswer, contest: row.noShow === 'counted' };
  return [
    ...bookingActions(row, role, ctx.clock.now()),
    ...Object.keys(others).filter((name) => others[name]),
  ];
}

const presentReview = ({ role }, row) => ({
  id: row.reviewId,
  stars: row.stars,
  text: row.reviewText,
  reply: row.reply,
  isReported: role === 'provider' && row.reportedAt !== null,
  isRemoved: row.removedAt !== null,
});

function presentBooking(ctx, user, row, proposals) {
  const [isVisiting, isResident] = [VISIT_STATUSES.includes(row.status), user.role === 'resident'];
  const { totalMinor, ...terms } = presentTerms(ctx, row);
  return {
    id: row.id,
    requestId: row.requestId,
    quoteId: row.quoteId,
    status: row.status,
    ...presentJob(row),
    ...(!isResident && row.status === 'cancelled' && { photoUrls: [] }),
    ...terms,
    extraMinor: row.extraMinor,
    paymentMethod: row.method,
    paymentRef: row.paymentRef,
    amountMinor: row.amountMinor,
    earnedMinor: row.earnedMinor,
    refundedMinor: row.refundedMinor,
    refundStatus: row.refundedMinor ? refundStatusOf(row) : null,
    provider: {
      id: row.providerId,
      name: row.providerName,
      avatarUrl: photoUrl(row.avatarPhotoId),
      phone: isVisiting ? row.providerPhone : null,
      isActive: row.providerStatus === 'active',
      ...ratingOf({ starsSum: row.starsSum, reviewCount: row.reviewCount ?? 0 }),
    },
    resident: { id: row.residentId, name: row.residentName, phone: isVisiting ? row.residentPhone : null },
    address: isVisiting || isResident ? JSON.parse(row.address) : null,
    ...Object.fromEntries(TIMES.map((time) => [time, ctx.iso(row[time])])),
    startableAt: ctx.iso(startableAt(row)),
    releaseAt: row.status === 'completed' ? ctx.iso(row.dueAt) : null,
    closedBy: row.closedBy,
    ...presentIssue(row),
    decisionNote: row.decisionNote,
    noShow: row.noShow && { status: row.noShow, note: isResident ? null : row.noShowNote },
    proposals: proposals.filter(({ bookingId }) => bookingId === row.id),
    review: row.reviewId && presentReview(user, row),
    repostId: isResident ? row.repostId : null,
    actions: actionsFor(ctx, user, row),
    mayPropose: proposableKinds(row, user.role),
  };
}

const selectBooking = compileFirst((ctx, { id, userId }, role) =>
  bookingsOf(ctx, userId, role).where('bookings.id', '=', id),
);

export async function showBooking(ctx, user, id) {
  const row = orNotFound(await selectBooking(ctx, { id, userId: user.id }, user.role));
  return presentBooking(ctx, user, row, await proposalsOn(ctx, [row]));
}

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
  const proposals = await proposalsOn(ctx, page.rows);
  return presentPage(page, (row) => presentBooking(ctx, user, row, proposals));
}
