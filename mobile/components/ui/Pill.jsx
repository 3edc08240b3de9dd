import { radius, space, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const SHAPE = {
  paddingHorizontal: space.sm + 2,
  paddingVertical: space.xs,
  borderRadius: radius.lg,
  flexShrink: 1,
};

// In a column it would stretch: put it in a Row.
export function Pill({ text, tone = 'neutral', icon, style }) {
  return (
    <Row gap="xs" style={[SHAPE, { backgroundColor: useTheme().tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone}>
        {text}
      </Text>
    </Row>
  );
}
