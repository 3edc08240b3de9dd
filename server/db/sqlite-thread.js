// SQLite answers on the thread that asks, so a long read gets a thread and a connection of its own.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SqliteDialect } from 'kysely';
import { handleOn } from './together.js';

// work(db) must await each query before it sends the next.
export async function readInThread(file, work) {
  const thread = new Worker(new URL('./sqlite-reader.js', import.meta.url), { workerData: file });
  const connection = {
    async executeQuery({ sql, parameters }) {
      thread.postMessage({ sql, parameters });
      const [rows] = await once(thread, 'message');
      return { rows };
    },
  };
  try {
    return await work(handleOn(connection, new SqliteDialect({})));
  } finally {
    await thread.terminate();
  }
}
