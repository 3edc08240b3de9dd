// Packages that a dependency imports for a feature that the app never uses. docs/app.md has what each saves.
const UNUSED_MODULES = [
  // Only expo-router's native tabs use it, and it would add 17 MB of fonts on Android.
  'expo-symbols',
  // Only a logo inside a QR code needs it, and it brings a whole CSS parser.
  'react-native-svg/css',
];

module.exports = { UNUSED_MODULES };
