// A refund goes back the way that its charge came. Until it has, the money waits in the refunds account.
import { openCase } from '../cases/cases.js';
import { findTransfer, openTransfer } from '../gateways/transfers.js';
import { account } from '../ledger/accounts.js';
import { moveCash, postToLedger } from '../ledger/ledger.js';
import { recordTxns, settleTxn } from '../ledger/wallet-txns.js';
import { notify } from '../notices/notify.js';

const recordRefund = (ctx, { userId, refId, amountMinor }, status) =>
  recordTxns(ctx, [{ userId, type: 'refund', refId, amountMinor, status }]);

// The transfer and the resident's wallet transaction share an id.
export async function openRefund(ctx, paymentId, amountMinor) {
  const { userId, gatewayRef } = await findTransfer(ctx, paymentId);
  const refund = { userId, refId: paymentId, amountMinor };
  const [{ id }] = await recordRefund(ctx, refund, 'pending');
  const details = { chargeKey: paymentId, chargeRef: gatewayRef };
  await openTransfer(ctx, { ...refund, id, kind: 'refund', purpose: 'service_refund', details });
}

const tellResident = (ctx, type, { id, userId, amountMinor }) =>
  notify(ctx, userId, type, { txnId: id, amountMinor });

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
  summary: 'The gateway could not refund a resident',
  async describe(ctx, { refId }) {
    const { amountMinor, failureReason, details } = await findTransfer(ctx, refId);
    return { amountMinor, failureReason, ...details };
  },
  actions: {
    retry: {
      summary: 'Send the refund again',
      async run(ctx, { settled }) {
        const { refId, amountMinor } = await findTransfer(ctx, settled.refId);
        await openRefund(ctx, refId, amountMinor);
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
