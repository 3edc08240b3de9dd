// The code that a resident shows at the door, and its QR form.
import { parseCode } from './typed-numbers.js';

export const MAX_CODE_TRIES = 5;

// The end of the id is its random part. A short payload keeps the QR coarse enough for a cheap camera.
const tagOf = (pickupId) => pickupId.slice(-6);

export const handoverPayload = ({ id, handoverCode }) => `greenstoop:${handoverCode}:${tagOf(id)}`;

// Gives { value } or { error }. Another pickup's QR is told apart here, so that it costs no try.
export function readHandoverPayload(text, pickupId) {
  const [, code = text, tag] = text.match(/^greenstoop:(\d+):([\w-]+)$/) ?? [];
  if (tag && tag !== tagOf(pickupId)) return { error: 'other_pickup' };
  const { value } = parseCode(code);
  return value ? { value } : { error: 'not_a_handover_code' };
}
