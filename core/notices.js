// What a notice says and where it leads, the same in the app and in an e-mail or text.
import { threadPath } from './threads.js';

const INSTANT = /^\d{4}-\d\d-\d\dT/;

function worded(name, value, format) {
  if (name.endsWith('Minor')) return format.money(value);
  if (['points', 'kg', 'category'].includes(name)) return format[name](value);
  return INSTANT.test(value) ? format.dateTime(value) : value;
}

// `t` is i18next's, with notice-words/ under "notices".
export function noticeText({ type, payload }, { t, format }) {
  const replace = Object.fromEntries(
    Object.entries(payload).map(([name, value]) => [name, worded(name, value, format)]),
  );
  const options = { replace, count: payload.count, context: payload.reason };
  const text = t([`notices.${type}`, 'notices.update'], options);
  // A pickup has no name but its time.
  return payload.when ? t('notices.about_pickup', { replace: { when: replace.when, text } }) : text;
}

export function noticePath(payload, role) {
  const { screen, threadId, pickupId, bookingId, requestId, txnId, challengeId } = payload;
  if (screen) return screen;
  if (threadId) return threadPath(payload);
  if (pickupId) return role === 'collector' ? `/job/${pickupId}` : `/pickups/${pickupId}`;
  if (bookingId) return `/bookings/${bookingId}`;
  if (requestId) return `/requests/${requestId}`;
  if (txnId) return '/wallet';
  return challengeId ? '/challenges' : undefined;
}
