// The kinds of change that the server pushes, and which answers of the API each makes old.
import { distanceKm } from './distances.js';
import { QUEUE_RADIUS_KM } from './pickup-states.js';

const SHOWN_BY = {
  // A role, a status or a work area decides what every other answer holds.
  user: /^\/(?!config$)/,
  config: /^\/(config|pickups\/slots)$/,
  address: /^\/addresses/,
  pickup: /^\/(home|impact|me\/deletion|threads|pickups(?!\/(queue|slots|coverage)))/,
  queue: /^\/pickups\/(queue|.*\/offer)$/,
  request: /^\/(home|bookings|me\/deletion|quotes|service-requests)/,
  inbox: /^\/service-requests\/(?!quoted)[^/]*$/,
  booking: /^\/(home|bookings|me\/deletion|threads|service-requests)/,
  payment: /^\/payments/,
  provider: /^\/(home|bookings|providers)|\/quotes/,
  thread: /^\/threads|\/(threads|messages)$/,
  wallet: /^\/(home|wallet|rewards\/vouchers|me\/deletion)/,
  rewards: /^\/(home|rewards)/,
  challenge: /^\/(home|challenges)/,
  post: /^\/posts/,
  notice: /^\/(home|notices)/,
  application: /^\/admin\/applications/,
};

export const CHANGE_KINDS = Object.keys(SHOWN_BY);

// These go to a crowd, of whom only those reload who show the record, or a queue that reaches its `area`.
export const NARROW_KINDS = ['queue', 'provider'];

// The server measures on a flat map, and rounds.
const DISTANCE_SLACK_KM = 0.1;

function queueReaches(origin, { items, nextCursor }, area) {
  const reachKm = nextCursor ? items.at(-1).distanceKm : QUEUE_RADIUS_KM;
  return distanceKm(origin, area) <= reachKm + DISTANCE_SLACK_KM;
}

// `pages` has what was read from this path: none if that is not known, or one for an answer that is no list.
export function isOutdatedBy({ path, params, pages }, { kind, id, area }) {
  if (!SHOWN_BY[kind]?.test(path)) return false;
  if (!NARROW_KINDS.includes(kind) || !id || !pages.length) return true;
  if (JSON.stringify([path, pages]).includes(id)) return true;
  return path === '/pickups/queue' && queueReaches(params, pages.at(-1), area);
}
