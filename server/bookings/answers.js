import { z } from 'zod';
import {
  BOOKING_STATUSES,
  BOOKING_STEPS,
  NO_SHOW_STATUSES,
  PAYMENT_METHODS,
  PROPOSAL_KINDS,
  PROPOSAL_STATUSES,
  REFUND_STATUSES,
} from '#core/booking-states.js';
import { instant } from '../http/answers.js';
import { address, job, jobDetails, maybeText, rating, scope, terms } from '../quotes/answers.js';

const maybeInstant = instant.nullable();
const maybeAmount = z.int().nullable();
const method = z.enum(PAYMENT_METHODS);
const paymentStatus = z.enum(['pending', 'succeeded', 'failed', 'lapsed', 'refunded']);
const proposalKind = z.enum(Object.keys(PROPOSAL_KINDS));
const refundStatus = z
  .enum(REFUND_STATUSES)
  .nullable()
  .describe('How far the refund has got, if there is one');

export const paymentAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  quoteId: z.string(),
  proposalId: maybeText.describe('Set if it pays for an extra'),
  method,
  amountMinor: z.int(),
  status: paymentStatus,
  reason: maybeText.describe('The code of what kept it from booking'),
  message: maybeText,
  actionUrl: maybeText.describe('A page for the payer to open'),
  reference: maybeText.describe('What the payer writes on a transfer'),
  instructions: maybeText.describe('Where to send a pending transfer'),
  unmatchedMinor: z.int().describe('What has arrived by transfer and waits for the operator'),
  refundStatus,
  expiresAt: maybeInstant,
  bookingId: maybeText,
});

export const awaitedTransferAnswer = z.object({
  id: z.string(),
  reference: z.string(),
  status: paymentStatus,
  amountMinor: z.int(),
  currency: z.string(),
  userId: z.string(),
  name: maybeText,
  createdAt: instant,
  expiresAt: maybeInstant,
});

export const receivedTransferAnswer = awaitedTransferAnswer.extend({
  receivedMinor: z.int(),
  bookingId: maybeText.describe('Set if the money is now in its escrow'),
  caseId: maybeText.describe('Set if the money waits for a decision'),
});

export const proposalAnswer = z.object({
  id: z.string(),
  bookingId: z.string(),
  kind: proposalKind,
  proposedBy: z.enum(['resident', 'provider']),
  status: z.enum(PROPOSAL_STATUSES),
  windowStart: maybeInstant,
  windowEnd: maybeInstant,
  extraMinor: maybeAmount.describe('What the provider receives'),
  feeMinor: maybeAmount,
  taxMinor: maybeAmount,
  totalMinor: maybeAmount.describe('What the resident pays'),
  note: maybeText,
  payment: z
    .object({ id: z.string(), method, status: paymentStatus })
    .nullable()
    .describe('In a booking, the latest try at paying for an extra'),
  createdAt: instant,
  expiresAt: maybeInstant,
  endedAt: maybeInstant,
});

export const reviewAnswer = z.object({
  id: z.string(),
  providerId: z.string(),
  authorName: maybeText,
  category: z.string(),
  stars: z.int(),
  text: maybeText,
  reply: maybeText,
  isReported: z.boolean().describe('Shown to the provider only'),
  createdAt: instant,
});

const party = { id: z.string(), name: maybeText, phone: maybeText.describe('Only until the job is done') };

export const bookingAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  quoteId: z.string(),
  status: z.enum(BOOKING_STATUSES),
  ...job,
  ...jobDetails,
  ...terms,
  ...scope,
  extraMinor: z.int().describe('The part of priceMinor that extras have added'),
  paymentMethod: method,
  paymentRef: z.string(),
  amountMinor: z.int().describe('The total that was paid, extras included'),
  earnedMinor: z.int(),
  refundedMinor: z.int().describe('What goes back to the resident'),
  refundStatus,
  provider: z.object({ ...party, avatarUrl: maybeText, isActive: z.boolean(), ...rating }),
  resident: z.object(party),
  address: address.describe('For the provider, only until the job is done'),
  createdAt: instant,
  movedAt: maybeInstant.describe('When a new arrival window was last agreed'),
  startableAt: instant,
  startedAt: maybeInstant,
  completedAt: maybeInstant,
  releaseAt: maybeInstant.describe('When the money is released unless an issue is raised'),
  disputedAt: maybeInstant,
  closedAt: maybeInstant.describe('When it was released, refunded or cancelled'),
  closedBy: z.enum(['resident', 'provider', 'operator', 'deadline', 'account_closed']).nullable(),
  disputeReason: maybeText,
  disputePhotoUrls: z.array(z.string()),
  disputeAnswer: maybeText,
  answerPhotoUrls: z.array(z.string()),
  decisionNote: maybeText.describe("The operator's reason for a decision"),
  noShow: z.object({ status: z.enum(NO_SHOW_STATUSES), note: maybeText }).nullable(),
  proposals: z.array(proposalAnswer).describe('Oldest first'),
  review: reviewAnswer
    .pick({ id: true, stars: true, text: true, reply: true, isReported: true })
    .extend({ isRemoved: z.boolean() })
    .nullable(),
  repostId: maybeText,
  actions: z
    .array(z.enum([...Object.keys(BOOKING_STEPS), 'review', 'repost', 'answer', 'contest']))
    .describe('Open to you now'),
  mayPropose: z.array(proposalKind),
});

export const paidAnswer = z.union([bookingAnswer, paymentAnswer]);

export const providerAnswer = z.object({
  id: z.string(),
  name: z.string(),
  avatarUrl: maybeText,
  introduction: maybeText,
  isActive: z.boolean(),
  categories: z.array(z.string()),
  backgroundCheckedAt: z.iso.date(),
  joinedAt: instant,
  ...rating,
  customerCount: z.int().describe('How many different customers wrote the reviews'),
  histogram: z.array(z.object({ stars: z.int(), count: z.int() })),
  jobsDone: z.int(),
  cancellations: z.int(),
  noShows: z.int(),
  fixedJobs: z.int().describe('Released jobs that were booked at a fixed price'),
  fixedJobsKept: z.int().describe('Those of them that had no extra'),
});
