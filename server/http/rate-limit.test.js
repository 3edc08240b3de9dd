import { expect, test } from 'vitest';
import { liveCity } from '../testing/live-city.js';

const via = (chain) => ({ 'x-forwarded-for': chain });

async function statusesOf(count, call) {
  const statuses = [];
  for (let number = 0; number < count; number++) statuses.push((await call(number)).status);
  return statuses;
}

test('behind a proxy on this machine each address has its own limit, whatever the caller claims', async () => {
  const { stranger } = await liveCity({ env: { REQUESTS_PER_MINUTE: '2' } });
  const from = (chain) => stranger.attempt.get('/me', undefined, via(chain));
  expect(await statusesOf(3, (n) => from(`198.51.100.${n}, 203.0.113.1`))).toEqual([401, 401, 429]);
  expect(await statusesOf(3, (n) => from(`198.51.100.${n}, 127.0.0.2`))).toEqual([401, 401, 429]);
  expect(await statusesOf(3, (n) => from(`2001:db8::${n + 1}`))).toEqual([401, 401, 429]);
  expect(await from('203.0.113.1')).toMatchObject({
    body: { code: 'too_many_requests' },
    headers: { 'retry-after': expect.any(String) },
  });
  expect([(await from('203.0.113.2')).status, (await from('not an address')).status]).toEqual([401, 401]);
});

test.each([
  ['::1', undefined, true],
  ['::ffff:127.0.0.1', undefined, true],
  ['192.0.2.7', undefined, false],
  ['192.0.2.7', '192.0.2.0/24', true],
])('the header of %s with TRUSTED_PROXIES=%s is believed: %s', async (remoteAddress, proxies, isBelieved) => {
  const { app, logged } = await liveCity({ env: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: proxies } });
  const from = (address) => app.inject({ url: '/api/health', remoteAddress, headers: via(address) });
  await from('203.0.113.1');
  expect((await from('203.0.113.2')).statusCode).toBe(isBelieved ? 200 : 429);
  expect(logged.join().includes('TRUSTED_PROXIES')).toBe(!isBelieved);
});

test('people who are signed in are counted each alone, and made-up tokens by their address', async () => {
  const city = await liveCity({ env: { REQUESTS_PER_MINUTE: '6' } });
  const [ada, ben] = [await city.signIn('ada@example.org'), await city.signIn('ben@example.org')];
  const carrier = via('203.0.113.1');
  const madeUp = (n) =>
    city.stranger.attempt.get('/me', undefined, { ...carrier, authorization: `Bearer x${n}` });
  expect((await statusesOf(7, madeUp)).slice(-2)).toEqual([401, 429]);

  const roaming = (n) => ada.attempt.get('/me', undefined, via(`203.0.113.${n}`));
  expect((await statusesOf(7, roaming)).slice(-2)).toEqual([200, 429]);
  for (const path of ['/me', '/config'])
    expect((await ben.attempt.get(path, undefined, carrier)).status).toBe(200);
});
