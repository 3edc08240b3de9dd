// Uploads are held in memory until they are stored, so all of them together have a budget.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '#core/durations.js';
import { limits } from '#core/limits.js';
import { Refusal, commonRefusals, defineRefusals } from '../refusals.js';
import { TimedOut, within } from '../within.js';

const MB = 2 ** 20;
const MOST_BYTES_HELD = 56 * MB;
// The app shrinks photos to less than this. Larger ones leave part of the budget to those.
const SMALL_BYTES = 2 * MB;
const MOST_BYTES_WITH_LARGE = 32 * MB;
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

async function readFile(request, onChunk) {
  try {
    const part = await within(LONGEST_SILENCE, request.file());
    if (part?.fieldname !== 'file') throw refuse.file_missing();
    await readPaced(part.file, onChunk);
    if (part.file.truncated) throw refuse.file_too_large();
  } catch (error) {
    discardRest(request);
    if (error instanceof Refusal) throw error;
    throw error instanceof TimedOut ? refuse.upload_stalled() : refuse.file_missing();
  }
}

const uploads = new Set();

function append({ memory }, chunk) {
  const [from, size] = [memory.byteLength, memory.byteLength + chunk.length];
  const held = [...uploads].reduce((sum, upload) => sum + upload.memory.byteLength, chunk.length);
  if (held > (size > SMALL_BYTES ? MOST_BYTES_WITH_LARGE : MOST_BYTES_HELD))
    throw commonRefusals.photos_busy();
  memory.resize(size);
  new Uint8Array(memory).set(chunk, from);
}

// Gives what work(file) gives. The file's bytes are gone from then on.
export async function withUpload(request, work) {
  const userId = request.user.id;
  if ([...uploads].filter((other) => other.userId === userId).length >= MOST_PER_USER) {
    discardRest(request);
    throw refuse.too_many_uploads();
  }
  // A resizable buffer gives its pages back when told to. Others wait for the collector, and then stay with malloc.
  const upload = { userId, memory: new ArrayBuffer(0, { maxByteLength: limits.photoBytes }) };
  uploads.add(upload);
  try {
    await readFile(request, (chunk) => append(upload, chunk));
    return await work(Buffer.from(upload.memory));
  } finally {
    uploads.delete(upload);
    upload.memory.resize(0);
  }
}
