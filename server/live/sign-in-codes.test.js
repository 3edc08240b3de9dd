import { expect, test, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '#core/durations.js';
import { changeSettings } from '../city/settings.js';
import { runAllDue } from '../deadlines/deadlines.js';
import { liveCity, liveSettings, smsGateway } from '../testing/live-city.js';

const ADA = 'ada@example.org';
const ARABIC = { 'accept-language': 'ar' };

const ask = (city, contact = ADA, headers) =>
  city.stranger.attempt.post('/auth/request-code', { contact }, headers);
const verify = async (city, code, contact = ADA) =>
  (await city.stranger.attempt.post('/auth/verify', { contact, code })).status;
const another = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(city) {
  await ask(city);
  return city.mail.codeFor(ADA);
}

const signInRows = async ({ ctx }) => [
  ...(await ctx.db.selectFrom('signInCodes').selectAll().execute()),
  ...(await ctx.db.selectFrom('allowances').selectAll().execute()),
];

test('a mailed code signs its own contact in, once, even when sent twice at a time', async () => {
  const city = await liveCity();
  const code = await mailedCode(city);
  await ask(city, 'eve@example.org');
  expect(await verify(city, code, 'eve@example.org')).toBe(401);
  const statuses = await Promise.all([verify(city, code, ' Ada@Example.org'), verify(city, code)]);
  expect(statuses.sort()).toEqual([200, 401]);
});

test('each code lasts its own ten minutes, until one of them is used', async () => {
  const city = await liveCity();
  const late = await mailedCode(city);
  city.pass(MINUTE);
  const [first, second] = [await mailedCode(city), await mailedCode(city)];
  city.pass(10 * MINUTE - 1);
  expect([await verify(city, late), await verify(city, first), await verify(city, second)]).toEqual([
    401, 200, 401,
  ]);
});

test('asking again adds no tries, until they have run out', async () => {
  const city = await liveCity();
  const first = await mailedCode(city);
  for (let tries = 0; tries < 4; tries++) await verify(city, another(first));
  const second = await mailedCode(city);
  await verify(city, another(second));
  expect([await verify(city, first), await verify(city, second)]).toEqual([401, 401]);

  const third = await mailedCode(city);
  expect([await verify(city, second), await verify(city, third)]).toEqual([401, 200]);
});

test('a failed send voids no code, does not count against the contact, and leaves no code to guess', async () => {
  const sms = await smsGateway();
  const city = await liveCity({ env: sms.env });
  const phone = '+447400123456';
  await ask(city, phone);
  sms.status = 500;
  for (let sent = 0; sent < 5; sent++) expect((await ask(city, phone)).status).toBe(503);
  sms.status = 201;
  expect((await ask(city, phone)).status).toBe(200);

  const [delivered, failed] = sms.requests.map(({ body }) => JSON.parse(body).text.slice(0, 6));
  expect([await verify(city, failed, phone), await verify(city, delivered, phone)]).toEqual([401, 200]);
});

test('a slow mail server holds the request for ten seconds, and its code works when it arrives', async () => {
  const city = await liveCity();
  const held = city.mail.holdNext();
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
    shouldClearNativeTimers: true,
  });
  const asking = ask(city);
  const accept = await held;
  vi.advanceTimersByTime(10 * SECOND).useRealTimers();
  expect(await asking).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });

  accept();
  await expect.poll(() => verify(city, city.mail.codeFor(ADA))).toBe(200);
});

