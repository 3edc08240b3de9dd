import { expect, test } from 'vitest';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGES_PER_HOUR } from '#core/threads.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { uploadPhoto } from '../testing/people.js';
import { collectionOf, pickupScene } from '../testing/pickups.js';
import { bookedJob, quotedRequest, settleCaseOf } from '../testing/services.js';

const pathOf = ({ request }) => `/service-requests/${request.id}/messages`;
const textsAt = async (person, path) => (await person.get(path)).items.flatMap(({ text }) => text ?? []);
const unreadOf = async (person) => (await person.get('/threads/unread')).items.map(({ unread }) => unread);
const messageNotices = async (person) =>
  (await noticeTypes(person)).filter((type) => type === 'message_received').length;

test('each provider has a private thread, which carries on into the booking and closes for rivals', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, provider, rival } = scene;
  const path = pathOf(scene);

  await provider.post(path, { text: '  Is there parking? ' });
  await resident.post(path, { text: 'Yes, <b>behind</b> the house', providerId: provider.id });
  await resident.post(path, { text: 'Do you bring a ladder?', providerId: rival.id });

  const ours = ['Yes, <b>behind</b> the house', 'Is there parking?'];
  expect(await textsAt(provider, path)).toEqual(ours);
  expect(await textsAt(rival, path)).toEqual(['Do you bring a ladder?']);
  expect(outcomeOf(await rival.attempt.get(`${path}?providerId=${provider.id}`))).toBe('404 not_found');
  expect(outcomeOf(await resident.attempt.get(path))).toBe('400 provider_not_named');
  const strangers = [await city.resident(), await city.provider({ categories: ['plumbing'] })];
  for (const stranger of strangers) {
    expect(outcomeOf(await stranger.attempt.post(path, { text: 'Hello' }))).toBe('404 not_found');
  }
  expect((await provider.get(path)).thread.other.name).toBeNull();

  await scene.pay(scene.quote);
  expect(await textsAt(resident, path)).toEqual(ours);
  expect((await provider.get(path)).thread).toMatchObject({
    isOpen: true,
    other: { name: 'Sample resident' },
  });
  expect(outcomeOf(await rival.attempt.post(path, { text: 'Cheaper!' }))).toBe('409 thread_closed');
});

test('a provider can ask before quoting, and the resident finds the question', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const asker = await city.provider({ name: 'Sample Asker' });
  await asker.post(pathOf(scene), { text: 'How large are the rooms?' });
  expect((await scene.resident.get(`/service-requests/${scene.request.id}/threads`)).items).toMatchObject([
    { providerId: asker.id, name: 'Sample Asker', hasQuote: false },
  ]);
});

test('unread counts follow what was on screen, and a run of messages makes one notice an hour', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, provider } = scene;
  const [path, providerId] = [pathOf(scene), provider.id];

  const first = await provider.post(path, { text: 'One' });
  await provider.post(path, { text: 'Two' });
  expect([await unreadOf(resident), await messageNotices(resident)]).toEqual([[2], 1]);
  expect(await unreadOf(provider)).toEqual([]);

  await resident.post(`${path}/read`, { providerId, upTo: first.id });
  await city.advance(61);
  await provider.post(path, { text: 'Three' });
  expect([await unreadOf(resident), await messageNotices(resident)]).toEqual([[2], 2]);

  await resident.post(`${path}/read`, { providerId });
  await resident.put(`${path}/mute`, { providerId, isMuted: true });
  await provider.post(path, { text: 'Four' });
  expect([await unreadOf(resident), await messageNotices(resident)]).toEqual([[], 2]);
});

test('a message that is sent again with its key is stored once', async () => {
  const scene = await quotedRequest(await testCity());
  const send = () => scene.provider.post(pathOf(scene), { text: 'Once' }, { 'idempotency-key': 'first' });
  await Promise.all([send(), send()]);
  expect(await textsAt(scene.provider, pathOf(scene))).toEqual(['Once']);
});

