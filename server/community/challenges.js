import { HUNDREDTHS, challengeGain } from '#core/challenges.js';
import { publishChange } from '../changes/publish.js';
import { compileFirst, compileOnce } from '../db/compiled.js';
import { compilePage, presentPage, readPage } from '../db/page.js';
import { lockRow } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  challenge_not_running: [409, 'This challenge is not running now.', 'هذا التحدي غير جارٍ الآن.'],
});

export const presentTerms = (ctx, { id, title, metric, materialCode, goal, startsAt, endsAt }) => ({
  id,
  title,
  metric,
  materialCode,
  goal: goal / HUNDREDTHS,
  startsAt: ctx.iso(startsAt),
  endsAt: ctx.iso(endsAt),
});

const presentChallenge = (ctx, row) =>
  Object.assign(presentTerms(ctx, row), {
    joined: row.joinedAt !== null,
    progress: (row.progress ?? 0) / HUNDREDTHS,
    completedAt: ctx.iso(row.completedAt),
  });

const withEntries = ({ db }, userId) =>
  db
    .selectFrom('challenges')
    .leftJoin('challengeEntries', (join) => join.onRef('challengeId', '=', 'id').on('userId', '=', userId))
    .selectAll('challenges')
    .select(['progress', 'joinedAt', 'completedAt']);

const runningAt = (ctx, userId, time) =>
  withEntries(ctx, userId).where('endsAt', '>', time).where('startsAt', '<=', time);

const runningPage = compilePage((ctx, { userId, now }) => runningAt(ctx, userId, now), {
  orderOf: () => ({ by: 'endsAt', direction: 'asc' }),
});

// Running challenges with the user's progress, soonest to end first. `paging` is { limit, cursor? }.
export async function listActiveChallenges(ctx, user, paging) {
  const page = await runningPage(ctx, { userId: user.id, now: ctx.clock.now(), ...paging });
  return presentPage(page, (row) => presentChallenge(ctx, row));
}

export async function listBadges(ctx, user, paging) {
  const won = withEntries(ctx, user.id).where('completedAt', 'is not', null);
  return presentPage(await readPage(won, paging, { by: 'completedAt' }), (row) => presentChallenge(ctx, row));
}

export async function joinChallenge(ctx, user, id) {
  const { startsAt, endsAt } = await lockRow(ctx, 'challenges', id);
  const now = ctx.clock.now();
  if (now < startsAt || now >= endsAt) throw refuse.challenge_not_running();
  await ctx.db
    .insertInto('challengeEntries')
    .values({ challengeId: id, userId: user.id, joinedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publishChange(ctx, [user.id], 'challenge', id);
  return presentChallenge(ctx, await withEntries(ctx, user.id).where('id', '=', id).executeTakeFirst());
}

// With a condition on the entry, SQLite would start from every challenge that the user ever joined.
const selectRunning = compileOnce((ctx, { userId, collectedAt }) =>
  runningAt(ctx, userId, collectedAt).orderBy('endsAt').orderBy('id'),
);

const updateEntry = ({ db }, { challengeId, userId }) =>
  db.updateTable('challengeEntries').where('challengeId', '=', challengeId).where('userId', '=', userId);

const addProgress = compileFirst((ctx, entry) =>
  updateEntry(ctx, entry)
    .set((eb) => ({ progress: eb('progress', '+', entry.gain) }))
    .returning(['progress', 'completedAt']),
);

// Only collectedAt decides what a pickup counts for, so a late sync and a later correction both find the
// same challenges. A correction that drops below the goal takes the badge back.
export async function advanceChallenges(ctx, collection) {
  const { userId, collectedAt } = collection;
  for (const challenge of await selectRunning(ctx, collection)) {
    const hadJoined = challenge.joinedAt !== null && challenge.joinedAt <= collectedAt;
    const gain = hadJoined && challengeGain(challenge, collection);
    if (!gain) continue;
    const entry = { challengeId: challenge.id, userId, gain };
    const { progress, completedAt } = await addProgress(ctx, entry);
    await publishChange(ctx, [userId], 'challenge', challenge.id);

    const isReached = progress >= challenge.goal;
    if (isReached === (completedAt !== null)) continue;
    await updateEntry(ctx, entry)
      .set({ completedAt: isReached ? collectedAt : null })
      .execute();
    const news = isReached ? 'challenge_completed' : 'challenge_badge_withdrawn';
    await notify(ctx, userId, news, { challengeId: challenge.id });
  }
}

export async function eraseEntries({ db }, user) {
  await db.deleteFrom('challengeEntries').where('userId', '=', user.id).execute();
}
