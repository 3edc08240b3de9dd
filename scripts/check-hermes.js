// Runs the iOS and Android release bundles in Hermes. Arguments go to Vitest, such as a test file's name.
import { exportBundles, writePrelude } from '../hermes/support/build.js';
import { run } from './run.js';

exportBundles();
writePrelude();
run(
  'The release bundles, in Hermes',
  `npx vitest run -c hermes/vitest.config.js ${process.argv.slice(2).join(' ')}`,
);
