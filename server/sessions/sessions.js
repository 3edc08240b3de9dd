import { hash, randomBytes } from 'node:crypto';
import { DAY } from '#core/durations.js';
import { publishChange } from '../changes/publish.js';
import { compileFirst } from '../db/compiled.js';

const SESSION_LIFETIME = 365 * DAY;
// Renewing on every call would turn each read into a write.
const RENEWAL_STEP = DAY;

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

// With a year in hand, a renewal that fails, as on a full disk, must not fail the read that prompted it.
const renew = ({ db, log }, id, dueAt) =>
  db
    .updateTable('sessions')
    .set({ dueAt })
    .where('id', '=', id)
    .execute()
    .catch((err) => log.debug({ err }, 'a sign-in was not renewed'));

const renewing = new Set();

export async function findSessionUser(ctx, token) {
  const [now, sessionId] = [ctx.clock.now(), sessionIdOf(token)];
  const user = await selectSessionUser(ctx, { sessionId });
  if (!user || user.sessionEndsAt <= now) return undefined;

  const dueAt = now + SESSION_LIFETIME;
  if (dueAt - user.sessionEndsAt > RENEWAL_STEP && !renewing.has(sessionId)) {
    renewing.add(sessionId);
    // Not awaited, or the read would wait for whoever holds the write lock.
    renew(ctx, sessionId, dueAt).then(() => renewing.delete(sessionId));
  }
  return user;
}

// A change to a user has each of their sockets checked, which closes those whose sign-in has gone.
async function endSessions(ctx, userId, narrow = (all) => all) {
  await narrow(ctx.db.deleteFrom('sessions').where('userId', '=', userId)).execute();
  await publishChange(ctx, [userId], 'user', userId);
}

export const endSession = (ctx, { id, sessionId }) =>
  endSessions(ctx, id, (all) => all.where('id', '=', sessionId));

export const endOtherSessions = (ctx, { id, sessionId }) =>
  endSessions(ctx, id, (all) => all.where('id', '<>', sessionId));

export const endAllSessions = (ctx, userId) => endSessions(ctx, userId);

export const expiredSessions = {
  table: 'sessions',
  fire: (ctx, { id, userId }) => endSession(ctx, { id: userId, sessionId: id }),
};
