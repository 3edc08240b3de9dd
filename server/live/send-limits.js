import { DAY, MINUTE } from '#core/durations.js';
import { readSettings } from '../city/settings.js';
import { transact } from '../db/transact.js';
import { addressKey } from '../http/rate-limit.js';
import { defineAllowance } from '../limits/allowance.js';

const codeAllowance = (terms) =>
  defineAllowance({
    code: 'too_many_codes',
    per: 10 * MINUTE,
    en: 'Too many codes were asked for.',
    ar: 'طُلبت رموز كثيرة.',
    ...terms,
  });

const toContactDaily = codeAllowance({ name: 'daily codes to', max: 20, per: DAY });
const toContact = codeAllowance({ name: 'codes to', max: 5 });
const fromAddress = codeAllowance({
  name: 'codes from',
  max: ({ config }) => config.codesPerAddress,
  en: 'Too many codes were asked for from your network.',
  ar: 'طُلبت رموز كثيرة من شبكتك.',
});
const inCity = codeAllowance({
  name: 'codes in',
  max: async (ctx) => (await readSettings(ctx)).maxSignInCodes,
  en: 'Too many people are signing in just now.',
  ar: 'عدد كبير من الناس يسجّلون الدخول الآن.',
});

// One transaction, so that a refusal undoes the other counts.
export const countSend = (ctx, contact, ip) =>
  transact(ctx, async (ctx) => {
    await toContactDaily.spend(ctx, contact.value);
    await toContact.spend(ctx, contact.value);
    await fromAddress.spend(ctx, addressKey(ip));
    await inCity.spend(ctx, 'city');
  });

// The address keeps its count, or sends that fail would have no limit.
export const uncountSend = (ctx, contact) =>
  transact(ctx, async (ctx) => {
    await toContactDaily.giveBack(ctx, contact.value);
    await toContact.giveBack(ctx, contact.value);
    await inCity.giveBack(ctx, 'city');
  });
