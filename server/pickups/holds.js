// Patterns that look like farming. The collection is credited, and a case holds the money of the `party`.
import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { toCentiKg, toKg } from '#core/weights.js';
import { openCase } from '../cases/cases.js';
import { settingsFrom, storedSettings } from '../city/settings.js';
import { compileFirst } from '../db/compiled.js';

const MONTH = 30 * DAY;
const MAX_LISTED_PICKUPS = 200;

export const HOLDS = {
  heavy_resident: {
    party: 'residentId',
    applies: (totals, settings) => totals.residentDay > toCentiKg(settings.heavyResidentKg),
  },
  heavy_month: {
    party: 'residentId',
    span: MONTH,
    applies: (totals, settings) => totals.residentMonth > toCentiKg(settings.heavyMonthKg),
  },
  heavy_collector: {
    party: 'collectorId',
    applies: (totals, settings) => totals.collectorDay > toCentiKg(settings.heavyCollectorKg),
  },
  busy_collector: {
    party: 'collectorId',
    applies: (totals, settings) => totals.completions > settings.maxCollectorCompletions,
  },
  repeated_pair: {
    party: 'collectorId',
    applies: (totals, settings) => totals.pairCompletions > settings.maxPairCompletions,
  },
};

const completedSince = ({ db }, party, userId, since) =>
  db
    .selectFrom('pickups')
    .where(party, '=', userId)
    .where('endedAt', '>', since)
    .where('status', '=', sql.lit('completed'));

const selectTotals = compileFirst((ctx, { residentId, collectorId, dayAgo, monthAgo }) => {
  const { sum, countAll } = ctx.db.fn;
  const resident = completedSince(ctx, 'residentId', residentId, monthAgo).select([
    sum('centiKg').as('residentMonth'),
    sum('centiKg').filterWhere('endedAt', '>', dayAgo).as('residentDay'),
  ]);
  const collector = completedSince(ctx, 'collectorId', collectorId, dayAgo).select([
    sum('centiKg').as('collectorDay'),
    countAll().as('completions'),
    countAll().filterWhere('residentId', '=', residentId).as('pairCompletions'),
  ]);
  return ctx.db
    .selectFrom([resident.as('resident'), collector.as('collector')])
    .selectAll()
    .select(storedSettings(ctx).as('settings'));
});

// Counted by the server's time, which no phone can backdate. It runs while the wallets are locked,
// so two completions at once cannot each miss the other.
export async function holdIfUnusual(ctx, pickup) {
  const [{ residentId, collectorId }, now] = [pickup, ctx.clock.now()];
  const totals = await selectTotals(ctx, {
    residentId,
    collectorId,
    dayAgo: now - DAY,
    monthAgo: now - MONTH,
  });
  const settings = settingsFrom(totals.settings);
  for (const [kind, { party, applies }] of Object.entries(HOLDS)) {
    if (!applies(totals, settings)) continue;
    const userId = pickup[party];
    await openCase(ctx, { kind, refId: userId, userId, freezesUser: true, details: { pickupId: pickup.id } });
  }
}

// The pickups behind a hold's case.
export async function listPattern(ctx, { kind, userId, createdAt }) {
  const { party, span = DAY } = HOLDS[kind];
  const rows = await completedSince(ctx, party, userId, createdAt - span)
    .select(['id', 'residentId', 'collectorId', 'centiKg', 'feePaidMinor as feeMinor', 'endedAt'])
    .orderBy('endedAt')
    .limit(MAX_LISTED_PICKUPS)
    .execute();
  return rows.map(({ centiKg, endedAt, ...row }) => ({
    ...row,
    kg: toKg(centiKg),
    endedAt: ctx.iso(endedAt),
  }));
}
