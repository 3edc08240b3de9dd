import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

export const GREENSTOOP = fileURLToPath(new URL('../bin/greenstoop.js', import.meta.url));

// The commands that print a list when given nothing more.
export const LISTS = `waiting cases payments payouts batches applications users operators settings materials
  categories offers charities challenges log`.split(/\s+/);

const GIVE_UP_MS = 50_000;

// The real command, with only these settings. `attempt` gives { code, stdout, stderr }; the others throw on failure.
export function commandWith(env, cwd = tmpdir()) {
  const attempt = (...args) =>
    new Promise((resolve) => {
      execFile(
        process.execPath,
        [GREENSTOOP, ...args],
        { env, cwd, timeout: GIVE_UP_MS },
        (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
      );
    });

  async function text(...args) {
    const { code, stdout, stderr } = await attempt(...args);
    if (code !== 0) throw new Error(`greenstoop ${args.join(' ')} ended with ${code}:\n${stderr}${stdout}`);
    return stdout;
  }
  return { attempt, text, json: async (...args) => JSON.parse(await text(...args, '--json')) };
}

// The command, on the database of a test's city.
export const commandFor = ({ ctx: { config } }) =>
  commandWith({ DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl });
