import { z } from 'zod';
import { limits } from '#core/limits.js';
import { plainDigits } from '#core/typed-numbers.js';
import { because } from '../../input.js';

const DIALABLE = /^[+(]*\d[\d ().-]{1,28}\d$/;

const contact = (pattern, cause, description) =>
  z
    .string()
    .max(limits.contact)
    .overwrite((typed) => plainDigits(typed).trim())
    .refine((value) => value === '' || pattern.test(value), cause)
    .default('')
    .describe(description);

export default {
  shown: {},
  operatorOnly: {
    supportEmail: contact(
      z.regexes.email,
      because('must be an e-mail address', 'يجب أن يكون عنوان بريد إلكتروني'),
      'Where users write for help; the sender of sign-in codes if empty',
    ),
    supportPhone: contact(
      DIALABLE,
      because('must be a phone number', 'يجب أن يكون رقم هاتف'),
      'The number that users call for help',
    ),
  },
};
