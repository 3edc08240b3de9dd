import { expect, test } from 'vitest';
import { changeSettings } from '../city/settings.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { quotedRequest } from '../testing/services.js';

const TASKS = ['Floors', 'Oven', 'Windows'];

test('a request takes tasks as people type them, and has defaults for the rest', async () => {
  const { resident, request, job, window, ask } = await quotedRequest(await testCity());
  expect(request).toMatchObject({ tasks: [], needsMaterials: false, leewayHours: 36 });
  const typed = ['  Inside   the oven ', '', 'inside the OVEN', 'Floors'];
  expect((await ask({ tasks: typed })).tasks).toEqual(['Inside the oven', 'Floors']);

  const eleven = Array.from({ length: 11 }, (_, index) => `Task ${index}`);
  for (const wrong of [{ tasks: eleven }, { tasks: ['x'.repeat(81)] }, { leewayHours: 169 }]) {
    const answer = await resident.attempt.post('/service-requests', { ...job, ...window(24, 28), ...wrong });
    expect(answer.status).toBe(400);
  }
});

test('the complete offer leads under every sort, and each of the others names its shortfall', async () => {
  const city = await testCity();
  const { resident, provider, ask, offer, window } = await quotedRequest(city);
  const { id: requestId } = await ask({ tasks: TASKS, needsMaterials: true, leewayHours: 0 });
  const whole = { requestId, includesMaterials: true };
  const { id: completeId } = await offer(provider, { ...whole, priceMinor: 9500, workMinutes: 360 });
  for (const [priceMinor, lack] of [
    [3500, { kind: 'visit' }],
    [4000, { leftOutTasks: [2, 1, 1] }],
    [4500, { includesMaterials: false }],
    [5000, window(2, 4)],
  ]) {
    await offer(await city.provider(), { ...whole, priceMinor, ...lack });
  }

  const listed = (sort) => resident.get(`/service-requests/${requestId}/quotes?sort=${sort}`);
  for (const sort of ['best', 'soonest', 'rating']) expect((await listed(sort)).items[0].id).toBe(completeId);
  const { items, request } = await listed('price');
  expect(items).toMatchObject([
    { id: completeId, shortfalls: [], tags: ['best'], workMinutes: 360 },
    { shortfalls: ['visit_only'], tags: [] },
    { shortfalls: ['tasks_left_out'], leftOutTasks: [1, 2] },
    { shortfalls: ['no_materials'] },
    { shortfalls: ['too_far_from_window'] },
  ]);
  expect((await resident.get(`/quotes/${items[1].id}`)).shortfalls).toEqual(['visit_only']);
  expect(request.quoteCount).toBe(5);

  await provider.post(`/quotes/${completeId}/withdraw`);
  expect((await listed('best')).items.flatMap(({ tags }) => tags)).toEqual([]);
});

test('"from" is never the price of a visit or of part of the job', async () => {
  const { resident, provider, rival, ask, offer } = await quotedRequest(await testCity());
  const { id: requestId } = await ask({ tasks: TASKS });
  const lowest = async () => (await resident.get(`/service-requests/${requestId}`)).lowestTotalMinor;
  await offer(provider, { requestId, priceMinor: 3500, kind: 'visit' });
  await offer(rival, { requestId, priceMinor: 4000, leftOutTasks: [0] });
  expect(await lowest()).toBeNull();
  await offer(rival, { requestId });
  expect(await lowest()).toBe(11_880);
});

test.each([
  ['USD', 500, '5.00 USD'],
  ['JPY', 5, '5 JPY'],
  ['KWD', 5000, '5.000 KWD'],
])(
  'in %s a quote starts at five major units, until the operator says otherwise',
  async (CURRENCY, least, words) => {
    const city = await testCity({ env: { CURRENCY } });
    const { provider, terms } = await quotedRequest(city);
    const send = (priceMinor) => provider.attempt.post('/quotes', terms({ priceMinor }));
    expect((await send(least - 1)).body).toMatchObject({
      code: 'price_too_low',
      message: expect.stringContaining(words),
    });
    expect((await send(least)).body.priceMinor).toBe(least);
    await changeSettings(city.ctx, { minQuoteMilli: 1000 });
    expect((await send(least - 1)).body.priceMinor).toBe(least - 1);
  },
);

