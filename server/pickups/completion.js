import { openCase } from '../cases/cases.js';
import { creditCollection } from './credit.js';
import { tryCode } from './handover.js';
import { forgiveLapse } from './holders.js';
import { attachLoadPhoto, clampTime, lockJob, lossOf } from './jobs.js';
import { showPickup } from './reading.js';
import { refuse } from './refusals.js';
import { othersThan, tellResident } from './release.js';
import { NO_CODE_CASE, requireAllowed, savePickup } from './store.js';
import { checkLoad } from './weights.js';

export const LATE_CASE = 'pickup_late_completion';

const collectionOf = (ctx, { pickup, acceptedAt }, { items, collectedAt }) => ({
  verified: checkLoad(items, pickup.terms),
  collectedAt: clampTime(ctx, collectedAt, acceptedAt),
});

// The operator gets the weights of a collector who lost the job, once.
async function keepForOperator(ctx, pickup, user, { collection, photoId, hadCode }) {
  const claim = { kind: LATE_CASE, refId: `${pickup.id}_${user.id}`, userId: user.id };
  const earlier = await ctx.db
    .selectFrom('cases')
    .select('id')
    .where((eb) => eb.and(claim))
    .executeTakeFirst();
  if (earlier) return;
  const loadPhotoId = await attachLoadPhoto(ctx, user, pickup, photoId);
  const details = { pickupId: pickup.id, hadCode, collection: { ...collection, loadPhotoId } };
  await openCase(ctx, { ...claim, details });
}

export async function completePickup(ctx, user, { pickupId, code, photoId, ...weighing }) {
  const job = await lockJob(ctx, user, pickupId);
  const { pickup, acceptedAt } = job;
  const isResent =
    pickup.status === 'completed' && pickup.collectorId === user.id && code === pickup.handoverCode;
  if (isResent) return showPickup(ctx, user, pickupId);

  const collection = collectionOf(ctx, job, weighing);
  const loss = lossOf(pickup, user);
  // A job that went back to the queue, and that nobody else took, is still this collector's to finish.
  const isUnclaimed = pickup.status === 'requested';
  if (!loss && !isUnclaimed) requireAllowed(pickup, 'complete');

  const wrongCode = await tryCode(ctx, pickup, code);
  if (wrongCode) return loss?.({ weightsKept: false, triesLeft: 0, ...wrongCode.details }) ?? wrongCode;
  if (pickup.collectorId !== user.id) await forgiveLapse(ctx, pickupId, user.id);
  if (loss) {
    await keepForOperator(ctx, pickup, user, { collection, photoId, hadCode: true });
    return loss({ weightsKept: true });
  }

  return creditCollection(ctx, pickup, isUnclaimed ? 'complete_late' : 'complete', {
    ...collection,
    loadPhotoId: await attachLoadPhoto(ctx, user, pickup, photoId),
    ...(isUnclaimed && { collectorId: user.id, acceptedAt, formerCollectors: othersThan(pickup, user.id) }),
  });
}

// The code on a bag was unreadable or locked. Nothing is paid until the operator has seen the photo.
export async function completeWithoutCode(ctx, user, id, { photoId, ...weighing }) {
  const job = await lockJob(ctx, user, id);
  const { pickup } = job;
  if (!pickup.leftOutside) throw refuse.code_needed();
  const collection = collectionOf(ctx, job, weighing);

  const loss = lossOf(pickup, user) ?? (pickup.status === 'requested' && refuse.pickup_moved);
  if (loss) {
    await keepForOperator(ctx, pickup, user, { collection, photoId, hadCode: false });
    return loss({ weightsKept: true });
  }
  if (!pickup.reviewAt) {
    requireAllowed(pickup, 'complete');
    const [now, loadPhotoId] = [ctx.clock.now(), await attachLoadPhoto(ctx, user, pickup, photoId)];
    await savePickup(ctx, pickup, { reviewAt: now, flaggedAt: now, loadPhotoId });
    await openCase(ctx, {
      kind: NO_CODE_CASE,
      refId: id,
      userId: user.id,
      details: { pickupId: id, collection },
    });
    await tellResident(ctx, pickup, 'in_review');
  }
  return showPickup(ctx, user, id);
}
