import { randomBytes } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { SECOND } from '#core/durations.js';
import { store } from '../city/stored-values.js';
import { cannotSave, databaseRefusals } from '../db/faults.js';
import { transact } from '../db/transact.js';
import { within } from '../within.js';

const LONGEST_WAIT = 2 * SECOND;
const LEAST_FREE_BYTES = 8 * 2 ** 20;
// As large as a photo: a small write can still fit in a file's own gaps.
const TRIAL_BYTES = 2 ** 19;
const PING = CompiledQuery.raw('select 1');

// After a write has failed, only one that succeeds shows that there is room again.
async function tryWriting(ctx) {
  const { storage } = ctx.dialect;
  await transact(ctx, async (ctx) => {
    await store(ctx, 'trialWrite', randomBytes(TRIAL_BYTES).toString('base64'));
    await ctx.db.deleteFrom('settings').where('name', '=', 'trialWrite').execute();
  });
  storage.hasFailed = false;
}

export async function checkHealth(ctx) {
  const { storage } = ctx.dialect;
  await within(LONGEST_WAIT, storage.hasFailed ? tryWriting(ctx) : ctx.db.executeQuery(PING)).catch((err) => {
    ctx.log.warn({ err }, 'the database failed its check');
    throw cannotSave(err) ? databaseRefusals.storage_full() : databaseRefusals.database_down();
  });
  if (storage.freeBytes() < LEAST_FREE_BYTES) throw databaseRefusals.storage_full();
  return { ok: true };
}
