import { PressArea } from './PressArea';
import { admitPress } from './tapGuard';

const PRESSED = { opacity: 0.7 };
const TOGGLES = ['checkbox', 'switch'];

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

  return (
    <PressArea
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
