import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, movePin } from './distances.js';
import { HOUR, MINUTE } from './durations.js';
import { bestOrder, goodOrder } from './round-search.js';
import { courseOf, detourFor, EXACT_UP_TO, orderStops, planRound, roundDayOf } from './round.js';

const HERE = { lat: 40.68, lng: -73.94 };
const EIGHT = Date.parse('2027-03-02T08:00:00Z');
const PACE = { from: HERE, now: EIGHT, speedKmh: 15, stopMinutes: 5 };

const at = (eastKm, northKm = 0) => movePin(HERE, { northKm, eastKm });
const offset = fc.noBias(fc.integer({ min: -60, max: 60 })).map((tenths) => tenths / 10);
const anyStop = fc
  .tuple(offset, offset, fc.constantFrom(null, -1, 0, 0, 2, 4))
  .map(([east, north, hours]) => ({
    ...at(east, north),
    ...(hours !== null && { opensAt: EIGHT + hours * HOUR, closesAt: EIGHT + (hours + 2) * HOUR }),
  }));
const someStops = (minLength, maxLength) => fc.array(anyStop, { minLength, maxLength, size: 'max' });

// Rides the stops in the order given, or in every order, and gives the best result.
function ride(stops, { inEveryOrder }) {
  const legs = [...stops, HERE].map((from) => stops.map((stop) => distanceKm(from, stop)));
  const opens = stops.map(({ opensAt = 0 }) => opensAt);
  const closes = stops.map(({ closesAt = Infinity }) => closesAt);
  let best = { late: Infinity, km: Infinity };
  function goOn(left, from, time, late, km) {
    if (!left && (late < best.late || (late === best.late && km < best.km))) best = { late, km };
    for (let stop = 0; left >> stop; stop++) {
      if (!((left >> stop) & 1)) continue;
      const leg = legs[from][stop];
      const arrival = Math.max(time + Math.round((leg / 15) * HOUR), opens[stop]);
      goOn(left ^ (1 << stop), stop, arrival + 5 * MINUTE, late + Number(arrival > closes[stop]), km + leg);
      if (!inEveryOrder) return;
    }
  }
  goOn(2 ** stops.length - 1, stops.length, EIGHT, 0, 0);
  return best;
}

test.each([
  [0, 8, 80],
  [EXACT_UP_TO, EXACT_UP_TO, 2],
])('from %i to %i stops, no order is better', (fewest, most, numRuns) => {
  const property = fc.property(someStops(fewest, most), (stops) => {
    const ordered = orderStops(stops, PACE);
    expect(new Set(ordered).size).toBe(stops.length);
    const { late, km } = ride(stops, { inEveryOrder: true });
    expect(ride(ordered, { inEveryOrder: false })).toEqual({ late, km: expect.closeTo(km, 4) });
  });
  fc.assert(property, { numRuns });
});

test('beyond ten stops the order is within 3% of the shortest on average', () => {
  const ratios = fc.sample(someStops(12, 12), { numRuns: 10, seed: 1 }).map((stops) => {
    const course = courseOf(
      stops.map(({ lat, lng }) => ({ lat, lng })),
      PACE,
    );
    return goodOrder(course).km / bestOrder(course).km;
  });
  expect(ratios.reduce((sum, ratio) => sum + ratio) / ratios.length).toBeLessThan(1.03);
});

const isoAt = (hours) => new Date(EIGHT + hours * HOUR).toISOString();
const job = (id, eastKm, slotHours, more) => ({
  id,
  status: 'accepted',
  address: at(eastKm),
  slotStart: slotHours === undefined ? null : isoAt(slotHours),
  acceptedAt: isoAt(0),
  ...more,
});
const idsOf = (jobs) => planRound(jobs, PACE).map(({ job, isLate }) => (isLate ? `${job.id}!` : job.id));

test('sixty stops in six slots keep them all', () => {
  const jobs = Array.from({ length: 60 }, (_, n) =>
    job(`j${n}`, 0, (n % 6) * 2, { address: at(2 * Math.sin(n * 7), 2 * Math.cos(n * 11)) }),
  );
  expect(idsOf(jobs).sort()).toEqual(jobs.map(({ id }) => id).sort());
});

test('a slot comes before distance, and a stop out of reach is marked', () => {
  expect(idsOf([job('near', 1, 2), job('far', 6, 0)])).toEqual(['far', 'near']);
  expect(idsOf([job('gone', 9, -1.5), job('near', 1, 0)])).toEqual(['near', 'gone!']);
});

test('a Now job does not wait behind an evening slot', () => {
  expect(idsOf([job('evening', 1, 10), job('now', 3)])).toEqual(['now', 'evening']);
});

test('the stop that the collector chose comes first, and the rest follow from there', () => {
  const chosen = job('c', 3, undefined, { status: 'en_route', enRouteAt: isoAt(0) });
  expect(idsOf([job('a', 1), job('b', 2), chosen])).toEqual(['c', 'b', 'a']);
});

test('a request adds nothing on the way, and more where its slot forces a return', () => {
  const round = planRound([job('a', 2, 0), job('b', 4, 0)], PACE);
  const detour = (eastKm, hours) => detourFor({ area: at(eastKm), slotStart: isoAt(hours) }, round, PACE);
  expect(detour(3, 0)).toEqual({ km: expect.closeTo(0), makesLate: false });
  expect(detour(1, 4)).toEqual({ km: expect.closeTo(3), makesLate: false });
  expect(detour(9, -1.5).makesLate).toBe(true);
});

test('what is overdue or under way belongs to today', () => {
  const dayOf = (hours, status) => roundDayOf(job('a', 0, hours, { status }), '2027-03-02');
  expect([dayOf(-24, 'accepted'), dayOf(16, 'en_route'), dayOf(undefined, 'requested')]).toEqual(
    Array(3).fill('2027-03-02'),
  );
  expect(dayOf(24, 'accepted')).toBe('2027-03-03');
});
