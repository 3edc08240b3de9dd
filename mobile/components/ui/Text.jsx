import { Text as NativeText, Platform } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';
import { inkOf, styleByChoices, type, useTheme } from '../../styles/theme';

const LARGE = ['figure', 'display', 'title'];
// The dots beneath Arabic letters would be clipped in a Latin line.
const ARABIC_LEADING = 1.14;

// Phones mirror left and right with the layout; browsers do not.
function sideOf(align, isRtl) {
  if (align === 'center') return align;
  const isMirrored = isRtl && Platform.OS === 'web';
  return (align === 'end') === isMirrored ? 'left' : 'right';
}

const textStyle = styleByChoices((variant, color, align, isRtl, grow) => ({
  ...type[variant],
  color,
  textAlign: sideOf(align, isRtl),
  lineHeight: Math.round(type[variant].lineHeight * (isRtl ? ARABIC_LEADING : 1)),
  flexShrink: 1,
  minWidth: 0,
  ...(grow && { flex: 1 }),
}));

export function Text({ variant = 'body', color = 'text', align = 'start', grow, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE.includes(variant) ? 1.4 : 2}
      style={[textStyle(variant, inkOf(useTheme(), color), align, useIsRtl(), grow), style]}
      {...props}
    />
  );
}
