import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// In a browser the other tabs only lie beneath this one, where they would still be painted and take the
// keyboard's focus.
export function TabScene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The navigator changes the pointer events above it, and all that inherited them would be styled again.
  scene: { flex: 1, pointerEvents: 'auto', contain: 'strict' },
  hidden: { contentVisibility: 'hidden' },
});
