import assert from 'node:assert/strict';
import { outcomeOf, sendOverHttp } from '../server/testing/client.js';
import { noisyPhoto, peopleOf, photoForm } from '../server/testing/people.js';
import { requireCleanAudit } from './books.js';
import { limitProcess } from './process-limits.js';

const TWO_DAYS = 2 * 24 * 60;

// The kernel refuses the server's writes to every file, and later takes them again.
export async function fullDisk(stage) {
  const env = await stage.database();
  const server = await stage.server(env);
  const people = peopleOf(sendOverHttp(server.origin));
  const resident = await people.resident();
  // The resident's sign-in is then due for renewal, which is a write.
  await people.advance(TWO_DAYS);

  const photo = await noisyPhoto(400);
  const outcomes = async () => [
    outcomeOf(await resident.attempt.get('/home')),
    outcomeOf(await resident.attempt.post('/photos', photoForm(photo))),
    outcomeOf(await people.stranger.attempt.get('/health')),
  ];
  await limitProcess(server, 'fsize', 0);
  assert.deepEqual(await outcomes(), ['200', '503 storage_full', '503 storage_full']);
  await limitProcess(server, 'fsize', 'unlimited');
  assert.deepEqual(await outcomes(), ['200', '200', '200']);

  await requireCleanAudit(env);
  return 'reads went on, writes and /health named the cause, and all recovered without a restart';
}
