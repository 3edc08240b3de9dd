import pLimit from 'p-limit';
import { SECOND } from '#core/durations.js';
import { limits } from '#core/limits.js';
import { Refusal, commonRefusals, defineRefusals } from '../refusals.js';

const FULL_EDGE = 1600;
const THUMB_EDGE = 400;
// The decoder keeps hundreds of whole rows.
const LONGEST_EDGE = 16_384;
const MOST_BYTES_DECODED = 200e6;
// What the app sends is lighter than this.
const LIGHT_PIXELS = 4e6;
const LONGEST_QUEUE = 10 * SECOND;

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

// Loading sharp would be a sixth of a command's time, and few commands take a photo.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No other decoder ever sees an upload: sharp would also parse SVG, TIFF and more.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
  });
  // Each upload is decoded once, so a cache would only hold memory. Each thread would hold rows of its own.
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}
let loading;

// Most photos are decoded a strip at a time. These kinds are held whole, at so many bytes for each pixel.
function bytesHeldPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }) {
  if (format === 'webp') return 5;
  if (format === 'png') return isProgressive ? channels * (depth === 'ushort' ? 2 : 1) : 0;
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

// One photo at a time in each lane. Heavy ones delay no light one, and sign-in keeps half of Node's threads.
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

const shrink = (image, edge) =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 80 }).toBuffer();

// Upright JPEGs in two sizes. sharp writes no metadata unless asked, so the GPS position is gone.
export async function encodePhoto(file) {
  const sharp = await (loading ??= loadSharp());
  try {
    const image = sharp(file, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
    const header = await inTurn(lightLane, () => image.metadata());
    requireDecodable(header);
    return await inTurn(header.width * header.height > LIGHT_PIXELS ? heavyLane : lightLane, async () => {
      const full = await shrink(image.flatten({ background: 'white' }), FULL_EDGE);
      return { full, thumb: await shrink(sharp(full), THUMB_EDGE) };
    });
  } catch (error) {
    throw refusalFor(error);
  }
}
