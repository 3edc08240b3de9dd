import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { apiClient, noticeTypes, outcomeOf, sendOverHttp } from '../testing/client.js';
import { scratchDatabase } from '../testing/database.js';
import { peopleOf } from '../testing/people.js';
import { startServer } from '../testing/process.js';
import { allowTransfers, quotedRequest, statementOf } from '../testing/services.js';

const statuses = async (scene) => (await scene.quotes()).map(({ status }) => status);
const bookingsOf = async (person) => (await person.get('/bookings')).items;

// Charges less refunds, by the gateway's own books.
async function keptByGateway({ ctx }) {
  const settled = await ctx.db
    .selectFrom('standInTransfers')
    .selectAll()
    .where('status', '=', 'succeeded')
    .execute();
  return settled.reduce(
    (sum, { kind, amountMinor }) => sum + (kind === 'charge' ? amountMinor : -amountMinor),
    0,
  );
}

async function pendingPayment() {
  const city = await testCity();
  const scene = await quotedRequest(city);
  await city.setGateway({ payments: 'pending' });
  const { body: payment } = await scene.pay(scene.quote);
  return { city, ...scene, payment, poll: () => scene.resident.get(`/payments/${payment.id}`) };
}

test('check 8: paying confirms the booking, declines the rival and charges the total that was shown', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const quote = await scene.offer(scene.provider, { priceMinor: 525 });
  const split = { priceMinor: 525, feeMinor: 53, taxMinor: 46 };
  expect((await scene.quotes())[0]).toMatchObject({ ...split, totalMinor: 624 });

  expect((await scene.pay(quote)).body).toMatchObject({ ...split, status: 'confirmed', amountMinor: 624 });
  expect(await statuses(scene)).toEqual(['accepted', 'declined']);
  expect(await statementOf(scene.resident)).toEqual(['service_payment -624 done']);
  expect(await keptByGateway(city)).toBe(624);
  expect(await noticeTypes(scene.rival)).toContain('quote_declined');
  expect(outcomeOf(await scene.provider.attempt.post(`/quotes/${quote.id}/withdraw`))).toBe(
    '409 request_booked',
  );
});

test('a failed payment changes nothing, and can be tried again', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  await city.setGateway({ payments: 'fail' });
  expect(outcomeOf(await scene.pay(scene.quote))).toBe('422 payment_failed');
  expect(await statuses(scene)).toEqual(['sent', 'sent']);
  expect(await statementOf(scene.resident)).toEqual([]);
  await city.setGateway({ payments: 'succeed' });
  expect((await scene.pay(scene.quote)).body.status).toBe('confirmed');
});

const CHANGES = {
  quote_changed: ({ offer, provider }) => offer(provider, { priceMinor: 15_000 }),
  quote_withdrawn: ({ provider, quote }) => provider.post(`/quotes/${quote.id}/withdraw`),
  request_cancelled: ({ resident, request }) => resident.post(`/service-requests/${request.id}/cancel`),
};

test.each(
  Object.entries({
    ...CHANGES,
    provider_unavailable: async ({ city, provider }) =>
      (await city.operator()).post(`/admin/users/${provider.id}/suspend`, { note: 'Complaints' }),
    quote_lapsed: ({ city }) => city.advance(26 * 60),
    request_expired: ({ city }) => city.advance(72 * 60),
  }),
)('checkout is refused with %s, and nothing is charged', async (code, change) => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  await change({ city, ...scene });
  expect(outcomeOf(await scene.pay(scene.quote))).toBe(`409 ${code}`);
  expect(await keptByGateway(city)).toBe(0);
});

test.each(Object.entries({ ...CHANGES, payment_lapsed: ({ city }) => city.advance(15) }))(
  'a success that comes after %s is refunded',
  async (reason, change) => {
    const scene = await pendingPayment();
    await change(scene);
    expect(await scene.poll()).toMatchObject({ status: 'lapsed', reason });
    await scene.city.setGateway({ payments: 'succeed' });
    expect(await scene.poll()).toMatchObject({ status: 'refunded', reason, bookingId: null });
    expect(await bookingsOf(scene.resident)).toEqual([]);
    expect(await statementOf(scene.resident)).toEqual(['refund 11880 done', 'service_payment -11880 done']);
    expect(await keptByGateway(scene.city)).toBe(0);
  },
);

test('a pending payment books nothing until it succeeds, and paying again resumes it', async () => {
  const scene = await pendingPayment();
  expect(scene.payment).toMatchObject({ status: 'pending', expiresAt: scene.city.inMinutes(15) });
  expect(await statuses(scene)).toEqual(['sent', 'sent']);
  expect((await scene.pay(scene.quote)).body.id).toBe(scene.payment.id);
  await scene.city.advance(14);
  await scene.city.setGateway({ payments: 'succeed' });
  expect(await scene.poll()).toMatchObject({ status: 'succeeded', bookingId: scene.payment.id });
  expect(await statuses(scene)).toEqual(['accepted', 'declined']);
});

test('a decline is told however soon it comes, also for a payment that was given up', async () => {
  const scene = await pendingPayment();
  await scene.pay(scene.rivalQuote);
  await scene.city.setGateway({ payments: 'fail' });
  const declines = (await noticeTypes(scene.resident)).filter((type) => type === 'payment_failed');
  expect(declines).toHaveLength(2);
});

