import { StyleSheet, View } from 'react-native';

// One of several views that take turns to fill their parent. All stay mounted.
export function Layer({ isShown, children }) {
  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
