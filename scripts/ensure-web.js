// Builds the web app unless web/ was made from these very sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|generated|android|ios|tests|.*\.test\.js)$/;

const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name),
    );

function hashSources() {
  const hash = createHash('sha256');
  const files = ['package-lock.json', 'scripts/build-web.js', ...sourcesIn('core'), ...sourcesIn('mobile')];
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

// npm runs this after every install, and scripts/install.js leaves the choice to whoever called it.
if (!process.env.GREENSTOOP_SKIP_WEB_BUILD) {
  const stampFile = join(ROOT, 'web', '.sources');
  const wanted = hashSources();
  if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== wanted) {
    run('Building the web app. This takes a minute or two.', 'node scripts/build-web.js');
    writeFileSync(stampFile, wanted);
  }
}
