import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { book, collect, collectionOf, pickupAt, pickupScene, weighed } from '../testing/pickups.js';
import { settleCaseOf } from '../testing/services.js';
import { collectorWith } from '../testing/wallets.js';

const DAYS = 24 * 60;
const MARK = 'zzsecret';
const PHONE = '+447400123456';
const HOME = { lat: 51.507654, lng: -0.127891 };
const ACCOUNT = { holder: `${MARK} holder`, account: 'GB82WEST12345698765432' };

// As the app does, so that stored answers are searched too.
function withKeys(person) {
  let count = 0;
  const keyed = (verb) => (path, body) => person[verb](path, body, { 'idempotency-key': `key-${count++}` });
  return { ...person, post: keyed('post'), put: keyed('put'), patch: keyed('patch') };
}

async function tablesHolding({ db }, needles) {
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const everything = JSON.stringify(await db.selectFrom(name).selectAll().execute()).toLowerCase();
    found.push(
      ...needles
        .filter((needle) => everything.includes(String(needle).toLowerCase()))
        .map((needle) => `${name}: ${needle}`),
    );
  }
  return found;
}

async function bookService(city, resident, provider, { description, note, photoIds }) {
  const window = { windowStart: city.inMinutes(60), windowEnd: city.inMinutes(180) };
  const job = { category: 'cleaning', description, photoIds, addressId: resident.address.id, ...window };
  const { id: requestId } = await resident.post('/service-requests', job);
  const { id: quoteId, version } = await provider.post('/quotes', {
    requestId,
    priceMinor: 1250,
    note,
    ...window,
  });
  return resident.post('/checkout', { quoteId, version, paymentMethod: 'card' });
}

test('deletion ends every sign-in, calls off unstarted work, refunds it and hides posts', async () => {
  const city = await testCity();
  const [resident, collector, provider] = [
    await city.resident(),
    await city.collector(),
    await city.provider(),
  ];
  const secondPhone = await city.signIn(resident.contact);
  const pickup = await pickupAt('accepted', resident, collector);
  const booking = await bookService(city, resident, provider, { description: 'Windows' });
  await resident.post('/posts', { text: 'Hello' });
  expect(await resident.get('/me/deletion')).toMatchObject({ activePickups: 1, activeBookings: 1 });

  expect(await resident.post('/me/deletion')).toMatchObject({ status: 'deletion_requested' });
  for (const phone of [resident, secondPhone]) expect((await phone.attempt.get('/me')).status).toBe(401);
  expect((await collector.get(`/pickups/${pickup.id}`)).status).toBe('cancelled');
  expect((await provider.get(`/bookings/${booking.id}`)).status).toBe('cancelled');
  expect((await collector.get('/posts')).items).toEqual([]);

  await city.advance(30 * DAYS - 1);
  const back = await city.signIn(resident.contact);
  expect((await back.delete('/me/deletion')).status).toBe('active');
  expect((await back.get('/wallet/transactions?type=refund')).items).toMatchObject([
    { status: 'done', amountMinor: booking.amountMinor },
  ]);
  await city.advance(30 * DAYS);
  expect((await back.get('/addresses')).items).toHaveLength(1);
});

test('cash still owed opens a case and holds off erasure until it is paid', async () => {
  const city = await testCity();
  const [resident, provider, operator] = [
    await city.resident(),
    await city.provider(),
    await city.operator(),
  ];
  const { id } = await bookService(city, resident, provider, { description: 'Windows' });
  for (const step of ['start', 'complete']) await provider.post(`/bookings/${id}/${step}`);
  await resident.post(`/bookings/${id}/release`);
  await provider.put('/wallet/payout-account', ACCOUNT);
  expect(await provider.get('/me/deletion')).toMatchObject({ cashBalanceMinor: 1250 });

  await provider.post('/me/deletion');
  await city.advance(40 * DAYS);
  const { items: cases } = await operator.get('/admin/cases');
  expect(cases).toMatchObject([{ kind: 'deletion_blocked', userId: provider.id }]);
  expect(await tablesHolding(city.ctx, [provider.contact])).not.toEqual([]);

  await operator.post(`/admin/cases/${cases[0].id}/settle`, { action: 'pay_out', note: 'Owed' });
  await city.advance(DAYS);
  expect(await tablesHolding(city.ctx, [provider.contact])).toEqual([]);
  const payouts = await city.ctx.db
    .selectFrom('standInTransfers')
    .selectAll()
    .where('kind', '=', 'payout')
    .execute();
  expect(payouts).toMatchObject([{ amountMinor: 1250, status: 'succeeded' }]);
});

