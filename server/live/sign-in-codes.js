import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE, SECOND } from '#core/durations.js';
import { CODE_LENGTH } from '#core/typed-numbers.js';
import { newId } from '../db/ids.js';
import { transact } from '../db/transact.js';
import { anonymous } from '../limits/allowance.js';
import { defineRefusals } from '../refusals.js';
import { within } from '../within.js';
import { codeMessage } from './code-messages.js';
import { countSend, uncountSend } from './send-limits.js';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;
// The app gives up after 15 s.
const LONGEST_WAIT = 10 * SECOND;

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
    'We cannot send codes to that number. Use a local mobile number.',
    'لا يمكننا إرسال الرموز إلى هذا الرقم. استخدم رقم جوال محليًا.',
  ],
  code_not_sent: [
    503,
    'We could not send the code. Check what you typed, and try again in a moment.',
    'تعذّر إرسال الرمز. تحقق مما كتبته وحاول مجددًا بعد قليل.',
  ],
});

// There are only a million codes, so a fast hash would hide none of them.
// This is scrypt's usual work in a quarter of its memory, which each of Node's threads would keep.
const SCRYPT_COST = { N: 4096, p: 4 };
const hashCode = async (code, salt) =>
  (await promisify(scrypt)(code, salt, 32, SCRYPT_COST)).toString('base64url');

const usable = (contactHash, now) => (eb) =>
  eb('contactHash', '=', contactHash).and('triesLeft', '>', 0).and('dueAt', '>', now);

// It shares the tries that the contact's other codes have left.
async function storeCode({ db, clock }, stored) {
  const now = clock.now();
  const triesLeft = db
    .selectFrom('signInCodes')
    .select(({ fn, lit }) => fn.coalesce(fn.min('triesLeft'), lit(MAX_TRIES)).as('triesLeft'))
    .where(usable(stored.contactHash, now));
  await db
    .insertInto('signInCodes')
    .values({ id: newId(), triesLeft, dueAt: now + LIFETIME_MINUTES * MINUTE, ...stored })
    .execute();
}

// The try is spent before the comparison, so guesses sent together get no more than five between them.
async function redeem(ctx, contact, code) {
  const contactHash = anonymous(contact.value);
  const issued = await transact(ctx, ({ db, clock }) =>
    db
      .updateTable('signInCodes')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where(usable(contactHash, clock.now()))
      .returning(['id', 'salt', 'codeHash'])
      .execute(),
  );
  for (const { id, salt, codeHash } of issued) {
    if (codeHash !== (await hashCode(code, salt))) continue;
    const ended = await transact(ctx, ({ db }) =>
      db.deleteFrom('signInCodes').where('contactHash', '=', contactHash).returning('id').execute(),
    );
    return ended.some((row) => row.id === id);
  }
  return false;
}

// `couriers` has an { serves, deliver } for each kind of contact that the city can reach.
export const randomCodes = (couriers) => ({
  async send(ctx, contact, { ip, language }) {
    const courier = couriers[contact.kind];
    if (!courier) throw refuse[`${contact.kind}_not_served`]();
    if (!courier.serves(contact.value)) throw refuse.country_not_served();
    await countSend(ctx, contact, ip);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const salt = randomBytes(16).toString('base64url');
    const stored = {
      contactHash: anonymous(contact.value),
      salt,
      codeHash: await hashCode(code, salt),
    };
    // A failed send is not counted, so its code must never have been open to guesses.
    // One that outlasts our wait still works when it arrives.
    const sending = courier.deliver(contact.value, codeMessage(language, code, LIFETIME_MINUTES)).then(
      () => storeCode(ctx, stored),
      async (error) => {
        await uncountSend(ctx, contact);
        throw error;
      },
    );
    await within(LONGEST_WAIT, sending).catch((err) => {
      ctx.log.error({ err, kind: contact.kind }, 'a sign-in code was not delivered');
      throw refuse.code_not_sent();
    });
  },
  redeem,
});
