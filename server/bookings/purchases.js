// What a payment buys once its money has arrived: the booking of a quote, or an extra on a booking.
import { account } from '../ledger/accounts.js';
import { moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { quoteObstacle } from '../quotes/availability.js';
import { lockRequest } from '../quotes/requests.js';
import { confirmBooking, lockBooking } from './bookings.js';
import { scheduleRelease } from './escrow.js';
import {
  declinedPayments,
  dropPayment,
  lockPayment,
  lockPendingPayment,
  setPaymentStatus,
  tellPayer,
  undonePayments,
} from './payments.js';
import { endProposal, lockProposal } from './proposal-endings.js';
import { openRefund } from './refunds.js';
import { findRow, updateBooking } from './store.js';

// Gives the purchase: { request, payment }, with `booking` and `proposal` for an extra.
export async function lockPurchase(ctx, { id, requestId, proposalId }) {
  const request = await lockRequest(ctx, requestId);
  const booking = proposalId && (await lockBooking(ctx, request.bookingId));
  const proposal = proposalId && (await lockProposal(ctx, proposalId));
  return { request, booking, proposal, payment: await lockPayment(ctx, id) };
}

// The code of the refusal that stands between the money and what it was for, if any.
export async function obstacleTo(ctx, { request, booking, proposal, payment }) {
  if (!proposal) return quoteObstacle(ctx, request, payment.quoteId, payment.version);
  const isStillWanted = ['open', 'lapsed'].includes(proposal.status);
  return isStillWanted && booking.closedAt === null ? undefined : 'proposal_closed';
}

async function takeMoney(ctx, { refId, userId, amountMinor }, from, to) {
  await postToLedger(ctx, refId, [moveCash(amountMinor, from, to)]);
  await recordTxns(ctx, [{ userId, type: 'service_payment', amountMinor: -amountMinor, refId }]);
}

async function addExtra(ctx, { booking, proposal, payment }) {
  await updateBooking(ctx, booking, {
    extraMinor: booking.extraMinor + proposal.priceMinor,
    priceMinor: booking.priceMinor + proposal.priceMinor,
    feeMinor: booking.feeMinor + proposal.feeMinor,
    taxMinor: booking.taxMinor + proposal.taxMinor,
    amountMinor: booking.amountMinor + proposal.totalMinor,
  });
  await endProposal(ctx, booking, proposal, { status: 'accepted', by: 'resident', paymentId: payment.id });
  await scheduleRelease(ctx, booking);
}

// Moves the payment's amount into escrow from the account `from`. Nothing may stand in its way.
export async function deliver(ctx, purchase, { from, paymentRef }) {
  const { request, booking, payment } = purchase;
  await setPaymentStatus(ctx, payment, 'succeeded');
  // A transfer that the operator accepts late can overtake a newer try.
  const overtaken = await lockPendingPayment(ctx, request.id);
  if (overtaken?.proposalId === payment.proposalId) await dropPayment(ctx, overtaken, 'payment_replaced');

  const refId = booking?.id ?? payment.id;
  const { residentId: userId, amountMinor } = payment;
  await takeMoney(ctx, { refId, userId, amountMinor }, from, account.escrow(refId));
  await (booking ? addExtra(ctx, purchase) : confirmBooking(ctx, { request, payment, paymentRef }));
}

// Sends back money that buys nothing.
export async function giveBack(ctx, payment, { from, amountMinor }) {
  const { id: refId, residentId: userId } = payment;
  await takeMoney(ctx, { refId, userId, amountMinor }, from, account.refunds);
  await tellPayer(ctx, payment, 'payment_returned', { amountMinor });
  await openRefund(ctx, payment, { refId, amountMinor });
}

const lockCharged = async (ctx, charge) => lockPurchase(ctx, await findRow(ctx, 'payments', charge.id));

export const chargeOutcomes = {
  async succeeded(ctx, charge) {
    const purchase = await lockCharged(ctx, charge);
    const { payment } = purchase;
    const from = account.outside;
    const problem = payment.reason ?? (await obstacleTo(ctx, purchase));
    if (!problem) return deliver(ctx, purchase, { from, paymentRef: charge.gatewayRef ?? charge.id });
    await setPaymentStatus(ctx, payment, 'refunded', problem);
    await undonePayments.count(ctx, payment.residentId);
    await giveBack(ctx, payment, { from, amountMinor: payment.amountMinor });
  },
  async failed(ctx, charge) {
    const { payment, booking } = await lockCharged(ctx, charge);
    await declinedPayments.count(ctx, payment.residentId);
    await tellPayer(ctx, payment, 'payment_failed');
    if (payment.status !== 'pending') return;
    await setPaymentStatus(ctx, payment, 'failed', 'payment_failed');
    if (booking) await scheduleRelease(ctx, booking);
  },
};
