// Pushes changes to open apps over socket.io. docs/sync.md has the protocol.
import { Server } from 'socket.io';
import { SECOND } from '#core/durations.js';
import { SOCKET_PATH } from '#core/sync.js';
import { changesFor, createAudiences } from '../changes/audiences.js';
import { feedOf } from '../changes/feeds.js';
import { createHistory } from '../changes/log.js';
import { createPacer } from '../changes/pacer.js';
import { findSessionUser } from '../sessions/sessions.js';

const MOST_SOCKETS_PER_USER = 20;
// Beyond this, reloading everything is less work than reading the list.
const MOST_MISSED = 500;

const OPTIONS = {
  path: `/api${SOCKET_PATH}`,
  serveClient: false,
  transports: ['websocket'],
  // An app sends its token and its mark, and nothing else.
  maxHttpBufferSize: 1024,
  connectTimeout: 10 * SECOND,
};

export function attachSockets(app, ctx) {
  const io = new Server(app.server, OPTIONS);
  const audiences = createAudiences();
  const inTurn = createPacer();
  const connections = new Set();
  let feed;

  // Apps take this for a lost connection: they come back, and catch up.
  async function hangUp() {
    const ending = feed;
    feed = undefined;
    for (const connection of connections) connection.destroy();
    await Promise.allSettled([ending?.following.then((stop) => stop())]);
  }

  function deliver(change) {
    if (change.kind === 'user' && Array.isArray(change.to)) {
      for (const listener of change.to.flatMap(audiences.listenersOf)) listener.review();
    }
    audiences.deliver(change);
  }

  // From the first socket on, and again from the first one after a break.
  function followFeed() {
    const history = createHistory();
    function onChange(text) {
      const change = JSON.parse(text);
      history.add(change);
      deliver(change);
    }
    function onBreak(err) {
      if (feed?.history !== history) return;
      ctx.log.warn({ err }, 'the feed of changes broke');
      hangUp();
    }
    const following = feedOf(ctx).follow(ctx, { onChange, onBreak });
    const loading = following.then(() => history.load(ctx));
    loading.catch(onBreak);
    return { history, following, loading };
  }

  async function refusalFor(socket) {
    const { token } = socket.handshake.auth;
    const user = typeof token === 'string' && (await findSessionUser(ctx, token));
    if (!user) return new Error('signed_out');
    const { history, loading } = (feed ??= followFeed());
    await loading;
    socket.data = { user, token, history };
    if (audiences.listenersOf(user.id).length >= MOST_SOCKETS_PER_USER) return new Error('too_many_sockets');
  }

  function drop(socket, err) {
    ctx.log.warn({ err }, 'a socket could not be checked');
    socket.conn.close();
  }

  // The app keeps the last mark, to say where it was when it next connects. It gets a new one as it answers
  // a ping, when its radio is awake anyway.
  function catchUp({ conn, data: { history }, handshake }, listener, emit) {
    const since = history.after(handshake.auth.mark);
    const missed = since && changesFor(listener.user, since);
    emit('catch_up', missed?.length <= MOST_MISSED ? missed : null);

    let given = history.lastMark();
    emit('mark', given);
    conn.on('packet', () => {
      if (given === history.lastMark() || !audiences.isUpToDate(listener.user)) return;
      given = history.lastMark();
      emit('mark', given);
    });
  }

  function listen(socket) {
    let reviewed;
    // Nothing is told while the sign-in is in question.
    const emit = (...event) => reviewed.then(() => socket.emit(...event));
    const listener = {
      user: socket.data.user,
      tell: (changes) => emit('changed', changes),
      review() {
        reviewed = findSessionUser(ctx, socket.data.token).then(
          (user) => (user ? (listener.user = user) : socket.disconnect(true)),
          (error) => drop(socket, error),
        );
      },
    };
    audiences.add(listener);
    socket.onAny(() => socket.conn.close());
    socket.on('disconnect', () => audiences.remove(listener));
    // The sign-in may have ended during the handshake, when nobody was here to be told.
    listener.review();
    const callOff = inTurn(() => catchUp(socket, listener, emit));
    socket.on('disconnect', callOff);
  }

  app.server.on('upgrade', (request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  io.use((socket, next) => refusalFor(socket).then(next, (error) => drop(socket, error)));
  io.on('connection', listen);
  // A polite close would wait half a minute for each phone that has gone out of reach.
  app.addHook('preClose', () => {
    app.server.prependListener('upgrade', (request, connection) => connection.destroy());
    return hangUp();
  });
}
