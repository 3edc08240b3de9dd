// A booking in words: where its money is, and the steps that led there.
import { toMs } from '@greenstoop/core/windows.js';

const MONEY_LOOKS = {
  held: { tone: 'info', icon: 'shield-lock-outline' },
  due: { tone: 'warning', icon: 'timer-sand' },
  frozen: { tone: 'danger', icon: 'snowflake' },
  paid: { tone: 'brand', icon: 'check-circle-outline' },
  split: { tone: 'brand', icon: 'scale-balance' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
};

function moneyState({ status, closedAt, earnedMinor, refundedMinor }) {
  if (!closedAt) return { completed: 'due', disputed: 'frozen' }[status] ?? 'held';
  if (!earnedMinor) return 'refunded';
  return refundedMinor ? 'split' : 'paid';
}

// Gives a Callout's props, or nothing to a resident whose refund is the whole story.
export function moneyStory(booking, role, { t, format }) {
  const state = moneyState(booking);
  if (state === 'refunded' && role === 'resident') return undefined;
  const figures = {
    total: format.money(booking.amountMinor),
    price: format.money(booking.priceMinor),
    earned: format.money(booking.earnedMinor),
    deadline: booking.releaseAt && format.dateTime(booking.releaseAt),
    left: booking.releaseAt && format.relative(booking.releaseAt),
  };
  return {
    ...MONEY_LOOKS[state],
    title: t(`bookings.money.${role}.${state}`, figures),
    text: t(`bookings.money.${role}.${state}Text`, figures),
  };
}

// Gives a Timeline's steps.
export function timelineOf(booking, role, { t, format }) {
  const { status, closedAt, closedBy, disputedAt } = booking;
  const step = (name, at, more) => ({
    title: t(`bookings.timeline.${name}`),
    time: at && format.dateTime(at),
    state: at ? 'done' : 'todo',
    ...more,
  });
  const ending = { released: booking.refundedMinor ? 'split' : 'released' }[status] ?? status;
  const agreed = booking.proposals.filter((proposal) => proposal.status === 'accepted');
  const moments = [
    ['booked', booking.createdAt],
    ...agreed.map(({ kind, endedAt }) => [kind, endedAt]),
    ['started', booking.startedAt],
    ['completed', booking.completedAt],
  ];
  const past = moments.filter(([, at]) => at).sort(([, one], [, other]) => toMs(one) - toMs(other));
  const ahead = closedAt || disputedAt ? [] : moments.filter(([, at]) => !at);
  const steps = [...past, ...ahead].map(([name, at]) => step(name, at));

  if (disputedAt) steps.push(step('disputed', disputedAt, { state: 'failed' }));
  if (closedAt) {
    const detail = t(`bookings.timeline.by.${closedBy === role ? 'you' : closedBy}`);
    return [...steps, step(ending, closedAt, { detail, ...(status === 'cancelled' && { state: 'failed' }) })];
  }
  return [...steps, step(disputedAt ? 'decision' : 'released')];
}
