// What Greenstoop relies on from a gateway, as tests that need nothing but Node. docs/payments.md explains them.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '#core/durations.js';
import { newId } from '../db/ids.js';

const KINDS = ['charge', 'refund', 'payout'];
const STATUSES = ['succeeded', 'failed', 'pending'];
const AMOUNT_MINOR = 1250;
const PATIENCE = MINUTE;
const SIMULTANEOUS_CALLS = 4;

const isText = (value) => typeof value === 'string' && value !== '';

async function ask(gateway, kind, request) {
  const answer = await gateway[kind]({ ...request }, { signal: AbortSignal.timeout(PATIENCE) });
  assert.ok(STATUSES.includes(answer?.status), `status must be one of ${STATUSES.join(', ')}`);
  if (answer.status === 'succeeded') assert.ok(isText(answer.ref), 'a success must have a ref');
  for (const field of ['ref', 'reason', 'actionUrl']) {
    assert.ok(answer[field] == null || isText(answer[field]), `${field} must be text`);
  }
  if (answer.actionUrl) assert.match(answer.actionUrl, /^https:\/\//, 'actionUrl must start with https://');
  return answer;
}

// Asks as the server does: again and again, until the answer is final.
async function finalAnswer(gateway, kind, request) {
  for (const started = Date.now(); Date.now() - started < PATIENCE; await sleep(SECOND)) {
    const answer = await ask(gateway, kind, request);
    if (answer.status !== 'pending') return answer;
  }
  assert.fail('it was still pending after a minute');
}

async function detailsFor(subject, kind) {
  if (kind === 'charge') return { paymentMethod: 'card', returnUrl: 'https://example.org/checkout' };
  if (kind === 'payout') return { holder: 'Sample Holder', account: 'GB82WEST12345698765432' };
  const charge = await arranged(subject, 'charge', 'succeeded');
  const { ref } = await finalAnswer(subject.gateway, 'charge', charge);
  // Half, since a split refunds only a part.
  return { chargeKey: charge.key, chargeRef: ref, userId: charge.userId, amountMinor: AMOUNT_MINOR / 2 };
}

// A new request that the sandbox will answer with this outcome.
async function arranged(subject, kind, outcome) {
  const request = {
    key: newId(),
    userId: newId(),
    amountMinor: AMOUNT_MINOR,
    currency: subject.currency,
    ...(await detailsFor(subject, kind)),
  };
  return { ...request, ...(await subject.sandbox.arrange(kind, outcome, request)) };
}

// Both instances must end on this status, and the processor's own books must agree.
async function expectEnd({ gateway, restarted, sandbox }, kind, request, status) {
  const answer = await finalAnswer(gateway, kind, request);
  assert.equal(answer.status, status, `it ended as ${answer.status}, not ${status}`);
  const later = await ask(restarted, kind, request);
  assert.equal(later.status, status, `after a restart the same key gave ${later.status}`);
  if (status === 'succeeded')
    assert.equal(later.ref, answer.ref, 'after a restart the same key gave another ref');

  const [moved, owed] = [
    await sandbox.movedMinor(kind, request),
    status === 'succeeded' ? request.amountMinor : 0,
  ];
  assert.equal(moved, owed, `${moved} minor units moved, not ${owed}`);
}

const settlesLater = (status) => ({
  name: `stays pending, and then has ${status}`,
  outcome: 'pending',
  async run(subject, kind, request) {
    for (const gateway of [subject.gateway, subject.restarted]) {
      assert.equal((await ask(gateway, kind, request)).status, 'pending', 'it was not pending');
    }
    await subject.sandbox.settle(kind, status, request);
    await expectEnd(subject, kind, request, status);
  },
});

const CHECKS = [
  {
    name: 'moves the money once, however often it is asked',
    outcome: 'succeeded',
    run: (subject, kind, request) => expectEnd(subject, kind, request, 'succeeded'),
  },
  {
    name: 'moves the money once when two processes ask at the same time',
    outcome: 'succeeded',
    async run(subject, kind, request) {
      const gateways = [subject.gateway, subject.restarted];
      // A call may throw here: the server takes that as pending.
      const answers = await Promise.allSettled(
        Array.from({ length: SIMULTANEOUS_CALLS }, (_, index) => ask(gateways[index % 2], kind, request)),
      );
      assert.ok(!answers.some(({ value }) => value?.status === 'failed'), 'one of the calls said failed');
      await expectEnd(subject, kind, request, 'succeeded');
    },
  },
  {
    name: 'that has failed stays failed, and moves nothing',
    outcome: 'failed',
    async run(subject, kind, request) {
      await finalAnswer(subject.gateway, kind, request);
      await arranged(subject, kind, 'succeeded');
      await expectEnd(subject, kind, request, 'failed');
    },
  },
  settlesLater('succeeded'),
  settlesLater('failed'),
];

// The subject is { gateway, restarted, sandbox, currency }, where `restarted` is a second instance of the
// gateway. Yields { name, result: 'passed' | 'failed' | 'skipped', cause } for each check.
export async function* checkContract(subject) {
  for (const kind of KINDS) {
    for (const { name: promise, outcome, run } of CHECKS) {
      const name = `a ${kind} ${promise}`;
      if (outcome !== 'succeeded' && subject.sandbox.cannot?.[kind]?.includes(outcome)) {
        yield { name, result: 'skipped' };
        continue;
      }
      try {
        await run(subject, kind, await arranged(subject, kind, outcome));
        yield { name, result: 'passed' };
      } catch (error) {
        yield { name, result: 'failed', cause: String(error?.message).split('\n')[0] };
      }
    }
  }
}
