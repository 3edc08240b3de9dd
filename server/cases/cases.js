import { sql } from 'kysely';
import { publishChange } from '../changes/publish.js';
import { compileFirst } from '../db/compiled.js';
import { newId } from '../db/ids.js';
import { runHooks } from '../hooks.js';
import { notifyOperators } from '../notices/notify.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  account_under_review: [
    422,
    'Your account is being checked. You can spend points again once that is done.',
    'نراجع حسابك الآن. يمكنك إنفاق النقاط بعد انتهاء المراجعة.',
  ],
  city_on_hold: [
    422,
    'All balances are being checked against the bank. You can spend points again once that is done.',
    'نطابق الآن كل الأرصدة مع البنك. يمكنك إنفاق النقاط بعد انتهاء المطابقة.',
  ],
});

const publishFreeze = (ctx, userId) => publishChange(ctx, userId ? [userId] : 'everyone', 'wallet');

// One open case per kind and refId: opening it again changes nothing and gives undefined.
// userId is whose case it is; their erasure blanks its details. freezesUser holds their spending and payouts;
// with no userId it holds everyone's, and refunds too.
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
  if (!opened) return undefined;
  await notifyOperators(ctx, 'case_opened', { caseId: opened.id, kind });
  if (freezesUser) await publishFreeze(ctx, userId);
  return opened.id;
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
  for (const { userId } of closed.filter(({ freezesUser }) => freezesUser)) {
    await runHooks(ctx, 'freezeLifted', userId);
    await publishFreeze(ctx, userId);
  }
  return closed;
}

const freezes = ({ db }) =>
  db
    .selectFrom('cases')
    .select(['cases.id', 'cases.userId'])
    .where('cases.closedAt', 'is', null)
    .where('freezesUser', '=', sql.lit(1));

export const cityFreezes = (ctx) => freezes(ctx).where('cases.userId', 'is', null);

// The user's own and the city's. `userId` is a value, or a reference to a column of an outer query.
export const freezesOf = (ctx, userId) =>
  freezes(ctx).where('cases.userId', '=', userId).unionAll(cityFreezes(ctx));

const selectFreeze = compileFirst((ctx, { userId }) => freezesOf(ctx, userId));

export const isFrozen = async (ctx, userId) => Boolean(await selectFreeze(ctx, { userId }));

export const isCityFrozen = async (ctx) => Boolean(await cityFreezes(ctx).executeTakeFirst());

// Whether the gateway must not hear of this transfer now. A user's freeze holds only payouts not yet sent.
export async function isTransferHeld(ctx, { kind, status, userId }) {
  if (kind === 'charge') return false;
  return kind === 'payout' && status === 'created' ? isFrozen(ctx, userId) : isCityFrozen(ctx);
}

export async function requireNotFrozen(ctx, userId) {
  const freeze = await selectFreeze(ctx, { userId });
  if (freeze) throw freeze.userId ? refuse.account_under_review() : refuse.city_on_hold();
}

export async function eraseCaseDetails({ db }, user) {
  await db.updateTable('cases').set({ details: '{}' }).where('userId', '=', user.id).execute();
}
