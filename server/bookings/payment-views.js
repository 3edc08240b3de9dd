// A payment as the resident who began it sees it.
import { readSettings } from '../city/settings.js';
import { findTransfer } from '../gateways/transfers.js';
import { orNotFound } from '../refusals.js';
import { refundProgress, refundStatusOf } from './refunds.js';
import { refuse } from './refusals.js';

// What has arrived for a transfer and waits for the operator's decision.
export async function unmatchedOf({ db }, payment) {
  const credits = await db
    .selectFrom('bankCredits')
    .select('amountMinor')
    .where('paymentId', '=', payment.id)
    .where('status', '=', 'unmatched')
    .execute();
  return credits.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export async function showPayment(ctx, user, id, language) {
  const payment = orNotFound(
    await ctx.db
      .selectFrom('payments')
      .leftJoin('proposals', 'proposals.id', 'payments.proposalId')
      .selectAll('payments')
      .select(['proposals.bookingId', refundProgress('payments.id')])
      .where('payments.id', '=', id)
      .where('residentId', '=', user.id)
      .executeTakeFirst(),
  );
  const { status, reason, method } = payment;
  const [isPending, isCard] = [status === 'pending', method === 'card'];
  return {
    id,
    requestId: payment.requestId,
    quoteId: payment.quoteId,
    proposalId: payment.proposalId,
    method,
    amountMinor: payment.amountMinor,
    status,
    reason,
    message: reason && refuse[reason]().messages[language],
    actionUrl: isPending && isCard ? (await findTransfer(ctx, id)).actionUrl : null,
    reference: payment.reference,
    instructions: isPending && !isCard ? (await readSettings(ctx)).transferInstructions : null,
    unmatchedMinor: isCard ? 0 : await unmatchedOf(ctx, payment),
    refundStatus: status === 'refunded' ? refundStatusOf(payment) : null,
    expiresAt: ctx.iso(payment.dueAt),
    bookingId: status === 'succeeded' ? (payment.bookingId ?? id) : null,
  };
}