test('a quote cannot leave out a task that was not asked for', async () => {
  const { provider, terms } = await quotedRequest(await testCity());
  const answer = await provider.attempt.post('/quotes', terms({ leftOutTasks: [0] }));
  expect(outcomeOf(answer)).toBe('422 no_such_task');
});

test('a revision keeps the terms before it, and shows in the thread as its withdrawal does', async () => {
  const { provider, request, quote, offer, quotes } = await quotedRequest(await testCity());
  await offer(provider, { priceMinor: 9000, workMinutes: 120 });
  expect((await quotes())[0]).toMatchObject({
    totalMinor: 10_692,
    previous: { totalMinor: 11_880, workMinutes: 60 },
  });
  await provider.post(`/quotes/${quote.id}/withdraw`);
  expect((await provider.get(`/service-requests/${request.id}/messages`)).items).toMatchObject([
    { event: { type: 'quote_withdrawn' } },
    { event: { type: 'quote_revised', payload: { totalMinor: 10_692, previousTotalMinor: 11_880 } } },
  ]);
});

test('a provider who lost learns what counted most, and one who withdrew or never quoted did not lose', async () => {
  const city = await testCity();
  const { provider, rival, request, quote, offer, pay, window, terms } = await quotedRequest(city);
  const [late, visitor, leaver, idler] = await Promise.all([1, 2, 3, 4].map(() => city.provider()));
  await offer(late, window(50, 52));
  await offer(visitor, { priceMinor: 3000, kind: 'visit' });
  await leaver.post(`/quotes/${(await offer(leaver)).id}/withdraw`);
  await pay(quote);

  const leads = await Promise.all(
    [rival, late, visitor, leaver, idler].map((one) => one.get(`/service-requests/${request.id}`)),
  );
  expect(leads.map(({ lostOn }) => lostOn)).toEqual(['price', 'window', 'visit_only', null, null]);
  expect(JSON.stringify(leads[0])).not.toMatch(/\b(10000|11880)\b/);
  expect(await noticeTypes(rival)).toContain('quote_declined');
  for (const one of [leaver, idler]) expect(await noticeTypes(one)).not.toContain('quote_declined');

  const revision = await provider.attempt.post('/quotes', terms({ priceMinor: 15_000 }));
  expect(revision.body).toMatchObject({
    code: 'request_booked',
    message: expect.stringMatching(/^Too late/),
  });
});

test('each provider hears when their quote lapses, and the resident once when nothing is left', async () => {
  const city = await testCity();
  const { resident, provider, rival, offer, window } = await quotedRequest(city);
  const heard = async (person, type) => (await noticeTypes(person)).filter((one) => one === type).length;
  await offer(rival, window(30, 32));

  await city.advance(28 * 60);
  expect([await heard(provider, 'quote_lapsed'), await heard(rival, 'quote_lapsed')]).toEqual([1, 0]);
  expect(await heard(resident, 'request_passed')).toBe(0);
  await city.advance(4 * 60);
  expect([await heard(rival, 'quote_lapsed'), await heard(resident, 'request_passed')]).toEqual([1, 1]);

  await city.advance(48 * 60);
  expect([await heard(resident, 'request_passed'), await heard(rival, 'quote_declined')]).toEqual([1, 0]);
});

test('a payment under way shows on its request', async () => {
  const city = await testCity();
  const { resident, request, quote, pay } = await quotedRequest(city);
  const pending = async () => (await resident.get(`/service-requests/${request.id}`)).pendingPayment;
  await city.setGateway({ payments: 'pending' });
  await pay(quote);
  expect(await pending()).toMatchObject({ quoteId: quote.id, method: 'card', amountMinor: 11_880 });
  await city.advance(15);
  expect(await pending()).toBeNull();
});
