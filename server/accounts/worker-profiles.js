// What collectors and providers have in common: a vetting, a base and a rating.
import { publishChange } from '../changes/publish.js';
import { requireCategories } from '../city/catalog.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';

export const findWorkerProfile = ({ db }, userId) =>
  db.selectFrom('workerProfiles').selectAll().where('userId', '=', userId).executeTakeFirst();

// A condition on workerProfiles. Given a join, PostgreSQL would read through all the residents first.
export const isWorkingAs = (role) => (eb) => {
  const user = eb.selectFrom('users').whereRef('users.id', '=', 'workerProfiles.userId');
  return eb(user.select('status').where('role', '=', role), '=', 'active');
};

// Zero while there are no reviews.
export const ratingOf = ({ starsSum, reviewCount }) => ({
  ratingAvg: reviewCount ? starsSum / reviewCount : 0,
  reviewCount,
});

export const presentWorkerProfile = (ctx, profile) => ({
  userId: profile.userId,
  vetStatus: profile.vetStatus,
  rejectionReason: profile.rejectionReason,
  backgroundCheckedAt: profile.backgroundCheckedAt,
  submittedAt: ctx.iso(profile.submittedAt),
  idPhotoUrl: photoUrl(profile.idPhotoId),
  lat: profile.lat,
  lng: profile.lng,
  radiusKm: profile.radiusKm,
  jobsAtOnce: profile.jobsAtOnce,
  categories: JSON.parse(profile.categories),
  ...ratingOf(profile),
});

// The columns for where and what someone works. Only providers have categories and a radius.
export async function workAreaColumns(ctx, user, { lat, lng, categories, radiusKm }) {
  if (user.role !== 'provider') return { lat, lng };
  if (categories) await requireCategories(ctx, categories);
  return { lat, lng, radiusKm, categories: categories && JSON.stringify([...new Set(categories)]) };
}

export async function changeWorkArea(ctx, user, area) {
  const profile = orNotFound(await findWorkerProfile(ctx, user.id));
  const columns = await workAreaColumns(ctx, user, { lat: profile.lat, lng: profile.lng, ...area });
  await ctx.db.updateTable('workerProfiles').set(columns).where('userId', '=', user.id).execute();
  await publishChange(ctx, [user.id], 'user', user.id);
}

// Gives the new rating.
export async function addRating(ctx, userId, stars) {
  const totals = await ctx.db
    .updateTable('workerProfiles')
    .set((eb) => ({ starsSum: eb('starsSum', '+', stars), reviewCount: eb('reviewCount', '+', 1) }))
    .where('userId', '=', userId)
    .returning(['starsSum', 'reviewCount'])
    .executeTakeFirst();
  await publishChange(ctx, [userId], 'user', userId);
  return totals && ratingOf(totals);
}
