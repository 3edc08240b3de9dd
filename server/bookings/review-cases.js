// What the operator can do about a reported review and a low rating.
import { suspendUser } from '../accounts/suspension.js';
import { showProvider } from './providers.js';
import { removeReview } from './reviews.js';
import { findRow, tellProvider } from './store.js';

const RECORD = ['name', 'ratingAvg', 'reviewCount', 'customerCount', 'jobsDone', 'cancellations', 'noShows'];

export const reviewCases = {
  review_reported: {
    async describe(ctx, { refId }) {
      const review = await findRow(ctx, 'reviews', refId);
      const { reportReason: reason, stars, text, reply, bookingId, authorId, providerId } = review;
      const nameOf = async (id) => (await findRow(ctx, 'users', id)).name;
      const names = { authorName: await nameOf(authorId), providerName: await nameOf(providerId) };
      return { reason, stars, text, reply, ...names, authorId, providerId, bookingId };
    },
    actions: {
      remove: {
        summary: 'Take the review off the profile and out of the rating',
        run: (ctx, { operator, settled }) => removeReview(ctx, operator, settled.refId),
      },
      keep: {
        summary: 'Let the review stand',
        async run(ctx, { settled }) {
          const { bookingId } = await findRow(ctx, 'reviews', settled.refId);
          await tellProvider(ctx, await findRow(ctx, 'bookings', bookingId), 'booking_review_kept');
        },
      },
    },
  },
  low_rating: {
    async describe(ctx, { refId }) {
      const provider = await showProvider(ctx, refId);
      return Object.fromEntries(RECORD.map((field) => [field, provider[field]]));
    },
    actions: {
      suspend: {
        summary: 'Suspend the provider, which withdraws their quotes and refunds unstarted jobs',
        run: (ctx, { operator, settled }) =>
          suspendUser(ctx, operator, settled.refId, { note: 'Low rating' }),
      },
      dismiss: { summary: 'Let the provider carry on' },
    },
  },
};
