import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useIsRtl } from '../../hooks/useIsRtl';
import { inkOf, useTheme } from '../../styles/theme';

const POINTS_SIDEWAYS = /-(left|right)$|^(logout|send|backspace|star-half)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

// Decorative: the words beside it, or its control's label, carry the meaning.
export function Icon({ name, size = 20, color = 'text' }) {
  const theme = useTheme();
  const isMirrored = useIsRtl() && POINTS_SIDEWAYS.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={inkOf(theme, color)}
      style={isMirrored && MIRRORED}
    />
  );
}

export function IconDisc({ icon, tone = 'brand', size = 44 }) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} color={tone} size={Math.round(size / 2)} />
    </View>
  );
}
