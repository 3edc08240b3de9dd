// Which answers a pushed change makes old.
import { NARROW_KINDS, queueReaches } from '@greenstoop/core/sync.js';
import { pagesOf } from './cache';

// The paths whose answers show each of core's CHANGE_KINDS.
export const SHOWN_BY = {
  // A role, a status or a work area decides what every other answer holds.
  user: /^\/(?!config$)/,
  config: /^\/(config|pickups\/slots)$/,
  address: /^\/addresses/,
  pickup: /^\/(home|impact|threads|pickups(?!\/(queue|slots|coverage)))/,
  queue: /^\/pickups\/(queue|.*\/offer)$/,
  request: /^\/(home|quotes|service-requests)/,
  inbox: /^\/service-requests\/(?!quoted)[^/]*$/,
  booking: /^\/(home|bookings)/,
  payment: /^\/payments/,
  provider: /^\/providers|\/quotes/,
  thread: /^\/threads|\/(threads|messages)$/,
  wallet: /^\/(home|wallet|rewards\/vouchers|me\/deletion)/,
  rewards: /^\/(home|rewards)/,
  challenge: /^\/(home|challenges)/,
  post: /^\/posts/,
  notice: /^\/notices/,
  application: /^\/admin\/applications/,
};

// A user's own records, which must be right when they are next opened offline.
const KEPT_FRESH = ['address', 'pickup', 'request', 'booking', 'wallet'];
const RECORD_ID = /[\da-f]{8}-[\da-f-]{27}/;

// Of a change that goes to a whole crowd, most apps show nothing.
function concerns(query, { id, area }) {
  const { data, fetchStatus } = query.state;
  if (!id || !data || fetchStatus === 'fetching') return true;
  const [path, params] = query.queryKey;
  if (JSON.stringify([path, data]).includes(id)) return true;
  return path === '/pickups/queue' && queueReaches(params, pagesOf(query).at(-1), area);
}

export const shows = (query, change) =>
  SHOWN_BY[change.kind]?.test(query.queryKey[0]) &&
  (!NARROW_KINDS.includes(change.kind) || concerns(query, change));

export function isSavedCopy({ queryKey: [path], meta }, { kind, id }) {
  const ownId = path.match(RECORD_ID)?.[0];
  return meta?.persist && KEPT_FRESH.includes(kind) && (!ownId || ownId === id);
}
