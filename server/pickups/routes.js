import { z } from 'zod';
import { limits } from '#core/limits.js';
import { QUEUE_TIMES } from '#core/pickup-states.js';
import { wholeList } from '../db/page.js';
import { pageOf } from '../http/answers.js';
import { id, optionalText, paging, pin, queryPin, sixDigits, text, time } from '../http/fields.js';
import {
  earningsAnswer,
  pickupAnswer,
  positionAnswer,
  queuedAnswer,
  requestAnswer,
  roundAnswer,
  seriesAnswer,
  slotAnswer,
} from './answers.js';
import { completePickup, completeWithoutCode } from './completion.js';
import { correctPickup } from './corrections.js';
import { editPickup, followAddress } from './editing.js';
import { booking, edit, rejection, takenAt, weighedItems, whereabouts } from './inputs.js';
import {
  acceptPickup,
  arrive,
  checkCode,
  giveBack,
  rejectPickup,
  setOff,
  sharePosition,
  undoArrival,
} from './jobs.js';
import { listQueue, showCoverage, showOffer } from './queue.js';
import { listPickups, showPickup, showPosition } from './reading.js';
import {
  bookPickup,
  cancelPickup,
  contestPickup,
  issueNewCode,
  rateCollector,
  reschedulePickup,
} from './resident-steps.js';
import { showEarnings, showRound, showTurn } from './round.js';
import { listSeries, seriesSteps } from './series-steps.js';
import { bookableStarts, presentSlot } from './slots.js';

const NOTHING = z.object({});
const weighing = z.object({ items: weighedItems, collectedAt: takenAt });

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
  {
    method: 'PATCH',
    url: '/pickups/:id',
    summary: 'Edit until the collector sets off; a moved pin returns it to the queue',
    access: ['resident'],
    body: edit,
    answer: pickupAnswer,
    handle: (ctx, { user, params, body }) => editPickup(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/pickups/follow-address',
    summary: 'Give the pickups booked at a saved address its present details',
    access: ['resident'],
    body: z.object({ addressId: id }),
    handle: (ctx, { user, body }) => followAddress(ctx, user, body.addressId),
  },
  {
    method: 'GET',
    url: '/pickups/:id/turn',
    summary: "How many stops come before it; null unless it is on a collector's round today",
    access: ['resident'],
    answer: z.object({ stopsBefore: z.int().nullable() }),
    handle: (ctx, { user, params }) => showTurn(ctx, user, params.id),
  },
  byResident(
    'reschedule',
    'Move to another slot, and back into the queue',
    reschedulePickup,
    z.object({ slotStart: time }),
  ),
  byResident(
    'cancel',
    'Cancel before the collector arrives; in a series, this skips the one pickup',
    cancelPickup,
    z.object({ reason: optionalText(limits.reason) }),
  ),
  byResident('new-code', 'Replace a locked handover code', issueNewCode),
  byResident('rate', 'Rate the collector, once', rateCollector, z.object({ stars: z.int().min(1).max(5) })),
  byResident(
    'contest',
    'Contest the weights or a rejection within 48 hours',
    contestPickup,
    z.object({ reason: text(limits.reason) }),
  ),
];

const seriesStep = (name, summary) => ({
  ...byResident(name, summary, seriesSteps[name], NOTHING, seriesAnswer),
  url: `/pickups/series/:id/${name}`,
});

const seriesRoutes = [
  {
    method: 'GET',
    url: '/pickups/series',
    summary: 'Your repeating pickups, active or paused',
    access: ['resident'],
    answer: pageOf(seriesAnswer),
    handle: (ctx, { user }) => listSeries(ctx, user),
  },
  seriesStep('pause', 'Cancel its unstarted pickups, and make none until it is resumed'),
  seriesStep('resume', 'Make its pickups again, except those that were skipped'),
  seriesStep('stop', 'Cancel its unstarted pickups, and end it'),
];

const collectorRoutes = [
  {
    method: 'GET',
    url: '/pickups/queue',
    summary: 'Open requests within 10 km, nearest first',
    access: ['collector'],
    query: paging.extend({
      ...queryPin,
      when: z.enum(QUEUE_TIMES).optional().describe('Today includes Now'),
    }),
    answer: pageOf(queuedAnswer),
    handle: (ctx, { query }) => listQueue(ctx, query),
  },
  {
    method: 'GET',
    url: '/pickups/:id/offer',
    summary: 'One open request, as the queue shows it; 409 says what became of any other',
    access: ['collector'],
    answer: requestAnswer,
    handle: (ctx, { params }) => showOffer(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/pickups/round',
    summary: 'Your jobs for today, in the order to ride them from a position',
    access: ['collector'],
    query: z.object(queryPin),
    answer: roundAnswer,
    handle: (ctx, { user, query }) => showRound(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/pickups/earnings',
    summary: 'What you have completed and earned today',
    access: ['collector'],
    allowsPending: true,
    answer: earningsAnswer,
    handle: (ctx, { user }) => showEarnings(ctx, user),
  },
  byCollector('accept', 'Take a request; the first to accept wins', acceptPickup),
  byCollector(
    'give-back',
    'Return a job to the queue, until its right code is entered',
    giveBack,
    NOTHING,
    NOTHING,
  ),
  byCollector('en-route', 'Set off', setOff, z.object({ ...pin, at: takenAt })),
  {
    ...byCollector('position', 'Share where you are, while en route', sharePosition, z.object(pin), NOTHING),
    method: 'PUT',
  },
  byCollector('arrive', 'Mark your arrival', arrive, whereabouts),
  byCollector('undo-arrival', 'Take back your arrival, until the right code is entered', undoArrival),
  byCollector(
    'check-code',
    'Check the handover code before weighing',
    checkCode,
    z.object({ code: sixDigits }),
    NOTHING,
  ),
  byCollector('reject', 'Reject the pickup at the door', rejectPickup, rejection),
  byCollector(
    'without-code',
    'Send the photo and weights of a bag left outside to the operator',
    completeWithoutCode,
    weighing.extend({ photoId: id }),
  ),
  {
    method: 'POST',
    url: '/collections',
    summary: 'Complete a pickup with its code and weights; sending it again credits nothing more',
    access: ['collector'],
    body: z.object({ pickupId: id, code: sixDigits, ...weighing.shape, photoId: id.nullish() }),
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

export const routes = [...residentRoutes, ...seriesRoutes, ...collectorRoutes, ...sharedRoutes];
