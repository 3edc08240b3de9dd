// Reading and changing a pickup's row. Every change of state goes through `act`.
import { allows, isActive, nextDeadline, statusAfter } from '#core/pickup-states.js';
import { closeCases } from '../cases/cases.js';
import { setColumns } from '../db/rows.js';
import { refuseStatus } from './refusals.js';

export const STUCK_CASE = 'pickup_stuck';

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

export async function insertPickup({ db }, pickup) {
  await db
    .insertInto('pickups')
    .values(toRow(withDeadline(pickup)))
    .execute();
}

// The row must be locked. Gives the changed pickup.
export async function savePickup(ctx, pickup, changes) {
  const saved = withDeadline({ ...pickup, ...changes });
  await setColumns(ctx, 'pickups', pickup.id, { dueAt: saved.dueAt, ...toRow(changes) });
  return saved;
}

export function requireAllowed(pickup, action) {
  if (!allows(pickup.status, action)) throw refuseStatus(pickup);
}

export async function act(ctx, pickup, action, changes = {}) {
  requireAllowed(pickup, action);
  const status = statusAfter(pickup.status, action);
  const wasStuck = pickup.flaggedAt && allows(pickup.status, 'flag_stuck');
  if (wasStuck && !allows(status, 'flag_stuck')) {
    await closeCases(ctx, { refId: pickup.id, kinds: [STUCK_CASE], resolution: status });
  }
  return savePickup(ctx, pickup, {
    status,
    ...(status !== 'en_route' && { position: null }),
    ...(!isActive(status) && { endedAt: ctx.clock.now() }),
    ...changes,
  });
}

export const partyColumn = (user) => (user.role === 'collector' ? 'collectorId' : 'residentId');

export const activePickupsOf = ({ db }, user) =>
  db.selectFrom('pickups').where(partyColumn(user), '=', user.id).where('endedAt', 'is', null);

export async function countActive(ctx, user) {
  const { count } = await activePickupsOf(ctx, user)
    .select(ctx.db.fn.countAll().as('count'))
    .executeTakeFirst();
  return count;
}
