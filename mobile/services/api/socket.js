import { SECOND } from '@greenstoop/core/durations.js';
import { SOCKET_PATH } from '@greenstoop/core/sync.js';
import { io } from 'socket.io-client';
import { API_URL } from './baseUrl';

// Not yet connected. `events` has a listener for each of socket.io's events that matters.
export function createSocket({ token }, events) {
  // The web build's address is a path alone.
  const [, origin = '/', apiPath] = API_URL.match(/^(\w+:\/\/[^/]+)?(.*?)\/?$/);
  const socket = io(origin, {
    path: apiPath + SOCKET_PATH,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: 20 * SECOND,
  });
  for (const [name, listener] of Object.entries(events)) socket.on(name, listener);
  return socket;
}
