import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { findOrCreateUser } from './users.js';

const [OLD, NEW] = ['+12125550123', '+12025550123'];
const code = '123456';

// A city that records whom it sends codes and other messages to.
async function cityWithPost(options) {
  const city = await testCity(options);
  const [coded, told] = [[], []];
  const courier = { deliver: async (to) => void told.push(to) };
  city.ctx.couriers = { email: courier, phone: courier };
  city.ctx.signInCodes = { ...city.ctx.signInCodes, send: async (ctx, { value }) => void coded.push(value) };
  return { ...city, coded, told };
}

const isSignedIn = async (person) => (await person.attempt.get('/me')).status === 200;

test('a new number keeps the account, and the old one is told and freed', async () => {
  const city = await cityWithPost();
  const resident = await city.resident({ contact: OLD });

  const asked = await resident.post('/me/contact/request-code', { contact: '(202) 555-0123' });
  expect([asked.contact, ...city.coded]).toEqual([NEW, NEW]);
  const wrong = await resident.attempt.put('/me/contact', { contact: NEW, code: '654321' });
  expect(wrong).toMatchObject({ status: 422, body: { code: 'wrong_code' } });
  expect(city.told).toEqual([]);

  expect(await resident.put('/me/contact', { contact: NEW, code: '١٢٣ ٤٥٦' })).toMatchObject({ phone: NEW });
  expect(city.told).toEqual([OLD]);
  expect((await resident.get('/notices')).items[0].type).toBe('account_contact_changed');
  expect((await city.signIn(NEW)).id).toBe(resident.id);
  expect((await city.signIn(OLD)).id).not.toBe(resident.id);
});

test('an added e-mail address stands beside the number, and either signs in', async () => {
  const city = await cityWithPost();
  const pending = await city.collector({ contact: OLD, isApproved: false });
  await pending.put('/me/contact', { contact: ' Ada@Example.com', code });
  expect(city.told).toEqual([OLD]);
  for (const contact of [OLD, 'ada@example.com']) expect((await city.signIn(contact)).id).toBe(pending.id);
});

test("another's contact is refused only after its code, and an empty account gives its own up", async () => {
  const city = await cityWithPost();
  const [resident, other, empty] = [await city.resident(), await city.resident(), await city.signIn(NEW)];
  await resident.post('/me/contact/request-code', { contact: other.contact });
  const taken = await resident.attempt.put('/me/contact', { contact: other.contact, code });
  expect(taken.body.code).toBe('contact_taken');

  await resident.put('/me/contact', { contact: NEW, code });
  expect(await isSignedIn(empty)).toBe(false);
  await city.advance(1);
  expect((await city.signIn(NEW)).id).toBe(resident.id);
});

test('codes for a new contact are limited, and none goes to a contact that the account has', async () => {
  const city = await cityWithPost();
  const resident = await city.resident();
  const ask = (contact) => resident.attempt.post('/me/contact/request-code', { contact });
  expect((await ask(resident.contact)).body.code).toBe('contact_unchanged');
  for (let count = 0; count < 10; count++) await ask(`new${count}@example.com`);
  expect((await ask(NEW)).status).toBe(429);
  expect(city.coded).toHaveLength(10);
});

test('a suspended user cannot free their number for a new account', async () => {
  const city = await cityWithPost();
  const resident = await city.resident({ contact: OLD });
  await (await city.operator()).post(`/admin/users/${resident.id}/suspend`, { note: 'Sample' });
  expect((await resident.attempt.put('/me/contact', { contact: NEW, code })).status).toBe(403);
});

test('signing out other devices keeps this one', async () => {
  const city = await testCity();
  const [here, there, neighbour] = [await city.signIn(OLD), await city.signIn(OLD), await city.signIn()];
  await here.delete('/me/other-sessions');
  expect(await Promise.all([here, there, neighbour].map(isSignedIn))).toEqual([true, false, true]);
});

test('for a lost phone the operator ends sign-ins and replaces every contact, logged', async () => {
  const city = await cityWithPost();
  const [operator, lost] = [await city.operator(), await city.resident({ contact: OLD })];
  await operator.post(`/admin/users/${lost.id}/sign-out`, { note: 'Lost phone' });
  expect(await isSignedIn(lost)).toBe(false);

  const finder = await city.signIn(OLD);
  const change = { contact: 'Ada@example.com', note: 'Showed their ID' };
  const user = await operator.post(`/admin/users/${lost.id}/contact`, change);
  expect(user).toMatchObject({ phone: null, email: 'ada@example.com' });
  expect(await isSignedIn(finder)).toBe(false);
  expect(city.told).toEqual([OLD]);
  const { items } = await operator.get(`/admin/actions?refId=${lost.id}`);
  expect(items.map(({ action, note }) => [action, note]).sort()).toEqual([
    ['account.contact_replaced', 'Showed their ID'],
    ['account.signed_out', 'Lost phone'],
  ]);
});

test.each([
  ['EG', '0100123456', '01001234567'],
  ['GB', '0740012345', '07400123456'],
])('in %s, %s lacks a digit and gets no text', async (PHONE_COUNTRY, short, whole) => {
  const city = await cityWithPost({ env: { PHONE_COUNTRY } });
  const resident = await city.resident();
  const ask = (contact) => resident.attempt.post('/me/contact/request-code', { contact });
  expect(await ask(short)).toMatchObject({ status: 400, body: { code: 'invalid_contact' } });
  expect(city.coded).toEqual([]);
  expect((await ask(whole)).status).toBe(200);
});

test('a number outside the plan still signs in to the account that has it', async () => {
  const city = await testCity();
  const { id } = await findOrCreateUser(city.ctx, { kind: 'phone', value: '+447700900123' });
  expect((await city.signIn('+44 7700 900123')).id).toBe(id);
});
