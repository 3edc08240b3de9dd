// Installs the package in an empty folder, as an operator would, and uses its demo.
// By default from a fresh tarball; with --git from this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { sendOverHttp } from '../server/testing/client.js';
import { peopleOf } from '../server/testing/people.js';
import { startServer } from '../server/testing/process.js';
import { ROOT } from './run.js';

const folder = mkdtempSync(join(tmpdir(), 'greenstoop-package-'));
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, JOBS: 'max' },
  });

function packTarball() {
  npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

async function expectWebAppServed(origin, webFolder) {
  const scripts = readdirSync(webFolder, { recursive: true }).filter((file) => /\.(js|html)$/.test(file));
  const code = scripts.map((file) => readFileSync(join(webFolder, file), 'utf8')).join('\n');
  const paths = new Set(code.match(/(?<=")\/(_expo|assets)\/[^"]+\.\w+(?=")/g));
  assert.ok(paths.size > 10, 'the web build names its scripts and fonts');
  for (const path of ['/', '/home', ...paths]) {
    const response = await fetch(origin + path);
    assert.ok(response.ok && (await response.arrayBuffer()).byteLength > 0, `${path} is served`);
  }
}

try {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : packTarball();
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true }));
  npm(folder, 'install', source);

  const command = join(folder, 'node_modules', '.bin', 'greenstoop');
  const env = { DATA_DIR: join(folder, 'data') };
  const server = await startServer(env, [command, 'demo']);
  try {
    await expectWebAppServed(server.origin, join(folder, 'node_modules', 'greenstoop', 'web'));
    const resident = await peopleOf(sendOverHttp(server.origin)).signIn('resident@example.com');
    assert.ok((await resident.get('/wallet')).pointsBalance > 0, 'the sample resident has points');
    execFileSync(process.execPath, [command, 'audit'], { env, stdio: 'inherit' });
  } finally {
    await server.stop();
  }
  console.log('The installed package serves the demo.');
} finally {
  rmSync(folder, { recursive: true });
}
