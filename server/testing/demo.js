// A demo server for one test of the app. A process of its own, with samples made anew, would take five seconds.
import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE } from '#core/durations.js';
import { readConfig } from '../config.js';
import { sqliteFile } from '../db/open.js';
import { startSweeping } from '../deadlines/deadlines.js';
import { buildApp } from '../http/app.js';
import { hasWebBuild } from '../http/web-app.js';
import { openDemo } from '../open-demo.js';
import { scratchDatabase } from './database.js';

// Well before the first of their deadlines.
const SAMPLES_LAST = 10 * MINUTE;

const open = (env) => openDemo(readConfig({ LOG_LEVEL: 'silent', ...env }, { isDemo: true }));

async function samplesFor(settings) {
  const name = [Math.floor(Date.now() / SAMPLES_LAST), ...Object.entries(settings)].join();
  const file = join(process.env.TEST_SAMPLES_DIR, encodeURIComponent(name));
  if (existsSync(file)) return file;
  const draft = `${file}.${process.pid}`;
  await (await open({ DATA_DIR: draft, ...settings })).db.destroy();
  await rename(sqliteFile(draft), file);
  return file;
}

// Gives { origin, stop }.
export async function serveDemo(settings = {}) {
  const { env, remove } = await scratchDatabase({ postgres: false });
  await copyFile(await samplesFor(settings), sqliteFile(env.DATA_DIR));
  const ctx = await open({ ...env, ...settings });
  const app = buildApp(ctx, { servesWebApp: hasWebBuild() });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const stopSweeping = startSweeping(ctx);

  async function stop() {
    const closing = Promise.all([app.close(), stopSweeping()]);
    app.server.closeAllConnections();
    await closing;
    await ctx.db.destroy();
    await remove();
  }
  return { origin, stop };
}
