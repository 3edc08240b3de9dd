// What happens to booked pickups when the operator closes a day, or opens it again.
import { daysAfter, isClosedOn } from '#core/collecting-days.js';
import { DAY } from '#core/durations.js';
import { BOOKABLE_DAYS, UNSTARTED } from '#core/pickup-states.js';
import { cityTime } from '../city/time.js';
import { lockPickup } from './deadlines.js';
import { todayIn } from './slots.js';

// The sweep takes the rest, so that a big city's holiday is not one long transaction.
const SETTLED_AT_ONCE = 100;

// Makes them due now; their deadline does the work. The bound on dueAt lets its index find them.
function markDay(ctx, day, isClosed) {
  const [now, from, until] = [ctx.clock.now(), cityTime(ctx, day), cityTime(ctx, daysAfter(day, 1))];
  return ctx.db
    .updateTable('pickups')
    .set({ dayClosedAt: isClosed ? now : null, flaggedAt: null, dueAt: now })
    .where((eb) => eb.between('dueAt', 0, until + DAY))
    .where('slotStart', '>=', from)
    .where('slotStart', '<', until)
    .where('status', 'in', UNSTARTED)
    .returning('id')
    .execute();
}

export async function followClosedDays(ctx, { before, after }) {
  let marked = [];
  for (let ahead = 0; ahead <= BOOKABLE_DAYS; ahead++) {
    const day = daysAfter(todayIn(ctx), ahead);
    const isClosed = isClosedOn(day, after);
    if (isClosed !== isClosedOn(day, before)) marked = marked.concat(await markDay(ctx, day, isClosed));
  }
  for (const { id } of marked.slice(0, SETTLED_AT_ONCE)) await lockPickup(ctx, id);
}
