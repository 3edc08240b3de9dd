import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { quotedRequest, statementOf } from '../testing/services.js';
import { sendQuote } from '../quotes/quotes.js';
import { postRequest } from '../quotes/requests.js';

const suspend = async (city, { id }) =>
  (await city.operator()).post(`/admin/users/${id}/suspend`, { note: 'Complaints' });

test('a request or quote that was let in just before its account closed is refused', async () => {
  const city = await testCity();
  const { resident, provider, job, terms } = await quotedRequest(city);
  const window = { windowStart: Date.parse(city.inMinutes(60)), windowEnd: Date.parse(city.inMinutes(120)) };
  const refusal = { code: 'account_inactive' };

  await suspend(city, provider);
  await expect(city.inTransaction((ctx) => sendQuote(ctx, provider, terms(window)))).rejects.toMatchObject(
    refusal,
  );
  await resident.post('/me/deletion');
  await expect(
    city.inTransaction((ctx) => postRequest(ctx, resident, { ...job, ...window })),
  ).rejects.toMatchObject(refusal);
});

test.each([
  ["the provider's suspension", (city, { provider }) => suspend(city, provider)],
  ["the resident's deletion", (city, { resident }) => resident.post('/me/deletion')],
])('a payment racing %s leaves no booking and keeps no money', async (_, close) => {
  const city = await testCity();
  for (let head = 0; head < 6; head++) {
    const scene = await quotedRequest(city);
    const paying = scene.pay(scene.quote);
    for (let tick = 0; tick < head * 6; tick++) await city.stranger.get('/health');
    await Promise.all([paying, close(city, scene)]);

    const resident = await city.signIn(scene.resident.contact);
    await resident.attempt.delete('/me/deletion');
    expect((await resident.get('/bookings?scope=active')).items).toEqual([]);
    expect([[], ['refund 11880 done', 'service_payment -11880 done']]).toContainEqual(
      (await statementOf(resident)).sort(),
    );
  }
});
