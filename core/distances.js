const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const SNAP_DEGREES = 0.5 / KM_PER_DEGREE;

const radians = (degrees) => (degrees * Math.PI) / 180;
const wrapLng = (lng) => (Math.abs(lng) <= 180 ? lng : lng - Math.sign(lng) * 360);
const lngShrink = (lat) => Math.max(Math.cos(radians(lat)), 1e-6);
const sixPlaces = (degrees) => Math.round(degrees * 1e6) / 1e6;

export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

// The centre of the pin's 500 m cell: all that a stranger learns about a home.
export function snapPin({ lat, lng }) {
  const cellLat = Math.round(lat / SNAP_DEGREES) * SNAP_DEGREES;
  const lngStep = Math.min(SNAP_DEGREES / lngShrink(cellLat), 360);
  return {
    lat: sixPlaces(Math.max(-90, Math.min(90, cellLat))),
    lng: sixPlaces(wrapLng(Math.round(lng / lngStep) * lngStep)),
  };
}

// West is greater than east where the box crosses the 180th meridian.
export function boxAround({ lat, lng }, radiusKm) {
  const latReach = radiusKm / KM_PER_DEGREE;
  const lngReach = latReach / lngShrink(Math.min(90, Math.abs(lat) + latReach));
  const [west, east] = lngReach >= 180 ? [-180, 180] : [wrapLng(lng - lngReach), wrapLng(lng + lngReach)];
  return { south: lat - latReach, north: lat + latReach, west, east };
}

// Flat-earth arithmetic, good over a few km.
export const movePin = ({ lat, lng }, { northKm, eastKm }) => ({
  lat: sixPlaces(lat + northKm / KM_PER_DEGREE),
  lng: sixPlaces(wrapLng(lng + eastKm / (KM_PER_DEGREE * lngShrink(lat)))),
});

export const pinOffset = (from, to) => ({
  northKm: (to.lat - from.lat) * KM_PER_DEGREE,
  eastKm: wrapLng(to.lng - from.lng) * KM_PER_DEGREE * lngShrink(from.lat),
});
