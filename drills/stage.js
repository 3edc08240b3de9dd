import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scratchDatabase } from '../server/testing/database.js';
import { startServer } from '../server/testing/process.js';

const SHOWN_OUTPUT = 2000;

// Whatever a drill starts, it starts here, and clear() ends it in reverse order.
export function newStage({ postgres }) {
  const cleanUps = [];
  const servers = [];
  const atEnd = (cleanUp) => cleanUps.push(cleanUp);

  return {
    postgres,
    atEnd,
    // Gives the settings that point at an empty database.
    async database() {
      const { env, remove } = await scratchDatabase({ postgres });
      atEnd(remove);
      return env;
    },
    async folder() {
      const folder = await mkdtemp(join(tmpdir(), 'greenstoop-drill-'));
      atEnd(() => rm(folder, { recursive: true }));
      return folder;
    },
    async server(env, args) {
      const starting = startServer(env, args);
      atEnd(async () => (await starting.catch(() => {}))?.stop('SIGKILL'));
      servers.push(await starting);
      return starting;
    },
    lastOutput: () =>
      servers
        .slice(-2)
        .map((server) => server.output().slice(-SHOWN_OUTPUT))
        .join('\n'),
    async clear() {
      while (cleanUps.length) await cleanUps.pop()();
    },
  };
}
