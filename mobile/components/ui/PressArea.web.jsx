import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// A finger that moves on within this time is scrolling.
const RESTING_MS = 50;

// A button is a <button>, which turns its keys into clicks by itself.
const keysOf = (role) => ({ button: [], link: ['Enter'] })[role] ?? ['Enter', ' '];

// A browser's Pressable draws itself again at each hover, touch and change of focus, all ahead of the click.
export function PressArea({ role, disabled, onPress, style, ...props }) {
  const [pressed, setPressed] = useState(false);
  const resting = useRef();

  function touch(event) {
    event.stopPropagation();
    clearTimeout(resting.current);
    resting.current = setTimeout(setPressed, RESTING_MS, true);
  }
  function letGo() {
    clearTimeout(resting.current);
    setPressed(false);
  }
  function pressByClick(event) {
    event.stopPropagation();
    if (!disabled) onPress(event);
  }
  function pressByKey(event) {
    if (disabled || event.target !== event.currentTarget || !keysOf(role).includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress(event);
  }

  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      onPointerDown={touch}
      onPointerUp={letGo}
      onPointerLeave={letGo}
      onClick={pressByClick}
      onKeyDown={pressByKey}
      style={[!disabled && styles.enabled, style({ pressed: pressed && !disabled })]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' },
});
