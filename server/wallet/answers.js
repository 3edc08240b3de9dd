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
