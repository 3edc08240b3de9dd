import { newId } from '../db/ids.js';

// Who did what, when and why. `details` holds the figures of the change, never personal data.
export async function logAction(ctx, operator, { action, refId, note = null, details = {} }) {
  await ctx.db
    .insertInto('operatorActions')
    .values({
      id: newId(),
      operatorId: operator.id,
      action,
      refId,
      note,
      details: JSON.stringify(details),
      createdAt: ctx.clock.now(),
    })
    .execute();
}
