// The steps of a booking, from the paid quote until its money leaves escrow.
import { BOOKING_STEPS, RELEASE_AFTER, STUCK_AFTER, startableAt } from '#core/booking-states.js';
import { openCase } from '../cases/cases.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { runHooks } from '../hooks.js';
import { notifyAll } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { closeEscrow, closeStuckCase, updateBooking } from './escrow.js';
import { countOnRecord } from './providers.js';
import { updateQuote } from '../quotes/quotes.js';
import { refuse } from './refusals.js';
import { closeRequest, updateRequest } from '../quotes/requests.js';

// Tells both parties, except the one who acted.
export function announce(ctx, booking, type, { by, ...payload }) {
  const others = ['resident', 'provider'].filter((role) => role !== by).map((role) => booking[`${role}Id`]);
  return notifyAll(ctx, others, type, { bookingId: booking.id, by, ...payload });
}

export async function confirmBooking(ctx, { request, quote, charge }) {
  const { priceMinor, feeMinor, taxMinor, windowStart, windowEnd } = quote;
  const booking = {
    id: charge.id,
    requestId: request.id,
    quoteId: quote.id,
    residentId: request.residentId,
    providerId: quote.providerId,
    paymentRef: charge.gatewayRef ?? charge.id,
    amountMinor: charge.amountMinor,
    priceMinor,
    feeMinor,
    taxMinor,
    windowStart,
    windowEnd,
    status: 'confirmed',
    createdAt: ctx.clock.now(),
    dueAt: windowEnd + STUCK_AFTER,
  };
  await ctx.db.insertInto('bookings').values(booking).execute();
  await updateQuote(ctx, quote.id, { status: 'accepted' });
  await closeRequest(ctx, request, { status: 'booked', bookingId: booking.id });
  await announce(ctx, booking, 'booking_confirmed', {
    category: request.category,
    windowStart: ctx.iso(windowStart),
  });
  await runHooks(ctx, 'bookingConfirmed', booking);
}

async function release(ctx, booking, by) {
  await closeEscrow(ctx, booking, { status: 'released', earnedMinor: booking.priceMinor, closedBy: by });
  await announce(ctx, booking, 'booking_released', { by, earnedMinor: booking.priceMinor });
}

export const bookingDeadline = {
  table: 'bookings',
  fire: (ctx, booking) =>
    booking.status === 'completed'
      ? release(ctx, booking, 'deadline')
      : openCase(ctx, { kind: 'booking_stuck', refId: booking.id, userId: booking.residentId }),
};

export const lockBooking = async (ctx, id) => orNotFound(await lockCurrent(ctx, bookingDeadline, id));

// Ends a booking that never started, with a full refund. Its request can then be posted again.
export async function callOff(ctx, booking, by) {
  await updateRequest(ctx, booking.requestId, { status: 'cancelled' });
  await closeStuckCase(ctx, booking, 'cancelled');
  await closeEscrow(ctx, booking, { status: 'cancelled', earnedMinor: 0, closedBy: by });
  await announce(ctx, booking, 'booking_cancelled', { by, refundedMinor: booking.amountMinor });
}

const EFFECTS = {
  async start(ctx, booking, { by, now }) {
    const from = startableAt(booking);
    if (now < from) throw refuse.too_early_to_start({ startableAt: ctx.iso(from) });
    await updateBooking(ctx, booking.id, { status: 'in_progress', startedAt: now });
    await announce(ctx, booking, 'booking_started', { by });
  },
  async complete(ctx, booking, { by, now }) {
    const dueAt = now + RELEASE_AFTER;
    await updateBooking(ctx, booking.id, { status: 'completed', completedAt: now, dueAt });
    await closeStuckCase(ctx, booking, 'completed');
    await countOnRecord(ctx, booking.providerId, 'jobsDone');
    await announce(ctx, booking, 'booking_completed', { by, releaseAt: ctx.iso(dueAt) });
  },
  release: (ctx, booking, { by }) => release(ctx, booking, by),
  async dispute(ctx, booking, { by, now, reason }) {
    const frozen = { status: 'disputed', disputedAt: now, disputeReason: reason, dueAt: null };
    await updateBooking(ctx, booking.id, frozen);
    await closeStuckCase(ctx, booking, 'disputed');
    await openCase(ctx, { kind: 'booking_disputed', refId: booking.id, userId: booking.residentId });
    await announce(ctx, booking, 'booking_disputed', { by });
  },
  async cancel(ctx, booking, { by, now }) {
    await callOff(ctx, booking, by);
    if (now > booking.windowEnd) await countOnRecord(ctx, booking.providerId, 'noShows');
    else if (by === 'provider') await countOnRecord(ctx, booking.providerId, 'cancellations');
  },
};

// The route lets in only the roles that BOOKING_STEPS names for the step.
export async function takeStep(ctx, user, id, step, input) {
  const booking = await lockBooking(ctx, id);
  orNotFound(booking[`${user.role}Id`] === user.id);
  if (!BOOKING_STEPS[step].from.includes(booking.status)) {
    // Returned, so that a release that had fallen due is kept.
    return refuse.booking_changed({ status: booking.status });
  }
  await EFFECTS[step](ctx, booking, { ...input, by: user.role, now: ctx.clock.now() });
}
