import { isValidIBAN } from 'ibantools';
import { plainDigits } from './typed-numbers.js';

// Its proper start, or its length with a letter near the start, which a slip there still leaves.
// Four letters and a zero are the code of an Indian bank.
const MEANT_AS_IBAN = /^[A-Z]{2}\d{2}|^(?![A-Z]{4}0)(?=.{0,3}[A-Z])[^/]{14,}$/;
// A slash stays, since it parts a bank's code from the account. Only that code may read like a word.
const OTHER_ACCOUNT = /^(?![^/]*[A-Z]{5}[^/]*$)\+?[A-Z\d/]{6,40}$/;
const FEWEST_DIGITS = 6;

// Reads an IBAN, an account number or a mobile-money number.
export function parsePayoutAccount(text) {
  const value = plainDigits(text)
    .toUpperCase()
    .replace(/[\s.()\u2010-\u2015-]/g, '')
    .replace(/^IBAN:?/, '');
  if (value === '') return { error: 'empty' };
  if (MEANT_AS_IBAN.test(value)) return isValidIBAN(value) ? { value } : { error: 'wrong_iban' };
  const digits = value.replace(/\D/g, '');
  const isAccount = OTHER_ACCOUNT.test(value) && digits.length >= FEWEST_DIGITS && new Set(digits).size > 1;
  return isAccount ? { value } : { error: 'not_an_account' };
}

// As statements print it: an IBAN in fours, and any other number as it is.
export const spaceAccount = (account) =>
  MEANT_AS_IBAN.test(account) ? account.match(/.{1,4}/g).join(' ') : account;

const MOST_SHOWN = 4;

export const maskAccount = (account) =>
  `•••• ${account.slice(-Math.min(MOST_SHOWN, Math.floor(account.length / 2)))}`;

const PHONE_LIKE = /^\d{9,14}$/;
const SUBSCRIBER_DIGITS = 9;

// What the ways of writing one account share: with or without a calling code, leading zeros or a slash.
export function accountStem(account) {
  const bare = account.replace(/[+/]/g, '').replace(/^0+/, '');
  return PHONE_LIKE.test(bare) ? bare.slice(-SUBSCRIBER_DIGITS) : bare;
}
