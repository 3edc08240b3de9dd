import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/postgres-cluster.js';
import { StartupError, readConfig } from '../config.js';
import { openDemo } from '../open-demo.js';
import { GREENSTOOP, commandWith } from '../testing/command.js';
import { emptyDatabase, liveCity, liveSettings } from '../testing/live-city.js';
import { startServer } from '../testing/process.js';
import { residentWith } from '../testing/wallets.js';

const emptyFolder = async () => (await emptyDatabase({ postgres: false })).DATA_DIR;

async function refusalOf(options) {
  const error = await liveCity(options).catch((error) => error);
  expect(error).toBeInstanceOf(StartupError);
  return error.message;
}

async function moduleWith(source) {
  const path = join(await emptyFolder(), 'gateway.mjs');
  writeFileSync(path, source);
  return path;
}

test('every wrong or missing setting is named, and no database is left behind', async () => {
  const { mail } = await liveSettings();
  const DATA_DIR = join(await emptyFolder(), 'city');
  const settings = { mail, env: { ...mail.env, DATA_DIR, CURRENCY: 'gbp', TIME_ZONE: 'europe/london' } };
  const sms = { SMS_URL: 'http://127.0.0.1:1', PHONE_COUNTRY: 'GB' };
  const wrong = [
    ['SMTP_URL', ''],
    ['SMTP_URL', 'mail.example.org'],
    ['SMTP_URL', mail.env.SMTP_URL.replace('word', 'secret')],
    ['SMTP_URL', mail.env.SMTP_URL.replace('smtp:', 'smtps:')],
    ['MAIL_FROM', ''],
    ['MAIL_FROM', 'a@example.org, b@example.org'],
    ['CURRENCY', ''],
    ['CURRENCY', 'pounds'],
    ['TIME_ZONE', ''],
    ['TIME_ZONE', 'London'],
    ['PORT', '70000'],
    ['LOG_LEVEL', 'loud'],
    ['DATABASE_URL', 'mysql://user:secret@127.0.0.1/city'],
    ['DATABASE_URL', `postgres://user:secret@127.0.0.1:${await freePort()}/city`],
    ['DATA_DIR', join(await moduleWith(''), 'city')],
    ['MAP_CENTRE', '95,10'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['GATEWAY_MODULE', join(DATA_DIR, 'missing.js')],
    ['GATEWAY_MODULE', await moduleWith('export default {')],
    ['GATEWAY_MODULE', await moduleWith('export default { charge() {} }')],
    ['SMS_URL', 'https://user:secret@127.0.0.1', sms],
    ['SMS_URL', 'http://sms.example.org/messages', sms],
    ['SMS_BODY', '{"to":"{to}"}', sms],
    ['SMS_COUNTRIES', 'Britain', sms],
    ['PHONE_COUNTRY', '', sms],
  ];
  for (const [name, value, others] of wrong) {
    const message = await refusalOf({ settings, env: { ...others, [name]: value } });
    expect(message).toContain(name);
    expect(message).not.toContain('secret');
  }
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('the command reports all wrong settings at once, from .env too, with no stack', async () => {
  const folder = await emptyFolder();
  writeFileSync(join(folder, '.env'), 'CURRENCY=pounds\n');
  const { code, stderr } = await commandWith({ PORT: 'x' }, folder).attempt('serve');
  expect(code).toBe(1);
  expect(
    stderr
      .trim()
      .split('\n')
      .map((line) => line.split(' ')[0]),
  ).toEqual(['PORT', 'CURRENCY', 'SMTP_URL']);
  expect(readdirSync(folder)).toEqual(['.env']);
});

test('a live city has no sample data, and keeps its mode, currency and zone', async () => {
  const settings = await liveSettings();
  const { ctx, stranger } = await liveCity({ settings, env: { MAP_CENTRE: '51,5; -0,12' } });
  expect(await stranger.get('/config')).toMatchObject({
    demo: false,
    acceptsPayments: false,
    centre: { lat: 51.5, lng: -0.12 },
  });
  expect(await ctx.db.selectFrom('users').select('id').execute()).toEqual([]);
  expect(ctx.features.routes.filter(({ url }) => url.includes('demo'))).toEqual([]);

  const again = await liveCity({ settings, env: { CURRENCY: '', TIME_ZONE: '' } });
  expect(again.ctx.city).toEqual(ctx.city);
  expect(await refusalOf({ settings, env: { CURRENCY: 'EUR' } })).toContain('CURRENCY=GBP');
  await expect(openDemo(readConfig(settings.env, { isDemo: true }))).rejects.toThrow('a live database');
});

test("a newer release's database is refused", async () => {
  const settings = await liveSettings();
  const { ctx } = await liveCity({ settings });
  await ctx.db
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2030-01-01' })
    .execute();
  expect(await refusalOf({ settings })).toContain('newer release');
});

test('a mail server that is down does not stop the start', async () => {
  const city = await liveCity({ env: { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` } });
  const { body } = await city.stranger.attempt.post('/auth/request-code', { contact: 'ada@example.org' });
  expect(body.code).toBe('code_not_sent');
});

test('a gateway cannot be dropped while it holds a payout, by the server or by a command', async () => {
  const settings = await liveSettings();
  const pending = 'const ask = async () => ({ status: "pending" });';
  const GATEWAY_MODULE = await moduleWith(
    `${pending} export default { charge: ask, refund: ask, payout: ask };`,
  );
  const city = await liveCity({ settings, env: { GATEWAY_MODULE } });
  await city.addOperator();
  await (await residentWith(city, 1000)).post('/rewards/cash', { points: 1000 });

  expect(await refusalOf({ settings })).toContain('still waiting at the gateway');
  const change = ['settings', 'set', '--tax', '20'];
  expect((await commandWith(settings.env).attempt(...change)).stderr).toContain('GATEWAY_MODULE');
  expect((await commandWith({ ...settings.env, GATEWAY_MODULE }).attempt(...change)).code).toBe(0);
});

test('processes that start together on an empty database all come up', async () => {
  const { env } = await liveSettings();
  const starts = await Promise.allSettled([1, 2, 3].map(() => startServer(env, [GREENSTOOP, 'serve'])));
  onTestFinished(() => Promise.all(starts.map(({ value }) => value?.stop())));
  expect(starts.map(({ reason }) => reason)).toEqual([undefined, undefined, undefined]);
});
