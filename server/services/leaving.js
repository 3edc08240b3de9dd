// What happens to requests, quotes and bookings when an account is suspended or deleted.
import { callOff, lockBooking } from './bookings.js';
import { isSent, quotesBy } from './provider-views.js';
import { withdrawIfSent } from './quotes.js';
import { closeRequest, lockRequest, openRequestsOf } from './requests.js';

const isParty = ({ role }) => ['resident', 'provider'].includes(role);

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
  return {
    openRequests: (await openRequestsOf(ctx, user)).length,
    activeBookings: (await heldBookingsOf(ctx, user)).length,
  };
}

// Requests and quotes go first, so that a payment cannot make a new booking behind the last loop.
export async function stopWork(ctx, user) {
  for (const { id } of await openRequestsOf(ctx, user)) {
    const request = await lockRequest(ctx, id);
    if (request.status === 'open') await closeRequest(ctx, request, { status: 'cancelled' });
  }
  for (const quote of await quotesBy(ctx, user).where(isSent).execute())
    await withdrawIfSent(ctx, user, quote);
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
  await blank('serviceRequests', 'residentId', {
    description: '',
    photoIds: '[]',
    address: null,
    lat: 0,
    lng: 0,
  });
  await blank('bookings', 'residentId', { disputeReason: null });
  await blank('reviews', 'authorId', { text: null });
  await blank('reviews', 'providerId', { text: null });
  await blank('quotes', 'providerId', { note: null });
}
