import { StyleSheet, View } from 'react-native';
import { PULSE } from '../../styles/theme';

// In a browser Animated draws each frame in JavaScript, just while the answer that is awaited needs the time.
export const Pulse = ({ isStill, style, ...props }) => (
  <View style={[style, !isStill && styles.pulse]} {...props} />
);

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: PULSE.opacity } }],
    animationDuration: `${PULSE.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
