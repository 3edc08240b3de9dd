// A pickup's life in one table: who may do what in which state, and what the clock does if nobody acts.
import { HOUR, MINUTE, SECOND } from './durations.js';

const ACTIVE_STATUSES = ['requested', 'accepted', 'en_route', 'arrived'];
export const PICKUP_STATUSES = [...ACTIVE_STATUSES, 'completed', 'cancelled', 'rejected'];

export const REJECT_REASONS = ['nobody_home', 'contaminated', 'wrong_material', 'other'];
export const CANCEL_REASONS = [
  'resident_cancelled',
  'no_collector',
  'operator_cancelled',
  'account_closed',
  'day_closed',
  'series_paused',
  'series_stopped',
];
export const REPEAT_WEEKS = [1, 2];
export const QUEUE_TIMES = ['now', 'today', 'later'];

export const QUEUE_RADIUS_KM = 10;
export const BOOKABLE_DAYS = 14;
export const SLOT_HOURS = 2;
export const SLOT_LENGTH = SLOT_HOURS * HOUR;
export const CONTEST_WINDOW = 48 * HOUR;
export const POSITION_INTERVAL = 10 * SECOND;
export const POSITION_STALE_AFTER = 45 * SECOND;
export const FAR_FROM_DOOR_KM = 0.3;
export const PROGRESS_LASTS = 45 * MINUTE;
export const NOW_JOB_KEPT_FOR = 2 * HOUR;

export const expiryOf = ({ mode, queuedAt, slotStart }) =>
  mode === 'now' ? queuedAt + 4 * HOUR : slotStart + SLOT_LENGTH;

// How long progress on other jobs can keep an unstarted one with its collector.
export const keptAtMostUntil = ({ acceptedAt, slotStart }) =>
  slotStart ? slotStart + SLOT_LENGTH + 30 * MINUTE : acceptedAt + NOW_JOB_KEPT_FOR;

export const UNSTARTED = ['requested', 'accepted'];
const BEFORE_ARRIVAL = [...UNSTARTED, 'en_route'];
const UNDER_WAY = ['en_route', 'arrived'];

// A clock row's `due` gives its time, or nothing where it does not apply. The first that applies is next.
// flaggedAt is set once a state's warning has gone out.
const PICKUP_ACTIONS = {
  accept: { actor: 'collector', from: ['requested'], to: 'accepted' },
  set_off: { actor: 'collector', from: ['accepted'], to: 'en_route' },
  arrive: { actor: 'collector', from: ['en_route'], to: 'arrived' },
  undo_arrival: { actor: 'collector', from: ['arrived'], to: 'en_route' },
  complete: { actor: 'collector', from: ['arrived'], to: 'completed' },
  complete_late: { actor: 'collector', from: ['requested'], to: 'completed' },
  reject: { actor: 'collector', from: ['arrived'], to: 'rejected' },
  give_back: { actor: 'collector', from: ['accepted', ...UNDER_WAY], to: 'requested' },
  cancel: { actor: 'resident', from: BEFORE_ARRIVAL, to: 'cancelled' },
  reschedule: { actor: 'resident', from: UNSTARTED, to: 'requested' },
  edit: { actor: 'resident', from: UNSTARTED },
  move_pin: { actor: 'resident', from: UNSTARTED, to: 'requested' },
  call_off: { actor: 'operator', from: UNDER_WAY, to: 'cancelled' },
  credit: { actor: 'operator', from: [...ACTIVE_STATUSES, 'cancelled', 'rejected'], to: 'completed' },
  close_day: {
    actor: 'clock',
    from: UNSTARTED,
    to: 'requested',
    due: ({ flaggedAt, dayClosedAt }) => !flaggedAt && dayClosedAt,
  },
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
  expire: { actor: 'clock', from: ['requested'], to: 'cancelled', due: expiryOf },
  lapse: {
    actor: 'clock',
    from: ['accepted'],
    to: 'requested',
    due: ({ acceptedAt, slotStart, keptUntil }) => keptUntil ?? Math.max(acceptedAt, slotStart ?? 0) + HOUR,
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
