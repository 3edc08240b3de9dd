// A booking in words: where its money is, and the steps that led there.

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

// Gives a Callout's props.
export function moneyStory(booking, role, { t, format }) {
  const state = moneyState(booking);
  const figures = {
    total: format.money(booking.amountMinor),
    price: format.money(booking.priceMinor),
    earned: format.money(booking.earnedMinor),
    refunded: format.money(booking.refundedMinor),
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
  const steps = [
    step('booked', booking.createdAt),
    step('started', booking.startedAt),
    step('completed', booking.completedAt),
  ].filter(({ state }) => state === 'done' || !(closedAt || disputedAt));

  if (disputedAt)
    steps.push(step('disputed', disputedAt, { state: 'failed', detail: booking.disputeReason }));
  if (closedAt) {
    const detail = t(`bookings.timeline.by.${closedBy === role ? 'you' : closedBy}`);
    return [...steps, step(ending, closedAt, { detail, ...(status === 'cancelled' && { state: 'failed' }) })];
  }
  return [...steps, step(disputedAt ? 'decision' : 'released')];
}
