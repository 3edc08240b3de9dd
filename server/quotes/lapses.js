// What is said when an arrival window ends while the request is still open.
import { publishChange } from '../changes/publish.js';
import { notify } from '../notices/notify.js';
import { aboutRequest, requestStatus } from './present.js';
import { findRequest, sentQuotesOn } from './rows.js';

// Speaks once, for whichever of the request's window and its quotes is the last to end.
export async function tellIfAllPassed(ctx, request) {
  await publishChange(ctx, [request.residentId], 'request', request.id);
  const isAnyAhead = (await sentQuotesOn(ctx, request)).some(({ dueAt }) => dueAt !== null);
  if (!isAnyAhead) await notify(ctx, request.residentId, 'request_passed', aboutRequest(request));
}

export const quoteLapse = {
  table: 'quotes',
  async fire(ctx, { requestId, providerId }) {
    const request = await findRequest(ctx, requestId);
    await notify(ctx, providerId, 'quote_lapsed', aboutRequest(request));
    await publishChange(ctx, [request.residentId, providerId], 'request', requestId);
    const hasWindowEnded = request.windowEnd < request.dueAt;
    if (hasWindowEnded && requestStatus(ctx, request) === 'open') await tellIfAllPassed(ctx, request);
  },
};
