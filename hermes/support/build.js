import { transformFileSync } from '@babel/core';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire, SourceMap } from 'node:module';
import { join } from 'node:path';
import { PHONE_ENV } from '../../scripts/export-phones.js';
import { ROOT, run } from '../../scripts/run.js';

const OUTPUT = join(ROOT, 'mobile/dist/hermes');
const DEVICE = join(ROOT, 'hermes/device');
const PRESET = createRequire(import.meta.url).resolve('expo/internal/babel-preset');

export const PRELUDE = join(OUTPUT, 'prelude.js');

// The release's code as text, since this Hermes cannot read the bytecode of the app's.
export function exportBundles() {
  const command = `cd mobile && npx expo export -p ios -p android --no-bytecode --source-maps --output-dir "${OUTPUT}"`;
  run('Exporting for iOS and Android', command, PHONE_ENV);
}

const readOutput = (file) => readFileSync(join(OUTPUT, file), 'utf8');
const bundleFile = (platform) => JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;

export const readBundle = (platform) => readOutput(bundleFile(platform));

// Turns a stack's places in the bundle into places in the sources.
export function withSourcePlaces(platform, stack) {
  const map = new SourceMap(JSON.parse(readOutput(`${bundleFile(platform)}.map`)));
  return stack.replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
    const { fileName, lineNumber } = map.findOrigin(Number(line), Number(column));
    return fileName ? `${fileName}:${lineNumber}` : place;
  });
}

// Joins device/ into one script, in the syntax that Hermes reads.
export function writePrelude() {
  const options = {
    presets: [[PRESET, { enableBabelRuntime: false }]],
    configFile: false,
    envName: 'production',
  };
  const modules = readdirSync(DEVICE).map(
    (file) => `'./${file}': function (exports) {\n${transformFileSync(join(DEVICE, file), options).code}\n}`,
  );
  writeFileSync(
    PRELUDE,
    `(function () {
      var loaded = {}, modules = {${modules.join(',')}};
      function require(name) {
        if (!loaded[name]) modules[name]((loaded[name] = {}));
        return loaded[name];
      }
      require('./index.js');
    })();`,
  );
}
