import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';

const summary = ({ items }) => items.map(({ providerName, shortfalls }) => [providerName, ...shortfalls]);

async function sampleRequest() {
  const city = await testCity({ isSeeded: true });
  const resident = await city.signIn('resident@example.com');
  const [request] = (await resident.get('/service-requests?scope=active')).items;
  const quotes = ({ id } = request) => resident.get(`/service-requests/${id}/quotes`);
  return { city, resident, request, quotes };
}

test('on the sample request and on a new one, a complete offer leads cheaper ones that fall short', async () => {
  const { city, resident, request, quotes } = await sampleRequest();
  const seeded = summary(await quotes());
  expect(seeded[0]).toEqual(['Oak & Daughters (sample)']);
  expect(seeded.slice(3).sort()).toEqual([
    ['Mr Maple (sample)', 'tasks_left_out'],
    ['Willow 24/7 (sample)', 'visit_only', 'no_materials'],
  ]);

  const { category, description, addressId, tasks, needsMaterials, windowStart, windowEnd } = request;
  const job = { category, description, addressId, tasks, needsMaterials, windowStart, windowEnd };
  const again = await resident.post('/service-requests', job);
  await city.advance(1);
  expect(summary(await quotes(again))).toEqual(seeded);

  await resident.patch(`/service-requests/${again.id}`, { tasks: tasks.slice(1) });
  expect((await quotes(again)).request.quoteCount).toBe(0);
  await city.advance(1);
  expect((await quotes(again)).request.quoteCount).toBe(5);
});

test('a firm agrees to a new time, and does the job then', async () => {
  const { city, resident, quotes } = await sampleRequest();
  const [{ id: quoteId, version }] = (await quotes()).items;
  const path = `/bookings/${(await resident.post('/checkout', { quoteId, version, paymentMethod: 'card' })).id}`;
  const week = 7 * 24 * 60;
  const later = { windowStart: city.inMinutes(week), windowEnd: city.inMinutes(week + 120) };
  await resident.post(`${path}/proposals`, later);
  await city.advance(1);
  await city.advance(week - 2);
  expect(await resident.get(path)).toMatchObject({ status: 'confirmed', ...later });
  await city.advance(61);
  expect((await resident.get(path)).status).toBe('completed');
});
