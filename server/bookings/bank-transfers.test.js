import { expect, test } from 'vitest';
import { auditLedger } from '../ledger/audit.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { commandFor } from '../testing/command.js';
import {
  TRANSFER_INSTRUCTIONS,
  allowTransfers,
  openCaseKinds,
  quotedRequest,
  receiveTransfer,
  settleCaseOf,
  statementOf,
} from '../testing/services.js';
import { PAYOUT_ACCOUNT } from '../testing/wallets.js';

const HOURS = 60;

// A city without a gateway, in which a resident has said that they will send 118.80.
async function heldQuote() {
  const city = await testCity();
  city.ctx.gateway = undefined;
  await allowTransfers(city);
  const scene = await quotedRequest(city);
  const { body: payment } = await scene.hold(scene.quote);
  const operator = await city.operator();
  return {
    ...{ ...scene, city, payment, operator },
    poll: () => scene.resident.get(`/payments/${payment.id}`),
    receive: (credit) => receiveTransfer(city, payment, credit),
    settle: async (action) => outcomeOf(await settleCaseOf(city, 'transfer_unmatched', action)),
    payouts: async () => (await operator.get('/admin/payouts')).items,
  };
}

test('a way to pay that the city lacks is refused with the one that it has', async () => {
  const city = await testCity();
  const { hold, pay, quote } = await quotedRequest(city);
  expect(outcomeOf(await hold(quote))).toBe('422 transfers_not_set_up');
  await allowTransfers(city);
  city.ctx.gateway = undefined;
  expect(outcomeOf(await pay(quote))).toBe('422 cards_not_set_up');
});

test('the operator finds a transfer in waiting, and one command books it, once', async () => {
  const { city, resident, payment, operator, poll, receive, quotes } = await heldQuote();
  const { reference } = payment;
  expect(payment).toMatchObject({
    status: 'pending',
    amountMinor: 11_880,
    instructions: TRANSFER_INSTRUCTIONS,
  });
  expect((await operator.get('/admin/waiting')).items).toMatchObject([
    { kind: 'payment', summary: expect.stringContaining(reference) },
  ]);

  const asOnStatement = `${reference.slice(0, 3)} ${reference.slice(3)}`.toLowerCase();
  const command = ['payments', 'received', asOnStatement, '--amount', '118,80', '--reference', 'BANK-1'];
  expect(await commandFor(city).json(...command)).toMatchObject({ bookingId: payment.id, caseId: null });
  expect(outcomeOf(await receive())).toBe('409 already_received');

  expect(await resident.get(`/bookings/${(await poll()).bookingId}`)).toMatchObject({
    status: 'confirmed',
    paymentMethod: 'transfer',
    paymentRef: reference,
  });
  expect((await quotes()).map(({ status }) => status)).toEqual(['accepted', 'declined']);
  expect(await statementOf(resident)).toEqual(['service_payment -11880 done']);
  expect((await operator.get('/admin/waiting')).items).toEqual([]);
});

test.each([
  ['24 h', 0, 60, 24],
  ['until the window starts', 0, 5, 5],
  ['until the request expires', 60, 100, 12],
])('a hold lasts %s', async (_, waited, from, hours) => {
  const city = await testCity();
  await allowTransfers(city);
  const { resident, provider, offer, hold, window } = await quotedRequest(city);
  const quote = await offer(provider, window(from, from + 2));
  await city.advance(waited * HOURS);
  const { body } = await hold(quote);
  expect(body.expiresAt).toBe(city.inMinutes(hours * HOURS));
  await city.advance(hours * HOURS);
  expect((await resident.get(`/payments/${body.id}`)).status).toBe('lapsed');
  expect(await noticeTypes(resident)).toContain('payment_lapsed');
  expect(await noticeTypes(provider)).toEqual(expect.arrayContaining(['booking_held', 'booking_hold_ended']));
});

test('a hold keeps the quote and its time, and a resident has one at a time', async () => {
  const scene = await heldQuote();
  const { city, resident, provider, rival, payment, quote, terms, ask, offer, hold } = scene;
  expect((await hold(quote)).body.id).toBe(payment.id);
  expect(outcomeOf(await provider.attempt.post('/quotes', terms({ priceMinor: 20_000 })))).toBe(
    '409 quote_held',
  );
  expect(outcomeOf(await provider.attempt.post(`/quotes/${quote.id}/withdraw`))).toBe('409 quote_held');
  const second = await offer(rival, { requestId: (await ask()).id, ...scene.window(30, 30.5) });
  expect(outcomeOf(await hold(second))).toBe('409 transfer_unpaid');

  await resident.post(`/payments/${payment.id}/cancel`);
  const neighbour = await quotedRequest(city);
  const sameHour = await neighbour.offer(rival, scene.window(30, 30.5));
  const race = await Promise.all([hold(second), neighbour.hold(sameHour)]);
  expect(race.map(outcomeOf).sort()).toEqual(['200', '409 provider_busy']);
  await city.advance(24 * HOURS);
  expect(outcomeOf(await hold(quote))).toBe('422 too_late_for_transfer');
  expect(outcomeOf(await neighbour.hold(sameHour))).toBe('200');
});

