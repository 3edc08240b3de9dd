// Uploads are held in memory until they are stored, so all of them together have a budget.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '#core/durations.js';
import { limits } from '#core/limits.js';
import { Refusal, commonRefusals, defineRefusals } from '../refusals.js';
import { TimedOut, within } from '../within.js';

const MB = 2 ** 20;
const MOST_BYTES_HELD = 80 * MB;
// The app shrinks photos to less than this. Larger ones leave part of the budget to those.
const SMALL_BYTES = 2 * MB;
const MOST_BYTES_WITH_LARGE = 48 * MB;
// Too few for one user to fill the part that is left.
const MOST_PER_USER = 12;
const LONGEST_SILENCE = 20 * SECOND;

const megabytes = limits.photoBytes / MB;

const refuse = defineRefusals({
  file_missing: [400, 'Send the photo as the multipart field "file".', 'أرسل الصورة في الحقل "file".'],
  file_too_large: [
    413,
    `A photo can be at most ${megabytes} MB.`,
    `الحد الأقصى للصورة ${megabytes} ميغابايت.`,
  ],
  upload_stalled: [
    408,
    'The photo stopped arriving. Check your connection and send it again.',
    'توقف وصول الصورة. تحقق من اتصالك وأرسلها مجددًا.',
  ],
  too_many_uploads: [
    429,
    `You can send ${MOST_PER_USER} photos at a time. Wait for those to finish.`,
    `يمكنك إرسال ${MOST_PER_USER} صورة في وقت واحد. انتظر حتى تكتمل.`,
  ],
});

export const uploadLimits = { fileSize: limits.photoBytes, files: 1, fields: 5, fieldSize: 1024, parts: 6 };

// One chunk in each turn of the event loop, so that a hundred quick senders keep nobody else waiting.
async function readPaced(stream, onChunk) {
  const chunks = stream.iterator({ destroyOnReturn: false });
  for (;;) {
    const { done, value } = await within(LONGEST_SILENCE, chunks.next());
    if (done) return;
    onChunk(value);
    await nextTurn();
  }
}

// A sender that is cut off would see a broken connection in place of our answer.
function discardRest({ raw }) {
  readPaced(raw.unpipe(), () => {}).catch(() => raw.destroy());
}

async function readFile(request, hold) {
  const chunks = [];
  try {
    const part = await within(LONGEST_SILENCE, request.file());
    if (part?.fieldname !== 'file') throw refuse.file_missing();
    await readPaced(part.file, (chunk) => {
      if (part.file.truncated) throw refuse.file_too_large();
      hold(chunk.length);
      chunks.push(chunk);
    });
    if (part.file.truncated) throw refuse.file_too_large();
    return Buffer.concat(chunks);
  } catch (error) {
    discardRest(request);
    if (error instanceof Refusal) throw error;
    throw error instanceof TimedOut ? refuse.upload_stalled() : refuse.file_missing();
  } finally {
    // A read that timed out still refers to them.
    chunks.length = 0;
  }
}

const uploads = new Set();
let bytesHeld = 0;

// Gives what work(file) gives.
export async function withUpload(request, work) {
  const upload = { userId: request.user.id, bytes: 0 };
  const others = [...uploads].filter(({ userId }) => userId === upload.userId);
  function hold(bytes) {
    upload.bytes += bytes;
    bytesHeld += bytes;
    const budget = upload.bytes > SMALL_BYTES ? MOST_BYTES_WITH_LARGE : MOST_BYTES_HELD;
    if (bytesHeld > budget) throw commonRefusals.photos_busy();
  }

  if (others.length >= MOST_PER_USER) {
    discardRest(request);
    throw refuse.too_many_uploads();
  }
  uploads.add(upload);
  try {
    return await work(await readFile(request, hold));
  } finally {
    uploads.delete(upload);
    bytesHeld -= upload.bytes;
  }
}