test('ten declines in a day stop card payments, but not a transfer', async () => {
  const city = await testCity();
  const { pay, hold, quote } = await quotedRequest(city);
  await city.setGateway({ payments: 'fail' });
  for (let tries = 0; tries < 10; tries++) expect(outcomeOf(await pay(quote))).toBe('422 payment_failed');
  await city.setGateway({ payments: 'succeed' });
  expect(outcomeOf(await pay(quote))).toBe('429 too_many_declines');
  await allowTransfers(city);
  expect((await hold(quote)).body.status).toBe('pending');
  await city.advance(24 * 60);
  expect((await pay(quote)).body.status).toBe('confirmed');
});

test('twenty rounds of paying and cancelling in a day stop the next payment', async () => {
  const { resident, provider, ask, offer, pay } = await quotedRequest(await testCity());
  const book = async () => pay(await offer(provider, { requestId: (await ask()).id }));
  for (let round = 0; round < 20; round++) await resident.post(`/bookings/${(await book()).body.id}/cancel`);
  expect(outcomeOf(await book())).toBe('429 too_many_cancellations');
});

test("three residents pay at once for one provider's hour: one is booked, and the others keep their money", async () => {
  const city = await testCity();
  const provider = await city.provider();
  const scenes = [];
  for (let count = 0; count < 3; count++) {
    const scene = await quotedRequest(city);
    const quote = await scene.offer(provider, { ...scene.window(24, 25), workMinutes: 120 });
    scenes.push({ ...scene, quote });
  }
  await city.setGateway({ payments: 'pending' });
  const begun = await Promise.all(scenes.map(({ pay, quote }) => pay(quote)));
  await city.setGateway({ payments: 'succeed' });

  const ends = await Promise.all(
    scenes.map(({ resident }, index) => resident.get(`/payments/${begun[index].body.id}`)),
  );
  expect(
    ends.map(({ status, reason, refundStatus }) => `${status} ${reason} ${refundStatus}`).sort(),
  ).toEqual(['refunded provider_busy sent', 'refunded provider_busy sent', 'succeeded null null']);
  expect(await keptByGateway(city)).toBe(11_880);
  const loser = scenes[ends.findIndex(({ reason }) => reason)];
  expect(outcomeOf(await loser.pay(loser.quote))).toBe('409 provider_busy');
});

test('a pending payment gives way to one for another quote', async () => {
  const scene = await pendingPayment();
  await scene.pay(scene.rivalQuote);
  await scene.city.setGateway({ payments: 'succeed' });
  expect(await bookingsOf(scene.resident)).toMatchObject([{ quoteId: scene.rivalQuote.id }]);
  expect(await keptByGateway(scene.city)).toBe(scene.rivalQuote.totalMinor);
});

test("the gateway's page for the payer is passed on, and without a gateway checkout says so", async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  city.ctx.gateway = undefined;
  expect(outcomeOf(await scene.pay(scene.quote))).toBe('422 payments_not_set_up');
  const actionUrl = 'https://bank.example/approve';
  city.ctx.gateway = { charge: async () => ({ status: 'pending', actionUrl }) };
  expect((await scene.pay(scene.quote)).body).toMatchObject({ status: 'pending', actionUrl });
});

test.each([
  ['one quote with one key', 'quote', { 'idempotency-key': 'tap' }],
  ['one quote with no key', 'quote', {}],
  ['two rival quotes', 'rivalQuote', {}],
])('paying at once for %s makes one booking and keeps one charge', async (name, second, headers) => {
  const city = await testCity();
  for (let round = 0, kept = 0; round < 4; round++) {
    const scene = await quotedRequest(city);
    const taps = [scene.quote, scene[second], scene.quote, scene[second]];
    const answers = await Promise.all(taps.map((quote) => scene.pay(quote, headers)));
    const bookings = await bookingsOf(scene.resident);
    expect(bookings).toHaveLength(1);
    for (const { status, body } of answers)
      expect(status === 200 ? body.id : status).toBeOneOf([bookings[0].id, 409]);
    expect((await statuses(scene)).sort()).toEqual(['accepted', 'declined']);
    expect(await keptByGateway(city)).toBe((kept += bookings[0].amountMinor));
  }
});

test('a server killed between the charge and its commit books once after a restart', async () => {
  const database = await scratchDatabase();
  const servers = [];
  onTestFinished(async () => {
    for (const server of servers) await server.stop();
    await database.remove();
  });
  const doomed = fileURLToPath(new URL('../testing/dies-after-charging.js', import.meta.url));
  servers.push(await startServer(database.env, [doomed]));
  const { resident, quote, pay } = await quotedRequest(peopleOf(sendOverHttp(servers[0].origin)));
  const key = { 'idempotency-key': 'pay-once' };
  await expect(pay(quote, key)).rejects.toThrow('fetch failed');

  servers.push(await startServer(database.env));
  const send = sendOverHttp(servers[1].origin);
  const returning = apiClient(send, resident.token);
  await expect.poll(() => bookingsOf(returning), { timeout: 20_000 }).toHaveLength(1);
  const retried = await returning.post(
    '/checkout',
    { quoteId: quote.id, version: 1, paymentMethod: 'card' },
    key,
  );
  expect(await bookingsOf(returning)).toEqual([retried]);
  expect(await statementOf(returning)).toEqual(['service_payment -11880 done']);
  expect(await (await peopleOf(send).operator()).get('/admin/audit')).toEqual({ ok: true, problems: [] });
});
