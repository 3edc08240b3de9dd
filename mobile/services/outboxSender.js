// Sends the outbox. A step leaves it only when the server has said yes or no.
import { isActive } from '@greenstoop/core/pickup-states.js';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../utils/store';
import { newRequestKey } from './api/client';
import { sendStep } from './api/jobs';
import { storePickup } from './api/pickups';
import { refreshData } from './cache';
import { changeEntry, CODE_PROBLEMS, entryOf, forgetJob, isFinal, LOSSES, outbox } from './outbox';

// The last job that the server settled: `{ job }`, or `{ job, problem }`.
export const lastOutcome = createStore(null);

const without = (steps, { key }) => steps.filter((step) => step.key !== key);

async function noteAccepted(job, step) {
  storePickup(job);
  if (isActive(job.status)) return changeEntry(job, ({ steps }) => ({ job, steps: without(steps, step) }));
  await forgetJob(job);
  lastOutcome.set({ job });
}

async function noteRefused(job, step, { code, message, body }) {
  // The last step has the last word: a completion that is refused still leaves its weights with the operator.
  const isFollowed = entryOf(job.id)?.steps.length > 1;
  const wasTakenBefore = ['pickup_en_route', 'pickup_arrived'].includes(code) && !isFinal(step);
  if (isFollowed || wasTakenBefore) return changeEntry(job, ({ steps }) => ({ steps: without(steps, step) }));

  const problem = { code, message, triesLeft: body.triesLeft, weightsKept: body.weightsKept };
  const isDropped = LOSSES.includes(code) && isFinal(step);
  await changeEntry(job, ({ door }) => ({
    steps: [],
    problem,
    door: isDropped ? null : CODE_PROBLEMS.includes(code) ? { ...door, code: null } : door,
  }));
  lastOutcome.set({ job, problem });
}

// Resolves to the failure that left steps unsent, if any.
async function sendJob(userId, jobId) {
  while (outbox.get().userId === userId && entryOf(jobId)?.steps.length) {
    const { job, steps } = entryOf(jobId);
    const [{ value: answer, reason: error }] = await Promise.allSettled([sendStep(jobId, steps[0], userId)]);
    if (error && error.kind !== 'refused') return error;
    if (outbox.get().userId !== userId) return;
    await (error ? noteRefused(job, steps[0], error) : noteAccepted(answer, steps[0]));
    refreshData(['/pickups', '/wallet']);
  }
}

async function sendAll() {
  const { userId, entries } = outbox.get();
  for (const { job } of Object.values(entries).sort((a, b) => a.startedAt - b.startedAt)) {
    const failure = onlineManager.isOnline() && (await sendJob(userId, job.id));
    // One job that the server stumbles over must not hold up the others.
    if (failure && failure.kind !== 'server') return;
  }
}

let running = Promise.resolve();
let waiting = null;

// One run at a time, with at most one more behind it. Resolves when a run that began after this call has ended.
export function sendOutbox() {
  function begin() {
    waiting = null;
    return sendAll();
  }
  // A run that broke must not stop the next.
  waiting ??= running = running.then(begin, begin);
  return waiting;
}

// Stored with its key before it is sent, so that a restart repeats the same request. A double tap adds nothing.
export async function queueStep(job, action, body) {
  const step = { action, body, key: newRequestKey() };
  await changeEntry(job, ({ steps }) => ({
    job,
    problem: null,
    steps: steps.some((queued) => queued.action === action || isFinal(queued)) ? steps : [...steps, step],
  }));
  return sendOutbox();
}
