import { z } from 'zod';
import { PAYMENT_METHODS, QUOTE_STATUSES, REQUEST_STATUSES } from '#core/booking-states.js';
import { QUOTE_GROUPS, QUOTE_SORTS } from '#core/quote-comparison.js';
import { BINDING_PARTS, QUOTE_KINDS } from '#core/quote-terms.js';
import { SHORTFALLS } from '#core/ranking.js';
import { addressAnswer } from '../accounts/answers.js';
import { instant } from '../http/answers.js';

export const maybeText = z.string().nullable();
const window = { windowStart: instant, windowEnd: instant };
export const rating = {
  ratingAvg: z.number().describe('0 while there are no reviews'),
  reviewCount: z.int(),
};
export const job = { category: z.string(), description: z.string(), photoUrls: z.array(z.string()) };
export const jobDetails = { tasks: z.array(z.string()), needsMaterials: z.boolean() };
export const scope = {
  kind: z.enum(QUOTE_KINDS),
  leftOutTasks: z.array(z.int()).describe("Indexes into the request's tasks"),
  workMinutes: z.int(),
};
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
  ...jobDetails,
  ...window,
  leewayHours: z.int(),
  version: z.int().describe('Rises when its tasks, place or window change'),
  status: z.enum(REQUEST_STATUSES),
  createdAt: instant,
  expiresAt: instant,
});

export const ownRequestAnswer = request.extend({
  residentId: z.string(),
  photoIds: z.array(z.string()),
  addressId: z.string(),
  address,
  providerCount: z
    .int()
    .describe('How many providers can see it. Over 50, it reads 51 until they have been told'),
  quoteCount: z.int().describe('Quotes that can be accepted now'),
  waitingCount: z.int().describe('Quotes that their providers must first confirm or move'),
  lowestTotalMinor: z.int().nullable().describe('Of the fixed prices that cover the whole job'),
  pendingPayment: z
    .object({
      id: z.string(),
      quoteId: z.string(),
      method: z.enum(PAYMENT_METHODS),
      amountMinor: z.int(),
      expiresAt: instant,
    })
    .nullable(),
  bookingId: maybeText,
  repostId: maybeText.describe('The request that this one was posted again as'),
});

const quoteTerms = { ...terms, ...scope, totalMinor: z.int() };

export const quoteAnswer = z.object({
  id: z.string(),
  requestId: z.string(),
  providerId: z.string(),
  ...quoteTerms,
  previous: z.object(quoteTerms).nullable().describe('Its terms before the last revision'),
  status: z.enum(QUOTE_STATUSES),
  isLapsed: z.boolean().describe('Still sent, but its arrival window has ended'),
  isPaused: z.boolean().describe('Another booking has taken its time'),
  isUnconfirmed: z.boolean().describe('The request has changed since it was sent'),
  version: z.int(),
});

const record = {
  ...rating,
  customerCount: z.int().describe('How many different customers wrote the reviews'),
  customerRatingAvg: z.number().describe('The average with each customer counted once'),
  noShowCount: z.int(),
};

export const offerAnswer = quoteAnswer.extend({
  providerName: z.string(),
  providerAvatarUrl: maybeText,
  ...record,
  shortfalls: z.array(z.enum(SHORTFALLS)),
  backgroundCheckedAt: z.iso.date(),
  jobsDone: z.int(),
});

export const comparedQuoteAnswer = offerAnswer.extend({
  rank: z.int().describe('Its place by best match, from 1'),
  group: z.enum(QUOTE_GROUPS),
  tags: z.array(z.enum(QUOTE_SORTS)),
  fit: z.object({ kind: z.enum(['inside', 'partly', 'early', 'late']), hours: z.number() }),
  extraMinor: z.int().describe('How much more than the cheapest that meets the request'),
  isPriceLow: z.boolean().describe('Far below the other quotes'),
});

export const leadAnswer = request.extend({
  distanceKm: z.number().describe('From the base to a pin snapped to about 500 m'),
  isInvited: z.boolean().describe('The resident asked for this provider by name'),
  myQuote: quoteAnswer.nullable(),
  changedSinceQuote: z.array(z.enum(BINDING_PARTS)),
  lostOn: z
    .enum([...SHORTFALLS, 'price', 'window', 'rating', 'choice', 'lapsed', 'waiting'])
    .nullable()
    .describe('What counted most against the quote, once another was booked'),
  bookingId: maybeText.describe('Set if this provider won the job'),
});

export const leadDetailAnswer = leadAnswer.extend({
  rates: z.object({ platformFeeBasisPoints: z.int(), taxBasisPoints: z.int() }),
  record: z.object(record),
  isHeld: z.boolean().describe('A transfer is awaited for the quote'),
  jobsAtOnce: z.int(),
  bookedWindows: z.array(
    z.object({
      bookingId: maybeText.describe('Null while a transfer holds the time'),
      ...window,
      workMinutes: z.int(),
      startedAt: instant.nullable(),
    }),
  ),
  quotedWindows: z.array(z.object({ ...window, workMinutes: z.int() })),
});
