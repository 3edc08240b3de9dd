import { SECOND } from '@greenstoop/core/durations.js';
import { AccessibilityInfo } from 'react-native';
import { createStore } from '../utils/store';
import { haptics } from './haptics';

// A toast has its `least` time to be read, and stays for `most` if no other is waiting.
const BRIEF = { least: 2 * SECOND, most: 3.5 * SECOND };
const LASTING = { least: 4 * SECOND, most: 7 * SECOND };

export const currentToast = createStore(null);

let waiting = [];
let timers = [];
let wasRead = false;

function present(next) {
  timers.forEach(clearTimeout);
  wasRead = false;
  currentToast.set(next);
  if (!next) return;

  const { least, most } = next.kind === 'error' || next.action ? LASTING : BRIEF;
  timers = [setTimeout(markAsRead, least), setTimeout(dismissToast, most)];
  haptics[next.kind]?.();
  AccessibilityInfo.announceForAccessibility(next.message);
}

function markAsRead() {
  wasRead = true;
  if (waiting.length > 0) dismissToast();
}

// The outcome of what the user did goes ahead of news.
export function dismissToast() {
  const next = waiting.find(({ kind }) => kind !== 'info') ?? waiting[0] ?? null;
  waiting = waiting.filter((other) => other !== next);
  present(next);
}

// At sign-out: nothing that was said or offered to one user may reach the next.
export function clearToasts() {
  waiting = [];
  present(null);
}

// `action` is an optional `{ label, onPress }`. The same words never queue behind themselves.
const show = (kind) => (message, action) => {
  const added = { kind, message, action };
  const shown = currentToast.get();
  if (!shown || wasRead || shown.message === message) present(added);
  else waiting = [...waiting.filter((other) => other.message !== message), added];
};

export const toast = { success: show('success'), error: show('error'), info: show('info') };
