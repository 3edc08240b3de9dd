import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { changeSettings } from '../city/settings.js';
import { readConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { openFile, sqliteFile } from '../db/open.js';
import { transact } from '../db/transact.js';
import { openDemo } from '../open-demo.js';
import { DEMO_TAX_BASIS_POINTS } from '../demo/seed/index.js';
import { passAnswers } from '../http/answers.js';
import { buildApp } from '../http/app.js';
import { auditLedger } from '../ledger/audit.js';
import { createOperator } from '../operator/operators.js';
import { sendInProcess } from './client.js';
import { onPostgres, scratchDatabase } from './database.js';
import { noticeFaults } from './notice-faults.js';
import { peopleOf } from './people.js';

// A Monday, 10:00 in the default zone of New York.
const START = '2027-03-01T15:00:00Z';

// The server drops a field that no schema declares. In a test that is a mistake, so it fails.
function requireDeclared(answer, schema) {
  const sent = JSON.parse(JSON.stringify(answer));
  assert.deepEqual(sent, schema.parse(sent));
  return answer;
}

// Migrating each test's SQLite file anew would take a third of most tests.
let emptyCity;
async function migratedFile() {
  const { env, remove } = await scratchDatabase();
  const database = openFile(sqliteFile(env.DATA_DIR));
  await migrate(database);
  await database.db.destroy();
  return readFile(sqliteFile(env.DATA_DIR)).finally(remove);
}

// A demo-mode city for one test, with an operator and nobody else, whose clock moves only when told to.
// When the test ends, its audit must be clean, its log free of errors and its notices readable.
export async function testCity({ now = START, env, isSeeded = false, expectsProblems = false } = {}) {
  const database = await scratchDatabase();
  if (!onPostgres) await writeFile(sqliteFile(database.env.DATA_DIR), await (emptyCity ??= migratedFile()));
  const config = readConfig({ LOG_LEVEL: 'silent', ...database.env, ...env }, { isDemo: true });
  const ctx = await openDemo(config, { timeSource: { now: () => Date.parse(now) }, isSeeded });
  if (!isSeeded) {
    await changeSettings(ctx, { taxBasisPoints: DEMO_TAX_BASIS_POINTS });
    await createOperator(ctx, { contact: 'operator@example.com', name: 'Sample Operator' });
  }

  const errors = [];
  const logError = ({ err }) => {
    errors.push(err);
    if (!expectsProblems) console.error(err);
  };
  ctx.log = {
    ...Object.fromEntries(['fatal', 'warn', 'info', 'debug', 'trace'].map((level) => [level, () => {}])),
    error: logError,
    child: () => ctx.log,
  };

  ctx.features.routes = ctx.features.routes.map((route) => passAnswers(route, requireDeclared));
  const app = buildApp(ctx);

  onTestFinished(async () => {
    const { problems } = await auditLedger(ctx);
    const unreadable = await noticeFaults(ctx);
    await app.close();
    await ctx.db.destroy();
    await database.remove();
    if (!expectsProblems) assert.deepEqual([...problems, ...errors, ...unreadable], []);
  });

  return {
    ctx,
    app,
    ...peopleOf(sendInProcess(app)),
    inTransaction: (work) => transact(ctx, work),
    // An ISO time this many minutes from the city's now.
    inMinutes: (minutes) => ctx.iso(ctx.clock.now() + minutes * 60_000),
  };
}
