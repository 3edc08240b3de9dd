import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { transact } from '../db/transact.js';
import { buildApp } from '../http/app.js';
import { readLiveConfig } from '../live/config.js';
import { openLive } from '../open-live.js';
import { createLog } from '../log.js';
import { createOperator } from '../operator/operators.js';
import { apiClient, sendInProcess } from './client.js';
import { scratchDatabase } from './database.js';
import { startMailServer, withMailedCodes } from './mail-server.js';
import { peopleOf } from './people.js';

export async function emptyDatabase(options) {
  const { env, remove } = await scratchDatabase(options);
  onTestFinished(remove);
  return env;
}

// The least that starts a live city: { env, mail }.
export async function liveSettings() {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const city = { CURRENCY: 'GBP', TIME_ZONE: 'Europe/London', LOG_LEVEL: 'silent' };
  return { mail, env: { ...(await emptyDatabase()), ...mail.env, ...city } };
}

// An HTTP SMS gateway on loopback that keeps its requests, and answers with its `status`.
export async function smsGateway() {
  const gateway = { requests: [], status: 201 };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    gateway.requests.push({ headers: request.headers, body });
    response.writeHead(gateway.status).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return Object.assign(gateway, {
    env: { SMS_URL: `http://127.0.0.1:${server.address().port}`, PHONE_COUNTRY: 'GB' },
  });
}

// One live process for a test, with a clock that moves by `pass`. Two with the same `settings` share a city.
export async function liveCity({ settings, env: changes } = {}) {
  const { env, mail } = settings ?? (await liveSettings());
  let now = Date.now();
  const ctx = await openLive(readLiveConfig({ ...env, ...changes }), { clock: { now: () => now } });
  const logged = [];
  ctx.log = createLog('info', { write: (line) => logged.push(line) });
  const app = buildApp(ctx);
  onTestFinished(() => app.close().then(() => ctx.db.destroy()));

  const send = sendInProcess(app);
  return {
    ...peopleOf(withMailedCodes(send, mail)),
    stranger: apiClient(send),
    addOperator: () => createOperator(ctx, { contact: 'operator@example.com', name: 'Sample Operator' }),
    inTransaction: (work) => transact(ctx, work),
    pass: (ms) => (now += ms),
    app,
    ctx,
    env,
    mail,
    logged,
  };
}
