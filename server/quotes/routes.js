import { z } from 'zod';
import { limits } from '#core/limits.js';
import { QUOTE_SORTS } from '#core/quote-comparison.js';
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
import { listInbox, listQuotedRequests, showLead } from './provider-views.js';
import { sendQuote, withdrawQuote } from './quotes.js';
import { cancelRequest, postRequest, repostRequest } from './requests.js';
import { listOwnRequests, listQuotes, showOwnRequest, showQuote } from './resident-views.js';

export const scopedPaging = paging.extend({ scope: z.enum(['active', 'past']).optional() });

const window = { windowStart: time, windowEnd: time };

export const requestRoutes = [
  {
    method: 'POST',
    url: '/service-requests',
    summary: 'Ask providers for quotes',
    access: ['resident'],
    body: z.object({
      category: code,
      description: text(limits.description),
      addressId: id,
      ...window,
      photoIds: z.array(id).max(limits.photosPerRequest).default([]),
    }),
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
    summary: 'Post an expired or cancelled request again, for the same hours on the next possible day',
    access: ['resident'],
    answer: ownRequestAnswer,
    handle: async (ctx, { user, params }) =>
      showOwnRequest(ctx, user, await repostRequest(ctx, user, params.id)),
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
    summary: 'Send a quote, or revise the one that you sent',
    access: ['provider'],
    body: z.object({
      requestId: id,
      priceMinor: amountMinor,
      ...window,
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
];
