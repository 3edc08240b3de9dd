import { z } from 'zod';
import { limits } from '#core/limits.js';
import { wholeList } from '../db/page.js';
import { pageOf } from '../http/answers.js';
import { id, optionalText, paging, pin, queryPin, sixDigits, text, time } from '../http/fields.js';
import { pickupAnswer, positionAnswer, queuedAnswer, slotAnswer } from './answers.js';
import {
  bookPickup,
  cancelPickup,
  contestWeights,
  issueNewCode,
  rateCollector,
  reschedulePickup,
} from './resident-steps.js';
import { completePickup } from './completion.js';
import { correctPickup } from './corrections.js';
import { booking, rejection, weighedItems } from './inputs.js';
import { acceptPickup, arrive, checkCode, giveBack, rejectPickup, setOff, sharePosition } from './jobs.js';
import { listQueue, showCoverage } from './queue.js';
import { listPickups, showPickup, showPosition } from './reading.js';
import { bookableStarts, presentSlot } from './slots.js';

const NOTHING = z.object({});
const takenAt = time.optional().describe('When it happened on the phone, if that was earlier');

const step =
  (role) =>
  (path, summary, operation, body, answer = pickupAnswer) => ({
    method: 'POST',
    url: `/pickups/:id/${path}`,
    summary,
    access: [role],
    body,
    answer,
    handle: (ctx, { user, params, body }) => operation(ctx, user, params.id, body),
  });
const byResident = step('resident');
const byCollector = step('collector');

const residentRoutes = [
  {
    method: 'GET',
    url: '/pickups/slots',
    summary: 'Every slot that can be booked now',
    access: ['resident'],
    answer: pageOf(slotAnswer),
    handle: async (ctx) => wholeList((await bookableStarts(ctx)).map((start) => presentSlot(ctx, start))),
  },
  {
    method: 'GET',
    url: '/pickups/coverage',
    summary: "Whether a collector's base is within 10 km of a pin",
    access: ['resident'],
    query: z.object(queryPin),
    answer: z.object({ isCovered: z.boolean() }),
    handle: (ctx, { query }) => showCoverage(ctx, query),
  },
  {
    method: 'POST',
    url: '/pickups',
    summary: 'Book a pickup',
    access: ['resident'],
    body: booking,
    answer: pickupAnswer,
    handle: (ctx, { user, body }) => bookPickup(ctx, user, body),
  },
  byResident(
    'reschedule',
    'Move to another slot, and back into the queue',
    reschedulePickup,
    z.object({ slotStart: time }),
  ),
  byResident(
    'cancel',
    'Cancel before the collector arrives',
    cancelPickup,
    z.object({ reason: optionalText(limits.reason) }),
  ),
  byResident('new-code', 'Replace a locked handover code', issueNewCode),
  byResident('rate', 'Rate the collector, once', rateCollector, z.object({ stars: z.int().min(1).max(5) })),
  byResident(
    'contest',
    'Contest the weights within 48 hours',
    contestWeights,
    z.object({ reason: text(limits.reason) }),
  ),
];

const collectorRoutes = [
  {
    method: 'GET',
    url: '/pickups/queue',
    summary: 'Open requests within 10 km, nearest first',
    access: ['collector'],
    query: paging.extend(queryPin),
    answer: pageOf(queuedAnswer),
    handle: (ctx, { query }) => listQueue(ctx, query),
  },
  byCollector('accept', 'Take a request; the first to accept wins', acceptPickup),
  byCollector('give-back', 'Return a job to the queue before arriving', giveBack, NOTHING, NOTHING),
  byCollector('en-route', 'Set off', setOff, z.object({ ...pin, at: takenAt })),
  {
    ...byCollector('position', 'Share where you are, while en route', sharePosition, z.object(pin), NOTHING),
    method: 'PUT',
  },
  byCollector('arrive', 'Mark your arrival', arrive, z.object({ at: takenAt })),
  byCollector(
    'check-code',
    'Check the handover code before weighing',
    checkCode,
    z.object({ code: sixDigits }),
    NOTHING,
  ),
  byCollector('reject', 'Reject the pickup at the door', rejectPickup, rejection),
  {
    method: 'POST',
    url: '/collections',
    summary: 'Complete a pickup with its code and weights; sending it again credits nothing more',
    access: ['collector'],
    body: z.object({ pickupId: id, code: sixDigits, items: weighedItems, collectedAt: takenAt }),
    answer: pickupAnswer,
    handle: (ctx, { user, body }) => completePickup(ctx, user, body),
  },
];

const sharedRoutes = [
  {
    method: 'GET',
    url: '/pickups',
    summary: 'Your pickups: all (newest first), active (soonest first) or past (last ended first)',
    access: ['resident', 'collector'],
    allowsPending: true,
    query: paging.extend({ scope: z.enum(['all', 'active', 'past']).default('all') }),
    answer: pageOf(pickupAnswer),
    handle: (ctx, { user, query }) => listPickups(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/pickups/:id',
    summary: 'A pickup of yours, with its receipt once completed',
    access: ['resident', 'collector', 'admin'],
    answer: pickupAnswer,
    handle: (ctx, { user, params }) => showPickup(ctx, user, params.id),
  },
  {
    method: 'GET',
    url: '/pickups/:id/position',
    summary: "The collector's last position; 409 unless en route",
    access: ['resident', 'collector'],
    answer: positionAnswer,
    handle: (ctx, { user, params }) => showPosition(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/admin/pickups/:id/correct',
    summary: 'Give materials of a completed pickup new weights, and adjust both wallets',
    access: ['admin'],
    body: z.object({ items: weighedItems, note: text(limits.reason) }),
    answer: pickupAnswer,
    handle: (ctx, { user, params, body }) => correctPickup(ctx, user, params.id, body),
  },
];

export const routes = [...residentRoutes, ...collectorRoutes, ...sharedRoutes];
