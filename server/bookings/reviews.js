import { addRating } from '../accounts/worker-profiles.js';
import { openCase } from '../cases/cases.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { announce, lockBooking } from './bookings.js';
import { countOnRecord, showProvider } from './providers.js';
import { refuse } from './refusals.js';
import { findRequest } from '../quotes/requests.js';

const REVIEWS_BEFORE_JUDGING = 5;

// "Ada Lovelace" is shown as "Ada L.".
function shortName(name) {
  const [first, second] = name.split(/\s+/);
  return second ? `${first} ${[...second][0]}.` : first;
}

const presentReview = (ctx, row, author) => ({
  id: row.id,
  providerId: row.providerId,
  authorName: author.status === 'deletion_requested' ? null : shortName(author.name),
  category: row.category,
  stars: row.stars,
  text: row.text,
  createdAt: ctx.iso(row.createdAt),
});

// A good review that only fails to lift an average already known to be low is no news.
async function flagLowRating(ctx, { providerId, stars }, { ratingAvg, reviewCount }) {
  if (reviewCount < REVIEWS_BEFORE_JUDGING) return;
  const { lowRatingStars } = await readSettings(ctx);
  if (ratingAvg < lowRatingStars && (stars < lowRatingStars || reviewCount === REVIEWS_BEFORE_JUDGING)) {
    await openCase(ctx, { kind: 'low_rating', refId: providerId, userId: providerId });
  }
}

export async function addReview(ctx, user, { bookingId, stars, text = null }) {
  const booking = await lockBooking(ctx, bookingId);
  orNotFound(booking.residentId === user.id);
  if (booking.completedAt === null) throw refuse.not_completed();

  const { providerId } = booking;
  const { category } = await findRequest(ctx, booking.requestId);
  const authorId = user.id;
  const review = await ctx.db
    .insertInto('reviews')
    .values({
      id: newId(),
      bookingId,
      authorId,
      providerId,
      category,
      stars,
      text,
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!review) throw refuse.already_reviewed();

  await countOnRecord(ctx, providerId, `stars${stars}`);
  const rating = await addRating(ctx, providerId, stars);
  if (rating) await flagLowRating(ctx, review, rating);
  await announce(ctx, booking, 'booking_reviewed', { by: 'resident', stars });
  return { ...presentReview(ctx, review, user), bookingId, authorId };
}

export async function listReviews(ctx, providerId, paging) {
  await showProvider(ctx, providerId);
  const query = ctx.db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(['name', 'status'])
    .where('providerId', '=', providerId);
  const page = await readPage(query, paging, { by: 'reviews.createdAt', id: 'reviews.id' });
  return presentPage(page, (row) => presentReview(ctx, row, row));
}
