import { z } from 'zod';
import { checkHealth } from './check.js';
import { failureReviews, stuckDeadlineCases } from './stuck-deadlines.js';

const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: '200 while the database answers and has room, and 503 while it does not',
    access: 'anyone',
    answer: z.object({ ok: z.boolean() }),
    handle: checkHealth,
  },
];

export default { routes, deadlines: [failureReviews], caseKinds: stuckDeadlineCases };
