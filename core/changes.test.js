import { expect, test } from 'vitest';
import { isOutdatedBy } from './changes.js';
import { movePin } from './distances.js';

const ORIGIN = { lat: 40, lng: -74 };
const LISTED = { id: 'listed', distanceKm: 2 };

test.each([
  ['a listed request, wherever it has moved', 'more', 'listed', 30, true],
  ['a request nearer than the last one loaded', 'more', 'new', 1.9, true],
  ['a request beyond the last one loaded', 'more', 'new', 2.5, false],
  ['a request within 10 km of a whole queue', null, 'new', 9.9, true],
  ['a request beyond 10 km of a whole queue', null, 'new', 10.5, false],
])('a queue and %s', (name, nextCursor, id, northKm, isOutdated) => {
  const queue = { path: '/pickups/queue', params: ORIGIN, pages: [{ items: [LISTED], nextCursor }] };
  const change = { kind: 'queue', id, area: movePin(ORIGIN, { northKm, eastKm: 0 }) };
  expect(isOutdatedBy(queue, change)).toBe(isOutdated);
  expect(isOutdatedBy({ ...queue, pages: [] }, change)).toBe(true);
});

test('a provider’s change outdates only the quotes among which they are', () => {
  const quotes = { path: '/service-requests/1/quotes', pages: [{ items: [{ providerId: 'ada' }] }] };
  expect(['ada', 'bob'].map((id) => isOutdatedBy(quotes, { kind: 'provider', id }))).toEqual([true, false]);
});

test('a kind from a newer server outdates nothing', () => {
  expect(isOutdatedBy({ path: '/home', pages: [] }, { kind: 'novel' })).toBe(false);
});
