// What happens to requests and quotes when an account is suspended or deleted.
import { closeRequest } from './closing.js';
import { withdrawIfSent } from './quotes.js';
import { lockRequest } from './requests.js';
import { isSent, openRequestsOf, quotesBy } from './rows.js';

export const isParty = ({ role }) => ['resident', 'provider'].includes(role);

export const outstanding = async (ctx, user) =>
  isParty(user) ? { openRequests: (await openRequestsOf(ctx, user.id)).length } : {};

// The bookings feature calls this, once it holds every lock that the user's work needs.
export async function stopWork(ctx, user) {
  for (const { id } of await openRequestsOf(ctx, user.id)) {
    const request = await lockRequest(ctx, id);
    if (request.status === 'open') await closeRequest(ctx, request, 'cancelled');
  }
  for (const { id, requestId } of await quotesBy(ctx, user).where(isSent).execute()) {
    await withdrawIfSent(ctx, user, await lockRequest(ctx, requestId), id);
  }
}

export async function eraseAccount({ db }, user) {
  await db
    .updateTable('serviceRequests')
    .set({ description: '', tasks: '[]', photoIds: '[]', address: null, lat: 0, lng: 0 })
    .where('residentId', '=', user.id)
    .execute();
  await db
    .updateTable('quotes')
    .set({ note: null, previous: null })
    .where('providerId', '=', user.id)
    .execute();
}
