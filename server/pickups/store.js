// Reading and changing a pickup's row. Every change of state goes through `act`.
import { sql } from 'kysely';
import { allows, isActive, nextDeadline, statusAfter } from '#core/pickup-states.js';
import { closeCases } from '../cases/cases.js';
import { publishChange } from '../changes/publish.js';
import { compileOnce } from '../db/compiled.js';
import { setColumns } from '../db/rows.js';
import { refuseStatus } from './refusals.js';
import { endOfToday } from './slots.js';

export const STUCK_CASE = 'pickup_stuck';
export const NO_CODE_CASE = 'pickup_no_code';

// Nearly all pickups were booked on the same terms, which are their longest column. They are only read.
let latestTerms = {};

function parseTerms(text) {
  if (latestTerms.text !== text) latestTerms = { text, terms: JSON.parse(text) };
  return latestTerms.terms;
}

const JSON_COLUMNS = [
  'address',
  'estimated',
  'terms',
  'wrongCodes',
  'formerCollectors',
  'position',
  'verified',
];

function convertJson(record, convert) {
  const converted = { ...record };
  for (const column of JSON_COLUMNS) if (record[column]) converted[column] = convert(record[column], column);
  return converted;
}

export const fromRow = (row) =>
  convertJson(row, (text, column) => (column === 'terms' ? parseTerms(text) : JSON.parse(text)));

const toRow = (pickup) => convertJson(pickup, (value) => JSON.stringify(value));

const withDeadline = (pickup) => ({ ...pickup, dueAt: nextDeadline(pickup)?.at ?? null });

const selectWaitingStops = compileOnce(({ db }, { collectorId, until }) =>
  db
    .selectFrom('pickups')
    .select(['id', 'residentId'])
    .where('collectorId', '=', collectorId)
    .where('status', '=', sql.lit('accepted'))
    .where('wantedAt', '<', until),
);

export async function publishPickup(ctx, before, after) {
  const formers = after.formerCollectors.map(({ collectorId }) => collectorId);
  const audience = new Set([after.residentId, before.collectorId, after.collectorId, ...formers]);
  await publishChange(ctx, [...audience].filter(Boolean), 'pickup', after.id);
  const areas = new Map(
    [before, after]
      .filter(({ status }) => status === 'requested')
      .map(({ areaLat: lat, areaLng: lng }) => [`${lat} ${lng}`, { lat, lng }]),
  );
  for (const area of areas.values())
    await publishChange(ctx, { role: 'collector' }, 'queue', after.id, { area });

  // The others on today's round now have another number of stops before theirs.
  const [collectorId, until] = [after.collectorId ?? before.collectorId, endOfToday(ctx)];
  if (!collectorId || before.status === after.status || before.wantedAt >= until) return;
  for (const { id, residentId } of await selectWaitingStops(ctx, { collectorId, until })) {
    await publishChange(ctx, [residentId], 'pickup', id);
  }
}

export async function insertPickup(ctx, pickup) {
  await ctx.db
    .insertInto('pickups')
    .values(toRow(withDeadline(pickup)))
    .execute();
  await publishPickup(ctx, pickup, pickup);
  return pickup;
}

async function storeChanges(ctx, pickup, changes) {
  const saved = withDeadline({ ...pickup, ...changes });
  await setColumns(ctx, 'pickups', pickup.id, { dueAt: saved.dueAt, ...toRow(changes) });
  return saved;
}

// The row must be locked. Gives the changed pickup.
export async function savePickup(ctx, pickup, changes) {
  const saved = await storeChanges(ctx, pickup, changes);
  await publishPickup(ctx, pickup, saved);
  return saved;
}

// The resident's app asks for this, so nothing is published.
export const savePosition = (ctx, { id }, position) => setColumns(ctx, 'pickups', id, toRow({ position }));

export function requireAllowed(pickup, action) {
  if (!allows(pickup.status, action)) throw refuseStatus(pickup);
}

async function changesFor(ctx, pickup, action, changes) {
  requireAllowed(pickup, action);
  const status = statusAfter(pickup.status, action);
  const hasCase = pickup.flaggedAt && allows(pickup.status, 'flag_stuck');
  if (hasCase && !allows(status, 'flag_stuck')) {
    await closeCases(ctx, { refId: pickup.id, kinds: [STUCK_CASE, NO_CODE_CASE], resolution: status });
  }
  return {
    status,
    ...(status !== 'en_route' && { position: null }),
    ...(!isActive(status) && { endedAt: ctx.clock.now() }),
    ...changes,
  };
}

export const act = async (ctx, pickup, action, changes) =>
  savePickup(ctx, pickup, await changesFor(ctx, pickup, action, changes));

// For a caller that runs publishPickup beside its other reads, to save a round trip.
export const actUnpublished = async (ctx, pickup, action, changes) =>
  storeChanges(ctx, pickup, await changesFor(ctx, pickup, action, changes));

export const partyColumn = (user) => (user.role === 'collector' ? 'collectorId' : 'residentId');

export const activePickupsOf = ({ db }, user) =>
  db.selectFrom('pickups').where(partyColumn(user), '=', user.id).where('endedAt', 'is', null);

export async function countActive(ctx, user) {
  const { count } = await activePickupsOf(ctx, user)
    .select(ctx.db.fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}
