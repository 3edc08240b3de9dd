import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE, useTheme } from '../../styles/theme';
import { Button } from './Button';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With `onPress` the whole card is one control, so it must hold no other.
export function Card({ onPress, tone, selected, gap = 'md', style, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    { gap: space[gap] },
    tone && [styles.flat, { backgroundColor: tones[tone].tint }],
    selected && styles.selected,
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

// A card of rows with lines between them.
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

// `action` is an optional `{ title, onPress }` at the end of the heading's line.
export function Section({ title, hint, action, children }) {
  const styles = useStyles();
  return (
    <Column>
      <Row wrap style={styles.sectionHead}>
        <Column gap="none" style={styles.sectionTitle}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
        {action && <Button variant="plain" small style={styles.sectionAction} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flat: { borderColor: 'transparent', boxShadow: 'none' },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  rows: { paddingVertical: space.xs },
  sectionHead: { marginTop: space.xs, paddingHorizontal: space.xs },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
  sectionAction: { minWidth: TOUCH_SIZE, marginVertical: -TOUCH_SIZE / 4, paddingHorizontal: 0 },
}));
