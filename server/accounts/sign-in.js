// ctx.signInCodes is { send(ctx, contact, { ip, language }), redeem(ctx, contact, code) → boolean }.
import { transact } from '../db/transact.js';
import { parseCode } from '#core/typed-numbers.js';
import { defineRefusals } from '../refusals.js';
import { parseContact } from './contacts.js';
import { startSession } from './sessions.js';
import { findOrCreateUser, showUser } from './users.js';

const refuse = defineRefusals({
  wrong_code: [
    401,
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'الرمز خاطئ أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
  ],
});

export async function requestCode(ctx, typedContact, caller) {
  const contact = parseContact(typedContact, ctx.config.phoneCountry);
  await ctx.signInCodes.send(ctx, contact, caller);
  return { contact: contact.value };
}

export async function verifyCode(ctx, { contact: typedContact, code: typedCode }) {
  const contact = parseContact(typedContact, ctx.config.phoneCountry);
  const code = parseCode(typedCode).value;
  if (!code || !(await ctx.signInCodes.redeem(ctx, contact, code))) throw refuse.wrong_code();

  return transact(ctx, async (ctx) => {
    const { id } = await findOrCreateUser(ctx, contact);
    return { token: await startSession(ctx, id), user: await showUser(ctx, id) };
  });
}
