import { socketOptions } from '@greenstoop/core/sync.js';
import { io } from 'socket.io-client';
import { API_URL } from './baseUrl';

// Not yet connected. `events` has a listener for each of socket.io's events that matters.
export function createSocket({ token }, events) {
  // The web build's address is a path alone.
  const [, origin = '/', apiPath] = API_URL.match(/^(\w+:\/\/[^/]+)?(.*?)\/?$/);
  const socket = io(origin, { ...socketOptions(apiPath, token), autoConnect: false });
  for (const [name, listener] of Object.entries(events)) socket.on(name, listener);
  return socket;
}
