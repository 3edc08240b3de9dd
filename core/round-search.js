// Finds the order of a round. A course is { size, km, ride, opensAt, closesAt, stay }: stops are
// numbered from 0, the start is number `size`, and km[a][b] and ride[a][b] lead from one to another.
// An order is better if fewer of its stops are late, and then if it is shorter.

// Shorter by less than a millimetre is rounding.
const EPSILON = 1e-6;
const LONGEST_MOVED_RUN = 3;
const MOST_PASSES = 30;

const isBetter = (a, b) => a.late < b.late || (a.late === b.late && a.km < b.km - EPSILON);

// A collector who is early waits for the slot.
export const arrivalAt = (course, leavesAt, from, to) =>
  Math.max(leavesAt + course.ride[from][to], course.opensAt[to]);

export function costOf(course, order) {
  let from = course.size;
  let leavesAt = 0;
  let late = 0;
  let km = 0;
  for (let place = 0; place < order.length; place++) {
    const stop = order[place];
    const arrivesAt = arrivalAt(course, leavesAt, from, stop);
    if (arrivesAt > course.closesAt[stop]) late++;
    km += course.km[from][stop];
    leavesAt = arrivesAt + course.stay;
    from = stop;
  }
  return { order, late, km };
}

const inserted = (order, place, run) => order.slice(0, place).concat(run, order.slice(place));

export function withBestInsertion(course, order, stop) {
  let best;
  for (let place = 0; place <= order.length; place++) {
    const tried = costOf(course, inserted(order, place, [stop]));
    if (!best || isBetter(tried, best)) best = tried;
  }
  return best;
}

const stopsOf = ({ size }) => Array.from({ length: size }, (_, stop) => stop);

// Always on to the stop that can be served soonest, leaving until last those that are already too late.
function soonestFirst(course) {
  const [left, order] = [new Set(stopsOf(course)), []];
  let [from, leavesAt] = [course.size, 0];
  while (left.size) {
    const [next] = [...left]
      .map((stop) => {
        const at = arrivalAt(course, leavesAt, from, stop);
        return { stop, at, late: Number(at > course.closesAt[stop]), km: course.km[from][stop] };
      })
      .sort((a, b) => a.late - b.late || a.at - b.at || a.km - b.km);
    left.delete(next.stop);
    order.push(next.stop);
    [from, leavesAt] = [next.stop, next.at + course.stay];
  }
  return costOf(course, order);
}

// The far stops give the round its outline, and the near ones then fit into it.
function farthestFirst(course) {
  const fromStart = course.km[course.size];
  return stopsOf(course)
    .sort((a, b) => fromStart[b] - fromStart[a])
    .reduce(({ order }, stop) => withBestInsertion(course, order, stop), costOf(course, []));
}

// Reverses stretches (2-opt) and moves short runs (Or-opt) while that helps. The times of a change are
// worked out only if it is shorter, or could save a late stop for less than an average leg.
function improved(course, start) {
  let best = start;
  const link = (from = course.size, to) => (to === undefined ? 0 : course.km[from][to]);

  function attempt(order) {
    const tried = costOf(course, order);
    if (isBetter(tried, best)) best = tried;
    return best === tried;
  }

  function reverse(first, last) {
    const { order } = best;
    const before = order[first - 1];
    const after = order[last + 1];
    const saved = link(before, order[first]) + link(order[last], after);
    if (link(before, order[last]) + link(order[first], after) >= saved - EPSILON) return;
    attempt(order.slice(0, first).concat(order.slice(first, last + 1).reverse(), order.slice(last + 1)));
  }

  function move(first, length) {
    const run = best.order.slice(first, first + length);
    const rest = best.order.slice(0, first).concat(best.order.slice(first + length));
    const kmAt = (place, stops) =>
      link(rest[place - 1], stops[0]) +
      link(stops[length - 1], rest[place]) -
      link(rest[place - 1], rest[place]);
    const spareKm = length === 1 && best.late > 0 ? best.km / course.size : 0;
    const mostKm = kmAt(first, run) + spareKm - EPSILON;
    for (const stops of length === 1 ? [run] : [run, [...run].reverse()]) {
      for (let place = 0; place <= rest.length; place++) {
        if (kmAt(place, stops) < mostKm && attempt(inserted(rest, place, stops))) return;
      }
    }
  }

  for (let pass = 0, before; best !== before && pass < MOST_PASSES; pass++) {
    before = best;
    for (let first = 0; first < course.size; first++) {
      for (let last = first + 1; last < course.size; last++) reverse(first, last);
      const longest = Math.min(LONGEST_MOVED_RUN, course.size - first);
      for (let length = 1; length <= longest; length++) move(first, length);
    }
  }
  return best;
}

export function goodOrder(course) {
  const [one, other] = [soonestFirst(course), farthestFirst(course)].map((start) => improved(course, start));
  return isBetter(other, one) ? other : one;
}

// Branch and bound. A beginning is dropped if even its best ending cannot beat the best order so far, or
// if another has reached the same stop, through the same stops, as soon and at no greater cost.
export function bestOrder(course) {
  const { size, closesAt, stay } = course;
  const stops = stopsOf(course);
  const nearestTo = course.km.map((row) => [...stops].sort((a, b) => row[a] - row[b]));
  const shortestLegTo = stops.map((stop) =>
    Math.min(...course.km.map((row, from) => (from === stop ? Infinity : row[stop]))),
  );
  const beginnings = new Map();
  const order = [];
  let best = goodOrder(course);

  function canWin(visited, from, leavesAt, late, km) {
    const bound = { late, km };
    for (let stop = 0; stop < size; stop++) {
      if (visited & (1 << stop)) continue;
      bound.km += shortestLegTo[stop];
      if (arrivalAt(course, leavesAt, from, stop) > closesAt[stop]) bound.late++;
    }
    return isBetter(bound, best);
  }

  function isUnbeaten(visited, from, leavesAt, late, km) {
    const key = visited * (size + 1) + from;
    const rivals = beginnings.get(key) ?? [];
    if (rivals.some((rival) => rival.leavesAt <= leavesAt && !isBetter({ late, km }, rival))) return false;
    rivals.push({ leavesAt, late, km });
    beginnings.set(key, rivals);
    return true;
  }

  function extend(visited, from, leavesAt, late, km) {
    if (!canWin(visited, from, leavesAt, late, km) || !isUnbeaten(visited, from, leavesAt, late, km)) return;
    if (order.length === size) best = { order: [...order], late, km };
    for (const stop of nearestTo[from]) {
      if (visited & (1 << stop)) continue;
      const arrivesAt = arrivalAt(course, leavesAt, from, stop);
      const lateThen = late + Number(arrivesAt > closesAt[stop]);
      order.push(stop);
      extend(visited | (1 << stop), stop, arrivesAt + stay, lateThen, km + course.km[from][stop]);
      order.pop();
    }
  }

  extend(0, size, 0, 0, 0);
  return best;
}