test('a payout made by hand keeps no contact after erasure, not even in its reference', async () => {
  const city = await testCity();
  const [leaver, operator] = [await collectorWith(city, 1250, { hasAccount: false }), await city.operator()];
  await leaver.post('/me/deletion');
  await settleCaseOf(city, 'deletion_blocked', 'pay_out');
  const [{ id }] = (await operator.get('/admin/payouts')).items;
  await operator.post(`/admin/payouts/${id}/paid`, { reference: `To ${leaver.contact}` });

  await city.advance(30 * DAYS);
  expect(await tablesHolding(city.ctx, [leaver.contact])).toEqual([]);
});

test('cash that a correction credits after erasure opens a case, which can pay it out', async () => {
  const { city, resident, collector, operator, cases, settle } = await pickupScene(await testCity());
  const { id, receipt } = await collect(resident, collector, { paper: 2 });
  await collector.put('/wallet/payout-account', ACCOUNT);
  await collector.post('/wallet/withdraw', { amountMinor: receipt.feeMinor });
  await collector.post('/me/deletion');
  await city.advance(30 * DAYS);
  expect([await cases(), await tablesHolding(city.ctx, [collector.contact])]).toEqual([[], []]);

  await operator.post(`/admin/pickups/${id}/correct`, { items: weighed({ paper: 12 }), note: 'Misread' });
  expect(await cases()).toMatchObject([{ kind: 'deletion_blocked', userId: collector.id }]);
  await settle('deletion_blocked', 'pay_out');
  expect((await operator.get('/admin/payouts')).items).toMatchObject([
    { amountMinor: 50, account: 'To be agreed with the erased user' },
  ]);
});

test("a charity's logo outlasts the operator who uploaded it", async () => {
  const city = await testCity();
  const [resident, operator] = [await city.resident(), await city.operator()];
  const logoPhotoId = (await uploadPhoto(operator)).id;
  const { logoUrl } = await operator.post('/admin/charities', {
    name: 'Trees',
    description: 'Plants them',
    logoPhotoId,
  });
  await operator.post('/me/deletion');
  await city.advance(30 * DAYS);
  expect((await resident.attempt.get(logoUrl)).status).toBe(200);
});

