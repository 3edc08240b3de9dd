import { closeCases, openCase } from '../cases/cases.js';
import { setColumns } from '../db/rows.js';
import { REVIEW_INTERVAL } from '../deadlines/failures.js';

const KIND = 'deadline_stuck';
const TABLE = 'deadlineFailures';

const isStillDue = ({ db }, { tableName, rowId, failedAt }) =>
  db
    .selectFrom(tableName)
    .select('id')
    .where('id', '=', rowId)
    .where('dueAt', '<=', failedAt)
    .executeTakeFirst();

// A failure is looked at every minute. It has a case from its second try until its deadline has gone through.
export const failureReviews = {
  table: TABLE,
  async fire(ctx, failure) {
    const { id, tableName, rowId, tries, cause } = failure;
    if (await isStillDue(ctx, failure)) {
      await setColumns(ctx, TABLE, id, { dueAt: ctx.clock.now() + REVIEW_INTERVAL });
      if (tries > 1)
        await openCase(ctx, { kind: KIND, refId: id, details: { table: tableName, rowId, cause } });
    } else {
      await ctx.db.deleteFrom(TABLE).where('id', '=', id).execute();
      await closeCases(ctx, { refId: id, kinds: [KIND], resolution: 'recovered' });
    }
  },
};

export const stuckDeadlineCases = {
  [KIND]: {
    describe: ({ db }, { refId }) =>
      db.selectFrom(TABLE).select(['tries', 'cause']).where('id', '=', refId).executeTakeFirst(),
    actions: {
      retry: {
        summary: 'Its cause is put right: try it now. The case opens again if it still fails',
        run: (ctx, { settled }) =>
          setColumns(ctx, TABLE, settled.refId, { retryAt: 0, dueAt: ctx.clock.now() + REVIEW_INTERVAL }),
      },
    },
  },
};
