import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

const YEAR_IN_MINUTES = 365 * 24 * 60;

test.each([
  ['+44 0 7400 123456', '+447400123456'],
  ['0044 7400-123456', '+447400123456'],
  ['+٤٤٧٤٠٠١٢٣٤٥٦', '+447400123456'],
  ['(212) 555-0123', '+12125550123'],
  [' Ada@Example.com', 'ada@example.com'],
])('%j and %j are one account', async (typed, clean) => {
  const city = await testCity();
  const [first, second] = [await city.signIn(typed), await city.signIn(clean)];
  expect(second.id).toBe(first.id);
  expect(Object.values(await first.get('/me'))).toContain(clean);
});

test.each([
  ['ada@example', 'invalid_email'],
  ['ada@example.com, eve@example.com', 'invalid_email'],
  ['12', 'invalid_contact'],
  ['call me', 'invalid_contact'],
])('the contact %j is refused', async (contact, code) => {
  const { stranger } = await testCity();
  expect(await stranger.attempt.post('/auth/request-code', { contact })).toMatchObject({
    status: 400,
    body: { code },
  });
});

test('a code is read as typed, and a wrong one gives 401 in the language asked for', async () => {
  const { stranger } = await testCity();
  const verify = (code, headers) =>
    stranger.attempt.post('/auth/verify', { contact: 'a@example.com', code }, headers);
  for (const code of ['١٢٣٤٥٦', '123 456'])
    expect((await verify(code)).body.user).toMatchObject({ role: null });
  expect(await verify('654321')).toMatchObject({
    status: 401,
    body: { message: expect.stringContaining('wrong') },
  });
  expect((await verify('654321', { 'accept-language': 'ar-EG' })).body.message).toContain('الرمز');
});

test('a sign-in lasts a year from its last use, or until signing out', async () => {
  const city = await testCity();
  const [busy, idle] = [await city.signIn(), await city.signIn()];
  await city.advance(YEAR_IN_MINUTES - 1);
  await busy.get('/me');
  await city.advance(2);
  expect((await idle.attempt.get('/me')).status).toBe(401);
  await busy.delete('/me/session');
  expect((await busy.attempt.get('/me')).status).toBe(401);
});

test('a role is chosen once, and never admin', async () => {
  const city = await testCity();
  const person = await city.signIn();
  const choose = (role) => person.attempt.post('/me/onboarding', { name: ' Sample ', role });
  expect((await choose('admin')).status).toBe(400);
  expect((await choose('collector')).body).toMatchObject({ name: 'Sample', status: 'pending' });
  expect((await choose('resident')).body).toMatchObject({ role: 'resident', status: 'active' });
  expect((await choose('provider')).body.code).toBe('role_already_chosen');
});
