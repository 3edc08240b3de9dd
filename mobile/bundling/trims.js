// What the bundles leave out. Metro keeps whole modules, so a library's index brings all that it lists.
const path = require('node:path');

const UNUSED_MODULES = [
  // Only expo-router's native tabs use it, and it would add 17 MB of fonts on Android.
  'expo-symbols',
  // Only a logo inside a QR code needs it, and it brings a whole CSS parser.
  'react-native-svg/css',
];

// expo-router requires react-native whole. Importing one of these by name still works: Babel goes straight to its file.
const UNUSED_BY_ROUTER =
  /^\.\/exports\/(Button|CheckBox|Clipboard|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|SectionList|Share|Switch|Touchable(Highlight|NativeFeedback|Opacity)?|Vibration)$/;
const UNUSED_TRANSLATORS = /^\.\/((Icu)?Trans(WithoutContext)?|Translation|with\w+|useSSR)\.js$/;
const UNUSED_ON_WEB = [
  // Gesture-handler does without it, and only phones have the keyboard library that needs it.
  ['', /^react-native-reanimated$/],
  [require.resolve('react-native-web/dist/index.js'), UNUSED_BY_ROUTER],
  [path.join(require.resolve('react-i18next/package.json'), '../dist/es/index.js'), UNUSED_TRANSLATORS],
  [
    path.join(require.resolve('react-native-svg/package.json'), '../lib/module/ReactNativeSVG.web.js'),
    /^\.\/xml$/,
  ],
  // app.config.js turns the sitemap off.
  [path.join(require.resolve('expo-router/package.json'), '../build'), /\/views\/Sitemap$/],
];

const isUnused = (importer, name, platform) =>
  UNUSED_MODULES.includes(name) ||
  (platform === 'web' &&
    UNUSED_ON_WEB.some(([within, unused]) => importer.startsWith(within) && unused.test(name)));

// The build that phones get: one module in place of sixty.
const AXIOS_BUILD = path.join(require.resolve('axios/package.json'), '../dist/esm/axios.js');

module.exports = { AXIOS_BUILD, isUnused };
