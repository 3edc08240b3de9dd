// A provider's time: what they are booked for, and which of their quotes that leaves no room for.
import { VISIT_STATUSES } from '#core/booking-states.js';
import { causesClash } from '#core/quote-clashes.js';
import { publishChange } from '../changes/publish.js';
import { notify } from '../notices/notify.js';
import { aboutRequest } from './present.js';
import { findRequest, holds, isSent, quotesBy } from './rows.js';

// Taken after the lock of a request or booking. Gives how many jobs the provider can do at once.
export async function lockDiary({ db, dialect }, providerId) {
  const profile = db.selectFrom('workerProfiles').select('jobsAtOnce').where('userId', '=', providerId);
  return (await profile.$call(dialect.lock).executeTakeFirst())?.jobsAtOnce;
}

// Bookings that are still to be done and quotes that a transfer holds, but for the quote named in `except`.
export async function commitmentsOf(ctx, providerId, { except } = {}) {
  const booked = await ctx.db
    .selectFrom('bookings')
    .innerJoin('quotes', 'quotes.id', 'bookings.quoteId')
    .select(['bookings.id as bookingId', 'bookings.windowStart', 'bookings.windowEnd', 'startedAt'])
    .select(['quoteId', 'quotes.workMinutes'])
    .where('bookings.providerId', '=', providerId)
    .where('closedAt', 'is', null)
    .where('bookings.status', 'in', VISIT_STATUSES)
    .orderBy('bookings.windowStart')
    .execute();
  const held = await holds(ctx)
    .innerJoin('quotes', 'quotes.id', 'payments.quoteId')
    .select(['quoteId', 'windowStart', 'windowEnd', 'workMinutes'])
    .where('quotes.providerId', '=', providerId)
    .where(isSent)
    .execute();
  return [...booked, ...held].filter(({ quoteId }) => quoteId !== except);
}

// The diary stays locked, so the answer holds until the commit.
export async function isBusy(ctx, providerId, job) {
  const jobsAtOnce = await lockDiary(ctx, providerId);
  const others = await commitmentsOf(ctx, providerId, { except: job.quoteId });
  return causesClash(job, others, { jobsAtOnce, now: ctx.clock.now() });
}

// Pauses the quotes that can no longer be done, and resumes those that can again.
export async function diaryChanged(ctx, providerId) {
  const capacity = { jobsAtOnce: await lockDiary(ctx, providerId), now: ctx.clock.now() };
  const commitments = await commitmentsOf(ctx, providerId);
  const standing = await quotesBy(ctx, { id: providerId }).where(isSent).execute();
  const isHeld = ({ id }) => commitments.some(({ quoteId }) => quoteId === id);
  const paused = new Set(
    standing.filter((quote) => !isHeld(quote) && causesClash(quote, commitments, capacity)),
  );
  const changed = standing.filter((quote) => paused.has(quote) !== Boolean(quote.pauseId));
  if (!changed.length) return;

  await ctx.db.deleteFrom('pausedQuotes').where('providerId', '=', providerId).execute();
  const pauses = [...paused].map(({ id }) => ({ id, providerId }));
  if (pauses.length) await ctx.db.insertInto('pausedQuotes').values(pauses).execute();
  for (const quote of changed) {
    const request = await findRequest(ctx, quote.requestId);
    await publishChange(ctx, [request.residentId, providerId], 'request', request.id);
    if (paused.has(quote)) await notify(ctx, providerId, 'quote_paused', aboutRequest(request));
  }
  await publishChange(ctx, [providerId], 'inbox');
}

export async function setJobsAtOnce(ctx, user, { jobsAtOnce }) {
  await ctx.db.updateTable('workerProfiles').set({ jobsAtOnce }).where('userId', '=', user.id).execute();
  await diaryChanged(ctx, user.id);
  await publishChange(ctx, [user.id], 'user', user.id);
  return { jobsAtOnce };
}
