import { z } from 'zod';
import { QUOTE_STATUSES, REQUEST_STATUSES } from '#core/booking-states.js';
import { QUOTE_SORTS } from '#core/quote-comparison.js';
import { addressAnswer } from '../accounts/answers.js';
import { instant } from '../http/answers.js';

export const maybeText = z.string().nullable();
const window = { windowStart: instant, windowEnd: instant };
export const rating = {
  ratingAvg: z.number().describe('0 while there are no reviews'),
  reviewCount: z.int(),
};
export const job = { category: z.string(), description: z.string(), photoUrls: z.array(z.string()) };
export const terms = {
  priceMinor: z.int(),
  feeMinor: z.int(),
  taxMinor: z.int(),
  ...window,
  includesMaterials: z.boolean(),
  note: maybeText,
};
export const address = addressAnswer.omit({ id: true, userId: true }).nullable();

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
