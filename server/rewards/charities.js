import { sql } from 'kysely';
import { DAY } from '#core/durations.js';
import { pointsToMinor } from '#core/money.js';
import { donationProblem } from '#core/rewards.js';
import { publishChange } from '../changes/publish.js';
import { readSettings } from '../city/settings.js';
import { newId } from '../db/ids.js';
import { presentPage, readPage } from '../db/page.js';
import { insertRow, lockRow, updateRow } from '../db/rows.js';
import { account } from '../ledger/accounts.js';
import { compareWithLedger } from '../ledger/audit.js';
import { moveCash, movePoints, postToLedger } from '../ledger/ledger.js';
import { recordTxns } from '../ledger/wallet-txns.js';
import { defineAllowance } from '../limits/allowance.js';
import { attachPhoto, deletePhoto, photoUrl } from '../photos/photos.js';
import { defineRefusals, orNotFound } from '../refusals.js';
import { presentTxn } from '../wallet/statement.js';
import { walletToSpendFrom } from './spending.js';

const refuse = defineRefusals({
  charity_unlisted: [
    409,
    'This charity no longer takes donations here.',
    'لم تعد هذه الجمعية تقبل التبرعات هنا.',
  ],
  more_than_owed: [
    422,
    ({ owedMinor }) => `This charity is owed only ${owedMinor} minor units.`,
    ({ owedMinor }) => `المستحق لهذه الجمعية ${owedMinor} وحدة صغرى فقط.`,
  ],
});

const donationsADay = defineAllowance({
  code: 'too_many_donations',
  max: async (ctx) => (await readSettings(ctx)).maxDonationsPerDay,
  per: DAY,
  en: (max) => `You can donate ${max} times a day.`,
  ar: (max) => `الحد اليومي لمرات التبرع ${max}.`,
});

const presentCharity = ({ id, name, description, logoPhotoId }) => ({
  id,
  name,
  description,
  logoUrl: photoUrl(logoPhotoId),
});

const presentBooks = (charity) => ({
  ...presentCharity(charity),
  isListed: Boolean(charity.isListed),
  donatedPoints: charity.donatedPoints,
  owedMinor: charity.owedMinor,
  paidMinor: charity.paidMinor,
});

const charities = ({ db }) => db.selectFrom('charities').selectAll();
const OLDEST_FIRST = { direction: 'asc' };

export const listCharities = async (ctx, paging) =>
  presentPage(await readPage(charities(ctx).where('isListed', '=', 1), paging, OLDEST_FIRST), presentCharity);

export const showCharity = async (ctx, id) =>
  presentCharity(orNotFound(await charities(ctx).where('id', '=', id).executeTakeFirst()));

export const listCharityBooks = async (ctx, paging) =>
  presentPage(await readPage(charities(ctx), paging, OLDEST_FIRST), presentBooks);

export async function donate(ctx, user, charityId, { points }) {
  const charity = await lockRow(ctx, 'charities', charityId);
  if (!charity.isListed) throw refuse.charity_unlisted();
  await walletToSpendFrom(ctx, user, (balance) => donationProblem(points, balance));
  await donationsADay.spend(ctx, user.id);

  // Converting the running total loses no points to rounding where 100 of them are one minor unit.
  const donatedPoints = charity.donatedPoints + points;
  const owedMinor = pointsToMinor(donatedPoints, ctx.city.minorDigits) - charity.paidMinor;
  await updateRow(ctx, 'charities', charityId, { donatedPoints, owedMinor });

  const [txn] = await recordTxns(ctx, [
    { type: 'points_donated', userId: user.id, points: -points, refId: charityId },
  ]);
  await postToLedger(ctx, txn.id, [
    movePoints(points, account.user(user.id), account.charity(charityId)),
    moveCash(owedMinor - charity.owedMinor, account.rewardsFunding, account.charity(charityId)),
  ]);
  return presentTxn(ctx, txn);
}

export async function changeCharity(ctx, operator, id, { logoPhotoId, isListed, ...words }) {
  const charity = await lockRow(ctx, 'charities', id);
  const changes = { ...words, isListed: Number(isListed ?? charity.isListed) };
  if (logoPhotoId !== undefined && logoPhotoId !== charity.logoPhotoId) {
    changes.logoPhotoId =
      logoPhotoId && (await attachPhoto(ctx, operator, logoPhotoId, { purpose: 'charity', refId: id }));
    await deletePhoto(ctx, charity.logoPhotoId);
  }
  await publishChange(ctx, { role: 'resident' }, 'rewards');
  return presentBooks(await updateRow(ctx, 'charities', id, changes));
}

export async function createCharity(ctx, operator, { name, description, ...rest }) {
  const row = { id: newId(), name, description, isListed: 1, createdAt: ctx.clock.now() };
  await insertRow(ctx, 'charities', row);
  return changeCharity(ctx, operator, row.id, rest);
}

export async function recordCharityPayment(ctx, id, { amountMinor }) {
  const { owedMinor, paidMinor } = await lockRow(ctx, 'charities', id);
  if (amountMinor > owedMinor) throw refuse.more_than_owed({ owedMinor });
  await postToLedger(ctx, id, [moveCash(amountMinor, account.charity(id), account.outside)]);
  const books = { owedMinor: owedMinor - amountMinor, paidMinor: paidMinor + amountMinor };
  return presentBooks(await updateRow(ctx, 'charities', id, books));
}

export async function auditCharities(ctx) {
  const prefix = account.charity('');
  const compare = (unit, column) =>
    compareWithLedger(ctx, {
      unit,
      prefix,
      source: "the charity's books",
      expected: sql`select ${sql.lit(prefix)} || id as account, ${sql.ref(column)} as amount from charities`,
    });
  return [...(await compare('points', 'donatedPoints')), ...(await compare('cash', 'owedMinor'))];
}
