import { View } from 'react-native';
import { inkOf, radius, themedStyles, useTheme } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PIN_SIZE = { width: 38, height: 48 };
const NUMBERED_SIZE = { width: 26, height: 31 };

export const pinSizeOf = ({ number }) => (number ? NUMBERED_SIZE : PIN_SIZE);

// The point of its stem is the place.
export function Pin({ icon = 'home', number, color = 'primary', style }) {
  const styles = useStyles();
  const fill = { backgroundColor: inkOf(useTheme(), color) };
  return (
    <View style={[styles.pin, pinSizeOf({ number }), style]}>
      <View style={[styles.head, number && styles.smallHead, fill]}>
        {number ? (
          <Text variant="caption" color="card" allowFontScaling={false} aria-hidden>
            {number}
          </Text>
        ) : (
          <Icon name={icon} size={18} color="card" />
        )}
      </View>
      <View style={[styles.stem, fill]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  pin: { alignItems: 'center', pointerEvents: 'none' },
  head: {
    width: PIN_SIZE.width,
    height: PIN_SIZE.width,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: shadows.float,
  },
  smallHead: { width: NUMBERED_SIZE.width, height: NUMBERED_SIZE.width, borderWidth: 2 },
  stem: { flex: 1, width: 3, marginTop: -3, borderRadius: 2 },
}));
