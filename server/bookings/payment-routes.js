import { z } from 'zod';
import { PAYMENT_METHODS } from '#core/booking-states.js';
import { limits } from '#core/limits.js';
import { pageOf } from '../http/answers.js';
import { amountMinor, id, optionalText, paging, text } from '../http/fields.js';
import { awaitedTransferAnswer, paidAnswer, paymentAnswer, receivedTransferAnswer } from './answers.js';
import { listAwaitedTransfers } from './awaited-transfers.js';
import { receiveTransfer } from './bank-transfers.js';
import { beginCheckout, cancelPayment, finishPayment } from './checkout.js';
import { showPayment } from './payment-views.js';

export const wayToPay = z.object({
  paymentMethod: z.enum(PAYMENT_METHODS),
  returnTo: z
    .enum(['web', 'app'])
    .optional()
    .describe("Where the gateway's page leads back to; web by default"),
});

export const paymentRoutes = [
  {
    method: 'POST',
    url: '/checkout',
    summary: 'Pay for a quote into escrow. Gives the booking, or the payment while its status is pending',
    access: ['resident'],
    body: wayToPay.extend({ quoteId: id, version: z.int().min(0) }),
    answer: paidAnswer,
    handle: (ctx, { user, body }) => beginCheckout(ctx, user, body),
    finish: (ctx, { user }, { paymentId }) => finishPayment(ctx, user, paymentId),
  },
  {
    method: 'GET',
    url: '/payments/:id',
    summary: 'A payment of yours',
    access: ['resident'],
    answer: paymentAnswer,
    handle: (ctx, { user, params, language }) => showPayment(ctx, user, params.id, language),
  },
  {
    method: 'POST',
    url: '/payments/:id/cancel',
    summary: 'Give up a pending payment; money that still arrives is not kept',
    access: ['resident'],
    answer: paymentAnswer,
    async handle(ctx, { user, params, language }) {
      await cancelPayment(ctx, user, params.id);
      return showPayment(ctx, user, params.id, language);
    },
  },
  {
    method: 'GET',
    url: '/admin/payments',
    summary: 'Transfers that residents have said they will send, oldest first',
    access: ['admin'],
    query: paging,
    answer: pageOf(awaitedTransferAnswer),
    handle: (ctx, { query }) => listAwaitedTransfers(ctx, query),
  },
  {
    method: 'POST',
    url: '/admin/payments/:id/received',
    summary:
      'Record a transfer that has arrived, by its id or short reference. The right amount in time books it; anything else opens a case',
    access: ['admin'],
    body: z.object({
      amountMinor: amountMinor.describe('What arrived'),
      reference: text(limits.reason).describe("Your bank's own reference for it"),
      note: optionalText(limits.reason),
    }),
    answer: receivedTransferAnswer,
    handle: (ctx, { user, params, body }) => receiveTransfer(ctx, user, params.id, body),
  },
];
