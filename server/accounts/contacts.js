import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { plainDigits } from '#core/typed-numbers.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  invalid_email: [400, 'That e-mail address is not complete.', 'عنوان البريد الإلكتروني غير مكتمل.'],
  invalid_contact: [
    400,
    'Enter an e-mail address, or a phone number with its country code.',
    'أدخل بريدًا إلكترونيًا أو رقم هاتف مع رمز الدولة.',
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
  const phone = parsePhoneNumberFromString(international, { defaultCountry: phoneCountry, extract: false });
  if (!phone?.isPossible()) throw refuse.invalid_contact();
  return { kind: 'phone', value: phone.number };
}
