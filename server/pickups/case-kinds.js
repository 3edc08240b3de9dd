import { z } from 'zod';
import { DAY } from '#core/durations.js';
import { receiptOf } from '#core/pickup-points.js';
import { isActive } from '#core/pickup-states.js';
import { toKg } from '#core/weights.js';
import { id } from '../http/fields.js';
import { LATE_CASE } from './completion.js';
import { CONTEST_CASE, correctWeights } from './corrections.js';
import { HEAVY_CASES, creditCollection, endedSince, payParties } from './credit.js';
import { lockPickup } from './deadlines.js';
import { weighedItems } from './inputs.js';
import { showPickup } from './reading.js';
import { cancel, othersThan, tellCollector, tellResident, withCollectorAsFormer } from './release.js';
import { STUCK_CASE, requireAllowed, savePickup } from './store.js';
import { checkLoad, worthOf } from './weights.js';

const MAX_LISTED_PICKUPS = 200;

const withWeights = z.object({ items: weighedItems });

const showToOperator = (ctx, pickupId) => showPickup(ctx, { role: 'admin' }, pickupId);
const describePickup = async (ctx, { refId }) => ({ pickup: await showToOperator(ctx, refId) });

async function creditBothSides(ctx, pickup, collection) {
  const completed = await creditCollection(ctx, pickup, 'credit', collection);
  await tellCollector(ctx, completed, 'credited', { feeMinor: completed.receipt.feeMinor });
}

const stuck = {
  summary: 'A pickup has been under way for 24 hours',
  describe: describePickup,
  actions: {
    cancel: {
      summary: 'Cancel the pickup',
      async run(ctx, { settled }) {
        const pickup = await lockPickup(ctx, settled.refId);
        await cancel(ctx, pickup, 'call_off', { cancelReason: 'operator_cancelled' });
        await tellResident(ctx, pickup, 'cancelled');
      },
    },
    complete: {
      summary: 'Complete it with these weights, and credit both sides',
      input: withWeights,
      async run(ctx, { settled, input }) {
        const pickup = await lockPickup(ctx, settled.refId);
        requireAllowed(pickup, 'call_off');
        await creditBothSides(ctx, pickup, {
          verified: checkLoad(input.items, pickup.terms),
          collectedAt: pickup.arrivedAt ?? pickup.enRouteAt,
        });
      },
    },
  },
};

async function creditLateCompletion(ctx, { settled: { userId: collectorId, details } }) {
  const pickup = await lockPickup(ctx, details.pickupId);
  if (pickup.status === 'completed') {
    if (pickup.collectorId === collectorId) return;
    const { feeMinor } = worthOf(ctx, details.collection.verified, pickup.terms);
    await payParties(ctx, { ...pickup, collectorId }, { points: 0, feeMinor });
    await tellCollector(ctx, { ...pickup, collectorId }, 'credited', { feeMinor });
    return;
  }
  if (isActive(pickup.status) && pickup.collectorId !== collectorId)
    await tellCollector(ctx, pickup, 'cancelled');
  await creditBothSides(ctx, pickup, {
    ...details.collection,
    collectorId,
    formerCollectors: othersThan({ formerCollectors: withCollectorAsFormer(pickup) }, collectorId),
    cancelReason: null,
    reasonNote: null,
  });
}

const late = {
  summary:
    'A collector completed a pickup offline, with the right code, after it was cancelled or reassigned',
  async describe(ctx, { details: { pickupId, collection } }) {
    if (!pickupId) return {};
    const pickup = await showToOperator(ctx, pickupId);
    const weighed = receiptOf([], collection.verified, pickup.rates);
    return { pickup, collection: { ...weighed, collectedAt: ctx.iso(collection.collectedAt) } };
  },
  actions: {
    credit: {
      summary: 'Credit both sides; only the fee if another collector has completed it since',
      run: creditLateCompletion,
    },
    dismiss: {
      summary: 'Credit nothing',
      run: (ctx, { settled: { userId, details } }) =>
        tellCollector(ctx, { id: details.pickupId, collectorId: userId }, 'not_credited'),
    },
  },
};

const contested = {
  summary: 'A resident contests the weights of a pickup',
  describe: describePickup,
  actions: {
    correct: {
      summary: 'Give these materials new weights',
      input: withWeights,
      run: (ctx, { settled, input }) => correctWeights(ctx, settled.refId, input.items),
    },
    uphold: {
      summary: 'Keep the weights',
      async run(ctx, { settled }) {
        const pickup = await lockPickup(ctx, settled.refId);
        await savePickup(ctx, pickup, { contestStatus: 'upheld' });
        await tellResident(ctx, pickup, 'upheld');
      },
    },
  },
};

const heavy = (summary, { party }) => ({
  summary,
  async describe(ctx, { userId, createdAt }) {
    const rows = await endedSince(ctx, party, userId, createdAt - DAY)
      .select(['id', 'residentId', 'collectorId', 'centiKg', 'endedAt'])
      .where('status', '=', 'completed')
      .orderBy('endedAt')
      .limit(MAX_LISTED_PICKUPS)
      .execute();
    return {
      pickups: rows.map(({ centiKg, endedAt, ...row }) => ({
        ...row,
        kg: toKg(centiKg),
        endedAt: ctx.iso(endedAt),
      })),
    };
  },
  actions: {
    clear: { summary: 'Keep the weights and lift the hold' },
    correct: {
      summary: 'Correct a pickup, by default the one that opened the case, and lift the hold',
      input: withWeights.extend({ pickupId: id.optional() }),
      run: (ctx, { settled, input }) =>
        correctWeights(ctx, input.pickupId ?? settled.details.pickupId, input.items, settled),
    },
  },
});

export const caseKinds = {
  [STUCK_CASE]: stuck,
  [LATE_CASE]: late,
  [CONTEST_CASE]: contested,
  heavy_resident: heavy('A resident handed over an unusual weight in 24 hours', HEAVY_CASES.heavy_resident),
  heavy_collector: heavy('A collector recorded an unusual weight in 24 hours', HEAVY_CASES.heavy_collector),
};
