import { Platform, Pressable } from 'react-native';
import { admitPress } from './tapGuard';

const PRESSED = { opacity: 0.7 };
const TOGGLES = ['checkbox', 'switch'];
// The key of each role that a browser's Pressable does not answer.
const MISSING_KEYS = { link: 'Enter', radio: ' ', checkbox: ' ', switch: ' ', tab: ' ' };

// The base of every control. `onPress` gets no event, so an action's `run` can be passed as it is.
// The second half of a double tap is dropped, unless the first was on a `repeatable` key, stepper or toggle.
export function Touchable({
  label,
  role = 'button',
  repeatable = TOGGLES.includes(role),
  onPress,
  style,
  ...props
}) {
  function press(event) {
    if (admitPress(event, { repeatable })) onPress();
  }
  function pressByKey(event) {
    if (event.key !== MISSING_KEYS[role] || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      onKeyDown={Platform.OS === 'web' ? pressByKey : undefined}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
