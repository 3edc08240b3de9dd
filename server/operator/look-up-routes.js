import { z } from 'zod';
import { limits } from '#core/limits.js';
import { plainDigits } from '#core/typed-numbers.js';
import { userAnswer } from '../accounts/answers.js';
import { instant, pageOf } from '../http/answers.js';
import { paging, text } from '../http/fields.js';
import { because } from '../input.js';
import { findReceipts } from './history.js';
import { listUsers, showAccount } from './look-ups.js';

const record = z.object({ id: z.string(), createdAt: instant, status: z.string() });
const pickup = record.extend({ kg: z.number(), points: z.int(), feeMinor: z.int() });
const booking = record.extend({ category: z.string(), amountMinor: z.int(), refundedMinor: z.int() });
const payout = record.extend({ kind: z.string(), amountMinor: z.int(), reference: z.string().nullable() });

const party = userAnswer.pick({ id: true, name: true });
const receiptOf = (kind, { shape }) =>
  z.object({ kind: z.literal(kind), ...shape, resident: party, worker: party });

// As people read it out or paste it: "No. 3FA 2C1", "#3fa2c1", or with an O for a zero.
const readReceiptNumber = (typed) =>
  plainDigits(typed)
    .toLowerCase()
    .replace(/^\s*(receipt|pickup|booking)?\s*(no\b\.?)?/, '')
    .replace(/[\s#:-]/g, '')
    .replaceAll('o', '0');

const receiptNumber = text(limits.name)
  .transform(readReceiptNumber)
  .refine(
    (number) => /^[\da-f]{6}$/.test(number),
    because('must be six digits or letters from A to F', 'يجب أن يكون ست خانات من الأرقام أو الحروف A إلى F'),
  );

export const lookUpRoutes = [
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
    summary: 'An account with its vetting, balances, unfinished work and latest records',
    answer: userAnswer.extend({
      isFrozen: z.boolean(),
      outstanding: z.record(z.string(), z.int()),
      recentPickups: z.array(pickup),
      recentBookings: z.array(booking),
      recentPayouts: z.array(payout),
    }),
    handle: (ctx, { params }) => showAccount(ctx, params.userId),
  },
  {
    method: 'GET',
    url: '/admin/receipts',
    summary: 'The pickup or booking that a receipt is for',
    query: z.object({ number: receiptNumber }),
    answer: pageOf(
      z.discriminatedUnion('kind', [receiptOf('pickup', pickup), receiptOf('booking', booking)]),
    ),
    handle: (ctx, { query }) => findReceipts(ctx, query.number),
  },
];