test.each([
  ['the rest arrives', { amountMinor: 1880, reference: 'BANK-2' }],
  ['the operator corrects the amount', { amountMinor: 11_880, reference: 'bank-1' }],
])('too little opens a case, which closes when %s', async (_, credit) => {
  const { city, resident, poll, receive, settle } = await heldQuote();
  expect((await receive({ amountMinor: 10_000 })).body).toMatchObject({
    bookingId: null,
    caseId: expect.any(String),
  });
  expect(await poll()).toMatchObject({ status: 'pending', unmatchedMinor: 10_000 });
  expect(await noticeTypes(resident)).toContain('payment_unmatched');
  expect((await auditLedger(city.ctx)).problems).toEqual([]);
  expect(await settle('book')).toBe('422 transfer_short');

  await receive(credit);
  expect(await poll()).toMatchObject({ status: 'succeeded', unmatchedMinor: 0 });
  expect(await openCaseKinds(city)).toEqual([]);
});

test('a late transfer of too much can still book, and the rest goes back', async () => {
  const { city, resident, poll, receive, settle, payouts } = await heldQuote();
  await resident.put('/wallet/payout-account', PAYOUT_ACCOUNT);
  await city.advance(24 * HOURS);
  await receive({ amountMinor: 12_000 });
  expect((await poll()).bookingId).toBeNull();
  expect(await settle('book')).toBe('200');
  expect((await resident.get('/bookings')).items).toMatchObject([
    { amountMinor: 11_880, refundStatus: null },
  ]);
  expect(await payouts()).toMatchObject([{ kind: 'refund', amountMinor: 120, ...PAYOUT_ACCOUNT }]);
});

test('a refund asks for a payout account, and then joins the payouts by hand', async () => {
  const { resident, request, operator, poll, receive, settle, payouts } = await heldQuote();
  await resident.post(`/service-requests/${request.id}/cancel`);
  await receive();
  expect(await settle('book')).toBe('409 request_cancelled');
  await settle('refund');
  expect(await poll()).toMatchObject({ status: 'refunded', refundStatus: 'needs_account' });
  expect(await noticeTypes(resident)).toContain('refund_needs_account');
  expect(await payouts()).toEqual([]);

  await resident.put('/wallet/payout-account', PAYOUT_ACCOUNT);
  const [refund] = await payouts();
  expect(refund).toMatchObject({ kind: 'refund', status: 'waiting', amountMinor: 11_880, ...PAYOUT_ACCOUNT });
  await operator.post(`/admin/payouts/${refund.id}/paid`);
  expect((await poll()).refundStatus).toBe('sent');
  expect(await statementOf(resident)).toEqual(['refund 11880 done', 'service_payment -11880 done']);
});

test('a second transfer for a booked quote opens a case, and one recorded by mistake leaves no debt', async () => {
  const { resident, receive, settle } = await heldQuote();
  await receive();
  expect((await receive({ reference: 'BANK-2' })).body).toMatchObject({ bookingId: null });
  expect(await settle('book')).toBe('409 request_booked');
  expect(await settle('void')).toBe('200');
  expect(await statementOf(resident)).toEqual(['service_payment -11880 done']);
});

test("a bank reference that another payment has is refused in that payment's name, unless it was voided", async () => {
  const { city, payment, receive, settle } = await heldQuote();
  const neighbour = await quotedRequest(city);
  const { body: other } = await neighbour.hold(neighbour.quote);
  await receive({ amountMinor: 10_000 });

  const refused = await receiveTransfer(city, other, { reference: 'bank-1' });
  expect(outcomeOf(refused)).toBe('409 bank_reference_used');
  expect(refused.body.message).toContain(payment.reference);
  expect(await neighbour.resident.get(`/payments/${other.id}`)).toMatchObject({
    status: 'pending',
    unmatchedMinor: 0,
  });

  await settle('void');
  expect((await receiveTransfer(city, other, { reference: 'bank-1' })).body.bookingId).toBe(other.id);
});

test('a bank reference that is recorded on several payments at once pays for one', async () => {
  const { city, payment } = await heldQuote();
  const payments = [payment];
  while (payments.length < 4) {
    const neighbour = await quotedRequest(city);
    payments.push((await neighbour.hold(neighbour.quote)).body);
  }

  const answers = await Promise.all(
    payments.map((one, index) => receiveTransfer(city, one, { reference: index % 2 ? 'BANK-9' : 'bank-9' })),
  );
  expect(answers.map(outcomeOf).sort()).toEqual(['200', ...Array(3).fill('409 bank_reference_used')]);
});

test.each([
  ['before', ({ resident, payment }) => resident.post(`/bookings/${payment.id}/cancel`)],
  ['as', () => {}],
])(
  'a refund that falls due %s a resident without an account leaves goes to the operator',
  async (_, cancel) => {
    const scene = await heldQuote();
    await scene.receive();
    await cancel(scene);
    await scene.resident.post('/me/deletion');
    expect(await scene.payouts()).toMatchObject([
      { amountMinor: 11_880, account: `To be agreed with ${scene.resident.contact}` },
    ]);
  },
);

test("a provider's suspension ends the hold, and the resident is told", async () => {
  const { resident, provider, operator, poll } = await heldQuote();
  await operator.post(`/admin/users/${provider.id}/suspend`, { note: 'Complaints' });
  expect(await poll()).toMatchObject({ status: 'lapsed', instructions: null });
  expect(await noticeTypes(resident)).toContain('payment_stopped');
});
