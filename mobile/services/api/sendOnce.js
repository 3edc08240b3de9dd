import { i18n } from '../../localization';
import { readStored, removeStored, writeStored } from '../storage';
import { newRequestKey } from './client';

// Calls `write({ key })` with a request key that stays stored under `name` until the server has said yes or
// no, so that a lost answer and a restart cannot make the same thing twice. The caller removes it after a yes.
export async function sendOnce(name, write) {
  const key = (await readStored(name)) ?? newRequestKey();
  await writeStored(name, key);
  try {
    return await write({ key });
  } catch (error) {
    if (!error.isTemporary) await removeStored(name);
    // The form was changed after a try that did reach the server.
    if (error.code === 'idempotency_key_reused') error.message = i18n.t('common.errors.alreadySent');
    throw error;
  }
}
