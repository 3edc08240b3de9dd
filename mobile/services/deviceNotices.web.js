import { showInApp } from './inAppNotice';

// A browser shows notices as toasts, and reminders only while its tab is open.
const timers = new Map();

export const show = async (notice) => showInApp(notice);

export async function cancel(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export async function schedule(id, delayMs, notice) {
  clearTimeout(timers.get(id));
  timers.set(
    id,
    setTimeout(() => showInApp(notice), delayMs),
  );
}

export function listen() {
  return () => [...timers.keys()].forEach(cancel);
}
