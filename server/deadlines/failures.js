// A deadline that throws stays due, and rests twice as long after each try. health/ tells the operator.
import { MINUTE, SECOND } from '#core/durations.js';
import { newId } from '../db/ids.js';
import { scrub } from '../log.js';

const LONGEST_REST = 10 * MINUTE;
export const REVIEW_INTERVAL = MINUTE;

const failuresIn = ({ db }, tableName) =>
  db.selectFrom('deadlineFailures').where('tableName', '=', tableName);

export const restingRows = (ctx, tableName) =>
  failuresIn(ctx, tableName).select('rowId').where('retryAt', '>', ctx.clock.now());

export async function recordFailure(ctx, tableName, rowId, error) {
  const earlier = await failuresIn(ctx, tableName)
    .select('tries')
    .where('rowId', '=', rowId)
    .executeTakeFirst();
  const [tries, failedAt] = [(earlier?.tries ?? 0) + 1, ctx.clock.now()];
  const retryAt = failedAt + Math.min(2 ** tries * SECOND, LONGEST_REST);
  const latest = { tries, failedAt, retryAt, cause: scrub(error?.message ?? error) };
  await ctx.db
    .insertInto('deadlineFailures')
    .values({ id: newId(), tableName, rowId, dueAt: failedAt + REVIEW_INTERVAL, ...latest })
    .onConflict((conflict) => conflict.columns(['tableName', 'rowId']).doUpdateSet(latest))
    .execute();
}
