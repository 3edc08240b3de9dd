import { StyleSheet, View } from 'react-native';

const PRESS_KEYS = ['Enter', ' '];
// public/index.html dims it while it is pressed.
const MARK = { touchable: true };

// A Pressable would redraw itself at each hover, focus and touch before it heard of the tap.
export function Touchable({ label, role = 'button', onPress, disabled, style, ...props }) {
  function press(event) {
    event.stopPropagation();
    if (!disabled) onPress();
  }
  function pressByKey(event) {
    if (!PRESS_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      dataSet={MARK}
      onClick={press}
      // The browser does this itself for a button.
      onKeyDown={role === 'button' ? undefined : pressByKey}
      style={[!disabled && styles.enabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ enabled: { cursor: 'pointer', touchAction: 'manipulation' } });
