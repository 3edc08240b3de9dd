import { z } from 'zod';
import { MEMBERS } from '../http/access.js';
import { instant, pageOf } from '../http/answers.js';
import { paging } from '../http/fields.js';
import { TXN_TYPES } from '../ledger/wallet-txns.js';
import { listTxns, showWallet } from './statement.js';

const txnAnswer = z.object({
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

const routes = [
  {
    method: 'GET',
    url: '/wallet',
    summary: 'Your balances',
    access: MEMBERS,
    allowsPending: true,
    answer: z.object({
      userId: z.string(),
      pointsBalance: z.int(),
      cashBalanceMinor: z.int(),
      currency: z.string(),
    }),
    handle: (ctx, { user }) => showWallet(ctx, user),
  },
  {
    method: 'GET',
    url: '/wallet/transactions',
    summary: 'Your transactions, newest first',
    access: MEMBERS,
    allowsPending: true,
    query: paging.extend({ type: z.enum(TXN_TYPES).optional() }),
    answer: pageOf(txnAnswer),
    handle: (ctx, { user, query }) => listTxns(ctx, user, query),
  },
];

export default { routes };
