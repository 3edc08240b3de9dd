import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

const OPEN_TO_ANYONE = /^(GET \/(health|config)|POST \/auth\/(request-code|verify)|\w+ \/demo\/.*)$/;
const OPEN_TO_ANY_ACCOUNT =
  /^\w+ \/(me(\/(session|other-sessions|onboarding|deletion))?|notices.*|photos\/:id|threads\/unread|writes\/settle)$/;

const nameOf = ({ method, url }) => `${method} ${url}`;

const call = (person, { method, url }) =>
  person.attempt[method.toLowerCase()](
    url.replace(/:\w+/g, 'some-id'),
    method === 'POST' ? { key: 'some-key' } : undefined,
  ).then(({ status }) => status);

async function expectStatus(person, routes, status) {
  expect(routes.length).toBeGreaterThan(0);
  const answers = {};
  for (const route of routes) answers[nameOf(route)] = await call(person, route);
  expect(answers).toEqual(Object.fromEntries(routes.map((route) => [nameOf(route), status])));
}

const byRole = (city) => city.ctx.features.routes.filter(({ access }) => Array.isArray(access));

test('only the listed routes are open to all, and /admin is for the operator alone', async () => {
  const { routes } = (await testCity()).ctx.features;
  for (const route of routes) {
    if (route.access === 'anyone') expect(nameOf(route)).toMatch(OPEN_TO_ANYONE);
    if (route.access === 'account') expect(nameOf(route)).toMatch(OPEN_TO_ANY_ACCOUNT);
    if (route.url.startsWith('/admin')) expect(route.access).toEqual(['admin']);
  }
});

test('every other route refuses strangers and ended sign-ins', async () => {
  const city = await testCity();
  const signedOut = await city.resident();
  await signedOut.delete('/me/session');
  const routes = city.ctx.features.routes.filter((route) => !OPEN_TO_ANYONE.test(nameOf(route)));
  for (const person of [city.stranger, signedOut]) await expectStatus(person, routes, 401);
});

test('every route refuses the roles that it does not list', async () => {
  const city = await testCity();
  const people = {
    resident: await city.resident(),
    collector: await city.collector(),
    provider: await city.provider(),
    admin: await city.operator(),
    none: await city.signIn(),
  };
  for (const [role, person] of Object.entries(people)) {
    await expectStatus(
      person,
      byRole(city).filter(({ access }) => !access.includes(role)),
      403,
    );
  }
});

test('pending, suspended and leaving accounts are refused', async () => {
  const city = await testCity();
  const needVetting = byRole(city).filter((route) => !route.allowsPending);
  await expectStatus(await city.collector({ isApproved: false }), needVetting, 403);
  await expectStatus(await city.provider({ isApproved: false }), needVetting, 403);

  for (const role of ['resident', 'collector', 'provider']) {
    const suspended = await city[role]();
    await (await city.operator()).post(`/admin/users/${suspended.id}/suspend`, { note: 'Test' });
    await expectStatus(suspended, byRole(city), 403);

    const leaving = await city[role]();
    await leaving.post('/me/deletion');
    await expectStatus(await city.signIn(leaving.contact), byRole(city), 403);
  }
});
