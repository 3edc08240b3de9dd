import { expect, test } from 'vitest';
import { openCase } from '../cases/cases.js';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/people.js';
import { residentWith } from '../testing/wallets.js';

const pointsOf = async (person) => (await person.get('/wallet')).pointsBalance;
const cash = (person, points) => person.attempt.post('/rewards/cash', { points });
const redeem = (person, offer, body) => person.attempt.post(`/rewards/offers/${offer.id}/redeem`, body);
const give = (person, charity, points) =>
  person.attempt.post(`/rewards/charities/${charity.id}/donate`, { points });

const addOffer = async (city, terms) =>
  (await city.operator()).post('/admin/offers', {
    partnerName: 'Sample Bakery',
    title: 'A free loaf',
    pointsCost: 300,
    stock: 5,
    expiresAt: '2027-06-30',
    ...terms,
  });

const addCharity = async (city) =>
  (await city.operator()).post('/admin/charities', { name: 'Sample Trust', description: 'Plants trees.' });

test.each([
  ['USD', 1000],
  ['JPY', 10],
  ['KWD', 10_000],
])('1,000 points pay out as %s %i minor units', async (CURRENCY, amountMinor) => {
  const city = await testCity({ env: { CURRENCY } });
  const resident = await residentWith(city, 1050);
  const { body } = await cash(resident, 1000);
  expect(body).toMatchObject({ type: 'points_redeemed_cash', points: -1000, amountMinor, status: 'done' });
  expect(await resident.get('/wallet')).toMatchObject({ pointsBalance: 50, cashBalanceMinor: 0 });
  expect(await city.ctx.db.selectFrom('standInTransfers').selectAll().execute()).toMatchObject([
    { amountMinor },
  ]);
});

test('cash needs 1,000 points, whole hundreds, the balance and a payout account', async () => {
  const resident = await residentWith(await testCity(), 1500, { hasAccount: false });
  const answers = await Promise.all([900, 1050, 1600, 1000].map((points) => cash(resident, points)));
  expect(answers.map(outcomeOf)).toEqual([
    '422 below_cash_minimum',
    '422 not_whole_hundreds',
    '422 insufficient_points',
    '422 payout_account_missing',
  ]);
  expect(await pointsOf(resident)).toBe(1500);
});

test('a failed payout returns the points, whether it fails at once or later', async () => {
  const city = await testCity();
  const resident = await residentWith(city, 1200);
  await city.setGateway({ payouts: 'fail' });
  expect(await cash(resident, 1000)).toMatchObject({ status: 200, body: { status: 'failed' } });
  expect(await pointsOf(resident)).toBe(1200);

  await city.setGateway({ payouts: 'pending' });
  expect((await cash(resident, 1200)).body.status).toBe('pending');
  expect(await pointsOf(resident)).toBe(0);
  await city.setGateway({ payouts: 'fail' });
  await city.advance(120);
  expect(await pointsOf(resident)).toBe(1200);
});

