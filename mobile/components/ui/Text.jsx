import { Text as NativeText, Platform } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';
import { inkOf, type, useTheme } from '../../styles/theme';

const LARGE = ['figure', 'display', 'title'];
// The dots beneath Arabic letters would be clipped in a Latin line.
const ARABIC_LEADING = 1.14;

// Phones mirror left and right with the layout; browsers do not.
function sideOf(align, isRtl) {
  if (align === 'center') return align;
  const isMirrored = isRtl && Platform.OS === 'web';
  return (align === 'end') === isMirrored ? 'left' : 'right';
}

export function Text({ variant = 'body', color = 'text', align = 'start', grow, style, ...props }) {
  const theme = useTheme();
  const isRtl = useIsRtl();
  const textAlign = sideOf(align, isRtl);
  const lineHeight = Math.round(type[variant].lineHeight * (isRtl ? ARABIC_LEADING : 1));
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE.includes(variant) ? 1.4 : 2}
      style={[
        type[variant],
        { color: inkOf(theme, color), textAlign, lineHeight, flexShrink: 1 },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
