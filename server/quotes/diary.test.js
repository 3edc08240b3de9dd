import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { noticeTypes, outcomeOf } from '../testing/client.js';
import { quotedRequest } from '../testing/services.js';

// One provider's quotes on three requests: each three hours of work, arriving within the same two.
async function threeAtOnce() {
  const city = await testCity();
  const scene = await quotedRequest(city);
  const { provider, ask, offer } = scene;
  const jobs = [];
  while (jobs.length < 3) jobs.push(await offer(provider, { requestId: (await ask()).id, workMinutes: 180 }));
  const isPaused = async ({ requestId }) =>
    (await provider.get(`/service-requests/${requestId}`)).myQuote.isPaused;
  return { ...scene, city, jobs, isPaused };
}

test('a booking pauses the quotes that it makes impossible, until they get a new time', async () => {
  const { resident, provider, jobs, isPaused, offer, pay, window } = await threeAtOnce();
  await pay(jobs[0]);
  expect([await isPaused(jobs[1]), await isPaused(jobs[2])]).toEqual([true, true]);
  expect(await noticeTypes(provider)).toContain('quote_paused');
  expect(outcomeOf(await pay(jobs[1]))).toBe('409 provider_busy');
  expect(await resident.get(`/service-requests/${jobs[1].requestId}/quotes`)).toMatchObject({
    request: { quoteCount: 0, waitingCount: 1 },
    items: [{ group: 'waiting' }],
  });

  const moved = await offer(provider, { requestId: jobs[1].requestId, workMinutes: 180, ...window(27, 29) });
  expect((await pay(moved)).body.status).toBe('confirmed');
});

test('a short job that can be done first is no clash', async () => {
  const { quote, jobs, isPaused, pay } = await threeAtOnce();
  await pay(jobs[0]);
  expect(await isPaused(quote)).toBe(false);
  expect((await pay(quote)).body.status).toBe('confirmed');
});

test('a cancelled booking frees its time', async () => {
  const { resident, jobs, isPaused, pay } = await threeAtOnce();
  await resident.post(`/bookings/${(await pay(jobs[0])).body.id}/cancel`);
  expect(await isPaused(jobs[1])).toBe(false);
  expect((await pay(jobs[1])).body.status).toBe('confirmed');
});

test('a provider with two crews takes two such jobs and no third', async () => {
  const { provider, jobs, isPaused, pay } = await threeAtOnce();
  await pay(jobs[0]);
  await provider.put('/me/jobs-at-once', { jobsAtOnce: 2 });
  expect(await isPaused(jobs[1])).toBe(false);
  expect((await pay(jobs[1])).body.status).toBe('confirmed');
  expect(outcomeOf(await pay(jobs[2]))).toBe('409 provider_busy');
  expect((await provider.attempt.put('/me/jobs-at-once', { jobsAtOnce: 0 })).status).toBe(400);
});

test('the quote form is given the bookings and the other standing quotes', async () => {
  const { provider, jobs, pay } = await threeAtOnce();
  const booking = (await pay(jobs[0])).body;
  const lead = await provider.get(`/service-requests/${jobs[1].requestId}`);
  expect(lead.bookedWindows).toMatchObject([{ bookingId: booking.id, workMinutes: 180 }]);
  expect(lead.quotedWindows.map(({ workMinutes }) => workMinutes).sort()).toEqual([180, 60]);
});
