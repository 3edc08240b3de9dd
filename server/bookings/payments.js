// A payment is one try at paying for a quote or an extra, by card or by transfer. A request has at most one
// pending. A transfer for a quote is a hold: it keeps the quote and its time until it lapses.
import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { publishChange } from '../changes/publish.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { insertRow, setColumns } from '../db/rows.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { findTransfer, openTransfer } from '../gateways/transfers.js';
import { defineAllowance } from '../limits/allowance.js';
import { diaryChanged } from '../quotes/diary.js';
import { refuse } from './refusals.js';
import { findRow, notifyOfJob, publishBooking } from './store.js';

// Without the characters that people mistake for one another.
const REFERENCE_CHARACTERS = 'ACDEFHJKMNPRTWXY34679';
const REFERENCE_LENGTH = 7;
const APP_LINK = 'greenstoop:/';

export const declinedPayments = defineAllowance({
  code: 'too_many_declines',
  max: async (ctx) => (await readSettings(ctx)).maxDeclinesPerDay,
  per: DAY,
  en: (max) => `${max} of your card payments were declined in one day.`,
  ar: (max) => `رُفضت ${max} من مدفوعاتك بالبطاقة في يوم واحد.`,
});

// Calling something off is never refused; the next payment is.
export const undonePayments = defineAllowance({
  code: 'too_many_cancellations',
  max: async (ctx) => (await readSettings(ctx)).maxCancellationsPerDay,
  per: DAY,
  en: (max) => `${max} of your payments were cancelled or refunded in one day.`,
  ar: (max) => `أُلغيت أو رُدّت ${max} من مدفوعاتك في يوم واحد.`,
});

const isHold = ({ method, proposalId }) => method === 'transfer' && !proposalId;

export const findByReference = ({ db }, reference) =>
  db.selectFrom('payments').selectAll().where('reference', '=', reference).executeTakeFirst();

const bookingOfExtra = async (ctx, { proposalId }) =>
  findRow(ctx, 'bookings', (await findRow(ctx, 'proposals', proposalId)).bookingId);

export async function tellPayer(ctx, payment, type, payload) {
  const { residentId, requestId, proposalId, amountMinor } = payment;
  const job = proposalId ? { bookingId: (await bookingOfExtra(ctx, payment)).id } : { requestId };
  await notifyOfJob(ctx, [residentId], requestId, type, { ...job, amountMinor, ...payload });
}

export async function publishPayment(ctx, payment) {
  await publishChange(ctx, [payment.residentId], 'payment', payment.id);
  if (payment.proposalId) await publishBooking(ctx, await bookingOfExtra(ctx, payment));
  else await publishChange(ctx, [payment.residentId], 'request', payment.requestId);
}

async function holdChanged(ctx, { quoteId, requestId }, type, payload) {
  const { providerId } = await findRow(ctx, 'quotes', quoteId);
  await diaryChanged(ctx, providerId);
  await notifyOfJob(ctx, [providerId], requestId, type, { requestId, ...payload });
  await publishChange(ctx, [providerId], 'request', requestId);
}

export async function setPaymentStatus(ctx, payment, status, reason = null) {
  await setColumns(ctx, 'payments', payment.id, { status, reason, dueAt: null });
  await publishPayment(ctx, payment);
}

// Ends a pending payment that has bought nothing. `reason` is the code of a refusal.
export async function dropPayment(ctx, payment, reason) {
  await setPaymentStatus(ctx, payment, 'lapsed', reason);
  if (isHold(payment)) await holdChanged(ctx, payment, 'booking_hold_ended');
}

export async function abandonPayment(ctx, payment, reason) {
  await dropPayment(ctx, payment, reason);
  await undonePayments.count(ctx, payment.residentId);
}

export const paymentLapse = {
  table: 'payments',
  async fire(ctx, payment) {
    await dropPayment(ctx, payment, payment.method === 'card' ? 'payment_lapsed' : 'transfer_lapsed');
    await tellPayer(ctx, payment, 'payment_lapsed', { reason: payment.method });
  },
};

export const lockPayment = (ctx, id) => lockCurrent(ctx, paymentLapse, id);

export const findPendingPayment = ({ db }, requestId) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('status', '=', sql.lit('pending'))
    .executeTakeFirst();

export async function lockPendingPayment(ctx, requestId) {
  const found = await findPendingPayment(ctx, requestId);
  const payment = found && (await lockPayment(ctx, found.id));
  return payment?.status === 'pending' ? payment : undefined;
}

export async function offeredMethods(ctx) {
  const { transferInstructions } = await readSettings(ctx);
  return [ctx.gateway && 'card', transferInstructions && 'transfer'].filter(Boolean);
}

async function requireMayPay(ctx, { method, residentId }) {
  const offered = await offeredMethods(ctx);
  if (!offered.length) throw refuse.payments_not_set_up();
  if (!offered.includes(method)) throw refuse[`${method}s_not_set_up`]();
  await undonePayments.requireLeft(ctx, residentId);
  if (method === 'card') await declinedPayments.requireLeft(ctx, residentId);
}

// Gives the pending payment if it is for this very order. Any other gives way, so that someone who walked
// away from the bank's page can choose again at once.
export async function resumeOrReplace(ctx, earlier, order) {
  if (!earlier) return undefined;
  if ((await findTransfer(ctx, earlier.id))?.status === 'created') {
    throw refuse.payment_in_progress({ paymentId: earlier.id });
  }
  if (Object.keys(order).every((field) => earlier[field] === order[field])) return earlier;
  await abandonPayment(ctx, earlier, 'payment_replaced');
}

async function newReference(ctx) {
  const anyCharacter = () => REFERENCE_CHARACTERS[randomInt(REFERENCE_CHARACTERS.length)];
  const reference = Array.from({ length: REFERENCE_LENGTH }, anyCharacter).join('');
  return (await findByReference(ctx, reference)) ? newReference(ctx) : reference;
}

// `screen` is the app's path to which the gateway's page leads back.
export async function openPayment(ctx, fields, { screen, returnTo }) {
  await requireMayPay(ctx, fields);
  const payment = await insertRow(ctx, 'payments', {
    ...fields,
    id: newId(),
    reference: fields.method === 'transfer' ? await newReference(ctx) : null,
    status: 'pending',
    createdAt: ctx.clock.now(),
  });
  const { id, method, residentId, amountMinor } = payment;

  if (isHold(payment)) await holdChanged(ctx, payment, 'booking_held', { expiresAt: ctx.iso(payment.dueAt) });
  if (method === 'card') {
    const returnUrl = ((returnTo !== 'app' && ctx.config.publicUrl) || APP_LINK) + screen;
    const charge = { id, kind: 'charge', purpose: 'service_payment', refId: id, userId: residentId };
    await openTransfer(ctx, { ...charge, amountMinor, details: { paymentMethod: method, returnUrl } });
  }
  await publishPayment(ctx, payment);
  return payment;
}
