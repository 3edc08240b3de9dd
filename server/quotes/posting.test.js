import { expect, test } from 'vitest';
import { changeSettings } from '../city/settings.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/people.js';
import { quotedRequest } from '../testing/services.js';
import { listenAs } from '../testing/sockets.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('posting and cancelling stops at the limit for a day', async () => {
  const city = await testCity();
  const { resident, job, window, ask } = await quotedRequest(city);
  expect((await changeSettings(city.ctx, {})).maxRequestsPerDay).toBe(60);
  await changeSettings(city.ctx, { maxRequestsPerDay: 5 });
  for (let posted = 1; posted < 5; posted++) {
    await resident.post(`/service-requests/${(await ask()).id}/cancel`);
  }
  const post = () => resident.attempt.post('/service-requests', { ...job, ...window(48, 50) });
  expect(outcomeOf(await post())).toBe('429 too_many_requests_posted');
  await city.advance(24 * 60);
  expect((await post()).body.status).toBe('open');
});

test('edits and revisions, which each send notices, stop too', async () => {
  const { resident, provider, request, terms, offer } = await quotedRequest(await testCity());
  const edit = (count) =>
    resident.attempt.patch(`/service-requests/${request.id}`, { description: `${count} rooms` });
  await times(20, edit);
  expect(outcomeOf(await edit(20))).toBe('429 too_many_edits');
  await times(30, (count) => offer(provider, { priceMinor: 1000 + count }));
  expect(outcomeOf(await provider.attempt.post('/quotes', terms()))).toBe('429 too_many_revisions');
});

test('more than fifty providers are told after the resident has their answer', async () => {
  const city = await testCity();
  const { resident, provider, ask } = await quotedRequest(city);
  await times(50, () => city.provider());
  const nearby = async () => (await noticeTypes(provider)).filter((type) => type === 'request_nearby').length;
  const { id } = await ask();
  expect(await nearby()).toBe(1);
  expect((await provider.get('/service-requests/inbox')).items[0].id).toBe(id);

  await runAllDue(city.ctx);
  expect(await nearby()).toBe(2);
  expect((await resident.get(`/service-requests/${id}`)).providerCount).toBe(52);
});

test('a provider who is asked for by name hears so, and one who cannot come is refused', async () => {
  const city = await testCity();
  const { resident, provider, rival, job, window, ask } = await quotedRequest(city);
  const path = `/service-requests/${(await ask({ providerId: provider.id })).id}`;
  expect((await noticeTypes(provider)).slice(0, 2)).toEqual(['request_invited', 'request_nearby']);
  expect([(await provider.get(path)).isInvited, (await rival.get(path)).isInvited]).toEqual([true, false]);

  const plumber = await city.provider({ categories: ['plumbing'] });
  for (const { id: providerId } of [plumber, resident]) {
    const answer = await resident.attempt.post('/service-requests', {
      ...job,
      ...window(24, 28),
      providerId,
    });
    expect(outcomeOf(answer)).toBe('422 provider_out_of_reach');
  }
});

test('a provider who loses the job or cancels it loses its photos', async () => {
  const { resident, provider, rival, ask, offer, pay } = await quotedRequest(await testCity());
  const { id: requestId, photoUrls } = await ask({ photoIds: [(await uploadPhoto(resident)).id] });
  const sees = async (person) => (await person.attempt.get(photoUrls[0])).status === 200;
  await offer(rival, { requestId });
  const booking = (await pay(await offer(provider, { requestId }))).body;
  expect([await sees(provider), await sees(rival)]).toEqual([true, false]);

  await provider.post(`/bookings/${booking.id}/cancel`);
  expect([await sees(provider), await sees(resident)]).toEqual([false, true]);
  expect((await provider.get(`/service-requests/${requestId}`)).photoUrls).toEqual([]);
});

test('open apps hear of a request and its quotes, and a rival hears nothing of a quote', async () => {
  const city = await testCity();
  const { resident, provider, rival, request, ask, offer } = await quotedRequest(city);
  const [residents, rivals] = [await listenAs(city, resident), await listenAs(city, rival)];
  await offer(provider, { priceMinor: 9000 });
  await expect.poll(() => residents.heard).toContain(`request ${request.id}`);
  await ask();
  await expect.poll(() => rivals.heard).toContain('inbox');
  expect(rivals.heard).not.toContain(`request ${request.id}`);
});
