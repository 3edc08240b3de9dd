import { View } from 'react-native';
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

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
