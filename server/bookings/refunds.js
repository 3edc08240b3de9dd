// A refund goes back the way that its payment came: through the gateway to the card, or by the operator's
// hand to the resident's payout account. Until it has, the money waits in the refunds account.
import { sql } from 'kysely';
import { REFUND_STATUSES } from '#core/booking-states.js';
import { openCase } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { findTransfer, openTransfer } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { lockWallet, moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns, settleTxn } from '../ledger/wallet-txns.js';
import { findRow, notifyOfJob } from './store.js';

const NEEDS_ACCOUNT = 'needs_account';

const placeOf = (status) => sql.lit(REFUND_STATUSES.indexOf(status));

// A column for refundStatusOf: the worst state among the refunds of a booking, or of a payment that bought nothing.
export const refundProgress = (refId) =>
  sql`(select min(case refund.status when 'failed' then ${placeOf('failed')}
      when ${sql.lit(NEEDS_ACCOUNT)} then ${placeOf(NEEDS_ACCOUNT)} else ${placeOf('pending')} end)
    from transfers as refund where refund."refId" = ${sql.ref(refId)} and refund.kind = 'refund'
    and (refund."settledAt" is null or exists (select 1 from cases
      where cases.kind = 'refund_failed' and cases."refId" = refund.id and cases."closedAt" is null)))`.as(
    'refundProgress',
  );

export const refundStatusOf = (row) => REFUND_STATUSES[row.refundProgress] ?? 'sent';

async function publishRefund(ctx, { userId, refId }) {
  const booking = await findRow(ctx, 'bookings', refId);
  if (booking) await publishChange(ctx, [userId, booking.providerId], 'booking', refId);
  await publishChange(ctx, [userId], 'payment', refId);
}

async function tellResident(ctx, type, refund, payload) {
  const { id, userId, refId, amountMinor } = refund;
  const { requestId } = await findRow(ctx, 'payments', refId);
  await notifyOfJob(ctx, [userId], requestId, type, { txnId: id, amountMinor, ...payload });
  await publishRefund(ctx, refund);
}

// Someone who is suspended or has left cannot add an account, so the operator arranges it with them.
const toBeAgreed = ({ name, email, phone }) => ({
  holder: name,
  account: `To be agreed with ${email ?? phone ?? 'the erased user'}`,
});

async function destinationOf(ctx, userId) {
  const { payoutHolder, payoutAccount } = await lockWallet(ctx, userId);
  if (payoutAccount) return { holder: payoutHolder, account: payoutAccount };
  const user = await findRow(ctx, 'users', userId);
  return user.status === 'active' ? undefined : toBeAgreed(user);
}

async function wayBack(ctx, { id, method, reference, residentId }) {
  if (method === 'card') {
    return { details: { chargeKey: id, chargeRef: (await findTransfer(ctx, id)).gatewayRef } };
  }
  const destination = await destinationOf(ctx, residentId);
  const details = { chargeKey: id, chargeRef: reference, ...destination };
  return { status: destination ? 'manual' : NEEDS_ACCOUNT, details };
}

const recordRefund = (ctx, { userId, refId, amountMinor }, status) =>
  recordTxns(ctx, [{ userId, type: 'refund', refId, amountMinor, status }]);

// refId is the booking's id, or else the payment's. The transfer and the wallet transaction share an id.
export async function openRefund(ctx, payment, { refId, amountMinor }) {
  const refund = { userId: payment.residentId, refId, amountMinor };
  const [{ id }] = await recordRefund(ctx, refund, 'pending');
  const way = await wayBack(ctx, payment);
  await openTransfer(ctx, { ...refund, ...way, id, kind: 'refund', purpose: 'service_refund' });
  if (way.status !== NEEDS_ACCOUNT) return publishRefund(ctx, refund);
  await tellResident(ctx, 'refund_needs_account', { ...refund, id }, { screen: '/payout-account' });
}

async function sendWaitingRefunds(ctx, user, destination) {
  const waiting = await ctx.db
    .selectFrom('transfers')
    .selectAll()
    .where('userId', '=', user.id)
    .where('status', '=', sql.lit(NEEDS_ACCOUNT))
    .execute();
  for (const refund of waiting) {
    const details = JSON.stringify({ ...JSON.parse(refund.details), ...destination });
    await ctx.db
      .updateTable('transfers')
      .set({ status: 'manual', details })
      .where('id', '=', refund.id)
      .execute();
    await publishRefund(ctx, refund);
  }
}

export const payoutAccountSet = async (ctx, user) =>
  sendWaitingRefunds(ctx, user, await destinationOf(ctx, user.id));

export const leaveRefundsToOperator = (ctx, user) => sendWaitingRefunds(ctx, user, toBeAgreed(user));

async function recordSent(ctx, refund) {
  await postToLedger(ctx, refund.refId, [moveCash(refund.amountMinor, account.refunds, account.outside)]);
  await tellResident(ctx, 'refund_sent', refund);
}

export const refundOutcomes = {
  async succeeded(ctx, refund) {
    await settleTxn(ctx, refund.id, 'done');
    await recordSent(ctx, refund);
  },
  async failed(ctx, refund) {
    await settleTxn(ctx, refund.id, 'failed');
    await openCase(ctx, { kind: 'refund_failed', refId: refund.id, userId: refund.userId });
    await tellResident(ctx, 'refund_failed', refund);
  },
};

export const failedRefundCase = {
  async describe(ctx, { refId }) {
    const { amountMinor, failureReason, details } = await findTransfer(ctx, refId);
    return { amountMinor, failureReason, ...details };
  },
  actions: {
    retry: {
      summary: 'Send the refund again; that of a transfer goes to the payout account as it is now',
      async run(ctx, { settled }) {
        const refund = await findTransfer(ctx, settled.refId);
        await openRefund(ctx, await findRow(ctx, 'payments', refund.details.chargeKey), refund);
      },
    },
    mark_paid: {
      summary: 'Record that the resident was repaid another way',
      async run(ctx, { settled }) {
        const refund = await findTransfer(ctx, settled.refId);
        const [{ id }] = await recordRefund(ctx, refund, 'done');
        await recordSent(ctx, { ...refund, id });
      },
    },
  },
};
