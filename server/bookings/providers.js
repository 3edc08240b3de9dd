// A provider's public profile. Its figures are counters, kept as jobs end and reviews arrive.
import { ratingOf } from '../accounts/worker-profiles.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';

const STARS = [5, 4, 3, 2, 1];

export const countOnRecord = ({ db }, userId, counter) =>
  db
    .insertInto('providerRecords')
    .values({ userId, [counter]: 1 })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((eb) => ({ [counter]: eb(`providerRecords.${counter}`, '+', 1) })),
    )
    .execute();

export async function showProvider(ctx, id) {
  const row = orNotFound(
    await ctx.db
      .selectFrom('users')
      .innerJoin('workerProfiles', 'workerProfiles.userId', 'users.id')
      .leftJoin('providerRecords', 'providerRecords.userId', 'users.id')
      .selectAll('providerRecords')
      .select(['name', 'avatarPhotoId', 'status', 'createdAt', 'categories', 'backgroundCheckedAt'])
      .select(['starsSum', 'reviewCount'])
      .where('users.id', '=', id)
      .where('role', '=', 'provider')
      .where('vetStatus', '=', 'approved')
      .executeTakeFirst(),
  );
  return {
    id,
    name: row.name,
    avatarUrl: photoUrl(row.avatarPhotoId),
    isActive: row.status === 'active',
    categories: JSON.parse(row.categories),
    backgroundCheckedAt: row.backgroundCheckedAt,
    joinedAt: ctx.iso(row.createdAt),
    ...ratingOf(row),
    histogram: STARS.map((stars) => ({ stars, count: row[`stars${stars}`] ?? 0 })),
    jobsDone: row.jobsDone ?? 0,
    cancellations: row.cancellations ?? 0,
    noShows: row.noShows ?? 0,
  };
}
