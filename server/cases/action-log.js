import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';

// Who did what, when and why. `details` holds the figures of the change, never personal data.
export async function logAction(ctx, operator, { action, refId, note = null, details = {} }) {
  await ctx.db
    .insertInto('operatorActions')
    .values({
      id: newId(),
      operatorId: operator.id,
      action,
      refId,
      note,
      details: JSON.stringify(details),
      createdAt: ctx.clock.now(),
    })
    .execute();
}

export async function listActions(ctx, { refId, ...paging }) {
  const actions = ctx.db
    .selectFrom('operatorActions as actions')
    .innerJoin('users', 'users.id', 'operatorId')
    .selectAll('actions')
    .select('users.name as operatorName')
    .$if(Boolean(refId), (query) => query.where('refId', '=', refId));
  const page = await readPage(actions, paging, { by: 'actions.createdAt', id: 'actions.id' });
  return presentPage(page, (action) => ({
    ...action,
    details: JSON.parse(action.details),
    createdAt: ctx.iso(action.createdAt),
  }));
}

// The records of a user that an operator can act on, as [table, its id column, its user column].
const RECORDS_OF_A_USER = [
  ['users', 'id', 'id'],
  ['cases', 'refId', 'userId'],
  ['pickups', 'id', 'residentId'],
  ['pickups', 'id', 'collectorId'],
  ['bookings', 'id', 'residentId'],
  ['bookings', 'id', 'providerId'],
  ['transfers', 'id', 'userId'],
  ['payments', 'id', 'residentId'],
  ['reviews', 'id', 'authorId'],
  ['posts', 'id', 'userId'],
];

// An operator's own words may name the person. Who did what, and when, stays.
export async function eraseActionNotes({ db }, user) {
  const idsIn = (records) =>
    records
      .map(([table, id, owner]) => db.selectFrom(table).select(id).where(owner, '=', user.id))
      .reduce((all, next) => all.unionAll(next));
  const blank = (fields, records) =>
    db.updateTable('operatorActions').set(fields).where('refId', 'in', idsIn(records)).execute();

  await blank({ note: null }, RECORDS_OF_A_USER);
  // So may the bank's reference for a payment. Its amount stays on its own record.
  await blank(
    { details: '{}' },
    RECORDS_OF_A_USER.filter(([table]) => ['transfers', 'payments'].includes(table)),
  );
}
