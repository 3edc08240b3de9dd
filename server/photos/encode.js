import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { SECOND } from '#core/durations.js';
import { limits } from '#core/limits.js';
import { Refusal, commonRefusals, defineRefusals } from '../refusals.js';

const FULL_EDGE = 1600;
const THUMB_EDGE = 400;
// The decoder keeps hundreds of whole rows.
const LONGEST_EDGE = 16_384;
// After a flood the server itself can keep 370 MB, and the two must stay under 600.
const MOST_BYTES_DECODED = 150e6;
// What the app sends is lighter than this.
const LIGHT_PIXELS = 4e6;
const LONGEST_QUEUE = 10 * SECOND;
const LONGEST_DECODING = 30 * SECOND;
const SHRINK_PROCESS = fileURLToPath(new URL('./shrink-process.js', import.meta.url));
const DECODER_REFUSED = 2;

const refuse = defineRefusals({
  unsupported_photo: [
    422,
    'That file is not a readable JPEG, PNG or WebP photo. Save it as a JPEG and try again.',
    'الملف ليس صورة JPEG أو PNG أو WebP سليمة. احفظه بصيغة JPEG وحاول مجددًا.',
  ],
  photo_too_large: [
    422,
    ({ megapixels }) =>
      `A photo of this kind can have at most ${megapixels} megapixels, and ${LONGEST_EDGE} pixels on a side. Make it smaller.`,
    ({ megapixels }) =>
      `الحد الأقصى لصورة من هذا النوع ${megapixels} ميغابكسل و${LONGEST_EDGE} بكسل للضلع. صغّرها وحاول مجددًا.`,
  ],
});

// Most photos are decoded a strip at a time. These kinds are held whole, at so many bytes for each pixel.
function bytesHeldPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }) {
  if (format === 'webp') return 5;
  if (format === 'png') return isProgressive ? channels * (depth === 'ushort' ? 3 : 1.5) : 0;
  if (!isProgressive) return 0;
  return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
}

function requireDecodable(header) {
  const { width, height } = header;
  const mostPixels = Math.min(limits.photoPixels, MOST_BYTES_DECODED / bytesHeldPerPixel(header));
  if (width * height > mostPixels || Math.max(width, height) > LONGEST_EDGE) {
    throw refuse.photo_too_large({ megapixels: Math.floor(mostPixels / 1e6) });
  }
}

// One photo at a time in each lane. Heavy ones delay no light one, and sign-in keeps most of Node's threads.
const [lightLane, heavyLane] = [pLimit(1), pLimit(1)];

function inTurn(lane, work) {
  const giveUpAt = performance.now() + LONGEST_QUEUE;
  return lane(() => (performance.now() > giveUpAt ? Promise.reject(commonRefusals.photos_busy()) : work()));
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  return /memory|alloc|thread/i.test(error.message)
    ? commonRefusals.photos_busy()
    : refuse.unsupported_photo();
}

// A process of its own gives all its memory back, can be stopped, and takes nobody with it if it is killed.
const shrinkApart = (file, edge) =>
  new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: limits.photoBytes, timeout: LONGEST_DECODING };
    const child = execFile(
      process.execPath,
      [SHRINK_PROCESS, file.length, edge],
      options,
      (error, photo, cause) => {
        if (!error) resolve(photo);
        else reject(error.code === DECODER_REFUSED ? new Error(cause) : commonRefusals.photos_busy());
      },
    );
    // If it ends before it has read all, its exit says why.
    child.stdin?.on('error', () => {}).end(file);
  });

// A progressive file can take any time, however few its pixels.
const isHeavy = ({ width, height, isProgressive }) => isProgressive || width * height > LIGHT_PIXELS;

export async function encodePhoto(file) {
  // Loading sharp would be a sixth of a command's time, and few commands take a photo.
  const { readHeader, shrink } = await import('./shrink.js');
  try {
    const header = await inTurn(lightLane, () => readHeader(file));
    requireDecodable(header);
    const [lane, shrinkWhole] = isHeavy(header) ? [heavyLane, shrinkApart] : [lightLane, shrink];
    return await inTurn(lane, async () => {
      const full = await shrinkWhole(file, FULL_EDGE);
      return { full, thumb: await shrink(full, THUMB_EDGE) };
    });
  } catch (error) {
    throw refusalFor(error);
  }
}
