import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../http/app.js';
import { testCity } from '../testing/city.js';
import { commandFor } from '../testing/command.js';
import { listenAs } from '../testing/sockets.js';
import { createAudiences } from './audiences.js';
import { createPacer } from './pacer.js';
import { publishChange } from './publish.js';

const PATIENCE = { timeout: 20_000, interval: 10 };
const hears = (socket, change) => vi.waitFor(() => expect(socket.heard).toContain(change), PATIENCE);
const publish = (city, ...change) => city.inTransaction((ctx) => publishChange(ctx, ...change));

test('a change reaches every socket of its users and nobody else, and only if it commits', async () => {
  const city = await testCity();
  const [ada, bob] = [await city.resident(), await city.resident()];
  const [phone, tablet, other] = await Promise.all([ada, ada, bob].map((person) => listenAs(city, person)));

  const undone = city.inTransaction(async (ctx) => {
    await publishChange(ctx, [ada.id], 'pickup', 'undone');
    throw new Error('undo');
  });
  await expect(undone).rejects.toThrow('undo');
  await publish(city, [ada.id, null, ada.id], 'pickup', 'kept');
  const crowd = Array.from({ length: 500 }, () => crypto.randomUUID());
  await publish(city, [...crowd, ada.id, bob.id], 'notice');

  for (const socket of [phone, tablet, other]) await hears(socket, 'notice');
  expect([phone.heard, tablet.heard]).toEqual(Array(2).fill(['pickup kept', 'notice']));
  expect(other.heard).toEqual(['notice']);
});

test('a crowd is told only what each of its members may read, once for changes that come together', async () => {
  const audiences = createAudiences();
  const heard = {};
  for (const id of ['collector active', 'collector pending', 'collector suspended', 'resident active']) {
    const [role, status] = id.split(' ');
    heard[id] = [];
    audiences.add({
      user: { id, role, status },
      tell: (changes) => heard[id].push(changes.map(({ kind }) => kind)),
    });
  }
  for (const id of ['a', 'b', 'a']) audiences.deliver({ to: { role: 'collector' }, kind: 'queue', id });
  for (const kind of ['post', 'config']) audiences.deliver({ to: 'everyone', kind });

  await vi.waitFor(() => expect(heard['collector pending']).toEqual([['config']]));
  expect(heard).toMatchObject({
    'collector active': [['queue', 'queue'], ['post'], ['config']],
    'collector suspended': [['config']],
    'resident active': [['post'], ['config']],
  });
});

test('the operator’s command reaches an open app, whose socket then hears what its new status may', async () => {
  const city = await testCity();
  const collector = await city.collector({ isApproved: false });
  const socket = await listenAs(city, collector);

  await commandFor(city).text('applications', 'approve', collector.id);
  await hears(socket, 'notice');
  await publish(city, { role: 'collector' }, 'queue');
  await hears(socket, 'queue');
});

test.each([
  ['signing out', ({ person }) => person.delete('/me/session')],
  ['a deletion request', ({ person }) => person.post('/me/deletion')],
  ['a year without use', ({ city }) => city.advance(366 * 24 * 60)],
])('a socket ends with its sign-in: %s', async (name, end) => {
  const city = await testCity();
  const person = await city.resident();
  const ended = once(await listenAs(city, person), 'disconnect');
  await end({ city, person });
  expect((await ended)[0]).toBe('io server disconnect');
  await expect(listenAs(city, person)).rejects.toThrow('signed_out');
});

test('signing out on one device leaves the other’s socket open', async () => {
  const city = await testCity();
  const phone = await city.resident();
  const socket = await listenAs(city, await city.signIn(phone.contact));
  await phone.delete('/me/session');
  await publish(city, [phone.id], 'wallet');
  await hears(socket, 'wallet');
});

test('a socket needs a token, and one user has at most twenty', async () => {
  const city = await testCity();
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await expect(listenAs(city, { token })).rejects.toThrow('signed_out');
  }
  const resident = await city.resident();
  const tries = await Promise.allSettled(Array.from({ length: 21 }, () => listenAs(city, resident)));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(['too_many_sockets']);
});

test('a socket is closed if it sends anything', async () => {
  const city = await testCity();
  const socket = await listenAs(city, await city.resident());
  const ended = once(socket, 'disconnect');
  socket.emit('hello');
  expect((await ended)[0]).toBe('transport close');
});

