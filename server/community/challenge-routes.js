import { z } from 'zod';
import { CHALLENGE_METRICS } from '#core/challenges.js';
import { limits } from '#core/limits.js';
import { loggedWrite } from '../cases/logged-write.js';
import { pageOf } from '../http/answers.js';
import { code, kg, paging, text, time } from '../http/fields.js';
import { challengeAnswer, challengeTermsAnswer } from './answers.js';
import { changeChallenge, createChallenge, listAllChallenges } from './challenge-terms.js';
import { joinChallenge, listActiveChallenges, listBadges } from './challenges.js';

const terms = z.object({
  title: text(limits.title),
  metric: z.enum(CHALLENGE_METRICS),
  materialCode: code.nullish(),
  goal: kg.describe('In kg, or in pickups'),
  startsAt: time.optional(),
  endsAt: time,
});

export const challengeRoutes = [
  {
    method: 'GET',
    url: '/challenges',
    summary: 'Running challenges with your progress, soonest to end first',
    access: ['resident'],
    query: paging,
    answer: pageOf(challengeAnswer),
    handle: (ctx, { user, query }) => listActiveChallenges(ctx, user, query),
  },
  {
    method: 'GET',
    url: '/challenges/badges',
    summary: 'Challenges whose goal you reached, newest first',
    access: ['resident'],
    query: paging,
    answer: pageOf(challengeAnswer),
    handle: (ctx, { user, query }) => listBadges(ctx, user, query),
  },
  {
    method: 'POST',
    url: '/challenges/:id/join',
    summary: 'Join a challenge; pickups count from now until it ends',
    access: ['resident'],
    answer: challengeAnswer.extend({ challengeId: z.string(), userId: z.string() }),
    handle: async (ctx, { user, params }) => ({
      ...(await joinChallenge(ctx, user, params.id)),
      challengeId: params.id,
      userId: user.id,
    }),
  },
  {
    method: 'GET',
    url: '/admin/challenges',
    summary: 'All challenges, last to end first',
    access: ['admin'],
    query: paging,
    answer: pageOf(challengeTermsAnswer),
    handle: (ctx, { query }) => listAllChallenges(ctx, query),
  },
  loggedWrite({
    method: 'POST',
    url: '/admin/challenges',
    summary: 'Add a challenge, starting now by default',
    action: 'challenge.created',
    body: terms,
    answer: challengeTermsAnswer,
    change: (ctx, { input }) => createChallenge(ctx, input),
  }),
  loggedWrite({
    method: 'PATCH',
    url: '/admin/challenges/:id',
    summary: 'Change a challenge; once someone has joined, only its title and end',
    action: 'challenge.changed',
    body: terms.partial(),
    answer: challengeTermsAnswer,
    change: (ctx, { id, input }) => changeChallenge(ctx, id, input),
  }),
];
