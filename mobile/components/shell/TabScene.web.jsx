import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// In a browser the other tabs only lie beneath this one, where they would still be painted and take the
// keyboard's focus.
export function TabScene({ children }) {
  // Hidden content keeps its layout but gets no new one, so a tab that is drawn ahead is laid out first.
  const [isLaidOut, setLaidOut] = useState(false);
  const isHidden = !useIsFocused() && isLaidOut;
  return (
    <View onLayout={() => setLaidOut(true)} style={[styles.scene, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The navigator changes the pointer events above it, and all that inherited them would be styled again.
  scene: { flex: 1, pointerEvents: 'auto', contain: 'strict' },
  hidden: { contentVisibility: 'hidden' },
});
