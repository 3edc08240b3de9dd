import { randomInt } from 'node:crypto';
import { LOW_STOCK, offerProblem } from '#core/rewards.js';
import { publishChange } from '../changes/publish.js';
import { endOfDay } from '../city/days.js';
import { cityDate } from '../city/time.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { insertRow, lockRow, updateRow } from '../db/rows.js';
import { account } from '../ledger/accounts.js';
import { movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { requireCodesFor, storeCodes, takeCode } from './partner-codes.js';
import { walletToSpendFrom } from './spending.js';

// No 0, 1, I, L or O, which are misread at a till.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const refuse = defineRefusals({
  offer_changed: [
    409,
    ({ pointsCost }) => `This offer now costs ${pointsCost} points.`,
    ({ pointsCost }) => `أصبحت تكلفة هذا العرض ${pointsCost} نقطة.`,
  ],
});

const codeGroup = () =>
  Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const presentOffer = (ctx, { id, partnerName, title, pointsCost, stock, hasOwnCodes, endsAt }) => ({
  id,
  partnerName,
  title,
  pointsCost,
  stock,
  hasOwnCodes: Boolean(hasOwnCodes),
  expiresAt: cityDate(ctx, endsAt - 1),
});

const presentVoucher = (ctx, { code, partnerCode, redeemedAt, endsAt, ...terms }) => ({
  ...terms,
  code: partnerCode ?? code,
  redeemedAt: ctx.iso(redeemedAt),
  expiresAt: cityDate(ctx, endsAt - 1),
});

const publishOffers = (ctx) => publishChange(ctx, { role: 'resident' }, 'rewards');

export async function listOffers(ctx, paging) {
  const current = ctx.db.selectFrom('offers').selectAll().where('endsAt', '>', ctx.clock.now());
  const page = await readPage(current, paging, { by: 'endsAt', direction: 'asc' });
  return presentPage(page, (offer) => presentOffer(ctx, offer));
}

export const listAllOffers = async (ctx, paging) =>
  presentPage(await readPage(ctx.db.selectFrom('offers').selectAll(), paging), (offer) =>
    presentOffer(ctx, offer),
  );

const vouchersOf = ({ db }, whose) =>
  db
    .selectFrom('vouchers')
    .selectAll()
    .where((eb) => eb.and(whose));

// `whose` is { userId } or { offerId }.
export async function listVouchers(ctx, whose, paging) {
  const page = await readPage(vouchersOf(ctx, whose), paging, { by: 'redeemedAt' });
  return presentPage(page, (voucher) => presentVoucher(ctx, voucher));
}

export const showVoucher = async (ctx, user, id) =>
  presentVoucher(ctx, orNotFound(await vouchersOf(ctx, { id, userId: user.id }).executeTakeFirst()));

export async function redeemOffer(ctx, user, offerId, { pointsCost: shownCost } = {}) {
  const row = await lockRow(ctx, 'offers', offerId);
  const offer = presentOffer(ctx, row);
  const { partnerName, title, pointsCost, stock } = offer;
  const now = ctx.clock.now();
  await walletToSpendFrom(ctx, user, (balance) => offerProblem(offer, balance, cityDate(ctx, now)));
  if (shownCost && shownCost !== pointsCost) throw refuse.offer_changed({ pointsCost });

  await updateRow(ctx, 'offers', offerId, { stock: stock - 1 });
  const id = newId();
  const voucher = await insertRow(ctx, 'vouchers', {
    id,
    offerId,
    userId: user.id,
    code: [codeGroup(), codeGroup(), codeGroup()].join('-'),
    partnerCode: offer.hasOwnCodes ? await takeCode(ctx, offerId, id) : null,
    partnerName,
    title,
    pointsCost,
    redeemedAt: now,
    endsAt: row.endsAt,
  });
  await postToLedger(ctx, voucher.id, [
    movePoints(pointsCost, account.user(user.id), account.rewardsFunding),
  ]);
  await recordTxns(ctx, [{ type: 'points_offer', userId: user.id, points: -pointsCost, refId: voucher.id }]);
  // Others see the stock only once it is low.
  await publishChange(ctx, stock - 1 <= LOW_STOCK ? { role: 'resident' } : [user.id], 'rewards');
  return presentVoucher(ctx, voucher);
}

const offerColumns = (ctx, { expiresAt, ...terms }) => ({
  ...terms,
  endsAt: expiresAt && endOfDay(ctx, expiresAt),
});

export async function createOffer(ctx, terms) {
  const row = { id: newId(), ...offerColumns(ctx, terms), createdAt: ctx.clock.now() };
  await publishOffers(ctx);
  return presentOffer(ctx, await insertRow(ctx, 'offers', row));
}

export async function changeOffer(ctx, id, terms) {
  const offer = await updateRow(ctx, 'offers', id, offerColumns(ctx, terms));
  if (offer.hasOwnCodes && terms.stock) await requireCodesFor(ctx, offer);
  await publishOffers(ctx);
  return presentOffer(ctx, offer);
}

// From its first own code on, an offer gives out no others, so its stock starts again from those.
export async function addOfferCodes(ctx, id, codes) {
  const offer = await lockRow(ctx, 'offers', id);
  const added = await storeCodes(ctx, offer, codes);
  const stock = (offer.hasOwnCodes ? offer.stock : 0) + added;
  return { ...(await changeOffer(ctx, id, { hasOwnCodes: 1, stock })), added, known: codes.length - added };
}
