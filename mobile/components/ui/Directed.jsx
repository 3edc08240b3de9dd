import { Platform, View } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';

// Sets the layout's direction: the language's, or left to right for maps, charts, codes and keypads.
export function Directed({ ltr, style, ...props }) {
  const direction = useIsRtl() && !ltr ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View dir={direction} style={style} {...props} />
  ) : (
    <View style={[{ direction }, style]} {...props} />
  );
}
