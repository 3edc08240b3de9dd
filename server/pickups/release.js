// The two ways in which a pickup loses its collector: back to the queue, or cancelled.
import { notify } from '../notices/notify.js';
import { recordHolder } from './holders.js';
import { act } from './store.js';

export const aboutPickup = (ctx, { id, wantedAt }) => ({ pickupId: id, when: ctx.iso(wantedAt) });

export const tellResident = (ctx, pickup, type, payload) =>
  notify(ctx, pickup.residentId, `pickup_${type}`, { ...aboutPickup(ctx, pickup), ...payload });

export async function tellCollector(ctx, pickup, type, payload) {
  if (!pickup.collectorId) return;
  await notify(ctx, pickup.collectorId, `pickup_job_${type}`, { ...aboutPickup(ctx, pickup), ...payload });
}

export const othersThan = (pickup, collectorId) =>
  pickup.formerCollectors.filter((former) => former.collectorId !== collectorId);

export function withCollectorAsFormer(pickup) {
  const { collectorId, acceptedAt } = pickup;
  return [...othersThan(pickup, collectorId), ...(collectorId ? [{ collectorId, acceptedAt }] : [])];
}

// Why a collector lost the job. One that `wasMoved` is no longer the job that they accepted.
const RETURNS = {
  gave_back: { action: 'give_back' },
  account_closed: { action: 'give_back' },
  lapsed: { action: 'lapse' },
  rescheduled: { action: 'reschedule', wasMoved: true },
  pin_moved: { action: 'move_pin', wasMoved: true },
  day_closed: { action: 'close_day', wasMoved: true },
};

export async function returnToQueue(ctx, pickup, cause, { queuedAt = ctx.clock.now(), ...changes } = {}) {
  const { action, wasMoved } = RETURNS[cause];
  const formers = cause === 'gave_back' ? pickup.formerCollectors : withCollectorAsFormer(pickup);
  const returned = await act(ctx, pickup, action, {
    collectorId: null,
    formerCollectors: wasMoved ? formers.map((former) => ({ ...former, wasMoved })) : formers,
    queuedAt,
    returnedAt: wasMoved ? null : ctx.clock.now(),
    acceptedAt: null,
    enRouteAt: null,
    arrivedAt: null,
    doorKm: null,
    keptUntil: null,
    flaggedAt: null,
    ...changes,
  });
  await recordHolder(ctx, pickup, cause, queuedAt);
  return returned;
}

export async function cancel(ctx, pickup, action, changes) {
  await act(ctx, pickup, action, changes);
  await tellCollector(ctx, pickup, 'cancelled');
}
