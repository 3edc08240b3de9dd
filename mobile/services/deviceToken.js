import { newRequestKey } from './api/requestKey';
import { readStored, writeStored } from './storage';

const KEY = 'deviceToken';

// Local notices need no vendor, so the token is this installation's own.
export async function deviceToken() {
  const token = (await readStored(KEY)) ?? newRequestKey();
  await writeStored(KEY, token);
  return token;
}
