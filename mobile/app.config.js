const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: 'Greenstoop',
  slug: 'greenstoop',
  scheme: 'greenstoop',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.greenstoop.app' },
  android: { package: 'org.greenstoop.app' },
  web: { output: 'single' },
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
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
  ],
};
