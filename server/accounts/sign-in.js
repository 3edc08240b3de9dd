// ctx.signInCodes is { send(ctx, contact, { ip, language, userId }), redeem(ctx, contact, code, userId) }.
import { parseCode } from '#core/typed-numbers.js';
import { transact } from '../db/transact.js';
import { runHooks } from '../hooks.js';
import { defineRefusals } from '../refusals.js';
import { parseContact } from './contacts.js';
import { startSession } from './sessions.js';
import { findOrCreateUser, showUser } from './users.js';

const WRONG_CODE = [
  'That code is wrong or has expired. Check it, or ask for a new one.',
  'الرمز خاطئ أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
];

// A 401 would sign out someone who only mistyped the code for a new contact.
const refuse = defineRefusals({ wrong_code: [401, ...WRONG_CODE], wrong_contact_code: [422, ...WRONG_CODE] });

// With a `user`, the code proves a contact that they add, for proveContact. Never call it in a transaction.
export async function requestCode(ctx, typedContact, { ip, language, user }) {
  const contact = parseContact(typedContact, ctx.config.phoneCountry);
  await ctx.signInCodes.send(ctx, contact, { ip, language, userId: user?.id });
  return { contact: contact.value };
}

async function redeemedContact(ctx, typed, userId) {
  const contact = parseContact(typed.contact, ctx.config.phoneCountry);
  const code = parseCode(typed.code).value;
  return code && (await ctx.signInCodes.redeem(ctx, contact, code, userId)) ? contact : undefined;
}

// Gives { contact } or { refusal }. Return the refusal: throwing it would undo the count of tries.
export async function proveContact(ctx, user, typed) {
  const contact = await redeemedContact(ctx, typed, user.id);
  return contact ? { contact } : { refusal: refuse.wrong_contact_code({ field: 'code' }) };
}

export async function verifyCode(ctx, typed, { language } = {}) {
  const contact = await redeemedContact(ctx, typed);
  if (!contact) throw refuse.wrong_code();

  return transact(ctx, async (ctx) => {
    const user = await findOrCreateUser(ctx, contact);
    await runHooks(ctx, 'signedIn', user, { language });
    return { token: await startSession(ctx, user.id), user: await showUser(ctx, user.id) };
  });
}
