import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../log.js';
import { testCity } from '../testing/city.js';
import { GREENSTOOP } from '../testing/command.js';
import { onPostgres } from '../testing/database.js';
import { liveCity, liveSettings } from '../testing/live-city.js';
import { startServer } from '../testing/process.js';

test('the demo has no limit, and only large answers are compressed', async () => {
  const { app } = await testCity();
  const headersOf = async (url) =>
    (await app.inject({ url, headers: { 'accept-encoding': 'gzip' } })).headers;
  expect((await headersOf('/api/openapi.json'))['content-encoding']).toBe('gzip');
  expect(Object.keys(await headersOf('/api/health')).join()).not.toMatch(/content-encoding|ratelimit/);
});

test("a database's error is logged without the row that it quotes", async () => {
  const city = await liveCity();
  const { id } = await city.signIn('ada@example.org');
  const twin = { id: `${id}2`, email: 'ada@example.org', status: 'active', createdAt: 0 };
  await city.ctx.db
    .insertInto('users')
    .values(twin)
    .execute()
    .catch((err) => city.ctx.log.error({ err }));
  expect(city.logged.join()).toMatch(/unique/i);
  expect(city.logged.join()).not.toContain('ada@');
});

test.each([
  'ada@example.org',
  '+44 7400 123456',
  '012345',
  'GB82WEST12345698765432',
  'q3Zk-9hT_xw1LmN0pQrStUvWxYz8AbCdEfGhIjKlMnO',
  'user:hunter2@mail',
])('%s never reaches the log', (secret) => {
  const lines = [];
  const cause = new Error(`Refused <${secret}>\n    at ${secret}`);
  const err = Object.assign(new Error(`Cannot use "${secret}"`, { cause }), { detail: secret });
  createLog('error', { write: (line) => lines.push(line) })
    .child({})
    .error({ err }, err.message);
  expect(lines.join()).toContain('Refused <[hidden]>');
  expect(lines.join()).not.toContain(secret);
});

test.runIf(onPostgres)('a connection that died in a transaction goes back to no pool', async () => {
  const { ctx } = await liveCity();
  const backend = async (db) => (await sql`select pg_backend_pid() as pid`.execute(db)).rows[0].pid;
  let dead;
  const dying = ctx.db.transaction().execute(async (db) => {
    dead = await backend(db);
    await sql`select pg_terminate_backend(${dead})`.execute(db);
  });
  await expect(dying).rejects.toThrow();
  expect(await Promise.all(Array.from({ length: 30 }, () => backend(ctx.db)))).not.toContain(dead);
});

test.runIf(onPostgres)('a connection that died in a query goes to none of the callers who wait', async () => {
  const { ctx } = await liveCity();
  const kills = Array.from({ length: 10 }, () =>
    sql`select pg_terminate_backend(pg_backend_pid())`.execute(ctx.db),
  );
  const waiting = Array.from({ length: 20 }, () => sql`select 1`.execute(ctx.db));
  const results = await Promise.allSettled([...kills, ...waiting]);
  expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(kills.length);
});

test('SIGTERM lets a request in flight finish, then hangs up and exits', async () => {
  const { env, mail } = await liveSettings();
  const server = await startServer(env, [GREENSTOOP, 'serve']);
  onTestFinished(() => server.stop('SIGKILL'));

  const slow = request(`${server.origin}/api/auth/request-code`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const stopped = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.origin}/api/health`)).rejects.toThrow(), 10_000);

  const [response] = await once(slow.end('{"contact":"ada@example.org"}'), 'response');
  expect(await json(response)).toEqual({ contact: 'ada@example.org' });
  expect([response.headers.connection, mail.messages.length, await stopped]).toEqual(['close', 1, 0]);
});
