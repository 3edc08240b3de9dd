import { z } from 'zod';
import { challengeAnswer } from '../community/answers.js';
import { listActiveChallenges } from '../community/challenges.js';
import { impactSummaryAnswer } from '../impact/answers.js';
import { impactSummary } from '../impact/totals.js';
import { countUnread } from '../notices/inbox.js';
import { pickupAnswer } from '../pickups/answers.js';
import { nextAndLastPickup } from '../pickups/reading.js';
import { servicesBriefAnswer, servicesInBrief } from '../services/brief.js';
import { walletAnswer } from '../wallet/answers.js';
import { showWallet } from '../wallet/statement.js';

const CHALLENGES_SHOWN = 2;

const homeAnswer = z.object({
  ...walletAnswer.pick({ pointsBalance: true, isUnderReview: true }).shape,
  nextPickup: pickupAnswer.nullable().describe('The soonest that has not ended'),
  lastPickup: pickupAnswer.nullable().describe('The one booked last'),
  impact: impactSummaryAnswer,
  challenges: z.array(challengeAnswer),
  ...servicesBriefAnswer.shape,
  unread: z.int(),
});

async function showHome(ctx, user) {
  const [{ pointsBalance, isUnderReview }, pickups, impact, challenges, services, unread] = await Promise.all(
    [
      showWallet(ctx, user),
      nextAndLastPickup(ctx, user),
      impactSummary(ctx, user),
      listActiveChallenges(ctx, user, { limit: CHALLENGES_SHOWN }),
      servicesInBrief(ctx, user),
      countUnread(ctx, user),
    ],
  );
  return {
    pointsBalance,
    isUnderReview,
    ...pickups,
    impact,
    challenges: challenges.items,
    ...services,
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
