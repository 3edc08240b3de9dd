import sharp from 'sharp';
import { limits } from '#core/limits.js';
import { defineRefusals } from '../refusals.js';

const FULL_EDGE = 1600;
const THUMB_EDGE = 400;
const megapixels = limits.photoPixels / 1e6;

const refuse = defineRefusals({
  unsupported_photo: [
    422,
    'That file is not a readable JPEG, PNG or WebP photo. Save it as a JPEG and try again.',
    'الملف ليس صورة JPEG أو PNG أو WebP سليمة. احفظه بصيغة JPEG وحاول مجددًا.',
  ],
  photo_too_large: [
    422,
    `A photo can have at most ${megapixels} megapixels.`,
    `الحد الأقصى للصورة ${megapixels} ميغابكسل.`,
  ],
});

// No other decoder ever sees an upload: sharp would also parse SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is decoded once, so a cache would only hold memory.
sharp.cache(false);

const shrink = (image, edge) =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 80 }).toBuffer();

// Upright JPEGs in two sizes. sharp writes no metadata unless asked, so the GPS position is gone.
export async function encodePhoto(file) {
  try {
    const image = sharp(file, { limitInputPixels: limits.photoPixels, autoOrient: true, failOn: 'error' });
    const full = await shrink(image.flatten({ background: 'white' }), FULL_EDGE);
    return { full, thumb: await shrink(sharp(full), THUMB_EDGE) };
  } catch (error) {
    throw /pixel limit/.test(error.message) ? refuse.photo_too_large() : refuse.unsupported_photo();
  }
}
