import { sql } from 'kysely';
import { parseContact } from '../accounts/contacts.js';
import { findOrCreateUser, lockUser, showUser, updateUser } from '../accounts/users.js';
import { logAction } from '../cases/action-log.js';
import { transact } from '../db/transact.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  contact_in_use: [
    409,
    'That contact already has an account with a role.',
    'جهة الاتصال هذه لها حساب بالفعل.',
  ],
});

// No route leads here: only someone who holds the database can make an operator.
export const createOperator = (ctx, { contact, name }) =>
  transact(ctx, async (ctx) => {
    const { id } = await findOrCreateUser(ctx, parseContact(contact, ctx.config.phoneCountry));
    const { role, status } = await lockUser(ctx, id);
    if (role !== null || status !== 'active') throw refuse.contact_in_use();
    await updateUser(ctx, id, { role: 'admin', name });
    await logAction(ctx, { id }, { action: 'operator.added', refId: id });
    return showUser(ctx, id);
  });

export const activeOperators = ({ db }) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('role', '=', sql.lit('admin'))
    .where('status', '=', 'active')
    .execute();
