import { AccessibilityInfo } from 'react-native';
import { createStore, useStore } from '../utils/store';

const reducedMotion = createStore(false);

AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export const useReducedMotion = () => useStore(reducedMotion);
