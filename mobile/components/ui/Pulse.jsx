import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { PULSE } from '../../styles/theme';

export function Pulse({ isStill, style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isStill) return;
    const fade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE.ms, isInteraction: false, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fade(PULSE.opacity), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

  return <Animated.View style={[style, { opacity }]} {...props} />;
}
