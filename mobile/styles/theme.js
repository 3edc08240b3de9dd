import { createContext, use } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { fonts } from './fonts';
import { light } from './palettes';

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
export const PULSE = { opacity: 0.55, ms: 700 };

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

export const ThemeContext = createContext(light);

export const useTheme = () => use(ThemeContext);

// Turns `(theme) => styles` into a hook.
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

// Turns `(...choices) => style` into a function that makes each style once. For a small set of plain values:
// a browser gives a created style its classes once, but translates an inline one at every draw.
export function styleByChoices(describe) {
  const made = new Map();
  return (...choices) => {
    const key = choices.join();
    if (!made.has(key)) made.set(key, StyleSheet.create({ style: describe(...choices) }).style);
    return made.get(key);
  };
}

// A colour by name: a key of `colors`, or a tone, which gives its ink.
export const inkOf = (theme, name) => theme.colors[name] ?? theme.tones[name].ink;
