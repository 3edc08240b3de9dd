import { z } from 'zod';
import { limits } from '#core/limits.js';
import { userAnswer } from '../accounts/answers.js';
import { instant, pageOf } from '../http/answers.js';
import { id, paging, text } from '../http/fields.js';
import { auditLedger } from '../ledger/audit.js';
import { listActions, listUsers, showAccount } from './look-ups.js';
import { listWaiting } from './waiting.js';

const maybeText = z.string().nullable();

export const deskRoutes = [
  {
    method: 'GET',
    url: '/admin/waiting',
    summary: 'Applications, cases and payouts that wait for an operator, oldest first',
    query: paging,
    answer: pageOf(
      z.object({
        kind: z.enum(['application', 'case', 'payout']),
        id: z.string(),
        since: instant,
        summary: z.string(),
      }),
    ),
    handle: (ctx, { query }) => listWaiting(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/users',
    summary: 'Find accounts, newest first',
    query: paging.extend({
      search: text(limits.contact).optional().describe('A whole contact, or part of a name'),
      role: userAnswer.shape.role.unwrap().optional(),
    }),
    answer: pageOf(
      userAnswer.pick({
        id: true,
        role: true,
        status: true,
        name: true,
        phone: true,
        email: true,
        createdAt: true,
      }),
    ),
    handle: (ctx, { query }) => listUsers(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/users/:userId',
    summary: 'An account with its vetting, balances and unfinished work',
    answer: userAnswer.extend({ isFrozen: z.boolean(), outstanding: z.record(z.string(), z.int()) }),
    handle: (ctx, { params }) => showAccount(ctx, params.userId),
  },
  {
    method: 'GET',
    url: '/admin/actions',
    summary: 'What operators did, when and why, newest first',
    query: paging.extend({ refId: id.optional().describe('Only what was done to this record') }),
    answer: pageOf(
      z.object({
        id: z.string(),
        operatorId: z.string(),
        operatorName: maybeText,
        action: z.string(),
        refId: z.string(),
        note: maybeText,
        details: z.record(z.string(), z.unknown()),
        createdAt: instant,
      }),
    ),
    handle: (ctx, { query }) => listActions(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/audit',
    summary: 'Recompute every balance from the ledger',
    answer: z.object({ ok: z.boolean(), problems: z.array(z.string()) }),
    handle: (ctx) => ctx.dialect.readAtLength(ctx.db, (db) => auditLedger({ ...ctx, db })),
  },
];
