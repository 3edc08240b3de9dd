import { z } from 'zod';
import { listActions } from '../cases/action-log.js';
import { instant, pageOf } from '../http/answers.js';
import { id, paging } from '../http/fields.js';
import { because } from '../input.js';
import { auditBesideOthers } from '../ledger/audit.js';
import { FLOW_NAMES } from '../ledger/flows.js';
import { cityReport } from './report.js';

const day = z.iso
  .date()
  .refine((date) => /^(19[7-9]|2)/.test(date), because('is not a plausible day', 'ليس يومًا معقولًا'));
const weights = { kg: z.number(), co2Kg: z.number() };
const wholeNumbers = (names) => z.object(Object.fromEntries(names.map((name) => [name, z.int()])));
const maybeText = z.string().nullable();

export const bookRoutes = [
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
    url: '/admin/report',
    summary: 'Weights, CO₂, pickups, households, points and money between two days',
    query: z
      .object({ from: day.describe('The first day'), to: day.describe('The last day, which counts too') })
      .refine(({ from, to }) => from <= to, {
        ...because('must not be before the first day', 'يجب ألا يسبق اليوم الأول'),
        path: ['to'],
      }),
    answer: z.object({
      from: z.iso.date(),
      to: z.iso.date(),
      materials: z.array(z.object({ code: z.string(), ...weights })),
      ...weights,
      pickups: z.int(),
      households: z.int().describe('Residents with a completed pickup'),
      points: wholeNumbers(FLOW_NAMES.points),
      currency: z.string(),
      money: wholeNumbers(FLOW_NAMES.money),
    }),
    handle: (ctx, { query }) => cityReport(ctx, query),
  },
  {
    method: 'GET',
    url: '/admin/audit',
    summary: 'Recompute every balance from the ledger',
    answer: z.object({ ok: z.boolean(), problems: z.array(z.string()) }),
    handle: auditBesideOthers,
  },
];
