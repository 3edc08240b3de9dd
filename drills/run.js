// node drills/run.js [NAME…] runs the drills whose names start with one of these, or all of them.
import { onPostgres } from '../server/testing/database.js';
import { backupUnderLoad } from './backup.js';
import { frozenPostgres } from './frozen-postgres.js';
import { fullDisk } from './full-disk.js';
import { hungGateway } from './hung-gateway.js';
import { killsUnderLoad } from './kills.js';
import { liveCity } from './live-city.js';
import { postgresRestart } from './postgres-restart.js';
import { resumeAfterKill } from './resume.js';
import { newStage } from './stage.js';
import { uploadFloods } from './uploads.js';

const GIVE_UP_MS = 240_000;

const onBoth = (name, run) => [
  { name: `${name}-sqlite`, run, postgres: false },
  { name: `${name}-postgres`, run, postgres: true },
];

const DRILLS = [
  ...onBoth('live', liveCity),
  ...onBoth('kills', killsUnderLoad),
  ...onBoth('resume', resumeAfterKill),
  { name: 'restart-postgres', run: postgresRestart },
  ...onBoth('backup', backupUnderLoad),
  { name: 'uploads-sqlite', run: uploadFloods, postgres: false },
  { name: 'disk-sqlite', run: fullDisk, postgres: false },
  { name: 'freeze-postgres', run: frozenPostgres, postgres: true },
  { name: 'gateway-sqlite', run: hungGateway, postgres: false },
];

const wanted = process.argv.slice(2);
const unknown = wanted.find((start) => !DRILLS.some(({ name }) => name.startsWith(start)));
if (unknown) {
  console.error(`No drill is called ${unknown}. There are: ${DRILLS.map(({ name }) => name).join(', ')}.`);
  process.exit(2);
}

// Rejects when time is up or the runner is told to stop, so that a drill's processes are always ended.
let isInterrupted = false;
const interruption = new Promise((resolve, reject) => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      isInterrupted = true;
      reject(new Error(`Stopped by ${signal}`));
    });
  }
});
const timeUp = () =>
  new Promise((resolve, reject) => setTimeout(reject, GIVE_UP_MS, new Error('Took too long')));

const tally = { passed: 0, failed: 0, skipped: 0 };
for (const { name, run, postgres } of DRILLS) {
  if (isInterrupted || (wanted.length && !wanted.some((start) => name.startsWith(start)))) continue;
  if (postgres && !onPostgres) {
    tally.skipped++;
    console.log(`skipped  ${name}: set TEST_DATABASE_URL, or run it through scripts/with-postgres.js`);
    continue;
  }

  const stage = newStage({ postgres });
  const started = Date.now();
  try {
    const summary = await Promise.race([run(stage), interruption, timeUp()]);
    tally.passed++;
    console.log(`passed   ${name} (${Math.round((Date.now() - started) / 1000)} s): ${summary}`);
  } catch (error) {
    tally.failed++;
    console.log(`FAILED   ${name}: ${error.stack}\n${stage.lastOutput()}`);
  }
  await stage.clear();
}

console.log(
  `${tally.passed} passed, ${tally.failed} failed${tally.skipped ? `, ${tally.skipped} skipped` : ''}`,
);
process.exit(tally.failed ? 1 : 0);
