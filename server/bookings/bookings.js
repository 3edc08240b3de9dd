// The steps of a booking, from the paid quote until its money leaves escrow.
import { BOOKING_STEPS, STUCK_AFTER, isNoShow, startableAt } from '#core/booking-states.js';
import { closeCases, openCase } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { runHooks } from '../hooks.js';
import { attachPhoto } from '../photos/photos.js';
import { awardRequest } from '../quotes/closing.js';
import { diaryChanged, lockDiary } from '../quotes/diary.js';
import { presentWindow } from '../quotes/present.js';
import { lockRequest } from '../quotes/requests.js';
import { updateRequest } from '../quotes/rows.js';
import { orNotFound } from '../refusals.js';
import { closeEscrow, scheduleRelease } from './escrow.js';
import { findPendingPayment, undonePayments } from './payments.js';
import { lapseOpenProposal, proposalsOf } from './proposal-endings.js';
import { addToRecord } from './providers.js';
import { refuse } from './refusals.js';
import { announce, findRow, noteInThread, publishBooking, tellProvider, updateBooking } from './store.js';

const closeStuckCase = (ctx, { id }, resolution) =>
  closeCases(ctx, { refId: id, kinds: ['booking_stuck'], resolution });

export async function confirmBooking(ctx, { request, payment, paymentRef }) {
  const quote = await findRow(ctx, 'quotes', payment.quoteId);
  const { priceMinor, feeMinor, taxMinor, windowStart, windowEnd } = quote;
  const booking = {
    id: payment.id,
    requestId: request.id,
    quoteId: quote.id,
    residentId: request.residentId,
    providerId: quote.providerId,
    paymentRef,
    amountMinor: payment.amountMinor,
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
  await awardRequest(ctx, request, quote, booking.id);
  const window = presentWindow(ctx, booking);
  await announce(ctx, booking, 'booking_confirmed', { windowStart: window.windowStart });
  await noteInThread(ctx, booking, 'booking_confirmed', { amountMinor: booking.amountMinor, ...window });
  await publishBooking(ctx, booking);
  await runHooks(ctx, 'bookingConfirmed', booking);
}

export async function moveBooking(ctx, booking, { windowStart, windowEnd }) {
  const moved = { windowStart, windowEnd, movedAt: ctx.clock.now(), dueAt: windowEnd + STUCK_AFTER };
  await updateBooking(ctx, booking, moved);
  await closeStuckCase(ctx, booking, 'moved');
  await diaryChanged(ctx, booking.providerId);
  await runHooks(ctx, 'bookingMoved', { ...booking, ...moved });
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

export async function lockBooking(ctx, id) {
  await lockRequest(ctx, orNotFound(await findRow(ctx, 'bookings', id)).requestId);
  return lockCurrent(ctx, bookingDeadline, id);
}

export async function lockOwnBooking(ctx, user, id) {
  const booking = await lockBooking(ctx, id);
  return orNotFound(booking[`${user.role}Id`] === user.id && booking);
}

async function isCalledOffAsNoShow(ctx, booking, by) {
  const { kind } = await findRow(ctx, 'quotes', booking.quoteId);
  const proposals = await proposalsOf(ctx, booking).execute();
  return isNoShow({ ...booking, kind, proposals }, by, ctx.clock.now());
}

// Ends a booking that never started, with a full refund. Its request can then be posted again.
export async function callOff(ctx, booking, by, decisionNote) {
  const { requestId, residentId, providerId } = booking;
  for (const kind of ['window', 'extra']) await lapseOpenProposal(ctx, booking, kind);
  await lockDiary(ctx, providerId);
  await updateRequest(ctx, requestId, { status: 'cancelled' });
  await publishChange(ctx, [residentId, providerId], 'request', requestId);
  await closeStuckCase(ctx, booking, 'cancelled');

  const noShow = (await isCalledOffAsNoShow(ctx, booking, by)) ? 'counted' : null;
  if (noShow) await addToRecord(ctx, providerId, { noShows: 1 });
  else if (by === 'provider') await addToRecord(ctx, providerId, { cancellations: 1 });
  await undonePayments.count(ctx, residentId);

  await closeEscrow(ctx, booking, {
    status: 'cancelled',
    earnedMinor: 0,
    closedBy: by,
    noShow,
    decisionNote,
  });
  await diaryChanged(ctx, providerId);
  await announce(ctx, booking, 'booking_cancelled', { by, refundedMinor: booking.amountMinor });
  if (noShow) await tellProvider(ctx, booking, 'booking_no_show');
  await noteInThread(ctx, booking, 'booking_cancelled', { by });
}

// Gives the ids to store.
export async function attachIssuePhotos(ctx, user, booking, photoIds = []) {
  const attached = [];
  for (const photoId of new Set(photoIds)) {
    attached.push(await attachPhoto(ctx, user, photoId, { purpose: 'booking_issue', refId: booking.id }));
  }
  return JSON.stringify(attached);
}

const EFFECTS = {
  async start(ctx, booking, { by, now }) {
    const from = startableAt(booking);
    if (now < from) throw refuse.too_early_to_start({ startableAt: ctx.iso(from) });
    await lapseOpenProposal(ctx, booking, 'window');
    await updateBooking(ctx, booking, { status: 'in_progress', startedAt: now });
    await diaryChanged(ctx, booking.providerId);
    await announce(ctx, booking, 'booking_started', { by });
  },
  async complete(ctx, booking, { by, now }) {
    const done = { status: 'completed', completedAt: now };
    await updateBooking(ctx, booking, done);
    const releaseAt = await scheduleRelease(ctx, { ...booking, ...done });
    await closeStuckCase(ctx, booking, 'completed');
    await diaryChanged(ctx, booking.providerId);
    await addToRecord(ctx, booking.providerId, { jobsDone: 1 });
    await announce(ctx, booking, 'booking_completed', { by, releaseAt: ctx.iso(releaseAt) });
  },
  async release(ctx, booking, { by, now }) {
    const paying = await findPendingPayment(ctx, booking.requestId);
    if (paying?.dueAt > now) throw refuse.extra_unpaid({ paymentId: paying.id });
    await release(ctx, booking, by);
  },
  async dispute(ctx, booking, { user, by, now, reason, photoIds }) {
    await lapseOpenProposal(ctx, booking, 'extra');
    await updateBooking(ctx, booking, {
      status: 'disputed',
      disputedAt: now,
      disputeReason: reason,
      disputePhotoIds: await attachIssuePhotos(ctx, user, booking, photoIds),
      dueAt: null,
    });
    await closeStuckCase(ctx, booking, 'disputed');
    await diaryChanged(ctx, booking.providerId);
    await openCase(ctx, { kind: 'booking_disputed', refId: booking.id, userId: booking.residentId });
    await announce(ctx, booking, 'booking_disputed', { by });
  },
  cancel: (ctx, booking, { by }) => callOff(ctx, booking, by),
};

// The route lets in only the roles that BOOKING_STEPS names for the step.
export async function takeStep(ctx, user, id, step, input) {
  const booking = await lockOwnBooking(ctx, user, id);
  if (!BOOKING_STEPS[step].from.includes(booking.status)) {
    // Returned, so that a release that had fallen due is kept.
    return refuse.booking_changed({ status: booking.status });
  }
  await EFFECTS[step](ctx, booking, { ...input, user, by: user.role, now: ctx.clock.now() });
}
