// node scripts/with-postgres.js COMMAND… runs it with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './postgres-cluster.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node scripts/with-postgres.js COMMAND [ARGUMENT…]');
  process.exit(2);
}

// Nothing in it outlives the command, so it need not wait for the disk.
const cluster = await startCluster({ fsync: 'off', max_connections: 400 });
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.remove();
}
