import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { commandFor } from '../testing/command.js';
import { bookedJob, openCaseKinds, quotedRequest, settleCaseOf } from '../testing/services.js';

// One new customer books the provider once for each of these reviews. Gives the last review and the scene.
async function reviewedBy(city, provider, allStars) {
  const scene = await quotedRequest(city);
  const { resident, ask, offer, pay, window } = scene;
  let review;
  for (const stars of allStars) {
    const { body } = await pay(await offer(provider, { requestId: (await ask()).id, ...window(1, 2) }));
    for (const step of ['start', 'complete']) await provider.post(`/bookings/${body.id}/${step}`);
    review = await resident.post('/reviews', { bookingId: body.id, stars, text: 'As it was' });
  }
  return { ...scene, review };
}

test('reviews come once per completed booking, make the profile, and flag a low average', async () => {
  const city = await testCity();
  const residentOptions = { name: 'Ada Lovelace' };
  const { resident, provider, ask, offer, pay, window } = await bookedJob(city, 'confirmed', {
    residentOptions,
  });
  for (const stars of [5, 4, 3, 2, 2]) {
    expect(await openCaseKinds(city)).toEqual([]);
    const { body } = await pay(await offer(provider, { requestId: (await ask()).id, ...window(1, 2) }));
    const review = () =>
      resident.attempt.post('/reviews', { bookingId: body.id, stars, text: '<b>نظيف</b>' });
    await provider.post(`/bookings/${body.id}/start`);
    expect(outcomeOf(await review())).toBe('409 not_completed');
    await provider.post(`/bookings/${body.id}/complete`);
    const twice = await Promise.all([review(), review()]);
    expect(twice.map(({ status }) => status).sort()).toEqual([200, 409]);
  }

  const profile = await resident.get(`/providers/${provider.id}`);
  expect(profile).toMatchObject({ ratingAvg: 3.2, reviewCount: 5, jobsDone: 5 });
  expect(profile.histogram.map(({ count }) => count)).toEqual([1, 1, 1, 2, 0]);
  const reviews = `/providers/${provider.id}/reviews?limit=4`;
  const { nextCursor } = await resident.get(reviews);
  expect((await resident.get(`${reviews}&cursor=${nextCursor}`)).items).toMatchObject([
    { stars: 5, authorName: 'Ada L.', text: '<b>نظيف</b>' },
  ]);

  await settleCaseOf(city, 'low_rating', 'suspend');
  expect((await resident.get('/bookings?scope=past')).items).toMatchObject([{ status: 'cancelled' }]);
  expect((await resident.get('/bookings?scope=active')).items).toHaveLength(5);
});

test('each customer counts once in the rating that ranks, and the profile says how many there are', async () => {
  const city = await testCity();
  const provider = await city.provider();
  await reviewedBy(city, provider, [5, 5, 5, 3]);
  const { resident, offer, quotes } = await reviewedBy(city, provider, [2]);
  const figures = { ratingAvg: 4, reviewCount: 5, customerCount: 2 };
  expect(await resident.get(`/providers/${provider.id}`)).toMatchObject(figures);
  const { id } = await offer(provider);
  expect(await quotes()).toContainEqual(expect.objectContaining({ id, ...figures, customerRatingAvg: 3.25 }));
});

test('a provider introduces themselves, and replies once to a review of theirs', async () => {
  const city = await testCity();
  const provider = await city.provider();
  const { resident, rival, review } = await reviewedBy(city, provider, [3]);
  await provider.put('/me/introduction', { introduction: ' Ten years in the trade ' });
  expect((await provider.get(`/providers/${provider.id}`)).introduction).toBe('Ten years in the trade');

  const reply = async (person) =>
    outcomeOf(await person.attempt.post(`/reviews/${review.id}/reply`, { text: 'Sorry about the dust' }));
  expect(await reply(rival)).toBe('404 not_found');
  expect((await Promise.all([reply(provider), reply(provider)])).sort()).toEqual([
    '200',
    '409 already_replied',
  ]);
  expect((await rival.get(`/providers/${provider.id}/reviews`)).items).toMatchObject([
    { reply: 'Sorry about the dust' },
  ]);
  expect(await noticeTypes(resident)).toContain('booking_review_replied');
});

test.each([
  ['its case', (city) => settleCaseOf(city, 'review_reported', 'remove')],
  ['the command', (city, { id }) => commandFor(city).text('reviews', 'remove', id, '--note', 'Abuse')],
])('a reported review is removed through %s, and leaves every figure', async (_, remove) => {
  const city = await testCity();
  const provider = await city.provider();
  await reviewedBy(city, provider, [4]);
  const { resident, review, offer } = await reviewedBy(city, provider, [1]);
  const report = () => provider.attempt.post(`/reviews/${review.id}/report`, { reason: 'Insults' });
  expect((await report()).body.isReported).toBe(true);
  expect(outcomeOf(await report())).toBe('409 already_reported');

  await remove(city, review);
  expect(await openCaseKinds(city)).toEqual([]);
  const figures = { ratingAvg: 4, reviewCount: 1, customerCount: 1, customerRatingAvg: 4 };
  expect(await resident.get(`/quotes/${(await offer(provider)).id}`)).toMatchObject(figures);
  expect((await resident.get(`/providers/${provider.id}/reviews`)).items).toMatchObject([{ stars: 4 }]);
  const again = await resident.attempt.post('/reviews', { bookingId: review.bookingId, stars: 1 });
  expect(outcomeOf(again)).toBe('409 already_reviewed');
  const twice = await (await city.operator()).attempt.post(`/admin/reviews/${review.id}/remove`);
  expect(outcomeOf(twice)).toBe('404 not_found');
});
