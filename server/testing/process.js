import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const DEMO = fileURLToPath(new URL('../bin/demo.js', import.meta.url));

// Starts a real server process on a free port, and waits for the address that it prints.
export async function startServer(env, args = [DEMO]) {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const origin = await new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const printed = String(chunk).match(/^Greenstoop.* (http:\/\/[^/\s]+)/m);
      if (printed) resolve(printed[1]);
    });
    child.on('close', () => reject(new Error(`The server did not start:\n${output}`)));
  });

  return {
    origin,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}
