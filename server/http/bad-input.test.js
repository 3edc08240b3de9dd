// Walks the route table, so that a new route is covered on the day it is added.
import { expect, test } from 'vitest';
import { z } from 'zod';
import { testCity } from '../testing/city.js';
import { DEMO_CENTRE } from '../demo/seed/people.js';

const AS_JSON = { 'content-type': 'application/json' };
const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const HUGE = 'x'.repeat(20_000);
const RECORD_TABLES = ['pickups', 'serviceRequests', 'quotes', 'bookings', 'addresses', 'posts', 'users'];

// Raw JSON, since JSON.stringify cannot write some of it. No field accepts any of these.
const NEVER_VALID = [JSON.stringify(HUGE), '"a\\u0000b"', '"\\ud800"', '1e999', DEEP];
const WRONG_TYPE = { string: '7', number: '"7x"', integer: '1.5', boolean: '"no"', array: '{}', object: '7' };
// A field may take these or refuse them, but never break on them.
const EDGES = [
  'null',
  '""',
  '0',
  '-1',
  '2147483648',
  '9007199254740991',
  '[]',
  '[null]',
  '"__proto__"',
  '"constructor"',
];

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const firstOption = (schema) => (schema.anyOf ? firstOption(schema.anyOf[0]) : schema);

// A value that passes the schema, so that the one spoiled field is what gets judged.
function plausible(given, name, known) {
  const schema = firstOption(given);
  if (name in known) return known[name];
  if (schema.enum || schema.const) return schema.enum?.[0] ?? schema.const;
  if (schema.type === 'array') return [plausible(schema.items, name, known)];
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? {}).filter(([field]) => field !== 'cursor');
    return Object.fromEntries(fields.map(([field, part]) => [field, plausible(part, field, known)]));
  }
  if (schema.format === 'date') return known.time.slice(0, 10);
  if (schema.format === 'date-time') return /end|expires/i.test(name) ? known.laterTime : known.time;
  return { string: 'sample', boolean: true }[schema.type] ?? Math.max(schema.minimum ?? 1, 1);
}

function* fieldsOf(given, path = []) {
  const schema = firstOption(given);
  if (schema.type === 'array') yield* fieldsOf(schema.items, [...path, 0]);
  for (const [name, part] of Object.entries(schema.properties ?? {})) yield* fieldsOf(part, [...path, name]);
  if (path.length) yield { path, type: schema.type };
}

function spoil(body, path, json) {
  const copy = structuredClone(body);
  path.slice(0, -1).reduce((value, step) => value[step], copy)[path.at(-1)] = '<spoiled>';
  return JSON.stringify(copy).replace('"<spoiled>"', () => json);
}

async function seededCity() {
  const city = await testCity({ isSeeded: true });
  const people = { admin: await city.operator() };
  for (const role of ['resident', 'collector', 'provider'])
    people[role] = await city.signIn(`${role}@example.com`);

  const newest = {};
  for (const table of RECORD_TABLES) {
    newest[table] = await city.ctx.db
      .selectFrom(table)
      .select('id')
      .orderBy('createdAt', 'desc')
      .limit(12)
      .execute();
  }
  const known = {
    ...DEMO_CENTRE,
    time: city.inMinutes(24 * 60),
    laterTime: city.inMinutes(26 * 60),
    addressId: (await people.resident.get('/addresses')).items[0].id,
    requestId: (await people.provider.get('/service-requests/inbox')).items[0].id,
    materialCode: 'paper',
    category: 'cleaning',
    code: '123456',
    contact: 'someone@example.com',
  };

  const faults = [];
  async function probe(
    route,
    { url = route.url.replace(/:\w+/g, 'sample'), body, headers = AS_JSON, mayPass },
  ) {
    const person = Array.isArray(route.access) ? people[route.access[0]] : await city.signIn();
    const answer = await person.attempt[route.method.toLowerCase()](url, body, headers);
    const isRefusal = answer.status >= 400 && answer.status < 500 && answer.body.code && answer.body.message;
    if (!isRefusal && !(mayPass && answer.status < 300)) {
      faults.push(`${answer.status} for ${route.method} ${url.slice(0, 80)} ${String(body).slice(0, 300)}`);
    }
  }
  const ids = Object.values(newest).flatMap((rows) => rows.map((row) => row.id));
  return { routes: city.ctx.features.routes, known, ids, probe, faults };
}

test('every write refuses a body that is not the JSON object it takes', async () => {
  const { routes, probe, faults } = await seededCity();
  for (const route of routes.filter(({ method }) => ['POST', 'PUT', 'PATCH'].includes(method))) {
    for (const body of [
      '{',
      '[]',
      '"text"',
      '7',
      DEEP,
      '{"__proto__":{}}',
      JSON.stringify({ a: HUGE.repeat(5) }),
    ]) {
      await probe(route, { body });
    }
    for (const type of ['text/plain', 'application/xml'])
      await probe(route, { body: 'a', headers: { 'content-type': type } });
    await probe(route, {
      body: '--b\r\nbroken',
      headers: { 'content-type': 'multipart/form-data; boundary=b' },
      mayPass: true,
    });
  }
  expect(faults).toEqual([]);
});

test('every field of every body refuses what is never valid, and survives the edges', async () => {
  const { routes, known, probe, faults } = await seededCity();
  for (const route of routes.filter((route) => route.body && route.url !== '/demo/clock')) {
    const schema = jsonSchemaOf(route.body);
    const body = plausible(schema, '', known);
    for (const { path, type } of fieldsOf(schema)) {
      const invalid = type ? [...NEVER_VALID, WRONG_TYPE[type]] : NEVER_VALID;
      for (const json of invalid) await probe(route, { body: spoil(body, path, json) });
      for (const json of EDGES) await probe(route, { body: spoil(body, path, json), mayPass: true });
    }
  }
  expect(faults).toEqual([]);
});

test('every path and query refuses what is never valid', async () => {
  const { routes, known, probe, faults } = await seededCity();
  for (const route of routes) {
    for (const junk of ['%00', '%ff', HUGE.slice(0, 4000), '%27%3B--']) {
      if (route.url.includes(':')) await probe(route, { url: route.url.replace(/:\w+/g, junk), headers: {} });
      if (!route.query) continue;
      const query = plausible(jsonSchemaOf(route.query), '', known);
      for (const field of Object.keys(jsonSchemaOf(route.query).properties)) {
        const search = String(new URLSearchParams({ ...query, [field]: 'SPOILED' })).replace('SPOILED', junk);
        await probe(route, {
          url: `${route.url.replace(/:\w+/g, 'sample')}?${search}`,
          mayPass: !junk.includes('00'),
        });
      }
    }
  }
  expect(faults).toEqual([]);
});

test('no route breaks on a real record of any kind, in any state', async () => {
  const { routes, known, ids, probe, faults } = await seededCity();
  for (const route of routes.filter(({ url }) => url.includes(':') && !url.endsWith('/suspend'))) {
    const body = route.body && JSON.stringify(plausible(jsonSchemaOf(route.body), '', known));
    for (const id of ids) await probe(route, { url: route.url.replace(/:\w+/g, id), body, mayPass: true });
  }
  expect(faults).toEqual([]);
});
