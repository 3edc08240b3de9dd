import { randomUUID } from 'node:crypto';
import { CHANGE_KINDS } from '#core/changes.js';
import { feedOf } from './feeds.js';

// PostgreSQL carries at most 8,000 bytes in one notification.
const MOST_USERS_AT_ONCE = 100;

// Tells open apps, after the commit, that a record changed.
// The audience is a list of user ids, in which nulls are skipped, or { role }, or 'everyone'.
// A change to the queue gives the `area` of its request, so that collectors far from it need not reload.
export async function publishChange(ctx, audience, kind, id, { area } = {}) {
  if (!CHANGE_KINDS.includes(kind)) throw new TypeError(`${kind} is not one of core's CHANGE_KINDS.`);
  const send = (to) => feedOf(ctx).send(ctx, JSON.stringify({ to, kind, id, area, mark: randomUUID() }));
  if (!Array.isArray(audience)) return send(audience);

  const userIds = [...new Set(audience.filter(Boolean))];
  while (userIds.length) await send(userIds.splice(0, MOST_USERS_AT_ONCE));
}
