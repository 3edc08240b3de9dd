import { hash, randomBytes } from 'node:crypto';
import { DAY, HOUR } from '#core/durations.js';
import { compileFirst } from '../db/compiled.js';

const SESSION_LIFETIME = 365 * DAY;
// Renewing on every call would turn each read into a write.
const RENEWAL_STEP = HOUR;

export const sessionIdOf = (token) => hash('sha256', token, 'base64url');

export async function startSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, dueAt: clock.now() + SESSION_LIFETIME })
    .execute();
  return token;
}

const selectSessionUser = compileFirst(({ db }, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'role',
      'status',
      'name',
      'sessions.id as sessionId',
      'sessions.dueAt as sessionEndsAt',
    ])
    .where('sessions.id', '=', sessionId),
);

export async function findSessionUser(ctx, token) {
  const now = ctx.clock.now();
  const user = await selectSessionUser(ctx, { sessionId: sessionIdOf(token) });
  if (!user || user.sessionEndsAt <= now) return undefined;

  const dueAt = now + SESSION_LIFETIME;
  if (dueAt - user.sessionEndsAt > RENEWAL_STEP) {
    await ctx.db.updateTable('sessions').set({ dueAt }).where('id', '=', user.sessionId).execute();
  }
  return user;
}

export async function endSession({ db }, user) {
  await db.deleteFrom('sessions').where('id', '=', user.sessionId).execute();
}

export async function endAllSessions({ db }, userId) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function endOtherSessions({ db }, user) {
  await db.deleteFrom('sessions').where('userId', '=', user.id).where('id', '<>', user.sessionId).execute();
}
