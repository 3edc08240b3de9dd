import assert from 'node:assert/strict';
import { once } from 'node:events';
import { sendOverHttp } from '../server/testing/client.js';
import { commandWith } from '../server/testing/command.js';
import { peopleOf } from '../server/testing/people.js';
import { openSocket } from '../server/testing/sockets.js';

// An app is open through a ping and a kill, and the operator acts while no server runs.
export async function resumeAfterKill(stage) {
  const env = await stage.database();
  const server = await stage.server(env);
  const resident = await peopleOf(sendOverHttp(server.origin)).resident();
  const socket = await openSocket(server.origin, resident);
  if (!socket.auth.mark) await once(socket, 'mark');
  await resident.post('/addresses', { label: 'Work', line: '2 Sample Street', lat: 10, lng: 10 });
  await once(socket, 'mark');

  await server.stop('SIGKILL');
  await commandWith(env).text('--demo', 'users', 'suspend', resident.id, '--note', 'A drill');
  const back = await openSocket((await stage.server(env)).origin, resident, { auth: socket.auth });
  if (!back.missed) await once(back, 'catch_up');
  back.close();

  const kinds = back.missed.map((name) => name.split(' ')[0]);
  assert.ok(kinds.includes('user') && kinds.includes('config'), `it was told only of ${kinds}`);
  assert.ok(!kinds.includes('address'), 'it was told again what it had heard');
  return `told of ${kinds.join(', ')}`;
}
