import { z } from 'zod';
import { limits } from '#core/limits.js';
import { instant, pageOf } from '../http/answers.js';
import { id, optionalText, paging, text } from '../http/fields.js';
import { createBatch, listBatches, markBatchFailures, markRestPaid, showBatch } from './payout-batches.js';
import { listBatchPayouts, listPayouts, markFailed, markPaid } from './payouts.js';

const MOST_FAILED_AT_ONCE = 500;

const maybeText = z.string().nullable();

const payoutAnswer = z.object({
  id: z.string(),
  kind: z.enum(['payout', 'refund']),
  status: z.enum(['waiting', 'on_hold', 'exported', 'paid', 'failed']),
  batchId: maybeText,
  amountMinor: z.int(),
  currency: z.string(),
  userId: z.string(),
  name: maybeText,
  holder: maybeText,
  account: maybeText,
  chargeRef: maybeText,
  createdAt: instant,
});

const batchAnswer = z.object({
  id: z.string(),
  payouts: z.int(),
  totalMinor: z.int(),
  createdAt: instant,
  unmarked: z.int().describe('Its payouts that are marked neither paid nor failed'),
});

const paid = z.object({
  reference: optionalText(limits.name).describe("Your bank's reference"),
  note: optionalText(limits.reason),
});

export const payoutRoutes = [
  {
    method: 'GET',
    url: '/admin/payouts',
    summary: 'Payouts and refunds to make by hand or to mark, oldest first',
    query: paging,
    answer: pageOf(payoutAnswer),
    handle: (ctx, { query }) => listPayouts(ctx, query),
  },
  {
    method: 'POST',
    url: '/admin/payouts/:id/paid',
    summary: 'Record that you have sent the money',
    body: paid,
    answer: payoutAnswer,
    handle: (ctx, { user, params, body }) => markPaid(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/admin/payouts/:id/failed',
    summary: 'Record that the money could not be sent: a payout returns to the wallet, a refund opens a case',
    body: z.object({ reason: text(limits.reason) }),
    answer: payoutAnswer,
    handle: (ctx, { user, params, body }) => markFailed(ctx, user, params.id, body),
  },
  {
    method: 'POST',
    url: '/admin/payout-batches',
    summary: 'Put every payout that may be paid, and is in no batch yet, into a new one',
    answer: z.object({ batch: batchAnswer.nullable(), onHold: z.int(), inEarlierBatches: z.int() }),
    handle: (ctx, { user }) => createBatch(ctx, user),
  },
  {
    method: 'GET',
    url: '/admin/payout-batches',
    summary: 'Exported batches of payouts, newest first',
    query: paging,
    answer: pageOf(batchAnswer),
    handle: (ctx, { query }) => listBatches(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/payout-batches/:id/payouts',
    summary: "A batch's payouts, and what became of each",
    query: paging,
    answer: pageOf(payoutAnswer),
    handle: async (ctx, { params, query }) => listBatchPayouts(ctx, await showBatch(ctx, params.id), query),
  },
  {
    method: 'POST',
    url: '/admin/payout-batches/:id/paid',
    summary: 'Record that the bank has paid a batch, except the payouts named as failed',
    // Strict, since a misspelt `failed` would mark those rows paid.
    body: z.strictObject({
      ...paid.shape,
      failed: z
        .array(id)
        .max(MOST_FAILED_AT_ONCE)
        .default([])
        .describe('Ids of the payouts that were not paid'),
      reason: text(limits.reason).default('Not paid by the bank').describe('Why they were not'),
    }),
    answer: batchAnswer,
    async handle(ctx, { user, params, body: { reference, note, ...failures } }) {
      await markBatchFailures(ctx, user, params.id, failures);
      return { reference, note };
    },
    finish: (ctx, { user, params }, outcome) => markRestPaid(ctx, user, params.id, outcome),
  },
];
