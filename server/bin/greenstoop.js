#!/usr/bin/env node
import { reportFailure } from '../cli/failure.js';
import { buildProgram } from '../cli/program.js';

// The database holds personal data, also when DATA_DIR is a folder that others can enter.
process.umask(0o077);

await buildProgram().parseAsync().catch(reportFailure);
