import { randomInt } from 'node:crypto';
import { MAX_CODE_TRIES } from '#core/pickup-handover.js';
import { CODE_LENGTH } from '#core/typed-numbers.js';
import { refuse } from './refusals.js';
import { tellResident } from './release.js';
import { savePickup } from './store.js';

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const triesLeftOf = ({ wrongCodes }) => MAX_CODE_TRIES - wrongCodes.length;

// Gives nothing for the right code. Otherwise it gives a refusal to return, not to throw, so that the count
// is kept. A try is a distinct wrong code: scanning or sending the same one again costs nothing.
export async function tryCode(ctx, pickup, code) {
  if (!triesLeftOf(pickup)) return refuse.code_locked();
  if (code === pickup.handoverCode) return undefined;

  const tried = await savePickup(ctx, pickup, { wrongCodes: [...new Set([...pickup.wrongCodes, code])] });
  const triesLeft = triesLeftOf(tried);
  if (!triesLeft && !pickup.endedAt) await tellResident(ctx, pickup, 'code_locked');
  return refuse.wrong_code({ triesLeft });
}
