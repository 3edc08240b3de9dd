// `test` for a live city: mailed sign-in codes, the real clock and the operator's command.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sendOverHttp } from '#server/testing/client.js';
import { GREENSTOOP, commandWith } from '#server/testing/command.js';
import { startMailServer, withMailedCodes } from '#server/testing/mail-server.js';
import { peopleOf } from '#server/testing/people.js';
import { startServer } from '#server/testing/process.js';
import { startProcessor } from '#server/testing/processor.js';
import { test as base } from './fixtures.js';

const CITY_HOUR = 10;

// A live clock cannot be set, so the city is put where it is now between ten and eleven in the morning.
function morningZone() {
  const hoursBehind = ((new Date().getUTCHours() - CITY_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export const test = base.extend({
  hasProcessor: [false, { option: true }],

  async server({ hasProcessor }, use) {
    const folder = await mkdtemp(path.join(tmpdir(), 'greenstoop-e2e-'));
    const mail = await startMailServer();
    const processor = hasProcessor ? await startProcessor(folder) : undefined;
    const port = await freePort();
    const env = {
      ...{ DATA_DIR: folder, CURRENCY: 'USD', TIME_ZONE: morningZone(), ...mail.env, ...processor?.env },
      ...{ PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
    };
    const server = await startServer(env, [GREENSTOOP, 'serve']);
    const greenstoop = commandWith(env);
    await greenstoop.json('operators', 'add', 'operator@example.com', '--name', 'Sample Operator');

    await use({ ...server, mail, processor, greenstoop });
    await server.stop('SIGKILL');
    processor?.stop();
    await mail.stop();
    await rm(folder, { recursive: true });
  },

  people: ({ server }, use) => use(peopleOf(withMailedCodes(sendOverHttp(server.origin), server.mail))),
});
