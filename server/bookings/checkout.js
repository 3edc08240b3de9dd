// Checkout records the intent to pay and books nothing. Only money that has arrived does: see purchases.js.
import { PAYMENT_LIFETIME, transferHoldEnd } from '#core/booking-states.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { askedTransfer } from '../gateways/transfers.js';
import { quoteObstacle } from '../quotes/availability.js';
import { lockRequest } from '../quotes/requests.js';
import { orNotFound } from '../refusals.js';
import { awaitedTransfers } from './awaited-transfers.js';
import { scheduleRelease } from './escrow.js';
import { showPayment } from './payment-views.js';
import {
  abandonPayment,
  dropPayment,
  lockPendingPayment,
  openPayment,
  resumeOrReplace,
  tellPayer,
} from './payments.js';
import { lockPurchase } from './purchases.js';
import { refuse } from './refusals.js';
import { findRow } from './store.js';
import { showBooking } from './views.js';

async function holdEnd(ctx, request, quote) {
  const now = ctx.clock.now();
  const end = transferHoldEnd(quote, request, now);
  if (end <= now) throw refuse.too_late_for_transfer();
  const unpaid = await awaitedTransfers(ctx)
    .where('residentId', '=', request.residentId)
    .where('proposalId', 'is', null)
    .where('dueAt', '>', now)
    .executeTakeFirst();
  if (unpaid) throw refuse.transfer_unpaid({ paymentId: unpaid.id, quoteId: unpaid.quoteId });
  return end;
}

export async function beginCheckout(ctx, user, { quoteId, version, paymentMethod: method, returnTo }) {
  const { requestId } = orNotFound(await findRow(ctx, 'quotes', quoteId));
  await lockActiveUser(ctx, user);
  const request = await lockRequest(ctx, requestId);
  orNotFound(request.residentId === user.id);

  const earlier = await lockPendingPayment(ctx, requestId);
  const problem = await quoteObstacle(ctx, request, quoteId, version);
  if (problem) throw refuse[problem](request.bookingId ? { bookingId: request.bookingId } : undefined);
  const order = { quoteId, version, method };
  if (await resumeOrReplace(ctx, earlier, order)) return { paymentId: earlier.id };

  const quote = await findRow(ctx, 'quotes', quoteId);
  const dueAt = method === 'card' ? ctx.clock.now() + PAYMENT_LIFETIME : await holdEnd(ctx, request, quote);
  const payment = await openPayment(
    ctx,
    { ...order, requestId, residentId: user.id, amountMinor: quote.totalMinor, dueAt },
    { screen: `/checkout/${quoteId}`, returnTo },
  );
  return { paymentId: payment.id };
}

// Gives the booking, the payment while it is pending, or the refusal that ended it.
export async function finishPayment(ctx, user, paymentId) {
  await askedTransfer(ctx, paymentId);
  const payment = await showPayment(ctx, user, paymentId, 'en');
  if (payment.reason) return refuse[payment.reason]({ paymentId, isRefunded: payment.status === 'refunded' });
  return payment.bookingId ? showBooking(ctx, user, payment.bookingId) : payment;
}

export async function cancelPayment(ctx, user, id) {
  const found = orNotFound(await findRow(ctx, 'payments', id));
  orNotFound(found.residentId === user.id);
  const { payment, booking } = await lockPurchase(ctx, found);
  if (payment.status === 'succeeded') throw refuse.already_paid();
  if (payment.status !== 'pending') return;
  await abandonPayment(ctx, payment, 'payment_cancelled');
  if (booking) await scheduleRelease(ctx, booking);
}

// A payment that can no longer book ends at once, so that nobody is told to wait for it.
export async function quoteChanged(ctx, quote) {
  const payment = await lockPendingPayment(ctx, quote.requestId);
  if (payment?.quoteId !== quote.id) return;
  const change = quote.unconfirmed ? 'quote_unconfirmed' : 'quote_changed';
  await dropPayment(ctx, payment, quote.status === 'sent' ? change : 'quote_withdrawn');
  await tellPayer(ctx, payment, 'payment_stopped');
}

export async function requestClosed(ctx, request) {
  const payment = await lockPendingPayment(ctx, request.id);
  if (payment) await abandonPayment(ctx, payment, `request_${request.status}`);
}
