import { z } from 'zod';
import { BOOKING_STATUSES, BOOKING_STEPS } from '#core/booking-states.js';
import { instant } from '../http/answers.js';
import { address, job, maybeText, rating, terms } from '../quotes/answers.js';

const maybeInstant = instant.nullable();

export const paymentAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  quoteId: z.string(),
  amountMinor: z.int(),
  status: z.enum(['pending', 'succeeded', 'failed', 'lapsed', 'refunded']),
  reason: maybeText.describe('The code of what kept it from booking'),
  message: maybeText,
  actionUrl: maybeText.describe('A page for the payer to open'),
  expiresAt: maybeInstant,
  bookingId: maybeText,
});

const party = { id: z.string(), name: maybeText, phone: maybeText.describe('Only until the job is done') };

export const bookingAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  quoteId: z.string(),
  status: z.enum(BOOKING_STATUSES),
  ...job,
  ...terms,
  paymentRef: z.string(),
  amountMinor: z.int().describe('The total that was paid'),
  earnedMinor: z.int(),
  refundedMinor: z.int(),
  provider: z.object({ ...party, avatarUrl: maybeText, ...rating }),
  resident: z.object(party),
  address: address.describe('For the provider, only until the job is done'),
  createdAt: instant,
  startableAt: instant,
  startedAt: maybeInstant,
  completedAt: maybeInstant,
  releaseAt: maybeInstant.describe('When the money is released unless an issue is raised'),
  disputedAt: maybeInstant,
  closedAt: maybeInstant.describe('When it was released, refunded or cancelled'),
  closedBy: z.enum(['resident', 'provider', 'operator', 'deadline', 'account_closed']).nullable(),
  disputeReason: maybeText,
  review: z.object({ stars: z.int(), text: maybeText }).nullable(),
  repostId: maybeText,
  actions: z.array(z.enum([...Object.keys(BOOKING_STEPS), 'review', 'repost'])).describe('Open to you now'),
});

export const providerAnswer = z.object({
  id: z.string(),
  name: z.string(),
  avatarUrl: maybeText,
  isActive: z.boolean(),
  categories: z.array(z.string()),
  backgroundCheckedAt: z.iso.date(),
  joinedAt: instant,
  ...rating,
  histogram: z.array(z.object({ stars: z.int(), count: z.int() })),
  jobsDone: z.int(),
  cancellations: z.int(),
  noShows: z.int(),
});

export const reviewAnswer = z.object({
  id: z.string(),
  providerId: z.string(),
  authorName: maybeText,
  category: z.string(),
  stars: z.int(),
  text: maybeText,
  createdAt: instant,
});
