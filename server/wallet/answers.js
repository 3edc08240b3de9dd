import { z } from 'zod';
import { instant } from '../http/answers.js';
import { TXN_TYPES } from '../ledger/wallet-txns.js';

export const walletAnswer = z.object({
  userId: z.string(),
  pointsBalance: z.int(),
  cashBalanceMinor: z.int(),
  currency: z.string(),
  payoutAccount: z.object({ holder: z.string(), account: z.string().describe('Masked') }).nullable(),
  isUnderReview: z.boolean().describe('While true, points cannot be spent and payouts stay pending'),
  isCityOnHold: z.boolean().describe("The review is of everyone's balances, after a restore"),
});

export const txnAnswer = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(TXN_TYPES),
  points: z.int(),
  amountMinor: z.int(),
  refId: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  isCorrection: z.boolean(),
  createdAt: instant,
});

const subject = (kind, fields) => z.object({ kind: z.literal(kind), id: z.string(), ...fields });

export const statementRowAnswer = txnAnswer.extend({
  subject: z
    .discriminatedUnion('kind', [
      subject('pickup', { kg: z.number(), materialCodes: z.array(z.string()) }),
      subject('booking', { category: z.string(), name: z.string().nullable().describe('The other party') }),
      subject('request', { category: z.string() }),
      subject('voucher', { title: z.string(), name: z.string().describe('The partner') }),
      subject('charity', { name: z.string() }),
    ])
    .nullable()
    .describe('The record that it is about'),
});
