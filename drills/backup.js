import assert from 'node:assert/strict';
import { join } from 'node:path';
import { apiClient, sendOverHttp } from '../server/testing/client.js';
import { commandWith } from '../server/testing/command.js';
import { peopleOf } from '../server/testing/people.js';
import { requireAtLeast, requireCleanAudit, requireExactBooks } from './books.js';
import { startLoad } from './load.js';

const WRITES_BEFORE = 400;

export async function backupUnderLoad(stage) {
  const env = await stage.database();
  const load = await startLoad(stage, [await stage.server(env)]);
  await load.progress(WRITES_BEFORE);

  const file = join(await stage.folder(), 'backup.sqlite');
  const before = load.households.map((household) => ({
    ...household,
    acknowledged: structuredClone(household.acknowledged),
  }));
  const writesBefore = load.counts.writes;
  const { rows } = await commandWith(env).json('backup', file);
  const writesDuring = load.counts.writes - writesBefore;
  await load.finish();
  assert.ok(writesDuring > 0 && !load.counts.interrupted, 'the backup got in the way of the load');
  await requireExactBooks(env, load.households);

  const restored = await stage.database();
  assert.equal((await commandWith(restored).json('restore', file)).rows, rows);
  const records = await requireAtLeast(restored, before);

  // The restored city serves the same people with their photos, once they have signed in again.
  const send = sendOverHttp((await stage.server(restored)).origin);
  assert.equal((await apiClient(send, before[0].collector.token).attempt.get('/me')).status, 401);
  const collector = await peopleOf(send).signIn(before[0].collector.contact);
  const { idPhotoUrl } = (await collector.get('/me')).profile;
  assert.deepEqual(await collector.get(idPhotoUrl), await before[0].collector.get(idPhotoUrl));
  await requireCleanAudit(restored);
  return `${rows} rows copied during ${writesDuring} writes, with all ${records} records from before`;
}
