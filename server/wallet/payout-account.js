import { z } from 'zod';
import { limits } from '#core/limits.js';
import { parsePayoutAccount } from '#core/payout-accounts.js';
import { text } from '../http/fields.js';
import { because } from '../input.js';
import { defineRefusals } from '../refusals.js';

const refuse = defineRefusals({
  payout_account_missing: [422, 'Add a payout account first.', 'أضف حساب استلام الأموال أولًا.'],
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

export async function setPayoutAccount({ db }, user, { holder, account }) {
  await db
    .updateTable('wallets')
    .set({ payoutHolder: holder, payoutAccount: account })
    .where('userId', '=', user.id)
    .execute();
}

export function payoutDetails({ payoutHolder, payoutAccount }) {
  if (!payoutAccount) throw refuse.payout_account_missing();
  return { holder: payoutHolder, account: payoutAccount };
}
