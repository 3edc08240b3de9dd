import { expect, test } from 'vitest';
import { movePin } from '#core/distances.js';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { TEST_PIN, uploadPhoto } from '../testing/people.js';
import { collectionOf, pickupScene } from '../testing/pickups.js';

const ELSEWHERE = { label: 'Home', line: '9 Other Street', ...movePin(TEST_PIN, { northKm: 2, eastKm: 0 }) };

test('materials, note and photo change until the collector sets off, at the rates of booking', async () => {
  const { resident, collector, operator, at, step } = await pickupScene(await testCity());
  const photo = await uploadPhoto(resident);
  const pickup = await at('accepted', { note: 'Ring twice', photoId: photo.id });
  const edit = (changes) => resident.attempt.patch(`/pickups/${pickup.id}`, changes);
  await operator.patch('/admin/materials/paper', { pointsPerKg: 99 });

  await edit({ note: 'Ring twice', photoId: photo.id, addressId: pickup.addressId });
  expect(await noticeTypes(collector)).not.toContain('pickup_job_edited');
  expect((await edit({ estItems: [{ materialCode: 'paper', kg: 5 }], photoId: null })).body).toMatchObject({
    status: 'accepted',
    note: 'Ring twice',
    photoUrl: null,
    estimate: { points: 20 },
  });
  expect(await noticeTypes(collector)).toContain('pickup_job_edited');
  expect((await resident.attempt.get(photo.url)).status).toBe(404);

  await step(pickup, 'en-route');
  expect(outcomeOf(await edit({ note: '' }))).toBe('409 pickup_en_route');
});

test('a moved pin returns the pickup to the queue, where only the right code still finishes it', async () => {
  const { resident, collector, at, step } = await pickupScene(await testCity());
  const pickup = await at('accepted');
  const { id: addressId } = await resident.post('/addresses', ELSEWHERE);
  const moved = await resident.patch(`/pickups/${pickup.id}`, { addressId });
  expect(moved).toMatchObject({ status: 'requested', collectorId: null, address: { line: ELSEWHERE.line } });
  expect(moved.area).not.toEqual(pickup.area);
  expect(await step(pickup, 'en-route')).toBe('409 pickup_moved');
  expect((await collector.post('/collections', collectionOf(pickup))).status).toBe('completed');
});

test('an edited address says how many pickups could follow it, and they do on request', async () => {
  const { resident, at, show } = await pickupScene(await testCity());
  const pickups = [await at('requested'), await at('accepted'), await at('en_route')];
  const addressId = resident.address.id;
  const save = async (address) => (await resident.put(`/addresses/${addressId}`, address)).outdatedPickups;
  const follow = async () => {
    await resident.post('/pickups/follow-address', { addressId });
    return (await Promise.all(pickups.map(show))).map(
      ({ status, address }) => `${status} ${address.line[0]}`,
    );
  };

  expect(await save({ ...ELSEWHERE, ...TEST_PIN })).toBe(2);
  expect((await show(pickups[0])).address.line).toBe('1 Test Street');
  expect(await follow()).toEqual(['requested 9', 'accepted 9', 'en_route 1']);
  expect([await save({ ...ELSEWHERE, ...TEST_PIN }), await save(ELSEWHERE)]).toEqual([0, 2]);
  expect(await follow()).toEqual(['requested 9', 'requested 9', 'en_route 1']);
});
