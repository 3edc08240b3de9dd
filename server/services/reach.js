// Which providers can see which requests: by category, and by radius to the request's snapped pin.
import { sql } from 'kysely';
import { boxAround, distanceKm } from '#core/geo.js';
import { limits } from '#core/limits.js';

export const isOpen = (eb) => eb('serviceRequests.status', '=', sql.lit('open'));

export const nearPin = (pin, radiusKm) => (eb) => {
  const { south, north, west, east } = boxAround(pin, radiusKm);
  const sides = [eb('lng', '>=', west), eb('lng', '<=', east)];
  return eb.and([eb.between('lat', south, north), west <= east ? eb.and(sides) : eb.or(sides)]);
};

export const reaches = (profile, request) =>
  profile?.vetStatus === 'approved' &&
  distanceKm(profile, request) <= profile.radiusKm &&
  JSON.parse(profile.categories).includes(request.category);

// The working providers who can see a request, nearest first.
export async function audienceOf({ db }, request) {
  const candidates = await db
    .selectFrom('workerProfiles')
    .innerJoin('users', 'users.id', 'workerProfiles.userId')
    .select(['userId', 'email', 'vetStatus', 'lat', 'lng', 'radiusKm', 'categories'])
    .where('status', '=', 'active')
    .where('categories', 'like', `%"${request.category}"%`)
    .where(nearPin(request, limits.radiusKm))
    .execute();
  return candidates
    .filter((profile) => reaches(profile, request))
    .map((profile) => ({ ...profile, distanceKm: distanceKm(profile, request) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
