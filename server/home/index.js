import { z } from 'zod';
import { challengeAnswer } from '../community/answers.js';
import { listActiveChallenges } from '../community/challenges.js';
import { compileFirst } from '../db/compiled.js';
import { runTogether } from '../db/together.js';
import { impactSummaryAnswer } from '../impact/answers.js';
import { impactSummary } from '../impact/totals.js';
import { countUnread } from '../notices/inbox.js';
import { pickupAnswer } from '../pickups/answers.js';
import { listPickups, showMostPressing } from '../pickups/reading.js';
import { bookingAnswer } from '../bookings/answers.js';
import { ownRequestAnswer } from '../quotes/answers.js';
import { listBookings } from '../bookings/views.js';
import { listOwnRequests } from '../quotes/resident-views.js';
import { walletAnswer } from '../wallet/answers.js';
import { showWallet } from '../wallet/statement.js';

const CHALLENGES_SHOWN = 2;
const SERVICES_SHOWN = { scope: 'active', limit: 3 };

const homeAnswer = z.object({
  ...walletAnswer.pick({ pointsBalance: true, isUnderReview: true }).shape,
  cheapestOfferPoints: z.int().nullable().describe('Among the partner offers that can be had'),
  nextPickup: pickupAnswer
    .nullable()
    .describe('The one with a collector at the door or on the way, or else the soonest'),
  lastPickup: pickupAnswer.nullable().describe('The one booked last'),
  impact: impactSummaryAnswer,
  challenges: z.array(challengeAnswer),
  requests: z.array(ownRequestAnswer).describe('The newest that are open'),
  bookings: z.array(bookingAnswer).describe('The soonest that are active'),
  unread: z.int(),
});

const selectCheapestOffer = compileFirst(({ db }, { now }) =>
  db
    .selectFrom('offers')
    .select(db.fn.min('pointsCost').as('points'))
    .where('endsAt', '>', now)
    .where('stock', '>', 0),
);

async function showHome(ctx, user) {
  const [wallet, nextPickup, lastPickup, impact, challenges, requests, bookings, unread, offer] =
    await runTogether(ctx, [
      (ctx) => showWallet(ctx, user),
      (ctx) => showMostPressing(ctx, user),
      (ctx) => listPickups(ctx, user, { scope: 'all', limit: 1 }),
      (ctx) => impactSummary(ctx, user),
      (ctx) => listActiveChallenges(ctx, user, { limit: CHALLENGES_SHOWN }),
      (ctx) => listOwnRequests(ctx, user, SERVICES_SHOWN),
      (ctx) => listBookings(ctx, user, SERVICES_SHOWN),
      (ctx) => countUnread(ctx, user),
      (ctx) => selectCheapestOffer(ctx, { now: ctx.clock.now() }),
    ]);
  return {
    pointsBalance: wallet.pointsBalance,
    isUnderReview: wallet.isUnderReview,
    cheapestOfferPoints: offer.points,
    nextPickup,
    lastPickup: lastPickup.items[0] ?? null,
    impact,
    challenges: challenges.items,
    requests: requests.items,
    bookings: bookings.items,
    unread,
  };
}

const routes = [
  {
    method: 'GET',
    url: '/home',
    summary: "All that a resident's Home shows, in one answer",
    access: ['resident'],
    answer: homeAnswer,
    handle: (ctx, { user }) => showHome(ctx, user),
  },
];

export default { routes };
