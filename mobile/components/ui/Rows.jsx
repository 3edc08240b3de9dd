import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { space } from '../../styles/theme';
import { Icon, IconDisc } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `start` replaces the icon's disc. `end` replaces the chevron of a row that can be pressed.
// `flush` makes it the head of a card, and `lines` cuts long words short.
export function ListRow({
  icon,
  tone,
  start,
  title,
  subtitle,
  value,
  end,
  variant = 'strong',
  flush,
  lines,
  onPress,
  style,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  const hasRoom = !useIsCramped();
  return (
    <Frame style={[styles.row, !flush && styles.padded, style]} {...(onPress && { onPress })} {...props}>
      {hasRoom && (start ?? (icon && <IconDisc icon={icon} tone={tone} size={40} />))}
      <Column gap="none" grow>
        <Text variant={variant} numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="small" color="muted" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {end ?? (onPress && <Icon name="chevron-right" color="muted" size={22} />)}
    </Frame>
  );
}

const TIGHT_LINES = { rowGap: 0 };

// A value that does not fit beside its label goes beneath it, whole.
export function ValueRow({ label, value, strong, color }) {
  return (
    <Row align="baseline" wrap style={TIGHT_LINES}>
      <Text variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'strong'} color={color} align="end" style={styles.figure}>
        {value}
      </Text>
    </Row>
  );
}

// A line of small print behind an icon: a time, a place, a weight.
export function Fact({ icon, text, color = 'muted', ...props }) {
  return (
    <Row gap="sm" align="flex-start" style={styles.fact}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="small" color={color} {...props}>
        {text}
      </Text>
    </Row>
  );
}

// A figure over its name. Put two or three in a Row.
export function Stat({ value, label, icon, tone, onHeader }) {
  return (
    <Column gap="none" align="center" grow accessible>
      {icon && (
        <View style={styles.statIcon}>
          <IconDisc icon={icon} tone={tone} size={40} />
        </View>
      )}
      <Text
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.4}
        color={onHeader ? 'onHeader' : 'text'}
      >
        {value}
      </Text>
      <Text
        variant="small"
        align="center"
        maxFontSizeMultiplier={1.5}
        color={onHeader ? 'onHeaderMuted' : 'muted'}
      >
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  padded: { minHeight: 56, paddingVertical: space.md - 2 },
  figure: { flexGrow: 1 },
  value: { maxWidth: '45%' },
  fact: { flexShrink: 1 },
  statIcon: { marginBottom: space.sm },
});
