import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterFrame } from '../../utils/afterFrame';

// A clear layer stays painted, so showing it costs a browser next to nothing. `inert` keeps the keyboard and
// the page's search out of it. That styles all its content again, so it follows a frame later.
export function Layer({ isShown, children }) {
  const [isLive, setLive] = useState(isShown);
  useEffect(() => afterFrame(() => setLive(isShown)), [isShown]);
  return (
    <View aria-hidden={!isShown} style={[styles.layer, isShown ? styles.shown : styles.hidden]}>
      <View inert={!isLive} style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, contain: 'strict', willChange: 'opacity' },
  shown: { zIndex: 1 },
  hidden: { opacity: 0 },
  // A navigator changes the pointer events above it, and all that inherited them would be styled again.
  content: { flex: 1, pointerEvents: 'auto' },
});
