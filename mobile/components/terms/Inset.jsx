import { radius, space, styleByChoices, useTheme } from '../../styles/theme';
import { Column } from '../ui';

const shape = styleByChoices((backgroundColor) => ({
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.sm,
  backgroundColor,
}));

// A tinted remark inside a card.
export function Inset({ tone, children }) {
  const { colors, tones } = useTheme();
  return (
    <Column gap="xs" style={shape(tone ? tones[tone].tint : colors.sunken)}>
      {children}
    </Column>
  );
}
