import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { readStored } from '../city/stored-values.js';
import { testCity } from '../testing/city.js';
import { onPostgres } from '../testing/database.js';
import { compileOnce } from './compiled.js';
import { PipelinedClient } from './postgres-client.js';
import { compileInsert } from './rows.js';
import { runTogether } from './together.js';

const insertSettings = compileInsert('settings');
const put = (ctx, name, value = '1') => insertSettings(ctx, [{ name, value }]);

test('a transaction reads its own writes, however many', async () => {
  const city = await testCity();
  const rows = Array.from({ length: 20 }, (_, number) => ({ name: `n${number}`, value: String(number) }));
  const last = await city.inTransaction(async (ctx) => {
    await insertSettings(ctx, rows);
    return readStored(ctx, 'n19');
  });
  expect([last, await readStored(city.ctx, 'n8')]).toEqual([19, 8]);
});

test('a compiled query throws on a missing or misspelt value', async () => {
  const { ctx } = await testCity();
  const read = compileOnce(({ db }, { name }) =>
    db.selectFrom('settings').selectAll().where('name', '=', name),
  );
  await expect(read(ctx, { nmae: 'city' })).rejects.toThrow('needs a value for name');
  await expect(insertSettings(ctx, [{ name: 'a', value: '1' }, { name: 'b' }])).rejects.toThrow(
    'settings.value',
  );
  expect(await read(ctx, { name: null })).toEqual([]);
});

const circular = {};
circular.self = circular;

test.each([
  ['the commit', (ctx) => put(ctx, 'first'), /unique/i],
  ['a read', (ctx) => put(ctx, 'first').then(() => readStored(ctx, 'first')), /unique/i],
  ['more writes', (ctx) => put(ctx, 'first').then(() => put(ctx, 'second')), /unique/i],
  ['the commit, and that the driver cannot send,', (ctx) => put(ctx, 'odd', circular), /circular|bind/i],
])('a write that fails before %s undoes all, and gives its own error', async (_, fail, cause) => {
  const city = await testCity();
  const failing = city.inTransaction((ctx) => put(ctx, 'first').then(() => fail(ctx)));
  await expect(failing).rejects.toThrow(cause);
  expect(await readStored(city.ctx, 'first')).toBeUndefined();

  await city.inTransaction((ctx) => put(ctx, 'second'));
  expect(await readStored(city.ctx, 'second')).toBe(1);
});

test('steps that run together see their transaction, and are undone with it when one fails', async () => {
  const city = await testCity();
  let seen;
  const failing = city.inTransaction(async (ctx) => {
    await put(ctx, 'first');
    await runTogether(ctx, [
      () => Promise.reject(new Error('Sample failure')),
      async (ctx) => {
        seen = await readStored(ctx, 'first');
        await put(ctx, 'late');
      },
    ]);
  });
  await expect(failing).rejects.toThrow('Sample failure');
  expect([seen, await readStored(city.ctx, 'late')]).toEqual([1, undefined]);
});

test.runIf(onPostgres)(
  'steps that run together share a connection, and wait for no answer of each other',
  async () => {
    const { ctx } = await testCity();
    const events = [];
    async function step({ db }) {
      const { rows } = await sql`select pg_backend_pid() as pid`.execute(db);
      return rows[0].pid;
    }
    const send = PipelinedClient.prototype.query;
    const sending = vi.spyOn(PipelinedClient.prototype, 'query').mockImplementation(function (...args) {
      events.push('sent');
      return send.apply(this, args).finally(() => events.push('answered'));
    });
    const [first, second] = await runTogether(ctx, [step, step]).finally(() => sending.mockRestore());
    expect([first, events]).toEqual([second, ['sent', 'sent', 'answered', 'answered']]);
  },
);

test('a write outside a transaction fails by itself', async () => {
  const { ctx } = await testCity();
  await put(ctx, 'first');
  await expect(put(ctx, 'first')).rejects.toThrow(/unique/i);
});

test.runIf(onPostgres)('the loser of a deadlock between writes runs again, and counts once', async () => {
  const city = await testCity();
  const append = compileOnce(({ db }, { name }) =>
    db
      .updateTable('settings')
      .set({ value: sql`value || '1'` })
      .where('name', '=', name),
  );
  for (const name of ['a', 'b']) await put(city.ctx, name);

  let holders = 0;
  const appendTo = (first, second) =>
    city.inTransaction(async (ctx) => {
      await append(ctx, { name: first });
      await readStored(ctx, first);
      holders++;
      await expect.poll(() => holders).toBeGreaterThan(1);
      await append(ctx, { name: second });
    });
  await Promise.all([appendTo('a', 'b'), appendTo('b', 'a')]);
  expect([holders, await readStored(city.ctx, 'a'), await readStored(city.ctx, 'b')]).toEqual([3, 111, 111]);
});

test.runIf(onPostgres)('a connection whose statement went stale in an upgrade is dropped', async () => {
  const { ctx } = await testCity();
  const read = compileOnce(({ db }) => db.selectFrom('materials').selectAll());
  // The pool lends the connection that came back last.
  await read(ctx);
  await sql`alter table materials add column colour text`.execute(ctx.db);

  await expect(read(ctx)).rejects.toMatchObject({ code: '0A000' });
  expect((await read(ctx))[0]).toHaveProperty('colour');
});
