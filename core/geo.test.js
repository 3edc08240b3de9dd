import { expect, test } from 'vitest';
import { parseCoordinates } from './geo.js';

test.each([
  '40.68, -73.94',
  ' (40.68,-73.94) ',
  '40,68; -73,94',
  '٤٠٫٦٨، -٧٣٫٩٤',
  'https://maps.example/@40.68,-73.94,17z',
])('%j is a pin', (typed) => expect(parseCoordinates(typed)).toEqual({ value: { lat: 40.68, lng: -73.94 } }));

test.each(['Main Street', '95, 10', '40.68', '40,68'])('%j is not a pin', (typed) =>
  expect(parseCoordinates(typed)).toEqual({ error: 'not_coordinates' }),
);
