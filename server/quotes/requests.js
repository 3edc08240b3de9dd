// A request's lock and deadlines, and its cancellation.
import { lockCurrent } from '../deadlines/deadlines.js';
import { notify } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { closeRequest } from './closing.js';
import { tellIfAllPassed } from './lapses.js';
import { aboutRequest } from './present.js';
import { requireOpen } from './refusals.js';
import { updateRequest } from './rows.js';

export const firstDeadline = ({ windowEnd, expiresAt }) => Math.min(windowEnd, expiresAt);

export const requestDeadline = {
  table: 'serviceRequests',
  async fire(ctx, request) {
    if (request.expiresAt > ctx.clock.now()) {
      await updateRequest(ctx, request.id, { dueAt: request.expiresAt });
      return tellIfAllPassed(ctx, request);
    }
    await closeRequest(ctx, request, 'expired');
    await notify(ctx, request.residentId, 'request_expired', aboutRequest(request));
  },
};

// The request's lock also guards its quotes and payments.
export const lockRequest = async (ctx, id) => orNotFound(await lockCurrent(ctx, requestDeadline, id));

export async function lockOwnRequest(ctx, user, id) {
  const request = await lockRequest(ctx, id);
  return orNotFound(request.residentId === user.id && request);
}

export async function cancelRequest(ctx, user, id) {
  const request = await lockOwnRequest(ctx, user, id);
  requireOpen(request);
  await closeRequest(ctx, request, 'cancelled');
}
