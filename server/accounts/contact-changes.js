import { DAY, SECOND } from '#core/durations.js';
import { logAction } from '../cases/action-log.js';
import { defineAllowance } from '../limits/allowance.js';
import { notify } from '../notices/notify.js';
import { defineRefusals } from '../refusals.js';
import { endAllSessions } from '../sessions/sessions.js';
import { within } from '../within.js';
import { CONTACT_KINDS, findHolder, readContact } from './contacts.js';
import { lockUser, showUser, updateUser } from './users.js';

// In both languages, so that whoever made the change cannot choose one that the owner does not read.
const WARNING = {
  en: 'The sign-in contact of your Greenstoop account was changed. If you did not ask for it, open Help in the app now.',
  ar: 'تغيّرت وسيلة الدخول إلى حسابك في Greenstoop. إن لم تطلب ذلك فافتح المساعدة في التطبيق الآن.',
};
const WARNING_MESSAGE = {
  subject: 'Your Greenstoop sign-in contact was changed',
  short: `${WARNING.en}\n${WARNING.ar}`,
  long: `${WARNING.en}\n\n${WARNING.ar}\n`,
};
// A slower courier goes on after the answer.
const WARNING_PATIENCE = 5 * SECOND;

const refuse = defineRefusals({
  contact_unchanged: [
    422,
    'Your account already has this contact.',
    'وسيلة الاتصال هذه مسجّلة في حسابك بالفعل.',
  ],
  contact_taken: [
    409,
    'Another account has this contact. Use a different one, or ask our team under Help.',
    'وسيلة الاتصال هذه مسجّلة في حساب آخر. استخدم غيرها، أو اسأل فريقنا من صفحة المساعدة.',
  ],
  // Not a 401, which would sign the user out.
  wrong_code: [
    422,
    'That code is wrong or has expired. Check it, or ask for a new one.',
    'الرمز خاطئ أو انتهت صلاحيته. تحقق منه أو اطلب رمزًا جديدًا.',
  ],
  account_erased: [409, 'This account has been erased.', 'مُحي هذا الحساب.'],
});

const contactCodes = defineAllowance({
  code: 'too_many_contact_codes',
  max: 10,
  per: DAY,
  en: (max) => `You can ask for ${max} codes a day for a new contact.`,
  ar: (max) => `يمكنك طلب ${max} رموز في اليوم لوسيلة اتصال جديدة.`,
});

export async function sendContactCode(ctx, user, typed, caller) {
  const contact = await readContact(ctx, typed);
  if ((await findHolder(ctx, contact))?.id === user.id) throw refuse.contact_unchanged();
  await contactCodes.spend(ctx, user.id);
  await ctx.signInCodes.send(ctx, contact, caller);
  return { contact: contact.value };
}

// Signing in with a new number opens an empty account. Until it has a role, it gives the number up.
async function releaseContact(ctx, contact, user) {
  const found = await findHolder(ctx, contact);
  if (!found || found.id === user.id) return;
  if ((await lockUser(ctx, found.id)).role !== null) throw refuse.contact_taken();
  await endAllSessions(ctx, found.id);
  await updateUser(ctx, found.id, {
    [contact.kind]: null,
    status: 'deletion_requested',
    dueAt: ctx.clock.now(),
  });
}

const warnContacts = (ctx, user) =>
  Promise.all(
    CONTACT_KINDS.filter((kind) => user[kind] && ctx.couriers?.[kind]).map((kind) =>
      within(WARNING_PATIENCE, ctx.couriers[kind].deliver(user[kind], WARNING_MESSAGE)).catch((err) =>
        ctx.log.error({ err, kind }, 'an old contact was not told of its change'),
      ),
    ),
  );

async function setContact(ctx, userId, contact, cleared = {}) {
  const before = await lockUser(ctx, userId);
  if (before.erasedAt !== null) throw refuse.account_erased();
  await releaseContact(ctx, contact, before);
  await updateUser(ctx, userId, { ...cleared, [contact.kind]: contact.value });
  await notify(ctx, userId, 'account_contact_changed');
  ctx.afterCommit((ctx) => warnContacts(ctx, before));
}

// Outside the transaction, so that a wrong try still counts.
export async function checkContactCode(ctx, { contact: typed, code }) {
  const contact = await readContact(ctx, typed);
  return { contact, isProven: await ctx.signInCodes.redeem(ctx, contact, code) };
}

// Only someone who has its code learns that a contact belongs to another account.
export async function changeOwnContact(ctx, user, { contact, isProven }) {
  if (!isProven) throw refuse.wrong_code();
  await setContact(ctx, user.id, contact);
  return showUser(ctx, user.id);
}

export async function signUserOut(ctx, operator, userId, { note }) {
  await lockUser(ctx, userId);
  await endAllSessions(ctx, userId);
  await logAction(ctx, operator, { action: 'account.signed_out', refId: userId, note });
  return showUser(ctx, userId);
}

// Whoever has the lost phone may read its texts and its mail, so neither old contact stays.
export async function replaceContact(ctx, operator, userId, { contact: typed, note }) {
  const contact = await readContact(ctx, typed);
  await setContact(ctx, userId, contact, { phone: null, email: null });
  await endAllSessions(ctx, userId);
  const details = { kind: contact.kind };
  await logAction(ctx, operator, { action: 'account.contact_replaced', refId: userId, note, details });
  return showUser(ctx, userId);
}