test('the whole city has a limit on codes, whatever their addresses', async () => {
  const city = await liveCity();
  await changeSettings(city.ctx, { maxSignInCodes: 2 });
  const askAs = (number) =>
    ask(city, `user${number}@example.org`, { 'x-forwarded-for': `203.0.113.${number}` });
  const answers = await Promise.all([1, 2, 3].map(askAs));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
  city.pass(10 * MINUTE);
  expect((await askAs(4)).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries at two processes, the right code gives %i', async (tries, status) => {
  const settings = await liveSettings();
  const processes = [await liveCity({ settings }), await liveCity({ settings })];
  const code = await mailedCode(processes[0]);
  await Promise.all(Array.from({ length: tries }, (_, index) => verify(processes[index % 2], another(code))));
  expect(await verify(processes[1], code)).toBe(status);
});

test('a contact gets five codes in ten minutes across processes, and twenty a day', async () => {
  const settings = await liveSettings();
  const [city, twin] = [await liveCity({ settings }), await liveCity({ settings })];
  for (let sent = 0; sent < 5; sent++) await ask(sent % 2 ? twin : city);
  expect(await ask(twin)).toMatchObject({
    status: 429,
    body: { code: 'too_many_codes', retryInMinutes: 10 },
  });

  for (let window = 0; window < 4; window++) {
    city.pass(11 * MINUTE);
    await Promise.all(Array.from({ length: 7 }, () => ask(city)));
  }
  expect(city.mail.messages).toHaveLength(20);
  city.pass(DAY);
  expect((await ask(city)).status).toBe(200);
});

test.each([
  ['loopback', ['203.0.113.1', '203.0.113.2'], 200],
  ['loopback', ['203.0.113.1', '198.51.100.9, 203.0.113.1'], 429],
  ['loopback', ['2001:db8::1', '2001:db8::2'], 429],
  ['', ['203.0.113.1', '203.0.113.2'], 200],
  ['10.0.0.0/8', ['203.0.113.1', '203.0.113.2'], 429],
])('with TRUSTED_PROXIES=%j and one code an address, %j ends in %i', async (proxies, addresses, status) => {
  const city = await liveCity({ env: { TRUSTED_PROXIES: proxies, CODES_PER_ADDRESS: '1' } });
  await ask(city, ADA, { 'x-forwarded-for': addresses[0] });
  expect((await ask(city, 'eve@example.org', { 'x-forwarded-for': addresses[1] })).status).toBe(status);
});

test('neither code nor contact is stored, and the rows expire', async () => {
  const city = await liveCity();
  const code = await mailedCode(city);
  const values = (await signInRows(city)).flatMap(Object.values).filter((value) => typeof value === 'string');
  expect(values.join()).not.toMatch(new RegExp(`${code}|example|127\\.0`));
  city.pass(DAY);
  await runAllDue(city.ctx);
  expect(await signInRows(city)).toEqual([]);
});

test("the mail is in the caller's language", async () => {
  const city = await liveCity();
  await ask(city);
  await ask(city, ADA, ARABIC);
  const [english, arabic] = city.mail.messages;
  expect(english.raw).toContain('From: Greenstoop <codes@example.org>');
  expect([english.text, arabic.text]).toEqual([
    expect.stringContaining('10 minutes'),
    expect.stringContaining('دقائق'),
  ]);
});

test('a text goes out as JSON, in one Arabic SMS, and its code signs in', async () => {
  const sms = await smsGateway();
  const city = await liveCity({ env: { ...sms.env, SMS_AUTHORIZATION: 'Bearer key' } });
  await ask(city, '07400 123456', ARABIC);
  const [{ headers, body }] = sms.requests;
  const { to, text } = JSON.parse(body);
  expect([to, headers.authorization, headers['content-type']]).toEqual([
    '+447400123456',
    'Bearer key',
    'application/json',
  ]);
  expect(text).toMatch(/^رمز.{1,67}$/);
  expect(await verify(city, text.match(/\d{6}/)[0], '+447400123456')).toBe(200);
});

test('a text goes out as a form, to the countries that are served', async () => {
  const sms = await smsGateway();
  const env = { ...sms.env, SMS_BODY: 'To={to}&From=City&Body={text}', SMS_COUNTRIES: 'gb, ie' };
  const city = await liveCity({ env });
  expect((await ask(city, '+1 212 555 0123')).body.code).toBe('country_not_served');
  await ask(city, '+353 85 012 3456');
  expect(sms.requests.map(({ body }) => Object.fromEntries(new URLSearchParams(body)))).toEqual([
    { To: '+353850123456', From: 'City', Body: expect.stringMatching(/^\d{6} is your/) },
  ]);
});

test('a country is not its calling code, and its premium numbers get no text', async () => {
  const sms = await smsGateway();
  const city = await liveCity({ env: { ...sms.env, SMS_COUNTRIES: 'US' } });
  const [jamaica, canada, premium] = ['+1 876 210 1234', '+1 416 555 0123', '+1 900 234 5678'];
  for (const number of [jamaica, canada, premium]) {
    expect((await ask(city, number)).body.code).toBe('country_not_served');
  }
  await ask(city, '+1 212 555 0123');
  expect(sms.requests).toHaveLength(1);
});

test('a kind of contact that cannot be reached is told to use the other', async () => {
  const byMail = await liveCity();
  const byText = await liveCity({ env: { ...(await smsGateway()).env, SMTP_URL: '' } });
  expect(await ask(byMail, '+447400123456')).toMatchObject({
    status: 422,
    body: { code: 'phone_not_served' },
  });
  expect(await ask(byText)).toMatchObject({ status: 422, body: { code: 'email_not_served' } });
});

test('a failed delivery is refused, and logged without the contact', async () => {
  const sms = Object.assign(await smsGateway(), { status: 401 });
  const city = await liveCity({ env: sms.env });
  for (const contact of ['unknown@example.org', '+447400123456']) {
    expect(await ask(city, contact)).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });
  }
  const [mailLine, smsLine] = city.logged;
  expect([mailLine, smsLine]).toEqual([
    expect.stringContaining('no such user'),
    expect.stringContaining('answered 401'),
  ]);
  expect(city.logged.join()).not.toMatch(/example\.org|7400123456/);
});