test.each(['resident', 'collector', 'provider'])(
  'after erasure no table holds anything of a %s',
  async (leaving) => {
    const city = await testCity();
    const words = (role, text) => (role === leaving ? `${MARK} ${text}` : text);
    const who = (role) => (role === leaving ? { name: `${MARK} name`, contact: PHONE } : {});
    const base = (role) => (role === leaving ? HOME : TEST_PIN);
    const home = Object.fromEntries(
      ['label', 'line', 'floor', 'gate', 'landmark'].map((field) => [field, words('resident', field)]),
    );
    const people = {
      resident: withKeys(
        await city.resident({ ...who('resident'), address: { ...home, ...base('resident') } }),
      ),
      collector: withKeys(await city.collector({ ...who('collector'), ...base('collector') })),
      provider: withKeys(await city.provider({ ...who('provider'), ...base('provider') })),
    };
    const { resident, collector, provider, [leaving]: leaver } = people;
    const [operator, neighbour] = [withKeys(await city.operator()), withKeys(await city.resident())];
    const photoOf = async (person) => (await uploadPhoto(person)).id;

    await leaver.patch('/me', { avatarPhotoId: await photoOf(leaver) });
    await leaver.put('/wallet/payout-account', ACCOUNT);
    await leaver.put('/notices/device', { token: `${MARK} device` });

    const pickup = await book(resident, {
      note: words('resident', 'note'),
      photoId: await photoOf(resident),
    });
    for (const step of ['accept', 'en-route', 'arrive'])
      await collector.post(`/pickups/${pickup.id}/${step}`, base('collector'));
    await collector.post('/collections', collectionOf(pickup, { aluminium: 40 }));
    await resident.post(`/pickups/${pickup.id}/contest`, { reason: words('resident', 'contest') });
    await resident.post(`/pickups/${(await book(resident)).id}/cancel`, {
      reason: words('resident', 'cancel'),
    });
    const rejected = await pickupAt('arrived', resident, collector);
    await collector.post(`/pickups/${rejected.id}/reject`, {
      reason: 'other',
      note: words('collector', 'reject'),
    });

    const { id: bookingId } = await bookService(city, resident, provider, {
      description: words('resident', 'description'),
      photoIds: [await photoOf(resident)],
      note: words('provider', 'quote'),
    });
    for (const step of ['start', 'complete']) await provider.post(`/bookings/${bookingId}/${step}`);
    await resident.post(`/bookings/${bookingId}/dispute`, { reason: words('resident', 'dispute') });
    await resident.post('/reviews', { bookingId, stars: 2, text: words('resident', 'review') });

    const post = await leaver.post('/posts', { text: `${MARK} post`, photoId: await photoOf(leaver) });
    await neighbour.post(`/posts/${post.id}/report`, { reason: 'Spam' });
    const othersPost = await neighbour.post('/posts', { text: 'Hello' });
    await leaver.post(`/posts/${othersPost.id}/like`);
    await leaver.post(`/posts/${othersPost.id}/report`, { reason: `${MARK} report` });
    await resident.put(
      '/wallet/payout-account',
      leaving === 'resident' ? ACCOUNT : { holder: 'Other', account: '12345678' },
    );
    await resident.post('/rewards/cash', { points: 1000 });

    const needles = [MARK, PHONE.slice(3), ACCOUNT.account, HOME.lat, HOME.lng];
    expect((await tablesHolding(city.ctx, needles)).length).toBeGreaterThan(8);

    // The cases are settled on the last day, while the answers to those writes are still stored.
    await leaver.post('/me/deletion');
    await city.advance(30 * DAYS - 1);
    const actions = {
      pickup_contested: 'uphold',
      booking_disputed: 'release',
      post_reported: 'keep',
      deletion_blocked: 'pay_out',
    };
    const theirs = { resident: [pickup.id, bookingId], collector: [pickup.id], provider: [bookingId] }[
      leaving
    ];
    const cases = (await operator.get('/admin/cases')).items;
    const isLast = ({ kind }) => Number(kind === 'deletion_blocked');
    for (const { id, kind, refId } of cases.sort((a, b) => isLast(a) - isLast(b))) {
      const note = [leaver.id, post.id, ...theirs].includes(refId) ? `Phoned ${MARK}` : 'Checked';
      await operator.post(`/admin/cases/${id}/settle`, { action: actions[kind], note });
    }
    await resident.attempt.post(`/pickups/${pickup.id}/rate`, { stars: 5 }, { 'idempotency-key': 'rate' });
    await city.advance(2);

    expect(await tablesHolding(city.ctx, needles)).toEqual([]);
    expect(
      await city.ctx.db.selectFrom('photos').select('id').where('ownerId', '=', leaver.id).execute(),
    ).toEqual([]);
    expect(await operator.get('/admin/audit')).toEqual({ ok: true, problems: [] });
    expect(await (await city.signIn(PHONE)).get('/me')).toMatchObject({ role: null, name: null });
    for (const [role, person] of Object.entries(people)) {
      const history = role === 'provider' ? '/bookings' : '/pickups';
      if (role !== leaving) expect((await person.get(history)).items.length).toBeGreaterThan(0);
    }
  },
);
