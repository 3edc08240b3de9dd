// The global set-up of a test run: a folder in which its processes share the demo's samples.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

module.exports = () => {
  const folder = mkdtempSync(join(tmpdir(), 'greenstoop-samples-'));
  process.env.TEST_SAMPLES_DIR = folder;
  process.once('exit', () => rmSync(folder, { recursive: true }));
};
