import { openCase } from '../cases/cases.js';
import { creditCollection } from './credit.js';
import { tryCode } from './handover.js';
import { clampTime, lockJob, lossOf } from './jobs.js';
import { showPickup } from './reading.js';
import { othersThan } from './release.js';
import { requireAllowed } from './store.js';
import { checkLoad } from './weights.js';

export const LATE_CASE = 'pickup_late_completion';

// The right code shows that the collector stood at the door, so the operator gets their weights, once.
async function keepForOperator(ctx, pickup, user, code, collection) {
  if (await tryCode(ctx, pickup, code)) return false;
  const claim = { kind: LATE_CASE, refId: `${pickup.id}_${user.id}`, userId: user.id };
  const earlier = await ctx.db
    .selectFrom('cases')
    .select('id')
    .where((eb) => eb.and(claim))
    .executeTakeFirst();
  if (!earlier) await openCase(ctx, { ...claim, details: { pickupId: pickup.id, collection } });
  return true;
}

export async function completePickup(ctx, user, { pickupId, code, items, collectedAt }) {
  const { pickup, acceptedAt } = await lockJob(ctx, user, pickupId);
  const isResent =
    pickup.status === 'completed' && pickup.collectorId === user.id && code === pickup.handoverCode;
  if (isResent) return showPickup(ctx, user, pickupId);

  const collection = {
    verified: checkLoad(items, pickup.terms),
    collectedAt: clampTime(ctx, collectedAt, acceptedAt),
  };
  const loss = lossOf(pickup, user);
  if (loss) return loss({ weightsKept: await keepForOperator(ctx, pickup, user, code, collection) });

  // A job that went back to the queue, and that nobody else took, is still this collector's to finish.
  const isUnclaimed = pickup.status === 'requested';
  if (!isUnclaimed) requireAllowed(pickup, 'complete');
  const wrongCode = await tryCode(ctx, pickup, code);
  if (wrongCode) return wrongCode;

  return creditCollection(ctx, pickup, isUnclaimed ? 'complete_late' : 'complete', {
    ...collection,
    ...(isUnclaimed && { collectorId: user.id, acceptedAt, formerCollectors: othersThan(pickup, user.id) }),
  });
}
