// A card processor that takes calls and never answers, behind a module that ignores its signal.
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { SECOND } from '#core/durations.js';
import { sendOverHttp } from '../server/testing/client.js';
import { GREENSTOOP, commandWith } from '../server/testing/command.js';
import { startMailServer, withMailedCodes } from '../server/testing/mail-server.js';
import { peopleOf } from '../server/testing/people.js';
import { startProcessor } from '../server/testing/processor.js';
import { quotedRequest } from '../server/testing/services.js';
import { requireCleanAudit } from './books.js';
import { waitFor } from './journeys.js';

const APP_PATIENCE = 15 * SECOND;
// A command also has to start. This is still less than two waits for the gateway.
const COMMAND_PATIENCE = 20 * SECOND;
// More than the gateway is asked at once.
const BOOKINGS_EACH = 10;

async function inTime(what, work, patience = APP_PATIENCE) {
  const started = performance.now();
  await work();
  const ms = performance.now() - started;
  assert.ok(ms < patience, `${what} took ${Math.round(ms)} ms`);
  return `${what} ${(ms / SECOND).toFixed(1)} s`;
}

async function withBookings(people) {
  const scene = await quotedRequest(people);
  const { provider, ask, offer, pay, window } = scene;
  for (let count = 1; count <= BOOKINGS_EACH; count++) {
    const hour = 30 + 3 * count;
    const { body } = await pay(
      await offer(provider, { requestId: (await ask()).id, ...window(hour, hour + 1) }),
    );
    assert.equal(body.status, 'confirmed');
  }
  return scene;
}

export async function hungGateway(stage) {
  const [mail, processor] = [await startMailServer(), await startProcessor(await stage.folder())];
  for (const { stop } of [mail, processor]) stage.atEnd(stop);
  const module = processor.env.GATEWAY_MODULE;
  await writeFile(module, (await readFile(module, 'utf8')).replace(/^ +signal,\n/m, ''));
  const env = {
    ...(await stage.database()),
    ...mail.env,
    ...processor.env,
    CURRENCY: 'USD',
    TIME_ZONE: 'UTC',
  };
  const server = await stage.server(env, [GREENSTOOP, 'serve']);
  const greenstoop = commandWith(env);
  await greenstoop.json('operators', 'add', 'operator@example.com', '--name', 'Sample Operator');

  const people = peopleOf(withMailedCodes(sendOverHttp(server.origin), mail));
  processor.opensAs.charge = 'paid';
  const [leaving, suspended] = [await withBookings(people), await withBookings(people)];
  processor.isHung = true;
  const timings = await Promise.all([
    inTime('a deletion request', () => leaving.resident.post('/me/deletion')),
    inTime(
      'users suspend',
      () => greenstoop.json('users', 'suspend', suspended.provider.id, '--note', 'Drill'),
      COMMAND_PATIENCE,
    ),
    inTime('a checkout', async () => {
      assert.equal((await suspended.pay(suspended.rivalQuote)).body.status, 'pending');
    }),
  ]);
  timings.push(await inTime('SIGTERM', async () => assert.equal(await server.stop(), 0)));

  processor.isHung = false;
  await stage.server(env, [GREENSTOOP, 'serve']);
  const refunds = () => Object.values(processor.transfers).filter(({ kind }) => kind === 'refund');
  await waitFor('the refunds', () => refunds().length >= 2 * BOOKINGS_EACH);
  await requireCleanAudit(env);
  assert.equal(refunds().length, 2 * BOOKINGS_EACH);
  return `${timings.join(', ')}; every refund went out afterwards, once`;
}
