import { isJobDone } from '#core/booking-states.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { closeCases, openCase } from '../cases/cases.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { lockRow, updateRow } from '../db/rows.js';
import { orNotFound } from '../refusals.js';
import { lockOwnBooking } from './bookings.js';
import { addToRecord, publishProvider, showProvider } from './providers.js';
import { refuse } from './refusals.js';
import { announce, findRow, publishBooking } from './store.js';

const REVIEWS_BEFORE_JUDGING = 5;

// "Ada Lovelace" is shown as "Ada L.".
function shortName(name) {
  const [first, second] = name.split(/\s+/);
  return second ? `${first} ${[...second][0]}.` : first;
}

const presentReview = (ctx, reader, row, author) => ({
  id: row.id,
  providerId: row.providerId,
  authorName: author.status === 'deletion_requested' ? null : shortName(author.name),
  category: row.category,
  stars: row.stars,
  text: row.text,
  reply: row.reply,
  isReported: row.reportedAt !== null && reader.id === row.providerId,
  createdAt: ctx.iso(row.createdAt),
});

const meanStars = (reviews) => reviews.reduce((sum, { stars }) => sum + stars, 0) / (reviews.length || 1);

// Adds a review to its provider's figures, or takes it out with a `sign` of -1. For the ranking, all of one
// customer's reviews count as one, at their mean. Gives the true average and count.
async function countReview(ctx, review, sign) {
  const { id, providerId, authorId, stars } = review;
  // First, because its lock makes two reviews of one provider take turns.
  const totals = await ctx.db
    .updateTable('workerProfiles')
    .set((eb) => ({ starsSum: eb('starsSum', '+', sign * stars), reviewCount: eb('reviewCount', '+', sign) }))
    .where('userId', '=', providerId)
    .returning(['starsSum', 'reviewCount'])
    .executeTakeFirst();
  const others = await ctx.db
    .selectFrom('reviews')
    .select('stars')
    .where((eb) => eb.and({ authorId, providerId }))
    .where('id', '<>', id)
    .where('removedAt', 'is', null)
    .execute();
  await addToRecord(ctx, providerId, {
    [`stars${stars}`]: sign,
    customerCount: others.length ? 0 : sign,
    customerStars: sign * (meanStars([...others, review]) - meanStars(others)),
  });
  return totals && ratingOf(totals);
}

// A good review that only fails to lift an average already known to be low is no news.
async function flagLowRating(ctx, { providerId, stars }, { ratingAvg, reviewCount }) {
  if (reviewCount < REVIEWS_BEFORE_JUDGING) return;
  const { lowRatingStars } = await readSettings(ctx);
  if (ratingAvg < lowRatingStars && (stars < lowRatingStars || reviewCount === REVIEWS_BEFORE_JUDGING)) {
    await openCase(ctx, { kind: 'low_rating', refId: providerId, userId: providerId });
  }
}

export async function addReview(ctx, user, { bookingId, stars, text = null }) {
  const booking = await lockOwnBooking(ctx, user, bookingId);
  if (!isJobDone(booking)) throw refuse.not_completed();

  const { providerId } = booking;
  const { category } = await findRow(ctx, 'serviceRequests', booking.requestId);
  const [authorId, createdAt] = [user.id, ctx.clock.now()];
  const review = await ctx.db
    .insertInto('reviews')
    .values({ id: newId(), bookingId, authorId, providerId, category, stars, text, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!review) throw refuse.already_reviewed();

  const rating = await countReview(ctx, review, 1);
  if (rating) await flagLowRating(ctx, review, rating);
  await announce(ctx, booking, 'booking_reviewed', { by: 'resident', stars });
  await publishBooking(ctx, booking);
  return { ...presentReview(ctx, user, review, user), bookingId, authorId };
}

export async function listReviews(ctx, user, providerId, paging) {
  await showProvider(ctx, providerId);
  const query = ctx.db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(['name', 'status'])
    .where('providerId', '=', providerId)
    .where('removedAt', 'is', null);
  const page = await readPage(query, paging, { by: 'reviews.createdAt', id: 'reviews.id' });
  return presentPage(page, (row) => presentReview(ctx, user, row, row));
}

async function lockShownReview(ctx, user, id) {
  const review = await lockRow(ctx, 'reviews', id);
  const isConcerned = user.role === 'admin' || review.providerId === user.id;
  return orNotFound(isConcerned && review.removedAt === null && review);
}

async function changeReview(ctx, user, id, changes, notice) {
  const review = await updateRow(ctx, 'reviews', id, changes);
  const booking = await findRow(ctx, 'bookings', review.bookingId);
  if (notice) await announce(ctx, booking, notice, { by: user.role });
  await publishBooking(ctx, booking);
  await publishProvider(ctx, review.providerId);
  return presentReview(ctx, user, review, await findRow(ctx, 'users', review.authorId));
}

export async function replyToReview(ctx, user, id, { text }) {
  if ((await lockShownReview(ctx, user, id)).repliedAt !== null) throw refuse.already_replied();
  return changeReview(ctx, user, id, { reply: text, repliedAt: ctx.clock.now() }, 'booking_review_replied');
}

export async function reportReview(ctx, user, id, { reason }) {
  if ((await lockShownReview(ctx, user, id)).reportedAt !== null) throw refuse.already_reported();
  // Nobody's own case, so that a report holds up no erasure.
  await openCase(ctx, { kind: 'review_reported', refId: id });
  return changeReview(ctx, user, id, { reportReason: reason, reportedAt: ctx.clock.now() });
}

// The row stays, so that the booking cannot be reviewed again.
export async function removeReview(ctx, operator, id) {
  await closeCases(ctx, { refId: id, kinds: ['review_reported'], resolution: 'remove' });
  await countReview(ctx, await lockShownReview(ctx, operator, id), -1);
  return changeReview(ctx, operator, id, { removedAt: ctx.clock.now() }, 'booking_review_removed');
}
