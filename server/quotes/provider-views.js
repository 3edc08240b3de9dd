// Requests as a provider sees them: no resident, no address and no quote but their own.
import { sql } from 'kysely';
import { VISIT_STATUSES } from '#core/booking-states.js';
import { distanceKm } from '#core/geo.js';
import { findWorkerProfile } from '../accounts/worker-profiles.js';
import { readSettings } from '../city/settings.js';
import { presentPage, readPage, wholeList } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { presentQuote, presentRequest, presentWindow, requestStatus } from './present.js';
import { isOpen, nearPin, reaches } from './reach.js';
import { findRequest } from './requests.js';

export const quotesBy = ({ db }, user) =>
  db.selectFrom('quotes').selectAll().where('providerId', '=', user.id);

export const isSent = (eb) => eb('quotes.status', '=', sql.lit('sent'));

const presentLead = (ctx, profile, request, quote) => ({
  ...presentRequest(ctx, request),
  // A provider who lost the job has no more business with the resident's photos.
  ...(!mayLookCloser(ctx, request, quote) && { photoUrls: [] }),
  distanceKm: Math.round(distanceKm(profile, request) * 10) / 10,
  myQuote: quote ? presentQuote(ctx, quote) : null,
  bookingId: quote?.status === 'accepted' ? request.bookingId : null,
});

const mayLookCloser = (ctx, request, quote) =>
  requestStatus(ctx, request) === 'open' || quote?.status === 'accepted';

// Gives { profile, quote } if the request is in this provider's reach or they have quoted on it.
export async function standingOn(ctx, user, request) {
  const profile = await findWorkerProfile(ctx, user.id);
  const quote = await quotesBy(ctx, user).where('requestId', '=', request.id).executeTakeFirst();
  return quote || reaches(profile, request) ? { profile, quote } : undefined;
}

export async function canSeeRequestPhotos(ctx, user, requestId) {
  const request = await findRequest(ctx, requestId);
  const standing = await standingOn(ctx, user, request);
  return Boolean(standing) && mayLookCloser(ctx, request, standing.quote);
}

// The box that the database searches has corners beyond the radius, so it reads on until the page is full.
async function pageInReach(ctx, profile, { cursor, limit }) {
  const inBox = ctx.db
    .selectFrom('serviceRequests')
    .selectAll()
    .where(isOpen)
    .where('expiresAt', '>', ctx.clock.now())
    .where('category', 'in', JSON.parse(profile.categories))
    .where(nearPin(profile, profile.radiusKm));
  const page = { rows: [], nextCursor: cursor };
  do {
    const next = await readPage(inBox, { cursor: page.nextCursor, limit: limit - page.rows.length });
    page.rows.push(...next.rows.filter((request) => reaches(profile, request)));
    page.nextCursor = next.nextCursor;
  } while (page.nextCursor && page.rows.length < limit);
  return page;
}

async function keyedBy(query, column, ids) {
  const rows = ids.length ? await query.where(column, 'in', ids).execute() : [];
  return new Map(rows.map((row) => [row[column], row]));
}

export async function listInbox(ctx, user, paging) {
  const profile = await findWorkerProfile(ctx, user.id);
  if (profile?.vetStatus !== 'approved') return wholeList([]);
  const page = await pageInReach(ctx, profile, paging);
  const ids = page.rows.map((request) => request.id);
  const quotes = await keyedBy(quotesBy(ctx, user), 'requestId', ids);
  return presentPage(page, (request) => presentLead(ctx, profile, request, quotes.get(request.id)));
}

export async function listQuotedRequests(ctx, user, { scope, ...paging }) {
  const profile = await findWorkerProfile(ctx, user.id);
  const query = quotesBy(ctx, user)
    .$if(scope === 'active', (all) => all.where(isSent))
    .$if(scope === 'past', (all) => all.where('status', '<>', 'sent'));
  const page = await readPage(query, paging);
  const ids = page.rows.map((quote) => quote.requestId);
  const requests = await keyedBy(ctx.db.selectFrom('serviceRequests').selectAll(), 'id', ids);
  return presentPage(page, (quote) => presentLead(ctx, profile, requests.get(quote.requestId), quote));
}

// Comes with what the quote form needs: today's rates, and the windows that the provider is booked for.
export async function showLead(ctx, user, id) {
  const request = orNotFound(await findRequest(ctx, id));
  const { profile, quote } = orNotFound(await standingOn(ctx, user, request));
  const { platformFeeBasisPoints, taxBasisPoints } = await readSettings(ctx);
  const jobs = await ctx.db
    .selectFrom('bookings')
    .select(['id', 'windowStart', 'windowEnd'])
    .where('providerId', '=', user.id)
    .where('closedAt', 'is', null)
    .where('status', 'in', VISIT_STATUSES)
    .orderBy('windowStart')
    .execute();
  return {
    ...presentLead(ctx, profile, request, quote),
    rates: { platformFeeBasisPoints, taxBasisPoints },
    bookedWindows: jobs.map((job) => ({ bookingId: job.id, ...presentWindow(ctx, job) })),
  };
}
