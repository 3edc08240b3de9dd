import { limits } from '#core/limits.js';
import { defineRefusals } from '../refusals.js';

const megabytes = limits.photoBytes / 2 ** 20;

const refuse = defineRefusals({
  file_missing: [400, 'Send the photo as the multipart field "file".', 'أرسل الصورة في الحقل "file".'],
  file_too_large: [
    413,
    `A photo can be at most ${megabytes} MB.`,
    `الحد الأقصى للصورة ${megabytes} ميغابايت.`,
  ],
});

export const uploadLimits = { fileSize: limits.photoBytes, files: 1, fields: 5, fieldSize: 1024, parts: 6 };

export async function readUpload(request) {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw refuse.file_too_large();
  }
  throw refuse.file_missing();
}
