import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

// While `isHeld`, it keeps the height that it last had, whatever becomes of its content.
export function HeldHeight({ isHeld, children }) {
  const [height, setHeight] = useState();
  const measure = ({ nativeEvent }) => (!isHeld || !height) && setHeight(nativeEvent.layout.height);
  return (
    <View style={isHeld && { height }} onLayout={measure}>
      {children}
    </View>
  );
}

// The part that gives way in a held height. Lines that no longer fit wrap out of sight, so none is cut in half.
export function SpareLines({ isSqueezed, children }) {
  if (!isSqueezed) return <View style={styles.lines}>{children}</View>;
  return (
    <View style={[styles.lines, styles.squeezed]}>
      {Children.map(children, (line) => line && <View style={styles.line}>{line}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: space.xs + 2, overflow: 'hidden' },
  squeezed: { flexWrap: 'wrap' },
  line: { width: '100%' },
});
