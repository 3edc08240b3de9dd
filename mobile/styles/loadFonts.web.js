import { fonts } from './fonts';

const faces = [
  ...require('../generated/webFonts'),
  {
    weight: 'icons',
    url: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
  },
];

// Waits for the icons and the plain Latin letters. The browser fetches the others when it first draws one.
export function loadFonts() {
  for (const { weight, url, unicodeRange } of faces) {
    document.fonts.add(new FontFace(fonts[weight], `url(${url})`, { unicodeRange, display: 'swap' }));
  }
  return Promise.all(Object.values(fonts).map((family) => document.fonts.load(`1em ${family}`)));
}
