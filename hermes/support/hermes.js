// One Hermes process, driven through its REPL: each line is one task, after which it runs its microtasks.
import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { PRELUDE } from './build.js';

const FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const BINARY = createRequire(import.meta.url).resolve(`hermes-engine-cli/${FOLDER}/hermes`);

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
const literal = (text) => JSON.stringify(text).replace(/[\u007f-\uffff]/g, escaped);

// Emits what device/host.js posts. `ask(command, ...args)` runs a command of device/index.js.
export function startHermes() {
  const child = spawn(BINARY, ['-Xmicrotask-queue', '-w', '-prompt=', '-prompt2=']);
  const hermes = new EventEmitter();
  const waiting = [];
  let isStopped = false;

  createInterface({ input: child.stdout }).on('line', (line) => {
    if (line.startsWith('\x01')) hermes.emit(...JSON.parse(line.slice(1)));
    else if (line !== 'undefined') hermes.emit('fault', line);
  });
  child.stderr.on('data', (text) => hermes.emit('fault', String(text)));
  child.stdin.on('error', (error) => isStopped || hermes.emit('fault', error.message));
  child.on('close', (code, signal) => {
    if (!isStopped) hermes.emit('fault', `Hermes ended with ${signal ?? code}`);
    isStopped = true;
    waiting.splice(0).forEach((resolve) => resolve());
  });
  hermes.on('done', (result) => waiting.shift()(result));
  child.stdin.write(`void (0, eval)(${literal(readFileSync(PRELUDE, 'utf8'))})\n`);

  return Object.assign(hermes, {
    isBusy: () => waiting.length > 0,
    isStopped: () => isStopped,
    async ask(...command) {
      if (isStopped) return undefined;
      child.stdin.write(`obey(${literal(JSON.stringify(command))})\n`);
      return new Promise((resolve) => waiting.push(resolve));
    },
    stop() {
      isStopped = true;
      child.kill('SIGKILL');
    },
  });
}
