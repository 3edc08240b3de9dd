import { plainDigits } from './typed-numbers.js';

const LOOKS_LIKE_IBAN = /^[A-Z]{2}\d{2}/;
const IBAN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
// A slash stays, since it parts a bank's code from the account.
const OTHER_ACCOUNT = /^\+?[A-Z\d/]{6,40}$/;
const FEWEST_DIGITS = 4;
const MOST_SHOWN = 4;

// ISO 13616: with its first four characters moved to the end and letters as 10 to 35, it leaves 1 modulo 97.
function hasIbanChecksum(iban) {
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((character) => parseInt(character, 36));
  return BigInt(digits.join('')) % 97n === 1n;
}

// Reads an IBAN, an account number or a mobile-money number.
export function parsePayoutAccount(text) {
  const value = plainDigits(text)
    .toUpperCase()
    .replace(/[\s.()\u2010-\u2015-]/g, '')
    .replace(/^IBAN:?/, '');
  if (value === '') return { error: 'empty' };
  if (LOOKS_LIKE_IBAN.test(value)) {
    return IBAN.test(value) && hasIbanChecksum(value) ? { value } : { error: 'wrong_iban' };
  }
  const isAccount = OTHER_ACCOUNT.test(value) && value.replace(/\D/g, '').length >= FEWEST_DIGITS;
  return isAccount ? { value } : { error: 'not_an_account' };
}

export const maskAccount = (account) =>
  `•••• ${account.slice(-Math.min(MOST_SHOWN, Math.floor(account.length / 2)))}`;
