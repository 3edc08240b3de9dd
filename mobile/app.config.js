const path = require('node:path');

const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;
const API_URL = process.env.EXPO_PUBLIC_API_URL;
const APP_ID = process.env.APP_ID ?? 'org.greenstoop.app';
const EMERALD = '#047857';

// Gradle and Xcode bundle with export:embed. A plain export may go without an address, since it cannot be
// installed, and the web build calls its own server at /api.
const isInstallable = process.argv.includes('export:embed');
const isAddressSafe =
  /^https:\/\/.+\/api$/.test(API_URL) || (!isInstallable && (API_URL ?? '/api') === '/api');
if (process.env.NODE_ENV === 'production' && !isAddressSafe) {
  throw new Error('A release build needs an HTTPS EXPO_PUBLIC_API_URL, such as https://city.example/api');
}

// Libraries declare these for features that the app leaves alone. Writing to storage stays:
// Android 9 and older need it to take a photo.
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
];

// Gradle does not find the repository that notifee ships inside its package.
const NOTIFEE_LIBRARIES = path.join(require.resolve('@notifee/react-native/package.json'), '../android/libs');

module.exports = {
  name: 'Greenstoop',
  slug: 'greenstoop',
  scheme: 'greenstoop',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './localization/ar/permissions.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: EMERALD },
    // The cache holds addresses and phone numbers, which should not go to a cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: EMERALD }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_LIBRARIES] } }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Greenstoop uses the camera to scan handover codes and to take photos that you attach.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Greenstoop uploads only the photos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Greenstoop uses your location to place your pin, find nearby work and show a collector on the way.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    './bundling/withNoticeIcon',
  ],
};
