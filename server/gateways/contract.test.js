import { expect, onTestFinished, test } from 'vitest';
import { commandWith } from '../testing/command.js';
import { emptyDatabase } from '../testing/live-city.js';
import { startProcessor } from '../testing/processor.js';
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

test("the manual's example passes with a test key, and is not run with another", async () => {
  const { DATA_DIR: folder } = await emptyDatabase({ postgres: false });
  const { env, stop } = await startProcessor(folder);
  onTestFinished(stop);
  const check = (PROCESSOR_KEY) => commandWith({ ...env, PROCESSOR_KEY }, folder).attempt('check-gateway');

  expect((await check('test_1')).stdout).toContain('15 passed, 0 failed, 0 skipped');
  expect(await check('real_1')).toMatchObject({ code: 1, stderr: expect.stringContaining('move money') });
});