test('empty, overlong and too many messages are refused with the cause', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const send = async (text) => outcomeOf(await scene.provider.attempt.post(pathOf(scene), { text }));
  expect(await send('  ')).toBe('400 message_empty');
  expect(await send('a'.repeat(MAX_MESSAGE_LENGTH + 1))).toMatch(/^400/);
  for (let sent = 0; sent < MAX_MESSAGES_PER_HOUR; sent++) expect(await send('Hello')).toBe('200');
  expect(await send('Hello')).toBe('429 too_many_messages');
  await city.advance(61);
  expect(await send('Hello')).toBe('200');
});

test("a provider who cancels keeps the words, and loses the resident's photos", async () => {
  const scene = await bookedJob(await testCity());
  const { resident, provider, rival } = scene;
  const photoId = (await uploadPhoto(resident)).id;
  const { photoUrl } = await resident.post(pathOf(scene), { text: 'The door', photoId });
  const statusFor = async (person) => (await person.attempt.get(photoUrl)).status;
  expect([await statusFor(provider), await statusFor(rival)]).toEqual([200, 404]);

  await provider.post(`${scene.path}/cancel`);
  expect([await statusFor(provider), await statusFor(resident)]).toEqual([404, 200]);
  expect((await provider.get(pathOf(scene))).items.find(({ text }) => text)).toMatchObject({
    hasPhoto: true,
    photoUrl: null,
  });
});

test("a pickup's thread belongs to whoever holds it, and closes when it is done", async () => {
  const { city, resident, collector, at } = await pickupScene(await testCity());
  const pickup = await at('requested');
  const [job, path] = [`/pickups/${pickup.id}`, `/pickups/${pickup.id}/messages`];
  expect(outcomeOf(await resident.attempt.post(path, { text: 'Hello' }))).toBe('409 no_collector');

  await collector.post(`${job}/accept`);
  await resident.post(path, { text: 'The gate code is 1234' });
  expect(await textsAt(collector, path)).toEqual(['The gate code is 1234']);

  await collector.post(`${job}/give-back`);
  const next = await city.collector();
  for (const step of ['accept', 'en-route', 'arrive']) await next.post(`${job}/${step}`, resident.address);
  expect(outcomeOf(await collector.attempt.get(path))).toBe('404 not_found');
  expect(await textsAt(next, path)).toEqual([]);

  await next.post('/collections', collectionOf(await resident.get(job)));
  expect(outcomeOf(await next.attempt.post(path, { text: 'Thanks' }))).toBe('409 thread_closed');
});

test("a former collector's last words leave no count that cannot be cleared", async () => {
  const { resident, collector, at } = await pickupScene(await testCity());
  const { id } = await at('accepted');
  await collector.post(`/pickups/${id}/messages`, { text: 'I cannot come' });
  expect(await unreadOf(resident)).toEqual([1]);
  await collector.post(`/pickups/${id}/give-back`);
  expect(await unreadOf(resident)).toEqual([]);
});

test('a report shows the operator the thread, who can remove what the other side wrote', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, provider } = scene;
  const [path, providerId] = [pathOf(scene), provider.id];
  const report = () => resident.attempt.post(`${path}/report`, { providerId, reason: 'Asks for cash' });
  expect(outcomeOf(await report())).toBe('422 nothing_to_report');

  await provider.post(path, { text: 'Pay me in cash' });
  await resident.post(path, { text: 'No', providerId });
  await Promise.all([report(), report()]);
  const operator = await city.operator();
  const [found, ...more] = (await operator.get('/admin/cases')).items;
  expect(more).toEqual([]);
  expect(JSON.stringify(await operator.get(`/admin/cases/${found.id}`))).toMatch(
    /Asks for cash.*Pay me in cash/,
  );

  await settleCaseOf(city, 'thread_reported', 'remove');
  expect(await textsAt(provider, path)).toEqual(['No']);
});

test('a thread is erased with either account, photos included', async () => {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { resident, provider } = scene;
  const photoId = (await uploadPhoto(provider)).id;
  const { photoUrl } = await provider.post(pathOf(scene), { text: 'Is this your tap?', photoId });
  await resident.post('/me/deletion');
  await city.advance(31 * 24 * 60);

  expect(await city.ctx.db.selectFrom('messages').selectAll().execute()).toEqual([]);
  expect((await (await city.signIn(provider.contact)).attempt.get(photoUrl)).status).toBe(404);
});
