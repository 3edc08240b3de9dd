import { createRequire } from 'node:module';
import { z } from 'zod';
import { plainDigits } from '#core/typed-numbers.js';
import { defineRefusals } from '../refusals.js';

// Loaded at first use, since most commands read no number. Only the full metadata knows that an Egyptian
// mobile number with a digit missing is no number.
const require = createRequire(import.meta.url);
const parsePhone = (...given) => require('libphonenumber-js/max').parsePhoneNumberFromString(...given);

export const CONTACT_KINDS = ['phone', 'email'];

const refuse = defineRefusals({
  invalid_email: [400, 'That e-mail address is not complete.', 'عنوان البريد الإلكتروني غير مكتمل.'],
  invalid_contact: [
    400,
    'Enter an e-mail address, or a whole phone number. Check that no digit is missing.',
    'أدخل بريدًا إلكترونيًا أو رقم هاتف كاملًا. تأكد من عدم نقص أي رقم.',
  ],
});

// One contact is one account however it is typed. Gives { kind: 'email' | 'phone', value }.
export function parseContact(typed, phoneCountry) {
  const plain = plainDigits(typed).trim();
  if (plain.includes('@')) {
    const value = plain.toLowerCase();
    if (!z.regexes.html5Email.test(value) || !/@.+\./.test(value)) throw refuse.invalid_email();
    return { kind: 'email', value };
  }
  const international = plain.replace(/^00\s*/, '+').replace(/^\(\+/, '+(');
  const phone = parsePhone(international, { defaultCountry: phoneCountry, extract: false });
  if (!phone?.isPossible()) throw refuse.invalid_contact();
  return { kind: 'phone', value: phone.number };
}

export const findHolder = ({ db }, { kind, value }) =>
  db.selectFrom('users').selectAll().where(kind, '=', value).executeTakeFirst();

// A contact that a code may go to. A number must fit its country's plan, unless an account already has it:
// plans change, and that must lock nobody out.
export async function readContact(ctx, typed) {
  const contact = parseContact(typed, ctx.config.phoneCountry);
  const isUnplanned = contact.kind === 'phone' && !parsePhone(contact.value).isValid();
  if (isUnplanned && !(await findHolder(ctx, contact))) throw refuse.invalid_contact();
  return contact;
}
