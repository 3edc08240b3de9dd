// What happens to bookings when an account is suspended or deleted.
import { isParty } from '../quotes/leaving.js';
import { callOff, lockBooking } from './bookings.js';

const heldBookingsOf = async ({ db }, user) =>
  isParty(user)
    ? db
        .selectFrom('bookings')
        .select(['id', 'status'])
        .where(`${user.role}Id`, '=', user.id)
        .where('closedAt', 'is', null)
        .execute()
    : [];

export async function outstanding(ctx, user) {
  if (!isParty(user)) return {};
  return { activeBookings: (await heldBookingsOf(ctx, user)).length };
}

// Requests and quotes are closed by now, so a payment cannot make a new booking behind this loop.
export async function stopWork(ctx, user) {
  for (const { id } of await heldBookingsOf(ctx, user)) {
    const booking = await lockBooking(ctx, id);
    if (booking.status === 'confirmed') await callOff(ctx, booking, 'account_closed');
  }
}

export const erasureBlockers = async (ctx, user) =>
  (await heldBookingsOf(ctx, user)).map(({ id, status }) => `Booking ${id} is ${status} and holds money`);

// Stars stay, so that leaving changes nobody's rating.
export async function eraseAccount({ db }, user) {
  const blank = (table, owner, columns) =>
    db.updateTable(table).set(columns).where(owner, '=', user.id).execute();
  await blank('bookings', 'residentId', { disputeReason: null });
  await blank('reviews', 'authorId', { text: null });
  await blank('reviews', 'providerId', { text: null });
}
