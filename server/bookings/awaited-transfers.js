// The transfers that residents have said they will send.
import { sql } from 'kysely';
import { presentPage, readPage } from '../db/page.js';

export const awaitedTransfers = ({ db }) =>
  db
    .selectFrom('payments')
    .selectAll('payments')
    .where('payments.status', '=', sql.lit('pending'))
    .where('method', '=', sql.lit('transfer'));

export const presentTransfer = (ctx, payment, { name }) => ({
  id: payment.id,
  reference: payment.reference,
  status: payment.status,
  amountMinor: payment.amountMinor,
  currency: ctx.city.currency,
  userId: payment.residentId,
  name,
  createdAt: ctx.iso(payment.createdAt),
  expiresAt: ctx.iso(payment.dueAt),
});

export async function listAwaitedTransfers(ctx, paging) {
  const query = awaitedTransfers(ctx).innerJoin('users', 'users.id', 'payments.residentId').select('name');
  const order = { by: 'payments.createdAt', id: 'payments.id', direction: 'asc' };
  return presentPage(await readPage(query, paging, order), (row) => presentTransfer(ctx, row, row));
}
