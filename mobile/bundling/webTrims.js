const path = require('node:path');

// Metro keeps whole modules, so a library's index brings all that it lists. These two bring far more than is used.

// expo-router requires react-native whole. Importing one of these by name still works: Babel goes straight to its file.
const UNUSED_BY_ROUTER =
  /^\.\/exports\/(Button|CheckBox|Clipboard|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|SectionList|Share|Switch|Touchable(Highlight|NativeFeedback|Opacity)?|Vibration)$/;
const UNUSED_TRANSLATORS = /^\.\/((Icu)?Trans(WithoutContext)?|Translation|with\w+|useSSR)\.js$/;
const UNUSED_BY_INDEX = [
  [require.resolve('react-native-web/dist/index.js'), UNUSED_BY_ROUTER],
  [path.join(require.resolve('react-i18next/package.json'), '../dist/es/index.js'), UNUSED_TRANSLATORS],
];

const isUnusedOnWeb = (importer, name) =>
  UNUSED_BY_INDEX.some(([index, unused]) => importer === index && unused.test(name));

// The build that phones get: one module in place of sixty.
const AXIOS_BUILD = path.join(require.resolve('axios/package.json'), '../dist/esm/axios.js');

module.exports = { AXIOS_BUILD, isUnusedOnWeb };
