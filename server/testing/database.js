import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

// With TEST_DATABASE_URL set, every test city gets a database of its own on that PostgreSQL server.
const serverUrl = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(serverUrl);

async function runOnServer(statement) {
  const client = new pg.Client({ connectionString: serverUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// Gives { env, remove }: the settings that point at an empty database, and the function that deletes it.
export async function scratchDatabase({ postgres = onPostgres } = {}) {
  if (!postgres) {
    const folder = await mkdtemp(join(tmpdir(), 'greenstoop-'));
    return { env: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true }) };
  }
  const name = `greenstoop_${randomUUID().replaceAll('-', '')}`;
  await runOnServer(`create database ${name}`);
  return {
    env: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    remove: () => runOnServer(`drop database ${name} with (force)`),
  };
}
