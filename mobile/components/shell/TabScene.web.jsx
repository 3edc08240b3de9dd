import { useIsFocused } from '@react-navigation/native';
import { useIsTabOn, useLiesReady } from '../../hooks/shell/comingTab';
import { Layer } from '../ui';

// In a browser the navigator only lays the tabs over each other, and hides none.
export function TabScene({ name, children }) {
  useLiesReady(name);
  return <Layer isShown={useIsTabOn(name, useIsFocused())}>{children}</Layer>;
}
