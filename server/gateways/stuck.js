// A transfer that the gateway never decides would hold its money, and its user's erasure, for ever.
import { z } from 'zod';
import { limits } from '#core/limits.js';
import { text } from '../http/fields.js';
import { defineRefusals } from '../refusals.js';
import { findTransfer, settleTransfer } from './transfers.js';

const refuse = defineRefusals({
  transfer_settled: [409, 'The gateway has settled this meanwhile.', 'سوّت بوابة الدفع هذه العملية بالفعل.'],
});

async function decide(ctx, id, answer) {
  if (!(await settleTransfer(ctx, id, answer))) throw refuse.transfer_settled();
}

export const stuckTransferCase = {
  async describe(ctx, { refId }) {
    const { kind, amountMinor, gatewayRef, createdAt } = await findTransfer(ctx, refId);
    return { key: refId, kind, amountMinor, gatewayRef, createdAt: ctx.iso(createdAt) };
  },
  actions: {
    mark_succeeded: {
      summary: "The processor's records show that the money has moved",
      input: z.object({ reference: text(limits.title).describe("The processor's id for it") }),
      run: (ctx, { settled, input }) =>
        decide(ctx, settled.refId, { status: 'succeeded', ref: input.reference }),
    },
    mark_failed: {
      summary: 'It is cancelled at the processor, so the money has not moved and never will',
      run: (ctx, { settled }) =>
        decide(ctx, settled.refId, { status: 'failed', reason: 'Marked failed by the operator' }),
    },
  },
};
