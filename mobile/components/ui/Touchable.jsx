import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.7 };

// The base of every control. `onPress` gets no event, so an action's `run` can be passed as it is.
export function Touchable({ label, role = 'button', onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
