// The end of the bidding: every quote that still stands is declined, and its provider is told.
import { lostOn } from '#core/ranking.js';
import { publishChange } from '../changes/publish.js';
import { runHooks } from '../hooks.js';
import { notifyAll } from '../notices/notify.js';
import { diaryChanged } from './diary.js';
import { spreadNews } from './news.js';
import { aboutRequest, presentOffer, presentRequest } from './present.js';
import { isSent, offersOn, sentQuotesOn, updateQuote, updateRequest } from './rows.js';

async function endBidding(ctx, request, changes) {
  await updateRequest(ctx, request.id, { ...changes, dueAt: null });
  const declined = await sentQuotesOn(ctx, request);
  await ctx.db
    .updateTable('quotes')
    .set({ status: 'declined', dueAt: null })
    .where('requestId', '=', request.id)
    .where(isSent)
    .execute();
  // Whoever has heard that their quote lapsed needs no second word.
  const waiting = declined.filter(({ dueAt }) => dueAt !== null).map(({ providerId }) => providerId);
  await notifyAll(ctx, waiting, 'quote_declined', { ...aboutRequest(request), reason: changes.status });
  await publishChange(
    ctx,
    declined.map(({ providerId }) => providerId),
    'request',
    request.id,
  );
  await spreadNews(ctx, { ...request, ...changes });
}

// For a request that was cancelled or has expired.
export async function closeRequest(ctx, request, status) {
  await endBidding(ctx, request, { status });
  await runHooks(ctx, 'requestClosed', { ...request, status });
}

function causeOfLoss(loser, winner, request) {
  if (loser.isLapsed) return 'lapsed';
  return loser.isPaused || loser.isUnconfirmed ? 'waiting' : lostOn(loser, winner, request);
}

async function recordLosses(ctx, request, winnerId) {
  const offers = (await offersOn(ctx, { requestId: request.id })).map((row) => presentOffer(ctx, row));
  const [winner, wanted] = [offers.find(({ id }) => id === winnerId), presentRequest(ctx, request)];
  const losers = {};
  for (const offer of offers) {
    if (offer !== winner) (losers[causeOfLoss(offer, winner, wanted)] ??= []).push(offer.id);
  }
  for (const [cause, ids] of Object.entries(losers)) {
    await ctx.db.updateTable('quotes').set({ lostOn: cause }).where('id', 'in', ids).execute();
  }
}

// For a request whose booking has just been stored.
export async function awardRequest(ctx, request, quote, bookingId) {
  await recordLosses(ctx, request, quote.id);
  await updateQuote(ctx, quote.id, { status: 'accepted', dueAt: null });
  await endBidding(ctx, request, { status: 'booked', bookingId });
  await publishChange(ctx, [quote.providerId], 'request', request.id);
  await diaryChanged(ctx, quote.providerId);
}
