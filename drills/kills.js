import assert from 'node:assert/strict';
import { requireExactBooks } from './books.js';
import { startLoad } from './load.js';

const KILLS = 20;

// One process on SQLite. On PostgreSQL two, which start together on an empty database and are killed in turn.
export async function killsUnderLoad(stage) {
  const env = await stage.database();
  const servers = await Promise.all(Array.from({ length: stage.postgres ? 2 : 1 }, () => stage.server(env)));
  const load = await startLoad(stage, servers);

  for (let kill = 0; kill < KILLS; kill++) {
    // An uneven count, so that the kills fall on different steps of a round.
    await load.progress(30 + ((kill * 17) % 41));
    const victim = kill % servers.length;
    await servers[victim].stop('SIGKILL');
    servers[victim] = await stage.server(env);
  }
  await load.finish();

  const { writes, interrupted } = load.counts;
  assert.ok(interrupted >= KILLS / 2, `the kills cut only ${interrupted} writes short`);
  await requireExactBooks(env, load.households);
  return `${KILLS} kills, ${writes} writes acknowledged, ${interrupted} of them cut short and sent again`;
}
