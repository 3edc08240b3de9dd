import { z } from 'zod';
import { limits } from '#core/limits.js';
import { QUOTE_SORTS } from '#core/quote-comparison.js';
import { QUOTE_KINDS, termLimits, tidyTasks } from '#core/quote-terms.js';
import { pageOf } from '../http/answers.js';
import { amountMinor, code, id, optionalText, paging, text, time } from '../http/fields.js';
import {
  comparedQuoteAnswer,
  leadAnswer,
  leadDetailAnswer,
  offerAnswer,
  ownRequestAnswer,
  quoteAnswer,
} from './answers.js';
import { setJobsAtOnce } from './diary.js';
import { editRequest } from './editing.js';
import { postRequest, repostRequest } from './posting.js';
import { listInbox, listQuotedRequests, showLead } from './provider-views.js';
import { sendQuote, withdrawQuote } from './quotes.js';
import { cancelRequest } from './requests.js';
import { listOwnRequests, listQuotes, showOwnRequest, showQuote } from './resident-views.js';

export const scopedPaging = paging.extend({ scope: z.enum(['active', 'past']).optional() });

const window = { windowStart: time, windowEnd: time };

// Blank and repeated rows are dropped before the rest are counted.
const tasks = z
  .array(z.string())
  .max(10 * termLimits.tasks)
  .transform(tidyTasks)
  .pipe(z.array(text(termLimits.task)).max(termLimits.tasks));

const asked = z.object({
  category: code,
  description: text(limits.description),
  addressId: id,
  ...window,
  photoIds: z.array(id).max(limits.photosPerRequest).optional(),
  tasks: tasks.optional(),
  needsMaterials: z.boolean().optional(),
  leewayHours: z.int().min(0).max(termLimits.leewayHours).optional(),
});

const capacity = z.object({ jobsAtOnce: z.int().min(1).max(termLimits.jobsAtOnce) });

export const requestRoutes = [
  {
    method: 'POST',
    url: '/service-requests',
    summary: 'Ask providers for quotes',
    access: ['resident'],
    body: asked.extend({ providerId: id.optional().describe('A provider to ask by name') }),
    answer: ownRequestAnswer,
    handle: async (ctx, { user, body }) => showOwnRequest(ctx, user, await postRequest(ctx, user, body)),
  },
  {
    method: 'GET',
    url: '/service-requests',
    summary: 'Your requests, newest first; the active ones are open',
    access: ['resident'],
    query: scopedPaging,
    answer: pageOf(ownRequestAnswer),
    handle: (ctx, { user, query }) => listOwnRequests(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/service-requests/inbox',
    summary: 'Open requests in your categories and radius, newest first; empty until you are approved',
    access: ['provider'],
    allowsPending: true,
    query: paging,
    answer: pageOf(leadAnswer),
    handle: (ctx, { user, query }) => listInbox(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/service-requests/quoted',
    summary: 'Requests that you quoted on, newest quote first; the active ones await an answer',
    access: ['provider'],
    query: scopedPaging,
    answer: pageOf(leadAnswer),
    handle: (ctx, { user, query }) => listQuotedRequests(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/service-requests/:id',
    summary: 'A request, as its resident or as a provider sees it',
    access: ['resident', 'provider'],
    answer: z.union([ownRequestAnswer, leadDetailAnswer]),
    handle: (ctx, { user, params }) =>
      (user.role === 'resident' ? showOwnRequest : showLead)(ctx, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/service-requests/:id',
    summary:
      'Edit an open request. A change of tasks, place or window asks providers to confirm their quotes',
    access: ['resident'],
    body: asked.partial(),
    answer: ownRequestAnswer,
    async handle(ctx, { user, params, body }) {
      await editRequest(ctx, user, params.id, body);
      return showOwnRequest(ctx, user, params.id);
    },
  },
  {
    method: 'POST',
    url: '/service-requests/:id/cancel',
    summary: 'Cancel an open request',
    access: ['resident'],
    answer: ownRequestAnswer,
    async handle(ctx, { user, params }) {
      await cancelRequest(ctx, user, params.id);
      return showOwnRequest(ctx, user, params.id);
    },
  },
  {
    method: 'POST',
    url: '/service-requests/:id/repost',
    summary:
      'Post an expired or cancelled request again, by default for the same hours on the next possible day',
    access: ['resident'],
    body: asked.partial(),
    answer: ownRequestAnswer,
    handle: async (ctx, { user, params, body }) =>
      showOwnRequest(ctx, user, await repostRequest(ctx, user, params.id, body)),
  },
  {
    method: 'GET',
    url: '/service-requests/:id/quotes',
    summary: 'The request and all its quotes, ranked and compared in one list',
    access: ['resident'],
    query: z.object({ sort: z.enum(QUOTE_SORTS).default('best') }),
    answer: pageOf(comparedQuoteAnswer).extend({ request: ownRequestAnswer }),
    handle: (ctx, { user, params, query }) => listQuotes(ctx, user, params.id, query),
  },
  {
    method: 'POST',
    url: '/quotes',
    summary: 'Send a quote, or revise or confirm the one that you sent',
    access: ['provider'],
    body: z.object({
      requestId: id,
      priceMinor: amountMinor,
      ...window,
      kind: z.enum(QUOTE_KINDS).optional(),
      leftOutTasks: z.array(z.int().min(0)).max(termLimits.tasks).optional(),
      workMinutes: z.int().min(1).max(termLimits.workMinutes).optional(),
      requestVersion: z.int().optional().describe('Refuses the quote if the request has changed since'),
      includesMaterials: z.boolean().optional(),
      note: optionalText(limits.note),
    }),
    answer: quoteAnswer,
    handle: (ctx, { user, body }) => sendQuote(ctx, user, body),
  },
  {
    method: 'GET',
    url: '/quotes/:id',
    summary: 'One quote on a request of yours, with the request',
    access: ['resident'],
    answer: offerAnswer.extend({ request: ownRequestAnswer }),
    handle: (ctx, { user, params }) => showQuote(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/quotes/:id/withdraw',
    summary: 'Withdraw your quote',
    access: ['provider'],
    answer: quoteAnswer,
    handle: (ctx, { user, params }) => withdrawQuote(ctx, user, params.id),
  },
  {
    method: 'PUT',
    url: '/me/jobs-at-once',
    summary: 'Say how many jobs you can do at the same time',
    access: ['provider'],
    body: capacity,
    answer: capacity,
    handle: (ctx, { user, body }) => setJobsAtOnce(ctx, user, body),
  },
];
