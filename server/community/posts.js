import { DAY } from '#core/durations.js';
import { closeCases } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { impactSummary } from '../impact/totals.js';
import { attachPhoto, deletePhoto, photoUrl } from '../photos/photos.js';
import { defineRefusals, orNotFound } from '../refusals.js';

export const REPORT_CASE = 'post_reported';

const MAX_PER_DAY = 100;

const refuse = defineRefusals({
  daily_limit_reached: [
    429,
    `You can do this ${MAX_PER_DAY} times a day. Try again tomorrow.`,
    `يمكنك فعل ذلك ${MAX_PER_DAY} مرة في اليوم. حاول غدًا.`,
  ],
  no_impact_yet: [
    422,
    'You can add an impact card after your first completed pickup.',
    'يمكنك إضافة بطاقة الأثر بعد أول عملية استلام مكتملة.',
  ],
});

export async function requireDailyAllowance({ db, clock }, table, user) {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll().as('count'))
    .where('userId', '=', user.id)
    .where('createdAt', '>', clock.now() - DAY)
    .executeTakeFirst();
  if (count >= MAX_PER_DAY) throw refuse.daily_limit_reached();
}

// Posts are hidden, not removed, while their author is suspended or leaving: keeping the account restores them.
const shownPosts = ({ db }) =>
  db.selectFrom('posts').innerJoin('users', 'users.id', 'posts.userId').where('users.status', '=', 'active');

export const findShownPost = (ctx, id) =>
  shownPosts(ctx).select(['posts.id', 'userId', 'likes']).where('posts.id', '=', id).executeTakeFirst();

// As a subquery it is one look-up per post shown; as a join it could read all of the user's reactions.
const reactionOf = (eb, table, user) =>
  eb
    .selectFrom(table)
    .select('postId')
    .whereRef('postId', '=', 'posts.id')
    .where(`${table}.userId`, '=', user.id);

const feedOf = (ctx, user) =>
  shownPosts(ctx)
    .selectAll('posts')
    .select((eb) => ['name', 'avatarPhotoId', reactionOf(eb, 'postLikes', user).as('ownLike')])
    .where((eb) => eb(reactionOf(eb, 'postReports', user), 'is', null));

const presentPost = (ctx, post) => ({
  id: post.id,
  userId: post.userId,
  author: { name: post.name, avatarUrl: photoUrl(post.avatarPhotoId) },
  text: post.text,
  photoUrl: photoUrl(post.photoId),
  impactSnapshot: JSON.parse(post.impactSnapshot),
  likes: post.likes,
  liked: post.ownLike !== null,
  reported: Boolean(post.reported),
  createdAt: ctx.iso(post.createdAt),
});

export async function listPosts(ctx, user, paging) {
  const page = await readPage(feedOf(ctx, user), paging, { by: 'posts.createdAt', id: 'posts.id' });
  return presentPage(page, (post) => presentPost(ctx, post));
}

async function impactCard(ctx, user) {
  const { co2Kg, kg } = await impactSummary(ctx, user);
  if (!kg) throw refuse.no_impact_yet();
  return JSON.stringify({ co2Kg, kg });
}

export async function createPost(ctx, user, { text, photoId, includeImpact }) {
  await requireDailyAllowance(ctx, 'posts', user);
  const id = newId();
  await ctx.db
    .insertInto('posts')
    .values({
      id,
      userId: user.id,
      text: text ?? '',
      photoId: photoId ? await attachPhoto(ctx, user, photoId, { purpose: 'post', refId: id }) : null,
      impactSnapshot: includeImpact ? await impactCard(ctx, user) : null,
      createdAt: ctx.clock.now(),
    })
    .execute();
  // Not to everyone: a new post would push down what they are reading.
  await publishChange(ctx, [user.id], 'post', id);
  return presentPost(ctx, await feedOf(ctx, user).where('posts.id', '=', id).executeTakeFirst());
}

// Deletes the posts that match, with their photos, likes and reports, and gives them.
export async function removePosts(ctx, match) {
  const removed = await ctx.db
    .deleteFrom('posts')
    .where((eb) => eb.and(match))
    .returning(['id', 'userId', 'photoId', 'reported'])
    .execute();
  for (const { id, photoId, reported } of removed) {
    await deletePhoto(ctx, photoId);
    if (reported) await closeCases(ctx, { refId: id, kinds: [REPORT_CASE], resolution: 'deleted_by_author' });
  }
  if (removed.length > 0) await publishChange(ctx, 'everyone', 'post');
  return removed;
}

export async function publishPostsOf(ctx, userId) {
  const any = ctx.db.selectFrom('posts').select('id').where('userId', '=', userId).limit(1);
  if (await any.executeTakeFirst()) await publishChange(ctx, 'everyone', 'post');
}

export async function deleteOwnPost(ctx, user, id) {
  const [removed] = await removePosts(ctx, { id, userId: user.id });
  orNotFound(removed);
}
