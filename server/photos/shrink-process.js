// node shrink-process.js BYTES EDGE shrinks the photo on standard input to standard output.
import { readSync } from 'node:fs';
import { shrink } from './shrink.js';

const [bytes, edge] = process.argv.slice(2).map(Number);
// A stream's chunks would take as much memory again.
const file = Buffer.alloc(bytes);
for (let filled = 0, count = 1; filled < bytes && count > 0; filled += count) {
  count = readSync(0, file, filled, bytes - filled);
}

try {
  process.stdout.write(await shrink(file, edge));
} catch (error) {
  process.stderr.write(error.message);
  process.exitCode = 2;
}
