import { z } from 'zod';
import { auditLedger } from '../ledger/audit.js';

const routes = [
  {
    method: 'GET',
    url: '/admin/audit',
    summary: 'Recompute every balance from the ledger',
    access: ['admin'],
    answer: z.object({ ok: z.boolean(), problems: z.array(z.string()) }),
    handle: (ctx) => auditLedger(ctx),
  },
];

export default { routes };
