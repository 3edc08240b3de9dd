import { showInApp } from './inAppNotice';

// setTimeout fires at once past this, which is about 24 days.
const LONGEST_DELAY = 2 ** 31 - 1;

// A browser shows notices as toasts, and reminders only while its tab is open.
const timersByGroup = new Map();

export const show = async (notice) => showInApp(notice);

export async function setReminders(group, reminders) {
  timersByGroup.get(group)?.forEach((timer) => clearTimeout(timer));
  const timers = reminders.flatMap((reminder) => {
    const delay = reminder.at - Date.now();
    return delay > 0 && delay <= LONGEST_DELAY ? setTimeout(showInApp, delay, reminder) : [];
  });
  timersByGroup.set(group, timers);
}

export function listen() {
  return () => [...timersByGroup.keys()].forEach((group) => setReminders(group, []));
}
