// A pickup's life in one table: who may do what in which state, and what the clock does if nobody acts.
import { HOUR, MINUTE, SECOND } from './durations.js';

const ACTIVE_STATUSES = ['requested', 'accepted', 'en_route', 'arrived'];
export const PICKUP_STATUSES = [...ACTIVE_STATUSES, 'completed', 'cancelled', 'rejected'];

export const REJECT_REASONS = ['nobody_home', 'contaminated', 'wrong_material', 'other'];
export const CANCEL_REASONS = ['resident_cancelled', 'no_collector', 'operator_cancelled', 'account_closed'];

export const QUEUE_RADIUS_KM = 10;
export const BOOKABLE_DAYS = 14;
export const SLOT_HOURS = 2;
export const SLOT_LENGTH = SLOT_HOURS * HOUR;
export const CONTEST_WINDOW = 48 * HOUR;
export const POSITION_INTERVAL = 10 * SECOND;
export const POSITION_STALE_AFTER = 45 * SECOND;

const BEFORE_ARRIVAL = ['requested', 'accepted', 'en_route'];
const UNDER_WAY = ['en_route', 'arrived'];

// A clock row's `due` gives its time, or nothing where it does not apply. The first that applies is next.
// flaggedAt is set once a state's warning has gone out.
const PICKUP_ACTIONS = {
  accept: { actor: 'collector', from: ['requested'], to: 'accepted' },
  set_off: { actor: 'collector', from: ['accepted'], to: 'en_route' },
  arrive: { actor: 'collector', from: ['en_route'], to: 'arrived' },
  complete: { actor: 'collector', from: ['arrived'], to: 'completed' },
  complete_late: { actor: 'collector', from: ['requested'], to: 'completed' },
  reject: { actor: 'collector', from: ['arrived'], to: 'rejected' },
  give_back: { actor: 'collector', from: ['accepted', 'en_route'], to: 'requested' },
  cancel: { actor: 'resident', from: BEFORE_ARRIVAL, to: 'cancelled' },
  reschedule: { actor: 'resident', from: ['requested', 'accepted'], to: 'requested' },
  call_off: { actor: 'operator', from: UNDER_WAY, to: 'cancelled' },
  credit: { actor: 'operator', from: [...ACTIVE_STATUSES, 'cancelled', 'rejected'], to: 'completed' },
  offer_slot: {
    actor: 'clock',
    from: ['requested'],
    due: ({ mode, flaggedAt, queuedAt }) => mode === 'now' && !flaggedAt && queuedAt + 30 * MINUTE,
  },
  alert: {
    actor: 'clock',
    from: ['requested'],
    due: ({ flaggedAt, slotStart }) => !flaggedAt && slotStart - 2 * HOUR,
  },
  expire: {
    actor: 'clock',
    from: ['requested'],
    to: 'cancelled',
    due: ({ mode, queuedAt, slotStart }) => (mode === 'now' ? queuedAt + 4 * HOUR : slotStart + SLOT_LENGTH),
  },
  lapse: {
    actor: 'clock',
    from: ['accepted'],
    to: 'requested',
    due: ({ acceptedAt, slotStart }) => Math.max(acceptedAt, slotStart ?? 0) + HOUR,
  },
  flag_stuck: {
    actor: 'clock',
    from: UNDER_WAY,
    due: ({ flaggedAt, enRouteAt }) => !flaggedAt && enRouteAt + 24 * HOUR,
  },
};

export const isActive = (status) => ACTIVE_STATUSES.includes(status);

export const allows = (status, action) => PICKUP_ACTIONS[action].from.includes(status);

export const statusAfter = (status, action) => PICKUP_ACTIONS[action].to ?? status;

// { action, at }, or undefined once the pickup has ended or is with the operator. Times are milliseconds.
export function nextDeadline(pickup) {
  for (const [action, { from, due }] of Object.entries(PICKUP_ACTIONS)) {
    const at = from.includes(pickup.status) && due?.(pickup);
    if (at) return { action, at };
  }
}

export const earliestSetOff = (slotStart) => slotStart - 2 * HOUR;
