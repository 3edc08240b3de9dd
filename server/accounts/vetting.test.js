import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';

test('a rejected provider sees the reason, applies again and is approved with a check date', async () => {
  const city = await testCity();
  const operator = await city.operator();
  const provider = await city.provider({ isApproved: false });
  const firstIdPhoto = (await provider.get('/me')).profile.idPhotoUrl;

  await operator.post(`/admin/applications/${provider.id}/reject`, { reason: 'The photo is blurred' });
  expect(await provider.get('/me')).toMatchObject({
    status: 'pending',
    profile: { vetStatus: 'rejected', rejectionReason: 'The photo is blurred' },
  });
  expect((await operator.get('/admin/applications')).items).toEqual([]);

  const { id: idPhotoId } = await uploadPhoto(provider);
  await provider.post('/me/application', { idPhotoId, ...TEST_PIN, categories: ['Handyman'], radiusKm: 5 });
  expect((await provider.attempt.get(firstIdPhoto)).status).toBe(404);
  expect((await operator.get('/admin/applications')).items).toMatchObject([{ userId: provider.id }]);

  const approve = (body) => operator.attempt.post(`/admin/applications/${provider.id}/approve`, body);
  expect((await approve({ backgroundCheckedAt: '2027-03-02' })).body.code).toBe('check_date_in_future');
  expect((await approve({})).body).toMatchObject({
    status: 'active',
    profile: { vetStatus: 'approved', backgroundCheckedAt: '2027-03-01', categories: ['handyman'] },
  });
  expect((await approve({})).status).toBe(409);
  expect((await provider.get('/notices')).items.map(({ type }) => type)).toEqual([
    'application_approved',
    'application_rejected',
  ]);
});

test('an ID photo is for its owner and the operator, and cannot become an avatar', async () => {
  const city = await testCity();
  const collector = await city.collector();
  const { idPhotoUrl } = (await collector.get('/me')).profile;
  const viewers = [collector, await city.operator(), await city.resident(), city.stranger];
  const statuses = await Promise.all(
    viewers.map(async (viewer) => (await viewer.attempt.get(idPhotoUrl)).status),
  );
  expect(statuses).toEqual([200, 200, 404, 401]);

  const avatarPhotoId = idPhotoUrl.split('/').pop();
  expect((await collector.attempt.patch('/me', { avatarPhotoId })).body.code).toBe('photo_unavailable');
});

test('a provider changes categories and radius, but only to what the city offers', async () => {
  const provider = await (await testCity()).provider();
  const changed = await provider.patch('/me/work-area', { radiusKm: 25 });
  expect(changed.profile).toMatchObject({ radiusKm: 25, categories: ['cleaning', 'repairs'], ...TEST_PIN });
  expect((await provider.attempt.patch('/me/work-area', { categories: ['magic'] })).body.code).toBe(
    'unknown_category',
  );
});

test('a suspension holds at once, and asking for deletion is no way out of it', async () => {
  const city = await testCity();
  const operator = await city.operator();
  let collector = await city.collector();
  await operator.post(`/admin/users/${collector.id}/suspend`, { note: 'Complaints' });
  expect((await collector.attempt.get('/wallet')).body.code).toBe('account_suspended');

  await collector.post('/me/deletion');
  collector = await city.signIn(collector.contact);
  expect((await collector.delete('/me/deletion')).status).toBe('suspended');
  expect((await operator.post(`/admin/users/${collector.id}/reinstate`, { note: 'Cleared' })).status).toBe(
    'active',
  );
});
