import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from './distances.js';
import { isOnlyAView, parseCoordinates } from './geo.js';

const DOOR = { value: { lat: 40.68925, lng: -74.0445 } };

test.each([
  '40.68925, -74.0445',
  ' (40.68925,-74.0445) ',
  '40.68925\t−74.0445\n',
  '40,68925; -74,0445',
  '٤٠٫٦٨٩٢٥، -٧٤٫٠٤٤٥',
  '40.68925° N, 74.04450° W',
  '40,68925° N, 74,04450° W',
  'n 40.68925 w 74.0445',
  '\u200f٤٠٫٦٨٩٢٥° شمالًا، ٧٤٫٠٤٤٥٠° غربًا',
  `40°41'21.3"N 74°02'40.2"W`,
  '40º 41′ 21,3″ N, 74º 2′ 40,2″ W',
  '40°41’21.3”N 74°02’40.2”W',
  'N 40° 41.355 W 074° 02.670',
])('%j is the door', (typed) => expect(parseCoordinates(typed)).toEqual(DOOR));

test.each([
  'https://www.google.com/maps/place/Sample/@40.6962,-74.0525,14z/data=!8m2!3d40.68925!4d-74.0445',
  'https://www.google.com/maps/place/Sample/@40.69,-74.05,14z/data=!8m2!3d40.7!4d-73.9!3m5!8m2!3d40.68925!4d-74.0445?entry=ttu',
  `https://www.google.com/maps/place/40%C2%B041'21.3%22N+74%C2%B002'40.2%22W/@40.6962,-74.0525,14z`,
  'https://www.google.com/maps/search/40.68925,+-74.0445?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.68925%2C-74.0445',
  'https://www.google.com/maps/dir/40.75,-73.98/40.68925,-74.0445/@40.72,-74.01,13z',
  'https://www.google.com/maps/dir/Here/There/@40.72,-74.01,13z/data=!2m2!1d-73.98!2d40.75!1m5!2m2!1d-74.0445!2d40.68925',
  'https://www.google.com/maps/dir/?api=1&origin=40.75,-73.98&destination=40.68925,-74.0445',
  'https://maps.google.com/maps?q=40.68925%2C-74.0445',
  'maps.google.com/?ll=40.75,-73.98&q=loc:40.68925,-74.0445',
  'https://maps.google.com/?saddr=40.75,-73.98&daddr=40.7,-74.0+to:40.68925,-74.0445',
  'https://maps.apple.com/?sll=40.75,-73.98&ll=40.68925,-74.0445',
  'https://maps.apple.com/?q=Dropped%20Pin&ll=40.68925,-74.0445',
  'Sample Place\nhttps://maps.apple.com/place?coordinate=40.68925,-74.0445&name=100%',
  'https://www.openstreetmap.org/?mlat=40.68925&mlon=-74.0445#map=14/40.6962/-74.0525',
  'https://www.openstreetmap.org/directions?route=40.75%2C-73.98%3B40.68925%2C-74.0445',
  'https://www.waze.com/live-map/directions?to=ll.40.68925%2C-74.0445',
  'https://yandex.com/maps/?ll=-73.98,40.75&pt=-74.0445,40.68925',
  'geo:0.0,0.0?q=40.68925,-74.0445',
  'geo:0,0?q=40.68925,-74.0445(Sample)',
  'geo:40.68925,-74.0445;u=10',
])('%j marks the door', (link) => {
  expect(parseCoordinates(link)).toEqual(DOOR);
  expect(isOnlyAView(link)).toBe(false);
});

test.each([
  'https://www.google.com/maps/@40.68925,-74.0445,17z',
  'https://www.openstreetmap.org/#map=17/40.68925/-74.0445',
  'https://maps.apple.com/?q=Bakery&sll=40.68925,-74.0445',
  'https://www.bing.com/maps?cp=40.68925~-74.0445',
])('%j only looks at the door', (link) => {
  expect(parseCoordinates(link)).toEqual(DOOR);
  expect(isOnlyAView(link)).toBe(true);
});

test.each([
  ['40.50° N, 74.25° W', 40.5, -74.25],
  ['30.00000° S, 31.00000° E', -30, 31],
  [`51°30'00", -0°07'30"`, 51.5, -0.125],
])('%j, which the library alone would misread, is %d, %d', (typed, lat, lng) =>
  expect(parseCoordinates(typed)).toEqual({ value: { lat, lng } }),
);

test('any place written as Google Maps writes it is read to within 3 m', () => {
  function written(degrees, [positive, negative]) {
    const tenths = Math.round(Math.abs(degrees) * 36000);
    const minutes = String(Math.floor(tenths / 600) % 60).padStart(2, '0');
    const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, '0');
    return `${Math.floor(tenths / 36000)}°${minutes}'${seconds}"${degrees < 0 ? negative : positive}`;
  }
  const within = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((scaled) => scaled / 1e5);
  fc.assert(
    fc.property(within(89), within(179), (lat, lng) => {
      const { value } = parseCoordinates(`${written(lat, 'NS')} ${written(lng, 'EW')}`);
      expect(distanceKm(value, { lat, lng })).toBeLessThan(0.003);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  'https://maps.app.goo.gl/sample',
  'Sample Place https://maps.apple/p/sample',
  'https://maps.google.com/?q=4+Sample+Lane',
  'geo:0,0?q=4+Sample+Lane',
])('%j holds no position', (link) =>
  expect(parseCoordinates(link)).toEqual({ error: 'link_without_position' }),
);

test.each(['Main Street', '95, 10', '40.68', '40,68', '12 34 56 7', '52,5° N, 13,4° O', '1'.repeat(9000)])(
  '%# is not a pin',
  (typed) => expect(parseCoordinates(typed)).toEqual({ error: 'not_coordinates' }),
);
