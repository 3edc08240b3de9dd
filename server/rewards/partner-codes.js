// Codes that a partner made for its own tills. Callers hold the offer's lock, so each goes to one voucher.
import { defineRefusals } from '../refusals.js';

export const PARTNER_CODE = /^[A-Za-z\d][\w ./#*+-]{2,63}$/;
export const MOST_CODES_AT_ONCE = 100_000;

const CODES_PER_STATEMENT = 2000;

const refuse = defineRefusals({
  code_in_other_offer: [
    422,
    ({ partnerCode, offerId }) =>
      `The code ${partnerCode} belongs to this partner's offer ${offerId}. Nothing was added.`,
    ({ partnerCode, offerId }) => `الرمز ${partnerCode} يخص العرض ${offerId} لهذا الشريك. لم يُضف شيء.`,
  ],
  stock_above_codes: [
    422,
    ({ unused }) =>
      `This offer gives out the partner's own codes, and ${unused} are left. Add codes to raise its stock.`,
    ({ unused }) => `يستخدم هذا العرض رموز الشريك، والمتبقي منها ${unused}. أضف رموزًا لزيادة الكمية.`,
  ],
});

const unusedCodes = ({ db }, offerId) =>
  db.selectFrom('offerCodes').where('offerId', '=', offerId).where('voucherId', 'is', null);

async function requireNotElsewhere({ db }, { id, partnerName }, codes) {
  const otherOffers = db
    .selectFrom('offers')
    .select('id')
    .where('partnerName', '=', partnerName)
    .where('hasOwnCodes', '=', 1)
    .where('id', '<>', id);
  const taken = await db
    .selectFrom('offerCodes')
    .select(['code as partnerCode', 'offerId'])
    .where('offerId', 'in', otherOffers)
    .where('code', 'in', codes)
    .limit(1)
    .executeTakeFirst();
  if (taken) throw refuse.code_in_other_offer(taken);
}

// Gives how many were new to the offer.
export async function storeCodes(ctx, offer, codes) {
  let added = 0;
  for (let first = 0; first < codes.length; first += CODES_PER_STATEMENT) {
    const part = codes.slice(first, first + CODES_PER_STATEMENT);
    await requireNotElsewhere(ctx, offer, part);
    const { numInsertedOrUpdatedRows } = await ctx.db
      .insertInto('offerCodes')
      .values(part.map((code) => ({ offerId: offer.id, code })))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    added += Number(numInsertedOrUpdatedRows);
  }
  return added;
}

export async function takeCode(ctx, offerId, voucherId) {
  const { code } = await ctx.db
    .updateTable('offerCodes')
    .set({ voucherId })
    .where('offerId', '=', offerId)
    .where('code', '=', unusedCodes(ctx, offerId).select('code').orderBy('code').limit(1))
    .returning('code')
    .executeTakeFirstOrThrow();
  return code;
}

export async function requireCodesFor(ctx, { id, stock }) {
  const { unused } = await unusedCodes(ctx, id)
    .select((eb) => eb.fn.countAll().as('unused'))
    .executeTakeFirst();
  if (stock > unused) throw refuse.stock_above_codes({ unused });
}
