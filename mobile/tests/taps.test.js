import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../components/ui/Touchable';
import { clearToasts, currentToast, toast } from '../services/toast';

let now = 0;

// Two controls that take turns at one place, as when a tap opens the next step.
function controls(props) {
  const pressed = [];
  now += 10_000;
  render(
    <>
      <Touchable label="first" onPress={() => pressed.push('first')} {...props} />
      <Touchable label="next" onPress={() => pressed.push('next')} />
    </>,
  );
  function tap(name, afterMs, pageX = 100) {
    now += afterMs;
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 700, timestamp: now } });
  }
  return { pressed, tap };
}

test.each([0, 150, 500])('a second tap after %i ms is dropped, on whatever it lands', (gap) => {
  const { pressed, tap } = controls();
  tap('first', 0);
  tap('next', gap, 110);
  expect(pressed).toEqual(['first']);
  tap('next', 700);
  expect(pressed).toEqual(['first', 'next']);
});

test('a neighbour, and a screen reader, need not wait', () => {
  const { pressed, tap } = controls();
  tap('first', 0);
  tap('next', 50, 150);
  fireEvent.press(screen.getByLabelText('next'));
  expect(pressed).toEqual(['first', 'next', 'next']);
});

test('a key counts every tap, but not the second half of the tap that brought it', () => {
  const { pressed, tap } = controls({ repeatable: true });
  for (let times = 0; times < 3; times++) tap('first', 80);
  expect(pressed).toHaveLength(3);
  tap('next', 1000);
  tap('first', 200);
  expect(pressed).toEqual(['first', 'first', 'first', 'next']);
});

test('toasts take turns, outcomes before news, and none outlasts a sign-out', () => {
  jest.useFakeTimers();
  const shown = [];
  const stop = currentToast.subscribe(() => shown.push(currentToast.get()?.message));
  toast.success('Booked');
  toast.info('News');
  toast.error('Failed');
  toast.info('News');
  expect(shown).toEqual(['Booked']);
  jest.runAllTimers();
  expect(shown).toEqual(['Booked', 'Failed', 'News', undefined]);

  toast.error('Failed');
  toast.info('News');
  clearToasts();
  jest.runAllTimers();
  expect(shown.slice(4)).toEqual(['Failed', undefined]);
  stop();
  jest.useRealTimers();
});
