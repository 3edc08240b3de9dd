import { distanceKm, movePin, pinOffset } from '@greenstoop/core/distances.js';

const STREET_REACH_KM = 0.25;
const NEIGHBOURHOOD_REACH_KM = 3;

// The centre, and the distance from it, that hold every marker and the radius around the first.
export function frameAround({ markers, radiusKm = 0, centre }) {
  if (markers.length === 0) return { centre, reachKm: NEIGHBOURHOOD_REACH_KM };
  const offsets = markers.map((marker) => pinOffset(markers[0], marker));
  const middle = (axis) => {
    const along = offsets.map((offset) => offset[axis]);
    return (Math.min(...along) + Math.max(...along)) / 2;
  };
  const focus = movePin(markers[0], { northKm: middle('northKm'), eastKm: middle('eastKm') });
  const furthest = Math.max(...markers.map((marker) => distanceKm(focus, marker)));
  // The many pins of a round need the room, to stay apart.
  const margin = markers.length > 2 ? 1.3 : 1.9;
  return { centre: focus, reachKm: Math.max(STREET_REACH_KM, furthest * margin, radiusKm * 1.15) };
}
