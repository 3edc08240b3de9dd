// Tells the providers in reach that a request has come, changed or gone.
import { SECOND } from '#core/durations.js';
import { publishChange } from '../changes/publish.js';
import { newId } from '../db/ids.js';
import { runHooks } from '../hooks.js';
import { notifyAll } from '../notices/notify.js';
import { aboutRequest } from './present.js';
import { audienceOf } from './reach.js';
import { findRequest, updateRequest } from './rows.js';

const MOST_TOLD_AT_ONCE = 50;
const MOST_NOTIFIED = 200;

async function tellAudience(ctx, request, audience, isNew) {
  await publishChange(ctx, audience, 'inbox');
  if (!isNew) await publishChange(ctx, audience, 'request', request.id);
  if (request.status !== 'open') return;
  await updateRequest(ctx, request.id, { providerCount: audience.length });
  if (isNew) {
    const nearest = audience.filter((id) => id !== request.invitedId).slice(0, MOST_NOTIFIED);
    await notifyAll(ctx, nearest, 'request_nearby', aboutRequest(request));
  }
  await runHooks(ctx, 'quotesWanted', request, audience);
}

// A large audience is left to the sweep, so that the resident waits no longer in a large city.
export async function spreadNews(ctx, request, { isNew = false } = {}) {
  await publishChange(ctx, [request.residentId], 'request', request.id);
  const audience = await audienceOf(ctx, request, MOST_TOLD_AT_ONCE);
  if (audience) return tellAudience(ctx, request, audience, isNew);

  if (isNew) await updateRequest(ctx, request.id, { providerCount: MOST_TOLD_AT_ONCE + 1 });
  await ctx.db
    .insertInto('requestNews')
    .values({ id: newId(), requestId: request.id, isNew: Number(isNew), dueAt: ctx.clock.now() })
    .execute();
}

export const lateNews = {
  table: 'requestNews',
  interval: SECOND / 10,
  async fire(ctx, { id, requestId, isNew }) {
    await ctx.db.deleteFrom('requestNews').where('id', '=', id).execute();
    const request = await findRequest(ctx, requestId);
    await tellAudience(ctx, request, await audienceOf(ctx, request), isNew);
    await publishChange(ctx, [request.residentId], 'request', requestId);
  },
};
