import { View } from 'react-native';
import { inkOf, radius, useTheme } from '../../styles/theme';

// `value` runs from 0 to 1.
export function ProgressBar({ value, label, color = 'primary', height = 8 }) {
  const theme = useTheme();
  const percent = Math.round(Math.max(0, Math.min(1, value || 0)) * 100);
  const bar = { height, borderRadius: radius.full };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: theme.colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: inkOf(theme, color) }]} />
    </View>
  );
}
