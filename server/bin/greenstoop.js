#!/usr/bin/env node
import { runCommand } from '../cli/program.js';

// The database holds personal data, also when DATA_DIR is a folder that others can enter.
process.umask(0o077);

const isServing = await runCommand(process.argv.slice(2)).catch(async (error) => {
  const { reportFailure } = await import('../cli/failure.js');
  reportFailure(error);
});

// A gateway module that hangs keeps its sockets open, and would keep the process with them.
if (!isServing) process.stdout.write('', () => process.exit());
