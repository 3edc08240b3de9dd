import { Text as NativeText, Platform } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';
import { inkOf, type, useTheme } from '../../styles/theme';

const LARGE = ['figure', 'display', 'title'];

// Phones mirror left and right with the layout; browsers do not.
function sideOf(align, isRtl) {
  if (align === 'center') return align;
  const isMirrored = isRtl && Platform.OS === 'web';
  return (align === 'end') === isMirrored ? 'left' : 'right';
}

export function Text({ variant = 'body', color = 'text', align = 'start', grow, style, ...props }) {
  const theme = useTheme();
  const textAlign = sideOf(align, useIsRtl());
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE.includes(variant) ? 1.4 : 2}
      style={[
        type[variant],
        { color: inkOf(theme, color), textAlign, flexShrink: 1 },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
