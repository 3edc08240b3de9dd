import { useWindowDimensions } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { Column, Row, Stat, ValueRow } from '../ui';

// What a figure's character takes of a phone's width, its share of the margins included.
const CHARACTER_WIDTH = 11.5;

// Takes Stats' props. They stand side by side where they fit, and else one to a line.
export function Figures({ items }) {
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...items.map(({ value }) => value.length));
  if (useIsCramped() || items.length * longest * CHARACTER_WIDTH * fontScale > width) {
    return (
      <Column gap="xs">
        {items.map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </Column>
    );
  }
  return (
    <Row gap="xs" align="flex-start">
      {items.map((item) => (
        <Stat key={item.label} {...item} />
      ))}
    </Row>
  );
}
