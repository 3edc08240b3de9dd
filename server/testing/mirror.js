// Reads all that some people can read, again and again, to find an answer that changed without their being told.
import { isDeepStrictEqual } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { isOutdatedBy } from '#core/changes.js';
import { changesFor } from '../changes/audiences.js';
import { feedOf } from '../changes/feeds.js';
import { TEST_PIN } from './people.js';

// These follow the clock, are polled, or are no answer that a screen stays on.
const NOT_PUSHED = /^\/(config|health|demo|admin|calendar|photos|pickups\/(slots|coverage|:id\/position))/;

// Each route's path, and for a route with an id, its path for every record that these answers list.
function pathsFor(routes, answers) {
  const idsUnder = (prefix) =>
    [...answers]
      .filter(([path]) => path.startsWith(prefix) || path.endsWith(prefix))
      .flatMap(([, body]) => body.items ?? [])
      .map(({ id }) => id);
  const providerIds = [...answers.values()].flatMap(({ items = [] }) => items.map((item) => item.providerId));
  return routes.flatMap(({ url }) => {
    const [prefix] = url.split('/:id');
    if (prefix === url) return url;
    const ids = new Set(prefix === '/providers' ? providerIds : idsUnder(prefix));
    return [...ids].filter(Boolean).map((id) => url.replace(':id', id));
  });
}

// Gives untold(people): the paths whose answers have changed since its last call, with no push that says so.
export async function mirrorOf({ ctx }) {
  const routes = ctx.features.routes.filter(({ method, url }) => method === 'GET' && !NOT_PUSHED.test(url));
  const lastRead = new Map();
  const heard = [];
  const onChange = (text) => heard.push(JSON.parse(text));
  onTestFinished(
    await feedOf(ctx).follow(ctx, { onChange, onBreak: (error) => ctx.log.error({ err: error }) }),
  );

  async function changesSoFar() {
    await feedOf(ctx).send(ctx, JSON.stringify({ to: [], isLast: true }));
    await vi.waitUntil(() => heard.some(({ isLast }) => isLast), { interval: 2, timeout: 20_000 });
    return heard.splice(0);
  }

  async function untoldFor(person, changes) {
    const { body: user } = await person.attempt.get('/me');
    const [before, now] = [lastRead.get(person.token) ?? new Map(), new Map()];
    if (!user.role) return [];
    const told = changesFor(user, changes);
    const own = routes.filter(({ access }) => access === 'account' || access.includes(user.role));
    const read = async (path) => (await person.attempt.get(`${path}?${new URLSearchParams(TEST_PIN)}`)).body;
    // The lists, and then their records.
    for (let depth = 0; depth < 2; depth++) {
      for (const path of pathsFor(own, now)) if (!now.has(path)) now.set(path, await read(path));
    }
    for (const [path, body] of before) if (!now.has(path) && !body.code) now.set(path, await read(path));
    lastRead.set(person.token, now);

    return [...before]
      .filter(([path, body]) => !body.code && !isDeepStrictEqual(body, now.get(path)))
      .filter(
        ([path, body]) =>
          !told.some((change) => isOutdatedBy({ path, params: TEST_PIN, pages: [body] }, change)),
      )
      .map(([path, body]) => ({ role: user.role, path, before: body, now: now.get(path) }));
  }

  return async function untold(people) {
    const [changes, found] = [await changesSoFar(), []];
    for (const person of people) found.push(...(await untoldFor(person, changes)));
    return found;
  };
}