const missedSince = async (city, { token }, mark) => {
  const socket = await listenAs(city, { token }, { auth: { token, mark } });
  await vi.waitUntil(() => socket.auth.mark !== mark || socket.missed?.length === 0, PATIENCE);
  socket.close();
  return { missed: socket.missed, mark: socket.auth.mark };
};

test('an app that comes back, also to another process, is told just what it missed', async () => {
  const city = await testCity();
  const [ada, bob] = [await city.resident(), await city.resident()];
  const { missed, mark } = await missedSince(city, ada);
  expect(missed).toBe('anything');

  const restarted = { app: buildApp(city.ctx) };
  onTestFinished(() => restarted.app.close());
  for (const id of ['twice', 'once', 'twice']) await publish(city, [bob.id, ada.id], 'pickup', id);
  await publish(city, [bob.id], 'wallet');
  await publish(city, { role: 'collector' }, 'queue');
  await publish(city, 'everyone', 'post', 'gone');

  const back = await missedSince(restarted, ada, mark);
  expect(back.missed).toEqual(['pickup twice', 'pickup once', 'post gone']);
  expect((await missedSince(restarted, ada, back.mark)).missed).toEqual([]);
  for (const unknown of [crypto.randomUUID(), { not: 'text' }]) {
    expect((await missedSince(restarted, ada, unknown)).missed).toBe('anything');
  }
});

test('an app that missed hundreds of changes reloads everything', async () => {
  const city = await testCity();
  const resident = await city.resident();
  const { mark } = await missedSince(city, resident);
  const open = await listenAs(city, resident);
  await city.inTransaction(async (ctx) => {
    for (let id = 0; id <= 500; id++) await publishChange(ctx, [resident.id], 'pickup', String(id));
  });
  await hears(open, 'pickup 500');
  expect((await missedSince(city, resident, mark)).missed).toBe('anything');
});

test('nobody counts as up to date while a change for them waits to be told', async () => {
  const audiences = createAudiences();
  const users = ['ada', 'bob', 'collector'].map((id) => ({ id, role: id, status: 'active' }));
  for (const user of users) audiences.add({ user, tell() {} });
  audiences.deliver({ to: ['ada'], kind: 'wallet' });
  audiences.deliver({ to: { role: 'collector' }, kind: 'queue' });
  expect(users.map(audiences.isUpToDate)).toEqual([false, true, false]);
  await vi.waitFor(() => expect(users.map(audiences.isUpToDate)).toEqual([true, true, true]));
});

test('the log keeps its last 20,000 changes', async () => {
  const city = await testCity();
  const { db } = city.ctx;
  await db.deleteFrom('changes').execute();
  await city.inTransaction(async (ctx) => {
    for (let count = 0; count < 20_400; count++) await publishChange(ctx, 'everyone', 'post');
  });
  const { count } = await db.selectFrom('changes').select(db.fn.countAll().as('count')).executeTakeFirst();
  expect(count).toBeGreaterThanOrEqual(20_000);
  expect(count).toBeLessThan(20_200);
});

test('one app catches up at once, and a crowd in turn', async () => {
  const [inTurn, done] = [createPacer(), []];
  const numbers = Array.from({ length: 30 }, (_, number) => number);
  for (const number of numbers) inTurn(() => done.push(number));
  inTurn(() => done.push('called off'))();
  inTurn(() => done.push('last'));
  expect(done).toEqual([0]);
  await vi.waitFor(() => expect(done).toEqual([...numbers, 'last']), PATIENCE);
});

const BREAK_FEED = {
  postgres: sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'greenstoop_changes' and datname = current_database()`,
  sqlite: sql`insert into changes values (1000000, '{"to": []}')`,
};

test('when changes may have been missed, apps are made to reconnect, and hear again', async () => {
  const city = await testCity();
  const resident = await city.resident();
  const socket = await listenAs(city, resident, { reconnection: true, reconnectionDelay: 10 });
  const back = once(socket, 'connect');
  await BREAK_FEED[city.ctx.dialect.name].execute(city.ctx.db);
  await back;
  await publish(city, [resident.id], 'wallet');
  await hears(socket, 'wallet');
  socket.close();
});
