import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { commandWith } from '../testing/command.js';
import { emptyDatabase } from '../testing/live-city.js';
import { standInSubject } from './contract-stand-in.js';
import { checkContract } from './contract.js';

// The causes of failure, once a flaw has been put into the stand-in's payouts.
async function causesWith(flaw) {
  const subject = await standInSubject('USD');
  for (const gateway of [subject.gateway, subject.restarted]) gateway.payout = flaw(gateway.payout);
  const causes = [];
  for await (const { result, cause } of checkContract(subject)) if (result === 'failed') causes.push(cause);
  return causes;
}

test('the stand-in passes, through the command', async () => {
  expect(await commandWith({}).text('check-gateway', '--demo')).toContain('15 passed, 0 failed, 0 skipped');
});

test.each([
  [
    'sends major units',
    (payout) => (request) => payout({ ...request, amountMinor: 12 }),
    '12 minor units moved',
  ],
  ['has its own statuses', () => async () => ({ status: 'ok' }), 'status must be one of'],
  [
    'gives no ref',
    (payout) => async (request) => ({ status: (await payout(request)).status }),
    'must have a ref',
  ],
  [
    'takes pending for success',
    (payout) => async (request) => ({ ...(await payout(request)), status: 'succeeded' }),
    'not pending',
  ],
  [
    'answers anew after a restart',
    (payout) => async (request) => ({ ...(await payout(request)), ref: `${Math.random()}` }),
    'another ref',
  ],
])('a gateway that %s fails', async (name, flaw, cause) => {
  expect(await causesWith(flaw)).toContainEqual(expect.stringContaining(cause));
});

// The imaginary processor of the manual's example. Gives its address.
async function mockProcessor() {
  const STATES = { succeeded: 'paid', failed: 'declined', pending: 'open' };
  const transfers = {};
  const server = createServer(async (request, response) => {
    const key = request.url.split('/').pop();
    const { outcome, amount } = JSON.parse((await text(request)) || '{}');
    const transfer = (transfers[key] ??= { id: `ref_${key}` });
    transfer.state = STATES[outcome] ?? transfer.state;
    transfer.amount ??= amount;
    const moved = { amount: transfer.state === 'paid' ? transfer.amount : 0 };
    response.end(JSON.stringify(request.method === 'GET' ? moved : transfer));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

test("the manual's example passes with a test key, and is not run with another", async () => {
  const { DATA_DIR: folder } = await emptyDatabase({ postgres: false });
  const manual = readFileSync(new URL('../../docs/payments.md', import.meta.url), 'utf8');
  writeFileSync(join(folder, 'gateway.mjs'), manual.match(/```js\n(.*?)```/s)[1]);
  const env = { GATEWAY_MODULE: './gateway.mjs', PROCESSOR_URL: await mockProcessor() };
  const check = (PROCESSOR_KEY) => commandWith({ ...env, PROCESSOR_KEY }, folder).attempt('check-gateway');

  expect((await check('test_1')).stdout).toContain('15 passed, 0 failed, 0 skipped');
  expect(await check('real_1')).toMatchObject({ code: 1, stderr: expect.stringContaining('move money') });
});
