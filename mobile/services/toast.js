import { SECOND } from '@greenstoop/core/durations.js';
import { AccessibilityInfo } from 'react-native';
import { createStore } from '../utils/store';
import { haptics } from './haptics';

export const currentToast = createStore(null);

let timer;

export function dismissToast() {
  clearTimeout(timer);
  currentToast.set(null);
}

// `action` is an optional `{ label, onPress }`.
const show = (kind) => (message, action) => {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, (kind === 'error' || action ? 7 : 3.5) * SECOND);
  currentToast.set({ kind, message, action });
  haptics[kind]?.();
  AccessibilityInfo.announceForAccessibility(message);
};

export const toast = { success: show('success'), error: show('error'), info: show('info') };
