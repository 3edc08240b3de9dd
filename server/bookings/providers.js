// A provider's public profile. Its figures are counters, kept as jobs end and reviews arrive.
import { ratingOf } from '../accounts/worker-profiles.js';
import { publishChange } from '../changes/publish.js';
import { photoUrl } from '../photos/photos.js';
import { orNotFound } from '../refusals.js';

const STARS = [5, 4, 3, 2, 1];
const COUNTERS = ['customerCount', 'jobsDone', 'cancellations', 'noShows', 'fixedJobs', 'fixedJobsKept'];

export async function publishProvider(ctx, id) {
  await publishChange(ctx, 'everyone', 'provider', id);
  await publishChange(ctx, [id], 'user', id);
}

async function writeRecord(ctx, userId, values, changes) {
  await ctx.db
    .insertInto('providerRecords')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
  await publishProvider(ctx, userId);
}

// `steps` is { counter: how much to add }.
export const addToRecord = (ctx, userId, steps) =>
  writeRecord(ctx, userId, steps, (eb) =>
    Object.fromEntries(
      Object.entries(steps).map(([counter, step]) => [counter, eb(`providerRecords.${counter}`, '+', step)]),
    ),
  );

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
    introduction: row.introduction,
    isActive: row.status === 'active',
    categories: JSON.parse(row.categories),
    backgroundCheckedAt: row.backgroundCheckedAt,
    joinedAt: ctx.iso(row.createdAt),
    ...ratingOf(row),
    histogram: STARS.map((stars) => ({ stars, count: row[`stars${stars}`] ?? 0 })),
    ...Object.fromEntries(COUNTERS.map((counter) => [counter, row[counter] ?? 0])),
  };
}

export async function introduce(ctx, user, { introduction = null }) {
  await writeRecord(ctx, user.id, { introduction }, { introduction });
  return showProvider(ctx, user.id);
}
