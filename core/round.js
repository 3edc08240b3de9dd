// A collector's round: the same on the phone, with or without a signal, and on the server.
// A stop is { lat, lng, opensAt?, closesAt? }, and a pace is { from, now, speedKmh, stopMinutes }.
import { distanceKm } from './distances.js';
import { HOUR, MINUTE } from './durations.js';
import { NOW_JOB_KEPT_FOR, SLOT_LENGTH } from './pickup-states.js';
import { arrivalAt, bestOrder, costOf, goodOrder, withBestInsertion } from './round-search.js';

export const EXACT_UP_TO = 10;

// Times count from now, which keeps them small enough to add without rounding.
export function courseOf(stops, { from, now, speedKmh, stopMinutes }) {
  const km = [...stops, from].map((origin) => stops.map((stop) => distanceKm(origin, stop)));
  return {
    size: stops.length,
    km,
    ride: km.map((row) => row.map((leg) => Math.round((leg / speedKmh) * HOUR))),
    opensAt: stops.map(({ opensAt = now }) => opensAt - now),
    closesAt: stops.map(({ closesAt = Infinity }) => closesAt - now),
    stay: stopMinutes * MINUTE,
  };
}

// Gives the stops in the order that misses the fewest slots and is otherwise the shortest, with no return.
export function orderStops(stops, pace) {
  const search = stops.length <= EXACT_UP_TO ? bestOrder : goodOrder;
  return search(courseOf(stops, pace)).order.map((stop) => stops[stop]);
}

// For stops in a given order: { legKm, arrivesAt } of each.
function timetableOf(stops, pace) {
  const course = courseOf(stops, pace);
  let leavesAt = 0;
  return stops.map((_, stop) => {
    const from = stop === 0 ? course.size : stop - 1;
    const arrivesAt = arrivalAt(course, leavesAt, from, stop);
    leavesAt = arrivesAt + course.stay;
    return { legKm: course.km[from][stop], arrivesAt: pace.now + arrivesAt };
  });
}

function windowOf({ slotStart, acceptedAt }, now) {
  if (slotStart) return { opensAt: Date.parse(slotStart), closesAt: Date.parse(slotStart) + SLOT_LENGTH };
  return { closesAt: (acceptedAt ? Date.parse(acceptedAt) : now) + NOW_JOB_KEPT_FOR };
}

const stopOf = (job, { lat, lng }, now) => ({ job, lat, lng, ...windowOf(job, now) });

// The door at which the collector stands, or else the one that they last set off for.
function stopInHand(stops) {
  const startOf = ({ job }) => Date.parse(job.enRouteAt);
  const latest = (status) =>
    stops.filter(({ job }) => job.status === status).sort((a, b) => startOf(b) - startOf(a))[0];
  return latest('arrived') ?? latest('en_route');
}

function inRidingOrder(stops, pace) {
  const first = stopInHand(stops);
  const rest = stops.filter((stop) => stop !== first);
  // A Now job's time only keeps it from waiting behind a later slot. Among their own kind, distance decides.
  const hasSlots = rest.some(({ job }) => job.slotStart);
  const wanted = rest.map((stop) => ({ ...stop, stop, ...(!hasSlots && { closesAt: Infinity }) }));
  const ordered = (start) => orderStops(wanted, { ...pace, ...start }).map(({ stop }) => stop);
  if (!first) return ordered();
  const [{ arrivesAt }] = timetableOf([first], pace);
  return [first, ...ordered({ from: first, now: arrivesAt + pace.stopMinutes * MINUTE })];
}

export const paceOf = ({ roundSpeedKmh, roundStopMinutes }, from, now) => ({
  from,
  now,
  speedKmh: roundSpeedKmh,
  stopMinutes: roundStopMinutes,
});

// The city's date of the round that a job or a request belongs to. What is overdue or under way is today's.
export function roundDayOf({ slotStart, status }, today) {
  const day = slotStart?.slice(0, 10);
  return day > today && ['requested', 'accepted'].includes(status) ? day : today;
}

// Takes one day's jobs as the API gives them. Gives their stops in order, each with its `job`, `legKm`,
// `arrivesAt` and `isLate`.
export function planRound(jobs, pace) {
  const byId = [...jobs].sort((a, b) => (a.id < b.id ? -1 : 1));
  const stops = inRidingOrder(
    byId.map((job) => stopOf(job, job.address, pace.now)),
    pace,
  );
  return timetableOf(stops, pace).map((times, place) => {
    const stop = stops[place];
    return { ...stop, ...times, isLate: stop.job.status !== 'arrived' && times.arrivesAt > stop.closesAt };
  });
}

// What a queued request would do to a planned round: the km that it adds, and whether a stop is then late.
export function detourFor(request, round, pace) {
  const course = courseOf([...round, stopOf(request, request.area, pace.now)], pace);
  const before = costOf(course, [...round.keys()]);
  const after = withBestInsertion(course, before.order, round.length);
  return { km: after.km - before.km, makesLate: after.late > before.late };
}
