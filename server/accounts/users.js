import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { lockRow, setColumns } from '../db/rows.js';
import { runHooks } from '../hooks.js';
import { attachPhoto, deletePhoto, photoUrl } from '../photos/photos.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { findHolder } from './contacts.js';
import { indexName } from './name-search.js';
import { findWorkerProfile, presentWorkerProfile } from './worker-profiles.js';

const refuse = defineRefusals({
  role_already_chosen: [409, 'This account already has a role.', 'سبق اختيار نوع هذا الحساب.'],
});

export const selectUser = ({ db }, id) => db.selectFrom('users').selectAll().where('id', '=', id);

export const lockUser = (ctx, id) => lockRow(ctx, 'users', id);

export async function updateUser(ctx, id, changes) {
  await setColumns(ctx, 'users', id, changes);
  if (changes.name !== undefined) await indexName(ctx, id, changes.name);
  await publishChange(ctx, [id], 'user', id);
}

// A user's status also decides whether their posts are shown, and whether their application is listed.
export async function changeStatus(ctx, id, changes) {
  await updateUser(ctx, id, changes);
  await publishChange(ctx, { role: 'admin' }, 'application', id);
  await runHooks(ctx, 'statusChanged', id);
}

export async function findOrCreateUser(ctx, contact) {
  const { db, clock } = ctx;
  const created = await db
    .insertInto('users')
    .values({ id: newId(), [contact.kind]: contact.value, status: 'active', createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) await db.insertInto('wallets').values({ userId: created.id }).execute();
  return findHolder(ctx, contact);
}

export async function showUser(ctx, id) {
  const user = orNotFound(await selectUser(ctx, id).executeTakeFirst());
  const profile = user.role === 'resident' ? undefined : await findWorkerProfile(ctx, id);
  return {
    id,
    role: user.role,
    status: user.status,
    name: user.name,
    phone: user.phone,
    email: user.email,
    avatarUrl: photoUrl(user.avatarPhotoId),
    mutedNotices: JSON.parse(user.mutedNotices),
    createdAt: ctx.iso(user.createdAt),
    eraseAt: ctx.iso(user.dueAt),
    profile: profile ? presentWorkerProfile(ctx, profile) : null,
  };
}

export async function chooseRole(ctx, user, { name, role }) {
  const current = await lockUser(ctx, user.id);
  // Until they apply, someone who tapped the wrong kind of work can still choose again.
  const isUndecided = current.role === null && current.status === 'active';
  const hasNotApplied = current.status === 'pending' && !(await findWorkerProfile(ctx, user.id));
  if (!isUndecided && !hasNotApplied) throw refuse.role_already_chosen();
  await updateUser(ctx, user.id, { name, role, status: role === 'resident' ? 'active' : 'pending' });
  return showUser(ctx, user.id);
}

export async function editUser(ctx, user, { name, avatarPhotoId, mutedNotices }) {
  const current = await lockUser(ctx, user.id);
  const changes = { name: name ?? current.name, mutedNotices: mutedNotices && JSON.stringify(mutedNotices) };
  if (avatarPhotoId !== undefined && avatarPhotoId !== current.avatarPhotoId) {
    changes.avatarPhotoId =
      avatarPhotoId && (await attachPhoto(ctx, user, avatarPhotoId, { purpose: 'avatar', refId: user.id }));
    await deletePhoto(ctx, current.avatarPhotoId);
  }
  await updateUser(ctx, user.id, changes);
  return showUser(ctx, user.id);
}
