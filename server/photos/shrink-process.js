// node shrink-process.js BYTES EDGE shrinks the photo on standard input to standard output.
import { shrink } from './shrink.js';

const [bytes, edge] = process.argv.slice(2).map(Number);
// Joining the chunks at the end would take twice the memory.
const file = Buffer.alloc(bytes);
let filled = 0;
for await (const chunk of process.stdin) filled += chunk.copy(file, filled);

try {
  process.stdout.write(await shrink(file, edge));
} catch (error) {
  process.stderr.write(error.message);
  process.exitCode = 2;
}
