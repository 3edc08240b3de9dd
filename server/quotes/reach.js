// Which providers can see which requests: by category, and by radius to the request's snapped pin.
import { sql } from 'kysely';
import { boxAround, distanceKm, pinOffset } from '#core/distances.js';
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

// Flat-earth distances differ a little from true ones, so the database lets through slightly too many.
const SLACK = 1.1;

const selectCandidates = compileOnce(({ db }, values, isAcrossMeridian, most) => {
  const north = sql`("lat" - ${values.lat}) * ${values.kmPerLat}`;
  const east = isAcrossMeridian ? sql`0` : sql`("lng" - ${values.lng}) * ${values.kmPerLng}`;
  return db
    .selectFrom('workerProfiles')
    .select(['userId', 'vetStatus', 'lat', 'lng', 'radiusKm', 'categories'])
    .where('categories', 'like', values.pattern)
    .where(isInBox(PIN, values, isAcrossMeridian))
    .where(sql`${north} * ${north} + ${east} * ${east} <= "radiusKm" * "radiusKm" * ${sql.lit(SLACK)}`)
    .where(isWorkingAs('provider'))
    .$if(most < Infinity, (all) => all.limit(sql.lit(most + 1)));
});

// The ids of the working providers who can see a request, nearest first. Nothing if there are over `most`.
export async function audienceOf(ctx, { category, lat, lng }, most = Infinity) {
  const pin = { lat, lng };
  const box = boxAround(pin, limits.radiusKm);
  const { northKm: kmPerLat, eastKm: kmPerLng } = pinOffset(pin, { lat: lat + 1, lng: lng + 1 });
  const values = { pattern: `%"${category}"%`, kmPerLat, kmPerLng, ...pin, ...box };
  const candidates = await selectCandidates(ctx, values, crossesMeridian(box), most);
  if (candidates.length > most) return undefined;
  return candidates
    .filter((profile) => reaches(profile, { category, lat, lng }))
    .map((profile) => ({ userId: profile.userId, km: distanceKm(profile, pin) }))
    .sort((a, b) => a.km - b.km)
    .map(({ userId }) => userId);
}
