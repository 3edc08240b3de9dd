import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../config.js';
import { openDemo } from '../open-demo.js';
import { openExistingCity } from '../open-city.js';
import { testCity } from '../testing/city.js';
import { commandWith } from '../testing/command.js';
import { onPostgres } from '../testing/database.js';
import { emptyDatabase } from '../testing/live-city.js';
import { backUp, restore } from './backups.js';

const configOf = (env) => readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true });
const newFolder = () => emptyDatabase({ postgres: false });

// Every row of every table but the log of changes, the same whichever database holds it.
async function contentsOf({ db }) {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'changes') continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

async function contentsAt(env) {
  const city = await openExistingCity(configOf(env));
  return contentsOf(city).finally(() => city.db.destroy());
}

// A restore ends the sign-ins and adds its case.
const apartFromTheHold = ({ cases, ...contents }) => ({
  ...contents,
  sessions: [],
  cases: cases.filter((row) => !row.includes('"restored"')),
});

async function backedUpCity(options) {
  const { ctx } = await testCity(options);
  const { DATA_DIR: folder } = await newFolder();
  const file = join(folder, 'backup.sqlite');
  return { ctx, folder, file, result: await backUp(ctx, file) };
}

test('a backup is one private file that restores every row into either database', async () => {
  const { ctx, folder, file, result } = await backedUpCity({ isSeeded: true });
  expect([result.ok, readdirSync(folder), statSync(file).mode & 0o777]).toEqual([
    true,
    ['backup.sqlite'],
    0o600,
  ]);
  for (const postgres of new Set([false, onPostgres])) {
    const env = await emptyDatabase({ postgres });
    expect(await restore(configOf(env), file, ctx)).toMatchObject({ ok: true, rows: result.rows });
    expect(apartFromTheHold(await contentsAt(env))).toEqual(apartFromTheHold(await contentsOf(ctx)));
  }
});

test('nothing is overwritten, and a damaged file restores nothing', async () => {
  const { ctx, file } = await backedUpCity();
  await expect(backUp(ctx, file)).rejects.toThrow('exists already');
  await expect(restore(ctx.config, file, ctx)).rejects.toThrow('already holds a city');

  const target = await newFolder();
  const whole = readFileSync(file);
  for (const damaged of [whole.subarray(0, whole.length / 2), 'Not a database', '']) {
    writeFileSync(file, damaged);
    await expect(restore(configOf(target), file, ctx)).rejects.toThrow('not a readable backup');
  }
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('a backup of books that do not add up says so', async () => {
  const { ctx } = await testCity({ expectsProblems: true });
  await sql`update wallets set "pointsBalance" = 7`.execute(ctx.db);
  const result = await backUp(ctx, join((await newFolder()).DATA_DIR, 'backup.sqlite'));
  expect(result).toMatchObject({ ok: false, problems: [expect.stringContaining('7 by the wallet')] });
});

test.runIf(onPostgres)(
  'a city moves to PostgreSQL once it is stopped and clean, and then lives only there',
  async () => {
    const [source, target] = [await newFolder(), await emptyDatabase()];
    const move = () => commandWith(source).attempt('move-to-postgres', target.DATABASE_URL);
    async function addPoints(points) {
      const { db } = await openExistingCity(configOf(source));
      await sql`update wallets set "pointsBalance" = "pointsBalance" + ${points}`.execute(db);
      await db.destroy();
    }

    const running = await openDemo(configOf(source));
    onTestFinished(() => running.db.destroy());
    expect((await move()).stderr).toContain('Stop the server first');
    const contents = await contentsOf(running);
    await running.db.destroy();

    await addPoints(1);
    expect((await move()).stderr).toContain('Nothing was moved');
    await addPoints(-1);

    expect((await move()).code).toBe(0);
    expect(await contentsAt(target)).toEqual(contents);
    await expect(openDemo(configOf(source))).rejects.toThrow('has moved to');

    const back = await newFolder();
    await commandWith(back).json('restore', join(source.DATA_DIR, 'greenstoop.sqlite'));
    expect(apartFromTheHold(await contentsAt(back))).toEqual(apartFromTheHold(contents));
  },
);
