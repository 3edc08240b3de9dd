import { expect, test } from 'vitest';
import { testCity } from '../testing/city.js';
import { pickupAt } from '../testing/pickups.js';
import { bookedJob } from '../testing/services.js';

test('markup, formulas, quotes, emoji and Arabic in a name, note or review come back as typed', async () => {
  const text = `=1+1 <script>alert(1)</script> '; -- 👩🏽‍🌾 شكرًا`;
  const city = await testCity();
  const { resident, provider, booking } = await bookedJob(city, 'completed', {
    residentOptions: { name: text },
  });
  const collector = await city.collector();
  const { id } = await pickupAt('accepted', resident, collector, { note: text });
  await resident.post('/reviews', { bookingId: booking.id, stars: 5, text });

  const { body, headers } = await collector.attempt.get(`/pickups/${id}`);
  expect(body).toMatchObject({ note: text, resident: { name: text } });
  expect(headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
  expect((await provider.get(`/providers/${provider.id}/reviews`)).items).toMatchObject([{ text }]);
});
