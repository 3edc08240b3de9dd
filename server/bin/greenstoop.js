#!/usr/bin/env node
import { reportFailure } from '../cli/failure.js';
import { buildProgram } from '../cli/program.js';

await buildProgram().parseAsync().catch(reportFailure);
