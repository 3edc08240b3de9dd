import { DAY, MINUTE, SECOND } from './durations.js';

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
