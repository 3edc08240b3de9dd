import { z } from 'zod';
import { limits } from '#core/limits.js';
import { loggedWrite } from '../cases/logged-write.js';
import { pageOf } from '../http/answers.js';
import { id, optionalText, paging, text } from '../http/fields.js';
import { providerAnswer, reviewAnswer } from './answers.js';
import { introduce, showProvider } from './providers.js';
import { addReview, listReviews, removeReview, replyToReview, reportReview } from './reviews.js';
import { PARTIES } from './store.js';

export const reviewRoutes = [
  {
    method: 'POST',
    url: '/reviews',
    summary: 'Review a completed or released booking, once',
    access: ['resident'],
    body: z.object({ bookingId: id, stars: z.int().min(1).max(5), text: optionalText(limits.review) }),
    answer: reviewAnswer.extend({ bookingId: z.string(), authorId: z.string() }),
    handle: (ctx, { user, body }) => addReview(ctx, user, body),
  },
  {
    method: 'POST',
    url: '/reviews/:id/reply',
    summary: 'Reply in public to a review of your work, once',
    access: ['provider'],
    body: z.object({ text: text(limits.review) }),
    answer: reviewAnswer,
    handle: (ctx, { user, params, body }) => replyToReview(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/reviews/:id/report',
    summary: 'Ask the operator to look at a review of your work, once',
    access: ['provider'],
    body: z.object({ reason: text(limits.reason) }),
    answer: reviewAnswer,
    handle: (ctx, { user, params, body }) => reportReview(ctx, user, params.id, body),
  },
  loggedWrite({
    method: 'POST',
    url: '/admin/reviews/:id/remove',
    summary: 'Take a review off its profile and out of the rating',
    action: 'review.removed',
    body: z.object({}),
    answer: reviewAnswer,
    change: (ctx, { operator, id }) => removeReview(ctx, operator, id),
  }),
  {
    method: 'PUT',
    url: '/me/introduction',
    summary: 'Set or clear the introduction on your public profile',
    access: ['provider'],
    body: z.object({ introduction: optionalText(limits.note) }),
    answer: providerAnswer,
    handle: (ctx, { user, body }) => introduce(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/providers/:id',
    summary: "A provider's rating and record",
    access: [...PARTIES, 'admin'],
    answer: providerAnswer,
    handle: (ctx, { params }) => showProvider(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/providers/:id/reviews',
    summary: "A provider's reviews, newest first; each comes from a paid booking",
    access: [...PARTIES, 'admin'],
    query: paging,
    answer: pageOf(reviewAnswer),
    handle: (ctx, { user, params, query }) => listReviews(ctx, user, params.id, query),
  },
  {
    method: 'GET',
    url: '/admin/users/:userId/reviews',
    summary: "A provider's reviews, newest first",
    access: ['admin'],
    query: paging,
    answer: pageOf(reviewAnswer),
    handle: (ctx, { user, params, query }) => listReviews(ctx, user, params.userId, query),
  },
];
