import { DAY } from '#core/durations.js';
import { eraseActionNotes } from '../cases/action-log.js';
import { closeCases, openCase, openCases } from '../cases/cases.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { runHooks } from '../hooks.js';
import { eraseStoredAnswers } from '../outcomes/erasure.js';
import { defineRefusals } from '../refusals.js';
import { endAllSessions } from '../sessions/sessions.js';
import { changeStatus, lockUser, selectUser, showUser, updateUser } from './users.js';

const GRACE_PERIOD = 30 * DAY;
const RETRY_WHILE_BLOCKED = DAY;
const CASE_KIND = 'deletion_blocked';

const refuse = defineRefusals({
  deletion_not_requested: [409, 'This account is not waiting to be deleted.', 'هذا الحساب لا ينتظر الحذف.'],
});

export const outstandingFor = async (ctx, user) =>
  Object.assign({}, ...(await runHooks(ctx, 'outstanding', user)));

async function erasureBlockers(ctx, user) {
  const otherCases = await openCases(ctx)
    .where('userId', '=', user.id)
    .where('kind', '<>', CASE_KIND)
    .execute();
  return [
    ...(await runHooks(ctx, 'erasureBlockers', user)).flat(),
    ...otherCases.map(({ id }) => `Case ${id} is open`),
  ];
}

// True if something must be settled first, in which case the operator has a case for it.
async function flagIfBlocked(ctx, user) {
  const isBlocked = (await erasureBlockers(ctx, user)).length > 0;
  if (isBlocked) await openCase(ctx, { kind: CASE_KIND, refId: user.id, userId: user.id });
  return isBlocked;
}

// For a credit that may reach someone who has left. The lock makes an erasure come wholly before or after it.
export async function flagIfErased(ctx, userId) {
  const user = await lockUser(ctx, userId);
  if (user.erasedAt !== null) await flagIfBlocked(ctx, user);
}

const closeDeletionCase = (ctx, user, resolution) =>
  closeCases(ctx, { refId: user.id, kinds: [CASE_KIND], resolution });

export async function requestDeletion(ctx, { id }) {
  const user = await lockUser(ctx, id);
  if (user.status !== 'deletion_requested') {
    await changeStatus(ctx, id, {
      status: 'deletion_requested',
      statusBeforeDeletion: user.status,
      dueAt: ctx.clock.now() + GRACE_PERIOD,
    });
    await runHooks(ctx, 'stopWork', user);
    // The gateway has the refunds by then, so only what is really left makes a case.
    ctx.afterCommit((ctx) => flagIfBlocked(ctx, user));
  }
  await endAllSessions(ctx, id);
  return showUser(ctx, id);
}

async function erase(ctx, user) {
  const { db } = ctx;
  await eraseActionNotes(ctx, user);
  await eraseStoredAnswers(ctx, user);
  await runHooks(ctx, 'eraseAccount', user);
  for (const table of ['sessions', 'addresses', 'workerProfiles']) {
    await db.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await closeDeletionCase(ctx, user, 'erased');
  const nobody = { name: null, phone: null, email: null, avatarPhotoId: null, statusBeforeDeletion: null };
  await updateUser(ctx, user.id, { ...nobody, erasedAt: ctx.clock.now() });
}

export const erasures = {
  table: 'users',
  async fire(ctx, user) {
    if (await flagIfBlocked(ctx, user))
      await updateUser(ctx, user.id, { dueAt: ctx.clock.now() + RETRY_WHILE_BLOCKED });
    else await erase(ctx, user);
  },
};

export async function keepAccount(ctx, { id }) {
  const user = await lockCurrent(ctx, erasures, id);
  if (!user.statusBeforeDeletion) throw refuse.deletion_not_requested();
  await changeStatus(ctx, id, { status: user.statusBeforeDeletion, statusBeforeDeletion: null, dueAt: null });
  await closeDeletionCase(ctx, user, 'account_kept');
  return showUser(ctx, id);
}

export const deletionCases = {
  [CASE_KIND]: {
    async describe(ctx, { userId }) {
      const user = await selectUser(ctx, userId).executeTakeFirst();
      const { name, phone, email } = user;
      return { name, phone, email, eraseAt: ctx.iso(user.dueAt), blockers: await erasureBlockers(ctx, user) };
    },
    actions: {
      pay_out: {
        summary: 'Pay out the cash still owed',
        run: async (ctx, { settled }) => runHooks(ctx, 'payOutBalance', await lockUser(ctx, settled.userId)),
      },
      acknowledge: { summary: 'Close the case; it opens again if anything is left on the day of erasure' },
    },
  },
};
