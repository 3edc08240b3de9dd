// Which providers can see which requests: by category, and by radius to the request's snapped pin.
import { sql } from 'kysely';
import { boxAround, distanceKm } from '#core/geo.js';
import { limits } from '#core/limits.js';
import { isWorkingAs } from '../accounts/worker-profiles.js';
import { compileOnce } from '../db/compiled.js';
import { crossesMeridian, isInBox } from '../db/nearby.js';

const PIN = ['lat', 'lng'];

export const isOpen = (eb) => eb('serviceRequests.status', '=', sql.lit('open'));

export const nearPin = (pin, radiusKm) => isInBox(PIN, boxAround(pin, radiusKm));

export const reaches = (profile, request) =>
  profile?.vetStatus === 'approved' &&
  distanceKm(profile, request) <= profile.radiusKm &&
  JSON.parse(profile.categories).includes(request.category);

const selectCandidates = compileOnce(({ db }, values, isAcrossMeridian) =>
  db
    .selectFrom('workerProfiles')
    .select(['userId', 'vetStatus', 'lat', 'lng', 'radiusKm', 'categories'])
    .where('categories', 'like', values.pattern)
    .where(isInBox(PIN, values, isAcrossMeridian))
    .where(isWorkingAs('provider')),
);

// The ids of the working providers who can see a request, nearest first.
export async function audienceOf(ctx, request) {
  const box = boxAround(request, limits.radiusKm);
  const pattern = `%"${request.category}"%`;
  return (await selectCandidates(ctx, { pattern, ...box }, crossesMeridian(box)))
    .filter((profile) => reaches(profile, request))
    .map((profile) => ({ userId: profile.userId, km: distanceKm(profile, request) }))
    .sort((a, b) => a.km - b.km)
    .map(({ userId }) => userId);
}
