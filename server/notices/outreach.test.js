import { TZDate } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '#core/durations.js';
import { changeSettings } from '../city/settings.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { liveCity, smsGateway } from '../testing/live-city.js';
import { book } from '../testing/pickups.js';
import { quotedRequest } from '../testing/services.js';

const APP = 'https://city.example.org';

// A live city at 10:00 tomorrow, with a real mail server and an SMS gateway.
async function morningCity() {
  const sms = await smsGateway();
  const city = await liveCity({ env: { ...sms.env, PUBLIC_URL: APP } });
  const now = city.ctx.clock.now();
  city.pass(new TZDate(now + DAY, 'Europe/London').setHours(10, 0, 0, 0) - now);
  await city.addOperator();
  await changeSettings(city.ctx, { transferInstructions: 'Pay into account 12345678.' });
  return {
    ...city,
    sms,
    async wait(minutes) {
      city.pass(minutes * MINUTE);
      await Promise.all([runAllDue(city.ctx), runAllDue(city.ctx)]);
    },
    lettersTo: ({ contact }) =>
      city.mail.messages
        .filter(({ to, text }) => to.includes(contact) && text.includes(APP))
        .map(({ text }) => text.replaceAll('\r', '')),
  };
}

async function quotedInMorning() {
  const city = await morningCity();
  const scene = await quotedRequest(city);
  const say = (text) => scene.provider.post(`/service-requests/${scene.request.id}/messages`, { text });
  return { ...city, ...scene, say, letters: () => city.lettersTo(scene.resident) };
}

test('unread quotes and a message go out once, in one e-mail with links and nothing private', async () => {
  const { request, provider, wait, say, letters } = await quotedInMorning();
  await say('Is the key under the mat?');
  await wait(4);
  expect(letters()).toEqual([]);

  await wait(1);
  await wait(60);
  expect(letters()).toEqual([
    `2 new quotes for Cleaning.\n${APP}/requests/${request.id}\n\n` +
      `Cleaning: you have a new message.\n${APP}/messages/request/${request.id}/${provider.id}\n\n` +
      `To stop these e-mails, or choose which you get: ${APP}/settings/notices\n`,
  ]);
});

test('a further quote makes no e-mail until the first ones have been looked at', async () => {
  const scene = await quotedInMorning();
  const { resident, provider, offer, wait, letters } = scene;
  await wait(5);
  await offer(provider, { priceMinor: 9000 });
  await wait(5);
  expect(letters()).toHaveLength(1);

  await resident.post('/notices/read');
  await offer(provider, { priceMinor: 8000 });
  await wait(5);
  expect(letters()[1]).toMatch(/Cleaning.*£\d+\.\d\d/);
});

test.each([
  ['was read in the app', ({ resident }) => resident.post('/notices/read')],
  ['is in a silenced group', ({ resident }) => resident.patch('/me', { mutedNotices: ['services'] })],
  ['is not wanted by e-mail', ({ resident }) => resident.patch('/me', { mutedNotices: ['outside'] })],
])('nothing goes out that %s', async (name, act) => {
  const scene = await quotedInMorning();
  await act(scene);
  await scene.wait(10);
  expect(scene.letters()).toEqual([]);
});

test('a pickup with no collector is told, unless one has accepted it since', async () => {
  const city = await morningCity();
  const [left, served, collector] = [await city.resident(), await city.resident(), await city.collector()];
  await book(left);
  const { id } = await book(served);
  await city.wait(30);
  await collector.post(`/pickups/${id}/accept`);
  await city.wait(5);
  expect(city.lettersTo(left)).toEqual([expect.stringMatching(/No collector/)]);
  expect(city.lettersTo(left)[0]).not.toContain('Test Street');
  expect(city.lettersTo(served)).toEqual([]);
});

test('quiet hours and the daily cap put an e-mail off until the morning', async () => {
  const { ctx, wait, say, letters } = await quotedInMorning();
  await changeSettings(ctx, { outreachPerDay: 1 });
  await wait(5);
  await say('Over the cap');
  await wait(55);
  await wait(13 * 60);
  await wait(5 * 60);
  expect(letters()).toHaveLength(1);
  // 08:00, or an hour either way on the night of a clock change.
  await wait(3 * 60);
  expect(letters()[1]).toMatch(/a new message/);
});

test("someone with only a phone gets a text in their app's language, also after the gateway failed", async () => {
  const { ctx, sms, resident, request, wait, logged } = await quotedInMorning();
  const phone = '+447400123456';
  await ctx.db.updateTable('users').set({ email: null, phone }).where('id', '=', resident.id).execute();
  await resident.put('/notices/device', { token: 'device' }, { 'accept-language': 'ar' });

  sms.status = 503;
  await wait(5);
  sms.status = 201;
  await wait(5);
  await wait(600);
  const text = `Greenstoop: عروض جديدة لطلب تنظيف: 2. ${APP}/requests/${request.id}`;
  expect(sms.requests.map(({ body }) => JSON.parse(body))).toEqual(Array(2).fill({ to: phone, text }));
  expect(logged.join()).not.toContain(phone);
});
