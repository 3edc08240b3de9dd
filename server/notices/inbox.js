import { sql } from 'kysely';
import { publishChange } from '../changes/publish.js';
import { compileFirst } from '../db/compiled.js';
import { compilePage, presentPage } from '../db/page.js';

const MAX_COUNTED = 100;

const selectUnread = compileFirst(({ db }, { id }) => {
  const unread = db
    .selectFrom('notices')
    .select('userId')
    .where('userId', '=', id)
    .where('readAt', 'is', null);
  return db.selectFrom(unread.limit(sql.lit(MAX_COUNTED)).as('unread')).select(db.fn.countAll().as('count'));
});

export const countUnread = async (ctx, user) => (await selectUnread(ctx, user)).count;

const noticePage = compilePage(({ db }, { userId }) =>
  db.selectFrom('notices').selectAll().where('userId', '=', userId),
);

export async function listNotices(ctx, user, paging) {
  const page = await noticePage(ctx, { userId: user.id, ...paging });
  return {
    ...presentPage(page, ({ id, type, payload, createdAt, readAt }) => ({
      id,
      type,
      payload: JSON.parse(payload),
      createdAt: ctx.iso(createdAt),
      readAt: ctx.iso(readAt),
    })),
    unread: await countUnread(ctx, user),
  };
}

async function markWhere(ctx, user, narrow) {
  const { numUpdatedRows } = await ctx.db
    .updateTable('notices')
    .set({ readAt: ctx.clock.now() })
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .$call(narrow)
    .executeTakeFirst();
  if (numUpdatedRows) await publishChange(ctx, [user.id], 'notice');
}

// Without ids, all of them.
export const markRead = (ctx, user, ids) =>
  markWhere(ctx, user, (all) => (ids ? all.where('id', 'in', ids) : all));

export const markReadAbout = (ctx, user, type, refId) =>
  markWhere(ctx, user, (all) => all.where('type', '=', type).where('payload', 'like', `%"${refId}"%`));

// Kept with the sign-in, so that it goes when the user signs out.
export async function registerDevice({ db }, user, deviceToken) {
  await db.updateTable('sessions').set({ deviceToken }).where('id', '=', user.sessionId).execute();
}

export async function eraseNotices({ db }, user) {
  await db.deleteFrom('notices').where('userId', '=', user.id).execute();
}