test('a voucher costs its points, takes one from stock and keeps its terms', async () => {
  const city = await testCity();
  const [resident, operator, offer] = [
    await residentWith(city, 500),
    await city.operator(),
    await addOffer(city),
  ];
  const { body: voucher } = await redeem(resident, offer);
  expect(voucher.code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  expect(await pointsOf(resident)).toBe(200);
  expect(outcomeOf(await redeem(resident, offer))).toBe('422 insufficient_points');

  await operator.patch(`/admin/offers/${offer.id}`, { title: 'A roll', pointsCost: 100, note: 'New menu' });
  expect(outcomeOf(await redeem(resident, offer, { pointsCost: 300 }))).toBe('409 offer_changed');
  expect((await resident.get('/rewards/offers')).items).toMatchObject([{ title: 'A roll', stock: 4 }]);
  expect((await resident.get('/rewards/vouchers')).items).toEqual([voucher]);
  expect((await operator.get(`/admin/offers/${offer.id}/vouchers`)).items).toEqual([voucher]);
  expect((await (await city.resident()).get('/rewards/vouchers')).items).toEqual([]);

  const log = city.ctx.db.selectFrom('operatorActions').select(['action', 'note']).orderBy('id');
  expect(await log.where('refId', '=', offer.id).execute()).toEqual([
    { action: 'offer.created', note: null },
    { action: 'offer.changed', note: 'New menu' },
  ]);
});

test('an offer with no stock is listed, and refused before the balance is looked at', async () => {
  const city = await testCity();
  const [resident, offer] = [await city.resident(), await addOffer(city, { stock: 0 })];
  expect((await resident.get('/rewards/offers')).items).toEqual([offer]);
  expect(outcomeOf(await redeem(resident, offer))).toBe('422 out_of_stock');
  expect(outcomeOf(await redeem(resident, { id: 'none' }))).toBe('404 not_found');
});

test("an offer lasts until the city's midnight on its last day, across a clock change", async () => {
  const city = await testCity({ now: '2027-03-14T23:59:00-04:00' });
  const [resident, offer] = [
    await residentWith(city, 900),
    await addOffer(city, { expiresAt: '2027-03-14' }),
  ];
  expect(outcomeOf(await redeem(resident, offer))).toBe('200');
  await city.advance(1);
  expect(outcomeOf(await redeem(resident, offer))).toBe('422 offer_expired');
  expect((await resident.get('/rewards/offers')).items).toEqual([]);
  expect((await (await city.operator()).get('/admin/offers')).items).toMatchObject([
    { expiresAt: '2027-03-14' },
  ]);
});

test('of twenty residents racing for the last voucher, one gets it and only that one pays', async () => {
  const city = await testCity();
  const offer = await addOffer(city, { stock: 1 });
  const residents = await Promise.all(Array.from({ length: 20 }, () => residentWith(city, 300)));
  const answers = await Promise.all(residents.map((resident) => redeem(resident, offer)));
  expect(answers.map(outcomeOf).sort()).toEqual(['200', ...Array(19).fill('422 out_of_stock')]);
  expect(await Promise.all(residents.map(pointsOf))).toEqual(
    answers.map(({ status }) => (status === 200 ? 0 : 300)),
  );
});

test('parallel spending of every kind never takes the balance below zero', async () => {
  const city = await testCity();
  const resident = await residentWith(city, 3500);
  const [offer, charity] = [await addOffer(city, { pointsCost: 1000, stock: 50 }), await addCharity(city)];
  const spendAllWays = () => [cash(resident, 1000), redeem(resident, offer), give(resident, charity, 1000)];
  const answers = await Promise.all(Array.from({ length: 7 }, spendAllWays).flat());
  expect(answers.map(outcomeOf).sort()).toEqual([
    ...Array(3).fill('200'),
    ...Array(18).fill('422 insufficient_points'),
  ]);
  expect(await pointsOf(resident)).toBe(500);
});

test('no points can be spent while a case freezes the resident', async () => {
  const city = await testCity();
  const resident = await residentWith(city, 2000);
  const [offer, charity] = [await addOffer(city), await addCharity(city)];
  await city.inTransaction((ctx) =>
    openCase(ctx, { kind: 'review', refId: resident.id, userId: resident.id, freezesUser: true }),
  );
  const answers = await Promise.all([
    cash(resident, 1000),
    redeem(resident, offer),
    give(resident, charity, 100),
  ]);
  expect(answers.map(outcomeOf)).toEqual(Array(3).fill('422 account_under_review'));
});

test.each([
  ['USD', 300],
  ['JPY', 3],
  ['KWD', 3000],
])('two donations of 150 points leave a charity owed %s %i minor units', async (CURRENCY, owedMinor) => {
  const city = await testCity({ env: { CURRENCY } });
  const [resident, operator, charity] = [
    await residentWith(city, 400),
    await city.operator(),
    await addCharity(city),
  ];
  expect(outcomeOf(await give(resident, charity, 99))).toBe('422 below_donation_minimum');
  expect((await give(resident, charity, 150)).body).toMatchObject({ type: 'points_donated', points: -150 });
  await give(resident, charity, 150);
  expect((await operator.get('/admin/charities')).items).toMatchObject([{ donatedPoints: 300, owedMinor }]);

  const pay = (amountMinor) =>
    operator.attempt.post(`/admin/charities/${charity.id}/payments`, { amountMinor });
  expect(outcomeOf(await pay(owedMinor + 1))).toBe('422 more_than_owed');
  expect((await pay(owedMinor)).body).toMatchObject({ owedMinor: 0, paidMinor: owedMinor });
  await give(resident, charity, 100);
  expect((await operator.get('/admin/charities')).items).toMatchObject([{ owedMinor: owedMinor / 3 }]);
});

test('residents see the logo of a listed charity, and cannot give to an unlisted one', async () => {
  const city = await testCity();
  const [resident, operator, charity] = [
    await residentWith(city, 400),
    await city.operator(),
    await addCharity(city),
  ];
  await operator.patch(`/admin/charities/${charity.id}`, { logoPhotoId: (await uploadPhoto(operator)).id });
  const [{ logoUrl }] = (await resident.get('/rewards/charities')).items;
  expect((await resident.attempt.get(logoUrl)).status).toBe(200);

  await operator.patch(`/admin/charities/${charity.id}`, { isListed: false });
  expect((await resident.get('/rewards/charities')).items).toEqual([]);
  expect(outcomeOf(await give(resident, charity, 100))).toBe('409 charity_unlisted');
});

test("the audit finds a charity's books that differ from the ledger", async () => {
  const city = await testCity({ expectsProblems: true });
  await give(await residentWith(city, 400), await addCharity(city), 100);
  await city.ctx.db.updateTable('charities').set({ owedMinor: 1 }).execute();
  const { problems } = await (await city.operator()).get('/admin/audit');
  expect(problems).toEqual([expect.stringMatching(/^charity:.* holds 100 cash in the ledger but 1 /)]);
});

test('cash-outs and donations each stop at their daily limit', async () => {
  const city = await testCity();
  await (await city.operator()).patch('/admin/settings', { maxPayoutsPerDay: 1, maxDonationsPerDay: 1 });
  const [resident, charity] = [await residentWith(city, 5000), await addCharity(city)];
  const spend = async () => [await cash(resident, 1000), await give(resident, charity, 100)].map(outcomeOf);
  expect(await spend()).toEqual(['200', '200']);
  expect(await spend()).toEqual(['429 too_many_payouts', '429 too_many_donations']);
  expect(await pointsOf(resident)).toBe(3900);
});

test('a wallet row leads to its voucher, which keeps its end date, or to its charity, listed or not', async () => {
  const city = await testCity();
  const [operator, resident] = [await city.operator(), await residentWith(city, 400)];
  const [offer, charity] = [await addOffer(city), await addCharity(city)];
  const { body: voucher } = await redeem(resident, offer);
  await give(resident, charity, 100);
  await operator.patch(`/admin/offers/${offer.id}`, { expiresAt: '2027-01-01' });
  await operator.patch(`/admin/charities/${charity.id}`, { isListed: false });

  expect((await resident.get('/wallet/transactions?limit=2')).items.map(({ subject }) => subject)).toEqual([
    { kind: 'charity', id: charity.id, name: 'Sample Trust' },
    { kind: 'voucher', id: voucher.id, title: 'A free loaf', name: 'Sample Bakery' },
  ]);
  const path = `/rewards/vouchers/${voucher.id}`;
  expect(await resident.get(path)).toEqual({ ...voucher, expiresAt: '2027-06-30' });
  expect(outcomeOf(await (await city.resident()).attempt.get(path))).toBe('404 not_found');
  expect((await resident.get(`/rewards/charities/${charity.id}`)).description).toBe('Plants trees.');
});
