// Fails if a first screen of the web build weighs more than its budget. e2e/shell.spec.js shows that those
// screens need no other code.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_KB } from './first-load.js';
import { ROOT, run } from './run.js';

run('Checking the web build', 'node scripts/ensure-web.js');

const web = join(ROOT, 'web');
const filesLike = (pattern) => readdirSync(web, { recursive: true }).filter((file) => pattern.test(file));

// A file without a gzipped copy is compressed already.
function gzippedBytes(file) {
  const path = join(web, file);
  return statSync(existsSync(`${path}.gz`) ? `${path}.gz` : path).size;
}

const scripts = readFileSync(join(web, 'index.html'), 'utf8').match(/(?<=<script src=")[^"]+/g);
const scriptsIn = (language) => [...scripts, ...filesLike(new RegExp(`${language}-\\w+\\.js$`))];
const pageAndFonts = filesLike(/^(index\.html|favicon\.svg)$|(-latin|icons)\.\w+\.woff2$/);

const BUDGETS = [
  { what: 'JavaScript to a first screen in English', maxKb: MAX_KB.english, files: scriptsIn('english') },
  { what: 'The same in Arabic', maxKb: MAX_KB.arabic, files: scriptsIn('arabic') },
  {
    what: 'Everything until Home in English, with fonts',
    maxKb: MAX_KB.withFonts,
    files: [...scriptsIn('english'), ...pageAndFonts],
  },
];

for (const { what, maxKb, files } of BUDGETS) {
  const kb = files.reduce((sum, file) => sum + gzippedBytes(file), 0) / 1000;
  console.log(`${kb <= maxKb ? 'ok  ' : 'OVER'} ${what}: ${kb.toFixed(1)} of ${maxKb} KB, gzipped`);
  if (kb > maxKb) process.exitCode = 1;
}
