// Requests and quotes as the resident who asked sees them.
import { sql } from 'kysely';
import { compareQuotes, sortQuotes } from '#core/quote-comparison.js';
import { extend } from '#core/records.js';
import { ratingOf } from '../accounts/worker-profiles.js';
import { compileFirst, compileOnce } from '../db/compiled.js';
import { compilePage, presentPage, wholeList } from '../db/page.js';
import { runTogether } from '../db/together.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';
import { presentQuote, presentRequest } from './present.js';
import { audienceOf, isOpen } from './reach.js';

const FEW_PROVIDERS = 10;

function ownRequests({ db }, { userId, now }) {
  const onOffer = (eb, figure) =>
    eb
      .selectFrom('quotes')
      .select(figure.as('figure'))
      .whereRef('quotes.requestId', '=', 'serviceRequests.id')
      .where('quotes.status', '=', sql.lit('sent'))
      .where('quotes.windowEnd', '>', now);
  return db
    .selectFrom('serviceRequests')
    .selectAll()
    .select((eb) => [
      onOffer(eb, eb.fn.countAll()).as('quoteCount'),
      onOffer(eb, eb.fn.min('totalMinor')).as('lowestTotalMinor'),
    ])
    .where('residentId', '=', userId);
}

const presentOwnRequest = (ctx, row) =>
  extend(presentRequest(ctx, row), {
    residentId: row.residentId,
    addressId: row.addressId,
    address: JSON.parse(row.address),
    providerCount: row.providerCount,
    quoteCount: row.quoteCount,
    lowestTotalMinor: row.lowestTotalMinor,
    bookingId: row.bookingId,
    repostId: row.repostId,
  });

const requestPage = compilePage((ctx, values, scope) =>
  ownRequests(ctx, values)
    .$if(scope === 'active', (all) => all.where(isOpen))
    .$if(scope === 'past', (all) => all.where('status', '<>', sql.lit('open'))),
);

export async function listOwnRequests(ctx, user, { scope, ...paging }) {
  const page = await requestPage(ctx, { userId: user.id, now: ctx.clock.now(), ...paging }, scope);
  return presentPage(page, (row) => presentOwnRequest(ctx, row));
}

const selectRequest = compileFirst((ctx, values) => ownRequests(ctx, values).where('id', '=', values.id));

export async function showOwnRequest(ctx, user, id) {
  const row = orNotFound(await selectRequest(ctx, { id, userId: user.id, now: ctx.clock.now() }));
  // While the resident waits for so few, it matters that one has joined or left since the posting.
  const waitsForFew = row.status === 'open' && row.quoteCount === 0 && row.providerCount < FEW_PROVIDERS;
  if (waitsForFew) row.providerCount = (await audienceOf(ctx, row)).length;
  return presentOwnRequest(ctx, row);
}

const quotesWithProviders = ({ db }) =>
  db
    .selectFrom('quotes')
    .innerJoin('users', 'users.id', 'quotes.providerId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'quotes.providerId')
    .leftJoin('providerRecords', 'providerRecords.userId', 'quotes.providerId')
    .selectAll('quotes')
    .select(['name', 'avatarPhotoId', 'starsSum', 'reviewCount', 'backgroundCheckedAt', 'jobsDone']);

const presentOffer = (ctx, row) =>
  extend(presentQuote(ctx, row), {
    providerName: row.name,
    providerAvatarUrl: photoUrl(row.avatarPhotoId),
    backgroundCheckedAt: row.backgroundCheckedAt,
    jobsDone: row.jobsDone ?? 0,
    ...ratingOf(row),
  });

const selectQuotes = compileOnce((ctx, { requestId }) =>
  quotesWithProviders(ctx)
    .where('requestId', '=', requestId)
    .where('quotes.status', '<>', sql.lit('withdrawn')),
);

// All of a request's quotes in one list, since a ranking cannot be read in pages.
export async function listQuotes(ctx, user, requestId, { sort }) {
  const [request, rows] = await runTogether(ctx, [
    (ctx) => showOwnRequest(ctx, user, requestId),
    (ctx) => selectQuotes(ctx, { requestId }),
  ]);
  const offers = rows.map((row) => presentOffer(ctx, row));
  return extend(wholeList(sortQuotes(compareQuotes(offers, request), sort)), { request });
}

export async function showQuote(ctx, user, id) {
  const row = orNotFound(await quotesWithProviders(ctx).where('quotes.id', '=', id).executeTakeFirst());
  return { ...presentOffer(ctx, row), request: await showOwnRequest(ctx, user, row.requestId) };
}
