import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { outcomeOf } from '../testing/client.js';

test('a change of one setting keeps the others, and is logged with its reason', async () => {
  const operator = await (await testCity()).operator();
  const before = await operator.get('/admin/settings');
  const after = await operator.patch('/admin/settings', {
    platformFeeBasisPoints: 1250,
    note: 'Council vote',
  });
  expect(after).toEqual({ ...before, taxBasisPoints: 800, platformFeeBasisPoints: 1250 });
  expect((await operator.get('/admin/actions')).items[0]).toMatchObject({
    note: 'Council vote',
    details: { from: { platformFeeBasisPoints: 1000 }, to: { platformFeeBasisPoints: 1250 } },
  });
});

test('changes that contradict the rest are refused and leave nothing', async () => {
  const operator = await (await testCity()).operator();
  await operator.patch('/admin/materials/glass', { minKg: 5 });
  const read = () => Promise.all(['settings', 'materials'].map((name) => operator.get(`/admin/${name}`)));
  const before = await read();
  for (const [path, body, refusal] of [
    ['settings', { lastSlotHour: 6 }, '422 slots_do_not_fit'],
    ['settings', { firstSlotHour: 9 }, '422 slots_do_not_fit'],
    ['settings', { heavyCollectorKg: 50 }, '422 collector_limit_too_low'],
    ['settings', { maxKgPerMaterial: 4 }, '422 minimum_above_maximum'],
    ['settings', { tax: 5 }, '400 invalid_input'],
    ['settings', { note: 'Nothing' }, '400 invalid_input'],
    ['materials/glass', { minKg: 201 }, '422 minimum_above_maximum'],
    ['materials/glass', { co2KgPerKg: 0.3151 }, '400 invalid_input'],
    ['materials/gold', { minKg: 1 }, '404 not_found'],
  ]) {
    expect(outcomeOf(await operator.attempt.patch(`/admin/${path}`, body))).toBe(refusal);
  }
  expect(await read()).toEqual(before);
});

test("a material's new rates reach the app", async () => {
  const city = await testCity();
  const rates = { pointsPerKg: 3, minKg: 1.15, co2KgPerKg: 1.005 };
  await (await city.operator()).patch('/admin/materials/glass', rates);
  expect((await city.stranger.get('/config')).materials).toContainEqual({ code: 'glass', ...rates });
});

test('categories are added, renamed and retired, but one stays on offer', async () => {
  const city = await testCity();
  const operator = await city.operator();
  const painting = { code: 'painting', nameEn: 'Paint', nameAr: 'دهان' };
  const { items: others } = await operator.get('/admin/categories');
  await operator.post('/admin/categories', painting);
  expect(outcomeOf(await operator.attempt.post('/admin/categories', painting))).toBe('409 category_exists');
  await operator.patch('/admin/categories/painting', { nameEn: 'Painting' });

  for (const { code } of others) await operator.patch(`/admin/categories/${code}`, { isOffered: false });
  const last = await operator.attempt.patch('/admin/categories/painting', { isOffered: false });
  expect(outcomeOf(last)).toBe('422 last_category');
  expect(await city.stranger.get('/config')).toMatchObject({
    categories: ['painting'],
    categoryNames: { painting: { en: 'Painting' } },
  });
});
