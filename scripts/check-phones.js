// Exports the iOS and Android bundles, then generates the native projects in a scratch copy and checks
// what they ask of the phone. Nothing is compiled.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportPhones, MAX_ANDROID_BYTES, PHONE_ENV as env } from './export-phones.js';
import { ROOT, run } from './run.js';

const namesIn = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function checkExports() {
  const sizes = exportPhones();
  for (const [platform, bytes] of Object.entries(sizes)) {
    console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of code and assets`);
  }
  assert.ok(sizes.ios > 0 && sizes.android <= MAX_ANDROID_BYTES, 'the Android export is within 7 MB');
}

function checkNativeProjects(scratch) {
  const app = join(scratch, 'mobile');
  cpSync(join(ROOT, 'mobile'), app, {
    recursive: true,
    filter: (path) => !/mobile.(dist|android|ios)$/.test(path),
  });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  run('Generating the native projects', `cd "${app}" && npx expo prebuild --no-install`, env);

  const manifest = readFileSync(join(app, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  assert.deepEqual(namesIn(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.ok(manifest.includes(env.GOOGLE_MAPS_API_KEY), 'the Maps key is in the manifest');
  const drawables = readdirSync(join(app, 'android/app/src/main/res/drawable-xxxhdpi'));
  assert.ok(drawables.includes('notice_icon.png'), 'Android has the icon for notices');

  const plist = readFileSync(join(app, 'ios/Greenstoop/Info.plist'), 'utf8');
  assert.deepEqual(namesIn(plist, /<key>NS(\w+)UsageDescription/g), [
    'Camera',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  const icons = readdirSync(join(app, 'ios/Greenstoop/Images.xcassets'));
  assert.ok(icons.includes('SplashScreenLogo.imageset'), 'iOS has the splash mark');
  console.log('The native projects ask only for what the app uses.');
}

checkExports();
const scratch = mkdtempSync(join(tmpdir(), 'greenstoop-native-'));
try {
  checkNativeProjects(scratch);
} finally {
  rmSync(scratch, { recursive: true });
}
