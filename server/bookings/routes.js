import { z } from 'zod';
import { BOOKING_STEPS } from '#core/booking-states.js';
import { limits } from '#core/limits.js';
import { pageOf } from '../http/answers.js';
import { id, optionalText, paging, text } from '../http/fields.js';
import { bookingAnswer, paymentAnswer, providerAnswer, reviewAnswer } from './answers.js';
import { listBookings, showBooking } from './views.js';
import { takeStep } from './bookings.js';
import { beginCheckout, finishCheckout, showPayment } from './checkout.js';
import { showProvider } from './providers.js';
import { scopedPaging } from '../quotes/routes.js';
import { addReview, listReviews } from './reviews.js';

const PARTIES = ['resident', 'provider'];

const stepRoute = (step, summary, body) => ({
  method: 'POST',
  url: `/bookings/:id/${step}`,
  summary,
  access: BOOKING_STEPS[step].by,
  body,
  answer: bookingAnswer,
  handle: async (ctx, { user, params, body }) =>
    (await takeStep(ctx, user, params.id, step, body)) ?? showBooking(ctx, user, params.id),
});

export const bookingRoutes = [
  {
    method: 'POST',
    url: '/checkout',
    summary: 'Pay for a quote into escrow. Gives the booking, or the payment while its status is pending',
    access: ['resident'],
    body: z.object({ quoteId: id, version: z.int().min(0), paymentMethod: z.enum(['card']) }),
    answer: z.union([bookingAnswer, paymentAnswer]),
    handle: (ctx, { user, body }) => beginCheckout(ctx, user, body),
    finish: (ctx, { user }, begun) => finishCheckout(ctx, user, begun),
  },
  {
    method: 'GET',
    url: '/payments/:id',
    summary: 'A payment of yours; poll it while it is pending',
    access: ['resident'],
    answer: paymentAnswer,
    handle: (ctx, { user, params, language }) => showPayment(ctx, user, params.id, language),
  },
  {
    method: 'GET',
    url: '/bookings',
    summary: 'Your bookings, newest first; the active ones still hold money and come soonest first',
    access: PARTIES,
    allowsPending: true,
    query: scopedPaging,
    answer: pageOf(bookingAnswer),
    handle: (ctx, { user, query }) => listBookings(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/bookings/:id',
    summary: 'A booking of yours',
    access: PARTIES,
    answer: bookingAnswer,
    handle: (ctx, { user, params }) => showBooking(ctx, user, params.id),
  },
  stepRoute('start', 'Start the job, from two hours before its arrival window'),
  stepRoute('complete', 'Mark the job done; the money is released 48 hours later'),
  stepRoute('release', 'Release the money to the provider'),
  stepRoute('cancel', 'Cancel before the start, with a full refund'),
  stepRoute('dispute', 'Raise an issue, which freezes the money', z.object({ reason: text(limits.reason) })),
  {
    method: 'POST',
    url: '/reviews',
    summary: 'Review a completed booking, once',
    access: ['resident'],
    body: z.object({ bookingId: id, stars: z.int().min(1).max(5), text: optionalText(limits.review) }),
    answer: reviewAnswer.extend({ bookingId: z.string(), authorId: z.string() }),
    handle: (ctx, { user, body }) => addReview(ctx, user, body),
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
    handle: (ctx, { params, query }) => listReviews(ctx, params.id, query),
  },
];
