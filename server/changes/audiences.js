// Who is listening on this process, and which changes each of them is told of.
// A listener is { user: { id, role, status }, tell(changes) }.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#core/durations.js';
import { NARROW_KINDS } from '#core/changes.js';

// Every app that is told may ask at once, so a crowd is told in slices, and then left in peace for a while.
const SLICE = 50;
const MS_PER_SLICE = 50;
const REST_MS_PER_LISTENER = 5;
const LONGEST_REST = 5 * SECOND;
// A narrow change makes few of them ask, so it may go this much faster.
const NARROW_SPEED = 10;

const pause = (ms) => sleep(ms, undefined, { ref: false });

// Whoever is pending, suspended or leaving reads only the city's settings and their own records.
function isAmong({ id, role, status }, audience, kind) {
  if (Array.isArray(audience)) return audience.includes(id);
  if (audience === 'everyone' && kind === 'config') return true;
  return status === 'active' && (audience === 'everyone' ? role !== null : role === audience.role);
}

const nameOf = ({ kind, id }) => `${kind} ${id}`;
const asTold = ({ kind, id, area }) => ({ kind, id, area });

// What this user is told of these changes.
export function changesFor(user, changes) {
  const own = changes.filter(({ to, kind }) => isAmong(user, to, kind));
  return [...new Map(own.map((change) => [nameOf(change), asTold(change)])).values()];
}

function entryOf(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

export function createAudiences() {
  const byUser = new Map();
  const untold = new Map();
  const rounds = new Map();

  const listenersOf = (userId) => [...(byUser.get(userId) ?? [])];

  function tellUsers() {
    for (const [userId, changes] of untold) {
      for (const listener of listenersOf(userId)) listener.tell([...changes.values()]);
    }
    untold.clear();
  }

  async function tellCrowd(audience, kind, changes) {
    const speed = NARROW_KINDS.includes(kind) ? NARROW_SPEED : 1;
    let told = 0;
    for (const listeners of byUser.values()) {
      for (const listener of listeners) {
        if (!isAmong(listener.user, audience, kind)) continue;
        listener.tell(changes);
        if (++told % SLICE === 0) await pause(MS_PER_SLICE / speed);
      }
    }
    await pause(Math.min(told * REST_MS_PER_LISTENER, LONGEST_REST) / speed);
  }

  // Changes that come during one round wait, by id, and share the next.
  function startRounds(name, audience, kind) {
    const waiting = new Map();
    setImmediate(async () => {
      while (waiting.size) {
        const changes = [...waiting.values()];
        waiting.clear();
        await tellCrowd(audience, kind, changes);
      }
      rounds.delete(name);
    });
    return { audience, kind, waiting };
  }

  return {
    listenersOf,
    add: (listener) => entryOf(byUser, listener.user.id, () => new Set()).add(listener),
    remove(listener) {
      const listeners = byUser.get(listener.user.id);
      listeners.delete(listener);
      if (!listeners.size) byUser.delete(listener.user.id);
    },
    // Whether every change so far has been told to this user.
    isUpToDate: (user) =>
      !untold.has(user.id) &&
      ![...rounds.values()].some(({ audience, kind }) => isAmong(user, audience, kind)),
    deliver(change) {
      const { to, kind, id } = change;
      if (!Array.isArray(to)) {
        const name = `${to.role ?? to} ${kind}`;
        return void entryOf(rounds, name, () => startRounds(name, to, kind)).waiting.set(id, asTold(change));
      }
      for (const userId of to.filter((userId) => byUser.has(userId))) {
        if (!untold.size) setImmediate(tellUsers);
        entryOf(untold, userId, () => new Map()).set(nameOf(change), asTold(change));
      }
    },
  };
}
