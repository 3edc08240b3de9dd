import { PROGRESS_LASTS, expiryOf, keptAtMostUntil, nextDeadline } from '#core/pickup-states.js';
import { openCase } from '../cases/cases.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { notifyOperators } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { aboutPickup, cancel, returnToQueue, tellCollector, tellResident } from './release.js';
import { lastProgressAt } from './round.js';
import { STUCK_CASE, act, fromRow, partyColumn, savePickup } from './store.js';

// After an outage, a pickup that is about to expire is promised nothing first.
const isStillWanted = (ctx, pickup) => ctx.clock.now() < expiryOf(pickup);

// Each is dated when it fell due, so that a late sweep leads to the same state as a punctual one.
const whenDue = {
  async close_day(ctx, pickup, at) {
    if (pickup.seriesId) {
      await cancel(ctx, pickup, 'cancel', { cancelReason: 'day_closed' });
      return tellResident(ctx, pickup, 'series_skipped');
    }
    await returnToQueue(ctx, pickup, 'day_closed', { flaggedAt: at });
    await tellCollector(ctx, pickup, 'day_closed');
    if (isStillWanted(ctx, pickup)) await tellResident(ctx, pickup, 'day_closed');
  },
  async offer_slot(ctx, pickup, at) {
    await act(ctx, pickup, 'offer_slot', { flaggedAt: at });
    if (isStillWanted(ctx, pickup)) await tellResident(ctx, pickup, 'slot_offer');
  },
  async alert(ctx, pickup, at) {
    await act(ctx, pickup, 'alert', { flaggedAt: at });
    if (!isStillWanted(ctx, pickup)) return;
    const slotStart = ctx.iso(pickup.slotStart);
    await tellResident(ctx, pickup, 'unclaimed', { slotStart });
    await notifyOperators(ctx, 'pickup_unclaimed', { ...aboutPickup(ctx, pickup), slotStart });
  },
  async expire(ctx, pickup, at) {
    const reason = pickup.dayClosedAt ? 'day_closed' : 'no_collector';
    await act(ctx, pickup, 'expire', { cancelReason: reason, endedAt: Math.max(at, pickup.queuedAt) });
    await tellResident(ctx, pickup, 'expired', { reason });
  },
  async lapse(ctx, pickup, at) {
    const progressAt = await lastProgressAt(ctx, pickup.collectorId, at);
    const keptUntil = Math.min(progressAt + PROGRESS_LASTS, keptAtMostUntil(pickup));
    if (keptUntil > at) return savePickup(ctx, pickup, { keptUntil });
    const returned = await returnToQueue(ctx, pickup, 'lapsed', { queuedAt: at });
    if (isStillWanted(ctx, returned)) await tellResident(ctx, pickup, 'returned');
    await tellCollector(ctx, pickup, 'lapsed');
  },
  async flag_stuck(ctx, pickup, at) {
    await act(ctx, pickup, 'flag_stuck', { flaggedAt: at });
    await openCase(ctx, { kind: STUCK_CASE, refId: pickup.id, userId: pickup.collectorId });
  },
};

export const pickupDeadlines = {
  table: 'pickups',
  fire(ctx, row) {
    const pickup = fromRow(row);
    const { action, at } = nextDeadline(pickup);
    // A day that was opened again wakes its pickups early, to put their deadlines back.
    return at > ctx.clock.now() ? savePickup(ctx, pickup, {}) : whenDue[action](ctx, pickup, at);
  },
};

export const lockPickup = async (ctx, id) => fromRow(orNotFound(await lockCurrent(ctx, pickupDeadlines, id)));

// For its resident or its present collector.
export async function lockOwnPickup(ctx, user, id) {
  const pickup = await lockPickup(ctx, id);
  return orNotFound(pickup[partyColumn(user)] === user.id && pickup);
}
