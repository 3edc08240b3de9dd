// ctx.signInCodes is { send(ctx, contact, { ip, language }), redeem(ctx, contact, code) → boolean }.
import { parseCode } from '#core/typed-numbers.js';
import { transact } from '../db/transact.js';
import { runHooks } from '../hooks.js';
import { defineRefusals } from '../refusals.js';
import { startSession } from '../sessions/sessions.js';
import { readContact } from './contacts.js';
import { findOrCreateUser, showUser } from './users.js';

const refuse = defineRefusals({
  wrong_code: [
    401,
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'الرمز خاطئ أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
  ],
});

export async function requestCode(ctx, typedContact, caller) {
  const contact = await readContact(ctx, typedContact);
  await ctx.signInCodes.send(ctx, contact, caller);
  return { contact: contact.value };
}

export async function verifyCode(ctx, { contact: typedContact, code: typedCode }, { language = 'en' } = {}) {
  const contact = await readContact(ctx, typedContact);
  const code = parseCode(typedCode).value;
  if (!code || !(await ctx.signInCodes.redeem(ctx, contact, code))) throw refuse.wrong_code();

  return transact(ctx, async (ctx) => {
    const user = await findOrCreateUser(ctx, contact);
    await runHooks(ctx, 'signedIn', user, { language });
    return { token: await startSession(ctx, user.id), user: await showUser(ctx, user.id) };
  });
}
