import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { dark, light } from '../styles/palettes';
import { foundInSources } from './support/sources';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const each = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(Object.entries({ light, dark }))(
  '%s text keeps a contrast of 4.5, and outlines of 3',
  (_, { colors, tones, gradient }) => {
    const grounds = [colors.page, colors.card, colors.sunken];
    const tints = Object.values(tones).map(({ tint }) => tint);
    const text = [
      ...each([colors.text, colors.muted, colors.primary, colors.danger], [...grounds, ...tints]),
      ...Object.values(tones).flatMap(({ ink, tint }) => each([ink], [tint, ...grounds])),
      ...each([colors.onHeader, colors.onHeaderMuted], gradient),
      ...each([colors.onInverse, colors.highlight], [colors.inverse]),
      [colors.muted, colors.line],
      [colors.onPrimary, colors.primary],
      [colors.onDanger, colors.danger],
      [colors.onHighlight, colors.highlight],
    ];
    expect(text.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
    expect(each([colors.outline], [colors.page, colors.card]).filter((pair) => contrast(pair) < 3)).toEqual(
      [],
    );
  },
);

test('every icon named in the code is in the font', () => {
  const names = foundInSources(/(?:\bicon(?:=|: )|<Icon name=)['"]([\w-]+)['"]/g);
  expect(names.length).toBeGreaterThan(0);
  expect(names.filter((name) => !(name in glyphs))).toEqual([]);
});
