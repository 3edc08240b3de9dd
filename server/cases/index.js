import { z } from 'zod';
import { limits } from '#core/limits.js';
import { instant, pageOf } from '../http/answers.js';
import { code, paging, text } from '../http/fields.js';
import { because } from '../input.js';
import { eraseCaseDetails } from './cases.js';
import { listOpenCases, settleCase, showCase } from './settle.js';

const anyFields = z.record(z.string(), z.unknown());

const MAX_INPUT_DEPTH = 4;

const isWithin = (depth, value) =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((part) => isWithin(depth - 1, part)));

// The action's own schema reads it later, but it is fingerprinted first, which any depth would overflow.
const actionInput = anyFields.refine(
  (input) => isWithin(MAX_INPUT_DEPTH, input),
  because(`is nested more than ${MAX_INPUT_DEPTH} levels deep`, `متداخل أكثر من ${MAX_INPUT_DEPTH} مستويات`),
);

const caseAnswer = z.object({
  id: z.string(),
  kind: z.string(),
  summary: z.string(),
  refId: z.string(),
  userId: z.string().nullable(),
  status: z.enum(['open', 'closed']),
  resolution: z.string().nullable(),
  createdAt: instant,
  closedAt: instant.nullable(),
});

const routes = [
  {
    method: 'GET',
    url: '/admin/cases',
    summary: 'Open cases, oldest first',
    access: ['admin'],
    query: paging,
    answer: pageOf(caseAnswer),
    handle: (ctx, { query }) => listOpenCases(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/cases/:id',
    summary: 'A case with its facts and the actions that settle it',
    access: ['admin'],
    answer: caseAnswer.extend({
      details: anyFields,
      actions: z.array(z.object({ action: z.string(), summary: z.string(), input: anyFields })),
    }),
    handle: (ctx, { params }) => showCase(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/admin/cases/:id/settle',
    summary: 'Settle a case with one of its actions',
    access: ['admin'],
    body: z.object({ action: code, note: text(limits.reason), input: actionInput.optional() }),
    answer: caseAnswer,
    handle: (ctx, { user, params, body }) => settleCase(ctx, user, params.id, body),
  },
];

export default { routes, hooks: { eraseAccount: eraseCaseDetails } };
