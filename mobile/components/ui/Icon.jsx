import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';
import { fonts } from '../../styles/fonts';
import { inkOf, styleByChoices, useTheme } from '../../styles/theme';

const POINTS_SIDEWAYS = /-(left|right)$|^(logout|send|star-half)/;
const MISSING = '?'.codePointAt(0);

const glyphStyle = styleByChoices((fontSize, color, isMirrored) => ({
  fontFamily: fonts.icons,
  fontSize,
  color,
  ...(isMirrored && { transform: [{ scaleX: -1 }] }),
}));

// Decorative: the words beside it, or its control's label, carry the meaning.
// The icon library's own component searches the page's fonts again for every icon that it draws.
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }) {
  const style = glyphStyle(size, inkOf(useTheme(), color), useIsRtl() && POINTS_SIDEWAYS.test(name));
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(glyphs[name] ?? MISSING)}
    </Text>
  );
});

const discStyle = styleByChoices((size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
}));

export function Disc({ tone, size, ...props }) {
  return <View style={discStyle(size, useTheme().tones[tone].tint)} {...props} />;
}

export function IconDisc({ icon, tone = 'brand', size = 44 }) {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} color={tone} size={Math.round(size / 2)} />
    </Disc>
  );
}
