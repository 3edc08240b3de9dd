import { logAction } from '../cases/action-log.js';
import { runHooks } from '../hooks.js';
import { notify } from '../notices/notify.js';
import { defineRefusals } from '../refusals.js';
import { changeStatus, lockUser, showUser } from './users.js';
import { findWorkerProfile } from './worker-profiles.js';

const refuse = defineRefusals({
  account_inactive: [403, 'Your account is no longer active.', 'حسابك لم يعد نشطًا.'],
  cannot_suspend_self: [422, 'You cannot suspend your own account.', 'لا يمكنك إيقاف حسابك.'],
  already_suspended: [409, 'This account is already suspended.', 'هذا الحساب موقوف بالفعل.'],
  not_suspended: [409, 'This account is not suspended.', 'هذا الحساب غير موقوف.'],
});

// Comes before any new work, so that a suspension or a deletion request either stops it or finds it.
export async function lockActiveUser(ctx, { id }) {
  if ((await lockUser(ctx, id)).status !== 'active') throw refuse.account_inactive();
}

// While deletion is requested, a suspension applies to the status that keeping the account would restore.
const standingColumn = (user) => (user.status === 'deletion_requested' ? 'statusBeforeDeletion' : 'status');

async function changeStanding(ctx, operator, user, { standing, event, note }) {
  await changeStatus(ctx, user.id, { [standingColumn(user)]: standing });
  await notify(ctx, user.id, `account_${event}`);
  await logAction(ctx, operator, { action: `account.${event}`, refId: user.id, note });
  return showUser(ctx, user.id);
}

export async function suspendUser(ctx, operator, userId, { note }) {
  if (userId === operator.id) throw refuse.cannot_suspend_self();
  const user = await lockUser(ctx, userId);
  if (user[standingColumn(user)] === 'suspended') throw refuse.already_suspended();
  await runHooks(ctx, 'stopWork', user);
  return changeStanding(ctx, operator, user, { standing: 'suspended', event: 'suspended', note });
}

export async function reinstateUser(ctx, operator, userId, { note }) {
  const user = await lockUser(ctx, userId);
  if (user[standingColumn(user)] !== 'suspended') throw refuse.not_suspended();
  const needsVetting =
    ['collector', 'provider'].includes(user.role) &&
    (await findWorkerProfile(ctx, userId))?.vetStatus !== 'approved';
  return changeStanding(ctx, operator, user, {
    standing: needsVetting ? 'pending' : 'active',
    event: 'reinstated',
    note,
  });
}
