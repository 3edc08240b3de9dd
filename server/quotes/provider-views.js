// Requests as a provider sees them: no resident, no address and no quote but their own.
import { distanceKm } from '#core/distances.js';
import { findWorkerProfile } from '../accounts/worker-profiles.js';
import { readSettings } from '../city/settings.js';
import { presentPage, readPage, wholeList } from '../db/page.js';
import { orNotFound } from '../refusals.js';
import { commitmentsOf } from './diary.js';
import { presentQuote, presentRecord, presentRequest, presentWindow, requestStatus } from './present.js';
import { isOpen, nearPin, reaches } from './reach.js';
import { findRequest, heldQuoteId, isSent, quotesBy } from './rows.js';

// A provider who lost the job, or whose booking was cancelled, has no more business with the photos.
const mayLookCloser = (ctx, request, quote) =>
  requestStatus(ctx, request) === 'open' || (request.status === 'booked' && quote?.status === 'accepted');

const presentLead = (ctx, profile, request, quote) =>
  Object.assign(presentRequest(ctx, request), !mayLookCloser(ctx, request, quote) && { photoUrls: [] }, {
    distanceKm: Math.round(distanceKm(profile, request) * 10) / 10,
    isInvited: request.invitedId === profile.userId,
    myQuote: quote ? presentQuote(ctx, quote) : null,
    changedSinceQuote: JSON.parse(quote?.unconfirmed ?? '[]'),
    lostOn: quote?.lostOn ?? null,
    bookingId: quote?.status === 'accepted' ? request.bookingId : null,
  });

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

// Comes with what the quote form needs: today's rates, the provider's record and their diary.
export async function showLead(ctx, user, id) {
  const request = orNotFound(await findRequest(ctx, id));
  const { profile, quote } = orNotFound(await standingOn(ctx, user, request));
  const { platformFeeBasisPoints, taxBasisPoints } = await readSettings(ctx);
  const record = await ctx.db
    .selectFrom('providerRecords')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirst();
  const booked = await commitmentsOf(ctx, user.id, { except: quote?.id });
  const quoted = await quotesBy(ctx, user)
    .where(isSent)
    .where('requestId', '<>', id)
    .where('windowEnd', '>', ctx.clock.now())
    .execute();
  const spanOf = (job) => ({ ...presentWindow(ctx, job), workMinutes: job.workMinutes });
  return {
    ...presentLead(ctx, profile, request, quote),
    rates: { platformFeeBasisPoints, taxBasisPoints },
    record: presentRecord({ ...profile, ...record }),
    isHeld: quote?.status === 'sent' && (await heldQuoteId(ctx, request)) === quote.id,
    jobsAtOnce: profile.jobsAtOnce,
    bookedWindows: booked.map((job) => ({
      ...spanOf(job),
      bookingId: job.bookingId ?? null,
      startedAt: ctx.iso(job.startedAt ?? null),
    })),
    quotedWindows: quoted.map(spanOf),
  };
}
