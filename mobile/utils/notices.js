import { noticeGroup } from '@greenstoop/core/notice-groups.js';

const INSTANT = /^\d{4}-\d\d-\d\dT/;

const LOOKS = {
  pickups: { icon: 'recycle', tone: 'brand' },
  services: { icon: 'toolbox-outline', tone: 'info' },
  money: { icon: 'wallet-outline', tone: 'warning' },
  community: { icon: 'trophy-outline', tone: 'lime' },
};

export const noticeLook = (type) =>
  LOOKS[noticeGroup(type)] ?? { icon: 'shield-account-outline', tone: 'neutral' };

function worded(name, value, format) {
  if (name.endsWith('Minor')) return format.money(value);
  if (['points', 'kg', 'category'].includes(name)) return format[name](value);
  return INSTANT.test(value) ? format.dateTime(value) : value;
}

export function noticeText({ type, payload }, { t, format }) {
  const replace = Object.fromEntries(
    Object.entries(payload).map(([name, value]) => [name, worded(name, value, format)]),
  );
  return t([`notices.${type}`, 'inbox.update'], { replace, count: payload.count, context: payload.reason });
}

export function noticePath({ pickupId, bookingId, requestId, txnId, challengeId }, role) {
  if (pickupId) return role === 'collector' ? `/job/${pickupId}` : `/pickups/${pickupId}`;
  if (bookingId) return `/bookings/${bookingId}`;
  if (requestId) return `/requests/${requestId}`;
  if (txnId) return '/wallet';
  return challengeId ? '/challenges' : undefined;
}
