// After a restore, the bank can show a refund for a booking that the backup still holds open.
import { earnedBehindRefund } from '#core/refund-shares.js';
import { closeCases } from '../cases/cases.js';
import { lockBooking } from './bookings.js';
import { decide } from './cases.js';
import { chargesOf } from './escrow.js';
import { heldBookingsOf } from './leaving.js';
import { refuse } from './refusals.js';

async function explanationsOf(ctx, { userId, amountMinor, bookingId }) {
  const found = [];
  for (const booking of await heldBookingsOf(ctx, { id: userId, role: 'resident' })) {
    if (bookingId && booking.id !== bookingId) continue;
    const charges = (await chargesOf(ctx, booking)).map((charge) => charge.amountMinor);
    const earnedMinor = earnedBehindRefund(booking, charges, amountMinor);
    if (earnedMinor !== undefined) found.push({ id: booking.id, earnedMinor });
  }
  const inFull = found.filter(({ earnedMinor }) => earnedMinor === 0);
  return inFull.length ? inFull : found;
}

// Closes the booking as it must have been closed, so that its money cannot also be released.
export async function refundedAtBank(ctx, refund) {
  const found = await explanationsOf(ctx, refund);
  if (found.length > 1) throw refuse.which_booking({ bookingIds: found.map(({ id }) => id) });
  if (!found.length) return;

  const booking = await lockBooking(ctx, found[0].id);
  if (booking.closedAt !== null) return;
  const kinds = ['booking_disputed', 'booking_stuck'];
  await closeCases(ctx, { refId: booking.id, kinds, resolution: 'refunded_at_bank' });
  await decide(ctx, booking, found[0].earnedMinor);
}
