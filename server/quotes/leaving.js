// What happens to requests and quotes when an account is suspended or deleted.
import { isSent, quotesBy } from './provider-views.js';
import { withdrawIfSent } from './quotes.js';
import { closeRequest, lockRequest, openRequestsOf } from './requests.js';

export const isParty = ({ role }) => ['resident', 'provider'].includes(role);

export const outstanding = async (ctx, user) =>
  isParty(user) ? { openRequests: (await openRequestsOf(ctx, user)).length } : {};

export async function stopWork(ctx, user) {
  for (const { id } of await openRequestsOf(ctx, user)) {
    const request = await lockRequest(ctx, id);
    if (request.status === 'open') await closeRequest(ctx, request, { status: 'cancelled' });
  }
  for (const quote of await quotesBy(ctx, user).where(isSent).execute())
    await withdrawIfSent(ctx, user, quote);
}

export async function eraseAccount({ db }, user) {
  await db
    .updateTable('serviceRequests')
    .set({ description: '', photoIds: '[]', address: null, lat: 0, lng: 0 })
    .where('residentId', '=', user.id)
    .execute();
  await db.updateTable('quotes').set({ note: null }).where('providerId', '=', user.id).execute();
}
