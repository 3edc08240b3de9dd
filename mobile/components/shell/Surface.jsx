import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export function Surface(props) {
  return (
    <KeyboardProvider>
      <GestureHandlerRootView {...props} />
    </KeyboardProvider>
  );
}
