import { io } from 'socket.io-client';
import { socketOptions } from '#core/sync.js';

const nameOf = ({ kind, id }) => (id ? `${kind} ${id}` : kind);

// Connects as an app does. Gives the socket, with `heard`, every change so far, and what it `missed` before.
export async function openSocket(origin, { token }, options) {
  const socket = io(origin, { ...socketOptions('/api', token), reconnection: false, ...options });
  socket.heard = [];
  socket.on('changed', (changes) => socket.heard.push(...changes.map(nameOf)));
  socket.on('catch_up', (missed) => (socket.missed = missed?.map(nameOf) ?? 'anything'));
  socket.on('mark', (mark) => (socket.auth.mark = mark));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return socket;
}

// For a test's city, which starts listening at the first call and closes every socket when the test ends.
export async function listenAs(city, person, options) {
  city.listening ??= city.app.listen({ host: '127.0.0.1', port: 0 });
  return openSocket(await city.listening, person, options);
}
