import { z } from 'zod';
import { BOOKING_STATUSES, BOOKING_STEPS, QUOTE_STATUSES, REQUEST_STATUSES } from '#core/booking-states.js';
import { QUOTE_SORTS } from '#core/quote-comparison.js';
import { addressAnswer } from '../accounts/answers.js';
import { instant } from '../http/answers.js';

const maybeText = z.string().nullable();
const maybeInstant = instant.nullable();
const window = { windowStart: instant, windowEnd: instant };
const rating = { ratingAvg: z.number().describe('0 while there are no reviews'), reviewCount: z.int() };
const job = { category: z.string(), description: z.string(), photoUrls: z.array(z.string()) };
const terms = {
  priceMinor: z.int(),
  feeMinor: z.int(),
  taxMinor: z.int(),
  ...window,
  includesMaterials: z.boolean(),
  note: maybeText,
};
const address = addressAnswer.omit({ id: true, userId: true }).nullable();

const request = z.object({
  id: z.string(),
  ...job,
  ...window,
  status: z.enum(REQUEST_STATUSES),
  createdAt: instant,
  expiresAt: instant,
});

export const ownRequestAnswer = request.extend({
  residentId: z.string(),
  addressId: z.string(),
  address,
  providerCount: z
    .int()
    .describe(
      'How many providers could see it when it was posted. Under 10, it is recounted until a quote comes',
    ),
  quoteCount: z.int().describe('Quotes that can be accepted now'),
  lowestTotalMinor: z.int().nullable(),
  bookingId: maybeText,
  repostId: maybeText.describe('The request that this one was posted again as'),
});

export const quoteAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  providerId: z.string(),
  ...terms,
  totalMinor: z.int(),
  status: z.enum(QUOTE_STATUSES),
  isLapsed: z.boolean().describe('Still sent, but its arrival window has ended'),
  version: z.int(),
});

export const offerAnswer = quoteAnswer.extend({
  providerName: z.string(),
  providerAvatarUrl: maybeText,
  ...rating,
  backgroundCheckedAt: z.iso.date(),
  jobsDone: z.int(),
});

export const comparedQuoteAnswer = offerAnswer.extend({
  rank: z.int().describe('Its place by best match, from 1'),
  tags: z.array(z.enum(QUOTE_SORTS)),
  fit: z.object({ kind: z.enum(['inside', 'partly', 'early', 'late']), hours: z.number() }),
  extraMinor: z.int().describe('How much more than the cheapest'),
  isPriceLow: z.boolean().describe('Far below the other quotes'),
});

export const leadAnswer = request.extend({
  distanceKm: z.number().describe('From the base to a pin snapped to about 500 m'),
  myQuote: quoteAnswer.nullable(),
  bookingId: maybeText.describe('Set if this provider won the job'),
});

export const leadDetailAnswer = leadAnswer.extend({
  rates: z.object({ platformFeeBasisPoints: z.int(), taxBasisPoints: z.int() }),
  bookedWindows: z.array(z.object({ bookingId: z.string(), ...window })),
});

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
