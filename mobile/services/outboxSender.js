// Sends the outbox. A step leaves it only when the server has said yes or no.
import { onlineManager } from '@tanstack/react-query';
import { createStore } from '../utils/store';
import { newRequestKey } from './api/client';
import { sendStep } from './api/jobs';
import { uploadPhoto } from './api/photos';
import { storePickup } from './api/pickups';
import { refreshData } from './cache';
import { changeEntry, CODE_PROBLEMS, entryOf, forgetJob, isFinal, outbox, photoUri } from './outbox';
import { toUpload } from './photoFile';

// The last job that the server settled: `{ job }`, or `{ job, problem }`.
export const lastOutcome = createStore(null);

const without = (steps, { key }) => steps.filter((step) => step.key !== key);

const changeStep = (job, { key }, change) =>
  changeEntry(job, ({ steps }) => ({
    steps: steps.map((step) => (step.key === key ? { ...step, ...change } : step)),
  }));

async function noteAccepted(job, step) {
  storePickup(job);
  if (!isFinal(step)) return changeEntry(job, ({ steps }) => ({ job, steps: without(steps, step) }));
  await forgetJob(job);
  lastOutcome.set({ job });
}

// Weights stay on the phone until the server has them, or the collector drops them.
function leftAfter({ code, weightsKept }, { door }) {
  if (weightsKept) return { door: null, photo: undefined };
  const wasCodeWrong = CODE_PROBLEMS.includes(code) || weightsKept === false;
  return wasCodeWrong && { door: { ...door, code: null } };
}

async function noteRefused(job, step, { code, message, body }) {
  // The last step has the last word: a completion that is refused still leaves its weights with the operator.
  const isFollowed = entryOf(job.id)?.steps.length > 1;
  const wasTakenBefore = ['pickup_en_route', 'pickup_arrived'].includes(code) && !isFinal(step);
  if (isFollowed || wasTakenBefore) return changeEntry(job, ({ steps }) => ({ steps: without(steps, step) }));

  const problem = { code, message, triesLeft: body.triesLeft, weightsKept: body.weightsKept };
  await changeEntry(job, (entry) => ({ steps: [], problem, ...leftAfter(problem, entry) }));
  lastOutcome.set({ job, problem });
}

// The photo's id is stored before its step is first sent, so that a repeat has the same body.
// A photo that is lost or refused must not cost the collector the fee, so the step then goes without it.
async function uploadPhotoOf({ job, photo }, step, userId) {
  const upload = photo && uploadPhoto(toUpload({ uri: photoUri(photo), base64: photo }));
  const [{ value: uploaded, reason: error }] = await Promise.allSettled([upload]);
  if (error && !isVerdict(error)) throw error;
  if (outbox.get().userId !== userId) return;
  await changeStep(job, step, { needsPhoto: false, body: { ...step.body, photoId: uploaded?.id } });
}

// A suspension refuses the collector, not the step, which waits for their return.
const isAboutAccount = ({ status, code }) => status === 403 && code?.startsWith('account_');
const isVerdict = (error) => error.kind === 'refused' && !isAboutAccount(error);

async function sendFirstStep(entry, userId) {
  const [{ job }, [step]] = [entry, entry.steps];
  if (step.needsPhoto) return uploadPhotoOf(entry, step, userId);

  const [{ value: answer, reason: error }] = await Promise.allSettled([sendStep(job.id, step, userId)]);
  if (outbox.get().userId !== userId) return;
  if (error && isAboutAccount(error)) await changeStep(job, step, { key: newRequestKey() });
  if (error && !isVerdict(error)) throw error;
  await (error ? noteRefused(job, step, error) : noteAccepted(answer, step));
  refreshData(['/pickups', '/wallet']);
}

async function sendJob(userId, jobId) {
  while (onlineManager.isOnline() && outbox.get().userId === userId && entryOf(jobId)?.steps.length) {
    await sendFirstStep(entryOf(jobId), userId);
  }
}

async function sendAll() {
  const { userId, entries } = outbox.get();
  for (const { job } of Object.values(entries).sort((a, b) => a.startedAt - b.startedAt)) {
    const [{ reason: failure }] = await Promise.allSettled([sendJob(userId, job.id)]);
    // One job that stumbles must not hold up the others, but without a signal all would.
    if (['unreachable', 'timeout'].includes(failure?.kind)) return;
  }
}

let running = Promise.resolve();
let waiting = null;

// One run at a time, with at most one more behind it. Resolves when a run that began after this call has ended.
export function sendOutbox() {
  waiting ??= running = running.then(() => {
    waiting = null;
    return sendAll();
  });
  return waiting;
}

// Stored with its key before it is sent, so that a restart repeats the same request. A double tap adds nothing.
export async function queueStep(job, action, body) {
  await changeEntry(job, ({ steps, photo }) => {
    const step = { action, body, key: newRequestKey(), needsPhoto: isFinal({ action }) && Boolean(photo) };
    const isRepeat = steps.at(-1)?.action === action || steps.some(isFinal);
    return { job, problem: null, steps: isRepeat ? steps : [...steps, step] };
  });
  return sendOutbox();
}
