// A provider sends, revises and withdraws a quote. Each has one row per request, so a revision or a fresh
// try keeps the random id that breaks ties.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '#core/durations.js';
import { priceQuote } from '#core/quote-pricing.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { readSettings } from '../city/settings.js';
import { updateRow } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { presentQuote } from './present.js';
import { quotesBy, standingOn } from './provider-views.js';
import { refuse, requireOpen, requireUsableWindow } from './refusals.js';
import { lockRequest } from './requests.js';

const MAX_QUOTES_PER_REQUEST = 500;
const QUARTER_HOUR = 15 * MINUTE;

export const updateQuote = (ctx, id, changes) => updateRow(ctx, 'quotes', id, changes);

const tellResident = (ctx, request, type, quote) =>
  notify(ctx, request.residentId, type, {
    requestId: request.id,
    category: request.category,
    totalMinor: quote.totalMinor,
  });

async function addQuote({ db }, quote) {
  const { count } = await db
    .selectFrom('quotes')
    .select(db.fn.countAll().as('count'))
    .where('requestId', '=', quote.requestId)
    .executeTakeFirst();
  if (count >= MAX_QUOTES_PER_REQUEST) throw refuse.too_many_quotes({ most: MAX_QUOTES_PER_REQUEST });
  return db
    .insertInto('quotes')
    .values({ ...quote, id: randomUUID(), version: 1, createdAt: quote.updatedAt })
    .returningAll()
    .executeTakeFirst();
}

// Nobody can arrive in the past, so a window that is well under way counts from now and wins no "Soonest".
const arrivalFrom = (windowStart, now) =>
  windowStart < now - QUARTER_HOUR ? now - (now % QUARTER_HOUR) : windowStart;

export async function sendQuote(ctx, user, offer) {
  await lockActiveUser(ctx, user);
  const request = await lockRequest(ctx, offer.requestId);
  const { quote: earlier } = orNotFound(await standingOn(ctx, user, request));
  requireOpen(request);
  requireUsableWindow(ctx, offer);

  const updatedAt = ctx.clock.now();
  const terms = {
    ...priceQuote(offer.priceMinor, await readSettings(ctx)),
    windowStart: arrivalFrom(offer.windowStart, updatedAt),
    windowEnd: offer.windowEnd,
    includesMaterials: Number(offer.includesMaterials ?? false),
    note: offer.note ?? null,
    status: 'sent',
  };
  // The same terms again are no revision, and must not fail a payment that is under way.
  if (earlier && Object.keys(terms).every((term) => terms[term] === earlier[term])) {
    return presentQuote(ctx, earlier);
  }

  const quote = earlier
    ? await updateQuote(ctx, earlier.id, { ...terms, updatedAt, version: earlier.version + 1 })
    : await addQuote(ctx, { ...terms, updatedAt, requestId: request.id, providerId: user.id });
  await tellResident(ctx, request, earlier?.status === 'sent' ? 'quote_revised' : 'quote_received', quote);
  return presentQuote(ctx, quote);
}

// Gives the quote as it now stands, which is withdrawn unless the request has closed.
export async function withdrawIfSent(ctx, user, { id, requestId }) {
  const request = await lockRequest(ctx, requestId);
  const quote = await quotesBy(ctx, user).where('id', '=', id).executeTakeFirst();
  if (quote.status !== 'sent') return { request, quote };
  await tellResident(ctx, request, 'quote_withdrawn', quote);
  return { request, quote: await updateQuote(ctx, id, { status: 'withdrawn', updatedAt: ctx.clock.now() }) };
}

export async function withdrawQuote(ctx, user, id) {
  const own = orNotFound(await quotesBy(ctx, user).where('id', '=', id).executeTakeFirst());
  const { request, quote } = await withdrawIfSent(ctx, user, own);
  requireOpen(request);
  return presentQuote(ctx, quote);
}
