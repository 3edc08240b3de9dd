import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { cashOf } from '../testing/services.js';
import { collectorWith } from '../testing/wallets.js';

const withKey = (key) => ({ 'idempotency-key': key });
const withdraw = (person, key, amountMinor = 2000) =>
  person.attempt.post('/wallet/withdraw', { amountMinor }, withKey(key));
const settle = (person, key, headers) => person.post('/writes/settle', { key, userId: person.id }, headers);

test('settling gives the answer or the refusal of a write, to its own user only', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 5000);
  const { body: answer } = await withdraw(collector, 'paid');
  const { status, body: refusal } = await withdraw(collector, 'too much', 9000);

  expect(await settle(collector, 'paid')).toEqual({ outcome: 'made', answer });
  expect(await settle(collector, 'too much')).toEqual({ outcome: 'refused', status, refusal });
  const other = { ...(await city.collector()), id: collector.id };
  expect(await settle(other, 'paid')).toEqual({ outcome: 'not_made' });
  expect(await cashOf(collector)).toBe(3000);
});

test('a write that arrives after it was settled as not made is never made', async () => {
  const collector = await collectorWith(await testCity(), 5000);
  expect(await settle(collector, 'late')).toEqual({ outcome: 'not_made' });
  expect(outcomeOf(await withdraw(collector, 'late'))).toBe('409 idempotency_key_closed');
  expect(await settle(collector, 'late')).toEqual({ outcome: 'not_made' });
  expect(await cashOf(collector)).toBe(5000);
});

test('in a race between a write and its settling, the verdict is what happened', async () => {
  const resident = await (await testCity()).resident();
  const made = [];
  for (let round = 0; round < 12; round++) {
    const key = `key ${round}`;
    const calls = [
      () => settle(resident, key),
      () => resident.attempt.post('/addresses', { ...resident.address, label: key }, withKey(key)),
    ];
    const results = await Promise.all((round % 2 ? calls : calls.reverse()).map((call) => call()));
    if (results.some(({ outcome }) => outcome === 'made')) made.push(key);
  }
  const labels = (await resident.get('/addresses')).items.map(({ label }) => label);
  expect(labels.sort()).toEqual(['Home', ...made].sort());
});

test('a write whose server died before it could answer is finished by settling', async () => {
  const city = await testCity();
  const collector = await collectorWith(city, 5000);
  const { body: answer } = await withdraw(collector, 'cut off');
  const { outcome } = await city.ctx.db.selectFrom('idempotencyKeys').select('outcome').executeTakeFirst();
  const unfinished = JSON.stringify({ request: JSON.parse(outcome).request, interim: answer.id });
  await city.ctx.db.updateTable('idempotencyKeys').set({ outcome: unfinished }).execute();

  expect(await settle(collector, 'cut off')).toEqual({ outcome: 'made', answer });
});

test('an ended sign-in learns only that its own write was made', async () => {
  const city = await testCity();
  const phone = await city.resident();
  const tablet = await city.signIn(phone.contact);
  await phone.post('/me/deletion', {}, withKey('leave'));

  expect(await settle(phone, 'leave')).toEqual({ outcome: 'made' });
  await expect(settle(phone, 'other')).rejects.toThrow('401');
  await expect(settle(tablet, 'leave')).rejects.toThrow('401');
});
