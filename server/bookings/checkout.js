// Checkout records the intent to pay and changes nothing else. Only a charge that has succeeded books the
// quote, and one that succeeds when the quote can no longer be had is refunded.
import { sql } from 'kysely';
import { PAYMENT_LIFETIME } from '#core/booking-states.js';
import { SECOND } from '#core/durations.js';
import { newId } from '../db/ids.js';
import { setColumns } from '../db/rows.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { askedTransfer, findTransfer, openTransfer } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { notify } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { showBooking } from './views.js';
import { confirmBooking } from './bookings.js';
import { takeCharge } from './escrow.js';
import { openRefund } from './refunds.js';
import { refuse } from './refusals.js';
import { lockRequest } from '../quotes/requests.js';

const PROMPT_ANSWER = 10 * SECOND;

const payments = ({ db }) => db.selectFrom('payments').selectAll();

const endPayment = (ctx, { id }, status, reason = null) =>
  setColumns(ctx, 'payments', id, { status, reason, dueAt: null });

const tellPayer = (ctx, type, { residentId, requestId, amountMinor }) =>
  notify(ctx, residentId, type, { requestId, amountMinor });

export const paymentLapse = {
  table: 'payments',
  async fire(ctx, payment) {
    await endPayment(ctx, payment, 'lapsed', 'payment_lapsed');
    await tellPayer(ctx, 'payment_lapsed', payment);
  },
};

const findQuote = ({ db }, id) =>
  db
    .selectFrom('quotes')
    .innerJoin('users', 'users.id', 'quotes.providerId')
    .selectAll('quotes')
    .select('users.status as providerStatus')
    .where('quotes.id', '=', id)
    .executeTakeFirst();

// The code of the refusal that stands between this version of the quote and a booking, if any.
function obstacle(ctx, request, quote, version) {
  if (request.status !== 'open') return `request_${request.status}`;
  if (quote.providerStatus !== 'active') return 'provider_unavailable';
  if (quote.status !== 'sent') return 'quote_withdrawn';
  if (quote.version !== version) return 'quote_changed';
  return quote.windowEnd <= ctx.clock.now() ? 'quote_lapsed' : undefined;
}

async function pendingPaymentFor(ctx, request) {
  const found = await payments(ctx)
    .where('requestId', '=', request.id)
    .where('status', '=', sql.lit('pending'))
    .executeTakeFirst();
  const payment = found && (await lockCurrent(ctx, paymentLapse, found.id));
  return payment?.status === 'pending' ? payment : undefined;
}

export async function beginCheckout(ctx, user, { quoteId, version, paymentMethod }) {
  const request = await lockRequest(ctx, orNotFound(await findQuote(ctx, quoteId)).requestId);
  orNotFound(request.residentId === user.id);
  const quote = await findQuote(ctx, quoteId);
  const problem = obstacle(ctx, request, quote, version);
  if (problem) throw refuse[problem](request.bookingId ? { bookingId: request.bookingId } : undefined);
  if (!ctx.gateway) throw refuse.payments_not_set_up();

  const earlier = await pendingPaymentFor(ctx, request);
  if (earlier) {
    const { status } = await findTransfer(ctx, earlier.id);
    if (status === 'created') throw refuse.payment_in_progress({ paymentId: earlier.id });
    if (earlier.quoteId === quoteId && earlier.version === version) return { paymentId: earlier.id };
    // Someone who walked away from the bank's page can choose another quote at once.
    await endPayment(ctx, earlier, 'lapsed', 'payment_replaced');
  }

  const createdAt = ctx.clock.now();
  const shared = { id: newId(), amountMinor: quote.totalMinor };
  await ctx.db
    .insertInto('payments')
    .values({
      ...shared,
      requestId: request.id,
      quoteId,
      version,
      residentId: user.id,
      status: 'pending',
      createdAt,
      dueAt: createdAt + PAYMENT_LIFETIME,
    })
    .execute();
  await openTransfer(ctx, {
    ...shared,
    kind: 'charge',
    purpose: 'service_payment',
    refId: shared.id,
    userId: user.id,
    details: { paymentMethod },
  });
  return { paymentId: shared.id };
}

export const chargeOutcomes = {
  async succeeded(ctx, charge) {
    const { requestId } = await payments(ctx).where('id', '=', charge.id).executeTakeFirst();
    const request = await lockRequest(ctx, requestId);
    const payment = await lockCurrent(ctx, paymentLapse, charge.id);
    const quote = await findQuote(ctx, payment.quoteId);

    const problem = payment.reason ?? obstacle(ctx, request, quote, payment.version);
    await endPayment(ctx, payment, problem ? 'refunded' : 'succeeded', problem);
    await takeCharge(ctx, payment, problem ? account.refunds : account.escrow(payment.id));
    if (!problem) return confirmBooking(ctx, { request, quote, charge });
    await openRefund(ctx, payment.id, payment.amountMinor);
    await tellPayer(ctx, 'payment_returned', payment);
  },
  async failed(ctx, charge) {
    const payment = await lockCurrent(ctx, paymentLapse, charge.id);
    if (payment.status !== 'pending') return;
    await endPayment(ctx, payment, 'failed', 'payment_failed');
    // A prompt refusal is the answer to the checkout itself; only a late one needs a notice.
    if (charge.settledAt - charge.createdAt > PROMPT_ANSWER) await tellPayer(ctx, 'payment_failed', payment);
  },
};

export async function showPayment(ctx, user, id, language) {
  const payment = orNotFound(
    await payments(ctx).where('id', '=', id).where('residentId', '=', user.id).executeTakeFirst(),
  );
  const { status, reason } = payment;
  return {
    id,
    requestId: payment.requestId,
    quoteId: payment.quoteId,
    amountMinor: payment.amountMinor,
    status,
    reason,
    message: reason && refuse[reason]().messages[language],
    actionUrl: status === 'pending' ? (await findTransfer(ctx, id)).actionUrl : null,
    expiresAt: ctx.iso(payment.dueAt),
    bookingId: status === 'succeeded' ? id : null,
  };
}

// Gives the booking, the payment while it is pending, or the refusal that ended it.
export async function finishCheckout(ctx, user, { paymentId }) {
  await askedTransfer(ctx, paymentId);
  const payment = await showPayment(ctx, user, paymentId, 'en');
  if (payment.reason) return refuse[payment.reason]({ paymentId, isRefunded: payment.status === 'refunded' });
  return payment.bookingId ? showBooking(ctx, user, payment.bookingId) : payment;
}
