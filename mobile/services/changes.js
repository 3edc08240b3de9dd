// Keeps answers fresh: the server pushes what changed, and the app reloads whatever shows it.
import { SECOND } from '@greenstoop/core/durations.js';
import { POLL_WITH_SOCKET } from '@greenstoop/core/sync.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { reloadSaved } from './api/queries';
import { closeSignIn } from './api/signOut';
import { findAnswers, markAsOld } from './cache';
import { checkConnection, network } from './connection';
import { isSavedCopy, shows } from './shownBy';

// How long a socket gets to connect before the app does without.
const PATIENCE = 2 * SECOND;
const POLL_WITHOUT_SOCKET = 30 * SECOND;
// A screen that ended the sign-in itself first closes its sheet.
const FAREWELL = SECOND;

async function reload(query, changes) {
  await markAsOld(query);
  if (!query.isActive() && changes.some((change) => isSavedCopy(query, change))) reloadSaved(query);
}

function applyChanges(changes) {
  for (const query of findAnswers()) {
    const shown = changes.filter((change) => shows(query, change));
    if (shown.length) reload(query, shown);
  }
}

const catchUp = () => findAnswers().forEach(markAsOld);

// For as long as this sign-in lasts. Gives the function that stops it.
export function followChanges(signIn) {
  let socket;
  let timer;
  let isStopped = false;

  function pollIn(ms) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(poll, ms);
  }

  function poll() {
    if (!onlineManager.isOnline()) return;
    if (focusManager.isFocused()) catchUp();
    pollIn(socket?.connected ? POLL_WITH_SOCKET : POLL_WITHOUT_SOCKET);
    connect();
  }

  function onSignedOut() {
    clearTimeout(timer);
    timer = setTimeout(closeSignIn, FAREWELL);
  }

  const events = {
    changed: applyChanges,
    connect() {
      catchUp();
      pollIn(POLL_WITH_SOCKET);
    },
    connect_error: ({ message }) => message === 'signed_out' && onSignedOut(),
    disconnect(reason) {
      if (reason === 'io server disconnect') return onSignedOut();
      pollIn(POLL_WITHOUT_SOCKET);
      if (reason !== 'io client disconnect') checkConnection();
    },
  };

  // The library is no part of the first load. If it cannot be fetched, the next poll tries again.
  async function connect() {
    const [{ value: library }] = await Promise.allSettled([import('./api/socket')]);
    if (!library || isStopped) return;
    socket ??= library.createSocket(signIn, events);
    if (!socket.active) socket.connect();
  }

  // After a change of network, the old connection would take most of a minute to notice that it is dead.
  function startAfresh() {
    socket?.disconnect();
    if (!onlineManager.isOnline()) return;
    pollIn(socket ? PATIENCE : POLL_WITHOUT_SOCKET);
    connect();
  }

  const stops = [onlineManager.subscribe(startAfresh), network.subscribe(startAfresh)];
  startAfresh();

  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
    socket?.disconnect();
    clearTimeout(timer);
  };
}
