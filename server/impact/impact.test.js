import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { collect, collectionOf, pickupScene, weighed } from '../testing/pickups.js';

test('impact starts at nothing and sums collections exactly, by material and by month', async () => {
  const { city, resident, collector } = await pickupScene(await testCity());
  expect(await resident.get('/impact')).toMatchObject({ kg: 0, co2Kg: 0, pickups: 0, materials: [] });

  await collect(resident, collector, { plastic_pet: 2.5, glass: 0.1 });
  await city.advance(31 * 24 * 60);
  await collect(resident, collector, { glass: 0.2 });
  expect(await resident.get('/impact')).toEqual({
    kg: 2.8,
    co2Kg: 2.968,
    pickups: 2,
    materials: [
      { materialCode: 'plastic_pet', kg: 2.5, co2Kg: 2.875 },
      { materialCode: 'glass', kg: 0.3, co2Kg: 0.093 },
    ],
    months: [
      ...['2026-11', '2026-12', '2027-01', '2027-02'].map((month) => ({ month, kg: 0, co2Kg: 0 })),
      { month: '2027-03', kg: 2.6, co2Kg: 2.906 },
      { month: '2027-04', kg: 0.2, co2Kg: 0.062 },
    ],
  });
});

test("a late sync and its correction both fall in the city's month of collection", async () => {
  const { city, resident, collector, operator, at } = await pickupScene(
    await testCity({ now: '2027-03-31T23:50:00-04:00' }),
  );
  const pickup = await at('arrived');
  await city.advance(20);
  await collector.post('/collections', {
    ...collectionOf(pickup, { paper: 4, glass: 1 }),
    collectedAt: city.inMinutes(-20),
  });
  await operator.post(`/admin/pickups/${pickup.id}/correct`, {
    items: weighed({ paper: 3, glass: 0 }),
    note: 'Misread scale',
  });

  const impact = await resident.get('/impact');
  expect(impact).toMatchObject({ kg: 3, co2Kg: 11.73, pickups: 1, materials: [{ materialCode: 'paper' }] });
  expect(impact.months.slice(-2)).toMatchObject([
    { month: '2027-03', kg: 3 },
    { month: '2027-04', kg: 0 },
  ]);
});

test("a post's impact card keeps the totals of its moment", async () => {
  const { resident, collector } = await pickupScene(await testCity());
  await collect(resident, collector, { plastic_pet: 2 });
  await resident.post('/posts', { includeImpact: true });
  await collect(resident, collector, { plastic_pet: 2 });
  expect((await collector.get('/posts')).items).toMatchObject([{ impactSnapshot: { kg: 2, co2Kg: 2.3 } }]);
});

test('the audit finds totals that differ from the pickups', async () => {
  const { city, resident, collector, operator } = await pickupScene(
    await testCity({ expectsProblems: true }),
  );
  await collect(resident, collector);
  await city.ctx.db.updateTable('impactTotals').set({ centiKg: 1 }).execute();
  expect((await operator.get('/admin/audit')).problems).toEqual([expect.stringContaining(resident.id)]);
});
