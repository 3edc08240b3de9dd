import { compileFirst } from '../db/compiled.js';
import { newId } from '../db/ids.js';
import { runHooks } from '../hooks.js';
import { notifyOperators } from '../notices/notify.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  account_under_review: [
    422,
    'A large pickup of yours is being checked. You can spend points again once that is done.',
    'نراجع الآن عملية استلام كبيرة تخصك. يمكنك إنفاق النقاط بعد انتهاء المراجعة.',
  ],
});

// One open case per kind and refId: opening it again changes nothing and gives undefined.
// userId is whose case it is; their erasure blanks its details. freezesUser holds their spending and payouts.
export async function openCase(ctx, { kind, refId, userId = null, freezesUser = false, details = {} }) {
  const opened = await ctx.db
    .insertInto('cases')
    .values({
      id: newId(),
      kind,
      refId,
      userId,
      freezesUser: Number(freezesUser),
      details: JSON.stringify(details),
      createdAt: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (opened) await notifyOperators(ctx, 'case_opened', { caseId: opened.id, kind });
  return opened?.id;
}

export const openCases = ({ db }) => db.selectFrom('cases').selectAll().where('closedAt', 'is', null);

// Closes the open cases of these kinds on refId, and gives them.
export async function closeCases(ctx, { refId, kinds, resolution }) {
  const closed = await ctx.db
    .updateTable('cases')
    .set({ closedAt: ctx.clock.now(), resolution })
    .where('refId', '=', refId)
    .where('kind', 'in', kinds)
    .where('closedAt', 'is', null)
    .returningAll()
    .execute();
  for (const { userId, freezesUser } of closed) if (freezesUser) await runHooks(ctx, 'freezeLifted', userId);
  return closed;
}

// `userId` is a value, or a reference to a column of an outer query.
export const freezesOf = (ctx, userId) =>
  openCases(ctx)
    .clearSelect()
    .select('cases.id')
    .where('cases.userId', '=', userId)
    .where('freezesUser', '=', 1);

const selectFreeze = compileFirst((ctx, { userId }) => freezesOf(ctx, userId));

export const isFrozen = async (ctx, userId) => Boolean(await selectFreeze(ctx, { userId }));

export async function requireNotFrozen(ctx, userId) {
  if (await isFrozen(ctx, userId)) throw refuse.account_under_review();
}

export async function eraseCaseDetails({ db }, user) {
  await db.updateTable('cases').set({ details: '{}' }).where('userId', '=', user.id).execute();
}
