// The life of a service request and of the booking that it leads to.
import { DAY, HOUR, MINUTE } from './durations.js';
import { toMs } from './windows.js';

export const REQUEST_LIFETIME = 72 * HOUR;
export const PAYMENT_LIFETIME = 15 * MINUTE;
export const EARLIEST_START = 2 * HOUR;
export const RELEASE_AFTER = 48 * HOUR;
export const STUCK_AFTER = 7 * DAY;

export const REQUEST_STATUSES = ['open', 'booked', 'expired', 'cancelled'];
export const QUOTE_STATUSES = ['sent', 'accepted', 'declined', 'withdrawn'];
export const BOOKING_STATUSES = [
  'confirmed',
  'in_progress',
  'completed',
  'released',
  'disputed',
  'refunded',
  'cancelled',
];

// While the visit is still to come or under way, each side can reach the other.
export const VISIT_STATUSES = ['confirmed', 'in_progress'];

export const BOOKING_STEPS = {
  start: { by: ['provider'], from: ['confirmed'] },
  complete: { by: ['provider'], from: ['in_progress'] },
  release: { by: ['resident'], from: ['completed'] },
  dispute: { by: ['resident'], from: ['in_progress', 'completed'] },
  cancel: { by: ['resident', 'provider'], from: ['confirmed'] },
};

export const startableAt = ({ windowStart }) => toMs(windowStart) - EARLIEST_START;

// The steps that this role can take now.
export const bookingActions = (booking, role, now) =>
  Object.entries(BOOKING_STEPS)
    .filter(([, { by, from }]) => by.includes(role) && from.includes(booking.status))
    .map(([step]) => step)
    .filter((step) => step !== 'start' || now >= startableAt(booking));
