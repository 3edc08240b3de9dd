// The life of a service request and of the booking that it leads to.
import { DAY, HOUR, MINUTE } from './durations.js';
import { toMs } from './windows.js';

export const REQUEST_LIFETIME = 72 * HOUR;
export const PAYMENT_LIFETIME = 15 * MINUTE;
export const TRANSFER_LIFETIME = 24 * HOUR;
const PROPOSAL_LIFETIME = 24 * HOUR;
const NO_SHOW_NOTICE = 2 * HOUR;
export const EARLIEST_START = 2 * HOUR;
export const RELEASE_AFTER = 48 * HOUR;
export const STUCK_AFTER = 7 * DAY;
export const MAX_PROPOSALS = 20;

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

export const PAYMENT_METHODS = ['card', 'transfer'];
export const PROPOSAL_STATUSES = ['open', 'accepted', 'declined', 'withdrawn', 'lapsed'];
export const REFUND_STATUSES = ['failed', 'needs_account', 'pending', 'sent'];
export const NO_SHOW_STATUSES = ['counted', 'contested', 'upheld', 'overturned'];

// While the visit is still to come or under way, each side can reach the other.
export const VISIT_STATUSES = ['confirmed', 'in_progress'];

export const BOOKING_STEPS = {
  start: { by: ['provider'], from: ['confirmed'] },
  complete: { by: ['provider'], from: ['in_progress'] },
  release: { by: ['resident'], from: ['completed'] },
  dispute: { by: ['resident'], from: ['in_progress', 'completed'] },
  cancel: { by: ['resident', 'provider'], from: ['confirmed'] },
};

// What one side can put to the other: a new arrival window, or an extra to pay.
export const PROPOSAL_KINDS = {
  window: { by: ['resident', 'provider'], from: ['confirmed'] },
  extra: { by: ['provider'], from: ['confirmed', 'in_progress', 'completed'] },
};

export const startableAt = ({ windowStart }) => toMs(windowStart) - EARLIEST_START;

const openTo = (table, { status }, role) =>
  Object.keys(table).filter((name) => table[name].by.includes(role) && table[name].from.includes(status));

// The steps that this role can take now.
export const bookingActions = (booking, role, now) =>
  openTo(BOOKING_STEPS, booking, role).filter((step) => step !== 'start' || now >= startableAt(booking));

export const proposableKinds = (booking, role) => openTo(PROPOSAL_KINDS, booking, role);

// The operator can release a job that was disputed before its provider marked it complete.
export const isJobDone = ({ status, completedAt }) => completedAt !== null || status === 'released';

// Agreeing on a new window counts as booking the job afresh.
export const hasMissedWindow = ({ windowEnd, createdAt, movedAt }, now) =>
  now > toMs(windowEnd) && now >= toMs(movedAt ?? createdAt) + NO_SHOW_NOTICE;

const hasDeclinedExtra = ({ proposals }) =>
  proposals.some(({ kind, status }) => kind === 'extra' && status === 'declined');

// For a booking that `by` cancels unstarted at `now`. A fixed price must not be a way in to a higher one.
export const isNoShow = (booking, by, now) =>
  hasMissedWindow(booking, now) ||
  (by === 'provider' && booking.kind === 'fixed' && hasDeclinedExtra(booking));

// Until when a transfer begun now holds a quote. If that is not after now, it is too late for one.
export const transferHoldEnd = (quote, request, now) =>
  Math.min(now + TRANSFER_LIFETIME, toMs(quote.windowStart), toMs(request.expiresAt));

// A proposed window must be answered before it starts, or before it ends if it is already under way.
export const proposalEnd = ({ windowStart = Infinity, windowEnd }, now) =>
  Math.min(now + PROPOSAL_LIFETIME, windowStart > now ? windowStart : windowEnd);
