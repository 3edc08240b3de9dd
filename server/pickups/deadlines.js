import { nextDeadline } from '#core/pickup-states.js';
import { openCase } from '../cases/cases.js';
import { lockCurrent } from '../deadlines/deadlines.js';
import { notifyOperators } from '../notices/notify.js';
import { orNotFound } from '../refusals.js';
import { returnToQueue, tellCollector, tellResident } from './release.js';
import { STUCK_CASE, act, fromRow, partyColumn } from './store.js';

// Each is dated when it fell due, so that a late sweep leads to the same state as a punctual one.
const whenDue = {
  async offer_slot(ctx, pickup, at) {
    await act(ctx, pickup, 'offer_slot', { flaggedAt: at });
    await tellResident(ctx, pickup, 'slot_offer');
  },
  async alert(ctx, pickup, at) {
    await act(ctx, pickup, 'alert', { flaggedAt: at });
    const slotStart = ctx.iso(pickup.slotStart);
    await tellResident(ctx, pickup, 'unclaimed', { slotStart });
    await notifyOperators(ctx, 'pickup_unclaimed', { pickupId: pickup.id, slotStart });
  },
  async expire(ctx, pickup, at) {
    await act(ctx, pickup, 'expire', {
      cancelReason: 'no_collector',
      endedAt: Math.max(at, pickup.queuedAt),
    });
    await tellResident(ctx, pickup, 'expired');
  },
  async lapse(ctx, pickup, at) {
    await returnToQueue(ctx, pickup, 'lapse', { queuedAt: at });
    await tellResident(ctx, pickup, 'returned');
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
    return whenDue[action](ctx, pickup, at);
  },
};

export const lockPickup = async (ctx, id) => fromRow(orNotFound(await lockCurrent(ctx, pickupDeadlines, id)));

// For its resident or its present collector.
export async function lockOwnPickup(ctx, user, id) {
  const pickup = await lockPickup(ctx, id);
  return orNotFound(pickup[partyColumn(user)] === user.id && pickup);
}
