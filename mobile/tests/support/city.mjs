// Runs outside Jest's sandbox, so that it can use the server's own ES modules and the real fetch.
// Starts a demo server, and answers calls on its `people` over IPC.
import process from 'node:process';
import { apiClient, sendOverHttp } from '../../../server/testing/client.js';
import { serveDemo } from '../../../server/testing/demo.js';
import { peopleOf } from '../../../server/testing/people.js';

const server = await serveDemo();
const send = sendOverHttp(server.origin);
const people = peopleOf(send);

const stop = () => server.stop().then(() => process.exit());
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
