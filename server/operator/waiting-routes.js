import { z } from 'zod';
import { instant, pageOf } from '../http/answers.js';
import { paging } from '../http/fields.js';
import { listWaiting } from './waiting.js';

export const waitingRoutes = [
  {
    method: 'GET',
    url: '/admin/waiting',
    summary: 'Applications, cases, payouts and payments by transfer that wait for an operator, oldest first',
    query: paging,
    answer: pageOf(
      z.object({
        kind: z.enum(['application', 'case', 'payout', 'payment']),
        id: z.string(),
        since: instant,
        summary: z.string(),
      }),
    ),
    handle: (ctx, { query }) => listWaiting(ctx, query),
  },
];
