import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/people.js';
import { bookedJob, proposeExtra, quotedRequest, settleCaseOf, statementOf } from '../testing/services.js';

const profileOf = ({ resident, provider }) => resident.get(`/providers/${provider.id}`);

test("an issue carries photos and the provider's answer to the operator, and the reason comes back to both", async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, provider, rival, ask, offer, pay, window } = scene;
  const request = await ask({ tasks: ['Oven', 'Windows'] });
  const quote = await offer(provider, { requestId: request.id, leftOutTasks: [1], ...window(1, 2) });
  const path = `/bookings/${(await pay(quote)).body.id}`;
  await provider.post(`/service-requests/${request.id}/messages`, { text: 'On my way' });
  await provider.post(`${path}/start`);

  const [before, after] = [await uploadPhoto(resident), await uploadPhoto(provider)];
  await resident.post(`${path}/dispute`, { reason: 'The oven is dirty', photoIds: [before.id] });
  const answer = () =>
    provider.attempt.post(`${path}/answer`, { text: 'That is rust', photoIds: [after.id] });
  expect((await answer()).body).toMatchObject({ disputePhotoUrls: [before.url], actions: [] });
  expect(outcomeOf(await answer())).toBe('409 already_answered');
  const seen = async (person, { url }) => (await person.attempt.get(url)).status;
  expect([await seen(provider, before), await seen(resident, after), await seen(rival, before)]).toEqual([
    200, 200, 404,
  ]);

  const operator = await city.operator();
  const [{ id }] = (await operator.get('/admin/cases')).items;
  expect((await operator.get(`/admin/cases/${id}`)).details).toMatchObject({
    tasks: ['Oven', 'Windows'],
    quote: { priceMinor: 10_000, kind: 'fixed', leftOutTasks: ['Windows'] },
    disputeAnswer: 'That is rust',
    answerPhotoUrls: [after.url],
    residentEmail: resident.contact,
    providerEmail: provider.contact,
    thread: [{ event: 'booking_confirmed' }, { from: 'provider', text: 'On my way' }],
  });

  await settleCaseOf(city, 'booking_disputed', 'release');
  for (const person of [resident, provider])
    expect((await person.get(path)).decisionNote).toBe('Heard both sides');
  const booking = await resident.get(path);
  expect(booking).toMatchObject({ completedAt: null, actions: ['review'] });
  await resident.post('/reviews', { bookingId: booking.id, stars: 3 });
  expect(await profileOf(scene)).toMatchObject({ jobsDone: 1, reviewCount: 1 });
});

test.each([
  ['resident', 0, { cancellations: 0, noShows: 0 }],
  ['provider', 0, { cancellations: 1, noShows: 0 }],
  ['resident', 27, { cancellations: 0, noShows: 1 }],
])('a cancellation by the %s after %i h refunds in full and counts as %o', async (role, hours, record) => {
  const city = await testCity();
  const scene = await bookedJob(city);
  await city.advance(hours * 60);
  expect(await scene[role].post(`${scene.path}/cancel`)).toMatchObject({
    status: 'cancelled',
    closedBy: role,
  });
  expect((await statementOf(scene.resident))[0]).toBe('refund 11880 done');
  expect(await scene.resident.get(`/providers/${scene.provider.id}`)).toMatchObject(record);
  expect((await scene.resident.post(`/service-requests/${scene.request.id}/repost`)).status).toBe('open');
});

test.each([
  [119, 0],
  [120, 1],
])(
  'booked two minutes before its window ends and cancelled %i minutes later: %i no-shows',
  async (minutes, noShows) => {
    const city = await testCity();
    const scene = await quotedRequest(city);
    await city.advance(26 * 60 - 2);
    const { body } = await scene.pay(scene.quote);
    await city.advance(minutes);
    await scene.resident.post(`/bookings/${body.id}/cancel`);
    expect(await profileOf(scene)).toMatchObject({ noShows });
    expect((await noticeTypes(scene.provider)).includes('booking_no_show')).toBe(noShows === 1);
  },
);

test.each([
  ['fixed', 'provider', { noShows: 1, cancellations: 0 }],
  ['fixed', 'resident', { noShows: 0, cancellations: 0 }],
  ['visit', 'provider', { noShows: 0, cancellations: 1 }],
])(
  'after a declined extra on a %s price, a cancellation by the %s counts as %o',
  async (kind, role, record) => {
    const scene = await quotedRequest(await testCity());
    const path = `/bookings/${(await scene.pay(await scene.offer(scene.provider, { kind }))).body.id}`;
    await scene.resident.post(`/proposals/${(await proposeExtra({ ...scene, path })).id}/decline`);
    await scene[role].post(`${path}/cancel`);
    expect(await profileOf(scene)).toMatchObject(record);
  },
);

test.each([
  ['overturn', 'overturned', 0],
  ['uphold', 'upheld', 1],
])('a provider contests a no-show once, and the operator can %s it', async (action, status, noShows) => {
  const city = await testCity();
  const scene = await bookedJob(city);
  const { resident, provider, path } = scene;
  const contest = async () =>
    outcomeOf(await provider.attempt.post(`${path}/contest`, { reason: 'Nobody opened' }));
  expect(await contest()).toBe('409 not_a_no_show');
  await city.advance(27 * 60);
  await resident.post(`${path}/cancel`);
  expect(await contest()).toBe('200');
  await settleCaseOf(city, 'no_show_contested', action);
  expect(await contest()).toBe('409 already_contested');
  expect((await provider.get(path)).noShow).toEqual({ status, note: 'Heard both sides' });
  expect(await profileOf(scene)).toMatchObject({ noShows, cancellations: 0 });
});

test("a provider who cancels loses the request's photos", async () => {
  const { resident, provider, ask, offer, pay } = await quotedRequest(await testCity());
  const request = await ask({ photoIds: [(await uploadPhoto(resident)).id] });
  const { body } = await pay(await offer(provider, { requestId: request.id }));
  expect((await provider.attempt.get(body.photoUrls[0])).status).toBe(200);
  expect((await provider.post(`/bookings/${body.id}/cancel`)).photoUrls).toEqual([]);
  expect((await provider.attempt.get(body.photoUrls[0])).status).toBe(404);
});
