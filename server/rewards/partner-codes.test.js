import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';
import { residentWith } from '../testing/wallets.js';

async function offerBy(operator, partnerName) {
  const terms = { partnerName, title: 'Tea', pointsCost: 100, stock: 50, expiresAt: '2027-06-30' };
  const path = `/offers/${(await operator.post('/admin/offers', terms)).id}`;
  return { path, add: (...codes) => operator.attempt.post(`/admin${path}/codes`, { codes }) };
}

test("each of a partner's codes is given out once, and they are the whole stock", async () => {
  const city = await testCity();
  const [operator, resident] = [await city.operator(), await residentWith(city, 1000)];
  const { path, add } = await offerBy(operator, 'Sample Café');
  expect((await add('TEA-1', 'TEA-2')).body).toMatchObject({ stock: 2, added: 2, known: 0 });

  const answers = await Promise.all([1, 2, 3].map(() => resident.attempt.post(`/rewards${path}/redeem`)));
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['TEA-1', 'TEA-2', 'out_of_stock']);
  expect((await add('TEA-1', 'TEA-2', 'TEA-3')).body).toMatchObject({ stock: 1, added: 1, known: 2 });
  expect(outcomeOf(await operator.attempt.patch(`/admin${path}`, { stock: 2 }))).toBe(
    '422 stock_above_codes',
  );
  expect((await resident.post(`/rewards${path}/redeem`)).code).toBe('TEA-3');
});

test('two partners can use one code, but one partner cannot in two offers', async () => {
  const operator = await (await testCity()).operator();
  await (await offerBy(operator, 'Sample Café')).add('1001');
  expect(outcomeOf(await (await offerBy(operator, 'Sample Bakery')).add('1001'))).toBe('200');
  expect(outcomeOf(await (await offerBy(operator, 'Sample Café')).add('1002', '1001'))).toBe(
    '422 code_in_other_offer',
  );
  expect((await operator.get('/admin/offers')).items[0]).toMatchObject({ stock: 50, hasOwnCodes: false });
});
