import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE } from '#core/durations.js';
import { CODE_LENGTH } from '#core/typed-numbers.js';
import { transact } from '../db/transact.js';
import { defineRefusals } from '../refusals.js';
import { codeMessage } from './code-messages.js';
import { anonymous, countSend } from './send-limits.js';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

const refuse = defineRefusals({
  email_not_served: [
    422,
    'We cannot send codes by e-mail here. Use your phone number.',
    'لا يمكننا إرسال الرموز بالبريد الإلكتروني هنا. استخدم رقم هاتفك.',
  ],
  phone_not_served: [
    422,
    'We cannot send codes by text message here. Use your e-mail address.',
    'لا يمكننا إرسال الرموز برسالة نصية هنا. استخدم بريدك الإلكتروني.',
  ],
  country_not_served: [
    422,
    'We cannot send codes to numbers in that country. Use a local number.',
    'لا يمكننا إرسال الرموز إلى أرقام تلك الدولة. استخدم رقمًا محليًا.',
  ],
  code_not_sent: [
    503,
    'We could not send the code. Check what you typed, and try again in a moment.',
    'تعذّر إرسال الرمز. تحقق مما كتبته وحاول مجددًا بعد قليل.',
  ],
});

// There are only a million codes, so a fast hash would hide none of them.
const hashCode = async (code, salt) => (await promisify(scrypt)(code, salt, 32)).toString('base64url');

async function issueCode(ctx, contact) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('base64url');
  const stored = {
    salt,
    codeHash: await hashCode(code, salt),
    triesLeft: MAX_TRIES,
    dueAt: ctx.clock.now() + LIFETIME_MINUTES * MINUTE,
  };
  await ctx.db
    .insertInto('signInCodes')
    .values({ id: anonymous(contact.value), ...stored })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(stored))
    .execute();
  return code;
}

// The try is spent before the comparison, so guesses sent together get no more than five between them.
async function redeem({ db, clock }, contact, code) {
  const id = anonymous(contact.value);
  const issued = await db
    .updateTable('signInCodes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('id', '=', id)
    .where('triesLeft', '>', 0)
    .where('dueAt', '>', clock.now())
    .returning('salt')
    .executeTakeFirst();
  if (!issued) return false;

  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('id', '=', id)
    .where('codeHash', '=', await hashCode(code, issued.salt))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

// `couriers` has an { serves, deliver } for each kind of contact that the city can reach.
export const randomCodes = (couriers) => ({
  async send(ctx, contact, { ip, language }) {
    const courier = couriers[contact.kind];
    if (!courier) throw refuse[`${contact.kind}_not_served`]();
    if (!courier.serves(contact.value)) throw refuse.country_not_served();

    await transact(ctx, (ctx) => countSend(ctx, contact, ip));
    const message = codeMessage(language, await issueCode(ctx, contact), LIFETIME_MINUTES);
    await courier.deliver(contact.value, message).catch((err) => {
      ctx.log.error({ err, kind: contact.kind }, 'a sign-in code was not delivered');
      throw refuse.code_not_sent();
    });
  },
  redeem,
});
