import assert from 'node:assert/strict';
import { startCluster } from '../scripts/postgres-cluster.js';
import { sendOverHttp } from '../server/testing/client.js';
import { requireExactBooks } from './books.js';
import { startLoad } from './load.js';

const WRITES_BETWEEN = 200;
const MORE_THAN_A_POOL = 30;

const health = async ({ origin }) => (await sendOverHttp(origin)({ path: '/api/health' })).status;

// Two processes outlive a clean restart of PostgreSQL, then a crash of it, without being restarted themselves.
export async function postgresRestart(stage) {
  const cluster = await startCluster();
  stage.atEnd(cluster.remove);
  const env = { DATABASE_URL: cluster.url };
  const servers = await Promise.all([stage.server(env), stage.server(env)]);
  const load = await startLoad(stage, servers);

  for (const mode of ['fast', 'immediate']) {
    await load.progress(WRITES_BETWEEN);
    await cluster.stop(mode);
    for (const server of servers) assert.ok((await health(server)) >= 500, 'healthy without a database');
    await cluster.start();

    // A dead connection left in a pool would fail one of these.
    const checks = servers.flatMap((server) =>
      Array.from({ length: MORE_THAN_A_POOL }, () => health(server)),
    );
    assert.deepEqual(new Set(await Promise.all(checks)), new Set([200]));
  }
  await load.progress(WRITES_BETWEEN);
  await load.finish();

  await requireExactBooks(env, load.households);
  for (const server of servers) assert.equal(await server.stop(), 0);
  const { writes, interrupted } = load.counts;
  return `a restart and a crash, ${writes} writes acknowledged, ${interrupted} of them cut short and sent again`;
}
