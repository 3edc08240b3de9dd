import { z } from 'zod';
import { BOOKING_STEPS } from '#core/booking-states.js';
import { limits } from '#core/limits.js';
import { pageOf } from '../http/answers.js';
import { amountMinor, id, optionalText, text, time } from '../http/fields.js';
import { because } from '../input.js';
import { scopedPaging } from '../quotes/routes.js';
import { bookingAnswer, paidAnswer, proposalAnswer } from './answers.js';
import { takeStep } from './bookings.js';
import { finishPayment } from './checkout.js';
import { answerIssue, contestNoShow } from './issues.js';
import { wayToPay } from './payment-routes.js';
import { acceptProposal, propose, turnDownProposal } from './proposals.js';
import { PARTIES } from './store.js';
import { listBookings, showBooking } from './views.js';

const photoIds = z.array(id).max(limits.photosPerRequest).optional();

const proposal = z
  .object({
    windowStart: time.optional(),
    windowEnd: time.optional(),
    extraMinor: amountMinor.optional().describe('What the provider receives; fee and tax are added'),
    note: optionalText(limits.note),
  })
  .refine(
    ({ windowStart, windowEnd, extraMinor }) =>
      extraMinor ? !windowStart && !windowEnd : windowStart && windowEnd,
    because(
      'Give either windowStart and windowEnd, or extraMinor.',
      'أرسل إما windowStart وwindowEnd أو extraMinor.',
    ),
  )
  .refine(
    ({ extraMinor, note }) => !extraMinor || note,
    because('An extra needs a note that says what it is for.', 'يحتاج المبلغ الإضافي إلى ملاحظة تبيّن سببه.'),
  );

// act(ctx, user, bookingId, body) gives nothing, or a refusal that keeps its writes.
const actionRoute = (name, { act, ...route }) => ({
  method: 'POST',
  url: `/bookings/:id/${name}`,
  ...route,
  answer: bookingAnswer,
  handle: async (ctx, { user, params, body }) =>
    (await act(ctx, user, params.id, body)) ?? showBooking(ctx, user, params.id),
});

const stepRoute = (step, summary, body) =>
  actionRoute(step, {
    summary,
    access: BOOKING_STEPS[step].by,
    body,
    act: (ctx, user, bookingId, input) => takeStep(ctx, user, bookingId, step, input),
  });

const turnDownRoute = (name, status, summary) => ({
  method: 'POST',
  url: `/proposals/:id/${name}`,
  summary,
  access: PARTIES,
  answer: proposalAnswer,
  handle: (ctx, { user, params }) => turnDownProposal(ctx, user, params.id, status),
});

export const bookingRoutes = [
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
  stepRoute(
    'dispute',
    'Raise an issue, which freezes the money',
    z.object({ reason: text(limits.description), photoIds }),
  ),
  actionRoute('answer', {
    summary: 'Answer the issue that the resident raised, once',
    access: ['provider'],
    body: z.object({ text: text(limits.description), photoIds }),
    act: answerIssue,
  }),
  actionRoute('contest', {
    summary: 'Contest a no-show, once',
    access: ['provider'],
    body: z.object({ reason: text(limits.description) }),
    act: contestNoShow,
  }),
  {
    method: 'POST',
    url: '/bookings/:id/proposals',
    summary: 'Propose a new arrival window or, as the provider, an extra',
    access: PARTIES,
    body: proposal,
    answer: proposalAnswer,
    handle: (ctx, { user, params, body }) => propose(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/proposals/:id/accept',
    summary:
      'Accept a new window, or pay for an extra. Gives the booking, or the payment while it is pending',
    access: PARTIES,
    body: wayToPay.partial(),
    answer: paidAnswer,
    handle: (ctx, { user, params, body }) => acceptProposal(ctx, user, params.id, body),
    finish: (ctx, { user }, { bookingId, paymentId }) =>
      paymentId ? finishPayment(ctx, user, paymentId) : showBooking(ctx, user, bookingId),
  },
  turnDownRoute('decline', 'declined', "Decline the other side's proposal"),
  turnDownRoute('withdraw', 'withdrawn', 'Take back a proposal of yours'),
];
