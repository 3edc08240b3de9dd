// The two ways in which a pickup loses its collector: back to the queue, or cancelled.
import { notify } from '../notices/notify.js';
import { act } from './store.js';

export const tellResident = (ctx, pickup, type, payload) =>
  notify(ctx, pickup.residentId, `pickup_${type}`, { pickupId: pickup.id, ...payload });

export async function tellCollector(ctx, { id, collectorId }, type, payload) {
  if (collectorId) await notify(ctx, collectorId, `pickup_job_${type}`, { pickupId: id, ...payload });
}

export const othersThan = (pickup, collectorId) =>
  pickup.formerCollectors.filter((former) => former.collectorId !== collectorId);

export function withCollectorAsFormer(pickup) {
  const { collectorId, acceptedAt } = pickup;
  return [...othersThan(pickup, collectorId), ...(collectorId ? [{ collectorId, acceptedAt }] : [])];
}

export const returnToQueue = (ctx, pickup, action, changes) =>
  act(ctx, pickup, action, {
    collectorId: null,
    formerCollectors: withCollectorAsFormer(pickup),
    queuedAt: ctx.clock.now(),
    returnedAt: action === 'reschedule' ? null : ctx.clock.now(),
    acceptedAt: null,
    enRouteAt: null,
    flaggedAt: null,
    ...changes,
  });

export async function cancel(ctx, pickup, action, changes) {
  await act(ctx, pickup, action, changes);
  await tellCollector(ctx, pickup, 'cancelled');
}
