// A provider's say on what is held against them: an issue that the resident raised, or a no-show.
import { openCase } from '../cases/cases.js';
import { attachIssuePhotos, lockOwnBooking } from './bookings.js';
import { refuse } from './refusals.js';
import { announce, findRow, updateBooking } from './store.js';

export async function answerIssue(ctx, user, id, { text, photoIds }) {
  const booking = await lockOwnBooking(ctx, user, id);
  if (booking.status !== 'disputed') throw refuse.booking_changed({ status: booking.status });
  if (booking.disputeAnswer !== null) throw refuse.already_answered();
  const answerPhotoIds = await attachIssuePhotos(ctx, user, booking, photoIds);
  await updateBooking(ctx, booking, { disputeAnswer: text, answerPhotoIds });
  await announce(ctx, booking, 'booking_answered', { by: 'provider' });
}

export async function contestNoShow(ctx, user, id, { reason }) {
  const booking = await lockOwnBooking(ctx, user, id);
  if (booking.noShow !== 'counted')
    throw booking.noShow ? refuse.already_contested() : refuse.not_a_no_show();
  await updateBooking(ctx, booking, { noShow: 'contested', noShowContest: reason });
  await openCase(ctx, { kind: 'no_show_contested', refId: id, userId: user.id });
}

export async function canSeeIssuePhotos(ctx, user, bookingId) {
  const { residentId, providerId } = await findRow(ctx, 'bookings', bookingId);
  return [residentId, providerId].includes(user.id);
}
