import { Children, cloneElement } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space, useTheme } from '../../styles/theme';

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && GROW, style]} {...props} />;
}

export function Row({ gap = 'md', align = 'center', justify, wrap, grow, style, ...props }) {
  const flow = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View style={[flow, { gap: space[gap] }, grow && GROW, style]} {...props} />;
}

// A Row that turns into a Column under large text.
export function Beside({ gap, children, ...row }) {
  if (!useIsCramped())
    return (
      <Row gap={gap} {...row}>
        {children}
      </Row>
    );
  // A child that shared the row's width would have no height in a column.
  const stacked = Children.map(children, (child) =>
    child?.props.grow ? cloneElement(child, { grow: false }) : child,
  );
  return <Column gap={gap}>{stacked}</Column>;
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
