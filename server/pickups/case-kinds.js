import { z } from 'zod';
import { DAY } from '#core/durations.js';
import { receiptOf } from '#core/pickup-points.js';
import { isActive } from '#core/pickup-states.js';
import { publishChange } from '../changes/publish.js';
import { id } from '../http/fields.js';
import { photoUrl } from '../photos/photos.js';
import { transcriptOf } from '../threads/store.js';
import { LATE_CASE } from './completion.js';
import { CONTEST_CASE, correctWeights } from './corrections.js';
import { creditCollection, payParties } from './credit.js';
import { lockPickup } from './deadlines.js';
import { PAUSE_CASE, listDrops, pauseUntil, recordCredit, recordHolder } from './holders.js';
import { HOLDS, listPattern } from './holds.js';
import { weighedItems } from './inputs.js';
import { showPickup } from './reading.js';
import { cancel, othersThan, tellCollector, tellResident, withCollectorAsFormer } from './release.js';
import { REJECTION_CASE } from './resident-steps.js';
import { lockSeries, resumeSeries } from './series.js';
import { NO_CODE_CASE, STUCK_CASE, requireAllowed, savePickup } from './store.js';
import { checkLoad, worthOf } from './weights.js';

const withWeights = z.object({ items: weighedItems });

async function describePickup(ctx, { refId }, collectorId) {
  const pickup = await showPickup(ctx, { role: 'admin' }, refId);
  return { pickup, thread: await transcriptOf(ctx, refId, collectorId ?? pickup.collectorId) };
}

async function describeCollection(ctx, { userId, details: { pickupId, collection } }) {
  if (!pickupId) return {};
  const described = await describePickup(ctx, { refId: pickupId }, userId);
  return {
    ...described,
    collection: {
      ...receiptOf([], collection.verified, described.pickup.rates),
      collectedAt: ctx.iso(collection.collectedAt),
      photoUrl: photoUrl(collection.loadPhotoId),
    },
  };
}

const callOff = {
  summary: 'Cancel the pickup',
  async run(ctx, { settled }) {
    const pickup = await lockPickup(ctx, settled.refId);
    await cancel(ctx, pickup, 'call_off', { cancelReason: 'operator_cancelled' });
    await tellResident(ctx, pickup, 'cancelled');
  },
};

async function decideContest(ctx, { refId }, contestStatus, notice) {
  const pickup = await lockPickup(ctx, refId);
  await tellResident(ctx, pickup, notice);
  return savePickup(ctx, pickup, { contestStatus });
}

async function creditBothSides(ctx, pickup, collection) {
  const { collectorId, receipt } = await creditCollection(ctx, pickup, 'credit', {
    ...collection,
    cancelReason: null,
    reasonNote: null,
  });
  await tellCollector(ctx, { ...pickup, collectorId }, 'credited', { feeMinor: receipt.feeMinor });
}

const stuck = {
  describe: describePickup,
  actions: {
    cancel: callOff,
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
    await recordCredit(ctx, pickup.id, collectorId, details.collection);
    await publishChange(ctx, [collectorId], 'pickup', pickup.id);
    await tellCollector(ctx, { ...pickup, collectorId }, 'credited', { feeMinor });
    return;
  }
  if (pickup.collectorId !== collectorId) {
    await recordHolder(ctx, pickup, 'replaced', ctx.clock.now());
    if (isActive(pickup.status)) await tellCollector(ctx, pickup, 'cancelled');
  }
  await creditBothSides(ctx, pickup, {
    ...details.collection,
    collectorId,
    formerCollectors: othersThan({ formerCollectors: withCollectorAsFormer(pickup) }, collectorId),
  });
}

const late = {
  describe: describeCollection,
  actions: {
    credit: {
      summary: 'Credit both sides; only the fee if another collector has completed it since',
      run: creditLateCompletion,
    },
    dismiss: {
      summary: 'Credit nothing',
      async run(ctx, { settled: { userId, details } }) {
        if (!details.pickupId) return;
        await tellCollector(
          ctx,
          { ...(await lockPickup(ctx, details.pickupId)), collectorId: userId },
          'not_credited',
        );
      },
    },
  },
};

const contested = {
  describe: describePickup,
  actions: {
    correct: {
      summary: 'Give these materials new weights',
      input: withWeights,
      run: (ctx, { settled, input }) => correctWeights(ctx, settled.refId, input.items),
    },
    uphold: {
      summary: 'Keep the weights',
      run: (ctx, { settled }) => decideContest(ctx, settled, 'upheld', 'upheld'),
    },
  },
};

const withoutCode = {
  describe: describeCollection,
  actions: {
    credit: { summary: 'Complete it with these weights, and credit both sides', run: creditLateCompletion },
    cancel: callOff,
  },
};

const contestedRejection = {
  describe: describePickup,
  actions: {
    overturn: {
      summary: 'Side with the resident, and resume a series that it paused',
      async run(ctx, { settled }) {
        const { seriesId } = await decideContest(ctx, settled, 'overturned', 'overturned');
        const series = seriesId && (await lockSeries(ctx, seriesId));
        if (series?.status === 'paused' && series.pauseReason === 'nobody_home')
          await resumeSeries(ctx, series);
      },
    },
    complete: {
      summary: 'The materials were taken: complete it with these weights, and credit both sides',
      input: withWeights,
      async run(ctx, { settled, input }) {
        const pickup = await lockPickup(ctx, settled.refId);
        await creditBothSides(ctx, pickup, {
          verified: checkLoad(input.items, pickup.terms),
          collectedAt: pickup.arrivedAt,
          contestStatus: 'overturned',
        });
      },
    },
    uphold: {
      summary: 'Keep the rejection',
      run: (ctx, { settled }) => decideContest(ctx, settled, 'upheld', 'rejection_upheld'),
    },
  },
};

const paused = {
  describe: async (ctx, { userId, createdAt }) => ({ jobs: await listDrops(ctx, userId, createdAt - DAY) }),
  actions: {
    lift: {
      summary: 'Let them accept jobs again now',
      run: (ctx, { settled }) => pauseUntil(ctx, settled.userId, ctx.clock.now()),
    },
    keep: { summary: 'Let the pause run for its day' },
  },
};

const hold = {
  describe: async (ctx, held) => ({ pickups: await listPattern(ctx, held) }),
  actions: {
    clear: { summary: 'Keep the weights and lift the hold' },
    correct: {
      summary: 'Correct a pickup, by default the one that opened the case, and lift the hold',
      input: withWeights.extend({ pickupId: id.optional() }),
      run: (ctx, { settled, input }) =>
        correctWeights(ctx, input.pickupId ?? settled.details.pickupId, input.items, settled),
    },
  },
};

export const caseKinds = {
  [STUCK_CASE]: stuck,
  [LATE_CASE]: late,
  [NO_CODE_CASE]: withoutCode,
  [CONTEST_CASE]: contested,
  [REJECTION_CASE]: contestedRejection,
  [PAUSE_CASE]: paused,
  ...Object.fromEntries(Object.keys(HOLDS).map((kind) => [kind, hold])),
};
