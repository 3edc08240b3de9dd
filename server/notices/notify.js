import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { compileInsert } from '../db/rows.js';
import { planOutreach } from './outreach.js';

const NOTICE_LIFETIME = 90 * DAY;

const insertNotices = compileInsert('notices');

// Stores a notice. It is worded when it is shown or sent, so a payload holds ids, codes, numbers and times,
// and never anyone's name, street or text. It opens its record, unless it names a `screen`.
export async function notifyAll(ctx, userIds, type, payload = {}) {
  const createdAt = ctx.clock.now();
  const notice = { type, payload: JSON.stringify(payload), createdAt, dueAt: createdAt + NOTICE_LIFETIME };
  await insertNotices(
    ctx,
    userIds.map((userId) => ({ id: newId(), userId, ...notice })),
  );
  await publishChange(ctx, userIds, 'notice');
  await planOutreach(ctx, userIds, type);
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
