import { IconButton, Row, Text } from '../ui';

const FIGURE = { minWidth: 64, flexShrink: 0 };

// `down` and `up` are each an IconButton's `{ label, disabled, onPress }`.
export function Stepper({ name, figure, down, up }) {
  return (
    <Row gap="sm">
      <Text color="muted" maxFontSizeMultiplier={1.4} grow>
        {name}
      </Text>
      <IconButton icon="minus" repeatable {...down} />
      <Text variant="heading" align="center" aria-live="polite" maxFontSizeMultiplier={1.4} style={FIGURE}>
        {figure}
      </Text>
      <IconButton icon="plus" repeatable {...up} />
    </Row>
  );
}
