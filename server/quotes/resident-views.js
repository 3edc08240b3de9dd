// Requests and quotes as the resident who asked sees them.
import { sql } from 'kysely';
import { compareQuotes, sortQuotes } from '#core/quote-comparison.js';
import { shortfallsOf } from '#core/ranking.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage, wholeList } from '../db/page.js';
import { runTogether } from '../db/together.js';
import { orNotFound } from '../refusals.js';
import { presentOffer, presentRequest } from './present.js';
import { audienceOf, isOpen } from './reach.js';
import { findOffer, isSent, offersOn } from './rows.js';

const FEW_PROVIDERS = 10;
const NEWEST_FIRST = { by: 'serviceRequests.createdAt', id: 'serviceRequests.id' };

const isWaiting = sql`("unconfirmed" is not null
  or exists (select 1 from "pausedQuotes" where "pausedQuotes"."id" = "quotes"."id"))`;

const coversTheJob = sql`"kind" = 'fixed' and "leftOutTasks" = '[]' and "includesMaterials" >= "needsMaterials"`;

function ownRequests({ db }, { userId, now }) {
  const standing = (eb, figure) =>
    eb
      .selectFrom('quotes')
      .select(figure.as('figure'))
      .whereRef('quotes.requestId', '=', 'serviceRequests.id')
      .where(isSent)
      .where('quotes.windowEnd', '>', now);
  const onOffer = (eb, figure) => standing(eb, figure).where(sql`not ${isWaiting}`);
  return db
    .selectFrom('serviceRequests')
    .leftJoin('payments', (join) =>
      join
        .onRef('payments.requestId', '=', 'serviceRequests.id')
        .on('payments.status', '=', sql.lit('pending'))
        .on('payments.dueAt', '>', now)
        .on(isOpen),
    )
    .selectAll('serviceRequests')
    .select(['payments.id as paymentId', 'payments.dueAt as paymentDueAt'])
    .select(['payments.quoteId', 'payments.method', 'payments.amountMinor'])
    .select((eb) => [
      onOffer(eb, eb.fn.countAll()).as('quoteCount'),
      standing(eb, eb.fn.countAll()).where(isWaiting).as('waitingCount'),
      onOffer(eb, eb.fn.min('quotes.totalMinor')).where(coversTheJob).as('lowestTotalMinor'),
    ])
    .where('serviceRequests.residentId', '=', userId);
}

const presentPayment = (ctx, { paymentId, quoteId, method, amountMinor, paymentDueAt }) =>
  paymentId && { id: paymentId, quoteId, method, amountMinor, expiresAt: ctx.iso(paymentDueAt) };

const presentOwnRequest = (ctx, row) =>
  Object.assign(presentRequest(ctx, row), {
    residentId: row.residentId,
    photoIds: JSON.parse(row.photoIds),
    addressId: row.addressId,
    address: JSON.parse(row.address),
    providerCount: row.providerCount,
    quoteCount: row.quoteCount,
    waitingCount: row.waitingCount,
    lowestTotalMinor: row.lowestTotalMinor,
    pendingPayment: presentPayment(ctx, row),
    bookingId: row.bookingId,
    repostId: row.repostId,
  });

const requestPage = compilePage(
  (ctx, values, scope) =>
    ownRequests(ctx, values)
      .$if(scope === 'active', (all) => all.where(isOpen))
      .$if(scope === 'past', (all) => all.where('serviceRequests.status', '<>', sql.lit('open'))),
  { orderOf: () => NEWEST_FIRST },
);

export async function listOwnRequests(ctx, user, { scope, ...paging }) {
  const page = await requestPage(ctx, { userId: user.id, now: ctx.clock.now(), ...paging }, scope);
  return presentPage(page, (row) => presentOwnRequest(ctx, row));
}

const selectRequest = compileFirst((ctx, values) =>
  ownRequests(ctx, values).where('serviceRequests.id', '=', values.id),
);

export async function showOwnRequest(ctx, user, id) {
  const row = orNotFound(await selectRequest(ctx, { id, userId: user.id, now: ctx.clock.now() }));
  // While the resident waits for so few, it matters that one has joined or left since the posting.
  const waitsForFew = row.status === 'open' && row.quoteCount === 0 && row.providerCount < FEW_PROVIDERS;
  if (waitsForFew) row.providerCount = (await audienceOf(ctx, row)).length;
  return presentOwnRequest(ctx, row);
}

// All of a request's quotes in one list, since a ranking cannot be read in pages.
export async function listQuotes(ctx, user, requestId, { sort }) {
  const [request, rows] = await runTogether(ctx, [
    (ctx) => showOwnRequest(ctx, user, requestId),
    (ctx) => offersOn(ctx, { requestId }),
  ]);
  const offers = rows.map((row) => presentOffer(ctx, row));
  return { request, ...wholeList(sortQuotes(compareQuotes(offers, request), sort)) };
}

export async function showQuote(ctx, user, id) {
  const offer = presentOffer(ctx, orNotFound(await findOffer(ctx, id)));
  const request = await showOwnRequest(ctx, user, offer.requestId);
  return { request, shortfalls: shortfallsOf(offer, request), ...offer };
}
