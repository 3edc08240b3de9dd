import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH = 260;

// True when the text is so large for the screen that things side by side would break their words.
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
