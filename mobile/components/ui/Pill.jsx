import { radius, space, styleByChoices, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const shape = styleByChoices((backgroundColor) => ({
  paddingHorizontal: space.sm + 2,
  paddingVertical: space.xs,
  borderRadius: radius.lg,
  flexShrink: 1,
  backgroundColor,
}));

// In a column it would stretch: put it in a Row. Other props go to its Text.
export function Pill({ text, tone = 'neutral', icon, style, ...props }) {
  return (
    <Row gap="xs" style={[shape(useTheme().tones[tone].tint), style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} {...props}>
        {text}
      </Text>
    </Row>
  );
}
