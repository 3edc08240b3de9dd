import { Dimensions, StyleSheet, useColorScheme } from 'react-native';
import { preferences } from '../services/preferences';
import { useStore } from '../utils/store';
import { dark, light } from './palettes';

// Drawn for a 375 pt phone: a little tighter on smaller ones, never larger.
const fit = Math.max(0.92, Math.min(1, Dimensions.get('window').width / 375));
const scaled = (size) => Math.round(size * fit);

export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: scaled(12),
  lg: scaled(16),
  xl: scaled(24),
  xxl: scaled(32),
};
export const radius = { xs: 6, sm: 12, md: 16, lg: 20, xl: 28, full: 999 };
export const TOUCH_SIZE = 44;
export const MAX_WIDTH = 560;

export const fonts = { regular: 'ReadexRegular', medium: 'ReadexMedium', bold: 'ReadexSemiBold' };

const face = (fontFamily, size, line) => ({ fontFamily, fontSize: scaled(size), lineHeight: scaled(line) });

export const type = {
  figure: face(fonts.bold, 40, 52),
  display: face(fonts.bold, 28, 38),
  title: face(fonts.bold, 21, 30),
  heading: face(fonts.bold, 17, 25),
  strong: face(fonts.medium, 15, 22),
  body: face(fonts.regular, 15, 22),
  label: face(fonts.medium, 13, 19),
  small: face(fonts.regular, 13, 19),
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
};

export function useTheme() {
  const system = useColorScheme();
  const { theme } = useStore(preferences);
  return (theme === 'system' ? system : theme) === 'dark' ? dark : light;
}

// Turns `(theme) => styles` into a hook.
export function themedStyles(describe) {
  const onLight = StyleSheet.create(describe(light));
  const onDark = StyleSheet.create(describe(dark));
  return function useStyles() {
    return useTheme().isDark ? onDark : onLight;
  };
}

// A colour by name: a key of `colors`, or a tone, which gives its ink.
export const inkOf = (theme, name) => theme.colors[name] ?? theme.tones[name].ink;
