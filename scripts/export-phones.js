import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

export const MAX_ANDROID_BYTES = 7e6;
export const PHONE_ENV = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://city.example/api',
  GOOGLE_MAPS_API_KEY: 'sample-maps-key',
};

// Exports the iOS and Android bundles, and gives the bytes of each platform's code and assets.
// Gradle's release build writes a source map, which takes the debugging data out of the bytecode. So does this.
export function exportPhones() {
  run('Exporting for iOS and Android', 'npm run export -w mobile -- --source-maps', PHONE_ENV);
  const exported = join(ROOT, 'mobile/dist/native');
  const { fileMetadata } = JSON.parse(readFileSync(join(exported, 'metadata.json')));
  const sizeOf = ({ bundle, assets }) =>
    [...new Set([bundle, ...assets.map((asset) => asset.path)])].reduce(
      (total, file) => total + statSync(join(exported, file)).size,
      0,
    );
  return { ios: sizeOf(fileMetadata.ios), android: sizeOf(fileMetadata.android) };
}
