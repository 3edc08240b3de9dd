import { impactAnswer } from './answers.js';
import { auditImpact } from './audit.js';
import { addToImpact, eraseImpact, showImpact } from './totals.js';

const routes = [
  {
    method: 'GET',
    url: '/impact',
    summary: 'Your lifetime CO₂ saved and kg diverted, by material and by month',
    access: ['resident'],
    answer: impactAnswer,
    handle: (ctx, { user }) => showImpact(ctx, user),
  },
];

export default { routes, hooks: { collected: addToImpact, eraseAccount: eraseImpact, audit: auditImpact } };
