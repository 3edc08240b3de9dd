import { expect, test } from 'vitest';
import { movePin } from '#core/distances.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { quotedRequest } from '../testing/services.js';
import { listenAs } from '../testing/sockets.js';

const north = (northKm) => movePin(TEST_PIN, { northKm, eastKm: 0 });

async function editable() {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, request } = scene;
  const path = `/service-requests/${request.id}`;
  const correct = (changes) =>
    resident.put(`/addresses/${resident.address.id}`, { ...resident.address, ...changes });
  return { ...scene, city, path, correct, edit: (changes) => resident.patch(path, changes) };
}

const BINDING = {
  tasks: () => ({ tasks: ['Oven'] }),
  window: ({ window }) => window(25, 29),
  place: async ({ resident }) => ({
    addressId: (await resident.post('/addresses', { label: 'Work', line: '2 Other Road', ...north(2) })).id,
  }),
};

test.each(Object.keys(BINDING))(
  'after a change of %s a quote cannot be paid until it is confirmed',
  async (part) => {
    const scene = await editable();
    const { resident, provider, path, quote, edit, offer, pay, quotes } = scene;
    expect(await edit(await BINDING[part](scene))).toMatchObject({ quoteCount: 0, waitingCount: 2 });
    expect((await noticeTypes(provider))[0]).toBe('request_changed');
    expect((await provider.get(path)).changedSinceQuote).toEqual([part]);
    expect(outcomeOf(await pay(quote))).toBe('409 quote_unconfirmed');

    expect(await offer(provider)).toMatchObject({ version: quote.version, isUnconfirmed: false });
    expect((await noticeTypes(resident))[0]).toBe('quote_confirmed');
    expect((await quotes()).map(({ group }) => group)).toEqual(['meets', 'waiting']);
    expect((await pay(quote)).body.status).toBe('confirmed');
  },
);

test('new text or photos only tell the providers, and saving it unchanged tells nobody', async () => {
  const { resident, provider, job, window, quote, edit, pay } = await editable();
  await edit({ ...job, ...window(24, 28), tasks: [] });
  expect(await noticeTypes(provider)).not.toContain('request_edited');

  const { photoUrls } = await edit({
    description: 'Three rooms',
    photoIds: [(await uploadPhoto(resident)).id],
  });
  expect((await noticeTypes(provider))[0]).toBe('request_edited');
  expect((await provider.attempt.get(photoUrls[0])).status).toBe(200);
  await edit({ photoIds: [] });
  expect((await resident.attempt.get(photoUrls[0])).status).toBe(404);
  expect((await pay(quote)).body.status).toBe('confirmed');
});

test('what a quote leaves out follows the tasks when they are reordered or removed', async () => {
  const { provider, quote, edit, offer, quotes } = await editable();
  const mine = async () => (await quotes()).find(({ id }) => id === quote.id);
  await edit({ tasks: ['Floors', 'Oven', 'Windows'] });
  await offer(provider, { leftOutTasks: [1] });

  await edit({ tasks: ['oven', 'Windows', 'Floors'] });
  expect(await mine()).toMatchObject({ leftOutTasks: [0], isUnconfirmed: false });
  await edit({ tasks: ['Windows', 'Floors'] });
  expect(await mine()).toMatchObject({ leftOutTasks: [], isUnconfirmed: true });
});

test('a quote written for the request as it was is refused', async () => {
  const { provider, request, edit, terms } = await editable();
  await edit({ tasks: ['Oven'] });
  const answer = await provider.attempt.post('/quotes', terms({ requestVersion: request.version }));
  expect(outcomeOf(answer)).toBe('409 request_changed');
});

test('an edit during a card payment books nothing, and the money goes back', async () => {
  const { city, resident, quote, edit, pay } = await editable();
  await city.setGateway({ payments: 'pending' });
  const payment = (await pay(quote)).body;
  await edit({ tasks: ['Oven'] });
  await city.setGateway({ payments: 'succeed' });
  await city.advance(1);
  expect((await resident.get(`/payments/${payment.id}`)).status).toBe('refunded');
  expect((await resident.get('/bookings')).items).toEqual([]);
});

test('an edit is refused with its cause', async () => {
  const { city, resident, path, quote, window, pay } = await editable();
  const tried = async (changes, by = resident) => outcomeOf(await by.attempt.patch(path, changes));
  expect(await tried({ category: 'repairs' })).toBe('422 category_fixed');
  expect(await tried({ windowEnd: window(1, 2).windowEnd })).toBe('422 window_backwards');
  expect(await tried({ description: 'Mine now' }, await city.resident())).toBe('404 not_found');
  await pay(quote);
  expect(await tried({ description: 'More' })).toBe('409 request_booked');
});

test('a corrected address reaches the request, and only a moved pin asks for confirmation', async () => {
  const { resident, provider, path, quote, correct, offer, pay } = await editable();
  await correct({ line: '7 Test Street', ...north(0.05) });
  expect(await resident.get(path)).toMatchObject({ address: { line: '7 Test Street' }, quoteCount: 2 });

  await correct({ line: '9 Far Street', ...north(3) });
  expect(outcomeOf(await pay(quote))).toBe('409 quote_unconfirmed');
  await offer(provider);
  const booking = (await pay(quote)).body;
  expect((await provider.get(`/bookings/${booking.id}`)).address.line).toBe('9 Far Street');
});

test('a request that moves leaves the inboxes that it is out of reach of', async () => {
  const { city, path, correct } = await editable();
  const [near, far] = [await city.provider(), await city.provider(north(20))];
  const socket = await listenAs(city, near);
  await correct(north(20));
  await expect.poll(() => socket.heard).toContain('inbox');
  const statuses = [await near.attempt.get(path), await far.attempt.get(path)].map(({ status }) => status);
  expect(statuses).toEqual([404, 200]);
});

test('nobody is sent to a deleted address, by a booking or by a repost', async () => {
  const { resident, path, quote, pay } = await editable();
  await resident.delete(`/addresses/${resident.address.id}`);
  expect((await resident.get(path)).address).toBeNull();
  expect(outcomeOf(await pay(quote))).toBe('409 address_removed');

  await resident.post(`${path}/cancel`);
  expect(outcomeOf(await resident.attempt.post(`${path}/repost`))).toBe('409 address_removed');
  const { id: addressId } = await resident.post('/addresses', {
    label: 'New',
    line: '3 New Road',
    ...TEST_PIN,
  });
  expect((await resident.post(`${path}/repost`, { addressId })).address.line).toBe('3 New Road');
});

test('a repost goes to the corrected address, today while an hour is left, or on the day asked for', async () => {
  const { city, resident, request, correct, window } = await editable();
  async function repost({ id }, changes) {
    await resident.post(`/service-requests/${id}/cancel`);
    await correct({ line: `${id.slice(-4)} Test Street` });
    return resident.post(`/service-requests/${id}/repost`, changes);
  }
  await city.advance(27 * 60);
  const today = await repost(request);
  expect(today).toMatchObject({
    windowEnd: request.windowEnd,
    address: { line: `${request.id.slice(-4)} Test Street` },
  });
  await city.advance(1);
  const tomorrow = await repost(today);
  expect(tomorrow.windowStart).toBe('2027-03-03T10:00:00-05:00');
  expect((await repost(tomorrow, window(96, 98))).windowStart).toBe('2027-03-05T10:00:00-05:00');
});
