import { z } from 'zod';
import { WEEKDAYS } from '#core/collecting-days.js';
import { ZERO_REASONS } from '#core/pickup-points.js';
import { CANCEL_REASONS, PICKUP_STATUSES, REJECT_REASONS } from '#core/pickup-states.js';
import { addressAnswer } from '../accounts/answers.js';
import { materialAnswer } from '../city/index.js';
import { instant, pageOf } from '../http/answers.js';

const maybeText = z.string().nullable();
const maybeInstant = instant.nullable();
const place = z.object({ lat: z.number(), lng: z.number() });

export const slotAnswer = z.object({ start: instant, end: instant });

const totals = {
  kg: z.number(),
  points: z.int(),
  co2Kg: z.number(),
  feeMinor: z.int().optional().describe('Not for the resident'),
};

const receipt = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      pickupId: z.string(),
      materialCode: z.string(),
      estKg: z.number().nullable().describe('Null for a material that was added at the door'),
      verifiedKg: z.number(),
      pointsPerKg: z.int(),
      minKg: z.number(),
      points: z.int(),
      co2Kg: z.number(),
      zeroReason: z.enum(ZERO_REASONS).nullable(),
    }),
  ),
  ...totals,
  collectedAt: instant,
  correctedAt: maybeInstant,
});

const estItems = z.array(z.object({ materialCode: z.string(), kg: z.number() }));

export const requestAnswer = z.object({
  id: z.string(),
  status: z.enum(PICKUP_STATUSES),
  mode: z.enum(['now', 'scheduled']),
  slotStart: maybeInstant,
  slotEnd: maybeInstant,
  estItems,
  estimate: z.object(totals),
  area: place.nullable().describe('The pin, snapped to about 500 m'),
  repeatWeeks: z.int().nullable(),
  leftOutside: z.boolean(),
  createdAt: instant,
});

export const queuedAnswer = requestAnswer.extend({ distanceKm: z.number() });

// For the resident and the operator, and for the collector while the job is active.
const door = z.object({
  address: addressAnswer.omit({ id: true, userId: true }).nullable(),
  note: maybeText,
  photoUrl: maybeText,
  resident: z.object({ name: maybeText, phone: maybeText }),
});

const residentOnly = z.object({
  addressId: z.string(),
  seriesId: maybeText,
  isDayClosed: z.boolean().describe('Its day was closed after it was booked'),
  hadCollector: z.boolean().describe('Someone may have collected it without a signal'),
  handoverCode: z.string().describe('For the resident only'),
  wasReturned: z.boolean().describe('Back in the queue because its collector could not come'),
  slotOffer: slotAnswer.nullable().describe('A slot to move to in one tap, while nobody accepts'),
  contestUntil: maybeInstant,
});

const collectorOnly = z.object({
  feeTerms: z.object({ baseMilli: z.int(), perKgMilli: z.int() }),
  setOffFrom: maybeInstant,
  isFeeOnly: z
    .boolean()
    .describe('The operator paid for these weights, though another collector completed it'),
});

const holder = z.object({
  collectorId: z.string(),
  name: maybeText,
  acceptedAt: maybeInstant,
  endedAt: maybeInstant,
  outcome: z.string().describe("Why they lost it, or the pickup's status"),
  doorKm: z.number().nullable().describe('How far from the pin they were at arrival or rejection'),
});

export const pickupAnswer = requestAnswer.extend({
  residentId: z.string(),
  collectorId: maybeText,
  collector: z
    .object({
      id: z.string(),
      name: maybeText,
      avatarUrl: maybeText,
      ratingAvg: z.number(),
      reviewCount: z.int(),
    })
    .nullable(),
  rates: z.array(materialAnswer).describe('Frozen at booking'),
  maxKg: z.int(),
  codeTriesLeft: z.int().describe('The code is locked at 0'),
  acceptedAt: maybeInstant,
  enRouteAt: maybeInstant,
  arrivedAt: maybeInstant,
  endedAt: maybeInstant.describe('When it was completed, cancelled or rejected'),
  deadline: z
    .object({ action: z.enum(['offer_slot', 'alert', 'expire', 'lapse', 'flag_stuck']), at: instant })
    .nullable()
    .describe('What happens next if nobody acts'),
  isOverdue: z.boolean().describe('Requested: nobody accepted in time. Under way: the operator has a case'),
  isInReview: z.boolean().describe('Weighed without a code; the operator decides'),
  loadPhotoUrl: maybeText.describe("The collector's photo of the load, or of the empty doorstep"),
  cancelReason: z
    .enum([...CANCEL_REASONS, ...REJECT_REASONS])
    .nullable()
    .describe('Why it was cancelled or rejected'),
  reasonNote: maybeText,
  receipt: receipt.nullable(),
  stars: z.int().nullable(),
  contestStatus: z.enum(['open', 'corrected', 'upheld', 'overturned']).nullable(),
  ...door.partial().shape,
  ...residentOnly.partial().shape,
  ...collectorOnly.partial().shape,
  holders: z.array(holder).optional().describe('For the operator: everyone who has held it'),
});

export const earningsAnswer = z.object({ day: z.iso.date(), completed: z.int(), earnedMinor: z.int() });

export const roundAnswer = pageOf(
  pickupAnswer.extend({ legKm: z.number(), arrivesAt: instant, isLate: z.boolean() }),
).extend({ distanceKm: z.number(), kg: z.number(), feeMinor: z.int(), ...earningsAnswer.shape });

export const seriesAnswer = z.object({
  id: z.string(),
  status: z.enum(['active', 'paused', 'stopped']),
  pauseReason: z.enum(['resident', 'nobody_home', 'account_closed']).nullable(),
  repeatWeeks: z.int(),
  weekday: z.enum(WEEKDAYS),
  hour: z.int(),
  addressId: z.string(),
  estItems,
});

export const positionAnswer = place.extend({
  at: instant,
  ageSeconds: z.int(),
  distanceKm: z.number(),
  stale: z.boolean(),
});
