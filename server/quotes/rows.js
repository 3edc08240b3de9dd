// The queries on requests and quotes that the operations and views share.
import { sql } from 'kysely';
import { compileOnce } from '../db/compiled.js';
import { setColumns } from '../db/rows.js';
import { isOpen } from './reach.js';

export const findRequest = ({ db }, id) =>
  db.selectFrom('serviceRequests').selectAll().where('id', '=', id).executeTakeFirst();

export const updateRequest = (ctx, id, changes) => setColumns(ctx, 'serviceRequests', id, changes);

export const openRequestsOf = ({ db }, residentId) =>
  db
    .selectFrom('serviceRequests')
    .select(['id', 'addressId'])
    .where('residentId', '=', residentId)
    .where(isOpen)
    .execute();

export const isSent = (eb) => eb('quotes.status', '=', sql.lit('sent'));

const quotes = ({ db }) =>
  db
    .selectFrom('quotes')
    .selectAll('quotes')
    .select((eb) =>
      eb.selectFrom('pausedQuotes').select('id').whereRef('pausedQuotes.id', '=', 'quotes.id').as('pauseId'),
    );

export const quotesBy = (ctx, user) => quotes(ctx).where('providerId', '=', user.id);

export const sentQuotesOn = (ctx, request) =>
  quotes(ctx).where('requestId', '=', request.id).where(isSent).execute();

export const updateQuote = (ctx, id, changes) => setColumns(ctx, 'quotes', id, changes);

// Quotes with what the resident is told of their providers.
const offers = (ctx) =>
  quotes(ctx)
    .innerJoin('users', 'users.id', 'quotes.providerId')
    .innerJoin('workerProfiles', 'workerProfiles.userId', 'quotes.providerId')
    .leftJoin('providerRecords', 'providerRecords.userId', 'quotes.providerId')
    .select(['name', 'avatarPhotoId', 'users.status as providerStatus', 'backgroundCheckedAt'])
    .select(['starsSum', 'reviewCount', 'customerCount', 'customerStars', 'noShows', 'jobsDone']);

export const findOffer = (ctx, id) => offers(ctx).where('quotes.id', '=', id).executeTakeFirst();

export const offersOn = compileOnce((ctx, { requestId }) =>
  offers(ctx).where('requestId', '=', requestId).where('quotes.status', '<>', sql.lit('withdrawn')),
);

// The transfers that are awaited. Each holds a quote and its time.
export const holds = ({ db, clock }) =>
  db
    .selectFrom('payments')
    .where('payments.status', '=', sql.lit('pending'))
    .where('payments.method', '=', 'transfer')
    .where('payments.dueAt', '>', clock.now());

export const heldQuoteId = async (ctx, request) =>
  (await holds(ctx).select('quoteId').where('requestId', '=', request.id).executeTakeFirst())?.quoteId;
