import { Children, cloneElement } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space, styleByChoices, themedStyles } from '../../styles/theme';

const flow = styleByChoices((flexDirection, gap, alignItems, grow, justifyContent, wrap) => ({
  flexDirection,
  gap: space[gap],
  ...(alignItems && { alignItems }),
  ...(grow && { flex: 1, minWidth: 0 }),
  ...(justifyContent && { justifyContent }),
  ...(wrap && { flexWrap: 'wrap' }),
}));

export function Column({ gap = 'md', align, grow, style, ...props }) {
  return <View style={[flow('column', gap, align, grow), style]} {...props} />;
}

export function Row({ gap = 'md', align = 'center', justify, wrap, grow, style, ...props }) {
  return <View style={[flow('row', gap, align, grow, justify, wrap), style]} {...props} />;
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
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors }) => ({ divider: { height: 1, backgroundColor: colors.line } }));
