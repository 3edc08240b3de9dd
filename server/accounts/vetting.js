import { sql } from 'kysely';
import { logAction } from '../cases/action-log.js';
import { publishChange } from '../changes/publish.js';
import { cityDate } from '../city/time.js';
import { presentPage, readPage } from '../db/page.js';
import { notify, notifyOperators } from '../notices/notify.js';
import { attachPhoto, deletePhoto } from '../photos/photos.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { lockUser, showUser, updateUser } from './users.js';
import { findWorkerProfile, presentWorkerProfile, workAreaColumns } from './worker-profiles.js';

const refuse = defineRefusals({
  already_approved: [409, 'Your application is already approved.', 'تمت الموافقة على طلبك بالفعل.'],
  work_area_missing: [
    422,
    'A provider needs at least one category and a radius.',
    'يحتاج مقدّم الخدمة إلى فئة واحدة على الأقل ونطاق عمل.',
  ],
  application_not_waiting: [
    409,
    'This application is not waiting for a decision.',
    'هذا الطلب لا ينتظر قرارًا.',
  ],
  check_date_in_future: [
    422,
    'The background check cannot be dated after today.',
    'لا يمكن أن يكون تاريخ فحص السجل بعد اليوم.',
  ],
});

async function publishApplication(ctx, userId) {
  await publishChange(ctx, [userId], 'user', userId);
  await publishChange(ctx, { role: 'admin' }, 'application', userId);
}

export async function submitApplication(ctx, user, { idPhotoId: uploadedId, ...area }) {
  await lockUser(ctx, user.id);
  const earlier = await findWorkerProfile(ctx, user.id);
  if (earlier?.vetStatus === 'approved') throw refuse.already_approved();
  if (user.role === 'provider' && !(area.categories && area.radiusKm)) throw refuse.work_area_missing();

  const idPhotoId = await attachPhoto(ctx, user, uploadedId, { purpose: 'identity', refId: user.id });
  if (earlier?.idPhotoId !== idPhotoId) await deletePhoto(ctx, earlier?.idPhotoId);

  const application = {
    ...(await workAreaColumns(ctx, user, area)),
    idPhotoId,
    vetStatus: 'pending',
    rejectionReason: null,
    submittedAt: ctx.clock.now(),
  };
  await ctx.db
    .insertInto('workerProfiles')
    .values({ userId: user.id, ...application })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(application))
    .execute();
  if (earlier?.vetStatus !== 'pending')
    await notifyOperators(ctx, 'application_submitted', { userId: user.id });
  await publishApplication(ctx, user.id);
  return showUser(ctx, user.id);
}

export async function listApplications(ctx, paging) {
  const waiting = ctx.db
    .selectFrom('workerProfiles')
    .innerJoin('users', 'users.id', 'workerProfiles.userId')
    .selectAll('workerProfiles')
    .select(['role', 'name', 'phone', 'email'])
    .where('vetStatus', '=', sql.lit('pending'))
    .where('status', '=', 'pending');
  const page = await readPage(waiting, paging, { by: 'submittedAt', id: 'userId', direction: 'asc' });
  return presentPage(page, ({ role, name, phone, email, ...profile }) => ({
    role,
    name,
    phone,
    email,
    ...presentWorkerProfile(ctx, profile),
  }));
}

async function decide(ctx, operator, userId, { decision, note, ...columns }) {
  const { status } = await lockUser(ctx, userId);
  const { vetStatus } = orNotFound(await findWorkerProfile(ctx, userId));
  if (status !== 'pending' || vetStatus !== 'pending') throw refuse.application_not_waiting();

  await ctx.db
    .updateTable('workerProfiles')
    .set({ vetStatus: decision, ...columns })
    .where('userId', '=', userId)
    .execute();
  if (decision === 'approved') await updateUser(ctx, userId, { status: 'active' });
  await notify(ctx, userId, `application_${decision}`);
  await logAction(ctx, operator, { action: `application.${decision}`, refId: userId, note });
  await publishApplication(ctx, userId);
  return showUser(ctx, userId);
}

export function approveApplication(ctx, operator, userId, { backgroundCheckedAt, note } = {}) {
  const today = cityDate(ctx, ctx.clock.now());
  if (backgroundCheckedAt > today) throw refuse.check_date_in_future();
  return decide(ctx, operator, userId, {
    decision: 'approved',
    note,
    backgroundCheckedAt: backgroundCheckedAt ?? today,
  });
}

export const rejectApplication = (ctx, operator, userId, { reason }) =>
  decide(ctx, operator, userId, { decision: 'rejected', note: reason, rejectionReason: reason });
