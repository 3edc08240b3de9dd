import { flagIfErased } from '../accounts/deletion.js';
import { logAction } from '../cases/action-log.js';
import { closeCases, openCases } from '../cases/cases.js';
import { runTogether } from '../db/together.js';
import { callBackHeldPayouts } from '../gateways/transfers.js';
import { lockWallet } from '../ledger/ledger.js';
import { collectedSteps, payParties } from './credit.js';
import { lockPickup } from './deadlines.js';
import { showPickup } from './reading.js';
import { refuseStatus } from './refusals.js';
import { tellCollector, tellResident } from './release.js';
import { savePickup } from './store.js';
import { checkLines, worthOf } from './weights.js';

export const CONTEST_CASE = 'pickup_contested';

// What a wallet gains or loses. It never goes below zero, and what it could not bear is not asked for later.
function adjustment({ before, after, paid, balance }) {
  if (after >= before) return Math.max(0, after - paid);
  return 0 - Math.min(before - after, balance);
}

const differences = (before, after) =>
  after.lines.map(({ materialCode, centiKg, co2Centigrams }) => {
    const earlier = before.lines.find((line) => line.materialCode === materialCode);
    return {
      materialCode,
      centiKg: centiKg - (earlier?.centiKg ?? 0),
      co2Centigrams: co2Centigrams - (earlier?.co2Centigrams ?? 0),
    };
  });

// A withdrawal that a freeze holds must not carry the fee out of a correction's reach.
async function regainHeldCash(ctx, collectorId, closingCase) {
  const freeze =
    closingCase?.userId === collectorId
      ? closingCase
      : await openCases(ctx)
          .where('userId', '=', collectorId)
          .where('freezesUser', '=', 1)
          .$call(ctx.dialect.lock)
          .executeTakeFirst();
  if (freeze) await callBackHeldPayouts(ctx, freeze);
  return lockWallet(ctx, collectorId);
}

// The materials named get their new weight, at the pickup's own rates. The others keep theirs.
// `closingCase` is the heavy case that this correction settles, if any.
export async function correctWeights(ctx, id, items, closingCase) {
  const pickup = await lockPickup(ctx, id);
  if (pickup.status !== 'completed') throw refuseStatus(pickup);
  const { residentId, collectorId, terms, pointsPaid, feePaidMinor } = pickup;
  const lines = [...pickup.verified, ...checkLines(items, terms)];
  const verified = [...new Map(lines.map((line) => [line.materialCode, line])).values()];
  const [before, after] = [worthOf(ctx, pickup.verified, terms), worthOf(ctx, verified, terms)];

  const wallets = {};
  for (const userId of [residentId, collectorId].sort()) wallets[userId] = await lockWallet(ctx, userId);
  if (before.feeMinor - after.feeMinor > wallets[collectorId].cashBalanceMinor) {
    wallets[collectorId] = await regainHeldCash(ctx, collectorId, closingCase);
  }
  const points = adjustment({
    before: before.points,
    after: after.points,
    paid: pointsPaid,
    balance: wallets[residentId].pointsBalance,
  });
  const feeMinor = adjustment({
    before: before.feeMinor,
    after: after.feeMinor,
    paid: feePaidMinor,
    balance: wallets[collectorId].cashBalanceMinor,
  });

  await savePickup(ctx, pickup, {
    verified,
    centiKg: after.centiKg,
    pointsPaid: pointsPaid + points,
    feePaidMinor: feePaidMinor + feeMinor,
    correctedAt: ctx.clock.now(),
    contestStatus: pickup.contestStatus && 'corrected',
  });
  await payParties(ctx, pickup, { points, feeMinor, isCorrection: true });
  if (feeMinor > 0) await flagIfErased(ctx, collectorId);
  await runTogether(ctx, collectedSteps(ctx, pickup, 0, differences(before, after)));
  await closeCases(ctx, { refId: id, kinds: [CONTEST_CASE], resolution: 'correct' });
  await tellResident(ctx, pickup, 'corrected', { points });
  await tellCollector(ctx, pickup, 'corrected', { feeMinor });
}

export async function correctPickup(ctx, operator, id, { items, note }) {
  await correctWeights(ctx, id, items);
  await logAction(ctx, operator, { action: 'pickup.correct', refId: id, note, details: { items } });
  return showPickup(ctx, operator, id);
}
