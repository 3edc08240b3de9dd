// A provider sends, revises, confirms and withdraws a quote. Each has one row per request, so a revision or
// a fresh try keeps the random id that breaks ties.
import { randomUUID } from 'node:crypto';
import { minorPerMajor } from '#core/money.js';
import { priceQuote } from '#core/quote-pricing.js';
import { DEFAULT_WORK_MINUTES, minimumPrice } from '#core/quote-terms.js';
import { arrivalFrom } from '#core/windows.js';
import { lockActiveUser } from '../accounts/suspension.js';
import { publishChange } from '../changes/publish.js';
import { readSettings } from '../city/settings.js';
import { runHooks } from '../hooks.js';
import { notify } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { addThreadEvent } from '../threads/store.js';
import { diaryChanged } from './diary.js';
import { aboutRequest, presentQuote, presentWindow } from './present.js';
import { standingOn } from './provider-views.js';
import { refuse, refuseWinner, requireOpen, requireUsableWindow, revisions } from './refusals.js';
import { lockRequest } from './requests.js';
import { heldQuoteId, quotesBy, updateQuote } from './rows.js';

const MAX_QUOTES_PER_REQUEST = 500;

const findOwnQuote = (ctx, user, id) => quotesBy(ctx, user).where('id', '=', id).executeTakeFirst();

async function tellResident(ctx, request, type, { id, providerId, totalMinor, kind }) {
  const payload = {
    ...aboutRequest(request),
    quoteId: id,
    totalMinor,
    ...(kind === 'visit' && { reason: kind }),
  };
  await notify(ctx, request.residentId, type, payload);
  await publishChange(ctx, [request.residentId, providerId], 'request', request.id);
  await publishChange(ctx, [providerId], 'inbox');
}

async function announceChange(ctx, request, type, quote, payload) {
  const { providerId } = quote;
  const parties = { requestId: request.id, residentId: request.residentId, providerId, actorId: providerId };
  await addThreadEvent(ctx, parties, type, payload);
  await tellResident(ctx, request, type, quote);
  await runHooks(ctx, 'quoteChanged', quote);
}

function requireStillBidding(request, quote) {
  if (request.status === 'booked' && quote?.status === 'accepted') {
    throw refuseWinner.request_booked({ bookingId: request.bookingId });
  }
  requireOpen(request);
}

async function requireNotHeld(ctx, request, quote) {
  if ((await heldQuoteId(ctx, request)) === quote.id) throw refuse.quote_held();
}

// The columns that an offer sets.
async function termsOf(ctx, request, offer, earlier) {
  requireUsableWindow(ctx, offer);
  if ((offer.requestVersion ?? request.version) !== request.version) throw refuse.request_changed();
  const leftOut = [...new Set(offer.leftOutTasks)].sort((a, b) => a - b);
  if (leftOut.at(-1) >= JSON.parse(request.tasks).length) throw refuse.no_such_task();

  const settings = await readSettings(ctx);
  const { minorDigits, currency } = ctx.city;
  const minPriceMinor = minimumPrice(settings, minorDigits);
  if (offer.priceMinor < minPriceMinor) {
    const lowest = `${(minPriceMinor / minorPerMajor(minorDigits)).toFixed(minorDigits)} ${currency}`;
    throw refuse.price_too_low({ minPriceMinor, lowest });
  }

  const keepsItsStart = earlier?.status === 'sent' && earlier.windowStart === offer.windowStart;
  return {
    ...priceQuote(offer.priceMinor, settings),
    windowStart: keepsItsStart ? offer.windowStart : arrivalFrom(offer.windowStart, ctx.clock.now()),
    windowEnd: offer.windowEnd,
    kind: offer.kind ?? 'fixed',
    leftOutTasks: JSON.stringify(leftOut),
    workMinutes: offer.workMinutes ?? DEFAULT_WORK_MINUTES,
    includesMaterials: Number(offer.includesMaterials ?? false),
    note: offer.note ?? null,
  };
}

const standingWith = (ctx, terms) => ({
  ...terms,
  status: 'sent',
  unconfirmed: null,
  dueAt: terms.windowEnd,
  updatedAt: ctx.clock.now(),
});

async function addQuote(ctx, user, request, terms) {
  const { count } = await ctx.db
    .selectFrom('quotes')
    .select(ctx.db.fn.countAll().as('count'))
    .where('requestId', '=', request.id)
    .executeTakeFirst();
  if (count >= MAX_QUOTES_PER_REQUEST) throw refuse.too_many_quotes({ most: MAX_QUOTES_PER_REQUEST });
  const quote = { id: randomUUID(), requestId: request.id, providerId: user.id, ...standingWith(ctx, terms) };
  await ctx.db
    .insertInto('quotes')
    .values({ version: 1, createdAt: quote.updatedAt, ...quote })
    .execute();
  await tellResident(ctx, request, 'quote_received', quote);
}

async function resendQuote(ctx, request, earlier, terms) {
  const isStanding = earlier.status === 'sent';
  const before = Object.fromEntries(Object.keys(terms).map((term) => [term, earlier[term]]));
  // The same terms again are no revision, and must not fail a payment that is under way.
  if (isStanding && JSON.stringify(before) === JSON.stringify(terms)) {
    if (!earlier.unconfirmed) return;
    await updateQuote(ctx, earlier.id, standingWith(ctx, terms));
    return tellResident(ctx, request, 'quote_confirmed', earlier);
  }

  await requireNotHeld(ctx, request, earlier);
  await revisions.spend(ctx, earlier.id);
  const changes = {
    ...standingWith(ctx, terms),
    version: earlier.version + 1,
    previous: isStanding ? JSON.stringify(before) : null,
  };
  await updateQuote(ctx, earlier.id, changes);
  const quote = { ...earlier, ...changes };
  if (!isStanding) return tellResident(ctx, request, 'quote_received', quote);
  await announceChange(ctx, request, 'quote_revised', quote, {
    totalMinor: quote.totalMinor,
    previousTotalMinor: earlier.totalMinor,
    ...presentWindow(ctx, quote),
  });
}

export async function sendQuote(ctx, user, offer) {
  await lockActiveUser(ctx, user);
  const request = await lockRequest(ctx, offer.requestId);
  const { quote: earlier } = orNotFound(await standingOn(ctx, user, request));
  requireStillBidding(request, earlier);

  const terms = await termsOf(ctx, request, offer, earlier);
  await (earlier ? resendQuote(ctx, request, earlier, terms) : addQuote(ctx, user, request, terms));
  await diaryChanged(ctx, user.id);
  return presentQuote(ctx, await quotesBy(ctx, user).where('requestId', '=', request.id).executeTakeFirst());
}

// The request must be locked.
export async function withdrawIfSent(ctx, user, request, id) {
  const quote = await findOwnQuote(ctx, user, id);
  if (quote.status !== 'sent') return;
  const changes = { status: 'withdrawn', unconfirmed: null, dueAt: null, updatedAt: ctx.clock.now() };
  await updateQuote(ctx, id, changes);
  await announceChange(ctx, request, 'quote_withdrawn', { ...quote, ...changes });
}

export async function withdrawQuote(ctx, user, id) {
  const request = await lockRequest(ctx, orNotFound(await findOwnQuote(ctx, user, id)).requestId);
  requireStillBidding(request, await findOwnQuote(ctx, user, id));
  await requireNotHeld(ctx, request, { id });
  await withdrawIfSent(ctx, user, request, id);
  return presentQuote(ctx, await findOwnQuote(ctx, user, id));
}
