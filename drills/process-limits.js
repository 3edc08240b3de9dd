// Linux's own limits and figures for a server that a drill has started.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

// Only the soft limit, which can be raised again.
export const limitProcess = ({ pid }, resource, bytes) =>
  promisify(execFile)('prlimit', ['--pid', pid, `--${resource}=${bytes}:`]);

export async function memoryOf({ pid }) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  const bytes = (field) => 1024 * status.match(new RegExp(`^${field}:\\s+(\\d+) kB`, 'm'))[1];
  return { inUse: bytes('VmRSS'), own: bytes('RssAnon'), reserved: bytes('VmData') };
}

// The kernel limits what is reserved, which includes threads' stacks that are never touched.
// So the process may reserve only as much more as would bring its use to `bytes`.
export async function capMemory(server, bytes) {
  const { inUse, reserved } = await memoryOf(server);
  await limitProcess(server, 'data', reserved + bytes - inUse);
}

// Of the server and the processes that it has started, whose program file it shares.
export async function totalMemory(server) {
  const children = await readFile(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8');
  let total = (await memoryOf(server)).inUse;
  for (const pid of children.match(/\d+/g) ?? []) {
    // One may have just ended, or be a copy of the server that is about to become a decoder.
    const isDecoder = (await readFile(`/proc/${pid}/cmdline`, 'utf8').catch(() => '')).includes('shrink');
    if (isDecoder)
      total += await memoryOf({ pid }).then(
        ({ own }) => own,
        () => 0,
      );
  }
  return total;
}
