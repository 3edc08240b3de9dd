import { z } from 'zod';
import { CHALLENGE_METRICS } from '#core/challenges.js';
import { instant } from '../http/answers.js';
import { weightsAnswer } from '../impact/answers.js';

export const challengeTermsAnswer = z.object({
  id: z.string(),
  title: z.string(),
  metric: z.enum(CHALLENGE_METRICS),
  materialCode: z.string().nullable(),
  goal: z.number().describe('In kg, or in pickups'),
  startsAt: instant,
  endsAt: instant,
});

export const challengeAnswer = challengeTermsAnswer.extend({
  joined: z.boolean(),
  progress: z.number(),
  completedAt: instant.nullable().describe('When the badge was earned'),
});

export const likesAnswer = z.object({ id: z.string(), likes: z.int(), liked: z.boolean() });

export const postAnswer = likesAnswer.extend({
  userId: z.string(),
  author: z.object({ name: z.string(), avatarUrl: z.string().nullable() }),
  text: z.string(),
  photoUrl: z.string().nullable(),
  impactSnapshot: weightsAnswer.nullable(),
  reported: z.boolean().describe('Whether a report on it is waiting for the operator'),
  createdAt: instant,
});
