import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readStored, store } from '../city/stored-values.js';
import { sqliteFile } from '../db/open.js';
import { runTogether } from '../db/together.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { onPostgres } from '../testing/database.js';
import { noisyPhoto, photoForm } from '../testing/people.js';

const health = async ({ stranger }) => outcomeOf(await stranger.attempt.get('/health'));

// SQLite then fails as it does on a full disk. It takes no limit below the pages that it has.
const limitPages = ({ ctx }, count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(ctx.db);

test.skipIf(onPostgres)(
  'on a full disk reads go on, and writes and health say why until there is room',
  async () => {
    const city = await testCity({ expectsProblems: true });
    const resident = await city.resident();
    const upload = async () =>
      outcomeOf(await resident.attempt.post('/photos', photoForm(await noisyPhoto(400))));
    await limitPages(city, 1);
    expect([await upload(), await health(city)]).toEqual(['503 storage_full', '503 storage_full']);
    expect((await resident.get('/addresses')).items).toHaveLength(1);

    await limitPages(city, 1e6);
    expect([await health(city), await upload()]).toEqual(['200', '200']);
  },
);

test.skipIf(onPostgres)('a transaction that a full disk has undone makes no further write', async () => {
  const city = await testCity();
  await limitPages(city, 1);
  const steps = [(ctx) => store(ctx, 'large', 'x'.repeat(1e6)), (ctx) => store(ctx, 'small', 1)];
  await expect(city.inTransaction((ctx) => runTogether(ctx, steps))).rejects.toThrow('full');
  expect(await readStored(city.ctx, 'small')).toBeUndefined();
});

test('health is 503 when the disk is nearly full, before any write has failed', async () => {
  const city = await testCity();
  vi.spyOn(city.ctx.dialect.storage, 'freeBytes').mockReturnValueOnce(1e6);
  expect([await health(city), await health(city)]).toEqual(['503 storage_full', '200']);
});

test('health is 503 while the database does not answer', async () => {
  const city = await testCity();
  vi.spyOn(city.ctx.db, 'executeQuery').mockRejectedValueOnce(new Error('Connection refused'));
  expect([await health(city), await health(city)]).toEqual(['503 database_down', '200']);
});

test.skipIf(onPostgres)(
  "while another program holds SQLite's write lock, reads go on and a write waits",
  async () => {
    const city = await testCity();
    const resident = await city.resident();
    const outsider = new Database(sqliteFile(city.ctx.config.dataDir)).exec('begin immediate');
    onTestFinished(() => outsider.close());

    const writing = store(city.ctx, 'waited', true);
    expect([(await resident.get('/me')).id, await health(city)]).toEqual([resident.id, '200']);
    outsider.exec('rollback');
    await writing;
    expect(await readStored(city.ctx, 'waited')).toBe(true);
  },
);
