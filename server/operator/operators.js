import { parseContact } from '../accounts/contacts.js';
import { findOrCreateUser, showUser, updateUser } from '../accounts/users.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  contact_in_use: [
    409,
    'That contact already has an account with a role.',
    'جهة الاتصال هذه لها حساب بالفعل.',
  ],
});

export async function createOperator(ctx, { contact, name }) {
  const user = await findOrCreateUser(ctx, parseContact(contact, ctx.config.phoneCountry));
  if (user.role !== null) throw refuse.contact_in_use();
  await updateUser(ctx, user.id, { role: 'admin', name });
  return showUser(ctx, user.id);
}
