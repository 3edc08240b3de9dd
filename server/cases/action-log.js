import { newId } from '../db/ids.js';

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

// The records of a user that an operator can act on, as [table, its id column, its user column].
const RECORDS_OF_A_USER = [
  ['users', 'id', 'id'],
  ['cases', 'refId', 'userId'],
  ['pickups', 'id', 'residentId'],
  ['pickups', 'id', 'collectorId'],
  ['bookings', 'id', 'residentId'],
  ['bookings', 'id', 'providerId'],
  ['transfers', 'id', 'userId'],
  ['posts', 'id', 'userId'],
];

// An operator's own words may name the person. Who did what, and when, stays.
export async function eraseActionNotes({ db }, user) {
  const records = RECORDS_OF_A_USER.map(([table, id, owner]) =>
    db.selectFrom(table).select(id).where(owner, '=', user.id),
  ).reduce((all, next) => all.unionAll(next));
  await db.updateTable('operatorActions').set({ note: null }).where('refId', 'in', records).execute();
  // So may the reference of a payment. Its amount stays on the transfer.
  await db
    .updateTable('operatorActions')
    .set({ details: '{}' })
    .where('refId', 'in', db.selectFrom('transfers').select('id').where('userId', '=', user.id))
    .execute();
}
