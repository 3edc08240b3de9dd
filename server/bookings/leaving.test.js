import { expect, test, vi } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes } from '../testing/client.js';
import { onPostgres } from '../testing/database.js';
import { PAYOUT_ACCOUNT } from '../testing/wallets.js';
import { uploadPhoto } from '../testing/people.js';
import {
  allowTransfers,
  bookedJob,
  proposeExtra,
  quotedRequest,
  receiveTransfer,
  settleCaseOf,
  statementOf,
} from '../testing/services.js';
import { sendQuote } from '../quotes/quotes.js';
import { postRequest } from '../quotes/posting.js';

const DAYS = 24 * 60;

const suspend = async (city, { id }) =>
  (await city.operator()).post(`/admin/users/${id}/suspend`, { note: 'Complaints' });

test('a request or quote that was let in just before its account closed is refused', async () => {
  const city = await testCity();
  const { resident, provider, job, terms } = await quotedRequest(city);
  const window = { windowStart: Date.parse(city.inMinutes(60)), windowEnd: Date.parse(city.inMinutes(120)) };
  const refusal = { code: 'account_inactive' };

  await suspend(city, provider);
  await expect(city.inTransaction((ctx) => sendQuote(ctx, provider, terms(window)))).rejects.toMatchObject(
    refusal,
  );
  await resident.post('/me/deletion');
  await expect(
    city.inTransaction((ctx) => postRequest(ctx, resident, { ...job, ...window })),
  ).rejects.toMatchObject(refusal);
});

test.each([
  ["the provider's suspension", (city, { provider }) => suspend(city, provider)],
  ["the resident's deletion", (city, { resident }) => resident.post('/me/deletion')],
])('a payment racing %s leaves no booking and keeps no money', async (_, close) => {
  const city = await testCity();
  for (let head = 0; head < 6; head++) {
    const scene = await quotedRequest(city);
    const paying = scene.pay(scene.quote);
    for (let tick = 0; tick < head * 6; tick++) await city.stranger.get('/health');
    await Promise.all([paying, close(city, scene)]);

    const resident = await city.signIn(scene.resident.contact);
    await resident.attempt.delete('/me/deletion');
    expect((await resident.get('/bookings?scope=active')).items).toEqual([]);
    expect([[], ['refund 11880 done', 'service_payment -11880 done']]).toContainEqual(
      (await statementOf(resident)).sort(),
    );
  }
});

test('deletion refunds unstarted work, and erasure leaves stars but no words or address', async () => {
  const city = await testCity();
  const { resident, provider, booking, ask, offer, pay, window } = await bookedJob(city, 'completed');
  await resident.post('/reviews', { bookingId: booking.id, stars: 4, text: 'Ask for Ada at number 1' });
  const { body: unstarted } = await pay(
    await offer(provider, { requestId: (await ask()).id, ...window(25, 26) }),
  );
  await ask();
  expect(await resident.get('/me/deletion')).toMatchObject({ openRequests: 1, activeBookings: 2 });
  await resident.post('/me/deletion');
  expect((await provider.get(`/bookings/${unstarted.id}`)).status).toBe('cancelled');
  expect((await provider.get('/service-requests/inbox')).items).toEqual([]);

  await city.advance(31 * DAYS);
  expect((await provider.get(`/providers/${provider.id}/reviews`)).items).toMatchObject([
    { stars: 4, text: null, authorName: null },
  ]);
  const kept = JSON.stringify(await city.ctx.db.selectFrom('serviceRequests').selectAll().execute());
  expect(kept).not.toMatch(/Test Street|Two rooms/);
  expect(await provider.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'released',
    resident: { name: null },
  });
});

test('a resident is told when their provider is suspended mid-job, and can raise an issue', async () => {
  const city = await testCity();
  const { resident, provider, path } = await bookedJob(city, 'in_progress');
  await suspend(city, provider);
  expect(await noticeTypes(resident)).toContain('booking_provider_left');
  expect(await resident.get(path)).toMatchObject({ provider: { isActive: false }, actions: ['dispute'] });
});

test.each(['resident', 'provider'])(
  "the %s's erasure takes all that was written about the job",
  async (role) => {
    const city = await testCity();
    await allowTransfers(city);
    const scene = await bookedJob(city, 'completed');
    const { resident, provider, booking, path } = scene;
    const words = 'Ada at number 1';
    await receiveTransfer(city, (await proposeExtra(scene, 'transfer')).paid, { reference: 'From Ada' });
    const photo = await uploadPhoto(resident);
    await resident.post(`${path}/dispute`, { reason: words, photoIds: [photo.id] });
    await provider.post(`${path}/answer`, { text: words });
    await settleCaseOf(city, 'booking_disputed', 'release');
    const review = await resident.post('/reviews', { bookingId: booking.id, stars: 4, text: words });
    await provider.post(`/reviews/${review.id}/reply`, { text: words });
    await provider.put('/wallet/payout-account', PAYOUT_ACCOUNT);
    await provider.post('/wallet/withdraw', { amountMinor: 15_000 });

    await scene[role].post('/me/deletion');
    await city.advance(31 * DAYS);
    const stored = async (table) => JSON.stringify(await city.ctx.db.selectFrom(table).selectAll().execute());
    for (const table of ['bookings', 'proposals', 'reviews'])
      expect(await stored(table)).not.toMatch(/Ada|balcony|Heard/);
    for (const table of ['bankCredits', 'operatorActions'])
      expect((await stored(table)).includes('From Ada')).toBe(role === 'provider');
    expect((await (await city.operator()).attempt.get(photo.url)).status).toBe(404);
  },
);

// A deadlock is retried, so it shows only in how often that was needed.
test('closing accounts while their jobs are cancelled and paid for never deadlocks', async () => {
  const city = await testCity();
  const isLostRace = vi.spyOn(city.ctx.dialect, 'isLostRace');
  const operator = await city.operator();
  for (let round = 0; round < (onPostgres ? 4 : 1); round++) {
    const scenes = [await quotedRequest(city), await quotedRequest(city)];
    const providers = scenes.map((scene) => scene.provider);
    const others = [];
    let hour = 30;
    for (const [index, { ask, offer, pay, window }] of scenes.entries()) {
      for (const provider of index ? providers : providers.toReversed()) {
        const quote = async () =>
          offer(provider, { requestId: (await ask()).id, ...window((hour += 3), hour + 1) });
        const [{ body }, unpaid] = [await pay(await quote()), await quote()];
        others.push(
          () => provider.attempt.post(`/bookings/${body.id}/cancel`),
          () => pay(unpaid),
        );
      }
    }
    await Promise.all([
      ...scenes.map(({ resident }) => resident.post('/me/deletion')),
      ...providers.map(({ id }) => operator.post(`/admin/users/${id}/suspend`, { note: 'Complaints' })),
      ...others.map((act) => act()),
    ]);
  }
  expect(isLostRace).not.toHaveReturnedWith(true);
  const bookings = await city.ctx.db.selectFrom('bookings').select('status').distinct().execute();
  expect(bookings).toEqual([{ status: 'cancelled' }]);
});
