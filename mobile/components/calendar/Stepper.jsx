import { Beside, IconButton, Row, Text } from '../ui';

const FIGURE = { minWidth: 64, flexShrink: 0 };

// `down` and `up` are each an IconButton's `{ label, disabled, onPress }`.
export function Stepper({ name, figure, down, up }) {
  return (
    <Beside gap="sm">
      <Text color="muted" maxFontSizeMultiplier={1.4} grow>
        {name}
      </Text>
      <Row gap="sm">
        <IconButton icon="minus" repeatable {...down} />
        <Text variant="heading" align="center" aria-live="polite" maxFontSizeMultiplier={1.4} style={FIGURE}>
          {figure}
        </Text>
        <IconButton icon="plus" repeatable {...up} />
      </Row>
    </Beside>
  );
}
