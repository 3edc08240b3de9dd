// Runs outside Jest's sandbox, so that it can use the server's own ES modules and the real fetch.
// Starts a demo server, and answers calls on its `people` over IPC.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import process from 'node:process';
import { apiClient, sendOverHttp } from '../../../server/testing/client.js';
import { peopleOf } from '../../../server/testing/people.js';
import { startServer } from '../../../server/testing/process.js';

const dataDir = await mkdtemp(path.join(tmpdir(), 'greenstoop-jest-'));
const server = await startServer({ DATA_DIR: dataDir });
const send = sendOverHttp(server.origin);
const people = peopleOf(send);

async function stop() {
  await server.stop('SIGKILL');
  await rm(dataDir, { recursive: true });
}
if (!process.connected) await stop();
process.on('disconnect', stop);

process.on('message', async ({ id, token, name, args }) => {
  const target = name in people ? people : apiClient(send, token);
  try {
    process.send({ id, value: await target[name](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.send({ origin: server.origin });
