// What happens to requests, quotes and bookings when an account is suspended or deleted.
import { lockIfFound } from '../db/rows.js';
import { deletePhoto } from '../photos/photos.js';
import { lockDiary } from '../quotes/diary.js';
import { isParty, stopWork as stopBidding } from '../quotes/leaving.js';
import { isSent, openRequestsOf, quotesBy } from '../quotes/rows.js';
import { callOff, lockBooking } from './bookings.js';
import { findPendingPayment } from './payments.js';
import { leaveRefundsToOperator } from './refunds.js';
import { announce, findRow, publishBooking } from './store.js';

const bookingsOf = ({ db }, user) =>
  db.selectFrom('bookings').selectAll().where(`${user.role}Id`, '=', user.id);

export const heldBookingsOf = async (ctx, user) =>
  isParty(user) ? bookingsOf(ctx, user).where('closedAt', 'is', null).execute() : [];

export async function outstanding(ctx, user) {
  if (!isParty(user)) return {};
  return { activeBookings: (await heldBookingsOf(ctx, user)).length };
}

const inOrder = (ids) => [...new Set(ids)].sort();

// Any other operation locks one job and then its provider. This one has many of each, so it takes all the
// jobs and then all the providers, by id, before it changes anything.
async function lockAllWork(ctx, user) {
  const requestIds = [
    ...(await openRequestsOf(ctx, user.id)).map((request) => request.id),
    ...(await quotesBy(ctx, user).where(isSent).execute()).map((quote) => quote.requestId),
    ...(await heldBookingsOf(ctx, user)).map((booking) => booking.requestId),
  ];
  const providerIds = [];
  for (const id of inOrder(requestIds)) {
    const { bookingId } = await lockIfFound(ctx, 'serviceRequests', id);
    if (bookingId) providerIds.push((await lockIfFound(ctx, 'bookings', bookingId)).providerId);
    const payment = await findPendingPayment(ctx, id);
    if (!payment) continue;
    await lockIfFound(ctx, 'payments', payment.id);
    providerIds.push((await findRow(ctx, 'quotes', payment.quoteId)).providerId);
  }
  for (const id of inOrder(providerIds)) await lockDiary(ctx, id);
}

export async function stopWork(ctx, user) {
  if (!isParty(user)) return;
  await lockAllWork(ctx, user);
  await stopBidding(ctx, user);
  for (const held of await heldBookingsOf(ctx, user)) {
    if (held.status === 'confirmed') await callOff(ctx, await lockBooking(ctx, held.id), 'account_closed');
    else await publishBooking(ctx, held);
    if (held.status === 'in_progress' && user.role === 'provider') {
      await announce(ctx, held, 'booking_provider_left', { by: 'provider' });
    }
  }
  await leaveRefundsToOperator(ctx, user);
}

export const erasureBlockers = async (ctx, user) =>
  (await heldBookingsOf(ctx, user)).map(({ id, status }) => `Booking ${id} is ${status} and holds money`);

const NO_WORDS = {
  disputeReason: null,
  disputePhotoIds: '[]',
  disputeAnswer: null,
  answerPhotoIds: '[]',
  decisionNote: null,
  noShowContest: null,
  noShowNote: null,
};

// What either side wrote about a job is about both. Stars stay, so that leaving changes nobody's rating.
export async function eraseAccount(ctx, user) {
  if (!isParty(user)) return;
  const { db } = ctx;
  const disputed = await bookingsOf(ctx, user).where('disputedAt', 'is not', null).execute();
  const photoIds = disputed.flatMap((row) => [row.disputePhotoIds, row.answerPhotoIds]);
  for (const id of photoIds.flatMap((ids) => JSON.parse(ids))) await deletePhoto(ctx, id);

  const blank = (table, columns, ...match) =>
    db
      .updateTable(table)
      .set(columns)
      .where(...match)
      .execute();
  const ownBookings = bookingsOf(ctx, user).clearSelect().select('id');
  const ownPayments = db.selectFrom('payments').select('id').where('residentId', '=', user.id);
  const inReviews = user.role === 'resident' ? 'authorId' : 'providerId';
  await blank('bookings', NO_WORDS, `${user.role}Id`, '=', user.id);
  await blank('proposals', { note: null }, 'bookingId', 'in', ownBookings);
  await blank('bankCredits', { reference: null }, 'paymentId', 'in', ownPayments);
  await blank('reviews', { text: null, reply: null, reportReason: null }, inReviews, '=', user.id);
  await blank('providerRecords', { introduction: null }, 'userId', '=', user.id);
}
