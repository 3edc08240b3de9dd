import { sql } from 'kysely';
import { newId } from '../db/ids.js';
import { compileInsert } from '../db/rows.js';

const insertNotices = compileInsert('notices');

// Stores a notice for the app to show. The app words it, so a payload holds ids, codes, numbers and times,
// and never anyone's name or text.
export async function notifyAll(ctx, userIds, type, payload = {}) {
  const notice = { type, payload: JSON.stringify(payload), createdAt: ctx.clock.now() };
  await insertNotices(
    ctx,
    userIds.map((userId) => ({ id: newId(), userId, ...notice })),
  );
}

export const notify = (ctx, userId, type, payload) => notifyAll(ctx, [userId], type, payload);

export async function notifyOperators(ctx, type, payload) {
  const operators = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', sql.lit('admin'))
    .execute();
  await notifyAll(
    ctx,
    operators.map((operator) => operator.id),
    type,
    payload,
  );
}
