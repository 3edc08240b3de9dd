import { distanceKm } from './distances.js';
import { DAY, MINUTE, SECOND } from './durations.js';
import { QUEUE_RADIUS_KM } from './pickup-states.js';

// How long the server remembers what came of a write.
export const KEY_LIFETIME = 7 * DAY;

export const SOCKET_PATH = '/socket.io';

// socket.io's options in an app. Long polling would need each app to stay with one process.
export const socketOptions = (apiPath, token) => ({
  path: apiPath + SOCKET_PATH,
  auth: { token },
  transports: ['websocket'],
  forceNew: true,
  reconnectionDelayMax: 20 * SECOND,
});

// For what changes with the time alone, and for a server that died between a commit and its push.
export const POLL_WITH_SOCKET = 15 * MINUTE;

// An app that hears nothing for this long counts itself offline.
export const CHECK_TIMEOUT = 6 * SECOND;

// How long it then waits to look again. `chance`, from 0 to 1, keeps a whole city from coming back at once.
export const waitAfterSilence = (silences, chance) =>
  (Math.min(SECOND * 1.5 ** (silences - 1), 8 * SECOND) * (1 + chance)) / 2;

export const CHANGE_KINDS = [
  'user',
  'config',
  'address',
  'pickup',
  'queue',
  'request',
  'inbox',
  'booking',
  'payment',
  'provider',
  'thread',
  'wallet',
  'rewards',
  'challenge',
  'post',
  'notice',
  'application',
];

// These go to a crowd, and only the apps that show the record, or a queue that reaches its `area`, reload.
export const NARROW_KINDS = ['queue', 'provider'];

// The server measures on a flat map, and rounds.
const DISTANCE_SLACK_KM = 0.1;

// Whether a request in `area` would be listed in a queue that has been read as far as this page.
export function queueReaches(origin, { items, nextCursor }, area) {
  const reachKm = nextCursor ? items.at(-1).distanceKm : QUEUE_RADIUS_KM;
  return distanceKm(origin, area) <= reachKm + DISTANCE_SLACK_KM;
}
