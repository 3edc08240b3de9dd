// Keeps answers fresh: the server pushes what changed, and the app reloads whatever shows it.
import { isOutdatedBy } from '@greenstoop/core/changes.js';
import { SECOND } from '@greenstoop/core/durations.js';
import { POLL_WITH_SOCKET } from '@greenstoop/core/sync.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { reloadSaved } from './api/queries';
import { closeSignIn } from './api/signOut';
import { findAnswers, loadUnderWay, markAsOld, pagesOf } from './cache';
import { checkConnection, network, noteAnswer } from './connection';

// A user's own records, which must be right when they are next opened offline.
const KEPT_FRESH = ['address', 'pickup', 'request', 'booking', 'wallet'];
const RECORD_ID = /[\da-f]{8}-[\da-f-]{27}/;

// Neither the socket's library nor a saved copy must compete with what is on screen.
const SCREEN_DRAWN = SECOND / 2;
const screenDrawn = () => new Promise((resolve) => setTimeout(resolve, SCREEN_DRAWN));

const POLL_WITHOUT_SOCKET = 30 * SECOND;
// A screen that ended the sign-in itself first closes its sheet.
const FAREWELL = SECOND;

function isSavedCopy({ queryKey: [path], meta, state }, { kind, id }) {
  const ownId = path.match(RECORD_ID)?.[0];
  return meta?.persist && state.data && KEPT_FRESH.includes(kind) && (!ownId || ownId === id);
}

// A change is held against the answer that is on its way. In a busy city most are far from what it shows.
async function reloadFor(query, changes) {
  const [path, params] = query.queryKey;
  await loadUnderWay(query);
  const shown = changes.filter((change) => isOutdatedBy({ path, params, pages: pagesOf(query) }, change));
  if (!shown.length) return;
  await markAsOld(query);
  if (query.isActive() || !shown.some((change) => isSavedCopy(query, change))) return;
  await screenDrawn();
  // Unless a sign-out has taken it away.
  if (findAnswers().includes(query)) reloadSaved(query);
}

// The answers that were first asked for last are those of the screen on top.
const applyChanges = (changes) =>
  findAnswers()
    .reverse()
    .forEach((query) => reloadFor(query, changes));

// Its last load failed, or may yet fail with the connection that it went out on.
const isInDoubt = ({ state }) => state.error !== null || state.fetchStatus !== 'idle';

// For as long as this sign-in lasts. Gives the function that stops it.
export function followChanges(signIn) {
  let socket;
  let timer;
  let isFirstTry;
  let reloadedAt = performance.now();
  let isStopped = false;
  const firstScreenShown = screenDrawn();

  function pollIn(ms) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(poll, ms);
  }

  function reloadAll() {
    reloadedAt = performance.now();
    findAnswers().forEach(markAsOld);
  }

  // Without `missed`, the server cannot tell what has changed.
  function catchUp(missed) {
    if (missed) {
      findAnswers(isInDoubt).forEach(markAsOld);
      applyChanges(missed);
    } else reloadAll();
    pollIn(reloadedAt + POLL_WITH_SOCKET - performance.now());
  }

  function poll() {
    if (!onlineManager.isOnline()) return;
    if (focusManager.isFocused()) reloadAll();
    pollIn(socket?.connected ? POLL_WITH_SOCKET : POLL_WITHOUT_SOCKET);
    connect();
  }

  function onSignedOut() {
    clearTimeout(timer);
    timer = setTimeout(closeSignIn, FAREWELL);
  }

  const events = {
    changed: applyChanges,
    catch_up: catchUp,
    mark: (mark) => (socket.auth.mark = mark),
    connect() {
      isFirstTry = false;
      pollIn(POLL_WITH_SOCKET);
      noteAnswer();
    },
    connect_error({ message }) {
      if (message === 'signed_out') return onSignedOut();
      if (isFirstTry) pollIn(0);
      isFirstTry = false;
    },
    disconnect(reason) {
      if (reason === 'io server disconnect') return onSignedOut();
      pollIn(POLL_WITHOUT_SOCKET);
      if (reason !== 'io client disconnect') checkConnection();
    },
  };

  // The library is no part of the first load. If it cannot be fetched, the next poll tries again.
  async function connect() {
    if (isStopped) return;
    const [{ value: library }] = await Promise.allSettled([import('./api/socket')]);
    if (!library || isStopped) return;
    socket ??= library.createSocket(signIn, events);
    if (!socket.active) socket.connect();
  }

  // After a change of network, the old connection would take most of a minute to notice that it is dead.
  function startAfresh() {
    socket?.disconnect();
    if (!onlineManager.isOnline()) return;
    isFirstTry = true;
    pollIn(POLL_WITHOUT_SOCKET);
    firstScreenShown.then(connect);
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
