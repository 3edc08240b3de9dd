import { ScrollView, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import { haptics } from '../../services/haptics';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ListRow } from './Rows';
import { Text } from './Text';
import { Touchable } from './Touchable';

const choose = (onChange, value) => () => {
  haptics.select();
  onChange(value);
};

function Chip({ title, icon, selected, disabled, style, ...props }) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={title}
      disabled={disabled}
      style={[styles.chip, selected && styles.chipOn, disabled && styles.faded, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={selected ? ink : 'muted'} />}
      <Text variant="label" color={ink}>
        {title}
      </Text>
    </Touchable>
  );
}

// Options are `{ value, label, icon, disabled }`. An array as `value` allows several.
export function Chips({ label, options, value, onChange, scroll, grid }) {
  const styles = useStyles();
  const isMany = Array.isArray(value);
  const chips = (
    <Row gap="sm" wrap={!scroll} role={isMany ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const isOn = isMany ? value.includes(option.value) : value === option.value;
        const toggled =
          isMany && (isOn ? value.filter((one) => one !== option.value) : [...value, option.value]);
        return (
          <Chip
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            disabled={option.disabled}
            selected={isOn}
            style={grid && styles.cell}
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            onPress={choose(onChange, isMany ? toggled : option.value)}
          />
        );
      })}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

export function Segmented({ label, options, value, onChange, onHeader }) {
  const styles = useStyles();
  const hasRoom = !useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onHeader && styles.trackOnHeader]}>
      {options.map((option) => {
        const isOn = option.value === value;
        const ink = isOn ? 'brand' : onHeader ? 'onHeader' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isOn}
            onPress={choose(onChange, option.value)}
            style={[styles.segment, isOn && styles.segmentOn]}
          >
            {option.icon && hasRoom && <Icon name={option.icon} size={18} color={ink} />}
            <Text variant="label" color={ink} align="center" maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

// Takes a ListRow's props.
export function RadioRow({ selected, onPress, ...props }) {
  const mark = (
    <Icon
      name={selected ? 'check-circle' : 'circle-outline'}
      color={selected ? 'primary' : 'outline'}
      size={24}
    />
  );
  return (
    <ListRow role="radio" aria-checked={Boolean(selected)} end={mark} onPress={choose(onPress)} {...props} />
  );
}

// The whole row is the switch, so it is easy to hit and read as one control.
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.switch, value && styles.switchOn]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      end={toggle}
      onPress={choose(onChange, !value)}
      {...props}
    />
  );
}

const centredRow = {
  minHeight: TOUCH_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
};

const useStyles = themedStyles(({ colors, shadows }) => ({
  chip: {
    ...centredRow,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.lg - 2,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  cell: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.sm - 2 },
  chipOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  faded: { opacity: 0.45 },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
  track: { flexDirection: 'row', padding: 3, borderRadius: radius.md, backgroundColor: colors.line },
  trackOnHeader: { backgroundColor: colors.headerGlass },
  segment: { ...centredRow, flex: 1, paddingHorizontal: space.xs, borderRadius: radius.md - 3 },
  segmentOn: { backgroundColor: colors.card, boxShadow: shadows.card },
  switch: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  switchOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.card },
}));
