// The rows of a booking, and how its two parties hear that they changed.
// Locks are taken in one order: user, request, booking, proposal, payment, diary, provider's record, wallet.
import { publishChange } from '../changes/publish.js';
import { compileFirst } from '../db/compiled.js';
import { setColumns } from '../db/rows.js';
import { notifyAll } from '../notices/notify.js';
import { addThreadEvent } from '../threads/store.js';

export const PARTIES = ['resident', 'provider'];

const selectRow = compileFirst(({ db }, { id }, table) =>
  db.selectFrom(table).selectAll().where('id', '=', id),
);

export const findRow = (ctx, table, id) => selectRow(ctx, { id }, table);

export const publishBooking = (ctx, { id, residentId, providerId }) =>
  publishChange(ctx, [residentId, providerId], 'booking', id);

export async function updateBooking(ctx, booking, changes) {
  await setColumns(ctx, 'bookings', booking.id, changes);
  await publishBooking(ctx, booking);
}

// Every notice names its job.
export async function notifyOfJob(ctx, userIds, requestId, type, payload) {
  const { category } = await findRow(ctx, 'serviceRequests', requestId);
  await notifyAll(ctx, userIds, type, { category, ...payload });
}

// Tells both parties, except the one who acted.
export function announce(ctx, booking, type, { by, ...payload }) {
  const others = PARTIES.filter((role) => role !== by).map((role) => booking[`${role}Id`]);
  return notifyOfJob(ctx, others, booking.requestId, type, { bookingId: booking.id, by, ...payload });
}

export const tellProvider = (ctx, { id, providerId, requestId }, type, payload) =>
  notifyOfJob(ctx, [providerId], requestId, type, { bookingId: id, ...payload });

export function noteInThread(ctx, booking, type, { by, ...payload }) {
  const parties = { ...booking, actorId: booking[`${by}Id`] };
  return addThreadEvent(ctx, parties, type, { bookingId: booking.id, ...payload });
}
