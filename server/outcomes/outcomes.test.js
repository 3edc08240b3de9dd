import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { TEST_PIN } from '../testing/people.js';

const office = { label: 'Office', line: '2 Test Street', ...TEST_PIN };
const withKey = (key) => ({ 'idempotency-key': key });

test('ten copies of one write, sent at once, happen once and get one answer', async () => {
  const resident = await (await testCity()).resident();
  const send = () => resident.post('/addresses', office, withKey('a'));
  const [first, ...others] = await Promise.all(Array.from({ length: 10 }, send));
  expect(others).toEqual(Array(9).fill(first));
  expect((await resident.get('/addresses')).items).toHaveLength(2);
});

test('a key is refused with another body or path, and means nothing to another user', async () => {
  const city = await testCity();
  const [ada, bob] = [await city.resident(), await city.resident()];
  const first = await ada.post('/addresses', office, withKey('a'));

  const reused = { status: 422, body: { code: 'idempotency_key_reused' } };
  expect(await ada.attempt.post('/addresses', { ...office, label: 'Shed' }, withKey('a'))).toMatchObject(
    reused,
  );
  expect(await ada.attempt.put(`/addresses/${first.id}`, office, withKey('a'))).toMatchObject(reused);
  expect((await bob.post('/addresses', office, withKey('a'))).userId).toBe(bob.id);
});

test('a refusal is replayed, in the language of the retry, though a new key would now succeed', async () => {
  const resident = await (await testCity()).resident();
  for (let count = 1; count < 20; count++) await resident.post('/addresses', office);
  expect((await resident.attempt.post('/addresses', office, withKey('a'))).body.code).toBe(
    'too_many_addresses',
  );

  await resident.delete(`/addresses/${resident.address.id}`);
  const retry = await resident.attempt.post('/addresses', office, {
    ...withKey('a'),
    'accept-language': 'ar',
  });
  expect(retry.body).toEqual({ code: 'too_many_addresses', message: expect.stringContaining('عنوان') });
  expect((await resident.attempt.post('/addresses', office, withKey('b'))).status).toBe(200);
});

test('a 500 is not stored, and leaves nothing behind', async () => {
  const city = await testCity({ expectsProblems: true });
  const resident = await city.resident();
  const rename = (from, to) => city.ctx.db.schema.alterTable(from).renameTo(to).execute();

  await rename('addresses', 'away');
  expect((await resident.attempt.post('/addresses', office, withKey('a'))).status).toBe(500);
  await rename('away', 'addresses');
  expect(await resident.post('/addresses', office, withKey('a'))).toMatchObject(office);
});
