// Linux's own limits and figures for a server that a drill has started.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

// Only the soft limit, which can be raised again.
export const limitProcess = ({ pid }, resource, bytes) =>
  promisify(execFile)('prlimit', ['--pid', pid, `--${resource}=${bytes}:`]);

export async function peakMegabytes({ pid }) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Math.round((status.match(/^VmHWM:\s+(\d+) kB/m)[1] * 1024) / 1e6);
}
