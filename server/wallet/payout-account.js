import { z } from 'zod';
import { DAY } from '#core/durations.js';
import { limits } from '#core/limits.js';
import { parsePayoutAccount } from '#core/payout-accounts.js';
import { publishChange } from '../changes/publish.js';
import { runHooks } from '../hooks.js';
import { text } from '../http/fields.js';
import { because } from '../input.js';
import { defineAllowance } from '../limits/allowance.js';
import { defineRefusals } from '../refusals.js';
import { forgetAccountUses, noteAccountUse } from './shared-accounts.js';

const refuse = defineRefusals({
  payout_account_missing: [422, 'Add a payout account first.', 'أضف حساب استلام الأموال أولًا.'],
});

// Each account that a user names is remembered, so their number must be bounded.
const accountChanges = defineAllowance({
  code: 'too_many_account_changes',
  max: 20,
  per: DAY,
  en: (max) => `You can change your payout account ${max} times a day.`,
  ar: (max) => `يمكنك تغيير حساب استلام الأموال ${max} مرة في اليوم.`,
});

export const payoutAccountInput = z.object({
  holder: text(limits.payoutHolder),
  account: text(limits.payoutAccount)
    .refine(
      (typed) => parsePayoutAccount(typed).error !== 'wrong_iban',
      because('this IBAN has a wrong or missing character', 'في رقم الآيبان خانة خاطئة أو ناقصة'),
    )
    .refine(
      (typed) => !parsePayoutAccount(typed).error,
      because(
        'must be an IBAN, an account number or a mobile-money number',
        'يجب أن يكون رقم آيبان أو حساب أو محفظة هاتف',
      ),
    )
    .transform((typed) => parsePayoutAccount(typed).value),
});

const storeAccount = ({ db }, user, payoutHolder, payoutAccount) =>
  db.updateTable('wallets').set({ payoutHolder, payoutAccount }).where('userId', '=', user.id).execute();

export async function setPayoutAccount(ctx, user, { holder, account }) {
  await accountChanges.spend(ctx, user.id);
  await storeAccount(ctx, user, holder, account);
  await noteAccountUse(ctx, user.id, account);
  await runHooks(ctx, 'payoutAccountSet', user);
  await publishChange(ctx, [user.id], 'wallet');
}

export async function erasePayoutAccount(ctx, user) {
  await storeAccount(ctx, user, null, null);
  await forgetAccountUses(ctx, user);
}

export function payoutDetails({ payoutHolder, payoutAccount }) {
  if (!payoutAccount) throw refuse.payout_account_missing();
  return { holder: payoutHolder, account: payoutAccount };
}

// For someone who has no account that works: the operator arranges it through their contact.
export const toBeAgreed = ({ name, email, phone }) => ({
  holder: name,
  account: `To be agreed with ${email ?? phone ?? 'the erased user'}`,
});
