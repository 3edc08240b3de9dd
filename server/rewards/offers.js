import { randomInt } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { offerProblem } from '#core/rewards.js';
import { cityDate } from '../city/time.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { insertRow, lockRow, updateRow } from '../db/rows.js';
import { account } from '../ledger/accounts.js';
import { movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { defineRefusals } from '../refusals.js';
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

const presentOffer = (ctx, { id, partnerName, title, pointsCost, stock, endsAt }) => ({
  id,
  partnerName,
  title,
  pointsCost,
  stock,
  expiresAt: cityDate(ctx, endsAt - 1),
});

const presentVoucher = (ctx, voucher) => ({ ...voucher, redeemedAt: ctx.iso(voucher.redeemedAt) });

export async function listOffers(ctx, paging) {
  const current = ctx.db.selectFrom('offers').selectAll().where('endsAt', '>', ctx.clock.now());
  const page = await readPage(current, paging, { by: 'endsAt', direction: 'asc' });
  return presentPage(page, (offer) => presentOffer(ctx, offer));
}

export const listAllOffers = async (ctx, paging) =>
  presentPage(await readPage(ctx.db.selectFrom('offers').selectAll(), paging), (offer) =>
    presentOffer(ctx, offer),
  );

// `whose` is { userId } or { offerId }.
export async function listVouchers(ctx, whose, paging) {
  const vouchers = ctx.db
    .selectFrom('vouchers')
    .selectAll()
    .where((eb) => eb.and(whose));
  const page = await readPage(vouchers, paging, { by: 'redeemedAt' });
  return presentPage(page, (voucher) => presentVoucher(ctx, voucher));
}

export async function redeemOffer(ctx, user, offerId, { pointsCost: shownCost } = {}) {
  const offer = presentOffer(ctx, await lockRow(ctx, 'offers', offerId));
  const { partnerName, title, pointsCost, stock } = offer;
  const now = ctx.clock.now();
  await walletToSpendFrom(ctx, user, (balance) => offerProblem(offer, balance, cityDate(ctx, now)));
  if (shownCost && shownCost !== pointsCost) throw refuse.offer_changed({ pointsCost });

  await updateRow(ctx, 'offers', offerId, { stock: stock - 1 });
  const voucher = await insertRow(ctx, 'vouchers', {
    id: newId(),
    offerId,
    userId: user.id,
    code: [codeGroup(), codeGroup(), codeGroup()].join('-'),
    partnerName,
    title,
    pointsCost,
    redeemedAt: now,
  });
  await postToLedger(ctx, voucher.id, [
    movePoints(pointsCost, account.user(user.id), account.rewardsFunding),
  ]);
  await recordTxns(ctx, [{ type: 'points_offer', userId: user.id, points: -pointsCost, refId: voucher.id }]);
  return presentVoucher(ctx, voucher);
}

function offerColumns(ctx, { expiresAt, ...terms }) {
  if (!expiresAt) return terms;
  const [year, month, day] = expiresAt.split('-').map(Number);
  return { ...terms, endsAt: new TZDate(year, month - 1, day + 1, ctx.city.timeZone).getTime() };
}

export async function createOffer(ctx, terms) {
  const row = { id: newId(), ...offerColumns(ctx, terms), createdAt: ctx.clock.now() };
  return presentOffer(ctx, await insertRow(ctx, 'offers', row));
}

export const changeOffer = async (ctx, id, terms) =>
  presentOffer(ctx, await updateRow(ctx, 'offers', id, offerColumns(ctx, terms)));
