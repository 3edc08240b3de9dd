import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, distanceKm, movePin, snapPin } from './distances.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const pins = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });

test('London to Paris is 344 km', () => {
  expect(distanceKm({ lat: 51.5072, lng: -0.1276 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(343.5, 0);
});

test('a snapped pin is within its 500 m cell, and shared with the neighbours', () => {
  fc.assert(fc.property(pins, (pin) => distanceKm(pin, snapPin(pin)) < 0.36));
  const centre = snapPin({ lat: 40.6782, lng: -73.9442 });
  expect(snapPin(movePin(centre, { northKm: 0.2, eastKm: -0.2 }))).toEqual(centre);
});

test('a box holds everything within its radius, also across the 180th meridian', () => {
  fc.assert(
    fc.property(pins, between(-7, 7), between(-7, 7), (from, northKm, eastKm) => {
      const { lat, lng } = movePin(from, { northKm, eastKm });
      const { south, north, west, east } = boxAround(from, 10);
      const isInside = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
      return lat >= south && lat <= north && isInside;
    }),
  );
});
