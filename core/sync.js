import { DAY } from './durations.js';

// How long the server remembers what came of a write.
export const KEY_LIFETIME = 7 * DAY;

export const SOCKET_PATH = '/socket.io';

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
