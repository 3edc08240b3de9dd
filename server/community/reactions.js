import { openCase } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { lockRow, updateRow } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { photoUrl } from '../photos/photos.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { REPORT_CASE, findShownPost, removePosts, requireDailyAllowance } from './posts.js';

const REASONS_SHOWN = 20;

const refuse = defineRefusals({
  own_post: [422, 'This post is yours. You can delete it instead.', 'هذا منشورك. يمكنك حذفه بدلًا من ذلك.'],
});

async function lockShownPost(ctx, id) {
  await lockRow(ctx, 'posts', id);
  return orNotFound(await findShownPost(ctx, id));
}

const addOnce = ({ db }, table, reaction) =>
  db
    .insertInto(table)
    .values(reaction)
    .onConflict((conflict) => conflict.doNothing());

export async function setLike(ctx, user, id, liked) {
  const post = await lockShownPost(ctx, id);
  const like = { postId: id, userId: user.id };
  const change = liked
    ? addOnce(ctx, 'postLikes', like)
    : ctx.db.deleteFrom('postLikes').where((eb) => eb.and(like));
  const changed = await change.returning('postId').execute();
  const likes = post.likes + (liked ? changed.length : -changed.length);
  await updateRow(ctx, 'posts', id, { likes });
  await publishChange(ctx, [post.userId], 'post', id);
  return { id, likes, liked };
}

export async function reportPost(ctx, user, id, { reason }) {
  const post = await lockShownPost(ctx, id);
  if (post.userId === user.id) throw refuse.own_post();
  await requireDailyAllowance(ctx, 'postReports', user);
  const report = { postId: id, userId: user.id, reason, createdAt: ctx.clock.now() };
  if (!(await addOnce(ctx, 'postReports', report).returning('postId').executeTakeFirst())) return;
  await updateRow(ctx, 'posts', id, { reported: 1 });
  await publishChange(ctx, [user.id], 'post', id);
  // Not the author's own case: a stranger's report must not hold up their erasure.
  await openCase(ctx, { kind: REPORT_CASE, refId: id });
}

export const reportCases = {
  [REPORT_CASE]: {
    async describe({ db }, { refId }) {
      const post = await db.selectFrom('posts').selectAll().where('id', '=', refId).executeTakeFirst();
      const reports = await db
        .selectFrom('postReports')
        .select(['reason', db.fn.countAll().over().as('count')])
        .where('postId', '=', refId)
        .orderBy('createdAt', 'desc')
        .limit(REASONS_SHOWN)
        .execute();
      return (
        post && {
          authorId: post.userId,
          text: post.text,
          photoUrl: photoUrl(post.photoId),
          reports: reports[0]?.count ?? 0,
          reasons: reports.map((report) => report.reason).filter(Boolean),
        }
      );
    },
    actions: {
      remove: {
        summary: 'Delete the post and tell its author',
        async run(ctx, { settled }) {
          for (const { userId } of await removePosts(ctx, { id: settled.refId })) {
            await notify(ctx, userId, 'post_removed');
          }
        },
      },
      keep: {
        summary: 'Leave the post up; it stays hidden from those who reported it',
        run: (ctx, { settled }) => updateRow(ctx, 'posts', settled.refId, { reported: 0 }),
      },
    },
  },
};

export async function eraseReactions({ db }, user) {
  await db
    .updateTable('posts')
    .set((eb) => ({ likes: eb('likes', '-', 1) }))
    .where('id', 'in', db.selectFrom('postLikes').select('postId').where('postLikes.userId', '=', user.id))
    .execute();
  for (const table of ['postLikes', 'postReports']) {
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
}
